import {createSelector} from '@reduxjs/toolkit';
import {
  getAttachedMediaId,
  selectFailedItems,
  selectFormatMismatchCode,
  selectIsOnline,
  selectOutboxItems,
  selectSyncErrorCode,
} from '../../sync';

const STATUSES_BY_MISMATCH_CODE = {APP_OUTDATED: 'appOutdated', SERVER_OUTDATED: 'serverOutdated'};

/** Counts a change and the file that it attaches once, as the user sees them. */
export const selectChangeItems = createSelector([selectOutboxItems], items => {
  const attachedIds = new Set(
    items.map(({operation}) => operation && getAttachedMediaId(operation)),
  );
  return items.filter(item => item.operation || !attachedIds.has(item.id));
});

export const selectUnsentCount = state => selectChangeItems(state).length;

/** Returns the most urgent state, as a key of `STATUS_APPEARANCES`. */
export function selectOverallStatus(state) {
  const mismatchCode = selectFormatMismatchCode(state);
  if (mismatchCode) {
    return STATUSES_BY_MISMATCH_CODE[mismatchCode];
  }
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
  return selectOverallStatus(state) === 'failed'
    ? selectFailedItems(state).length
    : selectUnsentCount(state);
}
