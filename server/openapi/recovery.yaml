# Every route answers 409 NOT_RESTORED unless `mark-restored` has run since `restoreId`.
paths:
  /recovery/versions:
    post:
      operationId: compareLeadVersions
      summary: Find the cached leads that can hold changes which a restore has lost
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [restoreId, leads]
              properties:
                restoreId: {$ref: '#/components/schemas/RestoreId'}
                leads:
                  type: array
                  maxItems: 1000
                  items:
                    type: object
                    required: [id, version]
                    properties:
                      id: {$ref: './common.yaml#/components/schemas/Id'}
                      version: {type: integer}
      responses:
        '200':
          description: The leads to send to /recovery/leads.
          content:
            application/json:
              schema:
                type: object
                required: [neededIds]
                properties:
                  neededIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /recovery/leads:
    post:
      operationId: recoverLeads
      summary: Merge cached leads and tombstones into the restored data
      description: >-
        A member returns their own work and signed tombstones, and an admin anybody's. No mail is
        sent. The files appear in GET /media/missing.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [restoreId, leads]
              properties:
                restoreId: {$ref: '#/components/schemas/RestoreId'}
                leads:
                  description: A survivor precedes the tombstones that name it.
                  type: array
                  minItems: 1
                  maxItems: 100
                  items: {$ref: './leads.yaml#/components/schemas/LeadOrTombstone'}
      responses:
        '200':
          description: One result per lead. The list ends early if the stored leads exceed 2 MB.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      required: [id, isComplete]
                      properties:
                        id: {$ref: './common.yaml#/components/schemas/Id'}
                        isComplete:
                          description: If false, the device keeps its copy and sends it again later.
                          type: boolean
        default: {$ref: './common.yaml#/components/responses/Error'}
  /recovery/events:
    post:
      operationId: recoverEvent
      summary: Create an event that the restored backup lacks
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [restoreId, event, questions, targets]
              properties:
                restoreId: {$ref: '#/components/schemas/RestoreId'}
                event: {$ref: './events.yaml#/components/schemas/Event'}
                questions:
                  {type: array, items: {$ref: './events.yaml#/components/schemas/Question'}}
                targets: {type: array, items: {$ref: './events.yaml#/components/schemas/Target'}}
      responses:
        '204': {description: The event exists.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /recovery/attendee-erasures:
    post:
      operationId: recoverAttendeeErasure
      summary: Erase again the listed people whom the restored backup has brought back
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [restoreId, attendeeErasure]
              properties:
                restoreId: {$ref: '#/components/schemas/RestoreId'}
                attendeeErasure: {$ref: './attendees.yaml#/components/schemas/AttendeeErasure'}
      responses:
        '204': {description: None of them is on the list.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /recovery/opt-outs:
    post:
      operationId: recoverOptOuts
      summary: Add the opt-outs that the restored backup lacks
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [restoreId, optOuts]
              properties:
                restoreId: {$ref: '#/components/schemas/RestoreId'}
                optOuts:
                  description: Entries of the team snapshot's `optOuts.timesByHash`.
                  type: array
                  maxItems: 1000
                  items:
                    type: object
                    required: [hash, createdAt]
                    properties:
                      hash: {type: string, pattern: '^[0-9a-f]{64}$'}
                      createdAt: {type: string, format: date-time}
      responses:
        '204': {description: The opt-outs are stored.}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  schemas:
    RestoreId:
      description: The `restoreId` of the session in which the device received the data, or null.
      type: string
      format: uuid
      nullable: true
