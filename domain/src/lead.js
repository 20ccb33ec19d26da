import {CONTACT_FIELDS} from './contact.js';

export const FOLLOW_UP_FIELDS = Object.freeze([
  'nextStep',
  'assigneeId',
  'dueDate',
  'isFollowUpDone',
]);
export const ATTACHMENT_KINDS = Object.freeze(['photo', 'voice', 'sketch', 'signature']);

const EMPTY_CONTACT = Object.fromEntries(CONTACT_FIELDS.map(field => [field, '']));

/**
 * Returns an empty lead. Version 0 means that the server has not stored it. `compactLead` omits
 * these values, so changing one changes what stored leads mean.
 */
export function createLead({id, eventId, ownerId, createdAt}) {
  return {
    id,
    eventId,
    ownerId,
    ...EMPTY_CONTACT,
    cardImageId: null,
    ocrStatus: 'none',
    ocrError: null,
    recognizedFields: [],
    uncertainFields: [],
    isReviewed: false,
    favorite: false,
    nextStep: '',
    assigneeId: null,
    dueDate: null,
    isFollowUpDone: false,
    answers: [],
    ratings: [],
    notes: [],
    attachments: [],
    sentMails: [],
    uploadedMediaIds: [],
    distinctLeadIds: [],
    fieldWrites: {},
    createdAt,
    updatedAt: createdAt,
    version: 0,
    deleted: false,
    deletedAt: null,
  };
}

/** Returns what remains of an erased, purged or merged-away lead: no content. */
export function createTombstone({id, eventId, version}, mergedIntoId = null) {
  return {id, eventId, version, erased: true, mergedIntoId};
}

/** Returns the ids of the files that a lead or tombstone references, uploaded or not. */
export function getMediaIds(lead) {
  if (lead.erased) {
    return [];
  }
  const attachmentIds = lead.attachments.map(attachment => attachment.id);
  return lead.cardImageId ? [lead.cardImageId, ...attachmentIds] : attachmentIds;
}

export function markMediaUploaded(lead, mediaId) {
  return lead.uploadedMediaIds.includes(mediaId)
    ? lead
    : {...lead, uploadedMediaIds: [...lead.uploadedMediaIds, mediaId]};
}

/** Merges `changes`, such as `status` and `error`, into one record of the mail history. */
export function updateSentMail(lead, mailId, changes) {
  return {
    ...lead,
    sentMails: lead.sentMails.map(mail => (mail.id === mailId ? {...mail, ...changes} : mail)),
  };
}

/** Returns the attachments of one kind, oldest first. */
export function listAttachments(lead, kind) {
  return lead.attachments.filter(attachment => attachment.kind === kind);
}

export function listDeliveredMails(lead) {
  return lead.sentMails.filter(mail => mail.status === 'sent');
}

export function getUnresolvedConflicts(lead) {
  return lead.notes.filter(note => note.kind === 'conflict' && !note.conflict.isResolved);
}

/** Tells whether anything beyond the contact details has been recorded. */
export function hasConversation(lead) {
  const recordLists = [lead.answers, lead.ratings, lead.notes, lead.attachments, lead.sentMails];
  return recordLists.some(records => records.length > 0);
}
