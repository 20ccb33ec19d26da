import {resolveConflict} from './conflicts.js';
import {
  addAttachment,
  addNote,
  deleteAttachment,
  deleteNote,
  queueMail,
  setAnswer,
  setRating,
} from './conversationOperations.js';
import {
  buildLead,
  deleteLead,
  discardLead,
  dismissDuplicate,
  restoreLead,
  retryRecognition,
  setCardImage,
  updateLead,
} from './leadOperations.js';
import {OperationError} from './OperationError.js';

const HANDLERS = {
  'lead.create': lead => lead,
  'lead.update': updateLead,
  'lead.discard': discardLead,
  'lead.delete': deleteLead,
  'lead.restore': restoreLead,
  'cardImage.set': setCardImage,
  'recognition.retry': retryRecognition,
  'answer.set': setAnswer,
  'rating.set': setRating,
  'note.add': addNote,
  'note.delete': deleteNote,
  'attachment.add': addAttachment,
  'attachment.delete': deleteAttachment,
  'conflict.resolve': resolveConflict,
  'duplicate.dismiss': dismissDuplicate,
  'mail.send': queueMail,
};

/**
 * Returns the lead after one operation that `validateOperation` accepts. The function is pure and
 * idempotent by record id. It leaves `version` and `updatedAt` to the server's lead writer.
 *
 * @param {object | null} lead a lead or tombstone, or null when the id is unknown
 * @param {object} operation
 * @param {{memberId: string, isAdmin: boolean, deviceId: string, timestamp: string}} context
 * @returns {object} the changed lead, `lead` itself when nothing changes, or a tombstone
 * @throws {OperationError}
 */
export function applyOperation(lead, operation, context) {
  // Records show when the user acted, except that a fast device clock cannot date them ahead.
  const actionTime =
    operation.createdAt < context.timestamp ? operation.createdAt : context.timestamp;
  const handlerContext = {...context, actionTime};

  if (!lead) {
    if (operation.op !== 'lead.create') {
      throw new OperationError('LEAD_NOT_FOUND', `Lead ${operation.leadId} does not exist`);
    }
    return buildLead(operation, handlerContext);
  }
  if (lead.erased) {
    throw new OperationError('LEAD_ERASED', `Lead ${operation.leadId} has been erased`);
  }
  return HANDLERS[operation.op](lead, operation, handlerContext);
}
