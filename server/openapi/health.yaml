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
