import {
  applyOperationToLeads,
  getEarlierValueId,
  getOperationLeadIds,
  getSurvivorId,
  OperationError,
} from '@fairjot/domain';
import {shallowEqual} from 'react-redux';

function hidesUnseenValue({earlierValues = []}, operation) {
  return earlierValues.some(
    ({id, field, reason}) =>
      id === getEarlierValueId(operation.id, field) &&
      ['conflict', 'card', 'list'].includes(reason),
  );
}

/**
 * When the operation hides the value of another device, a card or a list, the user has not seen the
 * confirmed version, and the next edit must not claim to be based on it.
 */
function limitSeenVersion(lead, operation) {
  if (!hidesUnseenValue(lead, operation)) {
    return lead;
  }
  const observedVersion = lead.id === operation.leadId ? operation.version : 0;
  return {...lead, version: Math.min(lead.version, observedVersion)};
}

function predictChanges(getLead, operation, context) {
  try {
    return applyOperationToLeads(getLead, operation, {
      ...context,
      timestamp: operation.createdAt,
    }).map(lead => limitSeenVersion(lead, operation));
  } catch (error) {
    // The server refuses the operation too, and the sync status screen then shows the reason.
    if (error instanceof OperationError) {
      return [];
    }
    throw error;
  }
}

// A lead keeps its identity until its own inputs change, so one change re-renders one row.
const resultsByOperation = new WeakMap();

function getPredictedChanges(getLead, operation, context) {
  const leads = getOperationLeadIds(operation).map(id => getLead(getSurvivorId(getLead, id)));
  const inputs = [context, ...leads];
  if (!shallowEqual(resultsByOperation.get(operation)?.inputs, inputs)) {
    resultsByOperation.set(operation, {inputs, leads: predictChanges(getLead, operation, context)});
  }
  return resultsByOperation.get(operation).leads;
}

const FIELD_OPERATIONS = ['lead.update', 'answer.set', 'rating.set', 'earlierValue.resolve'];

/**
 * After a lost response, such a write may have preceded the server's merge. A prediction would then
 * hide the survivor's real value, and the next edit would replace that unseen.
 */
function isWriteToMergedLead({op, leadId}, confirmedLeadsById) {
  return FIELD_OPERATIONS.includes(op) && Boolean(confirmedLeadsById.get(leadId)?.mergedIntoId);
}

/** Returns the leads and tombstones that the operations of `items` change, by id. */
export function applyPendingOperations(confirmedLeadsById, items, context) {
  const leadsById = new Map();
  const getLead = id => leadsById.get(id) ?? confirmedLeadsById.get(id) ?? null;
  const operations = items
    .map(item => item.operation)
    .filter(operation => !isWriteToMergedLead(operation, confirmedLeadsById));
  for (const operation of operations) {
    for (const lead of getPredictedChanges(getLead, operation, context)) {
      leadsById.set(lead.id, lead);
    }
  }
  return leadsById;
}
