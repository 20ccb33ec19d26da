paths:
  /materials/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: saveMaterial
      summary: Create or replace a document or link
      description: >-
        A link needs url. A document needs the mediaId of an upload of kind document. Errors: LIMIT_EXCEEDED.
      x-access: admin
      parameters:
        - $ref: './team.yaml#/components/parameters/TeamRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, title]
              properties:
                kind: {type: string, enum: [document, link]}
                title: {type: string}
                url: {type: string, nullable: true}
                mediaId: {$ref: './common.yaml#/components/schemas/NullableId'}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: deleteMaterial
      summary: Delete a document or link
      description: >-
        Links that were already mailed work until they expire. An unknown id changes nothing.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    Material:
      type: object
      additionalProperties: false
      required: [id, kind, title, url, mediaId, sizeBytes]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        kind: {type: string, enum: [document, link]}
        title: {type: string}
        url: {type: string, nullable: true}
        mediaId: {$ref: './common.yaml#/components/schemas/NullableId'}
        sizeBytes: {type: integer, nullable: true}
