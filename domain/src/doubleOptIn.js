import {readConsent} from './consent.js';
import {getEmailKey} from './contact.js';
import {listAttachments, updateSentMail} from './lead.js';

/** `consent` is a result of `readConsent`. */
export function hasPendingOptIn(consent) {
  return consent.purposes.some(({status}) => status === 'pending');
}

/** Returns the id of the signature that a mail to `toEmail` asks to confirm, if there is one. */
export function findOptInSignatureId(lead, toEmail, getOptOutTime) {
  if (getEmailKey(toEmail) !== getEmailKey(lead.email)) {
    return undefined;
  }
  const {signatures, purposes} = readConsent(lead, getOptOutTime);
  const isPending = ({id}) =>
    purposes.some(({status, signatureId}) => status === 'pending' && signatureId === id);
  return signatures.filter(isPending).at(-1)?.id;
}

/** Tells whether a mail that asks for the pending confirmation has been sent. */
export function isOptInRequested(lead, getOptOutTime) {
  return lead.sentMails.some(
    mail =>
      mail.status === 'sent' && readOptIn(lead, mail.id, getOptOutTime).status === 'unconfirmed',
  );
}

/**
 * Reads what the link in one of the lead's mails confirms. It is `void` once confirming would grant
 * nothing, as after a withdrawal or a change of the address.
 * @returns {{status: 'unconfirmed' | 'confirmed' | 'void', purposeTexts: string[]}}
 */
export function readOptIn(lead, mailId, getOptOutTime) {
  const mail = lead.sentMails.find(({id}) => id === mailId);
  const signature = listAttachments(lead, 'signature').find(
    ({id}) => id === mail?.optInSignatureId,
  );
  if (!signature?.purposes || lead.deleted) {
    return {status: 'void', purposeTexts: []};
  }
  function listConfirmedPurposes(leadState) {
    const {purposes: readings} = readConsent(leadState, getOptOutTime);
    const isConfirmed = ({id}) =>
      readings.some(
        reading => reading.id === id && reading.status === 'granted' && reading.confirmedAt,
      );
    return signature.purposes.filter(purpose => purpose.isTicked && isConfirmed(purpose));
  }
  const leadIfConfirmed = updateSentMail(lead, mailId, {confirmedAt: mail.createdAt});
  const purposes = listConfirmedPurposes(leadIfConfirmed);
  if (purposes.length === 0) {
    return {status: 'void', purposeTexts: []};
  }
  return {
    status: listConfirmedPurposes(lead).length < purposes.length ? 'unconfirmed' : 'confirmed',
    purposeTexts: purposes.map(({text}) => text),
  };
}

/** Returns the lead after the recipient's confirmation, or `lead` itself if that changes nothing. */
export function confirmOptIn(lead, mailId, getOptOutTime, confirmedAt) {
  return readOptIn(lead, mailId, getOptOutTime).status === 'unconfirmed'
    ? updateSentMail(lead, mailId, {confirmedAt})
    : lead;
}
