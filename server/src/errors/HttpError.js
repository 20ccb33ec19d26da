/** An error that is reported to the client. `code` is stable; the app translates it. */
export class HttpError extends Error {
  constructor(status, code, message, {field, retryAfterSeconds} = {}) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createValidationError(field, message) {
  return new HttpError(400, 'VALIDATION_FAILED', `${field} ${message}`, {field});
}

export function createNotFoundError(resourceName, id) {
  return new HttpError(404, 'NOT_FOUND', `${resourceName} ${id} does not exist`);
}
