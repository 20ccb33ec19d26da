import {authenticateAccessToken} from '../services/sessions.js';

/** Sets `req.member` to `{id, teamId, role, sessionId, teamRevision}`. */
export async function authenticateRequest(req, _res, next) {
  const accessToken = req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  req.member = await authenticateAccessToken(accessToken);
  next();
}
