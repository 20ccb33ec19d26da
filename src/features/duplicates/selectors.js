import {
  createDuplicateIndex,
  findDuplicate,
  getDuplicateKeys,
  memoizeByLead,
} from '@fairjot/domain';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import {selectEventLeads, selectLeadById} from '../../sync';

const MAX_INDEXED_EVENT_COUNT = 5;

const getCachedKeys = memoizeByLead(getDuplicateKeys);
const getIndexedValues = lead => [lead.id, getCachedKeys(lead), lead.distinctLeadIds];

function haveEqualIndexedValues(leads, otherLeads) {
  const isEqualAtIndex = (lead, index) =>
    lead === otherLeads[index] ||
    isEqual(getIndexedValues(lead), getIndexedValues(otherLeads[index]));
  return leads.length === otherLeads.length && leads.every(isEqualAtIndex);
}

// Most changes, such as an answer or a note, keep the index. Its leads can thus be outdated.
const getDuplicateIndex = lruMemoize(leads => createDuplicateIndex(leads, getCachedKeys), {
  equalityCheck: haveEqualIndexedValues,
  maxSize: MAX_INDEXED_EVENT_COUNT,
});

const selectDuplicateIndex = createSelector([selectEventLeads], getDuplicateIndex);

/** Returns another lead of the same event that is likely the same person, or null. */
export function selectDuplicate(state, lead) {
  const duplicate = lead.deleted
    ? null
    : findDuplicate(selectDuplicateIndex(state, lead.eventId), lead);
  return duplicate && selectLeadById(state, duplicate.id);
}
