import {randomUUID} from 'node:crypto';
import {createMergeChange, expandLead} from '@fairjot/domain';
import {expect} from 'vitest';
import {findLead} from '../../src/services/leads/leadReader.js';
import {requestAs} from './api.js';

export function createOperation(op, leadId, payload = {}, attributes = {}) {
  const createdAt = new Date().toISOString();
  return {id: randomUUID(), op, leadId, version: 0, createdAt, payload, ...attributes};
}

export function createLeadOperation(event, fields = {lastName: 'Probe'}, payload = {}) {
  return createOperation('lead.create', randomUUID(), {eventId: event.id, fields, ...payload});
}

export function createNoteOperation(leadId, text = 'Asks for a quote') {
  return createOperation('note.add', leadId, {noteId: randomUUID(), text});
}

export function createMailOperation(leadId, payload = {}) {
  return createOperation('mail.send', leadId, {
    mailId: randomUUID(),
    templateId: randomUUID(),
    templateName: 'Thank you',
    materialIds: [],
    toEmail: 'alex@probe.example',
    subject: 'Thank you',
    body: 'Hello Alex',
    ...payload,
  });
}

function expandLeads(body) {
  return {...body, leads: body.leads.map(expandLead)};
}

/** Posts a batch from the member's device and returns the response body, with whole leads. */
export async function pushOperations(member, items, deviceId = member.id) {
  const response = await requestAs(member).post('/sync').send({deviceId, items});
  expect(response.status, JSON.stringify(response.body)).toBe(200);
  return expandLeads(response.body);
}

/** Creates a lead through POST /sync and returns it. */
export async function saveLead(member, event, fields, payload) {
  const {leads} = await pushOperations(member, [createLeadOperation(event, fields, payload)]);
  return leads[0];
}

export async function pullLeads(member, event, since) {
  const response = await requestAs(member).get('/leads').query({eventId: event.id, since});
  expect(response.status).toBe(200);
  return expandLeads(response.body);
}

export function reloadLead(member, lead) {
  return findLead(member.teamId, lead.id);
}

export function createMergeOperation(survivor, source, sourceFields = []) {
  const {op, leadId, payload, version} = createMergeChange(survivor, source, sourceFields);
  return createOperation(op, leadId, payload, {version});
}

export function pushMerge(member, survivor, source, sourceFields) {
  return pushOperations(member, [createMergeOperation(survivor, source, sourceFields)]);
}

export function createUpdate(lead, fields) {
  return createOperation('lead.update', lead.id, {fields}, {version: lead.version});
}

export async function pushOperation(sender, operation) {
  const {results} = await pushOperations(sender, [operation]);
  return results[0];
}
