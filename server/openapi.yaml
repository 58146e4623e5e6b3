openapi: 3.0.3
info:
  title: Pacemark API
  version: '1'
paths:
  /api/v1/account:
    delete:
      operationId: accountDestroy
      description: Delete the caller's account and everything in it, at once.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/apple:
    post:
      operationId: authAppleCreate
      description: Exchange an Apple ID token and its raw nonce for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/google:
    post:
      operationId: authGoogleCreate
      description: Exchange a Google ID token for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/magic-links:
    post:
      operationId: authMagicLinksCreate
      description: E-mail a sign-in link, whether or not the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailAddressRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/magic-links/lookup:
    post:
      operationId: authMagicLinksLookupCreate
      description: Describe a sign-in link without consuming it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MagicLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/magic-links/redeem:
    post:
      operationId: authMagicLinksRedeemCreate
      description: Exchange a link's token for a session. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/auth/session:
    delete:
      operationId: authSessionDestroy
      description: 'Sign out: revoke the caller''s session token.'
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/catalog:
    get:
      operationId: catalogList
      description: List the entries that best match a title, an author or an ISBN.
      parameters:
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - catalog
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CatalogSearchResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/health:
    get:
      operationId: healthRetrieve
      description: Answer 200 when the database accepts queries, and 503 otherwise.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/profile:
    get:
      operationId: profileRetrieve
      tags:
      - profile
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/reports:
    post:
      operationId: reportsCreate
      description: Report content that the caller can see to the moderators.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/uploads/{id}:
    get:
      operationId: uploadsRetrieve
      description: Download a file that the caller owns or may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: uploadsUpdate
      description: Store the request body under an id made on the device. Repeating
        it changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: purpose
        schema:
          enum:
          - cover
          - avatar
          - annotation
          - recording
          - poll
          - card
          type: string
          x-spec-enum-id: 4b714bc3dcb1f405
          minLength: 1
        description: |-
          * `cover` - cover
          * `avatar` - avatar
          * `annotation` - annotation
          * `recording` - recording
          * `poll` - poll
          * `card` - card
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AppleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
        authorizationCode:
          type: string
          minLength: 1
        name:
          type: string
          description: Apple reveals it only on the first authorization.
      required:
      - authorizationCode
      - idToken
      - name
      - nonce
    CatalogSearchResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        authors:
          type: array
          items:
            type: string
          readOnly: true
        isbn:
          type: string
          readOnly: true
          nullable: true
        pageCount:
          type: integer
          readOnly: true
          nullable: true
        chapterCount:
          type: integer
          readOnly: true
          nullable: true
        genre:
          type: string
          readOnly: true
          nullable: true
        coverMediaId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        averageRating:
          type: number
          format: double
          readOnly: true
          nullable: true
        reviewCount:
          type: integer
          readOnly: true
      required:
      - authors
      - averageRating
      - chapterCount
      - coverMediaId
      - genre
      - id
      - isbn
      - pageCount
      - reviewCount
      - title
    Credentials:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        token:
          type: string
      required:
      - email
      - token
      - userId
    EmailAddressRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    GoogleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
      required:
      - idToken
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          description: '* `ok` - ok'
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    MagicLink:
      type: object
      properties:
        email:
          type: string
          format: email
        isRedeemable:
          type: boolean
      required:
      - email
      - isRedeemable
    MagicLinkTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
      required:
      - token
    OwnProfile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        displayName:
          type: string
          readOnly: true
        avatarMediaId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isPublic:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - avatarMediaId
      - createdAt
      - displayName
      - email
      - isPublic
      - userId
    ReportRequest:
      type: object
      properties:
        targetType:
          type: string
          minLength: 1
        targetId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - abuse
          - inappropriate
          - incorrect
          - other
          type: string
          description: |-
            * `spam` - spam
            * `abuse` - abuse
            * `inappropriate` - inappropriate
            * `incorrect` - incorrect
            * `other` - other
          x-spec-enum-id: 49ac6a11d7670e20
        details:
          type: string
          maxLength: 1000
      required:
      - details
      - reason
      - targetId
      - targetType
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
      - fields
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
  responses:
    Error:
      description: A refusal or a failure, identified by its code.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
