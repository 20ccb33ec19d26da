import {PERSON_FIELDS} from './contact.js';
import {NO_FOLLOW_UP} from './followUps.js';

export const ATTACHMENT_KINDS = Object.freeze(['photo', 'voice', 'sketch', 'signature']);

const EMPTY_CONTACT = Object.fromEntries(PERSON_FIELDS.map(field => [field, '']));

/**
 * Returns an empty lead. Version 0 means that the server has not stored it. `compactLead` omits
 * these values, so changing one changes what stored leads mean.
 */
export function createLead({id, eventId, ownerId, createdAt}) {
  return {
    id,
    eventId,
    ownerId,
    coCapturerIds: [],
    ...EMPTY_CONTACT,
    phoneExtension: '',
    cardImageId: null,
    cardAddedBy: null,
    cardAddedAt: null,
    ocrStatus: 'none',
    ocrError: null,
    recognizedFields: [],
    uncertainFields: [],
    isReviewed: false,
    favorite: false,
    ...NO_FOLLOW_UP,
    answers: [],
    ratings: [],
    notes: [],
    earlierValues: [],
    attachments: [],
    consentWithdrawals: [],
    consentRefusals: [],
    sentMails: [],
    forwards: [],
    uploadedMediaIds: [],
    distinctLeadIds: [],
    conversationIds: [],
    fieldWrites: {},
    createdAt,
    updatedAt: createdAt,
    version: 0,
    deleted: false,
    deletedAt: null,
    isDiscarded: false,
  };
}

export function clearDeletion(lead) {
  return lead.deleted ? {...lead, deleted: false, deletedAt: null, isDiscarded: false} : lead;
}

/** Tells whether the member captured the lead, or a duplicate that was merged into it. */
export function isCapturedBy(lead, memberId) {
  return lead.ownerId === memberId || lead.coCapturerIds.includes(memberId);
}

/** Tells whether nobody has ever reviewed the lead, or merged another one into it. */
export function isNewScan(lead) {
  return !lead.isReviewed && !lead.fieldWrites.isReviewed && !lead.fieldWrites.coCapturerIds;
}

/** Returns a copy of `records`, oldest first. */
export function sortByCreation(records) {
  return [...records].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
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

/** Returns the records that the mail queue handles: mails to the visitor, then forwards. */
export function listMails(lead) {
  return [...lead.sentMails, ...lead.forwards];
}

/** Merges `changes`, such as `status` and `error`, into one record of `listMails`. */
export function updateSentMail(lead, mailId, changes) {
  const updateMail = mail => (mail.id === mailId ? {...mail, ...changes} : mail);
  return {
    ...lead,
    sentMails: lead.sentMails.map(updateMail),
    forwards: lead.forwards.map(updateMail),
  };
}

/** Returns the attachments of one kind, oldest first. */
export function listAttachments(lead, kind) {
  return lead.attachments.filter(attachment => attachment.kind === kind);
}

export function listDeliveredMails(lead) {
  return lead.sentMails.filter(mail => mail.status === 'sent');
}
