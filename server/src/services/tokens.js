import {createHash, createHmac, createSecretKey, randomBytes} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {deriveKey} from './encryption.js';

const ACCESS_TOKEN_LIFETIME = '15m';

// jsonwebtoken converts any other key type to a KeyObject on every call, which is slow.
const accessTokenKey = createSecretKey(deriveKey(config.tokenSecret, 'access-token'));

function hashMembership({teamId, email}) {
  return computeHmac('membership', `${teamId} ${email}`);
}

export function signAccessToken({memberId, sessionId, teamId, email}) {
  return jwt.sign({sid: sessionId, membership: hashMembership({teamId, email})}, accessTokenKey, {
    algorithm: 'HS256',
    subject: memberId,
    expiresIn: ACCESS_TOKEN_LIFETIME,
  });
}

export function verifyAccessToken(accessToken) {
  try {
    const claims = jwt.verify(accessToken, accessTokenKey, {algorithms: ['HS256']});
    return {memberId: claims.sub, sessionId: claims.sid};
  } catch {
    throw new HttpError(401, 'ACCESS_TOKEN_INVALID', 'Access token is missing, invalid or expired');
  }
}

/** Returns the member id of an access token, expired or not, that `email` got in `teamId`, or null. */
export function getProvenMemberId(accessToken, {teamId, email}) {
  try {
    const options = {algorithms: ['HS256'], ignoreExpiration: true};
    const claims = jwt.verify(accessToken, accessTokenKey, options);
    return claims.membership === hashMembership({teamId, email}) ? claims.sub : null;
  } catch {
    return null;
  }
}

/** A keyed hash, for values that are short enough to be guessed from a plain hash. */
export function computeHmac(purpose, value) {
  return createHmac('sha256', deriveKey(config.tokenSecret, purpose))
    .update(value)
    .digest('base64url');
}

export function generateRefreshToken() {
  return randomBytes(32).toString('base64url');
}

/** Deterministic, so that a repeated refresh request yields the same token in any arrival order. */
export function deriveNextRefreshToken(refreshToken) {
  return computeHmac('refresh-token', refreshToken);
}

export function hashRefreshToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest('base64url');
}
