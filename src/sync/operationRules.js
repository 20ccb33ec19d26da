import {getMediaIds} from '@fairjot/domain';
import {selectLeadById} from './state/leadSelectors';

/** Returns the id of the file that `operation` attaches to its lead, or null. */
export function getAttachedMediaId({op, payload}) {
  return (op === 'attachment.add' ? payload.attachmentId : payload.cardImageId) ?? null;
}

/** Returns the key of the value that an operation sets, so that a later operation can replace an earlier one. */
function getOperationTarget({op, payload}) {
  switch (op) {
    case 'lead.delete':
    case 'lead.restore':
      return 'deleted';
    case 'earlierValue.resolve':
      return payload.earlierValueId;
    default:
      return (
        payload.questionId ?? payload.criterionId ?? payload.noteId ?? payload.attachmentId ?? null
      );
  }
}

function subtractOperation(operation, laterOperation) {
  if (operation.op === 'lead.update' && laterOperation.op === 'lead.update') {
    const entries = Object.entries(operation.payload.fields).filter(
      ([field]) => !(field in laterOperation.payload.fields),
    );
    return entries.length > 0
      ? {...operation, payload: {fields: Object.fromEntries(entries)}}
      : null;
  }
  const target = getOperationTarget(operation);
  return target !== null && target === getOperationTarget(laterOperation) ? null : operation;
}

/**
 * Returns the operation of `item` without the values that later ones of `items` overwrite, or null
 * if none remains. Without this, retrying a failed operation would undo the user's newer change.
 */
export function removeSupersededValues(state, {operation, leadId, sequenceNumber}, items) {
  // An edit of a merged-away lead applies to its survivor.
  const getTargetId = id => selectLeadById(state, id)?.id ?? id;
  return items
    .filter(item => item.operation && item.sequenceNumber > sequenceNumber)
    .filter(item => getTargetId(item.leadId) === getTargetId(leadId))
    .reduce(
      (remainder, item) => remainder && subtractOperation(remainder, item.operation),
      operation,
    );
}

export function isFailedCreation(item) {
  return item.status === 'failed' && item.operation?.op === 'lead.create';
}

/** Returns the ids of the files that `previousLead` references and `lead` does not. */
export function getRemovedMediaIds(previousLead, lead) {
  const referencedIds = new Set(getMediaIds(lead));
  return previousLead ? getMediaIds(previousLead).filter(id => !referencedIds.has(id)) : [];
}
