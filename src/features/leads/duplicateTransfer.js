import {CONTACT_FIELDS, foldAccents} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';

/**
 * Returns the changes that move an entry into the lead that it duplicates. The card becomes a
 * photo, a value fills an empty field, and a typed value that differs goes to a note. A recognized
 * value that differs or is uncertain stays readable on the photo.
 *
 * @param {object} entry.lead the new lead or unreviewed scan
 * @param {object} entry.typedValues the user's changes to it, by field
 * @param {string | null} entry.cardUri
 * @param {(values: [string, string][]) => string} formatNote
 */
export function createTransferChanges(duplicate, {lead, typedValues, cardUri}, formatNote) {
  const getValue = field =>
    typedValues[field] ?? (lead.uncertainFields.includes(field) ? '' : lead[field]);
  const addedValues = CONTACT_FIELDS.filter(field => !duplicate[field] && getValue(field)).map(
    field => [field, getValue(field)],
  );
  const differingValues = Object.entries(typedValues).filter(
    ([field, value]) =>
      value && duplicate[field] && foldAccents(value) !== foldAccents(duplicate[field]),
  );

  const leadId = duplicate.id;
  return [
    cardUri && {
      op: 'attachment.add',
      leadId,
      payload: {attachmentId: createUuid(), kind: 'photo'},
      file: {uri: cardUri, mimeType: 'image/jpeg'},
    },
    addedValues.length > 0 && {
      op: 'lead.update',
      leadId,
      payload: {fields: Object.fromEntries(addedValues)},
    },
    differingValues.length > 0 && {
      op: 'note.add',
      leadId,
      payload: {noteId: createUuid(), text: formatNote(differingValues)},
    },
  ].filter(Boolean);
}
