paths:
  /recipients/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: saveRecipient
      summary: List and invite a colleague to whom members can forward leads
      description: >-
        For a listed id with the same address, it only changes the name. Errors: RECIPIENT_EXISTS, LIMIT_EXCEEDED, CONFIRMATION_REQUIRED, DAILY_LIMIT_REACHED, RATE_LIMITED.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, email]
              properties:
                name: {type: string}
                email: {type: string}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    patch:
      operationId: renameRecipient
      summary: Change a listed recipient's name
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {type: string}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: deleteRecipient
      summary: Remove a recipient, which ends their links
      description: An unknown id changes nothing.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /recipients/{id}/invitation:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    post:
      operationId: reinviteRecipient
      summary: Send a new invitation to a recipient who has not confirmed
      description: >-
        Errors: CONFIRMATION_REQUIRED, DAILY_LIMIT_REACHED, RATE_LIMITED.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/invitations/{token}:
    parameters:
      - $ref: './mail.yaml#/components/parameters/LinkToken'
    get:
      operationId: showRecipientInvitation
      summary: Ask a recipient to confirm their address
      description: Changes nothing. The link works for 14 days.
      x-access: public
      security: []
      responses:
        '200': {$ref: './mail.yaml#/components/responses/Page'}
        '404': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        '410': {$ref: './mail.yaml#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: confirmRecipientInvitation
      summary: Confirm a recipient's address
      x-access: public
      security: []
      responses:
        '200': {$ref: './mail.yaml#/components/responses/Page'}
        '404': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        '410': {$ref: './mail.yaml#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/unsubscriptions/{token}:
    parameters:
      - $ref: './mail.yaml#/components/parameters/LinkToken'
    get:
      operationId: showRecipientUnsubscription
      summary: Ask a recipient whether to stop receiving leads
      description: Changes nothing. The link does not expire.
      x-access: public
      security: []
      responses:
        '200': {$ref: './mail.yaml#/components/responses/Page'}
        '404': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: confirmRecipientUnsubscription
      summary: Stop forwards to a recipient, and end their links
      description: Serves the page's button and one-click unsubscription (RFC 8058).
      x-access: public
      security: []
      responses:
        '200': {$ref: './mail.yaml#/components/responses/Page'}
        '404': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/leads/{token}:
    parameters:
      - $ref: './mail.yaml#/components/parameters/LinkToken'
    get:
      operationId: downloadForwardedLead
      summary: Download the PDF of a forwarded lead
      description: >-
        The link works for 14 days, unless the lead is deleted or erased, or the recipient is removed or has unsubscribed.
      x-access: public
      security: []
      responses:
        '200':
          description: The lead's current state.
          content:
            application/pdf:
              schema: {type: string, format: binary}
        '404': {$ref: './mail.yaml#/components/responses/InvalidLinkPage'}
        '410': {$ref: './mail.yaml#/components/responses/ExpiredLinkPage'}
        '429': {$ref: './mail.yaml#/components/responses/Page'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    Recipient:
      type: object
      additionalProperties: false
      required: [id, name, email, status]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        email: {type: string}
        status:
          description: >-
            Only a `confirmed` recipient gets leads. After a backup restore, a recipient is `paused`
            until an admin invites them again.
          type: string
          enum: [invited, undeliverable, confirmed, unsubscribed, paused]
    Forward:
      description: A mail to a recipient. It keeps their name and address as proof of the disclosure.
      type: object
      required:
        [
          id,
          recipientId,
          recipientName,
          toEmail,
          message,
          status,
          error,
          providerId,
          sentAt,
          sentBy,
          createdAt,
        ]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        recipientId: {$ref: './common.yaml#/components/schemas/Id'}
        recipientName: {type: string}
        toEmail: {type: string}
        message: {type: string}
        status: {type: string, enum: [queued, sending, sent, failed, cancelled]}
        isDismissed: {type: boolean, description: A member has dismissed the failure.}
        error:
          description: >-
            As in SentMail. RECIPIENT_UNAVAILABLE means that the recipient is not listed with this
            address, or has not confirmed it.
          type: string
          nullable: true
        providerId: {type: string, nullable: true}
        sentAt: {type: string, format: date-time, nullable: true}
        sentBy: {$ref: './leads.yaml#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
    ForwardLead:
      description: Queues a mail to a recipient. `mail.cancel` and `mail.dismiss` also apply to it.
      type: object
      properties:
        op: {type: string, enum: [mail.forward]}
        payload:
          type: object
          required: [mailId, recipientId, recipientName, toEmail, message]
          properties:
            mailId: {$ref: './common.yaml#/components/schemas/Id'}
            recipientId: {$ref: './common.yaml#/components/schemas/Id'}
            recipientName: {type: string}
            toEmail: {type: string}
            message: {type: string}
