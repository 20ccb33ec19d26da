import {getEmailKey} from './contact.js';

/** Returns the failed mail that nobody has dismissed or followed with another one, or null. */
export function findUnresolvedMailFailure(lead) {
  const lastMail = lead.sentMails.filter(mail => mail.status !== 'cancelled').at(-1);
  return lastMail?.status === 'failed' && !lastMail.isDismissed ? lastMail : null;
}

/** Returns the member's queued mails to an address that the lead no longer has. */
export function listMisaddressedMails(lead, memberId) {
  return lead.sentMails.filter(
    ({status, sentBy, toEmail}) =>
      status === 'queued' &&
      sentBy === memberId &&
      getEmailKey(toEmail) !== getEmailKey(lead.email),
  );
}

/** Returns the lead's address, its earlier ones, and those that it was mailed at. */
export function listLeadAddresses(lead) {
  const earlierEmails = lead.earlierValues.filter(({field}) => field === 'email');
  const addresses = [
    lead.email,
    ...earlierEmails.map(({value}) => value),
    ...lead.sentMails.map(({toEmail}) => toEmail),
  ];
  return [...new Set(addresses.filter(Boolean))];
}
