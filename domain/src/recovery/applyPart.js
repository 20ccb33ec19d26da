import {normalizeAnswer} from '../answers.js';
import {normalizeContactField, PERSON_FIELDS} from '../contact.js';
import {addEarlierValue, getEarlierValueId} from '../earlierValues.js';
import {clearDeletion, sortByCreation, updateSentMail} from '../lead.js';
import {
  FOLLOW_UP_FIELD,
  getFieldValue,
  getLastWrite,
  getValueOrigin,
  isEmptyValue,
  isSameFieldValue,
  setFieldValue,
  writeField,
} from '../leadFields.js';
import {combineWithdrawals} from '../proofRecords.js';
import {normalizeParagraphs} from '../text.js';
import {getItemId, MAIL_LISTS} from './leadParts.js';

function normalizeFieldValue(field, value) {
  if (isEmptyValue(value)) {
    return value;
  }
  if (PERSON_FIELDS.includes(field)) {
    return normalizeContactField(field, value);
  }
  if (field === FOLLOW_UP_FIELD) {
    return {...value, nextStep: normalizeParagraphs(value.nextStep)};
  }
  return field.startsWith('answers.') ? {...value, ...normalizeAnswer(value)} : value;
}

/** The write keeps its member and device, and gets a new version, which no device has seen. */
function applyField(lead, {name, value}, copy) {
  const normalizedValue = normalizeFieldValue(name, value);
  return lead.version === 0 && !copy.fieldWrites[name]
    ? setFieldValue(lead, name, normalizedValue)
    : writeField(lead, name, normalizedValue, getLastWrite(copy, name));
}

/** A copy changes only the delivery state of a stored mail, and only until that is `sent`. */
function getStoredMail(copyMail, currentMail) {
  const {status, error, providerId, sentAt, ...content} = currentMail;
  return status === 'sent' ? currentMail : {...copyMail, ...content};
}

function getStoredItem({name, value}, currentItem) {
  if (MAIL_LISTS.includes(name) && currentItem) {
    return getStoredMail(value, currentItem);
  }
  if (name === 'consentWithdrawals' && currentItem) {
    return combineWithdrawals(currentItem, value);
  }
  if (name === 'consentRefusals') {
    return currentItem ?? value;
  }
  if (name === 'notes') {
    return currentItem ?? {...value, text: normalizeParagraphs(value.text)};
  }
  // An attachment, such as a signature, stays as it was recorded.
  if (name === 'attachments' && currentItem) {
    return currentItem.ocrStatus ? {...currentItem, ocrStatus: value.ocrStatus} : currentItem;
  }
  return value;
}

function applyItem(lead, part, currentPart) {
  const currentId = currentPart && getItemId(currentPart.value);
  const currentItem = lead[part.name].find(item => getItemId(item) === currentId);
  const otherItems = lead[part.name].filter(item => getItemId(item) !== currentId);
  if (part.value === null) {
    return {...lead, [part.name]: otherItems};
  }
  const items = [...otherItems, getStoredItem(part, currentItem)];
  return {...lead, [part.name]: part.value.createdAt ? sortByCreation(items) : items};
}

/** The retention period starts again, so that a copy cannot bring a purge forward. */
function applyDeletion(lead, {value}, timestamp) {
  return value
    ? {...lead, deleted: true, deletedAt: timestamp, isDiscarded: value === 'discarded'}
    : clearDeletion(lead);
}

/** Returns the flattened `lead` with the copy's `part` in place of `currentPart`. */
export function applyPart(lead, {part, currentPart}, {copy, timestamp}) {
  if (part.type === 'field') {
    return applyField(lead, part, copy);
  }
  if (part.type === 'item') {
    return applyItem(lead, part, currentPart);
  }
  if (part.type === 'confirmation') {
    return updateSentMail(lead, part.value.id, part.value);
  }
  return part.name === 'deletion'
    ? applyDeletion(lead, part, timestamp)
    : {...lead, cardImageId: part.value};
}

/** A member's value precedes a recognized one. Otherwise the state that was written last does. */
function isCopyPreferred(field, {storedLead, copy}) {
  const isRecognized = lead => getLastWrite(lead, field).memberId === null;
  return isRecognized(storedLead) === isRecognized(copy)
    ? copy.updatedAt > storedLead.updatedAt
    : isRecognized(storedLead);
}

/** Keeps one of two values that were written independently, and the other as an earlier value. */
function resolveFieldConflict(lead, change, context) {
  const {storedLead, copy, timestamp} = context;
  const field = change.part.name;
  const isMergedAway = copy.id !== storedLead.id;
  const isFromCopy = !isMergedAway && isCopyPreferred(field, context);
  const resolvedLead = isFromCopy ? applyPart(lead, change, context) : lead;
  const otherLead = isFromCopy ? storedLead : copy;
  const value = getFieldValue(otherLead, field);
  const isPreserved = lead.earlierValues.some(
    record => record.field === field && isSameFieldValue(field, record.value, value),
  );
  if (isEmptyValue(value) || value === true || isPreserved) {
    return resolvedLead;
  }
  const {memberId} = getLastWrite(otherLead, field);
  const memberReason = isMergedAway ? 'merge' : 'conflict';
  const reason = memberId === null ? getValueOrigin(otherLead, field) : memberReason;
  return addEarlierValue(resolvedLead, {
    id: getEarlierValueId(`${copy.id}@${storedLead.version}`, field),
    field,
    value: normalizeFieldValue(field, value),
    reason,
    memberId,
    createdAt: timestamp,
    isOpen: reason === 'conflict',
  });
}

/** Handles a part that the copy and the restored server have both changed. */
export function resolvePartConflict(lead, change, context) {
  const {part, currentPart} = change;
  if (part.type === 'field') {
    return resolveFieldConflict(lead, change, context);
  }
  // The restore has marked a pending mail as uncertain, and the copy knows its outcome.
  const isOutcome =
    MAIL_LISTS.includes(part.name) && currentPart?.value.error === 'DELIVERY_UNCERTAIN';
  return isOutcome || part.name === 'consentWithdrawals' ? applyPart(lead, change, context) : lead;
}
