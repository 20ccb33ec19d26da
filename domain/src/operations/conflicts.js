import {getEnteredValue, getFieldValue, isSameFieldValue, writeField} from '../leadFields.js';

/** The id derives from the operation, so the phone and the server create the same note. */
function getConflictNoteId(operation, field) {
  return `${operation.id}:${field}`;
}

function isConflictingWrite(lead, field, value, operation, context) {
  const lastWrite = lead.fieldWrites[field];
  return (
    lastWrite !== undefined &&
    lastWrite.deviceId !== context.deviceId &&
    lastWrite.version > operation.version &&
    !isSameFieldValue(field, getFieldValue(lead, field), value)
  );
}

/**
 * Writes one field. The last write wins; a value from another device that the writer had not
 * seen is preserved in a conflict note.
 */
export function writeFieldWithConflictCheck(lead, field, value, operation, context) {
  const noteId = getConflictNoteId(operation, field);
  if (lead.notes.some(note => note.id === noteId)) {
    return lead;
  }
  const writtenLead = writeField(lead, field, value, context);
  if (!isConflictingWrite(lead, field, value, operation, context)) {
    return writtenLead;
  }
  const note = {
    id: noteId,
    kind: 'conflict',
    text: '',
    authorId: lead.fieldWrites[field].memberId,
    createdAt: context.timestamp,
    conflict: {
      field,
      losingValue: getFieldValue(lead, field),
      winningValue: value,
      isResolved: false,
    },
  };
  return {...writtenLead, notes: [...lead.notes, note]};
}

/** Returns the values that `operation` displaced on `lead` by field, or null without a conflict. */
export function getConflictValues(lead, operation) {
  const entries = (lead.notes ?? [])
    .filter(note => note.conflict && note.id === getConflictNoteId(operation, note.conflict.field))
    .map(({conflict}) => [conflict.field, getEnteredValue(conflict.field, conflict.losingValue)]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

function replaceConflict(lead, noteId, conflict) {
  return {
    ...lead,
    notes: lead.notes.map(note => (note.id === noteId ? {...note, conflict} : note)),
  };
}

/** Restoring swaps the note's two values, so the note still holds the replaced one. */
export function resolveConflict(lead, operation, context) {
  const {noteId, resolution} = operation.payload;
  const conflict = lead.notes.find(note => note.id === noteId)?.conflict;
  if (!conflict || conflict.isResolved) {
    return lead;
  }
  if (resolution === 'keep') {
    return replaceConflict(lead, noteId, {...conflict, isResolved: true});
  }
  const {field, losingValue, winningValue} = conflict;
  const restoredLead = writeFieldWithConflictCheck(lead, field, losingValue, operation, context);
  return replaceConflict(restoredLead, noteId, {
    field,
    losingValue: winningValue,
    winningValue: losingValue,
    isResolved: true,
  });
}
