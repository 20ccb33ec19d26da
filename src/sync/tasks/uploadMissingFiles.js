import {catchRefusal} from '../../api/HttpRequestError';
import {fetchMissingMedia} from '../api';
import {selectMediaMissingAt} from '../state/teamSelectors';
import {uploadFile, uploadFiles} from './uploadFiles';

const RETRY_DELAY_MS = 10 * 60_000;

async function uploadCachedCopy(context, media) {
  const uri = await context.mediaFiles.getCachedUri(media);
  if (uri) {
    // The server detects a file's type from its content, so the exact type is not needed.
    await catchRefusal(uploadFile(context, {...media, uri, mimeType: 'application/octet-stream'}));
  }
}

async function uploadCachedCopies(context) {
  let page = {items: [], hasMore: true};
  while (page.hasMore) {
    page = await fetchMissingMedia(context.api, page.items.at(-1)?.id);
    for (const media of page.items) {
      await uploadCachedCopy(context, media);
      // A card that is scanned meanwhile must not wait for the whole list.
      await uploadFiles(context);
    }
  }
}

/**
 * Returns a task that uploads this device's copies of the files that the server has lost. It does
 * so once per session for each value of the team's `mediaMissingAt`.
 */
export function createMissingFileUploader(context) {
  let handledMissingAt = null;
  let nextAttemptAt = 0;

  return async function uploadMissingFiles() {
    const missingAt = selectMediaMissingAt(context.store.getState());
    if (missingAt === handledMissingAt || Date.now() < nextAttemptAt) {
      return;
    }
    try {
      await uploadCachedCopies(context);
      handledMissingAt = missingAt;
    } catch (error) {
      nextAttemptAt = Date.now() + RETRY_DELAY_MS;
      throw error;
    }
  };
}
