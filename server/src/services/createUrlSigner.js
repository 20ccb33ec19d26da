import {createSecretKey} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {deriveKey} from './encryption.js';

/**
 * Signs and verifies the short-lived URLs of a public download route. Each `resourceName` has its
 * own key, so a token for one resource is invalid for another.
 */
export function createUrlSigner({resourceName, routePath, lifetime}) {
  const signingKey = createSecretKey(deriveKey(config.tokenSecret, `${resourceName}-url`));

  return {
    createUrl(claims) {
      const token = jwt.sign(claims, signingKey, {algorithm: 'HS256', expiresIn: lifetime});
      return `${config.publicUrl}/api/v1${routePath}/${token}`;
    },

    /** Returns the claims that `createUrl` signed. */
    verifyToken(token) {
      try {
        return jwt.verify(token, signingKey, {algorithms: ['HS256']});
      } catch {
        throw new HttpError(403, 'FORBIDDEN', `The ${resourceName} URL is invalid or has expired`);
      }
    },
  };
}
