import {clearDeletion} from '../lead.js';
import {hasUnseenWrite} from '../leadFields.js';
import {canDeleteLead, canDiscardScan} from '../permissions.js';
import {assertPermitted} from './OperationError.js';

/** Has no effect after a merge that the member had not seen, which added another capture. */
export function deleteLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  if (lead.deleted) {
    return lead.isDiscarded ? {...lead, isDiscarded: false} : lead;
  }
  return hasUnseenWrite(lead, 'coCapturerIds', operation.version, context)
    ? lead
    : {...lead, deleted: true, deletedAt: context.timestamp};
}

export function restoreLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  return clearDeletion(lead);
}

/** A deletion that yields to other work on the scan, whichever reaches the server first. */
export function discardLead(lead, operation, context) {
  assertPermitted(canDeleteLead(lead, context), operation);
  return !lead.deleted && canDiscardScan(lead, context)
    ? {...lead, deleted: true, deletedAt: context.timestamp, isDiscarded: true}
    : lead;
}
