import {clearDeletion, createTombstone} from '../lead.js';
import {
  FOLLOW_UP_FIELD,
  getFieldValue,
  hasUnseenWrite,
  isContentField,
  isSameFieldValue,
  UNSEEN_VERSION,
} from '../leadFields.js';
import {mergeLeads} from '../merge.js';
import {canDeleteLead} from '../permissions.js';
import {findContestedRecordKey} from '../proofRecords.js';
import {renewRecognizedValue} from '../recognition.js';
import {applyOperation} from './applyOperation.js';
import {preserveCurrentValue} from './conflicts.js';
import {assertLeadExists, assertPermitted, OperationError} from './OperationError.js';

/** @typedef {(leadId: string) => object | null} GetLead returns a lead, a tombstone or null */

const OPERATIONS_WITHOUT_EFFECT_AFTER_MERGE = [
  'lead.create',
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

/** The device saw two leads, so its writes to one must conflict with its writes to the other. */
function getRedirectedContext(context, leadId) {
  return {...context, deviceId: `${context.deviceId}/${leadId}`};
}

/** The device does not show the value, so its next review must not cover it either. */
function preserveHiddenValue(lead, field, operation, context) {
  const preservedLead = preserveCurrentValue(lead, field, 'merge', operation, context);
  return preservedLead === lead ? lead : renewRecognizedValue(preservedLead, field);
}

/** Preserves the values of `survivor` that the device replaced in `fields` and `lead` still has. */
function preserveUnreplacedValues(lead, survivor, fields, operation, context) {
  return fields
    .filter(isContentField)
    .filter(field =>
      isSameFieldValue(field, getFieldValue(lead, field), getFieldValue(survivor, field)),
    )
    .reduce((result, field) => preserveHiddenValue(result, field, operation, context), lead);
}

function skipMerge(survivor, operation, context) {
  const lead = preserveUnreplacedValues(
    survivor,
    survivor,
    operation.payload.sourceFields,
    operation,
    context,
  );
  return lead === survivor ? [] : [lead];
}

function assertDistinctRecords(survivor, source) {
  const key = findContestedRecordKey(survivor, source);
  if (key) {
    const message = `Leads ${survivor.id} and ${source.id} hold different records as ${key}`;
    throw new OperationError('VALIDATION_FAILED', message, 'survivorId');
  }
}

/** Merges nothing when the survivor is erased, or the source is already part of a merge. */
function applyMerge(getLead, operation, context) {
  const {survivorId, survivorVersion, sourceFields, retainedFields} = operation.payload;
  const source = getLead(getSurvivorId(getLead, operation.leadId));
  const survivor = getLead(getSurvivorId(getLead, survivorId));
  assertLeadExists(source, operation.leadId);
  if (survivor?.erased) {
    return [];
  }
  assertLeadExists(survivor, survivorId);
  if (survivor.eventId !== source.eventId) {
    const message = `Lead ${survivorId} is not in event ${source.eventId}`;
    throw new OperationError('VALIDATION_FAILED', message, 'survivorId');
  }
  if (source.id !== operation.leadId || source === survivor) {
    return skipMerge(survivor, operation, context);
  }
  assertPermitted(canDeleteLead(source, context), operation);
  assertDistinctRecords(survivor, source);
  const isRedirected = survivor.id !== survivorId;
  const choices = {
    sourceFields,
    retainedFields,
    sourceVersion: operation.version,
    survivorVersion: isRedirected ? UNSEEN_VERSION : survivorVersion,
  };
  const mergeContext = isRedirected ? getRedirectedContext(context, survivorId) : context;
  const mergedLead = mergeLeads(survivor, source, choices, mergeContext);
  // The device may have received an open follow-up after the comparison, which replaces a done one.
  const isFollowUpInDoubt =
    survivor.isFollowUpDone && hasUnseenWrite(source, FOLLOW_UP_FIELD, operation.version, context);
  const replacedFields = isFollowUpInDoubt
    ? [...new Set([...sourceFields, FOLLOW_UP_FIELD])]
    : sourceFields;
  const lead = preserveUnreplacedValues(mergedLead, survivor, replacedFields, operation, context);
  return [clearDeletion(lead), createTombstone(source, survivor.id)];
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
  return applyOperation(
    survivor,
    {...operation, op, leadId: survivor.id, version: UNSEEN_VERSION},
    getRedirectedContext(context, operation.leadId),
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
  if (operation.op === 'lead.merge') {
    return applyMerge(getLead, operation, context);
  }
  const lead = getLead(getSurvivorId(getLead, operation.leadId));
  const isMergedAway = lead !== null && lead.id !== operation.leadId;
  const changedLead = (isMergedAway ? applyAfterMerge : applyOperation)(lead, operation, context);
  return changedLead === lead ? [] : [changedLead];
}

/**
 * Returns the leads that change although the server has refused `operation`. The device may have
 * queued edits on top of a merge, which replace values that it shows as restorable.
 */
export function applyRefusalToLeads(getLead, operation, context) {
  const {op, payload} = operation;
  const survivor = op === 'lead.merge' && getLead(getSurvivorId(getLead, payload.survivorId));
  return survivor && !survivor.erased ? skipMerge(survivor, operation, context) : [];
}
