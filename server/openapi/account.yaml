paths:
  /account:
    patch:
      operationId: updateAccount
      summary: Change the caller's profile
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName: {type: string}
                position: {type: string}
                phone: {type: string}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/notifications:
    patch:
      operationId: updateNotifications
      summary: Turn the caller's follow-up mails on or off
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                isAssignmentMailEnabled: {type: boolean}
                isMorningMailEnabled: {type: boolean}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/password:
    post:
      operationId: changePassword
      summary: Change the caller's password
      description: >-
        Ends the caller's other sessions. A repeated request succeeds. Errors: WRONG_PASSWORD, RATE_LIMITED.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: {type: string}
                newPassword: {type: string}
      responses:
        '204': {description: The password is changed.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/email:
    post:
      operationId: requestEmailConfirmation
      summary: Mail a code that confirms an address
      description: >-
        An address other than the caller's needs the password, and replaces the caller's once it is confirmed. Errors: WRONG_PASSWORD, EMAIL_TAKEN, RATE_LIMITED.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, language]
              properties:
                email: {type: string}
                password: {type: string}
                language: {$ref: './common.yaml#/components/schemas/Language'}
      responses:
        '204': {description: The mail is queued.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/email/confirm:
    post:
      operationId: confirmEmail
      summary: Confirm the address with the mailed code
      description: >-
        Errors: CONFIRMATION_CODE_INVALID, EMAIL_TAKEN, RATE_LIMITED.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code: {type: string, description: Six digits.}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/membership:
    post:
      operationId: rejoinTeam
      summary: Join a team as a removed member
      description: >-
        In the same team the member keeps the id, and is never an admin. Errors: INVITE_CODE_INVALID, RATE_LIMITED, and EMAIL_TAKEN if the account already belongs to a team.
      x-access: removed
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties:
                inviteCode: {type: string}
                expiredTokens: {$ref: './auth.yaml#/components/schemas/ExpiredTokens'}
      responses:
        '200': {$ref: './auth.yaml#/components/responses/Tokens'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the caller's account
      description: >-
        A removed member can call it too. Afterwards the account's sessions answer ACCOUNT_DELETED. Errors: WRONG_PASSWORD, DELETION_SCOPE_CHANGED, LAST_ADMIN, RATE_LIMITED.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password, scope]
              properties:
                password: {type: string}
                scope:
                  description: >-
                    What the user confirmed. With `account` the caller's leads stay with the team. The only active member must send `team`, which deletes the team with all its data.
                  type: string
                  enum: [account, team]
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: './common.yaml#/components/responses/Error'}
