import {createSelector} from '@reduxjs/toolkit';
import {
  selectFailedItems,
  selectFormatMismatchCode,
  selectIsAdmin,
  selectIsOnline,
  selectIsStorageFull,
  selectOutboxItems,
  selectSyncErrorCode,
  selectUnrecoveredLeadIds,
} from '../../sync';
import {listChangeItems} from '../../sync/listChangeItems';

const STATUSES_BY_MISMATCH_CODE = {APP_OUTDATED: 'appOutdated', SERVER_OUTDATED: 'serverOutdated'};

export const selectChangeItems = createSelector([selectOutboxItems], listChangeItems);

export const selectUnsentCount = state => selectChangeItems(state).length;

/** An admin can free storage. Another member is concerned only while their files wait. */
function selectIsAffectedByFullStorage(state) {
  return (
    selectIsStorageFull(state) &&
    (selectIsAdmin(state) || selectOutboxItems(state).some(item => item.upload))
  );
}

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
  if (selectIsAffectedByFullStorage(state)) {
    return 'storageFull';
  }
  if (selectSyncErrorCode(state) || selectOutboxItems(state).some(item => item.errorCode)) {
    return 'error';
  }
  if (selectUnrecoveredLeadIds(state).size > 0) {
    return 'restored';
  }
  return selectOutboxItems(state).length > 0 ? 'sending' : 'synced';
}

/** The number that the status's sentence names. */
export function selectStatusCount(state) {
  const status = selectOverallStatus(state);
  if (status === 'restored') {
    return selectUnrecoveredLeadIds(state).size;
  }
  return status === 'failed' ? selectFailedItems(state).length : selectUnsentCount(state);
}
