import {CONTACT_FIELDS, hasIdentity, normalizeContactField} from '../contact.js';
import {createLead, createTombstone, hasConversation} from '../lead.js';
import {canDeleteLead} from '../permissions.js';
import {normalizeParagraphs} from '../text.js';
import {writeFieldWithConflictCheck} from './conflicts.js';
import {assertPermitted, OperationError} from './OperationError.js';

function normalizeField(field, value) {
  if (CONTACT_FIELDS.includes(field)) {
    return normalizeContactField(field, value);
  }
  return field === 'nextStep' ? normalizeParagraphs(value) : value;
}

// A lead with a card is exempt: it can be saved while recognition is pending, and recognition
// can fail before that save reaches the server.
function assertIdentity(lead) {
  if (!lead.cardImageId && !hasIdentity(lead)) {
    throw new OperationError(
      'NAME_REQUIRED',
      `Lead ${lead.id} needs a lastName or a company`,
      'lastName',
    );
  }
}

export function buildLead(operation, context) {
  const {eventId, fields, cardImageId} = operation.payload;
  const lead = createLead({
    id: operation.leadId,
    eventId,
    ownerId: context.memberId,
    createdAt: context.actionTime,
  });
  for (const [field, value] of Object.entries(fields)) {
    lead[field] = normalizeField(field, value);
  }
  if (cardImageId) {
    lead.cardImageId = cardImageId;
    lead.ocrStatus = 'pending';
  }
  assertIdentity(lead);
  return lead;
}

export function updateLead(lead, operation, context) {
  const {fields} = operation.payload;
  let updatedLead = lead;
  for (const [field, rawValue] of Object.entries(fields)) {
    const value = normalizeField(field, rawValue);
    updatedLead = writeFieldWithConflictCheck(updatedLead, field, value, operation, context);
  }
  if ('lastName' in fields || 'company' in fields) {
    assertIdentity(updatedLead);
  }
  return fields.isReviewed ? {...updatedLead, uncertainFields: []} : updatedLead;
}

export function deleteLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  return lead.deleted ? lead : {...lead, deleted: true, deletedAt: context.timestamp};
}

export function restoreLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  return lead.deleted ? {...lead, deleted: false, deletedAt: null} : lead;
}

/** Erases an unreviewed scan. One that somebody has worked on stays restorable instead. */
export function discardLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  const hasWriteFromOtherDevice = Object.values(lead.fieldWrites).some(
    write => write.deviceId !== context.deviceId,
  );
  return lead.isReviewed || hasWriteFromOtherDevice || hasConversation(lead)
    ? deleteLead(lead, operation, context)
    : createTombstone(lead);
}

export function setCardImage(lead, {payload}) {
  if (lead.cardImageId === payload.cardImageId) {
    return lead;
  }
  return {
    ...lead,
    cardImageId: payload.cardImageId,
    uploadedMediaIds: lead.uploadedMediaIds.filter(mediaId => mediaId !== lead.cardImageId),
    ocrStatus: payload.cardImageId ? 'pending' : 'none',
    ocrError: null,
  };
}

export function retryRecognition(lead) {
  return lead.ocrStatus === 'failed' ? {...lead, ocrStatus: 'pending', ocrError: null} : lead;
}

export function dismissDuplicate(lead, {payload}) {
  return lead.distinctLeadIds.includes(payload.otherLeadId)
    ? lead
    : {...lead, distinctLeadIds: [...lead.distinctLeadIds, payload.otherLeadId]};
}
