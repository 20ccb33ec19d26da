paths:
  /members/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    patch:
      operationId: changeMemberRole
      summary: Change a member's role
      description: >-
        Errors: LAST_ADMIN.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: {$ref: '#/components/schemas/Role'}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    delete:
      operationId: removeMember
      summary: Remove a member
      description: >-
        Ends the member's access at once and replaces the invite code. Errors: LAST_ADMIN.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    Member:
      type: object
      additionalProperties: false
      required: [id, displayName, email, role, active, joinedAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean, description: False after removal.}
        joinedAt: {type: string, format: date-time}
    Role:
      type: string
      enum: [admin, member]
