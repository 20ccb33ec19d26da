import {clearDeletion, createTombstone} from '../lead.js';
import {UNSEEN_VERSION} from '../leadFields.js';
import {mergeLeads} from '../merge.js';
import {canDeleteLead} from '../permissions.js';
import {applyOperation} from './applyOperation.js';
import {assertLeadExists, assertPermitted, OperationError} from './OperationError.js';

/** @typedef {(leadId: string) => object | null} GetLead returns a lead, a tombstone or null */

const OPERATIONS_WITHOUT_EFFECT_AFTER_MERGE = [
  'lead.create',
  'lead.merge',
  'lead.discard',
  'lead.delete',
  'lead.restore',
  'recognition.retry',
];

/** Returns the ids of the leads that an operation names. */
export function getOperationLeadIds({op, leadId, payload}) {
  return op === 'lead.merge' ? [leadId, payload.survivorId] : [leadId];
}

/** Follows merges to the id of the surviving lead. */
export function getSurvivorId(getLead, leadId) {
  const mergedIntoId = getLead(leadId)?.mergedIntoId;
  return mergedIntoId ? getSurvivorId(getLead, mergedIntoId) : leadId;
}

/** The source stays as it is when the survivor is erased, or has been merged into the source. */
function applyMerge(getLead, operation, context) {
  const {survivorId, survivorVersion, sourceFields} = operation.payload;
  const source = getLead(operation.leadId);
  const survivor = getLead(getSurvivorId(getLead, survivorId));
  assertLeadExists(source, operation.leadId);
  assertPermitted(canDeleteLead(source, context), operation);
  if (survivor?.erased || survivor === source) {
    return [];
  }
  assertLeadExists(survivor, survivorId);
  if (survivor.eventId !== source.eventId) {
    const message = `Lead ${survivorId} is not in event ${source.eventId}`;
    throw new OperationError('VALIDATION_FAILED', message, 'survivorId');
  }
  const choices = {
    sourceFields,
    sourceVersion: operation.version,
    survivorVersion: survivor.id === survivorId ? survivorVersion : UNSEEN_VERSION,
  };
  const lead = mergeLeads(survivor, source, choices, context);
  return [source.deleted ? lead : clearDeletion(lead), createTombstone(source, survivor.id)];
}

function applyAfterMerge(survivor, operation, context) {
  const isCardChange = operation.op === 'cardImage.set';
  if (
    OPERATIONS_WITHOUT_EFFECT_AFTER_MERGE.includes(operation.op) ||
    (isCardChange && operation.payload.cardImageId === null)
  ) {
    return survivor;
  }
  const op = isCardChange ? 'cardImage.add' : operation.op;
  // The device saw two leads, so its writes to one must conflict with its writes to the other.
  const deviceId = `${context.deviceId}/${operation.leadId}`;
  return applyOperation(
    survivor,
    {...operation, op, leadId: survivor.id, version: UNSEEN_VERSION},
    {...context, deviceId},
  );
}

/**
 * Like `applyOperation`, and also handles `lead.merge` and passes an operation on a merged-away
 * lead to its survivor.
 *
 * @param {GetLead} getLead
 * @returns {object[]} the leads and tombstones that the operation has changed
 * @throws {OperationError}
 */
export function applyOperationToLeads(getLead, operation, context) {
  const lead = getLead(getSurvivorId(getLead, operation.leadId));
  const isMergedAway = lead !== null && lead.id !== operation.leadId;
  if (operation.op === 'lead.merge' && !isMergedAway) {
    return applyMerge(getLead, operation, context);
  }
  const changedLead = (isMergedAway ? applyAfterMerge : applyOperation)(lead, operation, context);
  return changedLead === lead ? [] : [changedLead];
}
