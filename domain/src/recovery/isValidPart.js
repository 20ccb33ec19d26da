import {FOLLOW_UP_FIELDS} from '../followUps.js';
import {isTimestamp, isUuid} from '../formats.js';
import {FOLLOW_UP_FIELD, getAnswerField, getRatingField} from '../leadFields.js';
import {OperationError} from '../operations/OperationError.js';
import {isUpdatableField, validatePayload} from '../operations/validateOperation.js';
import {isFieldKey} from './leadParts.js';

function isValidPayload(op, payload) {
  try {
    validatePayload(op, payload);
    return true;
  } catch (error) {
    if (error instanceof OperationError) {
      return false;
    }
    throw error;
  }
}

function isValidFollowUp(value) {
  return (
    Object.keys(value).length === FOLLOW_UP_FIELDS.length &&
    FOLLOW_UP_FIELDS.every(property => Object.hasOwn(value, property)) &&
    isValidPayload('lead.update', {fields: value})
  );
}

function isValidAnswer(field, answer) {
  return (
    field === getAnswerField(answer.questionId) &&
    answer.value !== null &&
    isUuid(answer.answeredBy) &&
    isTimestamp(answer.at) &&
    isValidPayload('answer.set', answer)
  );
}

function isValidRating(field, rating) {
  return (
    field === getRatingField(rating.criterionId) &&
    rating.stars !== null &&
    isValidPayload('rating.set', rating)
  );
}

function isValidFieldValue(field, value) {
  if (field === FOLLOW_UP_FIELD) {
    return value === null || isValidFollowUp(value);
  }
  if (field.startsWith('answers.')) {
    return value === null || isValidAnswer(field, value);
  }
  if (field.startsWith('ratings.')) {
    return value === null || isValidRating(field, value);
  }
  return !isUpdatableField(field) || isValidPayload('lead.update', {fields: {[field]: value}});
}

const ITEM_VALIDATORS = {
  notes: note => isValidPayload('note.add', {...note, noteId: note.id}),
  attachments: attachment =>
    isValidPayload('attachment.add', {...attachment, attachmentId: attachment.id}),
  consentWithdrawals: withdrawal =>
    isValidPayload('consent.withdraw', {...withdrawal, withdrawalId: withdrawal.id}),
  consentRefusals: ({id, purposeIds}) =>
    isValidPayload('consent.withdraw', {withdrawalId: id, purposeIds, signatureIds: []}),
  sentMails: mail => isValidPayload('mail.send', {...mail, mailId: mail.id}),
  forwards: mail => isValidPayload('mail.forward', {...mail, mailId: mail.id}),
  earlierValues: ({id, field, value}) =>
    isValidPayload('earlierValue.resolve', {earlierValueId: id, resolution: 'keep'}) &&
    isFieldKey(field) &&
    isValidFieldValue(field, value),
};

/**
 * Checks a part by the rules of the operation that writes it. The API's schema of a lead has
 * already checked the types.
 * @param {import('./leadParts.js').LeadPart} part
 */
export function isValidPart({type, name, value}) {
  if (type === 'field') {
    return isValidFieldValue(name, value);
  }
  return type === 'state' || value === null || (ITEM_VALIDATORS[name]?.(value) ?? true);
}
