import {randomUUID} from 'node:crypto';
import {runQuery} from '../stack/database.mjs';

const CONFIRMED_RECIPIENT = {name: 'Kim Sommer, Sales South', email: 'kim@nordlicht.example'};
// This invitation waits in the mail inbox.
const INVITED_RECIPIENT = {name: 'Luca Romano, Export', email: 'luca@nordlicht.example'};

/** Lists two recipients, and forwards one lead. SQL stands in for the click in the invitation. */
export async function seedForwarding({admin: {api}, leads}, databaseUrl) {
  const recipientId = randomUUID();
  await api.put(`/recipients/${recipientId}`, CONFIRMED_RECIPIENT);
  await runQuery(databaseUrl, "UPDATE recipients SET status = 'confirmed'");
  await api.put(`/recipients/${randomUUID()}`, INVITED_RECIPIENT);
  await api.applyOperation(leads[0], 'mail.forward', {
    mailId: randomUUID(),
    recipientId,
    recipientName: CONFIRMED_RECIPIENT.name,
    toEmail: CONFIRMED_RECIPIENT.email,
    message: 'This one is in your region. Please call next week.',
  });
}
