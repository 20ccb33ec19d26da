import {getEmailKey} from './contact.js';
import {listMails} from './lead.js';

/** Tells a record of `lead.forwards` from one of `lead.sentMails`. */
export function isForward(mail) {
  return 'recipientId' in mail;
}

/** Tells whether the mail waits for its delivery, or for the outcome. */
export function isPendingMail({status}) {
  return status === 'queued' || status === 'sending';
}

/** Tells whether the mail has gone out, or is expected to. */
export function isOutgoingMail(mail) {
  return mail.status === 'sent' || isPendingMail(mail);
}

function isRepetition(laterMail, failedMail) {
  if (!isForward(failedMail)) {
    return !isForward(laterMail) && laterMail.templateId === failedMail.templateId;
  }
  // An unavailable recipient can only be replaced with another one.
  const acceptsAnyRecipient = failedMail.error === 'RECIPIENT_UNAVAILABLE';
  return isForward(laterMail) && (acceptsAnyRecipient || laterMail.toEmail === failedMail.toEmail);
}

/** Returns a failed mail or forward that nobody has dismissed or sent again, or null. */
export function findUnresolvedMailFailure(lead) {
  // Lists call this for every lead, and most leads have no mail.
  if (lead.sentMails.length + lead.forwards.length === 0) {
    return null;
  }
  const mails = listMails(lead).filter(mail => mail.status !== 'cancelled');
  const isRepeated = (mail, index) =>
    mails.slice(index + 1).some(laterMail => isRepetition(laterMail, mail));
  const failures = mails.filter(
    (mail, index) => mail.status === 'failed' && !mail.isDismissed && !isRepeated(mail, index),
  );
  return failures.at(-1) ?? null;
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
