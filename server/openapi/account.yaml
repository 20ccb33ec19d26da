paths:
  /account:
    patch:
      operationId: updateAccount
      summary: Change the caller's name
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
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /account/password:
    post:
      operationId: changePassword
      summary: Change the caller's password
      description: >-
        Ends the caller's other sessions. Errors: WRONG_PASSWORD, RATE_LIMITED.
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
  /account/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the caller's account
      description: >-
        The caller's leads stay with the team. If no other member remains, the team is deleted with all its data. Errors: WRONG_PASSWORD, LAST_ADMIN, RATE_LIMITED.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: {type: string}
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: './common.yaml#/components/responses/Error'}
