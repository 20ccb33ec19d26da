paths:
  /exports:
    post:
      operationId: createEventExport
      summary: Start an export of an event's leads
      description: >-
        A worker writes the file. Poll `GET /exports/{id}` until `status` is `done` or `failed`.
        409 TOO_MANY_EXPORTS when the team has 5 unfinished exports, and EMAIL_UNCONFIRMED for the
        delivery `email` to an unconfirmed address. A `crm` export replaces the caller's undelivered
        one of the event, and gets 409 CRM_EXPORT_IN_PROGRESS while another admin has one.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExportRequest'}
      responses:
        '202': {$ref: '#/components/responses/Export'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /leads/{id}/export:
    post:
      operationId: createLeadExport
      summary: Start a PDF export of everything that is held on one lead
      description: A soft-deleted lead can be exported. 409 LEAD_ERASED for an erased one.
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [language]
              additionalProperties: false
              properties:
                language: {$ref: './common.yaml#/components/schemas/Language'}
      responses:
        '202': {$ref: '#/components/responses/Export'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /contact-exports:
    post:
      operationId: createContactExport
      summary: Start a ZIP export of leads from any events, each with its PDF record and its files
      description: >-
        Each entry of a visitor list in `attendeeIds` adds a PDF. A soft-deleted lead can be
        exported. 409 LEAD_ERASED or ATTENDEE_ERASED for an erased one.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [leadIds, language]
              additionalProperties: false
              properties:
                leadIds:
                  type: array
                  maxItems: 500
                  uniqueItems: true
                  items: {$ref: './common.yaml#/components/schemas/Id'}
                attendeeIds:
                  type: array
                  maxItems: 200
                  uniqueItems: true
                  items: {$ref: './common.yaml#/components/schemas/Id'}
                language: {$ref: './common.yaml#/components/schemas/Language'}
      responses:
        '202': {$ref: '#/components/responses/Export'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /exports/{id}:
    get:
      operationId: getExport
      summary: Read an export's progress, and its download URL once it is done
      description: 404 after `expiresAt`, and after a lead in the export has been erased or merged.
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/Export'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: deleteExport
      summary: Cancel an export, or delete its file before it expires
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': {description: The export is deleted.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /exports/files/{token}:
    get:
      operationId: downloadExport
      summary: Download an export by its signed URL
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
  /export-links/{token}:
    parameters:
      - {name: token, in: path, required: true, schema: {type: string}}
    get:
      operationId: showExportLink
      summary: Show the download page of a mailed export
      description: Changes nothing. The link works for 15 minutes.
      x-access: public
      security: []
      responses:
        '200': {$ref: './mail.yaml#/components/responses/Page'}
        '410': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: downloadLinkedExport
      summary: Download a mailed export, once
      x-access: public
      security: []
      responses:
        '200':
          description: The file, with its own content type.
          content:
            '*/*':
              schema: {type: string, format: binary}
        '410': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  responses:
    Export:
      description: The export's current state.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Export'}
  schemas:
    ExportFilter:
      type: string
      enum: [all, favorites, minScore]
    MinScore:
      description: Required with the filter `minScore`.
      type: integer
      minimum: 0
      maximum: 100
    ExportRequest:
      type: object
      required: [eventId, format, filter, language]
      additionalProperties: false
      properties:
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        format:
          description: >-
            `xls` yields an `.xlsx` workbook, and `zip` that workbook with the leads' files. A `pdf`
            report holds at most 2,000 leads. A `summary` is a PDF of figures without visitors'
            personal data, and needs the filter `all`.
          type: string
          enum: [xls, csv, crm, vcf, pdf, summary, zip]
        filter: {$ref: '#/components/schemas/ExportFilter'}
        minScore: {$ref: '#/components/schemas/MinScore'}
        scope: {$ref: './crm.yaml#/components/schemas/CrmScope'}
        repeatedExportId: {$ref: './common.yaml#/components/schemas/Id'}
        delivery:
          description: With `email`, the caller gets a link by mail, and the export has no `url`.
          type: string
          enum: [download, email]
        language: {$ref: './common.yaml#/components/schemas/Language'}
    Export:
      type: object
      required: [id, status, errorCode, progress, leadCount, fileName, mimeType, url, expiresAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        status:
          type: string
          enum: [queued, running, done, failed]
        errorCode:
          description: >-
            With status `failed`: EXPORT_EMPTY (no lead matches), EXPORT_TOO_LARGE (above the PDF
            report's limit), EXPORT_DATA_TOO_LARGE (too many bytes or cells), EXPORT_INTERRUPTED
            (the worker stopped), EXPORT_MAIL_FAILED (the link was not sent), CRM_NOT_CHOSEN (the
            CRM was removed after the request) or EXPORT_FAILED.
          type: string
          nullable: true
        progress: {type: number, minimum: 0, maximum: 1}
        leadCount:
          description: Null until the worker has selected the leads.
          type: integer
          nullable: true
        fileName: {type: string, example: leads-industry-fair-2027-04-12.xlsx}
        mimeType: {type: string}
        url:
          description: With status `done`, a signed URL that is valid for 2 minutes.
          type: string
          nullable: true
        expiresAt: {type: string, format: date-time}
