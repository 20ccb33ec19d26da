import {getEarlierValueId} from '../earlierValues.js';
import {FOLLOW_UP_FIELDS, getFollowUp} from '../followUps.js';
import {FOLLOW_UP_FIELD} from '../leadFields.js';

/**
 * Version 1 recorded a follow-up's properties one by one. `relatedValues` are those that were
 * replaced together, and the lead supplies the rest.
 */
function upgradeFieldValue(lead, {field, value}, relatedValues) {
  if (!FOLLOW_UP_FIELDS.includes(field)) {
    return {field, value};
  }
  const properties = Object.fromEntries(relatedValues.map(other => [other.field, other.value]));
  return {field: FOLLOW_UP_FIELD, value: getFollowUp({...lead, ...properties})};
}

function getLosingValue({conflict}) {
  return {field: conflict.field, value: conflict.losingValue};
}

/** The record keeps the note's id, which a queued operation can name. */
function convertConflictNote(lead, note) {
  const [operationId] = note.id.split(':');
  const {isResolved} = note.conflict;
  const relatedValues = lead.notes
    .filter(other => other.id.startsWith(operationId) && other.conflict?.isResolved === isResolved)
    .map(getLosingValue);
  return {
    id: note.id,
    ...upgradeFieldValue(lead, getLosingValue(note), relatedValues),
    reason: 'conflict',
    memberId: note.authorId,
    createdAt: note.createdAt,
    isOpen: !isResolved,
  };
}

function convertMergeNote(lead, {id, authorId, createdAt, discardedValues}) {
  const valuesByField = new Map(
    discardedValues
      .map(discardedValue => upgradeFieldValue(lead, discardedValue, discardedValues))
      .map(({field, value}) => [field, value]),
  );
  return Array.from(valuesByField, ([field, value]) => ({
    id: getEarlierValueId(id, field),
    field,
    value,
    reason: 'merge',
    memberId: authorId,
    createdAt,
    isOpen: false,
  }));
}

/** Returns the values that a lead of format version 1 holds in conflict and merge notes. */
export function upgradeEarlierValues(version1Lead) {
  return version1Lead.notes.flatMap(note => {
    if (note.kind === 'conflict') {
      return [convertConflictNote(version1Lead, note)];
    }
    return note.kind === 'merge' ? convertMergeNote(version1Lead, note) : [];
  });
}
