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
  /members/{id}/anonymization:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    post:
      operationId: anonymizeMember
      summary: Delete a removed member's name and address
      description: >-
        Their leads stay with the team. A repeated request succeeds. Errors: MEMBER_ACTIVE.
      x-access: admin
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    Member:
      type: object
      additionalProperties: false
      required:
        [
          id,
          previousIds,
          displayName,
          position,
          phone,
          email,
          isEmailConfirmed,
          isAssignmentMailEnabled,
          isMorningMailEnabled,
          role,
          active,
          joinedAt,
        ]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        previousIds:
          description: Earlier ids of this member, under which a device may hold unsent work.
          type: array
          items: {$ref: './common.yaml#/components/schemas/Id'}
        displayName: {type: string}
        position: {type: string}
        phone: {type: string, description: Empty after removal.}
        email: {type: string, nullable: true, description: Null after removal.}
        isEmailConfirmed: {type: boolean}
        isAssignmentMailEnabled: {type: boolean}
        isMorningMailEnabled: {type: boolean}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean, description: False after removal.}
        joinedAt: {type: string, format: date-time}
    Role:
      type: string
      enum: [admin, member]
