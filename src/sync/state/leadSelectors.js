import {
  applyOperation,
  getConflictValues,
  getUnresolvedConflicts,
  OperationError,
  redirectOperation,
} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectOperationItems, selectUnsentStatesByLeadId} from './outboxSelectors';
import {selectActor, selectCurrentEventId} from './teamSelectors';

/** @typedef {import('../../api/schema').components['schemas']['Lead']} Lead */

export const selectConfirmedLeadsById = state => state.leads.byId;

/** Tells whether at least one page of the event's leads is on this device. */
export const selectIsEventPulled = (state, eventId) => state.leads.pulledEventIds.includes(eventId);

/** Follows merges to the id of the surviving lead. */
function resolveLeadId(confirmedLeadsById, leadId) {
  const survivorId = confirmedLeadsById[leadId]?.mergedIntoId;
  return survivorId ? resolveLeadId(confirmedLeadsById, survivorId) : leadId;
}

/** Tells whether the server has erased the lead, or the lead that it was merged into. */
export function selectIsLeadErased(state, leadId) {
  const confirmedLeadsById = selectConfirmedLeadsById(state);
  return confirmedLeadsById[resolveLeadId(confirmedLeadsById, leadId)]?.erased === true;
}

function applyPendingOperation(lead, leadId, operation, context) {
  const effectiveOperation =
    operation.leadId === leadId ? operation : redirectOperation(operation, leadId);
  if (!effectiveOperation) {
    return lead;
  }
  try {
    const timestamp = operation.createdAt;
    const changedLead = applyOperation(lead, effectiveOperation, {...context, timestamp});
    // When the operation hides another device's value, the user has not seen the confirmed
    // version, and the next edit must not claim to be based on it.
    return getConflictValues(changedLead, effectiveOperation)
      ? {...changedLead, version: Math.min(changedLead.version, effectiveOperation.version)}
      : changedLead;
  } catch (error) {
    // The server refuses the operation too, and the sync status screen then shows the reason.
    if (error instanceof OperationError) {
      return lead;
    }
    throw error;
  }
}

// A lead keeps its identity until its own inputs change, so one change re-renders one row.
const resultsByLastOperation = new WeakMap();

function applyPendingOperations(leadId, confirmedLead, operations, context) {
  const inputs = [confirmedLead, context, ...operations];
  const lastOperation = operations[operations.length - 1];
  const previousResult = resultsByLastOperation.get(lastOperation);
  if (previousResult && shallowEqual(previousResult.inputs, inputs)) {
    return previousResult.lead;
  }
  const lead = operations.reduce(
    (currentLead, operation) => applyPendingOperation(currentLead, leadId, operation, context),
    confirmedLead,
  );
  resultsByLastOperation.set(lastOperation, {inputs, lead});
  return lead;
}

const selectOperationContext = createSelector(
  [selectActor, state => state.session.deviceId],
  (actor, deviceId) => ({...actor, deviceId}),
);

/** Maps the id of each lead with pending operations to its confirmed state plus those. */
const selectPendingLeadsById = createSelector(
  [selectConfirmedLeadsById, selectOperationItems, selectOperationContext],
  (confirmedLeadsById, items, context) => {
    const operationsByLeadId = new Map();
    for (const {operation} of items) {
      const leadId = resolveLeadId(confirmedLeadsById, operation.leadId);
      operationsByLeadId.set(leadId, [...(operationsByLeadId.get(leadId) ?? []), operation]);
    }
    return new Map(
      Array.from(operationsByLeadId, ([leadId, operations]) => [
        leadId,
        applyPendingOperations(leadId, confirmedLeadsById[leadId] ?? null, operations, context),
      ]),
    );
  },
);

/**
 * Returns the lead as the user sees it, soft-deleted or not, and null when it is unknown or
 * erased. The id of a merged-away lead yields the survivor.
 * @returns {Lead | null}
 */
export function selectLeadById(state, leadId) {
  const confirmedLeadsById = selectConfirmedLeadsById(state);
  const id = resolveLeadId(confirmedLeadsById, leadId);
  const lead = selectPendingLeadsById(state).get(id) ?? confirmedLeadsById[id];
  return lead && !lead.erased ? lead : null;
}

function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.createdAt < second.createdAt ? 1 : -1;
}

const selectEventIdArgument = (state, eventId) => eventId;

export const selectConfirmedEventLeads = createSelector(
  [selectConfirmedLeadsById, selectEventIdArgument],
  (leadsById, eventId) =>
    Object.values(leadsById)
      .filter(lead => lead.eventId === eventId && !lead.erased)
      .sort(compareNewestFirst),
);

const selectEventLeadsWithDeleted = createSelector(
  [selectConfirmedEventLeads, selectPendingLeadsById, selectEventIdArgument],
  (confirmedLeads, pendingLeadsById, eventId) => {
    if (pendingLeadsById.size === 0) {
      return confirmedLeads;
    }
    const pendingLeads = [...pendingLeadsById.values()].filter(
      lead => lead?.eventId === eventId && !lead.erased,
    );
    const otherLeads = confirmedLeads.filter(lead => !pendingLeadsById.has(lead.id));
    return [...pendingLeads, ...otherLeads].sort(compareNewestFirst);
  },
);

/** `(state, eventId)`: the event's leads without the deleted ones, newest first. */
export const selectEventLeads = createSelector([selectEventLeadsWithDeleted], leads =>
  leads.filter(lead => !lead.deleted),
);

/** `(state, eventId)`: the event's soft-deleted leads. */
export const selectDeletedEventLeads = createSelector([selectEventLeadsWithDeleted], leads =>
  leads.filter(lead => lead.deleted),
);

export const selectCurrentLeads = state => selectEventLeads(state, selectCurrentEventId(state));

/** @returns {'failed' | 'conflict' | 'local' | 'synced'} */
export function selectLeadSyncState(state, lead) {
  const unsentState = selectUnsentStatesByLeadId(state).get(lead.id);
  if (unsentState !== 'failed' && getUnresolvedConflicts(lead).length > 0) {
    return 'conflict';
  }
  return unsentState ?? 'synced';
}
