import {createSecretKey} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {config} from '../../config/index.js';
import {HttpError} from '../../errors/HttpError.js';
import {deriveKey} from '../encryption.js';

const URL_LIFETIME = '2m';

const signingKey = createSecretKey(deriveKey(config.tokenSecret, 'export-url'));

export function createExportUrl({teamId, id}) {
  const token = jwt.sign({teamId, exportId: id}, signingKey, {
    algorithm: 'HS256',
    expiresIn: URL_LIFETIME,
  });
  return `${config.publicUrl}/api/v1/exports/files/${token}`;
}

/** Returns `{teamId, exportId}`. */
export function verifyExportToken(token) {
  try {
    return jwt.verify(token, signingKey, {algorithms: ['HS256']});
  } catch {
    throw new HttpError(403, 'FORBIDDEN', 'The export URL is invalid or has expired');
  }
}
