// Every device of a team fetches a new document at once, and a response holds its body until the
// client has received it. Open responses share one buffer, so memory does not grow with them.
import {finished} from 'node:stream';
import {findTeamMedia, hasVariant, readMediaContent} from './mediaReader.js';

const downloadsByKey = new Map();

function readSharedFile(res, media, variant) {
  const key = `${media.fileId}.${variant}`;
  if (!downloadsByKey.has(key)) {
    downloadsByKey.set(key, {content: readMediaContent(media, variant), responseCount: 0});
  }
  const download = downloadsByKey.get(key);
  download.responseCount += 1;
  // Unlike a `close` listener, this also fires for a response that has closed already.
  finished(res, () => {
    download.responseCount -= 1;
    if (download.responseCount === 0) {
      downloadsByKey.delete(key);
    }
  });
  return download.content;
}

/** Like `readMedia`, for content that is sent with `res`. The caller must not modify it. */
export async function readMediaForResponse(res, teamId, mediaId, variant = 'original') {
  const media = await findTeamMedia(teamId, mediaId);
  if (!media || !hasVariant(media, variant)) {
    return null;
  }
  const content = await readSharedFile(res, media, variant);
  return content && {content, mimeType: media.mimeType};
}
