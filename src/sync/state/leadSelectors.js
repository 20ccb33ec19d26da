import {getSurvivorId, getUnresolvedConflicts} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectOperationItems, selectOutboxItems} from './outboxSelectors';
import {applyPendingOperations} from './pendingOperations';
import {selectUnrecoveredLeadIds} from './recoverySelectors';
import {replaceSortedLeads} from './sortedLeads';
import {selectActor, selectCurrentEventId} from './teamSelectors';

/** @typedef {import('../../api/schema').components['schemas']['Lead']} Lead */

export const selectConfirmedLeadsById = state => state.leads.byId;

/** True after a start, while the store holds only the newest of the current event's leads. */
export const selectAreLeadsLoading = state => state.leads.isLoading;

/** Tells whether at least one page of the event's leads is on this device. */
export const selectIsEventPulled = (state, eventId) => state.leads.pulledEventIds.includes(eventId);

/** Tells whether the server has erased the lead, or the lead that it was merged into. */
export function selectIsLeadErased(state, leadId) {
  const getLead = id => selectConfirmedLeadsById(state).get(id);
  return getLead(getSurvivorId(getLead, leadId))?.erased === true;
}

const selectOperationContext = createSelector(
  [selectActor, state => state.session.deviceId],
  (actor, deviceId) => ({...actor, deviceId}),
);

/** Maps the id of each lead that pending operations change to its state after them. */
const selectPendingLeadsById = createSelector(
  [selectConfirmedLeadsById, selectOperationItems, selectOperationContext],
  applyPendingOperations,
);

/** Returns a function from an id to its lead or tombstone, with the pending operations applied. */
const selectLeadGetter = createSelector(
  [selectConfirmedLeadsById, selectPendingLeadsById],
  (confirmedLeadsById, pendingLeadsById) => id =>
    pendingLeadsById.get(id) ?? confirmedLeadsById.get(id),
);

/**
 * Returns the lead as the user sees it, soft-deleted or not, and null when it is unknown or
 * erased. The id of a merged-away lead yields the survivor.
 * @returns {Lead | null}
 */
export function selectLeadById(state, leadId) {
  const getLead = selectLeadGetter(state);
  const lead = getLead(getSurvivorId(getLead, leadId));
  return lead && !lead.erased ? lead : null;
}

const selectEventIdArgument = (state, eventId) => eventId;

/** The leads of all events on this device, soft-deleted or not, newest first. */
export const selectLeadsWithDeleted = createSelector(
  [state => state.leads.newestFirst, selectPendingLeadsById],
  replaceSortedLeads,
);

/** `(state, eventId)`: the event's leads without the deleted ones, newest first. */
export const selectEventLeads = createSelector(
  [selectLeadsWithDeleted, selectEventIdArgument],
  (leads, eventId) => leads.filter(lead => !lead.deleted && lead.eventId === eventId),
);

/** `(state, eventId)`: the event's soft-deleted leads. */
export const selectDeletedEventLeads = createSelector(
  [selectLeadsWithDeleted, selectEventIdArgument],
  (leads, eventId) => leads.filter(lead => lead.deleted && lead.eventId === eventId),
);

export const selectCurrentLeads = state => selectEventLeads(state, selectCurrentEventId(state));

/** Maps the id of each lead with unsent work, also on a lead merged into it, to its sync state. */
const selectUnsentStatesByLeadId = createSelector(
  [selectOutboxItems, selectLeadGetter],
  (items, getLead) => {
    const statesByLeadId = new Map();
    for (const item of items) {
      const leadId = getSurvivorId(getLead, item.leadId);
      if (statesByLeadId.get(leadId) !== 'failed') {
        statesByLeadId.set(leadId, item.status === 'failed' ? 'failed' : 'local');
      }
    }
    return statesByLeadId;
  },
);

/** @returns {'failed' | 'conflict' | 'local' | 'synced'} */
export function selectLeadSyncState(state, lead) {
  const unsentState = selectUnsentStatesByLeadId(state).get(lead.id);
  if (unsentState !== 'failed' && getUnresolvedConflicts(lead).length > 0) {
    return 'conflict';
  }
  return unsentState ?? (selectUnrecoveredLeadIds(state).has(lead.id) ? 'local' : 'synced');
}
