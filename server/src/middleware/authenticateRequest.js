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
