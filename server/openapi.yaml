openapi: 3.0.3
info:
  title: Pacemark API
  version: '1'
paths:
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
components:
  schemas:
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
  responses:
    Error:
      description: A refusal or a failure, identified by its code.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
