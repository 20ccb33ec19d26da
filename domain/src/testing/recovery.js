import {randomUUID} from 'node:crypto';
import {createBaseline, EMPTY_BASELINE, recoverLead} from '../recovery/recoverLead.js';
import {ADMIN, buildOperation, commitOperation} from './factories.js';

export const hashText = text => text;
export const ANSWER = {
  questionId: randomUUID(),
  questionText: 'Need?',
  questionType: 'text',
  value: 'A',
};
export const SIGNATURE = {
  kind: 'signature',
  signerName: 'Alex Probe',
  consentTextSnapshot: 'I agree.',
};
export const MAIL = {
  mailId: randomUUID(),
  templateId: randomUUID(),
  templateName: 'Thank you',
  materialIds: [],
  toEmail: 'alex@probe.example',
  language: 'de',
  hasSenderCard: true,
  personalSentence: 'Hello',
  subject: 'Thank you',
  body: 'Hello',
};

export const commit = (lead, op, payload, context) =>
  commitOperation(lead, buildOperation(op, payload, {version: lead.version}), context);
export const edit = (lead, fields, context) => commit(lead, 'lead.update', {fields}, context);
export const addNote = (lead, text, context) =>
  commit(lead, 'note.add', {noteId: randomUUID(), text}, context);
export const listTexts = lead => lead.notes.map(note => note.text);

/** Returns a server that was restored to `backup`, which is null if it lacks the lead. */
export function restoreServer(backup) {
  const server = {
    lead: backup,
    baseline: backup ? createBaseline(backup, hashText) : EMPTY_BASELINE,
    receiveCopy(copy, context = ADMIN) {
      const result = recoverLead(server.lead, copy, server.baseline, {...context, hashText});
      const {lead, baseline} = result;
      const isChanged = lead !== server.lead;
      Object.assign(server, {
        baseline,
        lead: isChanged ? {...lead, version: lead.version + 1} : lead,
      });
      return result.isComplete;
    },
  };
  return server;
}

export const FORWARD = {
  mailId: randomUUID(),
  recipientId: randomUUID(),
  recipientName: 'Kim Vertrieb',
  toEmail: 'kim@probe.example',
  message: 'Please call',
};
