import {createSelector} from '@reduxjs/toolkit';
import {
  getAttachedMediaId,
  selectFailedItems,
  selectIsOnline,
  selectOutboxItems,
  selectSyncErrorCode,
} from '../../sync';

/** Counts a change and the file that it attaches once, as the user sees them. */
export const selectChangeItems = createSelector([selectOutboxItems], items => {
  const attachedIds = new Set(
    items.map(({operation}) => operation && getAttachedMediaId(operation)),
  );
  return items.filter(item => item.operation || !attachedIds.has(item.id));
});

export const selectUnsentCount = state => selectChangeItems(state).length;

/** @returns {'failed' | 'offline' | 'error' | 'sending' | 'synced'} the most urgent state */
export function selectOverallStatus(state) {
  if (selectFailedItems(state).length > 0) {
    return 'failed';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncErrorCode(state) || selectOutboxItems(state).some(item => item.errorCode)) {
    return 'error';
  }
  return selectOutboxItems(state).length > 0 ? 'sending' : 'synced';
}

/** The number that the status's sentence names. */
export function selectStatusCount(state) {
  return selectFailedItems(state).length || selectUnsentCount(state);
}
