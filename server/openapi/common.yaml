components:
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
  responses:
    Error:
      description: The request failed. Clients branch on `error.code`.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
  schemas:
    Id:
      description: A lowercase UUID.
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    NullableId:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Language:
      type: string
      enum: [en, de]
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message, requestId]
          properties:
            code:
              description: >-
                Stable. With status 401 it is ACCESS_TOKEN_INVALID (refresh and retry),
                SESSION_EXPIRED, MEMBER_REMOVED, ACCOUNT_DELETED or INVALID_CREDENTIALS.
              type: string
              example: VALIDATION_FAILED
            message: {type: string, description: For developers. It is not translated.}
            field: {type: string, example: questions.0.text}
            requestId: {type: string}
