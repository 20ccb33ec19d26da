paths:
  /mail/documents/{token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: showMailDocument
      summary: Show the download page of a mailed document
      description: The link works for 30 days, any number of times.
      x-access: public
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        '410': {$ref: '#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/documents/{token}/file:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: downloadMailDocument
      summary: Download a mailed document
      x-access: public
      security: []
      responses:
        '200':
          description: The document, named after its title.
          content:
            application/pdf:
              schema: {type: string, format: binary}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        '410': {$ref: '#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/opt-in/{token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: showMailOptIn
      summary: Ask the recipient to confirm the email purposes that they ticked
      description: >-
        Changes nothing. The link works for 30 days, and not after a withdrawal, an unsubscribe, a
        change of the address or the deletion of the lead.
      x-access: public
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        '410': {$ref: '#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: confirmMailOptIn
      summary: Record the double opt-in
      description: A repeated request keeps the first time.
      x-access: public
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        '410': {$ref: '#/components/responses/ExpiredLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
  /mail/opt-out/{token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: showMailOptOut
      summary: Ask the recipient to confirm the opt-out
      description: Changes nothing. The link does not expire.
      x-access: public
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
    post:
      operationId: confirmMailOptOut
      summary: Opt the recipient out of the team's mails
      description: Serves the page's button and one-click unsubscription (RFC 8058).
      x-access: public
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/InvalidLinkPage'}
        default: {$ref: './common.yaml#/components/responses/Error'}
components:
  parameters:
    LinkToken: {name: token, in: path, required: true, schema: {type: string}}
  responses:
    Page:
      description: A page in the team's brand, in the language of the mail that links to it.
      content:
        text/html:
          schema: {type: string}
    ExpiredLinkPage:
      description: A page in the team's brand that says that the link has expired.
      content:
        text/html:
          schema: {type: string}
    InvalidLinkPage:
      description: A page that says that the link does not work.
      content:
        text/html:
          schema: {type: string}
