import {isValidAnswerCondition, isValidAnswerValue, isValidOptionIdList} from '../answers.js';
import {PURPOSE_CHANNELS} from '../consentForm.js';
import {getContactFieldError, isValidEmail, LANGUAGES, PERSON_FIELDS} from '../contact.js';
import {isDate, isIntegerBetween, isTimestamp, isUuid} from '../formats.js';
import {ATTACHMENT_KINDS} from '../lead.js';
import {LIMITS} from '../limits.js';
import {QUESTION_TYPES} from '../questions.js';
import {MAX_STARS} from '../score.js';
import {exceedsLength} from '../text.js';
import {OperationError} from './OperationError.js';

// A rule takes a value and the object that holds it, and returns an error code or null.
const INVALID = 'VALIDATION_FAILED';
const createRule = predicate => (value, parent) => (predicate(value, parent) ? null : INVALID);
const allowNull = rule => (value, parent) => (value === null ? null : rule(value, parent));
const allowAbsent = rule => (value, parent) => (value === undefined ? null : rule(value, parent));
const createEnumRule = values => createRule(value => values.includes(value));
const createListRule = (maxLength, isValidItem) =>
  createRule(list => Array.isArray(list) && list.length <= maxLength && list.every(isValidItem));
const createTextRule = maxLength => value => {
  if (typeof value !== 'string') {
    return INVALID;
  }
  return exceedsLength(value, maxLength) ? 'TOO_LONG' : null;
};
const createRequiredTextRule = maxLength => value =>
  createTextRule(maxLength)(value) ?? (value.trim() === '' ? 'REQUIRED' : null);
// The forms check a number's length. A stored or queued number of any length must not be refused.
const createContactRule = field => value => {
  const code = typeof value === 'string' ? getContactFieldError(field, value) : INVALID;
  return code === 'INVALID_PHONE_LENGTH' ? null : code;
};

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);
const ID = createRule(isUuid);
const EMAIL = value => (typeof value === 'string' && isValidEmail(value) ? null : 'INVALID_EMAIL');
const BOOLEAN = createRule(value => typeof value === 'boolean');
const OBJECT = createRule(isObject);
const VERSION = createRule(value => isIntegerBetween(value, 0, Number.MAX_SAFE_INTEGER));
const MAX_FIELD_KEY_COUNT = 1000;
const FIELD_KEYS = createListRule(MAX_FIELD_KEY_COUNT, field => typeof field === 'string');
const MAX_ID_COUNT = 1000;
const IDS = createListRule(MAX_ID_COUNT, isUuid);
const SENDER_DETAILS = createListRule(
  2,
  text => !createRequiredTextRule(LIMITS.contactFieldLength)(text),
);
// Merged placeholders can make a mail longer than its template.
const MERGED_TEXT_FACTOR = 5;

const ENVELOPE_RULES = {
  id: ID,
  leadId: ID,
  version: VERSION,
  createdAt: createRule(isTimestamp),
  payload: OBJECT,
};

const FIELD_RULES = new Map([
  ...PERSON_FIELDS.map(field => [field, createContactRule(field)]),
  ['isReviewed', BOOLEAN],
  ['favorite', BOOLEAN],
  ['nextStep', createTextRule(LIMITS.nextStepLength)],
  ['assigneeId', allowNull(ID)],
  ['dueDate', allowNull(createRule(isDate))],
  ['isFollowUpDone', BOOLEAN],
]);

const SHOWN_PURPOSE_RULES = Object.entries({
  id: ID,
  channel: createEnumRule(PURPOSE_CHANNELS),
  name: createRequiredTextRule(LIMITS.purposeNameLength),
  text: createRequiredTextRule(LIMITS.purposeTextLength),
  isTicked: BOOLEAN,
});
const isShownPurpose = purpose =>
  isObject(purpose) && SHOWN_PURPOSE_RULES.every(([field, rule]) => rule(purpose[field]) === null);
const requireWithPurposes =
  rule =>
  (value, {purposes}) =>
    purposes ? rule(value) : null;

const ATTACHMENT_RULES = {
  voice: {
    durationSec: createRule(value => isIntegerBetween(value, 0, LIMITS.voiceMemoSeconds)),
    levels: createListRule(LIMITS.voiceLevelCount, level => isIntegerBetween(level, 0, 100)),
  },
  signature: {
    consentTextSnapshot: createRequiredTextRule(LIMITS.consentTextLength),
    signerName: createTextRule(2 * LIMITS.contactFieldLength + 1),
    purposes: allowAbsent(createListRule(LIMITS.purposesPerTeam, isShownPurpose)),
    language: requireWithPurposes(createEnumRule(LANGUAGES)),
    privacyUrl: requireWithPurposes(createTextRule(LIMITS.urlLength)),
    isDoubleOptIn: requireWithPurposes(BOOLEAN),
  },
};

const PAYLOAD_RULES = new Map(
  Object.entries({
    'lead.create': {
      eventId: ID,
      fields: OBJECT,
      cardImageId: allowAbsent(allowNull(ID)),
      conversationIds: allowAbsent(createListRule(LIMITS.conversationIdCount, isUuid)),
    },
    'lead.update': {fields: OBJECT},
    'lead.merge': {
      survivorId: ID,
      survivorVersion: VERSION,
      sourceFields: FIELD_KEYS,
      retainedFields: allowAbsent(FIELD_KEYS),
    },
    'lead.discard': {},
    'lead.delete': {},
    'lead.restore': {},
    'cardImage.set': {cardImageId: allowNull(ID)},
    'cardImage.add': {cardImageId: ID},
    'recognition.retry': {},
    'answer.set': {
      questionId: ID,
      questionText: createRequiredTextRule(LIMITS.questionLength),
      questionType: createEnumRule(QUESTION_TYPES),
      value: allowNull(createRule(isValidAnswerValue)),
      optionIds: allowAbsent(createRule(isValidOptionIdList)),
      condition: allowAbsent(createRule(isValidAnswerCondition)),
    },
    'rating.set': {
      criterionId: ID,
      criterionName: createRequiredTextRule(LIMITS.nameLength),
      stars: allowNull(createRule(value => isIntegerBetween(value, 1, MAX_STARS))),
    },
    'note.add': {noteId: ID, text: createRequiredTextRule(LIMITS.noteLength)},
    'note.delete': {noteId: createRequiredTextRule(LIMITS.nameLength)},
    'attachment.add': {attachmentId: ID, kind: createEnumRule(ATTACHMENT_KINDS)},
    'attachment.delete': {attachmentId: ID},
    'consent.withdraw': {
      withdrawalId: ID,
      purposeIds: allowNull(IDS),
      signatureIds: IDS,
    },
    'earlierValue.resolve': {
      earlierValueId: createRequiredTextRule(LIMITS.nameLength),
      resolution: createEnumRule(['keep', 'restore']),
    },
    'duplicate.dismiss': {otherLeadId: ID},
    'mail.cancel': {mailId: ID},
    'mail.dismiss': {mailId: ID},
    'mail.forward': {
      mailId: ID,
      recipientId: ID,
      recipientName: createRequiredTextRule(LIMITS.nameLength),
      toEmail: EMAIL,
      message: createTextRule(LIMITS.forwardMessageLength),
    },
    'mail.send': {
      mailId: ID,
      templateId: ID,
      templateName: createTextRule(LIMITS.nameLength),
      language: allowAbsent(createEnumRule(LANGUAGES)),
      hasSenderCard: allowAbsent(BOOLEAN),
      personalSentence: allowAbsent(createTextRule(LIMITS.personalSentenceLength)),
      senderDetails: allowAbsent(SENDER_DETAILS),
      materialIds: createListRule(LIMITS.materialsPerMail, isUuid),
      toEmail: EMAIL,
      subject: createTextRule(MERGED_TEXT_FACTOR * LIMITS.mailSubjectLength),
      body: createTextRule(MERGED_TEXT_FACTOR * LIMITS.mailBodyLength),
    },
  }),
);

export const OPERATION_NAMES = Object.freeze([...PAYLOAD_RULES.keys()]);

function throwIfInvalid(code, field) {
  if (code) {
    throw new OperationError(code, `The value of "${field}" is invalid (${code})`, field);
  }
}

function checkRules(rules, values) {
  for (const [field, rule] of Object.entries(rules)) {
    throwIfInvalid(rule(values[field], values), field);
  }
}

export function isUpdatableField(field) {
  return FIELD_RULES.has(field);
}

/** @throws {OperationError} naming the first invalid field */
export function validatePayload(op, payload) {
  throwIfInvalid(PAYLOAD_RULES.has(op) ? null : 'UNKNOWN_OPERATION', 'op');
  checkRules(PAYLOAD_RULES.get(op), payload);

  if (op === 'attachment.add') {
    checkRules(ATTACHMENT_RULES[payload.kind] ?? {}, payload);
  }
  if (op === 'lead.create' || op === 'lead.update') {
    for (const [field, value] of Object.entries(payload.fields)) {
      throwIfInvalid(FIELD_RULES.has(field) ? FIELD_RULES.get(field)(value) : INVALID, field);
    }
  }
}

/**
 * Checks the shape and values of an operation without looking at its lead.
 * @throws {OperationError} naming the first invalid field
 */
export function validateOperation(operation) {
  checkRules(ENVELOPE_RULES, operation);
  validatePayload(operation.op, operation.payload);
}
