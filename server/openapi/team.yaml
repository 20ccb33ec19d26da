paths:
  /team:
    get:
      operationId: getTeam
      summary: Read the team's configuration
      description: >-
        Leaves out the questions and targets of events that are archived or ended more than 30 days ago.
      x-access: member
      parameters:
        - name: eventIds
          in: query
          description: Up to 10 comma-separated ids of events to include although they are past.
          allowReserved: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}(,[0-9a-f-]{36}){0,9}$'}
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
        Changes the given fields. A replaced logo or start image is deleted. An unedited default
        consent text follows the name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/TeamRevision'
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
                consentTexts: {$ref: './consent.yaml#/components/schemas/TextsByLanguage'}
                consentPurposes: {$ref: './consent.yaml#/components/schemas/Purposes'}
                isDoubleOptIn: {type: boolean}
                mailFooter: {type: string}
                hasChecklist: {type: boolean}
                disabledStages: {$ref: '#/components/schemas/DisabledStages'}
                privacyUrl: {type: string, nullable: true}
                memberFiguresAudience: {$ref: '#/components/schemas/MemberFiguresAudience'}
                retentionDays: {$ref: './retention.yaml#/components/schemas/RetentionDays'}
                crmSettings: {$ref: './crm.yaml#/components/schemas/CrmSettings'}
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
      description: >-
        Names are distinct. A new name under the same id corrects the wording of existing ratings.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/TeamRevision'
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
  parameters:
    TeamRevision:
      name: Team-Revision
      in: header
      required: true
      description: >-
        The revision of the snapshot that the body was derived from. If the team has changed since,
        the answer is 409 STALE_REVISION and nothing is saved. `*` overwrites any revision.
      schema: {type: string, maxLength: 36}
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
      required:
        [
          revision,
          team,
          members,
          events,
          questions,
          criteria,
          materials,
          templates,
          recipients,
          targets,
          attendeeLists,
          attendeeErasures,
          optOuts,
        ]
      properties:
        revision: {type: string, description: Changes with every change to the snapshot.}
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
        recipients:
          type: array
          items: {$ref: './forwarding.yaml#/components/schemas/Recipient'}
        targets:
          type: array
          items: {$ref: './events.yaml#/components/schemas/Target'}
        attendeeErasures:
          description: One for each event from whose visitor list anybody was erased.
          type: array
          items: {$ref: './attendees.yaml#/components/schemas/AttendeeErasure'}
        attendeeLists:
          description: One for each event that has a visitor list.
          type: array
          items: {$ref: './attendees.yaml#/components/schemas/AttendeeList'}
        optOuts:
          description: >-
            The addresses that have unsubscribed, or null if there are none. A hash is the
            HMAC-SHA-256 of the lowercase address, with its domain in Punycode.
          type: object
          nullable: true
          required: [key, timesByHash]
          properties:
            key: {type: string, description: In hexadecimal.}
            timesByHash:
              description: The time of each opt-out, by hexadecimal hash.
              type: object
              additionalProperties: {type: string, format: date-time}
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
          consentTexts,
          consentPurposes,
          isDoubleOptIn,
          mailFooter,
          hasChecklist,
          disabledStages,
          privacyUrl,
          language,
          memberFiguresAudience,
          retentionDays,
          crmSettings,
          inviteCode,
          unconfirmedMailLimit,
          isStorageFull,
          mediaMissingAt,
          createdAt,
        ]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        logoId: {$ref: './common.yaml#/components/schemas/NullableId'}
        primaryColor: {type: string}
        startImageId: {$ref: './common.yaml#/components/schemas/NullableId'}
        consentTexts: {$ref: './consent.yaml#/components/schemas/TextsByLanguage'}
        consentPurposes: {$ref: './consent.yaml#/components/schemas/Purposes'}
        isDoubleOptIn: {type: boolean}
        mailFooter: {type: string}
        hasChecklist: {type: boolean, description: Whether leads show the report's checklist.}
        disabledStages: {$ref: '#/components/schemas/DisabledStages'}
        privacyUrl: {type: string, description: Empty when unset.}
        language: {$ref: './common.yaml#/components/schemas/Language'}
        memberFiguresAudience: {$ref: '#/components/schemas/MemberFiguresAudience'}
        retentionDays: {$ref: './retention.yaml#/components/schemas/RetentionDays'}
        crmSettings: {$ref: './crm.yaml#/components/schemas/CrmSettings'}
        inviteCode: {type: string, nullable: true, description: Null unless the caller is an admin.}
        unconfirmedMailLimit:
          description: Mails in total until an admin's address is confirmed. Null for an exempt team.
          type: integer
          nullable: true
        isStorageFull: {type: boolean, description: Devices hold their uploads while it is true.}
        mediaMissingAt:
          description: When the server last found a file missing. See GET /media/missing.
          type: string
          format: date-time
          nullable: true
        createdAt: {type: string, format: date-time}
    MemberFiguresAudience:
      description: >-
        Who sees figures per member. Unless it is everyone, only an admin's snapshot holds other
        members' targets.
      type: string
      enum: [everyone, admins, nobody]
    DisabledStages:
      description: The optional stages that the team's reports do not ask for.
      type: array
      uniqueItems: true
      items: {type: string, enum: [nextStep, consent, material]}
    Criterion:
      type: object
      additionalProperties: false
      required: [id, name, weight]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        weight: {type: integer}
