paths:
  /events/{id}/attendees:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    get:
      operationId: pullAttendees
      summary: Download the event's visitor list, in pages of 1,000
      description: >-
        A device downloads the list when its revision in the team snapshot's `attendeeLists` differs
        from that of its copy, and starts again if a page has another revision than the first.
      x-access: member
      parameters:
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: {$ref: './common.yaml#/components/schemas/Id'}
      responses:
        '200':
          description: One page. Without a list, it is empty and its revision is null.
          content:
            application/json:
              schema:
                type: object
                required: [revision, attendees, nextCursor]
                properties:
                  revision: {$ref: './common.yaml#/components/schemas/NullableId'}
                  attendees:
                    type: array
                    items: {$ref: '#/components/schemas/Attendee'}
                  nextCursor: {$ref: './common.yaml#/components/schemas/NullableId'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: importAttendees
      summary: Add a CSV or .xlsx file's people to the list, and complete the leads with their badges
      description: >-
        A repeated request changes nothing. Errors: 413 FILE_TOO_LARGE, 409 LIST_CHANGED, and 422
        NOT_A_TABLE, LEGACY_WORKBOOK, TOO_MANY_CELLS, UNCLOSED_QUOTE, NO_ROWS, TOO_MANY_ROWS,
        TOO_MANY_COLUMNS or TOO_MANY_ATTENDEES.
      x-access: admin
      requestBody: {$ref: '#/components/requestBodies/AttendeeFile'}
      responses:
        '200': {$ref: '#/components/responses/ImportReport'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: deleteAttendeeList
      summary: Remove the event's visitor list. Leads keep their values
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /events/{id}/attendees/{attendeeId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
      - name: attendeeId
        in: path
        required: true
        schema: {$ref: './common.yaml#/components/schemas/Id'}
    delete:
      operationId: eraseAttendee
      summary: Erase one person from the list, if they are still on it
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /events/{id}/attendee-preview:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    post:
      operationId: previewAttendeeImport
      summary: Report what importAttendees would do, and store nothing
      x-access: admin
      requestBody: {$ref: '#/components/requestBodies/AttendeeFile'}
      responses:
        '200': {$ref: '#/components/responses/ImportReport'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  requestBodies:
    AttendeeFile:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: {type: string, format: binary}
              options:
                type: object
                properties:
                  keepsAllRows:
                    description: Without it, only the people whose badge code is on a lead are kept.
                    type: boolean
                  sheetName: {type: string}
                  mapping: {$ref: '#/components/schemas/ColumnMapping'}
  responses:
    ImportReport:
      description: How the file was read, and what becomes of its rows.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/AttendeeImportReport'}
  schemas:
    ColumnMapping:
      description: The column index of each Attendee field, and of fullName, houseNumber and status.
      type: object
      additionalProperties: {type: integer}
    AttendeeImportReport:
      type: object
      additionalProperties: false
      required:
        [
          sheetName,
          sheetNames,
          columns,
          mapping,
          firstAttendees,
          createdCount,
          updatedCount,
          completedLeadCount,
          skips,
          warnings,
        ]
      properties:
        sheetName: {type: string, nullable: true}
        sheetNames: {type: array, items: {type: string}}
        columns:
          type: array
          items:
            type: object
            required: [index, name, samples]
            properties:
              index: {type: integer}
              name: {type: string}
              samples: {type: array, items: {type: string}}
        mapping: {$ref: '#/components/schemas/ColumnMapping'}
        firstAttendees: {type: array, items: {$ref: '#/components/schemas/Attendee'}}
        createdCount: {type: integer}
        updatedCount: {type: integer}
        completedLeadCount: {type: integer}
        skips:
          description: By NO_NAME, CANCELLED, DUPLICATE, SHIFTED_CELLS, UNCHANGED or NO_LEAD.
          type: array
          items: {$ref: '#/components/schemas/RowFinding'}
        warnings:
          description: >-
            Values that are left out (INVALID_EMAIL, INVALID_PHONE, INVALID_URL, INVALID_DATE,
            AMBIGUOUS_DATE, ROUNDED_NUMBER, TOO_LONG) or doubtful (SHORTENED, MISSING_PREFIX,
            INVALID_PHONE_EXTENSION, GARBLED_TEXT, SHARED_CODE).
          type: array
          items: {$ref: '#/components/schemas/RowFinding'}
    RowFinding:
      type: object
      required: [code, field, example, rowCount, rowNumbers]
      properties:
        code: {type: string}
        field: {type: string, nullable: true}
        example: {type: string, nullable: true}
        rowCount: {type: integer}
        rowNumbers: {type: array, items: {type: integer}, description: The first 20.}
    AttendeeMatch:
      type: object
      required: [eventId, receivedAt, attendee]
      properties:
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        receivedAt: {type: string, format: date-time}
        attendee: {$ref: '#/components/schemas/Attendee'}
    AttendeeErasure:
      type: object
      additionalProperties: false
      required: [eventId, attendeeIds, receivedUntil]
      properties:
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        attendeeIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        receivedUntil:
          description: The list's removal or retention has erased everybody imported up to this time.
          type: string
          format: date-time
          nullable: true
    AttendeeList:
      type: object
      additionalProperties: false
      required: [eventId, revision, attendeeCount, importedAt]
      properties:
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        revision: {$ref: './common.yaml#/components/schemas/Id'}
        attendeeCount: {type: integer}
        importedAt: {type: string, format: date-time}
    Attendee:
      description: A person on a visitor list, with a lastName or a company. Empty fields are omitted.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        salutation: {type: string}
        academicTitle: {type: string}
        firstName: {type: string}
        lastName: {type: string}
        title: {type: string}
        company: {type: string}
        email: {type: string}
        phone: {type: string, description: 'With its extension, as in `0431 5550 x12`.'}
        mobile: {type: string}
        website: {type: string}
        street: {type: string}
        city: {type: string}
        postcode: {type: string}
        country: {type: string}
        language: {type: string}
        badgeCode: {type: string}
        secondBadgeCode: {type: string}
        note: {type: string}
        customerNumber: {type: string}
        accountOwner: {type: string}
        meetingDate: {type: string, format: date}
        meetingTime: {type: string, description: "HH:mm, in the event's time zone."}
