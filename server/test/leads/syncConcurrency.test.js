import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {writeLeads} from '../../src/services/leads/leadWriter.js';
import {syncOperations} from '../../src/services/leads/syncOperations.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {listQueuedJobs} from '../support/jobs.js';
import {
  createLeadOperation,
  createMailOperation,
  createNoteOperation,
  createOperation,
  createUpdate,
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
