import {randomUUID} from 'node:crypto';
import {Recipient} from '../../src/models/index.js';
import {requestPublicUrl} from './api.js';
import {createEmail, createMember, createTeam} from './factories.js';
import {createOperation, pushOperations, reloadLead, saveLead} from './leads.js';
import {runMailJobs} from './mail.js';
import {JPEG, uploadMedia} from './media.js';
import {smtpListener} from './smtp.js';

export const LEAD_FIELDS = {
  firstName: 'Jörg',
  lastName: 'Probe',
  company: 'Müller <Bau>',
  email: 'joerg@probe.example',
  nextStep: 'Send a quote',
  isReviewed: true,
};

export function createRecipient(team, attributes = {}) {
  return Recipient.create({
    teamId: team.id,
    name: 'Kim Vertrieb',
    email: createEmail(),
    status: 'confirmed',
    ...attributes,
  });
}

/** Returns a team whose `member` has a `lead`, and a confirmed `recipient`. */
export async function createForwardingTeam() {
  const {team, admin, event} = await createTeam();
  const member = await createMember(team);
  const lead = await saveLead(member, event, LEAD_FIELDS);
  return {team, admin, member, event, lead, recipient: await createRecipient(team)};
}

export async function addAttachment(member, lead, kind, payload) {
  const id = randomUUID();
  await pushOperations(member, [
    createOperation('attachment.add', lead.id, {attachmentId: id, kind, ...payload}),
  ]);
  await uploadMedia(member, {id, leadId: lead.id, kind, content: JPEG}).expect(200);
}

export async function downloadPdf(url) {
  return (await requestPublicUrl(url).expect(200).expect('Content-Type', /pdf/)).body;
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
