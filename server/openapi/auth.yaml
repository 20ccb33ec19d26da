paths:
  /auth/register:
    post:
      operationId: register
      summary: Create a team, or join one
      description: >-
        Takes either companyName or inviteCode. A removed member's email needs that account's password, and keeps the member id in the same team. Errors: EMAIL_TAKEN, INVITE_CODE_INVALID, TEAM_CREATION_CLOSED, TEAM_LIMIT_REACHED, RATE_LIMITED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName, language]
              properties:
                email: {type: string}
                password: {type: string}
                displayName: {type: string}
                language: {$ref: './common.yaml#/components/schemas/Language'}
                companyName: {type: string}
                inviteCode: {type: string}
                expiredTokens: {$ref: '#/components/schemas/ExpiredTokens'}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      summary: Start a session
      description: >-
        Errors: INVALID_CREDENTIALS, RATE_LIMITED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: {type: string}
                password: {type: string}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the tokens
      description: >-
        A refresh token stays valid until its successor is used, so a lost response is harmless. Errors: SESSION_EXPIRED, MEMBER_REMOVED, ACCOUNT_DELETED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: {type: string}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      summary: End a session
      description: >-
        Also succeeds when the session has already ended.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: {type: string}
      responses:
        '204': {description: The session has ended.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset code
      description: >-
        The response is the same whether or not the account exists. Errors: RATE_LIMITED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, language]
              properties:
                email: {type: string}
                language: {$ref: './common.yaml#/components/schemas/Language'}
      responses:
        '204': {description: The request is accepted.}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with the mailed code
      description: >-
        Ends all other sessions, lifts sign-in locks and confirms the address. Errors: RESET_CODE_INVALID, RATE_LIMITED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, password]
              properties:
                email: {type: string}
                code: {type: string, description: Six digits.}
                password: {type: string}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  responses:
    Tokens:
      description: The tokens of the session.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SessionTokens'}
  schemas:
    ExpiredTokens:
      description: >-
        The last access tokens of the device's expired sessions. A member whom a restored backup
        lacks gets their id back, if one was issued to the same address in the same team.
      type: array
      maxItems: 10
      items: {type: string}
    SessionTokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, memberId]
      properties:
        accessToken: {type: string, description: Valid for 15 minutes.}
        refreshToken: {type: string, description: Expires after 90 days without use.}
        memberId: {$ref: './common.yaml#/components/schemas/Id'}
        restoreId:
          description: Changes with each backup restore, and is absent before the first one.
          type: string
          format: uuid
        isRemoved:
          type: boolean
          description: If true, the session can only join a team or delete the account.
