paths:
  /feed:
    get:
      operationId: readFeed
      summary: Read the team's reviewed leads, and then their changes
      description: >-
        Returns the current state of up to 200 leads that changed after `cursor`. It needs no
        formatVersion. A token can make 60 requests a minute. Errors: 401 API_TOKEN_INVALID,
        410 CURSOR_EXPIRED (start again without a cursor), 429 RATE_LIMITED (with Retry-After).
      x-access: token
      security:
        - apiToken: []
      parameters:
        - name: cursor
          in: query
          description: That of the previous response. Without one, the feed starts at its beginning.
          allowEmptyValue: true
          schema: {type: string, pattern: '^([0-9a-f-]{36}\.\d{1,15})?$'}
      responses:
        '200':
          description: One page. It can be short or empty although `hasMore` is true.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, cursor, hasMore]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/FeedItem'}
                  cursor: {type: string}
                  hasMore: {type: boolean}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /api-tokens:
    get:
      operationId: listApiTokens
      summary: List the team's API tokens
      x-access: admin
      responses:
        '200':
          description: The tokens, oldest first, without their secrets.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [tokens]
                properties:
                  tokens:
                    type: array
                    items: {$ref: '#/components/schemas/ApiToken'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: createApiToken
      summary: Create a read-only token for GET /feed
      description: >-
        It ends when the caller is demoted or removed, and with a backup restore.
        Errors: LIMIT_EXCEEDED.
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
        '201':
          description: The only response that holds the secret.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, secret]
                properties:
                  token: {$ref: '#/components/schemas/ApiToken'}
                  secret: {type: string}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /api-tokens/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/Id'
    delete:
      operationId: revokeApiToken
      summary: Revoke an API token
      x-access: admin
      responses:
        '204': {description: The team has no such token any more.}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  schemas:
    ApiToken:
      type: object
      additionalProperties: false
      required: [id, name, memberId, createdAt, lastUsedAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        name: {type: string}
        memberId: {$ref: './common.yaml#/components/schemas/Id'}
        createdAt: {type: string, format: date-time}
        lastUsedAt: {type: string, format: date-time, nullable: true}
    FeedText: {type: string, nullable: true}
    FeedTime: {type: string, format: date-time, nullable: true}
    FeedItem:
      description: >-
        No value is an object or an array. A `lead` has every property but mergedIntoId, with null
        for an empty one. `inReview` has only those of the consent, and the other types only ids.
        Further keys are `answer:QUESTION`, `rating:CRITERION`, and `purpose:ID:PROPERTY` with the
        properties name, channel (email, phone, other), status (notAsked, declined, pending,
        granted, withdrawn), signedAt, confirmedAt and withdrawnAt.
      type: object
      required: [type, id, eventId]
      properties:
        type: {type: string, enum: [lead, inReview, merged, deleted, erased]}
        id: {$ref: './common.yaml#/components/schemas/Id'}
        eventId: {$ref: './common.yaml#/components/schemas/Id'}
        mergedIntoId: {$ref: './common.yaml#/components/schemas/Id'}
        eventName: {type: string}
        capturedAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        ownerEmail: {type: string, nullable: true, description: Null for a former member.}
        salutation: {type: string, nullable: true, enum: [ms, mr, null]}
        academicTitle: {$ref: '#/components/schemas/FeedText'}
        language: {type: string, nullable: true, enum: [en, de, null]}
        firstName: {$ref: '#/components/schemas/FeedText'}
        lastName: {$ref: '#/components/schemas/FeedText'}
        title: {type: string, nullable: true, description: The job title.}
        company: {$ref: '#/components/schemas/FeedText'}
        email: {$ref: '#/components/schemas/FeedText'}
        phone:
          {type: string, nullable: true, description: 'E.164 if that is certain, else as typed.'}
        phoneExtension: {$ref: '#/components/schemas/FeedText'}
        mobile: {type: string, nullable: true, description: Like phone.}
        website: {$ref: '#/components/schemas/FeedText'}
        profileUrl: {$ref: '#/components/schemas/FeedText'}
        street: {$ref: '#/components/schemas/FeedText'}
        postcode: {$ref: '#/components/schemas/FeedText'}
        city: {$ref: '#/components/schemas/FeedText'}
        country:
          {
            type: string,
            nullable: true,
            description: 'The English name if that is certain, else as typed.',
          }
        countryCode: {type: string, nullable: true, description: ISO 3166-1 alpha-2.}
        favorite: {type: boolean}
        score: {type: integer, nullable: true, description: '0 to 100, or null if unrated.'}
        notes: {$ref: '#/components/schemas/FeedText'}
        nextStep: {$ref: '#/components/schemas/FeedText'}
        assigneeEmail: {$ref: '#/components/schemas/FeedText'}
        dueDate: {type: string, format: date, nullable: true}
        isFollowUpDone: {type: boolean}
        consentStatus: {type: string, enum: [none, signed, withdrawn, optedOut]}
        consentSignedAt: {$ref: '#/components/schemas/FeedTime'}
        consentWithdrawnAt: {$ref: '#/components/schemas/FeedTime'}
        optedOutAt: {$ref: '#/components/schemas/FeedTime'}
