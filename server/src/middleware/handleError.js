import {error as openApiErrors} from 'express-openapi-validator';
import {ConnectionError} from 'sequelize';
import {HttpError} from '../errors/HttpError.js';

/** Converts `/body/questions/0/text` to `questions.0.text`. */
function getFieldName(errorPath) {
  return errorPath.split('/').slice(2).join('.') || undefined;
}

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof openApiErrors.BadRequest) {
    const [{path, message}] = error.errors;
    return new HttpError(400, 'VALIDATION_FAILED', `${path} ${message}`, {
      field: getFieldName(path),
    });
  }
  if (error instanceof openApiErrors.NotFound || error instanceof openApiErrors.MethodNotAllowed) {
    return new HttpError(error.status, 'NOT_FOUND', 'No route matches the method and path');
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'PAYLOAD_TOO_LARGE', `Request body exceeds ${error.limit} bytes`);
  }
  if (error.type === 'entity.parse.failed') {
    return new HttpError(400, 'VALIDATION_FAILED', 'Request body is not valid JSON');
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'VALIDATION_FAILED', error.message);
  }
  if (error instanceof ConnectionError) {
    return new HttpError(503, 'INTERNAL_ERROR', 'The database is unavailable');
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function handleError(error, req, res, _next) {
  const {status, code, message, field, retryAfterSeconds} = convertToHttpError(error);
  if (status >= 500) {
    // pino-http logs this error with the request.
    res.err = error;
  }
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (retryAfterSeconds) {
    res.set('Retry-After', String(retryAfterSeconds));
  }
  res
    .status(status)
    .type('json')
    .json({error: {code, message, field, requestId: req.id}});
}

export function handleUnknownRoute() {
  throw new HttpError(404, 'NOT_FOUND', 'No route matches the method and path');
}
