import {randomUUID} from 'node:crypto';
import {confirmMailLink} from '../stack/inbox.mjs';

const CONFIRMED_RECIPIENT = {name: 'Kim Sommer, Sales South', email: 'kim@nordlicht.example'};
// This invitation waits in the mail inbox.
const INVITED_RECIPIENT = {name: 'Luca Romano, Export', email: 'luca@nordlicht.example'};

/** Lists two recipients, and forwards one lead. */
export async function seedForwarding({id: teamId, admin: {api}, leads}, inboxUrl) {
  const recipientId = randomUUID();
  const address = CONFIRMED_RECIPIENT.email;
  await api.put(`/recipients/${recipientId}`, CONFIRMED_RECIPIENT);
  await api.put(`/recipients/${randomUUID()}`, INVITED_RECIPIENT);
  await confirmMailLink(inboxUrl, {teamId, address, purpose: 'invitations'});
  await api.applyOperation(leads[0], 'mail.forward', {
    mailId: randomUUID(),
    recipientId,
    recipientName: CONFIRMED_RECIPIENT.name,
    toEmail: address,
    message: 'This one is in your region. Please call next week.',
  });
}
