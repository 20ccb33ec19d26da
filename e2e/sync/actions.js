import {randomUUID} from 'node:crypto';
import {getAnswerField, getEnteredValue, getFieldValue} from '@fairjot/domain';
import fc from 'fast-check';
import {FAULTS} from './startFaultProxy';

export const DEVICE_COUNT = 3;
const QUESTION_ID = randomUUID();
const EDITED_FIELDS = ['title', 'city', getAnswerField(QUESTION_ID)];
const PNG_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC',
  'base64',
);

function createFieldChange(field, value) {
  return field.startsWith('answers.')
    ? {
        op: 'answer.set',
        payload: {questionId: QUESTION_ID, questionText: 'Topic?', questionType: 'text', value},
      }
    : {op: 'lead.update', payload: {fields: {[field]: value}}};
}

// `log` records what the users were told had been saved.
const LEAD_ACTIONS = {
  /** A sync can complete between opening the form and saving it. */
  async editField({device, lead, log, field, isSlow}) {
    const displayedValue = getEnteredValue(field, getFieldValue(lead, field));
    if (isSlow) {
      await device.session.syncNow();
    }
    const value = randomUUID();
    const change = {...createFieldChange(field, value), leadId: lead.id, version: lead.version};
    await device.session.saveChanges([change]);
    log.writes.push({leadId: lead.id, field, value, displayedValue});
  },
  async addNote({device, lead, log}) {
    const payload = {noteId: randomUUID(), text: 'Wants a quote'};
    await device.session.saveChanges([{op: 'note.add', leadId: lead.id, payload}]);
    log.noteIds.push(payload.noteId);
  },
  async addFile({device, lead, log}) {
    const payload = {attachmentId: randomUUID(), kind: 'sketch'};
    const uri = device.platform.controls.createTemporaryFile(PNG_PIXEL);
    const file = {uri, mimeType: 'image/png'};
    await device.session.saveChanges([{op: 'attachment.add', leadId: lead.id, payload, file}]);
    log.mediaIds.push(payload.attachmentId);
  },
  async sendMail({device, lead, log}) {
    const mailId = randomUUID();
    const template = {templateId: randomUUID(), templateName: 'Thanks', subject: 'Hi', body: 'Hi'};
    const payload = {...template, mailId, toEmail: `${mailId}@visitor.example`, materialIds: []};
    await device.session.saveChanges([{op: 'mail.send', leadId: lead.id, payload}]);
    log.mailIds.push(mailId);
  },
};

const DEVICE_ACTIONS = {
  async createLead({device, log, eventId}) {
    const leadId = randomUUID();
    const payload = {eventId, fields: {lastName: 'Probe'}};
    await device.session.saveChanges([{op: 'lead.create', leadId, payload}]);
    log.leadIds.push(leadId);
  },
  synchronize: ({device}) => device.session.syncNow(),
  restart: ({device, writeCount}) => device.restartDuringSync(writeCount),
  addFault: ({device, fault, path}) => device.proxy.faults.push({fault, path}),
  toggleOffline({device: {proxy, platform}}) {
    proxy.isOffline = !proxy.isOffline;
    platform.controls.setConnected(!proxy.isOffline);
  },
};

const ACTION_WEIGHTS = {
  editField: 10,
  synchronize: 6,
  addFault: 7,
  toggleOffline: 2,
  restart: 2,
  addNote: 2,
  addFile: 2,
  sendMail: 1,
  createLead: 1,
};

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  leadIndex: fc.nat(1),
  field: fc.constantFrom(...EDITED_FIELDS),
  isSlow: fc.boolean(),
  writeCount: fc.integer({min: 1, max: 3}),
  fault: fc.constantFrom(...FAULTS),
  path: fc.constantFrom('/sync', '/sync', '/sync', '/media', '/leads', '/auth/refresh'),
});

/** The seed fixes the actions. Their timing against the background sync varies between runs. */
export function generateActions(seed) {
  return fc.sample(actionArbitrary, {seed, numRuns: 40, unbiased: true});
}

export function runAction(action, {devices, log, eventId}) {
  const device = devices[action.deviceIndex];
  const leads = device.getLeads();
  const lead = leads[action.leadIndex % leads.length];
  const runHandler = DEVICE_ACTIONS[action.name] ?? LEAD_ACTIONS[action.name];
  return runHandler({...action, device, lead, log, eventId});
}
