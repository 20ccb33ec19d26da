import {Media} from '../../models/index.js';
import {createUrlSigner} from '../createUrlSigner.js';
import {hasVariant} from './mediaReader.js';

const urlSigner = createUrlSigner({
  resourceName: 'media',
  routePath: '/media/files',
  lifetime: '10m',
});

export function createMediaUrl(teamId, mediaId, variant = 'original') {
  return urlSigner.createUrl({teamId, mediaId, variant});
}

/** Returns `{teamId, mediaId, variant}`. */
export function verifyMediaToken(token) {
  return urlSigner.verifyToken(token);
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
