import {randomUUID} from 'node:crypto';
import {pinoHttp} from 'pino-http';
import {logger, serializeError} from '../config/logger.js';

// URLs and headers hold bearer tokens and signatures, so the log gets only the route pattern.
export const logRequest = pinoHttp({
  logger,
  wrapSerializers: false,
  serializers: {
    err: serializeError,
    req: req => ({id: req.id, method: req.method}),
    res: res => ({
      statusCode: res.statusCode,
      route: res.req.route?.path,
      memberId: res.req.member?.id,
    }),
  },
  customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
  genReqId(_req, res) {
    const requestId = randomUUID();
    res.setHeader('X-Request-Id', requestId);
    return requestId;
  },
});
