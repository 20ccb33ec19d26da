import {getFieldValue, isSameFieldValue} from './leadFields.js';

/**
 * A value that a field could have had, and that any member can restore.
 *
 * @typedef {object} EarlierValue
 * @property {string} id the id of the operation, source lead or card photo, a colon and the field
 *   key, so that a device and the server create the same record
 * @property {string} field
 * @property {*} value
 * @property {'conflict' | 'merge' | 'restore' | 'card' | 'list'} reason
 * @property {string | null} memberId who entered the value, or null for a card or a visitor list
 * @property {string} createdAt
 * @property {boolean} isOpen whether the lead asks for a choice between it and the current value
 */

export function getEarlierValueId(causeId, field) {
  return `${causeId}:${field}`;
}

export function findEarlierValue(lead, id) {
  return lead.earlierValues.find(earlierValue => earlierValue.id === id) ?? null;
}

export function addEarlierValue(lead, earlierValue) {
  return findEarlierValue(lead, earlierValue.id)
    ? lead
    : {...lead, earlierValues: [...lead.earlierValues, earlierValue]};
}

function holdsValue(earlierValue, field, value) {
  return earlierValue.field === field && isSameFieldValue(field, earlierValue.value, value);
}

export function findEarlierValueByContent(lead, field, value) {
  return lead.earlierValues.find(earlierValue => holdsValue(earlierValue, field, value)) ?? null;
}

/** Merges `changes` into each record that holds `value` for `field`. */
export function updateEarlierValues(lead, field, value, changes) {
  return {
    ...lead,
    earlierValues: lead.earlierValues.map(earlierValue =>
      holdsValue(earlierValue, field, value) ? {...earlierValue, ...changes} : earlierValue,
    ),
  };
}

/** Returns each value once, except the current ones: first the open ones, then newest first. */
export function listEarlierValues(lead) {
  return lead.earlierValues
    .filter(({field, value}) => !isSameFieldValue(field, value, getFieldValue(lead, field)))
    .reverse()
    .sort((first, second) => Number(second.isOpen) - Number(first.isOpen))
    .filter(
      ({field, value}, index, earlierValues) =>
        earlierValues.findIndex(other => holdsValue(other, field, value)) === index,
    );
}

export function getUnresolvedConflicts(lead) {
  return listEarlierValues(lead).filter(({isOpen, reason}) => isOpen && reason === 'conflict');
}

/** Returns the recognized values that differ from the lead's and wait for a choice. */
export function listCardSuggestions(lead) {
  return listEarlierValues(lead).filter(({isOpen, reason}) => isOpen && reason === 'card');
}
