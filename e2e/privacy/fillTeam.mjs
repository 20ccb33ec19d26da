import {expect} from '@playwright/test';
import {applyCrmPreset} from '../../domain/src/index.js';
import {randomUUID} from 'node:crypto';
import {SAMPLE_LOGO} from '../../dev/seed/files.mjs';
import {createOperation} from '../../dev/stack/apiClient.mjs';
import {addRecipient, findLink} from '../support/forwarding.mjs';
import {createInbox} from '../support/inbox.mjs';
import {RECOGNITION_TIMEOUT} from '../support/leads.mjs';
import {CHOICE_MARKERS, CONTACT_MARKERS, MARKER_CARD, MARKERS} from './markers.mjs';

const EXPORT_FORMATS = ['csv', 'vcf', 'xls', 'pdf', 'summary', 'zip'];
// The server checks only an audio file's type box, and stores the file unchanged.
const M4A_TYPE_BOX = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A mp42', 'latin1');

async function readLead({admin, event}, leadId) {
  return (await admin.api.listLeads(event.id)).find(lead => lead.id === leadId);
}

async function addConversation(team, lead) {
  const {api} = team.admin;
  const question = team.questions.find(({type}) => type === 'text');
  await api.applyOperation(lead, 'note.add', {noteId: randomUUID(), text: MARKERS.note});
  await api.applyOperation(lead, 'answer.set', {
    questionId: question.id,
    questionText: question.text,
    questionType: question.type,
    value: MARKERS.answer,
  });
  await api.addAttachment(lead, {kind: 'photo', content: MARKER_CARD.content});
  await api.addAttachment(lead, {kind: 'sketch', content: SAMPLE_LOGO.content});
  await api.addAttachment(lead, {
    kind: 'voice',
    content: Buffer.concat([M4A_TYPE_BOX, Buffer.from(MARKERS.voiceMemo)]),
    durationSec: 1,
    levels: [50],
  });
  await api.addAttachment(lead, {
    kind: 'signature',
    content: SAMPLE_LOGO.content,
    consentTextSnapshot: MARKERS.consentText,
    signerName: MARKERS.signerName,
    language: 'en',
    purposes: [
      {
        id: randomUUID(),
        channel: 'email',
        name: MARKERS.purposeName,
        text: MARKERS.purposeText,
        isTicked: true,
      },
    ],
    privacyUrl: `https://example.com/${MARKERS.privacyLink}`,
    isDoubleOptIn: true,
  });
}

async function addConflict(team, lead) {
  const colleague = await team.addMember();
  await colleague.api.applyOperation(lead, 'lead.update', {
    fields: {nextStep: MARKERS.conflictValue},
  });
  await team.admin.api.applyOperation(lead, 'lead.update', {fields: {nextStep: MARKERS.nextStep}});
}

async function scanCard(team) {
  const {id} = await team.admin.api.createLead({
    eventId: team.event.id,
    isReviewed: false,
    cardImage: MARKER_CARD.content,
  });
  await expect
    .poll(() => readLead(team, id), RECOGNITION_TIMEOUT)
    .toMatchObject({ocrStatus: 'done', email: MARKER_CARD.fields.email});
}

async function sendMail(team, lead, expectedStatus) {
  const mailId = randomUUID();
  await team.admin.api.applyOperation(lead, 'mail.send', {
    mailId,
    templateId: team.templates[0].id,
    templateName: team.templates[0].name,
    materialIds: [],
    toEmail: lead.email,
    subject: MARKERS.mailSubject,
    body: MARKERS.mailBody,
    personalSentence: MARKERS.personalSentence,
    senderDetails: [MARKERS.senderDetail],
    hasSenderCard: true,
  });
  await expect
    .poll(
      async () => (await readLead(team, lead.id)).sentMails.find(({id}) => id === mailId).status,
    )
    .toBe(expectedStatus);
}

async function confirmAndWithdraw(stack, team, lead) {
  const mail = await createInbox(stack.inboxUrl).waitForMail(lead.email);
  const [link] = mail.text.match(/http\S+\/mail\/opt-in\/[\w.-]+/);
  expect((await fetch(link, {method: 'POST'})).status).toBe(200);
  const withdrawal = {withdrawalId: randomUUID(), purposeIds: null, signatureIds: []};
  await team.admin.api.applyOperation(lead, 'consent.withdraw', withdrawal);
}

async function forwardLead(stack, team, lead) {
  const inbox = createInbox(stack.inboxUrl);
  const {id, name, email} = await addRecipient(team, inbox, {name: 'Kim Weber'});
  await team.admin.api.applyOperation(lead, 'mail.forward', {
    mailId: randomUUID(),
    recipientId: id,
    recipientName: name,
    toEmail: email,
    message: MARKERS.forwardMessage,
  });
  await expect.poll(() => inbox.listMails(email)).toHaveLength(2);
  const response = await fetch(findLink(await inbox.waitForMail(email), 'leads'));
  expect(response.status).toBe(200);
}

async function optOut(stack, team, email) {
  const mail = await createInbox(stack.inboxUrl).waitForMail(email);
  const [link] = mail.text.match(/http\S+\/mail\/opt-out\/[\w.-]+/);
  await fetch(link, {method: 'POST'});
  expect((await team.admin.api.get('/team')).optOuts).not.toBeNull();
}

async function downloadExport(api, path, body) {
  const {id} = await api.post(path, {language: 'en', ...body});
  const getExport = () => api.get(`/exports/${id}`);
  await expect.poll(getExport, RECOGNITION_TIMEOUT).toMatchObject({status: 'done'});
  const response = await fetch((await getExport()).url);
  return Buffer.from(await response.arrayBuffer());
}

async function readFeed({apiUrl}, {admin: {api}}) {
  const {secret} = await api.post('/api-tokens', {name: 'CRM'});
  const response = await fetch(`${apiUrl}/feed`, {headers: {Authorization: `Bearer ${secret}`}});
  expect(await response.text()).toContain(MARKERS.note);
}

async function sendRefusedRequests({apiUrl}, {admin: {api, tokens}}, lead) {
  const marker = MARKERS.refusedValue;
  const invalidUpdate = createOperation('lead.update', lead.id, {fields: {email: marker}});
  const invalidUpload = {kind: 'logo', content: marker, fileName: MARKERS.fileName};
  await expect(api.sync([invalidUpdate])).rejects.toThrow('INVALID_EMAIL');
  await expect(api.uploadMedia(invalidUpload)).rejects.toMatchObject({status: 415});
  await expect(api.post('/sync', {deviceId: marker})).rejects.toMatchObject({status: 400});
  await expect(api.get(`/leads?eventId=${marker}`)).rejects.toMatchObject({status: 400});
  await expect(api.get(`/${marker}`)).rejects.toMatchObject({status: 404});
  await expect(
    api.post('/auth/login', {email: lead.email, password: marker}),
  ).rejects.toMatchObject({status: 401});

  const response = await fetch(`${apiUrl}/sync?formatVersion=2`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${tokens.accessToken}`, 'Content-Type': 'application/json'},
    body: `{"lastName": ${marker}`,
  });
  expect(response.status).toBe(400);
}

async function importVisitorList({admin, event}) {
  const {lastName, email, badgeCode} = CONTACT_MARKERS;
  const csv = `Name,Email,Barcode,Note\n${lastName},${email},${badgeCode},${MARKERS.nextStep}`;
  expect(await admin.api.importAttendees(event.id, csv)).toMatchObject({createdCount: 1});
}

/**
 * Sends every kind of contact data through the API and the job worker.
 * Returns what an admin can read back: the leads as JSON, and each export's content.
 */
export async function fillTeam(stack, team) {
  const {api} = team.admin;
  const eventId = team.event.id;
  const lead = await api.createLead({eventId, ...CONTACT_MARKERS, ...CHOICE_MARKERS});
  await addConversation(team, lead);
  await addConflict(team, lead);
  await scanCard(team);
  await importVisitorList(team);
  await sendMail(team, lead, 'sent');
  await confirmAndWithdraw(stack, team, lead);
  await forwardLead(stack, team, lead);
  await optOut(stack, team, lead.email);
  await sendMail(team, lead, 'failed');
  await readFeed(stack, team);
  await sendRefusedRequests(stack, team, lead);
  // Its job has a payload, which proves that the search covers jobs.
  await api.post('/auth/password-reset', {email: team.admin.email, language: 'en'});

  const exports = [await downloadExport(api, `/leads/${lead.id}/export`)];
  const {matches} = await api.post('/lead-search', {email: lead.email});
  exports.push(await downloadExport(api, '/contact-exports', {leadIds: matches.map(({id}) => id)}));
  for (const format of EXPORT_FORMATS) {
    exports.push(await downloadExport(api, '/exports', {eventId, format, filter: 'all'}));
  }
  await api.patch('/team', {crmSettings: applyCrmPreset(null, 'salesforce')});
  const crmRequest = {eventId, format: 'crm', scope: 'new', filter: 'all'};
  exports.push(await downloadExport(api, '/exports', crmRequest));
  return {leadsJson: JSON.stringify(await api.listLeads(eventId)), exports};
}
