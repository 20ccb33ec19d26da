import {CONTACT_FIELDS} from './contact.js';

/** Tells whether the lead's card has arrived on the server and waits to be read. */
export function isAwaitingRecognition(lead) {
  return (
    !lead.erased && lead.ocrStatus === 'pending' && lead.uploadedMediaIds.includes(lead.cardImageId)
  );
}

function isCurrentRequest(lead, cardImageId) {
  return !lead.erased && lead.ocrStatus === 'pending' && lead.cardImageId === cardImageId;
}

/** Recognition may fill an untouched empty field, and replace what an earlier photo yielded. */
function isOpenToRecognition(lead, field) {
  return !lead.fieldWrites[field] && (lead[field] === '' || lead.recognizedFields.includes(field));
}

/** Returns `lead` itself when the card was replaced in the meantime. */
export function failRecognition(lead, {cardImageId, errorCode}) {
  return isCurrentRequest(lead, cardImageId)
    ? {...lead, ocrStatus: 'failed', ocrError: errorCode}
    : lead;
}

/**
 * Fills the fields that no person has edited. A result without any value fails with
 * `CARD_UNREADABLE`. Returns `lead` itself when the card was replaced in the meantime.
 */
export function applyRecognition(lead, {cardImageId, fields, uncertainFields}) {
  if (!isCurrentRequest(lead, cardImageId)) {
    return lead;
  }
  if (CONTACT_FIELDS.every(field => !fields[field])) {
    return failRecognition(lead, {cardImageId, errorCode: 'CARD_UNREADABLE'});
  }
  const openFields = CONTACT_FIELDS.filter(field => isOpenToRecognition(lead, field));
  const recognizedFields = openFields.filter(field => fields[field]);
  return {
    ...lead,
    ...Object.fromEntries(openFields.map(field => [field, fields[field] ?? ''])),
    recognizedFields,
    uncertainFields: uncertainFields.filter(field => recognizedFields.includes(field)),
    ocrStatus: 'done',
    ocrError: null,
  };
}
