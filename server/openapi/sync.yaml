paths:
  /sync:
    post:
      operationId: pushOperations
      summary: Apply a device's outbox operations in order
      description: >-
        One transaction. An invalid or refused item never fails its batch, and an operation id is
        applied at most once.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deviceId, items]
              properties:
                deviceId: {type: string, pattern: '^[\w-]{1,64}$'}
                otherOperationIds:
                  description: >-
                    The operations that the device holds besides `items`, or null if there are too
                    many to list. Unless it is null, the server then keeps only these and the
                    newest 1,000 of the device's applied operation ids.
                  type: array
                  nullable: true
                  maxItems: 100
                  items: {$ref: './common.yaml#/components/schemas/Id'}
                items:
                  type: array
                  maxItems: 100
                  items:
                    anyOf:
                      - type: object
                        description: An object that is not an Operation gets a `rejected` result.
                      - $ref: '#/components/schemas/Operation'
      responses:
        '200':
          description: The batch is committed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncResponse'}
        default: {$ref: './common.yaml#/components/responses/Error'}

components:
  schemas:
    SyncResponse:
      type: object
      required: [results, leads]
      properties:
        results:
          description: >-
            One per item, in the same order. The list ends early once the leads exceed 2 MB, and the
            device sends the items without a result again.
          type: array
          items: {$ref: '#/components/schemas/OperationResult'}
        leads:
          description: The current state of the named leads, and the survivors of merged ones.
          type: array
          items: {$ref: './leads.yaml#/components/schemas/LeadOrTombstone'}
    OperationResult:
      type: object
      required: [id, status]
      properties:
        id: {type: string, nullable: true, description: Null for an item without an id.}
        status:
          description: With `conflict` the operation is applied and has displaced `serverValues`.
          type: string
          enum: [ok, conflict, rejected]
        code:
          description: >-
            VALIDATION_FAILED, UNKNOWN_OPERATION, REQUIRED, TOO_LONG, INVALID_EMAIL, INVALID_PHONE,
            INVALID_PHONE_EXTENSION, INVALID_URL, NAME_REQUIRED, FORBIDDEN, ATTACHMENT_IMMUTABLE,
            LEAD_NOT_FOUND, LEAD_ERASED, LEAD_TOO_LARGE, EVENT_NOT_FOUND or MEMBER_NOT_FOUND.
          type: string
        field: {type: string}
        serverValues: {type: object, additionalProperties: true}
    Operation:
      allOf:
        - type: object
          required: [id, op, leadId, version, createdAt, payload]
          properties:
            id: {$ref: './common.yaml#/components/schemas/Id'}
            leadId: {$ref: './common.yaml#/components/schemas/Id'}
            version:
              description: The version of the lead that the user saw, or 0.
              type: integer
              minimum: 0
            createdAt: {type: string, format: date-time}
        - oneOf:
            - $ref: '#/components/schemas/CreateLead'
            - $ref: '#/components/schemas/UpdateLead'
            - $ref: '#/components/schemas/MergeLead'
            - $ref: '#/components/schemas/ChangeLeadState'
            - $ref: '#/components/schemas/SetCardImage'
            - $ref: '#/components/schemas/SetAnswer'
            - $ref: '#/components/schemas/SetRating'
            - $ref: '#/components/schemas/AddNote'
            - $ref: '#/components/schemas/DeleteNote'
            - $ref: '#/components/schemas/AddAttachment'
            - $ref: '#/components/schemas/DeleteAttachment'
            - $ref: '#/components/schemas/ResolveEarlierValue'
            - $ref: '#/components/schemas/WithdrawConsent'
            - $ref: '#/components/schemas/DismissDuplicate'
            - $ref: '#/components/schemas/SendMail'
            - $ref: './forwarding.yaml#/components/schemas/ForwardLead'
            - $ref: '#/components/schemas/ResolveMail'
    LeadFields:
      description: The four follow-up properties are written, and conflict, as one field.
      type: object
      additionalProperties: false
      properties:
        firstName: {type: string}
        lastName: {type: string}
        title: {type: string}
        company: {type: string}
        email: {type: string}
        phone: {type: string}
        mobile: {type: string}
        website: {type: string}
        street: {type: string}
        city: {type: string}
        postcode: {type: string}
        country: {type: string}
        salutation: {type: string, description: '`ms`, `mr` or empty'}
        academicTitle: {type: string}
        language: {type: string, description: '`en`, `de` or empty'}
        badgeCode: {type: string}
        profileUrl: {type: string}
        nextStep: {type: string}
        isReviewed: {type: boolean}
        favorite: {type: boolean}
        isFollowUpDone: {type: boolean}
        assigneeId: {$ref: './common.yaml#/components/schemas/NullableId'}
        dueDate: {type: string, format: date, nullable: true}
    CreateLead:
      type: object
      properties:
        op: {type: string, enum: [lead.create]}
        payload:
          type: object
          required: [eventId, fields]
          properties:
            eventId: {$ref: './common.yaml#/components/schemas/Id'}
            fields: {$ref: '#/components/schemas/LeadFields'}
            cardImageId: {$ref: './common.yaml#/components/schemas/NullableId'}
            conversationIds:
              type: array
              maxItems: 100
              items: {$ref: './common.yaml#/components/schemas/Id'}
    UpdateLead:
      type: object
      properties:
        op: {type: string, enum: [lead.update]}
        payload:
          type: object
          required: [fields]
          properties:
            fields: {$ref: '#/components/schemas/LeadFields'}
    MergeLead:
      description: >-
        Merges the lead into another one of the same event. Allowed for admins and for its owner.
      type: object
      properties:
        op: {type: string, enum: [lead.merge]}
        payload:
          type: object
          required: [survivorId, survivorVersion, sourceFields]
          properties:
            survivorId: {$ref: './common.yaml#/components/schemas/Id'}
            survivorVersion: {type: integer, minimum: 0}
            retainedFields:
              description: The differing fields for which the member's device shows the survivor's value.
              type: array
              items: {type: string}
            sourceFields:
              description: The differing fields whose value comes from the merged-away lead.
              type: array
              maxItems: 1000
              items: {$ref: './leads.yaml#/components/schemas/FieldKey'}
    ChangeLeadState:
      type: object
      properties:
        op: {type: string, enum: [lead.discard, lead.delete, lead.restore, recognition.retry]}
        payload:
          type: object
    SetCardImage:
      description: >-
        `set` makes a photo the primary one and keeps the previous one, or with null detaches the
        member's own photo that was never uploaded. `add` adds a further photo, such as the back.
      type: object
      properties:
        op: {type: string, enum: [cardImage.set, cardImage.add]}
        payload:
          type: object
          required: [cardImageId]
          properties:
            cardImageId: {$ref: './common.yaml#/components/schemas/NullableId'}
    SetAnswer:
      type: object
      properties:
        op: {type: string, enum: [answer.set]}
        payload:
          type: object
          required: [questionId, questionText, questionType, value]
          properties:
            questionId: {$ref: './common.yaml#/components/schemas/Id'}
            questionText: {type: string}
            questionType: {$ref: './events.yaml#/components/schemas/QuestionType'}
            value: {description: An AnswerValue or null to remove the answer.}
            optionIds: {description: As in Answer.}
            condition:
              {description: 'The QuestionCondition under which the question was asked, if any.'}
    SetRating:
      type: object
      properties:
        op: {type: string, enum: [rating.set]}
        payload:
          type: object
          required: [criterionId, criterionName, stars]
          properties:
            criterionId: {$ref: './common.yaml#/components/schemas/Id'}
            criterionName: {type: string}
            stars: {type: integer, minimum: 1, maximum: 5, nullable: true}
    AddNote:
      type: object
      properties:
        op: {type: string, enum: [note.add]}
        payload:
          type: object
          required: [noteId, text]
          properties:
            noteId: {$ref: './common.yaml#/components/schemas/Id'}
            text: {type: string}
    DeleteNote:
      type: object
      properties:
        op: {type: string, enum: [note.delete]}
        payload:
          type: object
          required: [noteId]
          properties:
            noteId: {type: string}
    AddAttachment:
      type: object
      properties:
        op: {type: string, enum: [attachment.add]}
        payload:
          type: object
          required: [attachmentId, kind]
          properties:
            attachmentId: {$ref: './common.yaml#/components/schemas/Id'}
            kind: {$ref: './leads.yaml#/components/schemas/AttachmentKind'}
            durationSec: {type: integer, description: Required for a voice memo.}
            levels: {type: array, items: {type: integer}, description: Required for a voice memo.}
            signerName: {type: string, description: Required for a signature.}
            consentTextSnapshot: {type: string, description: Required for a signature.}
            purposes: {$ref: './consent.yaml#/components/schemas/ShownPurposes'}
            language: {$ref: './common.yaml#/components/schemas/Language'}
            privacyUrl: {type: string}
            isDoubleOptIn: {type: boolean}
    DeleteAttachment:
      type: object
      properties:
        op: {type: string, enum: [attachment.delete]}
        payload:
          type: object
          required: [attachmentId]
          properties:
            attachmentId: {$ref: './common.yaml#/components/schemas/Id'}
    WithdrawConsent:
      type: object
      properties:
        op: {type: string, enum: [consent.withdraw]}
        payload:
          type: object
          required: [withdrawalId, purposeIds, signatureIds]
          properties:
            withdrawalId: {$ref: './common.yaml#/components/schemas/Id'}
            purposeIds: {$ref: './consent.yaml#/components/schemas/WithdrawnPurposeIds'}
            signatureIds: {$ref: './consent.yaml#/components/schemas/WithdrawnSignatureIds'}
    ResolveEarlierValue:
      type: object
      properties:
        op: {type: string, enum: [earlierValue.resolve]}
        payload:
          type: object
          required: [earlierValueId, resolution]
          properties:
            earlierValueId: {type: string}
            shownValue:
              description: The `value` that the member saw. It selects the record within the id's field.
            resolution: {type: string, enum: [keep, restore]}
    DismissDuplicate:
      type: object
      properties:
        op: {type: string, enum: [duplicate.dismiss]}
        payload:
          type: object
          required: [otherLeadId]
          properties:
            otherLeadId: {$ref: './common.yaml#/components/schemas/Id'}
    ResolveMail:
      description: >-
        `mail.cancel` stops a mail that is still queued, or has yet to arrive. `mail.dismiss` marks
        a failed one as seen. Neither changes a mail in another status.
      type: object
      properties:
        op: {type: string, enum: [mail.cancel, mail.dismiss]}
        payload:
          type: object
          required: [mailId]
          properties:
            mailId: {$ref: './common.yaml#/components/schemas/Id'}
    SendMail:
      type: object
      properties:
        op: {type: string, enum: [mail.send]}
        payload:
          type: object
          required: [mailId, templateId, templateName, materialIds, toEmail, subject, body]
          properties:
            mailId: {$ref: './common.yaml#/components/schemas/Id'}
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
            materialIds:
              {type: array, maxItems: 10, items: {$ref: './common.yaml#/components/schemas/Id'}}
            toEmail: {type: string}
            subject: {type: string}
            body: {type: string}
