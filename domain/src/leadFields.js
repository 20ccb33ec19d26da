import {getSelectedOptions} from './answers.js';
import {PERSON_FIELDS} from './contact.js';
import {FOLLOW_UP_FIELDS, getFollowUp, NO_FOLLOW_UP} from './followUps.js';
import {joinPhoneExtension, splitPhoneExtension} from './phones.js';

// A field key names one value that is written, and conflicts, as a unit: a property such as
// `email`, the `phone` with its extension, the four properties of the `followUp`, or a record as
// `answers.<questionId>` or `ratings.<criterionId>`.
export const FOLLOW_UP_FIELD = 'followUp';
/** The version that a writer has seen of a lead that it has never seen. */
export const UNSEEN_VERSION = -1;
/** The writer of the values from a visitor list. Recognition has neither id. */
export const LIST_WRITER = Object.freeze({memberId: null, deviceId: 'attendee-list'});

const RECORD_LISTS = {
  answers: {idProperty: 'questionId', valueProperty: 'value'},
  ratings: {idProperty: 'criterionId', valueProperty: 'stars'},
};

export function getAnswerField(questionId) {
  return `answers.${questionId}`;
}

export function getRatingField(criterionId) {
  return `ratings.${criterionId}`;
}

/** Tells whether `field` is the key of a contact field, the follow-up, an answer or a rating. */
export function isContentField(field) {
  return (
    [...PERSON_FIELDS, FOLLOW_UP_FIELD].includes(field) || /^(answers|ratings)\.\w/.test(field)
  );
}

/** Returns a property's value, or the whole follow-up, answer or rating (null without one). */
export function getFieldValue(lead, field) {
  if (field === FOLLOW_UP_FIELD) {
    return getFollowUp(lead);
  }
  if (field === 'phone') {
    return joinPhoneExtension(lead);
  }
  const [property, recordId] = field.split('.');
  if (!recordId) {
    return lead[property];
  }
  const {idProperty} = RECORD_LISTS[property];
  return lead[property].find(record => record[idProperty] === recordId) ?? null;
}

export function isEmptyValue(value) {
  return value === '' || value === null || value === false;
}

export function setFieldValue(lead, field, value) {
  if (field === FOLLOW_UP_FIELD) {
    return {...lead, ...(value ?? NO_FOLLOW_UP)};
  }
  if (field === 'phone') {
    return {...lead, ...splitPhoneExtension(value)};
  }
  const [property, recordId] = field.split('.');
  if (!recordId) {
    return {...lead, [property]: value};
  }
  const {idProperty} = RECORD_LISTS[property];
  const otherRecords = lead[property].filter(record => record[idProperty] !== recordId);
  return {...lead, [property]: value ? [...otherRecords, value] : otherRecords};
}

/** Reduces an answer or rating record to what the user entered. Other values pass through. */
export function getEnteredValue(field, value) {
  const recordList = RECORD_LISTS[field.split('.')[0]];
  return recordList && value ? value[recordList.valueProperty] : value;
}

function getComparedValue(field, value) {
  const options = value?.questionType ? getSelectedOptions(value) : [];
  return options.length > 0 ? options.map(({id}) => id) : getEnteredValue(field, value);
}

/** Ignores who gave an answer and when, and the order and wording of the selected options. */
export function isSameFieldValue(field, firstValue, secondValue) {
  if (field === FOLLOW_UP_FIELD) {
    return FOLLOW_UP_FIELDS.every(property => firstValue?.[property] === secondValue?.[property]);
  }
  const first = getComparedValue(field, firstValue);
  const second = getComparedValue(field, secondValue);
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every(option => second.includes(option));
  }
  return first === second;
}

/** A value without a recorded write is the one that the lead was created with. */
export function getLastWrite(lead, field) {
  return lead.fieldWrites[field] ?? {version: 0, deviceId: null, memberId: lead.ownerId};
}

/** Returns who last wrote the field: `member`, `list` for a visitor list, or `card`. */
export function getValueOrigin(lead, field) {
  const {memberId, deviceId} = getLastWrite(lead, field);
  if (memberId !== null) {
    return 'member';
  }
  return deviceId === LIST_WRITER.deviceId ? 'list' : 'card';
}

/** Tells whether the field was set after `observedVersion`, and not by the device that asks. */
export function hasUnseenWrite(lead, field, observedVersion, {deviceId}) {
  const isUnset = !lead.fieldWrites[field] && isEmptyValue(getFieldValue(lead, field));
  const lastWrite = getLastWrite(lead, field);
  return !isUnset && lastWrite.deviceId !== deviceId && lastWrite.version > observedVersion;
}

/**
 * Sets a field and records the write, which belongs to the version that the server assigns next.
 * `memberId` is null for recognition.
 */
export function writeField(lead, field, value, {memberId, deviceId}) {
  return {
    ...setFieldValue(lead, field, value),
    fieldWrites: {...lead.fieldWrites, [field]: {version: lead.version + 1, deviceId, memberId}},
    recognizedFields: lead.recognizedFields.filter(name => name !== field),
    uncertainFields: lead.uncertainFields.filter(name => name !== field),
  };
}
