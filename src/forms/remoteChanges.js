// Compares a form's values with the saved ones. A change is `{field, recordId?, before, after}`:
// a whole field, or one record of a list such as the criteria. A missing record is undefined.
import isEqual from 'fast-deep-equal';

const isRecordList = value => Array.isArray(value) && value.every(item => item.id !== undefined);

function readValue(values, {field, recordId}) {
  return recordId ? values[field].find(({id}) => id === recordId) : values[field];
}

function listFieldChanges(field, before, after) {
  if (isEqual(before, after)) {
    return [];
  }
  const recordIds =
    isRecordList(before) && isRecordList(after) ? [...before, ...after].map(({id}) => id) : [];
  const recordChanges = [...new Set(recordIds)]
    .map(recordId => ({
      field,
      recordId,
      before: before.find(({id}) => id === recordId),
      after: after.find(({id}) => id === recordId),
    }))
    .filter(change => !isEqual(change.before, change.after));
  // A list whose records are all unchanged has been reordered.
  return recordChanges.length > 0 ? recordChanges : [{field, before, after}];
}

/**
 * Returns what somebody else has changed between `baseValues` and `savedValues`. `submissions` holds
 * all values that this form has submitted, newest last: a request whose response was lost has
 * saved one of them. A change `isContested` if the newest submission has changed the same value.
 */
export function listRemoteChanges(baseValues, savedValues, submissions) {
  const isOwnChange = change =>
    submissions.some(values => isEqual(readValue(values, change), change.after));
  return Object.keys(savedValues)
    .flatMap(field => listFieldChanges(field, baseValues[field], savedValues[field]))
    .filter(change => !isOwnChange(change))
    .map(change => ({
      ...change,
      isContested: !isEqual(readValue(submissions.at(-1), change), change.before),
    }));
}

function applyChange(values, {field, recordId, before, after}) {
  if (!recordId) {
    return {...values, [field]: after};
  }
  const records = before
    ? values[field].map(record => (record.id === recordId ? after : record))
    : [...values[field], after];
  return {...values, [field]: records.filter(Boolean)};
}

/** Returns `values` with the remote changes that leave the user's own input alone. */
export function adoptRemoteChanges(values, changes) {
  return changes.filter(change => !change.isContested).reduce(applyChange, values);
}
