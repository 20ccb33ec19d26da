paths:
  /templates/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: saveTemplate
      summary: Create or replace a mail template
      description: >-
        An unknown placeholder is refused. Errors: LIMIT_EXCEEDED.
      x-access: admin
      parameters:
        - $ref: './team.yaml#/components/parameters/TeamRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, subject, body]
              properties:
                name: {type: string}
                subject: {type: string}
                body: {type: string}
                language: {type: string, enum: [en, de], description: Defaults to the team's.}
                materialIds:
                  description: The default materials. Those that no longer exist are dropped.
                  type: array
                  maxItems: 10
                  items: {$ref: './common.yaml#/components/schemas/Id'}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: deleteTemplate
      summary: Delete a mail template
      description: >-
        An unknown id changes nothing.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    MailTemplate:
      type: object
      additionalProperties: false
      required: [id, name, subject, body, language, materialIds]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        subject: {type: string}
        body: {type: string}
        language: {type: string, enum: [en, de]}
        materialIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
