import {createDuplicateIndex, findDuplicate, getDuplicateKeys} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectEventLeads} from '../../sync';

// A lead keeps its identity until it changes, so its keys are computed once.
const keysByLead = new WeakMap();

function getCachedKeys(lead) {
  if (!keysByLead.has(lead)) {
    keysByLead.set(lead, getDuplicateKeys(lead));
  }
  return keysByLead.get(lead);
}

const selectDuplicateIndex = createSelector([selectEventLeads], leads =>
  createDuplicateIndex(leads, getCachedKeys),
);

/** Returns another lead of the same event that is likely the same person, or null. */
export function selectDuplicate(state, lead) {
  return lead.deleted ? null : findDuplicate(selectDuplicateIndex(state, lead.eventId), lead);
}
