import {getSelectedOptions} from './answers.js';

// A field key names one value that is written, and conflicts, as a unit: a property such as
// `email`, or a record as `answers.<questionId>` or `ratings.<criterionId>`.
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

/** Returns a property's value, or the whole answer or rating record (null when there is none). */
export function getFieldValue(lead, field) {
  const [property, recordId] = field.split('.');
  if (!recordId) {
    return lead[property];
  }
  const {idProperty} = RECORD_LISTS[property];
  return lead[property].find(record => record[idProperty] === recordId) ?? null;
}

function setFieldValue(lead, field, value) {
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
  const first = getComparedValue(field, firstValue);
  const second = getComparedValue(field, secondValue);
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every(option => second.includes(option));
  }
  return first === second;
}

/**
 * Sets a field on behalf of a person and records the write, which later conflict checks and
 * recognition read. The write belongs to the version that the server assigns next.
 */
export function writeField(lead, field, value, {memberId, deviceId}) {
  return {
    ...setFieldValue(lead, field, value),
    fieldWrites: {...lead.fieldWrites, [field]: {version: lead.version + 1, deviceId, memberId}},
    recognizedFields: lead.recognizedFields.filter(name => name !== field),
    uncertainFields: lead.uncertainFields.filter(name => name !== field),
  };
}
