import {LIMITS} from '@fairjot/domain';
import {json, Router} from 'express';
import {
  authenticateAccountRequest,
  authenticateFeedRequest,
  authenticateRequest,
} from '../middleware/authenticateRequest.js';
import {createContractValidator} from '../middleware/createContractValidator.js';
import {requireFormatVersion} from '../middleware/requireFormatVersion.js';
import {accountRouter, removedMemberRouter} from './account.js';
import {attendeesRouter, attendeeUploadRouter} from './attendees.js';
import {authRouter} from './auth.js';
import {eventsRouter} from './events.js';
import {exportsRouter, publicExportsRouter} from './exports.js';
import {publicForwardingRouter, recipientsRouter} from './forwarding.js';
import {apiTokensRouter, feedRouter} from './feed.js';
import {healthRouter} from './health.js';
import {leadsRouter} from './leads.js';
import {publicMailRouter} from './mail.js';
import {materialsRouter} from './materials.js';
import {mediaRouter, mediaUploadRouter, publicMediaRouter} from './media.js';
import {membersRouter} from './members.js';
import {recoveryRouter} from './recovery.js';
import {retentionRouter} from './retention.js';
import {syncRouter} from './sync.js';
import {teamRouter} from './team.js';
import {templatesRouter} from './templates.js';

const MAX_AUTH_BODY_SIZE = '16kb';

export function createApiRouter({validateResponses}) {
  const validateContract = createContractValidator({validateResponses});
  const parseAuthBody = json({limit: MAX_AUTH_BODY_SIZE});
  const router = Router();

  router.use(
    healthRouter,
    publicMediaRouter,
    publicExportsRouter,
    publicMailRouter,
    publicForwardingRouter,
  );
  // An app of another format version cannot sign in. It can refresh and end its session, and the
  // session check precedes the version check, so that it still learns of its member's removal.
  router.use(['/auth/register', '/auth/login', '/auth/password-reset'], requireFormatVersion);
  router.all('/auth/*operation', parseAuthBody, validateContract, authRouter);
  router.post(
    ['/account/deletion', '/account/membership'],
    authenticateAccountRequest,
    requireFormatVersion,
    parseAuthBody,
    validateContract,
    removedMemberRouter,
  );
  router.get('/feed', authenticateFeedRequest, validateContract, feedRouter);

  // Every route below requires an active member's session, which is checked before the body is read.
  router.use(authenticateRequest, requireFormatVersion);
  router.use(mediaUploadRouter, attendeeUploadRouter);
  router.use(json({limit: LIMITS.syncBodyBytes}), validateContract);
  router.use(teamRouter, eventsRouter, materialsRouter, templatesRouter);
  router.use(membersRouter, recipientsRouter, accountRouter);
  router.use(syncRouter, leadsRouter, mediaRouter, attendeesRouter, exportsRouter);
  router.use(recoveryRouter, retentionRouter, apiTokensRouter);
  return router;
}
