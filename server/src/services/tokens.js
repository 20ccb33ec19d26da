import {createHash, createHmac, createSecretKey, randomBytes} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {deriveKey} from './encryption.js';

const ACCESS_TOKEN_LIFETIME = '15m';

// jsonwebtoken converts any other key type to a KeyObject on every call, which is slow.
const accessTokenKey = createSecretKey(deriveKey(config.tokenSecret, 'access-token'));

export function signAccessToken({memberId, sessionId}) {
  return jwt.sign({sid: sessionId}, accessTokenKey, {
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
