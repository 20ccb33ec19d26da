import {FORMAT_MISMATCH_CODES} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';

export const selectIsOnline = state => state.session.isOnline;
export const selectLastSyncedAt = state => state.session.lastSyncedAt;
export const selectSyncErrorCode = state => state.session.syncErrorCode;

/** @returns {'APP_OUTDATED' | 'SERVER_OUTDATED' | null} until the next successful pull */
export function selectFormatMismatchCode(state) {
  const errorCode = selectSyncErrorCode(state);
  return FORMAT_MISMATCH_CODES.includes(errorCode) ? errorCode : null;
}

export const selectOutboxItems = state => state.outbox.items;

export const selectFailedItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.status === 'failed'),
);

export const selectOperationItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.operation),
);

const selectUploadItemsById = createSelector(
  [selectOutboxItems],
  items => new Map(items.filter(item => item.upload).map(item => [item.id, item])),
);

/** Returns the outbox item of a file that this device has yet to upload, or null. */
export function selectUploadItem(state, mediaId) {
  return selectUploadItemsById(state).get(mediaId) ?? null;
}

/** Returns 0 to 1 while the file is uploading, and otherwise null. */
export function selectUploadProgress(state, mediaId) {
  const progress = state.outbox.uploadProgress;
  return progress?.id === mediaId ? progress.fraction : null;
}
