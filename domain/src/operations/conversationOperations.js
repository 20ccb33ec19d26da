import {normalizeAnswer} from '../answers.js';
import {sortByCreation} from '../lead.js';
import {getAnswerField, getRatingField} from '../leadFields.js';
import {canDeleteAttachment, canDeleteNote} from '../permissions.js';
import {isConfirmedSignatureId} from '../proofRecords.js';
import {normalizeLine, normalizeParagraphs} from '../text.js';
import {writeFieldWithConflictCheck} from './conflicts.js';
import {preserveRefusal} from './consentOperations.js';
import {assertPermitted, OperationError} from './OperationError.js';

function findRecord(records, id) {
  return records.find(record => record.id === id);
}

export function setAnswer(lead, operation, context) {
  const {questionId, value} = operation.payload;
  const {memberId: answeredBy, actionTime: at} = context;
  const answer = value === null ? null : {...normalizeAnswer(operation.payload), answeredBy, at};
  return writeFieldWithConflictCheck(lead, getAnswerField(questionId), answer, operation, context);
}

export function setRating(lead, operation, context) {
  const {criterionId, stars} = operation.payload;
  const criterionName = normalizeLine(operation.payload.criterionName);
  const rating = stars === null ? null : {criterionId, criterionName, stars};
  return writeFieldWithConflictCheck(lead, getRatingField(criterionId), rating, operation, context);
}

export function addNote(lead, {payload}, context) {
  if (findRecord(lead.notes, payload.noteId)) {
    return lead;
  }
  const note = {
    id: payload.noteId,
    text: normalizeParagraphs(payload.text),
    authorId: context.memberId,
    createdAt: context.actionTime,
  };
  return {...lead, notes: sortByCreation([...lead.notes, note])};
}

export function deleteNote(lead, operation, context) {
  const note = findRecord(lead.notes, operation.payload.noteId);
  if (!note) {
    return lead;
  }
  assertPermitted(canDeleteNote(note, context), operation);
  return {...lead, notes: lead.notes.filter(otherNote => otherNote !== note)};
}

function createShownPurpose({id, channel, name, text, isTicked}) {
  return {id, channel, name: normalizeLine(name), text: normalizeLine(text), isTicked};
}

/** A signature without `purposes` holds only its text, and claims no purpose. */
function createSignatureContent(payload) {
  const {language, purposes, privacyUrl, isDoubleOptIn} = payload;
  return {
    signerName: normalizeLine(payload.signerName),
    consentTextSnapshot: normalizeParagraphs(payload.consentTextSnapshot),
    ...(purposes && {
      language,
      purposes: purposes.map(createShownPurpose),
      privacyUrl,
      isDoubleOptIn,
    }),
  };
}

function createAttachment(payload, context) {
  const {attachmentId: id, kind} = payload;
  const attachment = {id, kind, createdBy: context.memberId, createdAt: context.actionTime};
  if (kind === 'voice') {
    return {...attachment, durationSec: payload.durationSec, levels: payload.levels};
  }
  if (kind === 'signature') {
    return {...attachment, signedAt: context.actionTime, ...createSignatureContent(payload)};
  }
  return attachment;
}

export function addAttachment(lead, {payload}, context) {
  const attachment = createAttachment(payload, context);
  const existingAttachment = findRecord(lead.attachments, attachment.id);
  if (!existingAttachment && !isConfirmedSignatureId(lead, attachment.id)) {
    return {...lead, attachments: [...lead.attachments, attachment]};
  }
  const isEdit = ['kind', 'signerName', 'consentTextSnapshot', 'purposes'].some(
    property =>
      JSON.stringify(existingAttachment?.[property]) !== JSON.stringify(attachment[property]),
  );
  if (isEdit) {
    throw new OperationError('ATTACHMENT_IMMUTABLE', `Attachment ${attachment.id} cannot change`);
  }
  return lead;
}

export function deleteAttachment(lead, operation, context) {
  const attachment = findRecord(lead.attachments, operation.payload.attachmentId);
  if (!attachment) {
    return lead;
  }
  assertPermitted(canDeleteAttachment(lead, attachment, context), operation);
  return {
    ...preserveRefusal(lead, attachment),
    attachments: lead.attachments.filter(otherAttachment => otherAttachment !== attachment),
    uploadedMediaIds: lead.uploadedMediaIds.filter(mediaId => mediaId !== attachment.id),
  };
}
