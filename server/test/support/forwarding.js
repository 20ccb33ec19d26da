import {randomUUID} from 'node:crypto';
import {Recipient} from '../../src/models/index.js';
import {createEmail} from './factories.js';
import {createOperation, pushOperations, reloadLead} from './leads.js';
import {runMailJobs} from './mail.js';
import {smtpListener} from './smtp.js';

export function createRecipient(team, attributes = {}) {
  return Recipient.create({
    teamId: team.id,
    name: 'Kim Vertrieb',
    email: createEmail(),
    status: 'confirmed',
    ...attributes,
  });
}

export function createForwardOperation(leadId, recipient, payload = {}) {
  return createOperation('mail.forward', leadId, {
    mailId: randomUUID(),
    recipientId: recipient.id,
    recipientName: recipient.name,
    toEmail: recipient.email,
    message: '',
    ...payload,
  });
}

/** Returns the lead's new forward record, and the last message that the SMTP listener received. */
export async function forwardLead(member, lead, recipient, payload) {
  await pushOperations(member, [createForwardOperation(lead.id, recipient, payload)]);
  await runMailJobs();
  const {forwards} = await reloadLead(member, lead);
  return {forward: forwards.at(-1), message: smtpListener.messages.at(-1)};
}
