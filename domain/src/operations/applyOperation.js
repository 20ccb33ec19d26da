import {clearDeletion} from '../lead.js';
import {addCardImage, retryRecognition, setCardImage} from './cardOperations.js';
import {resolveEarlierValue} from './conflicts.js';
import {withdrawConsent} from './consentOperations.js';
import {
  addAttachment,
  addNote,
  deleteAttachment,
  deleteNote,
  setAnswer,
  setRating,
} from './conversationOperations.js';
import {deleteLead, discardLead, restoreLead} from './deletionOperations.js';
import {buildLead, dismissDuplicate, updateLead} from './leadOperations.js';
import {cancelMail, dismissMailFailure, queueForward, queueMail} from './mailOperations.js';
import {assertLeadExists} from './OperationError.js';

// These record a member's work, and so they bring a discarded scan back.
const RECORDING_HANDLERS = {
  'lead.update': updateLead,
  'cardImage.set': setCardImage,
  'cardImage.add': addCardImage,
  'answer.set': setAnswer,
  'rating.set': setRating,
  'note.add': addNote,
  'attachment.add': addAttachment,
  'consent.withdraw': withdrawConsent,
  'earlierValue.resolve': resolveEarlierValue,
  'duplicate.dismiss': dismissDuplicate,
  'mail.send': queueMail,
  'mail.forward': queueForward,
};

const HANDLERS = {
  ...RECORDING_HANDLERS,
  'lead.create': lead => lead,
  'lead.discard': discardLead,
  'lead.delete': deleteLead,
  'lead.restore': restoreLead,
  'recognition.retry': retryRecognition,
  'note.delete': deleteNote,
  'attachment.delete': deleteAttachment,
  'mail.cancel': cancelMail,
  'mail.dismiss': dismissMailFailure,
};

/** Returns when the user acted. A wrong device clock dates that neither ahead nor before the lead. */
function getActionTime(lead, {createdAt}, {timestamp}) {
  const pastTime = createdAt < timestamp ? createdAt : timestamp;
  return lead?.createdAt > pastTime ? lead.createdAt : pastTime;
}

/**
 * Returns the lead after one valid operation other than `lead.merge`. The function is pure and
 * idempotent by record id. It leaves `version` and `updatedAt` to the server's lead writer.
 *
 * @param {object | null} lead a lead or tombstone, or null when the id is unknown
 * @param {object} operation
 * @param {{memberId: string, isAdmin: boolean, deviceId: string, timestamp: string}} context
 * @returns {object} the changed lead, or `lead` itself when nothing changes
 * @throws {OperationError}
 */
export function applyOperation(lead, operation, context) {
  const handlerContext = {...context, actionTime: getActionTime(lead, operation, context)};

  if (!lead && operation.op === 'lead.create') {
    return buildLead(operation, handlerContext);
  }
  assertLeadExists(lead, operation.leadId);
  const isRestoring = lead.isDiscarded && operation.op in RECORDING_HANDLERS;
  return HANDLERS[operation.op](
    isRestoring ? clearDeletion(lead) : lead,
    operation,
    handlerContext,
  );
}
