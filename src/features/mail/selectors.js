import {findUnresolvedMailFailure, getEmailKey, listMails} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCurrentLeads,
  selectEventLeads,
  selectLeadsWithDeleted,
  selectMemberId,
  selectOutboxItems,
} from '../../sync';

/** Returns the mails to the lead's address from all leads of its event, newest first. */
export const selectMailsToAddress = createSelector(
  [
    (state, lead) => selectEventLeads(state, lead.eventId),
    (state, lead) => getEmailKey(lead.email),
  ],
  (leads, emailKey) =>
    leads
      .flatMap(lead => lead.sentMails)
      .filter(mail => getEmailKey(mail.toEmail) === emailKey)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

/** Returns the outbox item of an operation on a mail that has not reached the server, or null. */
export function selectMailOutboxItem(state, op, mailId) {
  const isMatch = ({operation}) => operation?.op === op && operation.payload.mailId === mailId;
  return selectOutboxItems(state).find(isMatch) ?? null;
}

/** Returns the current event's leads on which a mail of this member has failed. */
export const selectLeadsWithOwnMailFailure = createSelector(
  [selectCurrentLeads, selectMemberId],
  (leads, memberId) => leads.filter(lead => findUnresolvedMailFailure(lead)?.sentBy === memberId),
);

const isAwaitingConfirmation = ({status, error}) =>
  status === 'queued' && error === 'CONFIRMATION_REQUIRED';

/** Tells whether a mail of the current event waits until an admin confirms their address. */
export const selectHasMailAwaitingConfirmation = createSelector([selectCurrentLeads], leads =>
  leads.some(lead => listMails(lead).some(isAwaitingConfirmation)),
);

/** Returns the leads of all events on this device, soft-deleted or not, that hold a withdrawal. */
export const selectLeadsWithWithdrawal = createSelector([selectLeadsWithDeleted], leads =>
  leads.filter(lead => lead.consentWithdrawals.length > 0),
);
