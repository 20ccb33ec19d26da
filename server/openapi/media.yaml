paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload a file
      description: >-
        Idempotent by `id`. A lead must reference the id before its file is uploaded. The kinds
        `document`, `logo` and `startImage` are for admins. A file is judged by its content:
        413 FILE_TOO_LARGE or IMAGE_TOO_LARGE, 415 UNSUPPORTED_FILE_TYPE, 422 FILE_CORRUPT.
        Images (JPEG, PNG or WebP) are stored upright and without metadata. After 507
        STORAGE_FULL (the team's quota) or DISK_FULL, the upload succeeds once there is room.
        A further upload of an id replaces only a missing file.
      x-access: member
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, kind, file]
              properties:
                id: {$ref: './common.yaml#/components/schemas/Id'}
                kind: {$ref: '#/components/schemas/MediaKind'}
                leadId: {$ref: './common.yaml#/components/schemas/Id'}
                file: {type: string, format: binary}
      responses:
        '200':
          description: The file is on disk, or no longer needed.
          content:
            application/json:
              schema:
                type: object
                required: [id, url]
                properties:
                  id: {$ref: './common.yaml#/components/schemas/Id'}
                  url:
                    description: Null when the lead no longer references the file.
                    type: string
                    nullable: true
        default: {$ref: './common.yaml#/components/responses/Error'}
  /media/urls:
    post:
      operationId: createMediaUrls
      summary: Sign download URLs, which are valid for 10 minutes
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 100
                  items:
                    type: object
                    required: [id, variant]
                    properties:
                      id: {$ref: './common.yaml#/components/schemas/Id'}
                      variant: {$ref: '#/components/schemas/MediaVariant'}
      responses:
        '200':
          description: The URLs. An item without a file is left out.
          content:
            application/json:
              schema:
                type: object
                required: [urls]
                properties:
                  urls:
                    type: array
                    items:
                      type: object
                      required: [id, variant, url]
                      properties:
                        id: {$ref: './common.yaml#/components/schemas/Id'}
                        variant: {$ref: '#/components/schemas/MediaVariant'}
                        url: {type: string}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /media/missing:
    get:
      operationId: listMissingMedia
      summary: List the files that the server has lost, for devices to upload again
      description: Only admins receive the kinds `document`, `logo` and `startImage`.
      x-access: member
      parameters:
        - name: after
          in: query
          description: The last id of the previous page.
          schema: {$ref: './common.yaml#/components/schemas/Id'}
      responses:
        '200':
          description: Up to 1,000 files, ordered by id.
          content:
            application/json:
              schema:
                type: object
                required: [items, hasMore]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [id, kind, leadId]
                      properties:
                        id: {$ref: './common.yaml#/components/schemas/Id'}
                        kind: {$ref: '#/components/schemas/MediaKind'}
                        leadId: {$ref: './common.yaml#/components/schemas/NullableId'}
                  hasMore: {type: boolean}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /media/files/{token}:
    get:
      operationId: downloadMedia
      summary: Download a file by its signed URL
      x-access: public
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: The file, with its own content type.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  schemas:
    MediaKind:
      type: string
      enum: [card, photo, voice, sketch, signature, document, logo, startImage]
    MediaVariant:
      description: Only images have a thumbnail. Its longer side has at most 400 pixels.
      type: string
      enum: [original, thumbnail]
