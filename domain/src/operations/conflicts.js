import {
  addEarlierValue,
  findEarlierValue,
  findEarlierValueByContent,
  getEarlierValueId,
  updateEarlierValues,
} from '../earlierValues.js';
import {
  getEnteredValue,
  getFieldValue,
  getLastWrite,
  getValueOrigin,
  hasUnseenWrite,
  isContentField,
  isEmptyValue,
  isSameFieldValue,
  writeField,
} from '../leadFields.js';

function createEarlierValue(lead, field, reason, operation, context) {
  return {
    id: getEarlierValueId(operation.id, field),
    field,
    value: getFieldValue(lead, field),
    reason,
    memberId: getLastWrite(lead, field).memberId,
    createdAt: context.timestamp,
    isOpen: reason === 'conflict',
  };
}

/** Returns why the field's current value becomes an earlier value, or null when it does not. */
function getPreservationReason(lead, field, operation, context) {
  if (hasUnseenWrite(lead, field, operation.version, context)) {
    const origin = getValueOrigin(lead, field);
    return origin === 'member' ? 'conflict' : origin;
  }
  const isRestore = operation.op === 'earlierValue.resolve';
  return isRestore && !isEmptyValue(getFieldValue(lead, field)) ? 'restore' : null;
}

/**
 * After a lost response, a device replays its operations on a lead that already holds them. One
 * that left a record is skipped, unless the replay of an earlier one has just overwritten the field.
 */
function isWriteStored(lead, field, operation) {
  const hasRecord = findEarlierValue(lead, getEarlierValueId(operation.id, field)) !== null;
  return hasRecord && getLastWrite(lead, field).version <= lead.version;
}

/**
 * Writes one field. The last write wins. The replaced value is preserved if the writer had not
 * seen it, or restores another one. Only a member's unseen value makes a conflict.
 */
export function writeFieldWithConflictCheck(lead, field, value, operation, context) {
  if (isWriteStored(lead, field, operation)) {
    return lead;
  }
  const writtenLead = writeField(lead, field, value, context);
  const decidedLead = updateEarlierValues(writtenLead, field, value, {isOpen: false});
  const reason = getPreservationReason(lead, field, operation, context);
  return reason && !isSameFieldValue(field, getFieldValue(lead, field), value)
    ? addEarlierValue(decidedLead, createEarlierValue(lead, field, reason, operation, context))
    : decidedLead;
}

/** Returns the values that `operation` displaced on `lead` by field, or null without a conflict. */
export function getConflictValues(lead, operation) {
  const entries = (lead.earlierValues ?? [])
    .filter(
      ({id, field, reason}) =>
        reason === 'conflict' && id === getEarlierValueId(operation.id, field),
    )
    .map(({field, value}) => [field, getEnteredValue(field, value)]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** If another device has restored the rejected value meanwhile, the kept one conflicts with it. */
function keepCurrentValue(lead, {field, value}, operation, context) {
  const isRestoredUnseen =
    hasUnseenWrite(lead, field, operation.version, context) &&
    isSameFieldValue(field, getFieldValue(lead, field), value);
  const retainedRecord = lead.earlierValues.filter(record => record.field === field).at(-1);
  return isRestoredUnseen && retainedRecord.reason === 'restore'
    ? updateEarlierValues(lead, field, retainedRecord.value, {reason: 'conflict', isOpen: true})
    : updateEarlierValues(lead, field, value, {isOpen: false});
}

/**
 * For a restore or merge that replaces a value on its device and not on the server. The device
 * shows that value as restorable, so its next edit must not destroy it.
 */
export function preserveCurrentValue(lead, field, reason, operation, context) {
  return isContentField(field) && !isEmptyValue(getFieldValue(lead, field))
    ? addEarlierValue(lead, createEarlierValue(lead, field, reason, operation, context))
    : lead;
}

/**
 * A restore is a write like any other, so it also applies after somebody chose to keep.
 * `shownValue` decides, because a record that the device has only predicted can hold another value
 * on the server.
 */
export function resolveEarlierValue(lead, operation, context) {
  const {earlierValueId, shownValue, resolution} = operation.payload;
  const namedRecord = findEarlierValue(lead, earlierValueId);
  const field = namedRecord?.field ?? earlierValueId.split(':')[1] ?? '';
  const earlierValue =
    shownValue === undefined ? namedRecord : findEarlierValueByContent(lead, field, shownValue);
  if (!earlierValue) {
    return resolution === 'keep'
      ? lead
      : preserveCurrentValue(lead, field, 'restore', operation, context);
  }
  return resolution === 'keep'
    ? keepCurrentValue(lead, earlierValue, operation, context)
    : writeFieldWithConflictCheck(lead, earlierValue.field, earlierValue.value, operation, context);
}
