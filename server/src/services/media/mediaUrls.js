import {createSecretKey} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {config} from '../../config/index.js';
import {HttpError} from '../../errors/HttpError.js';
import {Media} from '../../models/Media.js';
import {deriveKey} from '../encryption.js';
import {hasVariant} from './mediaReader.js';

const URL_LIFETIME = '10m';

const signingKey = createSecretKey(deriveKey(config.tokenSecret, 'media-url'));

export function createMediaUrl(teamId, mediaId, variant = 'original') {
  const token = jwt.sign({teamId, mediaId, variant}, signingKey, {
    algorithm: 'HS256',
    expiresIn: URL_LIFETIME,
  });
  return `${config.publicUrl}/api/v1/media/files/${token}`;
}

/** Returns `{teamId, mediaId, variant}`. */
export function verifyMediaToken(token) {
  try {
    return jwt.verify(token, signingKey, {algorithms: ['HS256']});
  } catch {
    throw new HttpError(403, 'FORBIDDEN', 'The media URL is invalid or has expired');
  }
}

/** Leaves out the `items` for which the team has no file. */
export async function createMediaUrls(teamId, items) {
  const rows = await Media.findAll({
    attributes: ['id', 'hasThumbnail'],
    where: {teamId, id: items.map(item => item.id)},
    raw: true,
  });
  const mediaById = new Map(rows.map(media => [media.id, media]));
  return items
    .filter(({id, variant}) => mediaById.has(id) && hasVariant(mediaById.get(id), variant))
    .map(({id, variant}) => ({id, variant, url: createMediaUrl(teamId, id, variant)}));
}
