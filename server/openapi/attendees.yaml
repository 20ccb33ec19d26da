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
components:
  schemas:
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
