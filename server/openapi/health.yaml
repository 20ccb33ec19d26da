paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the API and its database answer, and that an upload fits on the disk
      description: 503 without the database, and 507 DISK_FULL.
      x-access: public
      security: []
      responses:
        '200':
          description: The API is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /server:
    get:
      operationId: getServer
      summary: Identify a Fairjot server before the app sends it any credentials
      x-access: public
      security: []
      responses:
        '200':
          description: The product and the format version that an app needs.
          content:
            application/json:
              schema:
                type: object
                required: [product, formatVersion]
                properties:
                  product: {type: string, enum: [fairjot]}
                  formatVersion: {type: integer}
        default: {$ref: './common.yaml#/components/responses/Error'}
