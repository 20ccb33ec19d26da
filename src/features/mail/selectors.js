import {getEmailKey} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectEventLeads, selectOutboxItems} from '../../sync';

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

/** Returns the outbox item of a mail that has not reached the server, or null. */
export function selectMailOutboxItem(state, mailId) {
  return selectOutboxItems(state).find(item => item.operation?.payload.mailId === mailId) ?? null;
}
