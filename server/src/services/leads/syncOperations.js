import {
  applyOperationToLeads,
  applyRefusalToLeads,
  getConflictValues,
  getOperationLeadIds,
  LIMITS,
  OperationError,
  validateOperation,
} from '@fairjot/domain';
import {createBatchingQueue} from '../createBatchingQueue.js';
import {recordAssignments} from '../followUps/assignmentMails.js';
import {findAppliedOperations, pruneAppliedOperations} from './appliedOperations.js';
import {createPushResponse, MAX_RESPONSE_LEAD_BYTES} from './createPushResponse.js';
import {exceedsLeadSize} from './leadSize.js';
import {writeLeads} from './leadWriter.js';
import {assertReferences, loadReferences} from './operationReferences.js';

// A new lead is far below the size limit, and one at the limit can be cleaned up and deleted.
const OPERATIONS_WITHOUT_SIZE_LIMIT = [
  'lead.create',
  'lead.discard',
  'lead.delete',
  'lead.restore',
  'note.delete',
  'attachment.delete',
];

/** Returns the `rejected` result if `action` throws an OperationError, and otherwise null. */
function catchRejection(item, action) {
  try {
    action();
    return null;
  } catch (error) {
    if (!(error instanceof OperationError)) {
      throw error;
    }
    const id = typeof item.id === 'string' ? item.id : null;
    return {id, status: 'rejected', code: error.code, field: error.field};
  }
}

function assertCreatable(workspace, {leadId, payload}) {
  if (!workspace.hasEvent(payload.eventId)) {
    throw new OperationError('EVENT_NOT_FOUND', `Event ${payload.eventId} is unknown`, 'eventId');
  }
  if (workspace.isOutOfScope(leadId)) {
    throw new OperationError('LEAD_NOT_FOUND', `Lead ${leadId} does not exist`);
  }
}

function assertLeadSize(lead) {
  if (exceedsLeadSize(lead)) {
    const message = `Lead ${lead.id} would exceed ${LIMITS.leadBytes} bytes`;
    throw new OperationError('LEAD_TOO_LARGE', message);
  }
}

function applyToWorkspace(workspace, operation, references, context) {
  const lead = workspace.getSurvivor(operation.leadId);
  if (!lead && operation.op === 'lead.create') {
    assertCreatable(workspace, operation);
  }
  const changedLeads = applyOperationToLeads(id => workspace.getLead(id), operation, context);
  assertReferences(operation, lead, references);
  if (!OPERATIONS_WITHOUT_SIZE_LIMIT.includes(operation.op)) {
    changedLeads.forEach(assertLeadSize);
  }
  changedLeads.forEach(changedLead => workspace.setLead(changedLead));
}

function applyRefusalToWorkspace(workspace, operation, context) {
  applyRefusalToLeads(id => workspace.getLead(id), operation, context)
    .filter(changedLead => !exceedsLeadSize(changedLead))
    .forEach(changedLead => workspace.setLead(changedLead));
}

/** A replay reports the same conflict as the first request, because the lead records it. */
function createAcceptedResult(workspace, operation) {
  const serverValues = getConflictValues(workspace.getSurvivor(operation.leadId), operation);
  return serverValues
    ? {id: operation.id, status: 'conflict', serverValues}
    : {id: operation.id, status: 'ok'};
}

/** The lead's own row proves that its creation was applied. */
function needsAppliedRecord(operation) {
  return operation.op !== 'lead.create';
}

/**
 * Returns the ids that an applied operation is recorded under. A cancellation also takes its mail's
 * id, since the request that queues the mail can still be under way.
 */
function listRecordedIds({id, op, payload}) {
  return op === 'mail.cancel' ? [id, payload.mailId] : [id];
}

/** Returns the recorded ids of which any one makes `operation` a redelivery. */
function listRedeliveryIds({id, op, payload}) {
  return op === 'mail.send' || op === 'mail.forward' ? [id, payload.mailId] : [id];
}

function isApplied(workspace, operation, leadIdsByAppliedId) {
  const lead = workspace.getSurvivor(operation.leadId);
  if (!lead || lead.erased) {
    return false;
  }
  return (
    !needsAppliedRecord(operation) ||
    listRedeliveryIds(operation).some(
      id => workspace.getSurvivor(leadIdsByAppliedId.get(id)) === lead,
    )
  );
}

/** Returns one result for each of the push's first operations, as far as their leads are loaded. */
function applyPush(workspace, {member, deviceId, operations, references}, leadIdsByAppliedId) {
  const {timestamp} = workspace;
  const context = {memberId: member.id, isAdmin: member.role === 'admin', deviceId, timestamp};
  return workspace.takeLoadedItems(operations, getOperationLeadIds).map(operation => {
    const rejection = catchRejection(operation, () => {
      if (isApplied(workspace, operation, leadIdsByAppliedId)) {
        return;
      }
      applyToWorkspace(workspace, operation, references, context);
      if (needsAppliedRecord(operation)) {
        const {leadId} = operation;
        for (const id of listRecordedIds(operation)) {
          leadIdsByAppliedId.set(id, leadId);
          workspace.recordOperation({id, leadId, memberId: member.id, deviceId});
        }
      }
    });
    if (rejection) {
      applyRefusalToWorkspace(workspace, operation, context);
    }
    return rejection ?? createAcceptedResult(workspace, operation);
  });
}

async function commitPushes(teamId, pushes) {
  const operations = pushes.flatMap(push => push.operations);
  const creations = operations.filter(operation => operation.op === 'lead.create');
  const scope = {
    teamId,
    leadIds: operations.flatMap(getOperationLeadIds),
    eventIds: creations.map(operation => operation.payload.eventId),
    loadLimit: {
      maxBytes: MAX_RESPONSE_LEAD_BYTES,
      requiredIds: operations.slice(0, 1).flatMap(getOperationLeadIds),
    },
  };
  let previousLeads, resultLists;
  async function applyPushes(workspace) {
    previousLeads = workspace.listLeads();
    const operationIds = operations.filter(needsAppliedRecord).flatMap(listRedeliveryIds);
    const leadIdsByAppliedId = await findAppliedOperations(operationIds, workspace.transaction);
    resultLists = pushes.map(push => applyPush(workspace, push, leadIdsByAppliedId));
  }
  const committedWorkspace = await writeLeads(scope, applyPushes, workspace =>
    recordAssignments(teamId, previousLeads, workspace),
  );
  return pushes.map((push, pushIndex) =>
    resultLists[pushIndex].map((result, index) => ({
      result,
      leads: committedWorkspace.listWithSurvivors(getOperationLeadIds(push.operations[index])),
    })),
  );
}

// Writes to an event are serialized by its lock. With a transaction each, a team's pushes would
// occupy the whole connection pool while they wait, and a slow process would never catch up.
const enqueuePush = createBatchingQueue({
  runTasks: commitPushes,
  getSize: push => push.operations.length,
  maxSize: LIMITS.operationsPerBatch,
  stallTimeoutMs: 5000,
});

/** A push waits for the next transaction when earlier pushes have used up the load limit. */
async function commitPush(teamId, push) {
  const outcomes = await enqueuePush(teamId, push);
  return outcomes.length === 0 && push.operations.length > 0 ? commitPush(teamId, push) : outcomes;
}

/**
 * Applies a device's outbox items in order, in one transaction. Returns one result per item and
 * the current state of each lead that a valid item names, with the survivors of merged leads.
 * With large leads, it applies and answers only the first items.
 *
 * @param {string[] | null} [otherOperationIds] the rest of the device's outbox; null if unknown
 */
export async function syncOperations(member, deviceId, items, otherOperationIds = []) {
  const outcomesByItem = new Map(
    items.map(item => [
      item,
      {result: catchRejection(item, () => validateOperation(item)), leads: []},
    ]),
  );
  const operations = items.filter(item => outcomesByItem.get(item).result === null);
  const references = await loadReferences(member.teamId, operations);
  const push = {member, deviceId, operations, references};
  const outcomes = await commitPush(member.teamId, push);
  if (otherOperationIds && operations.some(needsAppliedRecord)) {
    const outboxIds = [...operations.map(operation => operation.id), ...otherOperationIds];
    await pruneAppliedOperations({memberId: member.id, deviceId, outboxIds});
  }
  operations.forEach((operation, index) => outcomesByItem.set(operation, outcomes[index]));
  return createPushResponse([...outcomesByItem.values()]);
}
