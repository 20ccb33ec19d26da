import {randomUUID} from 'node:crypto';
import {LIMITS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {Lead} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  createUpdate,
  pullLeads,
  pushOperation,
  pushOperations,
  saveLead,
} from '../support/leads.js';

let team, admin, member, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
});

describe('a batch', () => {
  test('creates a lead that belongs to the sender', async () => {
    const operation = createLeadOperation(event, {lastName: 'Probe', website: 'probe.example'});

    const {results, leads} = await pushOperations(member, [operation]);

    expect(results).toEqual([{id: operation.id, status: 'ok'}]);
    expect(leads).toMatchObject([
      {id: operation.leadId, ownerId: member.id, website: 'https://probe.example', version: 1},
    ]);
  });

  test('raises the version once for several operations on a lead', async () => {
    const lead = await saveLead(member, event);

    const {leads} = await pushOperations(member, [
      createNoteOperation(lead.id),
      createUpdate(lead, {favorite: true}),
    ]);

    expect(leads).toMatchObject([
      {version: 2, favorite: true, notes: [{text: 'Asks for a quote'}]},
    ]);
  });

  test.each([
    ['an invalid email', () => createLeadOperation(event, {company: 'A', email: 'a@'})],
    ['an unknown operation', () => createOperation('lead.clone', randomUUID())],
    ['an empty object', () => ({})],
    ['a malformed lead id', () => createNoteOperation('not-a-uuid')],
    ['an unknown lead', () => createNoteOperation(randomUUID())],
  ])('applies the other items around %s', async (_name, createBadItem) => {
    const items = [createLeadOperation(event), createBadItem(), createLeadOperation(event)];

    const {results} = await pushOperations(member, items);

    expect(results.map(result => result.status)).toEqual(['ok', 'rejected', 'ok']);
  });

  test('names the field and the cause of a rejection', async () => {
    const operation = createLeadOperation(event, {company: 'Probe AG', phone: 'call me'});

    expect(await pushOperation(member, operation)).toMatchObject({
      code: 'INVALID_PHONE',
      field: 'phone',
    });
  });

  test('rejects the later items of a lead whose creation was rejected', async () => {
    const creation = createLeadOperation(event, {});

    const {results} = await pushOperations(member, [
      creation,
      createNoteOperation(creation.leadId),
    ]);

    expect(results.map(result => result.code)).toEqual(['NAME_REQUIRED', 'LEAD_NOT_FOUND']);
  });

  test('writes to several events', async () => {
    const otherEvent = await createEvent(team);

    await pushOperations(member, [createLeadOperation(event), createLeadOperation(otherEvent)]);

    expect((await pullLeads(member, event)).leads).toHaveLength(1);
    expect((await pullLeads(member, otherEvent)).leads).toHaveLength(1);
  });

  test('is accepted for an archived event', async () => {
    await event.update({archived: true});

    expect(await pushOperation(member, createLeadOperation(event))).toMatchObject({status: 'ok'});
  });

  test('is refused when it exceeds the item limit', async () => {
    const items = Array.from({length: LIMITS.operationsPerBatch + 1}, () =>
      createLeadOperation(event),
    );

    const response = await requestAs(member).post('/sync').send({deviceId: 'device', items});

    expect(response.status).toBe(400);
    expect(response.body.error.field).toBe('items');
  });

  test('stores no contact data in plain text', async () => {
    const lead = await saveLead(member, event, {lastName: 'Markername'});

    const row = await Lead.findByPk(lead.id, {raw: true});

    expect(row.document.includes('Markername')).toBe(false);
  });
});

describe('a lead at the size limit', () => {
  async function fillLead() {
    const lead = await saveLead(member, event);
    const notes = Array.from({length: 60}, () => createNoteOperation(lead.id, '😀'.repeat(5000)));
    return pushOperations(member, notes);
  }

  test('refuses another note', async () => {
    const {results} = await fillLead();

    expect(results.at(-1)).toMatchObject({status: 'rejected', code: 'LEAD_TOO_LARGE'});
  });

  test('can be deleted', async () => {
    const {leads} = await fillLead();

    const result = await pushOperation(member, createOperation('lead.delete', leads[0].id));

    expect(result.status).toBe('ok');
  });
});

test('returns every kind of record in the shape of the contract', async () => {
  const {id} = await saveLead(member, event);
  const question = {questionId: randomUUID(), questionText: 'Topics?', questionType: 'multi'};
  const signature = {kind: 'signature', signerName: 'Alex', consentTextSnapshot: 'I agree.'};

  const {results} = await pushOperations(member, [
    createOperation('answer.set', id, {...question, value: ['Pumps']}),
    createOperation('rating.set', id, {criterionId: randomUUID(), criterionName: 'Fit', stars: 4}),
    createOperation('attachment.add', id, {attachmentId: randomUUID(), ...signature}),
    createOperation('lead.update', id, {fields: {dueDate: '2027-04-12', assigneeId: admin.id}}),
  ]);

  expect(results.map(result => result.status)).toEqual(['ok', 'ok', 'ok', 'ok']);
});
