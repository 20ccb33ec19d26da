import {postMedia} from '../api';
import {getAttachedMediaId} from '../operationRules';
import {isDue, markFailed, recordFailedAttempt} from '../retryPolicy';
import {selectIsOnline} from '../state/outboxSelectors';
import {uploadProgressed} from '../state/outboxSlice';
import {selectIsStorageFull} from '../state/teamSelectors';
import {deleteLocalMedia} from './deleteLocalData';

const NEWEST_CARD_WINDOW_MS = 15_000;
// The timeout grows by this much per try, so that a large upload completes on a slow connection.
const TIMEOUT_PER_TRY_MS = 180_000;

/** Returns the items with the lowest `tries`, so that a failing upload does not block the others. */
function filterByMinimumTries(items) {
  const minTries = items.reduce((minimum, item) => Math.min(minimum, item.tries), Infinity);
  return items.filter(item => item.tries === minTries);
}

/**
 * A file waits until the server has the operation that attaches it. Cards have priority, and a card
 * that was just scanned precedes a backlog, because the user is waiting for its fields.
 */
function findNextUpload(items) {
  const unconfirmedMediaIds = new Set(
    items.filter(item => item.operation).map(item => getAttachedMediaId(item.operation)),
  );
  const readyItems = items.filter(
    item => item.upload && isDue(item) && !unconfirmedMediaIds.has(item.id),
  );
  const cardItems = filterByMinimumTries(readyItems.filter(item => item.upload.kind === 'card'));
  const newestCardItem = cardItems.at(-1);
  if (newestCardItem && Date.now() - Date.parse(newestCardItem.createdAt) < NEWEST_CARD_WINDOW_MS) {
    return newestCardItem;
  }
  return cardItems[0] ?? filterByMinimumTries(readyItems)[0];
}

/** Uploads one local file immediately, without the queue. Resolves to whether the server keeps it. */
export async function uploadFile({api, platform, mediaFiles}, file, onProgress) {
  const {id, kind, leadId, uri, mimeType, timeoutMs} = file;
  const name = mediaFiles.getFileName(id, kind);
  const formPart = await platform.files.createFormPart(uri, {name, mimeType});
  return postMedia(api, {id, kind, leadId, formPart, timeoutMs}, onProgress);
}

// React Native on Android reports a timeout as a network error. Such an error counts as a try
// when the server was reachable before, since the file itself may be the cause.
function recordFailedUpload(item, error, wasOnline) {
  return wasOnline && error.code === 'NETWORK_UNREACHABLE'
    ? {...item, tries: item.tries + 1}
    : recordFailedAttempt(item, error);
}

async function uploadItem(context, {id, leadId, upload, tries}) {
  const {outbox, store, mediaFiles, loadMedia} = context;
  const updateItem = update => outbox.updateItems(item => (item.id === id ? update(item) : item));
  const reportProgress = fraction => store.dispatch(uploadProgressed({id, fraction}));

  const uri = await mediaFiles.getQueuedUri(upload);
  if (!uri) {
    await updateItem(item => markFailed(item, {code: 'FILE_MISSING'}));
    return;
  }
  const wasOnline = selectIsOnline(store.getState());
  const timeoutMs = (tries + 1) * TIMEOUT_PER_TRY_MS;
  let isStored;
  try {
    reportProgress(0);
    isStored = await uploadFile(context, {...upload, leadId, uri, timeoutMs}, reportProgress);
  } catch (error) {
    await updateItem(item => recordFailedUpload(item, error, wasOnline));
    // A refusal concerns this file only. Any other failure would affect the next file too.
    if (!error.isRefusal || error.status === 401) {
      throw error;
    }
    return;
  } finally {
    store.dispatch(uploadProgressed(null));
  }

  if (!isStored) {
    await deleteLocalMedia(context, [id]);
  } else if (outbox.getItems().some(item => item.id === id)) {
    // The cached copy is optional: without one, the file is downloaded when it is opened.
    await loadMedia(upload).catch(() => {});
    await outbox.removeItems(item => item.id === id);
  }
}

/** Uploads queued files one at a time until none is due. Throws when the server is failing. */
export async function uploadFiles(context) {
  let item = findNextUpload(context.outbox.getItems());
  while (item && !selectIsStorageFull(context.store.getState())) {
    await uploadItem(context, item);
    item = findNextUpload(context.outbox.getItems());
  }
}
