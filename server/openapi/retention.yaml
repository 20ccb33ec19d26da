paths:
  /retention:
    get:
      operationId: getRetentionStatus
      summary: Read what each retention period would erase, and the state of the saved one
      description: PATCH /team sets the period.
      x-access: admin
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RetentionStatus'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    RetentionDays:
      description: >-
        For how long the server keeps a lead or an attendee after receiving it. Null means no limit.
        A change voids the notices that the admins have received.
      type: integer
      nullable: true
      enum: [90, 180, 365, 730, 1095, 1825, null]
    RetentionStatus:
      type: object
      additionalProperties: false
      required: [periods, isNoticeDue, announcedErasure]
      properties:
        periods:
          description: The records for which each period has ended, or ends within 14 days.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [retentionDays, leadCount, attendeeCount]
            properties:
              retentionDays: {type: integer}
              leadCount: {type: integer}
              attendeeCount: {type: integer}
        isNoticeDue:
          description: The admins have yet to get a notice. The server tries every hour.
          type: boolean
        announcedErasure:
          type: object
          nullable: true
          additionalProperties: false
          required: [noticeSentAt, startsAt]
          properties:
            noticeSentAt: {type: string, format: date-time}
            startsAt: {type: string, format: date-time}
