import {
  createDuplicateIndex,
  findDuplicate,
  getDuplicateKeys,
  memoizeByLead,
} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectEventLeads} from '../../sync';

const getCachedKeys = memoizeByLead(getDuplicateKeys);

const selectDuplicateIndex = createSelector([selectEventLeads], leads =>
  createDuplicateIndex(leads, getCachedKeys),
);

/** Returns another lead of the same event that is likely the same person, or null. */
export function selectDuplicate(state, lead) {
  return lead.deleted ? null : findDuplicate(selectDuplicateIndex(state, lead.eventId), lead);
}
