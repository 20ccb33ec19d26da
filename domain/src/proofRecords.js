// Devices choose the ids of records. These rules keep a reused id from replacing a signature, a
// withdrawal, a refusal or a mail, or from attaching a confirmation to another signature.
import {listMails} from './lead.js';

/** Tells whether a double opt-in of `lead` names `signatureId`. That signature may be deleted. */
export function isConfirmedSignatureId(lead, signatureId) {
  return lead.sentMails.some(mail => mail.confirmedAt && mail.optInSignatureId === signatureId);
}

/** Two leads' copies of a withdrawal can name different purposes. The result covers both. */
export function combineWithdrawals(first, second) {
  const combineIds = list => [...new Set([...first[list], ...second[list]])];
  return {
    ...first,
    purposeIds: first.purposeIds && second.purposeIds && combineIds('purposeIds'),
    signatureIds: combineIds('signatureIds'),
    createdAt: first.createdAt > second.createdAt ? first.createdAt : second.createdAt,
  };
}

/** Returns a Map from record key to the content that never changes. */
function indexProofs(lead) {
  const confirmedMails = lead.sentMails.filter(mail => mail.confirmedAt);
  return new Map([
    ...confirmedMails.map(mail => [`attachments/${mail.optInSignatureId}`, 'deleted']),
    ...lead.attachments.map(attachment => [
      `attachments/${attachment.id}`,
      attachment.kind === 'signature' ? JSON.stringify(attachment) : attachment.kind,
    ]),
    ...lead.consentRefusals.map(refusal => [`refusals/${refusal.id}`, JSON.stringify(refusal)]),
    ...listMails(lead).map(({id, toEmail}) => [`mails/${id}`, toEmail]),
  ]);
}

/** Returns a key under which the two leads hold different records, or undefined. */
export function findContestedRecordKey(firstLead, secondLead) {
  const [firstProofs, secondProofs] = [firstLead, secondLead].map(indexProofs);
  return [...firstProofs.keys()].find(
    key => secondProofs.has(key) && secondProofs.get(key) !== firstProofs.get(key),
  );
}
