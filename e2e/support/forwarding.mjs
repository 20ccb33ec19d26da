import {randomUUID} from 'node:crypto';

/** All tests of a run share one inbox, so each needs its own address. */
export function createRecipientAddress(localPart = 'k.weber') {
  return `${localPart}.${randomUUID().slice(0, 4)}@nordlicht.example`;
}

export function findLink(mail, purpose) {
  return mail.text.split(/\s/).find(word => word.includes(`/mail/${purpose}/`));
}

/** Lists a recipient, who confirms the invitation unless `isConfirmed` is false. */
export async function addRecipient({admin}, inbox, {name, localPart, isConfirmed = true}) {
  const recipient = {id: randomUUID(), name, email: createRecipientAddress(localPart)};
  await admin.api.put(`/recipients/${recipient.id}`, {name, email: recipient.email});
  const invitationUrl = findLink(await inbox.waitForMail(recipient.email), 'invitations');
  if (isConfirmed) {
    await fetch(invitationUrl, {method: 'POST'});
  }
  return {...recipient, invitationUrl};
}
