import {randomUUID} from 'node:crypto';
import {sequelize} from '../../src/config/database.js';
import {taskList} from '../../src/jobs/mail.js';
import {requestAs} from './api.js';
import {makeQueuedJobsDue, runQueuedJobs} from './jobs.js';
import {createMailOperation, pushOperations, reloadLead, saveLead} from './leads.js';
import {JPEG, PDF, uploadMedia} from './media.js';
import {smtpListener} from './smtp.js';

export function runMailJobs() {
  return runQueuedJobs(taskList);
}

export async function runMailRetries() {
  await sequelize.query('UPDATE pending_mails SET available_at = now()');
  await makeQueuedJobsDue();
  await runMailJobs();
}

async function saveMaterial(admin, material) {
  const id = randomUUID();
  await requestAs(admin).put(`/materials/${id}`).send(material).expect(200);
  return id;
}

export async function createDocument(admin, title = 'Price list') {
  const {body} = await uploadMedia(admin, {kind: 'document', content: PDF}).expect(200);
  return saveMaterial(admin, {kind: 'document', title, mediaId: body.id});
}

export function createLink(admin, title = 'Book a demo', url = 'https://acme.example/demo') {
  return saveMaterial(admin, {kind: 'link', title, url});
}

export async function setLogo(admin, content = JPEG) {
  const {body} = await uploadMedia(admin, {kind: 'logo', content}).expect(200);
  await requestAs(admin).patch('/team').send({logoId: body.id}).expect(200);
}

/** Queues a mail for a new lead. `getMail()` reads the mail's current record. */
export async function queueMail(member, event, payload) {
  const lead = await saveLead(member, event);
  const operation = createMailOperation(lead.id, payload);
  await pushOperations(member, [operation]);
  const getMail = async () => (await reloadLead(member, lead)).sentMails[0];
  return {lead, operation, getMail};
}

/** Sends a mail for a new lead, and returns the message that the SMTP listener received. */
export async function sendMail(member, event, payload) {
  await queueMail(member, event, payload);
  await runMailJobs();
  return smtpListener.messages.at(-1);
}

/** @param {'documents' | 'opt-out'} purpose */
export function findLink(message, purpose) {
  return message.text.split(/\s/).find(word => word.includes(`/api/v1/mail/${purpose}/`));
}

export function createSmtpError(responseCode, message = 'Refused') {
  return Object.assign(new Error(message), {responseCode});
}
