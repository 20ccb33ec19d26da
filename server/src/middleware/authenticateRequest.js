import {authenticateApiToken} from '../services/feed/apiTokens.js';
import {authenticateAccessToken, authenticateAccount} from '../services/sessions.js';

function getAccessToken(req) {
  return req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

/** Sets `req.member` to `{id, teamId, role, active, sessionId, teamRevision}`. */
export async function authenticateRequest(req, _res, next) {
  req.member = await authenticateAccessToken(getAccessToken(req));
  next();
}

/** Like `authenticateRequest`, but also accepts a removed member who has signed in again. */
export async function authenticateAccountRequest(req, _res, next) {
  req.member = await authenticateAccount(getAccessToken(req));
  next();
}

/** Sets `req.feedTeamId` from an API token, which stands for no member. */
export async function authenticateFeedRequest(req, _res, next) {
  req.feedTeamId = await authenticateApiToken(getAccessToken(req));
  next();
}
