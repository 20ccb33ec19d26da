import {LIMITS} from '@fairjot/domain';
import {HttpRequestError} from '../api/HttpRequestError';
import {fetchMediaUrls} from './api';
import {createSerialQueue} from './scheduling';

const THUMBNAIL_DIMENSION = 480;
const URL_BATCH_DELAY_MS = 10;
const DOWNLOAD_CONCURRENCY = 4;

function createMediaNotFoundError(id) {
  return new HttpRequestError('NOT_FOUND', `Media ${id} is not on the server`, {status: 404});
}

/** Returns `getMediaUrl(id, variant)`. Calls that arrive together share one request. */
function createUrlBatcher(api) {
  let batch = null;

  function startBatch() {
    const items = [];
    const urls = new Promise(resolve => setTimeout(resolve, URL_BATCH_DELAY_MS)).then(() => {
      if (batch?.items === items) {
        batch = null;
      }
      return fetchMediaUrls(api, items);
    });
    return {items, urls};
  }

  return async function getMediaUrl(id, variant) {
    if (!batch || batch.items.length === LIMITS.mediaUrlsPerRequest) {
      batch = startBatch();
    }
    batch.items.push({id, variant});
    const entry = (await batch.urls).find(item => item.id === id && item.variant === variant);
    if (!entry) {
      throw createMediaNotFoundError(id);
    }
    return entry.url;
  };
}

/** Resolves media ids to local files: from the cache, from the upload queue, or by download. */
export function createMediaLoader({api, mediaFiles, platform}) {
  const getMediaUrl = createUrlBatcher(api);
  const pendingLoadsByPath = new Map();
  const thumbnailQueues = Array.from({length: DOWNLOAD_CONCURRENCY}, createSerialQueue);
  let thumbnailCount = 0;

  // A grid of thumbnails must not delay the one file that the user has opened.
  function scheduleLoad(media, task) {
    return media.variant === 'thumbnail'
      ? thumbnailQueues[thumbnailCount++ % DOWNLOAD_CONCURRENCY](task)
      : task();
  }

  async function cacheFromOriginal(media, originalUri) {
    if (media.variant === 'original') {
      await mediaFiles.cacheFile(media, originalUri);
      return;
    }
    const {uri} = await platform.images.resizeImage(originalUri, {
      maxDimension: THUMBNAIL_DIMENSION,
      format: mediaFiles.getCachedPath(media).endsWith('.png') ? 'png' : 'jpeg',
    });
    await mediaFiles.cacheFile(media, uri);
    await platform.files.deleteTemporaryFile(uri);
  }

  /** Copies a queued file to the cache, where it stays after its upload. */
  async function findLocalOriginal({id, kind}) {
    const original = {id, kind, variant: 'original'};
    const isAvailable = (await mediaFiles.getQueuedUri(original)) !== null;
    return isAvailable ? loadMedia(original) : mediaFiles.getCachedUri(original);
  }

  async function writeCacheFile(media, onProgress) {
    const sourceUri = await (media.variant === 'original'
      ? mediaFiles.getQueuedUri(media)
      : findLocalOriginal(media));
    if (sourceUri) {
      await scheduleLoad(media, () => cacheFromOriginal(media, sourceUri));
      return;
    }
    const url = await getMediaUrl(media.id, media.variant);
    await scheduleLoad(media, () =>
      platform.files.downloadFile(url, mediaFiles.getCachedPath(media), {onProgress}),
    );
  }

  async function loadIntoCache(media, onProgress) {
    const cachedUri = await mediaFiles.getCachedUri(media);
    if (cachedUri) {
      return cachedUri;
    }
    await mediaFiles.trackLoad(media, () => writeCacheFile(media, onProgress));
    const uri = await mediaFiles.getCachedUri(media);
    if (!uri) {
      throw createMediaNotFoundError(media.id);
    }
    return uri;
  }

  /**
   * Returns the URI of a local copy, which stays available offline.
   * @param {{id: string, kind: string, variant?: 'original' | 'thumbnail'}} media
   * @param {(fraction: number) => void} [onProgress]
   */
  function loadMedia({id, kind, variant = 'original'}, onProgress) {
    const media = {id, kind, variant};
    const path = mediaFiles.getCachedPath(media);
    if (!pendingLoadsByPath.has(path)) {
      const load = loadIntoCache(media, onProgress).finally(() => pendingLoadsByPath.delete(path));
      pendingLoadsByPath.set(path, load);
    }
    return pendingLoadsByPath.get(path);
  }

  return loadMedia;
}
