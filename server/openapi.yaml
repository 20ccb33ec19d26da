openapi: 3.0.3
info:
  title: Fairjot API
  version: 1.0.0
  description: >-
    Each operation states who may call it in `x-access`: `public`, `member` or `admin`.
    Members and admins reach only their own team's data.
servers:
  - url: /api/v1
security:
  - bearerAuth: []
paths:
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'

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

  # Leads and media

  # Exports

  # Mail

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  schemas:
    ErrorResponse:
      $ref: './openapi/common.yaml#/components/schemas/ErrorResponse'
    SessionTokens:
      $ref: './openapi/auth.yaml#/components/schemas/SessionTokens'
