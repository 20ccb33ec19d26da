import {Media} from '../../models/index.js';
import {readMediaFile} from './mediaFiles.js';

/** Returns the row, with `kind`, `mimeType` and `sizeBytes`, or null when the team has none. */
export function findTeamMedia(teamId, mediaId, {transaction} = {}) {
  return Media.findOne({where: {teamId, id: mediaId}, raw: true, transaction});
}

export function hasVariant(media, variant) {
  return variant === 'original' || media.hasThumbnail;
}

/** Returns the decrypted `{content, mimeType}`, or null when the team has no such file. */
export async function readMedia(teamId, mediaId, variant = 'original') {
  const media = await findTeamMedia(teamId, mediaId);
  if (!media || !hasVariant(media, variant)) {
    return null;
  }
  return {content: await readMediaFile(teamId, media.fileId, variant), mimeType: media.mimeType};
}
