paths:
  /leads:
    get:
      operationId: pullLeads
      summary: Page through an event's leads and tombstones in the order of their last change
      description: A page holds at most 1,000 leads and ends with the lead that crosses 2 MiB.
      x-access: member
      parameters:
        - name: eventId
          in: query
          required: true
          schema: {$ref: './common.yaml#/components/schemas/Id'}
        - name: since
          in: query
          description: The `cursor` of the previous page. Without it the page starts at the beginning.
          allowEmptyValue: true
          schema: {type: string, pattern: '^([0-9a-f-]{36}\.\d{1,9})?$'}
      responses:
        '200':
          description: The next page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeadPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /follow-up-events:
    get:
      operationId: listFollowUpEvents
      summary: List the events in which an open follow-up is assigned to the member
      description: A device pulls these events in addition to those that it has selected.
      x-access: member
      responses:
        '200':
          description: The event ids, in no particular order.
          content:
            application/json:
              schema:
                type: object
                required: [eventIds]
                properties:
                  eventIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /lead-search:
    post:
      operationId: searchLeads
      summary: Find the leads of all events that have, had or were mailed at an address
      description: A POST, so that the address is in no URL.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: {type: string, minLength: 1, maxLength: 254}
      responses:
        '200':
          description: The matches, soft-deleted ones included, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [matches, attendees]
                properties:
                  matches: {type: array, items: {$ref: '#/components/schemas/LeadMatch'}}
                  attendees:
                    description: The address's entries in visitor lists.
                    type: array
                    items: {$ref: './attendees.yaml#/components/schemas/AttendeeMatch'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /encounter-search:
    post:
      operationId: searchEncounters
      summary: Tell when and by whom an address was captured at other events
      description: A POST, so that the address is in no URL. Deleted leads do not count.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, eventId]
              properties:
                email: {type: string, minLength: 1, maxLength: 254}
                eventId: {$ref: './common.yaml#/components/schemas/Id'}
      responses:
        '200':
          description: One capture per event other than `eventId`, for the latest 10 events.
          content:
            application/json:
              schema:
                type: object
                required: [encounters]
                properties:
                  encounters: {type: array, items: {$ref: '#/components/schemas/Encounter'}}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /leads/{id}/erasure:
    post:
      operationId: eraseLead
      summary: Erase a lead at once, with its files, mails and stored exports
      description: A lead that was merged into another one answers 409 LEAD_MERGED.
      x-access: admin
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The lead's tombstone, also for a repeated request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeadList'}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  schemas:
    Encounter:
      type: object
      additionalProperties: false
      required: [eventId, ownerId, createdAt]
      properties:
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        ownerId: {$ref: './common.yaml#/components/schemas/Id'}
        createdAt: {type: string, format: date-time}
    LeadMatch:
      type: object
      required: [id, eventId, firstName, lastName, company, email, createdAt, deleted]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        firstName: {type: string}
        lastName: {type: string}
        company: {type: string}
        email: {type: string, description: The lead's current address.}
        createdAt: {type: string, format: date-time}
        deleted: {type: boolean}
    LeadPage:
      type: object
      required: [leads, cursor, prefetchCursors, hasMore, isReset]
      properties:
        leads: {type: array, items: {$ref: '#/components/schemas/LeadOrTombstone'}}
        cursor: {type: string, description: Opaque.}
        prefetchCursors:
          description: >-
            The expected `cursor` values of the following pages, so that a client can request
            several pages at once. It must discard a page whose `since` is not the actual `cursor`
            of the page before it.
          type: array
          items: {type: string}
        hasMore: {type: boolean}
        isReset:
          description: The cursor predates a backup restore, and the page starts at the beginning.
          type: boolean
    LeadList:
      type: object
      required: [leads]
      properties:
        leads: {type: array, items: {$ref: '#/components/schemas/LeadOrTombstone'}}
    LeadOrTombstone:
      oneOf:
        - $ref: '#/components/schemas/Lead'
        - $ref: '#/components/schemas/Tombstone'
    Tombstone:
      description: What remains of an erased, purged or merged-away lead.
      type: object
      required: [id, eventId, version, erased, mergedIntoId]
      additionalProperties: false
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        version: {type: integer}
        erased: {type: boolean, enum: [true]}
        mergedIntoId: {$ref: './common.yaml#/components/schemas/NullableId'}
        signature: {type: string, description: Lets any member return it after a restore.}
    MemberIndex:
      description: An index into the lead's `memberIds`.
      type: integer
      minimum: 0
    WriterIndex:
      description: An index into the lead's `memberIds`, or null for recognition.
      type: integer
      minimum: 0
      nullable: true
    OcrStatus:
      type: string
      enum: [pending, done, failed]
    Lead:
      description: >-
        The compact form. An omitted property has its empty value: '', [], null, false, or `none`
        for `ocrStatus`.
      type: object
      required: [id, eventId, memberIds, ownerId, createdAt, updatedAt, version]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        memberIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        ownerId: {$ref: '#/components/schemas/MemberIndex'}
        coCapturerIds:
          description: The other members whose captures of this person were merged into the lead.
          type: array
          items: {$ref: '#/components/schemas/MemberIndex'}
        firstName: {type: string}
        lastName: {type: string}
        title: {type: string, description: The job title.}
        company: {type: string}
        email: {type: string}
        phone: {type: string}
        phoneExtension:
          {type: string, description: 'An operation writes it as part of phone: 202-555-0142 x11.'}
        mobile: {type: string}
        website: {type: string}
        street: {type: string}
        city: {type: string}
        postcode: {type: string}
        country: {type: string}
        salutation: {type: string, enum: [ms, mr]}
        academicTitle: {type: string}
        language: {type: string, enum: [en, de]}
        badgeCode: {type: string, description: The text of a badge's barcode. It can be a ticket.}
        profileUrl: {type: string, description: A link from a code. The server never opens it.}
        cardImageId: {$ref: './common.yaml#/components/schemas/Id'}
        cardAddedBy: {$ref: '#/components/schemas/MemberIndex'}
        cardAddedAt:
          description: Omitted, like `cardAddedBy`, for the photo that the lead was created with.
          type: string
          format: date-time
        ocrStatus: {$ref: '#/components/schemas/OcrStatus'}
        ocrError:
          description: CARD_UNREADABLE or RECOGNITION_FAILED.
          type: string
        recognizedFields:
          description: The fields that recognition filled and nobody has reviewed or edited.
          type: array
          items: {type: string}
        uncertainFields: {type: array, items: {type: string}}
        isReviewed: {type: boolean}
        favorite: {type: boolean}
        nextStep: {type: string}
        assigneeId: {$ref: '#/components/schemas/MemberIndex'}
        dueDate: {type: string, format: date}
        isFollowUpDone: {type: boolean}
        answers: {type: array, items: {$ref: '#/components/schemas/Answer'}}
        ratings: {type: array, items: {$ref: '#/components/schemas/Rating'}}
        notes: {type: array, items: {$ref: '#/components/schemas/Note'}}
        earlierValues: {type: array, items: {$ref: '#/components/schemas/EarlierValue'}}
        attachments: {type: array, items: {$ref: '#/components/schemas/Attachment'}}
        consentWithdrawals:
          type: array
          items: {$ref: './consent.yaml#/components/schemas/ConsentWithdrawal'}
        consentRefusals:
          type: array
          items: {$ref: './consent.yaml#/components/schemas/ConsentRefusal'}
        sentMails: {type: array, items: {$ref: '#/components/schemas/SentMail'}}
        forwards: {type: array, items: {$ref: './forwarding.yaml#/components/schemas/Forward'}}
        uploadedMediaIds:
          description: The referenced files that have arrived on the server.
          type: array
          items: {$ref: './common.yaml#/components/schemas/Id'}
        conversationIds:
          description: >-
            The leads to which this one was added as a colleague, or which it has absorbed. Two leads
            are linked if these lists and their own ids share an id.
          type: array
          items: {$ref: './common.yaml#/components/schemas/Id'}
        distinctLeadIds:
          description: The leads that a member marked as not being duplicates of this one.
          type: array
          items: {$ref: './common.yaml#/components/schemas/Id'}
        writers:
          description: Who last wrote each field, for conflict detection.
          type: array
          items:
            type: object
            required: [memberId, deviceId, versions]
            properties:
              memberId: {$ref: '#/components/schemas/WriterIndex'}
              deviceId: {type: string, nullable: true}
              versions:
                description: >-
                  The lead version of each write, by field key. An answer or rating that the lead
                  holds has its index as the key, such as `answers[0]`.
                type: object
                additionalProperties: {type: integer}
        createdAt: {type: string, format: date-time, description: The capture time.}
        updatedAt: {type: string, format: date-time}
        version: {type: integer}
        deleted: {type: boolean}
        deletedAt: {type: string, format: date-time}
        isDiscarded: {type: boolean, description: Later work on the deleted lead restores it.}
    FieldKey:
      description: A property name, `followUp`, `answers.<questionId>` or `ratings.<criterionId>`.
      type: string
      maxLength: 64
    FieldValue:
      description: The value of a property, a whole follow-up, answer or rating, or null.
    AnswerValue:
      oneOf:
        - {type: string}
        - {type: array, items: {type: string}}
        - {type: integer}
        - {type: boolean}
    Answer:
      type: object
      required: [questionId, questionText, questionType, value, answeredBy, at]
      properties:
        questionId: {$ref: './common.yaml#/components/schemas/Id'}
        questionText: {type: string}
        questionType: {$ref: './events.yaml#/components/schemas/QuestionType'}
        value: {$ref: '#/components/schemas/AnswerValue'}
        optionIds:
          description: The ids of the options that `value` names. Omitted where they equal the labels.
          type: array
          items: {type: string}
        condition: {$ref: './events.yaml#/components/schemas/QuestionCondition'}
        answeredBy: {$ref: '#/components/schemas/MemberIndex'}
        at: {type: string, format: date-time}
    Rating:
      type: object
      required: [criterionId, criterionName, stars]
      properties:
        criterionId: {$ref: './common.yaml#/components/schemas/Id'}
        criterionName: {type: string}
        stars: {type: integer, minimum: 1, maximum: 5}
    Note:
      type: object
      required: [id, text, authorId, createdAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        text: {type: string}
        authorId: {$ref: '#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
    EarlierValue:
      description: A value that `earlierValue.resolve` can restore.
      type: object
      required: [id, field, value, reason, memberId, createdAt, isOpen]
      properties:
        id: {type: string}
        field: {$ref: '#/components/schemas/FieldKey'}
        value: {$ref: '#/components/schemas/FieldValue'}
        reason: {type: string, enum: [conflict, merge, restore, card, list]}
        memberId: {$ref: '#/components/schemas/WriterIndex'}
        createdAt: {type: string, format: date-time}
        isOpen: {type: boolean, description: The lead asks for a choice.}
    AttachmentKind:
      type: string
      enum: [photo, voice, sketch, signature]
    Attachment:
      description: Its id is also the id of its file. A photo with an `ocrStatus` shows the card.
      type: object
      required: [id, kind, createdBy, createdAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/AttachmentKind'}
        createdBy: {$ref: '#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
        ocrStatus: {$ref: '#/components/schemas/OcrStatus'}
        durationSec: {type: integer}
        levels: {type: array, items: {type: integer}}
        signedAt: {type: string, format: date-time}
        signerName: {type: string}
        consentTextSnapshot: {type: string}
        purposes: {$ref: './consent.yaml#/components/schemas/ShownPurposes'}
        language: {$ref: './common.yaml#/components/schemas/Language'}
        privacyUrl: {type: string}
        isDoubleOptIn: {type: boolean}
    SentMail:
      type: object
      required:
        [
          id,
          templateId,
          templateName,
          materialIds,
          toEmail,
          subject,
          body,
          status,
          error,
          providerId,
          sentAt,
          sentBy,
          createdAt,
        ]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        templateId: {$ref: './common.yaml#/components/schemas/Id'}
        templateName: {type: string}
        language:
          description: That of the fixed labels and the linked pages. Defaults to the team's.
          type: string
          enum: [en, de]
        personalSentence: {type: string, description: The part of `body` that the sender typed.}
        senderDetails:
          description: The sender's position and phone in the text, which an account deletion removes.
          type: array
          items: {type: string}
        hasSenderCard: {type: boolean, description: The sender's vCard is attached.}
        materialIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        toEmail: {type: string}
        subject: {type: string}
        body: {type: string}
        status: {type: string, enum: [queued, sending, sent, failed, cancelled]}
        confirmedAt:
          description: When the recipient confirmed the email purposes with this mail's link.
          type: string
          format: date-time
        optInSignatureId:
          description: The signature that the mail's double opt-in link confirms, if it has one.
          type: string
          format: uuid
        isDismissed: {type: boolean, description: A member has dismissed the failure.}
        error:
          description: >-
            With status `failed`: DELIVERY_UNCERTAIN, RECIPIENT_REFUSED, MAIL_REFUSED,
            MAIL_SERVER_UNAVAILABLE, OPTED_OUT, MATERIAL_REMOVED, DAILY_LIMIT_REACHED or
            LEAD_DELETED. With status `queued`, MAIL_SERVER_UNAVAILABLE means that a retry follows,
            and DAILY_LIMIT_REACHED or CONFIRMATION_REQUIRED that the mail waits for that limit.
          type: string
          nullable: true
        providerId: {type: string, nullable: true}
        sentAt: {type: string, format: date-time, nullable: true}
        sentBy: {$ref: '#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
