import {Media} from '../../models/index.js';
import {listVariants, readMediaFile} from './mediaFiles.js';
import {recordMissingFiles} from './missingMedia.js';

/** Returns the row, with `kind`, `mimeType` and `sizeBytes`, or null when the team has none. */
export function findTeamMedia(teamId, mediaId, {transaction} = {}) {
  return Media.findOne({where: {teamId, id: mediaId}, raw: true, transaction});
}

export function hasVariant(media, variant) {
  return listVariants(media).includes(variant);
}

/** Resolves to the decrypted content of a row's file, or to null when the file is missing. */
export async function readMediaContent({teamId, fileId}, variant) {
  const content = await readMediaFile(teamId, fileId, variant);
  if (!content) {
    await recordMissingFiles(teamId, [fileId]);
  }
  return content;
}

/** Returns the decrypted `{content, mimeType}`, or null when the team has no such file. */
export async function readMedia(teamId, mediaId, variant = 'original') {
  const media = await findTeamMedia(teamId, mediaId);
  if (!media || !hasVariant(media, variant)) {
    return null;
  }
  const content = await readMediaContent(media, variant);
  return content && {content, mimeType: media.mimeType};
}
