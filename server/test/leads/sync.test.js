import {randomUUID} from 'node:crypto';
import {LIMITS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {Lead, Member} from '../../src/models/index.js';
import {writeLeads} from '../../src/services/leads/leadWriter.js';
import {syncOperations} from '../../src/services/leads/syncOperations.js';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {listQueuedJobs} from '../support/jobs.js';
import {
  createLeadOperation,
  createMailOperation,
  createNoteOperation,
  createOperation,
  pullLeads,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';

let team, admin, member, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
});

function createUpdate(lead, fields) {
  return createOperation('lead.update', lead.id, {fields}, {version: lead.version});
}

async function pushOperation(sender, operation) {
  const {results} = await pushOperations(sender, [operation]);
  return results[0];
}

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

describe('a replay after a lost response', () => {
  test('duplicates no lead, note or mail', async () => {
    const creation = createLeadOperation(event);
    const mail = createMailOperation(creation.leadId);
    const items = [creation, createNoteOperation(creation.leadId), mail];
    const firstResponse = await pushOperations(member, items);

    const secondResponse = await pushOperations(member, items);

    expect(secondResponse).toEqual(firstResponse);
    const jobs = await listQueuedJobs();
    expect(jobs.filter(job => job.task_identifier === 'sendMail')).toHaveLength(1);
  });

  test('keeps and returns the newer edit of a teammate', async () => {
    const update = createUpdate(await saveLead(member, event), {city: 'Köln'});
    const {leads} = await pushOperations(member, [update]);
    await pushOperations(admin, [createUpdate(leads[0], {city: 'Bonn'})]);

    const replayResponse = await pushOperations(member, [update]);

    expect(replayResponse.leads).toMatchObject([{city: 'Bonn', notes: [], version: 3}]);
  });

  test('applies once when it overlaps the first request', async () => {
    const items = [createLeadOperation(event)];

    await Promise.all([pushOperations(member, items), pushOperations(member, items)]);

    expect((await pullLeads(member, event)).leads).toMatchObject([{version: 1}]);
  });

  test('has no effect when the first request had none', async () => {
    const lead = await saveLead(member, event);
    const restoration = createOperation('lead.restore', lead.id);
    await pushOperations(member, [restoration]);
    await pushOperations(admin, [createOperation('lead.delete', lead.id)]);

    const {leads} = await pushOperations(member, [restoration]);

    expect(leads[0].deleted).toBe(true);
  });

  test('judges a rejected operation afresh', async () => {
    const creation = createLeadOperation(event);
    const note = createNoteOperation(creation.leadId);
    await pushOperations(member, [note]);

    const {leads} = await pushOperations(member, [creation, note]);

    expect(leads[0].notes).toHaveLength(1);
  });
});

describe('concurrent edits', () => {
  test('report the displaced value as a conflict', async () => {
    const lead = await saveLead(member, event);
    await pushOperations(admin, [createUpdate(lead, {city: 'Bonn'})]);

    const {results, leads} = await pushOperations(member, [createUpdate(lead, {city: 'Köln'})]);

    expect(results).toMatchObject([{status: 'conflict', serverValues: {city: 'Bonn'}}]);
    expect(leads).toMatchObject([{city: 'Köln', earlierValues: [{value: 'Bonn'}]}]);
  });

  test('keep the notes of every device', async () => {
    const lead = await saveLead(member, event);

    await Promise.all(
      Array.from({length: 15}, () =>
        pushOperations(member, [createNoteOperation(lead.id)], randomUUID()),
      ),
    );

    expect((await reloadLead(member, lead)).notes).toHaveLength(15);
  });

  test("return only each device's own results and leads", async () => {
    const operations = Array.from({length: 5}, () => createLeadOperation(event));

    const responses = await Promise.all(
      operations.map(operation => syncOperations(member, randomUUID(), [operation])),
    );

    expect(responses).toMatchObject(
      operations.map(({id, leadId}) => ({results: [{id, status: 'ok'}], leads: [{id: leadId}]})),
    );
  });

  test("apply each member's own permissions", async () => {
    const lead = await saveLead(admin, event);

    const responses = await Promise.all([
      syncOperations(admin, 'first', [createNoteOperation(lead.id)]),
      syncOperations(admin, 'second', [createNoteOperation(lead.id)]),
      syncOperations(member, 'third', [createOperation('lead.delete', lead.id)]),
    ]);

    expect(responses[2].results).toMatchObject([{status: 'rejected', code: 'FORBIDDEN'}]);
  });

  // Calls the writer directly, because one process runs a team's pushes one after another.
  test('do not deadlock when writes name two events in opposite orders', async () => {
    const eventIds = [event.id, (await createEvent(team)).id];

    const writes = Array.from({length: 10}, () =>
      writeLeads({teamId: team.id, leadIds: [], eventIds: [...eventIds.reverse()]}, () => {}),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(10);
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

describe("another team's id", () => {
  let otherTeam;

  beforeEach(async () => {
    otherTeam = await createTeam();
  });

  test('is refused as an event', async () => {
    const result = await pushOperation(member, createLeadOperation(otherTeam.event));

    expect(result.code).toBe('EVENT_NOT_FOUND');
  });

  test.each(['lead.create', 'lead.update', 'lead.delete'])('is refused for %s', async op => {
    const otherTeamLead = await saveLead(otherTeam.admin, otherTeam.event);
    const payload = {eventId: event.id, fields: {lastName: 'Overwritten'}};

    const response = await pushOperations(admin, [createOperation(op, otherTeamLead.id, payload)]);

    expect(response).toMatchObject({results: [{code: 'LEAD_NOT_FOUND'}], leads: []});
    expect(await reloadLead(otherTeam.admin, otherTeamLead)).toEqual(otherTeamLead);
  });

  test('is refused as an assignee', async () => {
    const update = createUpdate(await saveLead(member, event), {assigneeId: otherTeam.admin.id});

    expect(await pushOperation(member, update)).toMatchObject({code: 'MEMBER_NOT_FOUND'});
  });
});

test('accepts a removed member as an assignee, since the device may not know yet', async () => {
  const removedMember = await createMember(team, {active: false});
  const update = createUpdate(await saveLead(member, event), {assigneeId: removedMember.id});

  expect(await pushOperation(member, update)).toMatchObject({status: 'ok'});
});

test('completes a follow-up whose assignee has deleted their account', async () => {
  const assignee = await createMember(team);
  const lead = await saveLead(member, event, {lastName: 'Probe', assigneeId: assignee.id});
  await Member.destroy({where: {id: assignee.id}});
  const update = createUpdate(lead, {assigneeId: assignee.id, isFollowUpDone: true});

  expect(await pushOperation(member, update)).toMatchObject({status: 'ok'});
});

test("refuses a member's deletion of a teammate's lead", async () => {
  const deletion = createOperation('lead.delete', (await saveLead(admin, event)).id);

  expect(await pushOperation(member, deletion)).toMatchObject({code: 'FORBIDDEN'});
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
