paths:
  /team:
    get:
      operationId: getTeam
      summary: Read the team's configuration
      x-access: member
      parameters:
        - name: If-None-Match
          in: header
          schema: {type: string}
      responses:
        '200': {$ref: '#/components/responses/Snapshot'}
        '304': {description: The snapshot is unchanged.}
        default: {$ref: './common.yaml#/components/responses/Error'}
    patch:
      operationId: updateTeam
      summary: Change the team's name, branding or texts
      description: >-
        Changes the given fields. A replaced logo or start image is deleted.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: {type: string}
                language: {$ref: './common.yaml#/components/schemas/Language'}
                logoId: {$ref: './common.yaml#/components/schemas/NullableId'}
                startImageId: {$ref: './common.yaml#/components/schemas/NullableId'}
                primaryColor: {type: string}
                consentText: {type: string}
                mailFooter: {type: string}
                privacyUrl: {type: string, nullable: true}
      responses:
        '200': {$ref: '#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /team/invite-code:
    post:
      operationId: regenerateInviteCode
      summary: Replace the invite code
      x-access: admin
      responses:
        '200': {$ref: '#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /criteria:
    put:
      operationId: replaceCriteria
      summary: Replace the rating criteria
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [criteria]
              properties:
                criteria:
                  type: array
                  items:
                    type: object
                    required: [id, name, weight]
                    properties:
                      id: {$ref: './common.yaml#/components/schemas/Id'}
                      name: {type: string}
                      weight: {type: integer}
      responses:
        '200': {$ref: '#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  responses:
    Snapshot:
      description: The team's current configuration.
      headers:
        ETag:
          schema: {type: string}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/TeamSnapshot'}
  schemas:
    TeamSnapshot:
      type: object
      additionalProperties: false
      required: [team, members, events, questions, criteria, materials, templates, targets]
      properties:
        team: {$ref: '#/components/schemas/Team'}
        members:
          type: array
          items: {$ref: './members.yaml#/components/schemas/Member'}
        events:
          type: array
          items: {$ref: './events.yaml#/components/schemas/Event'}
        questions:
          type: array
          items: {$ref: './events.yaml#/components/schemas/Question'}
        criteria:
          type: array
          items: {$ref: '#/components/schemas/Criterion'}
        materials:
          type: array
          items: {$ref: './materials.yaml#/components/schemas/Material'}
        templates:
          type: array
          items: {$ref: './templates.yaml#/components/schemas/MailTemplate'}
        targets:
          type: array
          items: {$ref: './events.yaml#/components/schemas/Target'}
    Team:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          logoId,
          primaryColor,
          startImageId,
          consentText,
          mailFooter,
          privacyUrl,
          language,
          inviteCode,
          createdAt,
        ]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        logoId: {$ref: './common.yaml#/components/schemas/NullableId'}
        primaryColor: {type: string}
        startImageId: {$ref: './common.yaml#/components/schemas/NullableId'}
        consentText: {type: string}
        mailFooter: {type: string}
        privacyUrl: {type: string, description: Empty when unset.}
        language: {$ref: './common.yaml#/components/schemas/Language'}
        inviteCode: {type: string, nullable: true, description: Null unless the caller is an admin.}
        createdAt: {type: string, format: date-time}
    Criterion:
      type: object
      additionalProperties: false
      required: [id, name, weight]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        weight: {type: integer}
