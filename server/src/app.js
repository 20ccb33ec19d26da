import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {config} from './config/index.js';
import {showInvitationPage} from './invitation/showInvitationPage.js';
import {compressResponse} from './middleware/compressResponse.js';
import {handleError, handleUnknownRoute} from './middleware/handleError.js';
import {logRequest} from './middleware/logRequest.js';
import {createApiRouter} from './routes/index.js';

function preventCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/** `validateResponses` also checks JSON responses against openapi.yaml, at a cost in speed. */
export function createApp({validateResponses = false} = {}) {
  const app = express();
  app.set('trust proxy', config.trustedProxy);
  // GET /team sets its own ETag. Hashing every other response body has no use.
  app.set('etag', false);

  app.use(logRequest);
  // Mail clients and the app load signed media URLs from other origins.
  app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));
  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: ['ETag', 'Retry-After', 'Content-Disposition'],
      maxAge: 7200,
    }),
  );
  app.use(compressResponse);
  app.use(preventCaching);
  app.get('/join', showInvitationPage);
  app.use('/api/v1', createApiRouter({validateResponses}));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
