import pino from 'pino';
import {config} from './index.js';

// Database and SMTP errors carry query parameters and recipients as properties, so only these
// properties are logged.
export function serializeError(error) {
  return {
    type: error.name,
    message: error.message,
    code: error.code ?? error.original?.code,
    stack: error.stack,
  };
}

export const logger = pino({
  level: config.logLevel,
  serializers: {err: serializeError},
  redact: ['password', '*.password', 'accessToken', '*.accessToken', '*.refreshToken'],
});
