openapi: 3.0.3
info:
  title: Fairjot API
  version: 1.0.0
  description: >-
    Each operation states who may call it in `x-access`: `public`, `member`, `admin`, `token` for
    an API token, or `removed` for a removed member who has signed in again.
    Members and admins reach only their own team's data.
    Every request of an app has the query parameter `formatVersion=2`. With a lower value or none,
    the response is 401 APP_OUTDATED, and with a higher one 400 SERVER_OUTDATED. Only /health, /feed,
    /server, signed links, /auth/refresh and /auth/logout accept any value.
servers:
  - url: /api/v1
security:
  - bearerAuth: []
paths:
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'
  /server:
    $ref: './openapi/health.yaml#/paths/~1server'

  # Sessions
  /auth/register:
    $ref: './openapi/auth.yaml#/paths/~1auth~1register'
  /auth/login:
    $ref: './openapi/auth.yaml#/paths/~1auth~1login'
  /auth/refresh:
    $ref: './openapi/auth.yaml#/paths/~1auth~1refresh'
  /auth/logout:
    $ref: './openapi/auth.yaml#/paths/~1auth~1logout'
  /auth/password-reset:
    $ref: './openapi/auth.yaml#/paths/~1auth~1password-reset'
  /auth/password-reset/confirm:
    $ref: './openapi/auth.yaml#/paths/~1auth~1password-reset~1confirm'

  # Team configuration and account
  /team:
    $ref: './openapi/team.yaml#/paths/~1team'
  /team/invite-code:
    $ref: './openapi/team.yaml#/paths/~1team~1invite-code'
  /retention:
    $ref: './openapi/retention.yaml#/paths/~1retention'
  /criteria:
    $ref: './openapi/team.yaml#/paths/~1criteria'
  /events/{id}:
    $ref: './openapi/events.yaml#/paths/~1events~1{id}'
  /events/{id}/questions:
    $ref: './openapi/events.yaml#/paths/~1events~1{id}~1questions'
  /events/{id}/targets:
    $ref: './openapi/events.yaml#/paths/~1events~1{id}~1targets'
  /materials/{id}:
    $ref: './openapi/materials.yaml#/paths/~1materials~1{id}'
  /templates/{id}:
    $ref: './openapi/templates.yaml#/paths/~1templates~1{id}'
  /members/{id}:
    $ref: './openapi/members.yaml#/paths/~1members~1{id}'
  /members/{id}/anonymization:
    $ref: './openapi/members.yaml#/paths/~1members~1{id}~1anonymization'
  /account:
    $ref: './openapi/account.yaml#/paths/~1account'
  /account/notifications:
    $ref: './openapi/account.yaml#/paths/~1account~1notifications'
  /account/password:
    $ref: './openapi/account.yaml#/paths/~1account~1password'
  /account/email:
    $ref: './openapi/account.yaml#/paths/~1account~1email'
  /account/email/confirm:
    $ref: './openapi/account.yaml#/paths/~1account~1email~1confirm'
  /account/membership:
    $ref: './openapi/account.yaml#/paths/~1account~1membership'
  /account/deletion:
    $ref: './openapi/account.yaml#/paths/~1account~1deletion'

  # Leads and media
  /sync:
    $ref: './openapi/sync.yaml#/paths/~1sync'
  /leads:
    $ref: './openapi/leads.yaml#/paths/~1leads'
  /follow-up-events:
    $ref: './openapi/leads.yaml#/paths/~1follow-up-events'
  /leads/{id}/erasure:
    $ref: './openapi/leads.yaml#/paths/~1leads~1{id}~1erasure'
  /recovery/versions:
    $ref: './openapi/recovery.yaml#/paths/~1recovery~1versions'
  /recovery/leads:
    $ref: './openapi/recovery.yaml#/paths/~1recovery~1leads'
  /recovery/events:
    $ref: './openapi/recovery.yaml#/paths/~1recovery~1events'
  /recovery/attendee-erasures:
    $ref: './openapi/recovery.yaml#/paths/~1recovery~1attendee-erasures'
  /recovery/opt-outs:
    $ref: './openapi/recovery.yaml#/paths/~1recovery~1opt-outs'
  /media:
    $ref: './openapi/media.yaml#/paths/~1media'
  /media/urls:
    $ref: './openapi/media.yaml#/paths/~1media~1urls'
  /media/missing:
    $ref: './openapi/media.yaml#/paths/~1media~1missing'
  /media/files/{token}:
    $ref: './openapi/media.yaml#/paths/~1media~1files~1{token}'

  # Visitor lists
  /events/{id}/attendees:
    $ref: './openapi/attendees.yaml#/paths/~1events~1{id}~1attendees'
  /events/{id}/attendees/{attendeeId}:
    $ref: './openapi/attendees.yaml#/paths/~1events~1{id}~1attendees~1{attendeeId}'
  /events/{id}/attendee-preview:
    $ref: './openapi/attendees.yaml#/paths/~1events~1{id}~1attendee-preview'

  # Exports
  /contact-exports:
    $ref: './openapi/exports.yaml#/paths/~1contact-exports'
  /crm-preview:
    $ref: './openapi/crm.yaml#/paths/~1crm-preview'
  /crm-exports/{id}/delivery:
    $ref: './openapi/crm.yaml#/paths/~1crm-exports~1{id}~1delivery'
  /leads/{id}/crm-status:
    $ref: './openapi/crm.yaml#/paths/~1leads~1{id}~1crm-status'
  /export-links/{token}:
    $ref: './openapi/exports.yaml#/paths/~1export-links~1{token}'
  /exports:
    $ref: './openapi/exports.yaml#/paths/~1exports'
  /exports/{id}:
    $ref: './openapi/exports.yaml#/paths/~1exports~1{id}'
  /exports/files/{token}:
    $ref: './openapi/exports.yaml#/paths/~1exports~1files~1{token}'
  /leads/{id}/export:
    $ref: './openapi/exports.yaml#/paths/~1leads~1{id}~1export'

  # Integrations
  /feed:
    $ref: './openapi/feed.yaml#/paths/~1feed'
  /api-tokens:
    $ref: './openapi/feed.yaml#/paths/~1api-tokens'
  /api-tokens/{id}:
    $ref: './openapi/feed.yaml#/paths/~1api-tokens~1{id}'

  # Mail
  /encounter-search:
    $ref: './openapi/leads.yaml#/paths/~1encounter-search'
  /lead-search:
    $ref: './openapi/leads.yaml#/paths/~1lead-search'
  /mail/documents/{token}:
    $ref: './openapi/mail.yaml#/paths/~1mail~1documents~1{token}'
  /mail/documents/{token}/file:
    $ref: './openapi/mail.yaml#/paths/~1mail~1documents~1{token}~1file'
  /recipients/{id}:
    $ref: './openapi/forwarding.yaml#/paths/~1recipients~1{id}'
  /recipients/{id}/invitation:
    $ref: './openapi/forwarding.yaml#/paths/~1recipients~1{id}~1invitation'
  /mail/invitations/{token}:
    $ref: './openapi/forwarding.yaml#/paths/~1mail~1invitations~1{token}'
  /mail/unsubscriptions/{token}:
    $ref: './openapi/forwarding.yaml#/paths/~1mail~1unsubscriptions~1{token}'
  /mail/leads/{token}:
    $ref: './openapi/forwarding.yaml#/paths/~1mail~1leads~1{token}'
  /mail/opt-in/{token}:
    $ref: './openapi/mail.yaml#/paths/~1mail~1opt-in~1{token}'
  /mail/opt-out/{token}:
    $ref: './openapi/mail.yaml#/paths/~1mail~1opt-out~1{token}'

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
    apiToken:
      type: http
      scheme: bearer
  schemas:
    TeamSnapshot:
      $ref: './openapi/team.yaml#/components/schemas/TeamSnapshot'
    Team:
      $ref: './openapi/team.yaml#/components/schemas/Team'
    Criterion:
      $ref: './openapi/team.yaml#/components/schemas/Criterion'
    Event:
      $ref: './openapi/events.yaml#/components/schemas/Event'
    Question:
      $ref: './openapi/events.yaml#/components/schemas/Question'
    QuestionType:
      $ref: './openapi/events.yaml#/components/schemas/QuestionType'
    QuestionCondition:
      $ref: './openapi/events.yaml#/components/schemas/QuestionCondition'
    Target:
      $ref: './openapi/events.yaml#/components/schemas/Target'
    TargetMetric:
      $ref: './openapi/events.yaml#/components/schemas/TargetMetric'
    Material:
      $ref: './openapi/materials.yaml#/components/schemas/Material'
    MailTemplate:
      $ref: './openapi/templates.yaml#/components/schemas/MailTemplate'
    Member:
      $ref: './openapi/members.yaml#/components/schemas/Member'
    Recipient:
      $ref: './openapi/forwarding.yaml#/components/schemas/Recipient'
    Role:
      $ref: './openapi/members.yaml#/components/schemas/Role'
    Lead:
      $ref: './openapi/leads.yaml#/components/schemas/Lead'
    Tombstone:
      $ref: './openapi/leads.yaml#/components/schemas/Tombstone'
    LeadPage:
      $ref: './openapi/leads.yaml#/components/schemas/LeadPage'
    Attendee:
      $ref: './openapi/attendees.yaml#/components/schemas/Attendee'
    Operation:
      $ref: './openapi/sync.yaml#/components/schemas/Operation'
    SyncResponse:
      $ref: './openapi/sync.yaml#/components/schemas/SyncResponse'
    Export:
      $ref: './openapi/exports.yaml#/components/schemas/Export'
    CrmPreview:
      $ref: './openapi/crm.yaml#/components/schemas/CrmPreview'
    ExportRequest:
      $ref: './openapi/exports.yaml#/components/schemas/ExportRequest'
    ApiToken:
      $ref: './openapi/feed.yaml#/components/schemas/ApiToken'
    RetentionStatus:
      $ref: './openapi/retention.yaml#/components/schemas/RetentionStatus'
    ErrorResponse:
      $ref: './openapi/common.yaml#/components/schemas/ErrorResponse'
    SessionTokens:
      $ref: './openapi/auth.yaml#/components/schemas/SessionTokens'
