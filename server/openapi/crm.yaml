paths:
  /crm-preview:
    post:
      operationId: previewCrmExport
      summary: Read what an export for the team's CRM would hold, and what needs attention
      description: Changes nothing. 409 CRM_NOT_CHOSEN while the team has no `crmSettings`.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [eventId, filter, language]
              additionalProperties: false
              properties:
                eventId: {$ref: './common.yaml#/components/schemas/Id'}
                filter: {$ref: './exports.yaml#/components/schemas/ExportFilter'}
                minScore: {$ref: './exports.yaml#/components/schemas/MinScore'}
                language: {$ref: './common.yaml#/components/schemas/Language'}
                repeatedExportId: {$ref: './common.yaml#/components/schemas/Id'}
      responses:
        '200':
          description: The preview of each scope.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CrmPreview'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /crm-exports/{id}/delivery:
    put:
      operationId: confirmCrmExport
      summary: Mark the leads of a downloaded CRM export as exported
      description: >-
        Also works after the export's file is deleted, and a repeated request changes nothing. The
        download of a mailed link needs no confirmation.
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': {description: The leads are marked.}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: cancelCrmExport
      summary: Report that a CRM export's file was not passed on
      description: >-
        The export stops being the preview's `pendingExport`, and stops blocking other admins. The
        marks of a delivered export stay.
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': {description: The export is not pending.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /leads/{id}/crm-status:
    get:
      operationId: getLeadCrmStatus
      summary: Read when a lead was last exported for the CRM
      x-access: member
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The lead's status.
          content:
            application/json:
              schema:
                type: object
                required: [state, exportedAt]
                properties:
                  state: {type: string, enum: [new, changed, unchanged]}
                  exportedAt: {type: string, format: date-time, nullable: true}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  schemas:
    CrmPreset:
      type: string
      enum: [hubspot, salesforce, dynamics, pipedrive]
    CrmScope:
      description: '`repeat` takes the leads of an earlier export, in their current state.'
      type: string
      enum: [new, newAndChanged, all, repeat]
    CrmSettings:
      description: Null without a CRM. Setting it to null keeps the marks of exported leads.
      type: object
      nullable: true
      required: [preset, columns]
      properties:
        preset: {$ref: '#/components/schemas/CrmPreset'}
        columns:
          type: array
          maxItems: 80
          items: {$ref: '#/components/schemas/CrmColumn'}
    CrmColumn:
      type: object
      required: [id, source, header]
      properties:
        id: {type: string, pattern: '^[A-Za-z0-9-]{1,36}$'}
        source: {type: string, description: One of `CRM_SOURCES` in the domain package.}
        header: {type: string}
        valuesByEventId:
          description: The text of a `constant`, or the question id of an `answer`.
          type: object
          maxProperties: 1000
          additionalProperties: {type: string, maxLength: 255}
        questionText:
          description: Finds the question of an `answer` at the other events.
          type: string
          maxLength: 500
    LeadIds:
      type: array
      items: {$ref: './common.yaml#/components/schemas/Id'}
    CrmScopePreview:
      type: object
      required: [leadCount, exportableCount, leadIdsByNotice]
      properties:
        leadCount: {type: integer}
        exportableCount: {type: integer, description: Without the leads that are held back.}
        leadIdsByNotice:
          description: >-
            The `unreviewed` and `incomplete` leads are held back. The `beforeRestore` ones count as
            new, but can have been in an export whose marks a backup restore has lost.
          type: object
          required: [unreviewed, incomplete, beforeRestore, duplicate, tooLong, optedOut]
          properties:
            unreviewed: {$ref: '#/components/schemas/LeadIds'}
            incomplete: {$ref: '#/components/schemas/LeadIds'}
            beforeRestore: {$ref: '#/components/schemas/LeadIds'}
            duplicate: {$ref: '#/components/schemas/LeadIds'}
            tooLong: {$ref: '#/components/schemas/LeadIds'}
            optedOut: {$ref: '#/components/schemas/LeadIds'}
    CrmPreview:
      type: object
      required: [scopes, laterOptOutCount, pendingExport, earlierExports]
      properties:
        scopes:
          description: Has `repeat` if the request names an export.
          type: object
          required: [new, newAndChanged, all]
          additionalProperties: false
          properties:
            new: {$ref: '#/components/schemas/CrmScopePreview'}
            newAndChanged: {$ref: '#/components/schemas/CrmScopePreview'}
            all: {$ref: '#/components/schemas/CrmScopePreview'}
            repeat: {$ref: '#/components/schemas/CrmScopePreview'}
        laterOptOutCount:
          description: The leads that opted out of emails after their last export, with any filter.
          type: integer
        pendingExport:
          description: Downloaded by a device, and since neither confirmed, cancelled nor replaced.
          type: object
          nullable: true
          required: [id, memberId, downloadedAt, leadCount]
          properties:
            id: {$ref: './common.yaml#/components/schemas/Id'}
            memberId: {type: string, format: uuid, nullable: true}
            downloadedAt: {type: string, format: date-time}
            leadCount: {type: integer}
        earlierExports:
          description: The 20 newest delivered exports of the event, newest first.
          type: array
          items:
            type: object
            required: [id, preset, scope, deliveredAt, leadCount]
            properties:
              id: {$ref: './common.yaml#/components/schemas/Id'}
              preset: {$ref: '#/components/schemas/CrmPreset'}
              scope: {$ref: '#/components/schemas/CrmScope'}
              deliveredAt: {type: string, format: date-time}
              leadCount: {type: integer}
