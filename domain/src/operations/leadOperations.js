import {hasIdentity, normalizeContactField, PERSON_FIELDS} from '../contact.js';
import {FOLLOW_UP_FIELDS, getFollowUp} from '../followUps.js';
import {createLead} from '../lead.js';
import {FOLLOW_UP_FIELD, hasUnseenWrite, setFieldValue, writeField} from '../leadFields.js';
import {normalizeParagraphs} from '../text.js';
import {writeFieldWithConflictCheck} from './conflicts.js';
import {OperationError} from './OperationError.js';

function normalizeField(field, value) {
  if (PERSON_FIELDS.includes(field)) {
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
      `Lead ${lead.id} needs a lastName, a company or a badgeCode`,
      'lastName',
    );
  }
}

export function buildLead(operation, context) {
  const {eventId, fields, cardImageId, conversationIds = []} = operation.payload;
  let lead = createLead({
    id: operation.leadId,
    eventId,
    ownerId: context.memberId,
    createdAt: context.actionTime,
  });
  lead = {...lead, conversationIds};
  for (const [field, value] of Object.entries(fields)) {
    lead = setFieldValue(lead, field, normalizeField(field, value));
  }
  if (cardImageId) {
    lead = {...lead, cardImageId, ocrStatus: 'pending'};
  }
  assertIdentity(lead);
  return lead;
}

/** Returns `[field key, value]` pairs. A changed follow-up is open unless it is set to done. */
function listWrites(lead, fields) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    normalizeField(name, value),
  ]);
  const followUpEntries = entries.filter(([name]) => FOLLOW_UP_FIELDS.includes(name));
  const otherEntries = entries.filter(([name]) => !FOLLOW_UP_FIELDS.includes(name));
  if (followUpEntries.length === 0) {
    return otherEntries;
  }
  const followUp = {...lead, isFollowUpDone: false, ...Object.fromEntries(followUpEntries)};
  return [...otherEntries, [FOLLOW_UP_FIELD, getFollowUp(followUp)]];
}

/** A review covers the recognized values that the member has seen, and no later ones. */
function reviewLead(lead, operation, context) {
  const isUnseen = field => hasUnseenWrite(lead, field, operation.version, context);
  const recognizedFields = lead.recognizedFields.filter(isUnseen);
  const isReviewed =
    recognizedFields.length === 0 && (hasIdentity(lead) || lead.ocrStatus === 'pending');
  return {
    ...writeField(lead, 'isReviewed', isReviewed, context),
    recognizedFields,
    uncertainFields: lead.uncertainFields.filter(isUnseen),
  };
}

export function updateLead(lead, operation, context) {
  const {isReviewed, ...fields} = operation.payload.fields;
  let updatedLead = lead;
  for (const [field, value] of listWrites(lead, fields)) {
    updatedLead = writeFieldWithConflictCheck(updatedLead, field, value, operation, context);
  }
  if (['lastName', 'company', 'badgeCode'].some(field => field in fields)) {
    assertIdentity(updatedLead);
  }
  return isReviewed ? reviewLead(updatedLead, operation, context) : updatedLead;
}

export function dismissDuplicate(lead, {payload}) {
  return lead.distinctLeadIds.includes(payload.otherLeadId)
    ? lead
    : {...lead, distinctLeadIds: [...lead.distinctLeadIds, payload.otherLeadId]};
}
