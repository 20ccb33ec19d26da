paths:
  /events/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: saveEvent
      summary: Create or replace an event
      description: >-
        A new event copies the guide of guideSourceEventId. Without it, the team's first event gets the default guide. Errors: LIMIT_EXCEEDED.
      x-access: admin
      parameters:
        - $ref: './team.yaml#/components/parameters/TeamRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, startDate, endDate, timeZone]
              properties:
                name: {type: string}
                startDate: {type: string, format: date}
                endDate: {type: string, format: date}
                timeZone: {type: string}
                archived: {type: boolean}
                cost: {type: integer, nullable: true}
                currency: {type: string}
                guideSourceEventId: {$ref: './common.yaml#/components/schemas/NullableId'}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /events/{id}/questions:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: replaceQuestions
      summary: Replace the event's discussion guide
      description: >-
        The array order is the question order. New wording under the same question or option id is a
        correction, and applies to existing answers. Anything else, such as another type, needs a new id.
      x-access: admin
      parameters:
        - $ref: './team.yaml#/components/parameters/TeamRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [questions]
              properties:
                questions:
                  type: array
                  items:
                    type: object
                    required: [id, text, type]
                    properties:
                      id: {$ref: './common.yaml#/components/schemas/Id'}
                      text: {type: string}
                      type: {$ref: '#/components/schemas/QuestionType'}
                      options:
                        type: array
                        items: {$ref: '#/components/schemas/QuestionOption'}
                      required: {type: boolean}
                      condition: {$ref: '#/components/schemas/QuestionCondition'}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /events/{id}/targets:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    put:
      operationId: saveTargets
      summary: Set or remove targets
      description: >-
        A null memberId is the team's target, and a null goal removes the target. Targets that are not listed stay.
      x-access: admin
      parameters:
        - $ref: './team.yaml#/components/parameters/TeamRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [targets]
              properties:
                targets:
                  type: array
                  items:
                    type: object
                    required: [memberId, metric, goal]
                    properties:
                      memberId: {$ref: './common.yaml#/components/schemas/NullableId'}
                      metric: {$ref: '#/components/schemas/TargetMetric'}
                      goal: {type: integer, nullable: true}
      responses:
        '200': {$ref: './team.yaml#/components/responses/Snapshot'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    Event:
      type: object
      additionalProperties: false
      required: [id, name, startDate, endDate, timeZone, archived]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        timeZone: {type: string}
        archived: {type: boolean}
        cost: {type: integer, nullable: true, description: In whole units of currency.}
        currency: {type: string, description: An ISO 4217 code.}
        omittedQuestionCount:
          description: Present if the snapshot leaves out this past event's questions and targets.
          type: integer
    Question:
      type: object
      additionalProperties: false
      required: [id, eventId, order, text, type, options, required, condition]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        order: {type: integer}
        text: {type: string}
        type: {$ref: '#/components/schemas/QuestionType'}
        options:
          type: array
          items: {$ref: '#/components/schemas/QuestionOption'}
        required: {type: boolean}
        condition: {$ref: '#/components/schemas/QuestionCondition'}
    QuestionOption:
      type: object
      required: [id, label]
      properties:
        id: {type: string, description: 'Unique within the question, and never reused.'}
        label: {type: string}
    QuestionType:
      type: string
      enum: [single, multi, text, yesno, scale]
    QuestionCondition:
      description: Shows the question only if an earlier question's answer is one of the values, which are option ids or booleans.
      nullable: true
      type: object
      required: [questionId, values]
      properties:
        questionId: {$ref: './common.yaml#/components/schemas/Id'}
        values:
          type: array
          items:
            oneOf: [{type: string}, {type: boolean}]
    Target:
      type: object
      additionalProperties: false
      required: [id, eventId, memberId, metric, goal]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        memberId: {$ref: './common.yaml#/components/schemas/NullableId'}
        metric: {$ref: '#/components/schemas/TargetMetric'}
        goal: {type: integer}
    TargetMetric:
      type: string
      enum: [leads, favorites, mailsSent]
