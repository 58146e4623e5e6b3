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
  /api/v1/blocks:
    get:
      operationId: blocksList
      description: The readers whom the caller blocks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListedReaderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/blocks/{userId}:
    put:
      operationId: blocksUpdate
      description: Block a reader and end the follows in both directions.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: blocksDestroy
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
  /api/v1/catalog/{catalogBookId}/own-review:
    put:
      operationId: catalogOwnReviewUpdate
      description: Publish the caller's review, or replace it.
      parameters:
      - in: path
        name: catalogBookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewText'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: catalogOwnReviewDestroy
      parameters:
      - in: path
        name: catalogBookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/catalog/{catalogBookId}/ratings:
    get:
      operationId: catalogRatingsRetrieve
      description: Return an entry with its community rating and the caller's review.
      parameters:
      - in: path
        name: catalogBookId
        schema:
          type: string
          format: uuid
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
                $ref: '#/components/schemas/BookRatings'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/catalog/{catalogBookId}/reviews:
    get:
      operationId: catalogReviewsList
      description: The other readers' reviews of an entry, newest first.
      parameters:
      - in: path
        name: catalogBookId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - catalog
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookReviewList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/club-invites:
    get:
      operationId: clubInvitesList
      description: List the invite links that the caller can revoke.
      tags:
      - club-invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClubLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/club-invites/{token}:
    get:
      operationId: clubInvitesRetrieve
      description: 'Shows and joins the club of a link: a public club''s `slug` or
        an invite''s `token`.'
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - club-invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: clubInvitesCreate
      description: 'Shows and joins the club of a link: a public club''s `slug` or
        an invite''s `token`.'
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - club-invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs:
    get:
      operationId: clubsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClubList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: clubsCreate
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}:
    get:
      operationId: clubsRetrieve
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: clubsPartialUpdate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClubInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsDestroy
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/bans:
    get:
      operationId: clubsBansList
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClubBanList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/bans/{userId}:
    delete:
      operationId: clubsBansDestroy
      description: Let a removed member join again.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/events:
    get:
      operationId: clubsEventsList
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClubEvent'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: clubsEventsCreate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubEventRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubEvent'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/events/{eventId}:
    put:
      operationId: clubsEventsUpdate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubEventRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsEventsDestroy
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/invite:
    post:
      operationId: clubsInviteCreate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsInviteDestroy
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/members:
    get:
      operationId: clubsMembersList
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClubMemberList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/members/{userId}:
    put:
      operationId: clubsMembersUpdate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubRoleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsMembersDestroy
      description: Leave the club or, as an admin, remove another member, who then
        cannot rejoin.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/polls:
    get:
      operationId: clubsPollsList
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPollList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/reads:
    get:
      operationId: clubsReadsList
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClubRead'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: clubsReadsCreate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClubReadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubReadSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/reads/{readId}:
    put:
      operationId: clubsReadsUpdate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubReadDatesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsReadsDestroy
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/reads/{readId}/acknowledgement:
    put:
      operationId: clubsReadsAcknowledgementUpdate
      description: Record that the caller planned for, or declined, this end date
        of a followed read.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubAcknowledgementRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/reads/{readId}/opt-in:
    put:
      operationId: clubsReadsOptInUpdate
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubOptInRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clubsReadsOptInDestroy
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/{clubId}/reads/{readId}/pace:
    get:
      operationId: clubsReadsPaceRetrieve
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: readId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubPace'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/at-risk:
    get:
      operationId: clubsAtRiskList
      description: List the clubs that deleting the caller's account would delete.
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClubSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/clubs/schedule:
    get:
      operationId: clubsScheduleRetrieve
      description: Return the events of the caller's clubs and the reads followed,
        from a year ago on.
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubSchedule'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/feed:
    get:
      operationId: feedList
      description: The updates of the readers whom the caller follows, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - feed
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedEventList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/follow-requests:
    get:
      operationId: followRequestsList
      description: The readers who wait for the caller's approval.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - follow-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListedReaderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/follow-summary:
    get:
      operationId: followSummaryRetrieve
      tags:
      - follow-summary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/followers:
    get:
      operationId: followersList
      description: The caller's followers.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - followers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListedReaderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/followers/{userId}:
    put:
      operationId: followersUpdate
      description: Approve a request.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - followers
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: followersDestroy
      description: Remove a follower, or decline a request.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - followers
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/following:
    get:
      operationId: followingList
      description: The readers whom the caller follows or has asked to follow.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - following
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListedReaderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/following/{userId}:
    put:
      operationId: followingUpdate
      description: Follow a public profile, or ask to follow a private one.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - following
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Follow'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: followingDestroy
      description: Unfollow, or withdraw a request.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - following
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/v1/links:
    get:
      operationId: linksList
      description: List the caller's profile, book and card links.
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ActiveLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/links/books/{bookId}:
    put:
      operationId: linksBooksUpdate
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: linksBooksDestroy
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/links/cards/{annotationId}:
    put:
      operationId: linksCardsUpdate
      parameters:
      - in: path
        name: annotationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardImageRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: linksCardsDestroy
      parameters:
      - in: path
        name: annotationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/links/profile:
    put:
      operationId: linksProfileUpdate
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: linksProfileDestroy
      tags:
      - links
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/poll-links:
    get:
      operationId: pollLinksList
      description: List the poll links that the caller can revoke.
      tags:
      - poll-links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClubLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/poll-links/{token}:
    post:
      operationId: pollLinksCreate
      description: Give the caller access to the poll of a link, until the link is
        revoked.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - poll-links
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls:
    get:
      operationId: pollsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPollList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: pollsCreate
      tags:
      - polls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPollRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls/{pollId}:
    get:
      operationId: pollsRetrieve
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: pollsDestroy
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls/{pollId}/close:
    post:
      operationId: pollsCloseCreate
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls/{pollId}/link:
    post:
      operationId: pollsLinkCreate
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: pollsLinkDestroy
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls/{pollId}/next-read:
    post:
      operationId: pollsNextReadCreate
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PollChoiceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubReadSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/polls/{pollId}/vote:
    put:
      operationId: pollsVoteUpdate
      parameters:
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - polls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PollChoiceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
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
  /api/v1/public-clubs/{slug}:
    get:
      operationId: publicClubsRetrieve
      description: 'Shows and joins the club of a link: a public club''s `slug` or
        an invite''s `token`.'
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public-clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: publicClubsCreate
      description: 'Shows and joins the club of a link: a public club''s `slug` or
        an invite''s `token`.'
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public-clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/readers:
    get:
      operationId: readersList
      description: The public profiles whose name holds every word of `query`, whatever
        its accents.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - readers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListedReaderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/readers/{userId}:
    get:
      operationId: readersRetrieve
      parameters:
      - in: query
        name: audience
        schema:
          enum:
          - followers
          - public
          type: string
          x-spec-enum-id: e58d3a95f6b8caae
          minLength: 1
        description: |-
          Whose view of the caller's own profile to return. Ignored for other profiles.

          * `followers` - followers
          * `public` - public
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - readers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReaderProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/readers/{userId}/books:
    get:
      operationId: readersBooksList
      description: The books with one status that the caller sees on a profile.
      parameters:
      - in: query
        name: audience
        schema:
          enum:
          - followers
          - public
          type: string
          x-spec-enum-id: e58d3a95f6b8caae
          minLength: 1
        description: |-
          Whose view of the caller's own profile to return. Ignored for other profiles.

          * `followers` - followers
          * `public` - public
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - want
          - reading
          - finished
          type: string
          x-spec-enum-id: 70f867674c3c69ff
          minLength: 1
        description: |-
          * `want` - Want
          * `reading` - Reading
          * `finished` - Finished
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - readers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisibleBookList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/readers/{userId}/reviews:
    get:
      operationId: readersReviewsList
      description: A reader's reviews of the books that the caller sees on their profile.
      parameters:
      - in: query
        name: audience
        schema:
          enum:
          - followers
          - public
          type: string
          x-spec-enum-id: e58d3a95f6b8caae
          minLength: 1
        description: |-
          Whose view of the caller's own profile to return. Ignored for other profiles.

          * `followers` - followers
          * `public` - public
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - readers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReaderReviewList'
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
  /api/v1/shared/books/{token}:
    get:
      operationId: sharedBooksRetrieve
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - shared
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisibleBook'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/shared/cards/{token}:
    get:
      operationId: sharedCardsRetrieve
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - shared
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedCard'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/shared/readers/{token}:
    get:
      operationId: sharedReadersRetrieve
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - shared
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReaderProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/sync/pull:
    get:
      operationId: syncPullRetrieve
      description: Return the next page of the caller's records that changed after
        `cursor`.
      parameters:
      - in: query
        name: client
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: The version of the app.
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      tags:
      - sync
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/v1/sync/push:
    post:
      operationId: syncPushCreate
      description: Store a device's changes and deletions. Repeating a push is safe.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncPushRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPushResult'
          description: ''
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
    ActiveLink:
      type: object
      properties:
        token:
          type: string
        kind:
          enum:
          - profile
          - book
          - card
          type: string
          description: |-
            * `profile` - profile
            * `book` - book
            * `card` - card
          x-spec-enum-id: 170fd0e5844a3be5
        targetId:
          type: string
          format: uuid
          description: The id of the user, book or annotation.
        title:
          type: string
      required:
      - kind
      - targetId
      - title
      - token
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
    BookChoiceRequest:
      type: object
      description: An edition, with its catalog entry when the app knows one.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 1000
        authors:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
        isbn:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{13}$
        pageCount:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        chapterCount:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        genre:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1000
        coverMediaId:
          type: string
          format: uuid
          nullable: true
        catalogBookId:
          type: string
          format: uuid
          nullable: true
      required:
      - title
    BookRatings:
      type: object
      properties:
        catalogBook:
          allOf:
          - $ref: '#/components/schemas/ListedEntry'
          nullable: true
        averageRating:
          type: number
          format: double
          nullable: true
        reviewCount:
          type: integer
        distribution:
          type: array
          items:
            type: integer
          description: The counts of the ratings 1 to 5.
        ownReview:
          allOf:
          - $ref: '#/components/schemas/ReviewText'
          nullable: true
      required:
      - averageRating
      - catalogBook
      - distribution
      - ownReview
      - reviewCount
    BookReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rating:
          type: integer
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        author:
          $ref: '#/components/schemas/Reader'
        isProfileVisible:
          type: boolean
      required:
      - author
      - body
      - createdAt
      - id
      - isProfileVisible
      - rating
    BookTitle:
      type: object
      description: Names a `UserBook` to other readers.
      properties:
        title:
          type: string
        authors:
          type: array
          items:
            type: string
        catalogBook:
          allOf:
          - $ref: '#/components/schemas/ListedEntry'
          nullable: true
      required:
      - authors
      - catalogBook
      - title
    CardImageRequest:
      type: object
      properties:
        imageMediaId:
          type: string
          format: uuid
      required:
      - imageMediaId
    CatalogBook:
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
      required:
      - authors
      - chapterCount
      - coverMediaId
      - genre
      - id
      - isbn
      - pageCount
      - title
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
    Club:
      type: object
      description: What the holder of a link sees before joining.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        isPublic:
          type: boolean
        memberCount:
          type: integer
        role:
          enum:
          - admin
          - member
          - null
          type: string
          description: |-
            * `admin` - Admin
            * `member` - Member
          x-spec-enum-id: 13f41d897b84c2c5
          nullable: true
        currentReads:
          type: array
          items:
            $ref: '#/components/schemas/ClubReadSummary'
        slug:
          type: string
        inviteToken:
          type: string
          nullable: true
          readOnly: true
          description: Null unless the caller is admin.
      required:
      - currentReads
      - description
      - id
      - inviteToken
      - isPublic
      - memberCount
      - name
      - role
      - slug
    ClubAcknowledgementRequest:
      type: object
      properties:
        endDate:
          type: string
          format: date
      required:
      - endDate
    ClubBan:
      type: object
      properties:
        reader:
          $ref: '#/components/schemas/Reader'
      required:
      - reader
    ClubEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 200
        startsAt:
          type: string
          format: date-time
      required:
      - id
      - startsAt
      - title
    ClubEventRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        startsAt:
          type: string
          format: date-time
      required:
      - startsAt
      - title
    ClubInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 2000
        isPublic:
          type: boolean
      required:
      - name
    ClubLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the club or the poll.
        title:
          type: string
        token:
          type: string
      required:
      - id
      - title
      - token
    ClubMember:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
          description: |-
            * `admin` - Admin
            * `member` - Member
          x-spec-enum-id: 13f41d897b84c2c5
        reader:
          $ref: '#/components/schemas/Reader'
        joinedAt:
          type: string
          format: date-time
        isProfileVisible:
          type: boolean
      required:
      - isProfileVisible
      - joinedAt
      - reader
      - role
    ClubOptInRequest:
      type: object
      properties:
        bookId:
          type: string
          format: uuid
      required:
      - bookId
    ClubPace:
      type: object
      properties:
        figures:
          allOf:
          - $ref: '#/components/schemas/ClubPaceFigures'
          nullable: true
      required:
      - figures
    ClubPaceFigures:
      type: object
      properties:
        readerCount:
          type: integer
        lowerQuartile:
          type: integer
        median:
          type: integer
        upperQuartile:
          type: integer
      required:
      - lowerQuartile
      - median
      - readerCount
      - upperQuartile
    ClubRead:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/CatalogBook'
        ownBookId:
          type: string
          format: uuid
          nullable: true
          description: The copy with which the caller follows the read.
      required:
      - book
      - endDate
      - id
      - ownBookId
      - startDate
    ClubReadDatesRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
    ClubReadSummary:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/CatalogBook'
      required:
      - book
      - endDate
      - id
      - startDate
    ClubRoleRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
          description: |-
            * `admin` - Admin
            * `member` - Member
          x-spec-enum-id: 13f41d897b84c2c5
      required:
      - role
    ClubSchedule:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/ScheduledClubEvent'
        followedReads:
          type: array
          items:
            $ref: '#/components/schemas/FollowedClubRead'
      required:
      - events
      - followedReads
    ClubSummary:
      type: object
      description: What the holder of a link sees before joining.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        isPublic:
          type: boolean
        memberCount:
          type: integer
        role:
          enum:
          - admin
          - member
          - null
          type: string
          description: |-
            * `admin` - Admin
            * `member` - Member
          x-spec-enum-id: 13f41d897b84c2c5
          nullable: true
        currentReads:
          type: array
          items:
            $ref: '#/components/schemas/ClubReadSummary'
      required:
      - currentReads
      - description
      - id
      - isPublic
      - memberCount
      - name
      - role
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
    FeedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - started
          - progress
          - finished
          - review
          type: string
          description: |-
            * `started` - Started
            * `progress` - Progress
            * `finished` - Finished
            * `review` - Review
          x-spec-enum-id: ad983fcb2762c752
        actor:
          $ref: '#/components/schemas/Reader'
        book:
          $ref: '#/components/schemas/VisibleBook'
        progress:
          $ref: '#/components/schemas/VisibleProgress'
        review:
          allOf:
          - $ref: '#/components/schemas/ReviewText'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - actor
      - book
      - createdAt
      - id
      - kind
      - progress
      - review
    Follow:
      type: object
      properties:
        followState:
          enum:
          - none
          - requested
          - following
          type: string
          description: |-
            * `none` - None
            * `requested` - Requested
            * `following` - Following
          x-spec-enum-id: 0da9fc407ef05354
          readOnly: true
      required:
      - followState
    FollowRequest:
      type: object
      properties:
        token:
          type: string
          writeOnly: true
          minLength: 1
          description: The link token of a private profile.
    FollowSummary:
      type: object
      properties:
        followers:
          type: integer
        following:
          type: integer
        requests:
          type: integer
      required:
      - followers
      - following
      - requests
    FollowedClubRead:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clubId:
          type: string
          format: uuid
        clubName:
          type: string
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        bookId:
          type: string
          format: uuid
        acknowledgedEndDate:
          type: string
          format: date
      required:
      - acknowledgedEndDate
      - bookId
      - clubId
      - clubName
      - endDate
      - id
      - startDate
      - title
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
    ListedEntry:
      type: object
      description: A catalog entry, or null for an unlisted one.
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
      required:
      - authors
      - chapterCount
      - coverMediaId
      - genre
      - id
      - isbn
      - pageCount
      - title
    ListedReader:
      type: object
      description: Needs `follow_states`, the caller's state by user id, in its context.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarMediaId:
          type: string
          format: uuid
          nullable: true
        followState:
          enum:
          - none
          - requested
          - following
          type: string
          description: |-
            * `none` - None
            * `requested` - Requested
            * `following` - Following
          x-spec-enum-id: 0da9fc407ef05354
          readOnly: true
      required:
      - avatarMediaId
      - displayName
      - followState
      - id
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
    NewClubReadRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        book:
          $ref: '#/components/schemas/BookChoiceRequest'
      required:
      - book
      - endDate
      - startDate
    NewPollOptionRequest:
      type: object
      properties:
        kind:
          enum:
          - text
          - book
          - image
          type: string
          description: |-
            * `text` - Text
            * `book` - Book
            * `image` - Image
          x-spec-enum-id: dce8c59b7de31a3f
        label:
          type: string
          minLength: 1
          maxLength: 120
        book:
          $ref: '#/components/schemas/BookChoiceRequest'
        imageMediaId:
          type: string
          format: uuid
      required:
      - kind
    NewPollRequest:
      type: object
      properties:
        clubId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
          minLength: 1
          maxLength: 200
        closesAt:
          type: string
          format: date-time
        options:
          type: array
          items:
            $ref: '#/components/schemas/NewPollOptionRequest'
          maxItems: 10
          minItems: 2
      required:
      - closesAt
      - options
      - question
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
    PaginatedBookReviewList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookReview'
        nextCursor:
          type: string
          nullable: true
    PaginatedClubBanList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubBan'
        nextCursor:
          type: string
          nullable: true
    PaginatedClubList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Club'
        nextCursor:
          type: string
          nullable: true
    PaginatedClubMemberList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubMember'
        nextCursor:
          type: string
          nullable: true
    PaginatedFeedEventList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedEvent'
        nextCursor:
          type: string
          nullable: true
    PaginatedListedReaderList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListedReader'
        nextCursor:
          type: string
          nullable: true
    PaginatedPollList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Poll'
        nextCursor:
          type: string
          nullable: true
    PaginatedReaderReviewList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReaderReview'
        nextCursor:
          type: string
          nullable: true
    PaginatedVisibleBookList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisibleBook'
        nextCursor:
          type: string
          nullable: true
    PatchedClubInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 2000
        isPublic:
          type: boolean
    Poll:
      type: object
      description: A poll as one viewer sees it.
      properties:
        id:
          type: string
          format: uuid
        club:
          allOf:
          - $ref: '#/components/schemas/PollClub'
          nullable: true
        author:
          $ref: '#/components/schemas/Reader'
        question:
          type: string
        closesAt:
          type: string
          format: date-time
        isClosed:
          type: boolean
        options:
          type: array
          items:
            $ref: '#/components/schemas/PollOption'
        ownOptionId:
          type: string
          format: uuid
          nullable: true
        voteCounts:
          type: array
          items:
            type: integer
          nullable: true
          readOnly: true
          description: In the order of `options`. Null until the caller votes or the
            poll closes.
        canManage:
          type: boolean
        shareToken:
          type: string
          nullable: true
          readOnly: true
          description: Null unless `canManage`.
        nextReadId:
          type: string
          format: uuid
          nullable: true
      required:
      - author
      - canManage
      - closesAt
      - club
      - id
      - isClosed
      - nextReadId
      - options
      - ownOptionId
      - question
      - shareToken
      - voteCounts
    PollChoiceRequest:
      type: object
      properties:
        optionId:
          type: string
          format: uuid
      required:
      - optionId
    PollClub:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    PollOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - text
          - book
          - image
          type: string
          description: |-
            * `text` - Text
            * `book` - Book
            * `image` - Image
          x-spec-enum-id: dce8c59b7de31a3f
        label:
          type: string
        book:
          allOf:
          - $ref: '#/components/schemas/CatalogBook'
          nullable: true
        imageMediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - book
      - id
      - imageMediaId
      - kind
      - label
    Reader:
      type: object
      description: The name and avatar of a `Profile`.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarMediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - avatarMediaId
      - displayName
      - id
    ReaderCounts:
      type: object
      properties:
        followers:
          type: integer
        following:
          type: integer
        want:
          type: integer
        reading:
          type: integer
        finished:
          type: integer
      required:
      - finished
      - followers
      - following
      - reading
      - want
    ReaderProfile:
      type: object
      properties:
        reader:
          $ref: '#/components/schemas/Reader'
        isPublic:
          type: boolean
        followState:
          enum:
          - none
          - requested
          - following
          type: string
          description: |-
            * `none` - None
            * `requested` - Requested
            * `following` - Following
          x-spec-enum-id: 0da9fc407ef05354
        isFollower:
          type: boolean
          description: Whether the reader follows the caller.
        counts:
          allOf:
          - $ref: '#/components/schemas/ReaderCounts'
          nullable: true
          description: Null when the caller sees only the name and avatar.
      required:
      - counts
      - followState
      - isFollower
      - isPublic
      - reader
    ReaderReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rating:
          type: integer
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        catalogBook:
          $ref: '#/components/schemas/CatalogBook'
      required:
      - body
      - catalogBook
      - createdAt
      - id
      - rating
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
    ReviewInputRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        body:
          type: string
          maxLength: 20000
      required:
      - body
      - rating
    ReviewText:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rating:
          type: integer
        body:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - rating
    ScheduledClubEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 200
        startsAt:
          type: string
          format: date-time
        clubId:
          type: string
          format: uuid
        clubName:
          type: string
      required:
      - clubId
      - clubName
      - id
      - startsAt
      - title
    ShareToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SharedCard:
      type: object
      properties:
        book:
          $ref: '#/components/schemas/BookTitle'
        imageMediaId:
          type: string
          format: uuid
      required:
      - book
      - imageMediaId
    SyncAlertOverride:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        targetType:
          enum:
          - milestone
          - start
          - finish
          - club
          type: string
          description: |-
            * `milestone` - milestone
            * `start` - start
            * `finish` - finish
            * `club` - club
          x-spec-enum-id: 09ff04ebc0de4c49
        targetId:
          type: string
          maxLength: 160
        date:
          type: string
          format: date
        setting:
          $ref: '#/components/schemas/SyncAlertSetting'
      required:
      - date
      - id
      - setting
      - targetId
      - targetType
    SyncAlertSetting:
      type: object
      properties:
        mode:
          enum:
          - default
          - none
          - custom
          type: string
          description: |-
            * `default` - default
            * `none` - none
            * `custom` - custom
          x-spec-enum-id: 8a19f705a58c46ef
        time:
          type: string
          format: time
        offsetMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - mode
    SyncAnnotation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bookId:
          type: string
          format: uuid
        type:
          enum:
          - note
          - quote
          - theory
          - question
          type: string
          description: |-
            * `note` - note
            * `quote` - quote
            * `theory` - theory
            * `question` - question
          x-spec-enum-id: a6cbbc04b211efe4
        text:
          type: string
          maxLength: 100000
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        location:
          type: string
          nullable: true
        imageMediaId:
          type: string
          format: uuid
          nullable: true
        audioMediaId:
          type: string
          format: uuid
          nullable: true
        audioDurationMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        isFavorite:
          type: boolean
        source:
          enum:
          - typed
          - camera
          - voice
          - shared
          - imported
          type: string
          description: |-
            * `typed` - typed
            * `camera` - camera
            * `voice` - voice
            * `shared` - shared
            * `imported` - imported
          x-spec-enum-id: b79ad8437a4a5e02
        createdAt:
          type: string
          format: date-time
      required:
      - audioDurationMs
      - audioMediaId
      - bookId
      - createdAt
      - id
      - imageMediaId
      - isFavorite
      - location
      - page
      - source
      - text
      - type
    SyncArchivedMilestone:
      type: object
      properties:
        date:
          type: string
          format: date
        targetValue:
          type: integer
          maximum: 2147483647
          minimum: 0
        startValue:
          type: integer
          maximum: 2147483647
          minimum: 0
        unit:
          enum:
          - pages
          - chapters
          - percent
          type: string
          description: |-
            * `pages` - pages
            * `chapters` - chapters
            * `percent` - percent
          x-spec-enum-id: edd65ef6fd7c0d5d
        total:
          type: integer
          maximum: 2147483647
          minimum: 1
        readIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        isDone:
          type: boolean
      required:
      - date
      - isDone
      - readIndex
      - startValue
      - targetValue
      - total
      - unit
    SyncBook:
      type: object
      properties:
        title:
          type: string
          maxLength: 1000
        authors:
          type: array
          items:
            type: string
        isbn:
          type: string
          nullable: true
          maxLength: 13
        pageCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        chapterCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        genre:
          type: string
          nullable: true
        coverMediaId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
          readOnly: true
        catalogBookId:
          type: string
          format: uuid
          nullable: true
        origin:
          enum:
          - manual
          - catalog
          - import
          type: string
          description: |-
            * `manual` - manual
            * `catalog` - catalog
            * `import` - import
          x-spec-enum-id: 9628e375f923578a
        catalogSubmission:
          allOf:
          - $ref: '#/components/schemas/SyncEdition'
          nullable: true
        series:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
        status:
          enum:
          - want
          - reading
          - finished
          type: string
          description: |-
            * `want` - want
            * `reading` - reading
            * `finished` - finished
          x-spec-enum-id: c47459f905361742
        isPaused:
          type: boolean
        isAbandoned:
          type: boolean
        progress:
          $ref: '#/components/schemas/SyncProgress'
        readIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        startedAt:
          type: string
          format: date
          nullable: true
        finishedAt:
          type: string
          format: date
          nullable: true
        pastReads:
          type: array
          items:
            $ref: '#/components/schemas/SyncPastRead'
        rating:
          type: number
          format: double
          maximum: 5
          minimum: 0
          nullable: true
        review:
          type: string
          maxLength: 100000
        notes:
          type: string
          maxLength: 100000
        customFields:
          type: object
          additionalProperties:
            type: string
          readOnly: true
        visibility:
          enum:
          - private
          - followers
          - public
          type: string
          description: |-
            * `private` - private
            * `followers` - followers
            * `public` - public
          x-spec-enum-id: 35000e3c44c4dcc4
        shareToken:
          type: string
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - authors
      - catalogBookId
      - catalogSubmission
      - chapterCount
      - coverMediaId
      - createdAt
      - customFields
      - finishedAt
      - genre
      - id
      - isAbandoned
      - isPaused
      - isbn
      - notes
      - origin
      - pageCount
      - pastReads
      - progress
      - rating
      - readIndex
      - review
      - series
      - shareToken
      - startedAt
      - status
      - tags
      - title
      - visibility
    SyncChangeRequest:
      type: object
      properties:
        type:
          enum:
          - profile
          - book
          - plan
          - log
          - annotation
          - alertOverride
          type: string
          description: |-
            * `profile` - profile
            * `book` - book
            * `plan` - plan
            * `log` - log
            * `annotation` - annotation
            * `alertOverride` - alertOverride
          x-spec-enum-id: 51ff5bb13e085f84
        id:
          type: string
          minLength: 1
          maxLength: 200
        edits:
          type: array
          items:
            $ref: '#/components/schemas/SyncEditRequest'
      required:
      - edits
      - id
      - type
    SyncDeletion:
      type: object
      properties:
        type:
          enum:
          - book
          - annotation
          type: string
          description: |-
            * `book` - book
            * `annotation` - annotation
          x-spec-enum-id: d5f8fee4d7ac2f12
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    SyncDeletionRequest:
      type: object
      properties:
        type:
          enum:
          - book
          - annotation
          type: string
          description: |-
            * `book` - book
            * `annotation` - annotation
          x-spec-enum-id: d5f8fee4d7ac2f12
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    SyncEditRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Milliseconds since 1970 on the device's clock.
        values:
          type: object
          additionalProperties: {}
          description: The new value of each edited field, by name.
      required:
      - updatedAt
      - values
    SyncEdition:
      type: object
      properties:
        title:
          type: string
          maxLength: 1000
        authors:
          type: array
          items:
            type: string
        isbn:
          type: string
          nullable: true
          maxLength: 13
        pageCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        chapterCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        genre:
          type: string
          nullable: true
        coverMediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - authors
      - chapterCount
      - coverMediaId
      - genre
      - isbn
      - pageCount
      - title
    SyncLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bookId:
          type: string
          format: uuid
        kind:
          enum:
          - reading
          - baseline
          - retraction
          type: string
          description: |-
            * `reading` - reading
            * `baseline` - baseline
            * `retraction` - retraction
          x-spec-enum-id: d0ed32f5e2b9858a
        value:
          type: integer
          maximum: 2147483647
          minimum: 0
        unit:
          enum:
          - pages
          - chapters
          - percent
          type: string
          description: |-
            * `pages` - pages
            * `chapters` - chapters
            * `percent` - percent
          x-spec-enum-id: edd65ef6fd7c0d5d
        total:
          type: integer
          maximum: 2147483647
          minimum: 1
        readIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        loggedAt:
          type: string
          format: date-time
        replacesLogId:
          type: string
          format: uuid
          nullable: true
      required:
      - bookId
      - date
      - id
      - kind
      - loggedAt
      - readIndex
      - replacesLogId
      - total
      - unit
      - value
    SyncMilestone:
      type: object
      properties:
        date:
          type: string
          format: date
        targetValue:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - date
      - targetValue
    SyncPage:
      type: object
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/SyncProfile'
          nullable: true
        books:
          type: array
          items:
            $ref: '#/components/schemas/SyncBook'
        plans:
          type: array
          items:
            $ref: '#/components/schemas/SyncPlan'
        logs:
          type: array
          items:
            $ref: '#/components/schemas/SyncLog'
        annotations:
          type: array
          items:
            $ref: '#/components/schemas/SyncAnnotation'
        alertOverrides:
          type: array
          items:
            $ref: '#/components/schemas/SyncAlertOverride'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/SyncDeletion'
        cursor:
          type: integer
        hasMore:
          type: boolean
      required:
      - alertOverrides
      - annotations
      - books
      - cursor
      - deletions
      - hasMore
      - logs
      - plans
      - profile
    SyncPastRead:
      type: object
      properties:
        startedAt:
          type: string
          format: date
          nullable: true
        finishedAt:
          type: string
          format: date
          nullable: true
        isAbandoned:
          type: boolean
      required:
      - finishedAt
      - isAbandoned
      - startedAt
    SyncPlan:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        schedule:
          allOf:
          - $ref: '#/components/schemas/SyncSchedule'
          nullable: true
        archivedMilestones:
          type: array
          items:
            $ref: '#/components/schemas/SyncArchivedMilestone'
      required:
      - archivedMilestones
      - id
      - schedule
    SyncProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 80
        avatarMediaId:
          type: string
          format: uuid
          nullable: true
        isPublic:
          type: boolean
        defaultVisibility:
          enum:
          - private
          - followers
          - public
          type: string
          description: |-
            * `private` - private
            * `followers` - followers
            * `public` - public
          x-spec-enum-id: 35000e3c44c4dcc4
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          description: |-
            * `system` - system
            * `light` - light
            * `dark` - dark
          x-spec-enum-id: a198322308f46a04
        quoteTime:
          type: string
          format: time
          nullable: true
        reminderTime:
          type: string
          format: time
          nullable: true
        widgetQuoteSource:
          allOf:
          - $ref: '#/components/schemas/SyncQuoteSource'
          nullable: true
        widgetRotationMinutes:
          enum:
          - 15
          - 60
          - 360
          - 1440
          type: integer
          description: |-
            * `15` - 15
            * `60` - 60
            * `360` - 360
            * `1440` - 1440
          x-spec-enum-id: a98ec0b0812a52e7
        yearlyGoal:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
      required:
      - avatarMediaId
      - defaultVisibility
      - displayName
      - id
      - isPublic
      - quoteTime
      - reminderTime
      - theme
      - widgetQuoteSource
      - widgetRotationMinutes
      - yearlyGoal
    SyncProgress:
      type: object
      properties:
        unit:
          enum:
          - pages
          - chapters
          - percent
          type: string
          description: |-
            * `pages` - pages
            * `chapters` - chapters
            * `percent` - percent
          x-spec-enum-id: edd65ef6fd7c0d5d
        total:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        current:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - current
      - total
      - unit
    SyncPushRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 64
        deviceTime:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The device's clock when it sent the request.
        appVersion:
          type: string
          minLength: 1
          maxLength: 64
        changes:
          type: array
          items:
            $ref: '#/components/schemas/SyncChangeRequest'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/SyncDeletionRequest'
      required:
      - appVersion
      - changes
      - deletions
      - deviceId
      - deviceTime
    SyncPushResult:
      type: object
      properties:
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/SyncRejection'
      required:
      - rejections
    SyncQuoteSource:
      type: object
      properties:
        kind:
          enum:
          - favorites
          - book
          type: string
          description: |-
            * `favorites` - favorites
            * `book` - book
          x-spec-enum-id: c07e0c12542ce7f3
        bookId:
          type: string
          format: uuid
      required:
      - kind
    SyncRejection:
      type: object
      properties:
        type:
          enum:
          - profile
          - book
          - plan
          - log
          - annotation
          - alertOverride
          type: string
          description: |-
            * `profile` - profile
            * `book` - book
            * `plan` - plan
            * `log` - log
            * `annotation` - annotation
            * `alertOverride` - alertOverride
          x-spec-enum-id: 51ff5bb13e085f84
        id:
          type: string
        code:
          enum:
          - invalid
          - too_long
          - incomplete
          - id_conflict
          - missing_book
          - deleted
          type: string
          description: |-
            * `invalid` - invalid
            * `too_long` - too_long
            * `incomplete` - incomplete
            * `id_conflict` - id_conflict
            * `missing_book` - missing_book
            * `deleted` - deleted
          x-spec-enum-id: 0681bccd2aefdd09
        field:
          type: string
          nullable: true
      required:
      - code
      - field
      - id
      - type
    SyncSchedule:
      type: object
      properties:
        mode:
          enum:
          - endDate
          - pace
          type: string
          description: |-
            * `endDate` - endDate
            * `pace` - pace
          x-spec-enum-id: ee0612ccc828aa7d
        unit:
          enum:
          - pages
          - chapters
          - percent
          type: string
          description: |-
            * `pages` - pages
            * `chapters` - chapters
            * `percent` - percent
          x-spec-enum-id: edd65ef6fd7c0d5d
        total:
          type: integer
          maximum: 100000
          minimum: 1
        startDate:
          type: string
          format: date
        startValue:
          type: integer
          maximum: 2147483647
          minimum: 0
        endDate:
          type: string
          format: date
        dailyPace:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        distribution:
          enum:
          - fixed
          - even
          type: string
          description: |-
            * `fixed` - fixed
            * `even` - even
          x-spec-enum-id: 071af434a9bd026b
        excludedWeekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
        excludedDates:
          type: array
          items:
            type: string
            format: date
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/SyncMilestone'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - dailyPace
      - distribution
      - endDate
      - excludedDates
      - excludedWeekdays
      - milestones
      - mode
      - startDate
      - startValue
      - total
      - unit
    VisibleBook:
      type: object
      description: Everything that another reader or a link can show of a `UserBook`.
      properties:
        title:
          type: string
        authors:
          type: array
          items:
            type: string
        catalogBook:
          allOf:
          - $ref: '#/components/schemas/ListedEntry'
          nullable: true
        coverMediaId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - want
          - reading
          - finished
          type: string
          description: |-
            * `want` - Want
            * `reading` - Reading
            * `finished` - Finished
          x-spec-enum-id: 70f867674c3c69ff
        isPaused:
          type: boolean
        isAbandoned:
          type: boolean
        progress:
          $ref: '#/components/schemas/VisibleProgress'
      required:
      - authors
      - catalogBook
      - coverMediaId
      - isAbandoned
      - isPaused
      - progress
      - status
      - title
    VisibleProgress:
      type: object
      properties:
        unit:
          enum:
          - pages
          - chapters
          - percent
          type: string
          description: |-
            * `pages` - Pages
            * `chapters` - Chapters
            * `percent` - Percent
          x-spec-enum-id: 443b2962b11ab899
        total:
          type: integer
          nullable: true
        current:
          type: integer
      required:
      - current
      - total
      - unit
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
