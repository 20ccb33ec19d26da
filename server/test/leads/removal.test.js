import {beforeEach, describe, expect, test, vi} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {requestAs} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createNoteOperation,
  createOperation,
  pullLeads,
  pushOperations,
  reloadLead,
} from '../support/leads.js';
import {addPhoto, countMedia, scanCard} from '../support/media.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  lead = await scanCard(admin, event, {fields: {lastName: 'Probe'}});
});

function requestErasure(member = admin) {
  return requestAs(member).post(`/leads/${lead.id}/erasure`);
}

describe('an erasure', () => {
  test('reaches devices as a tombstone without content', async () => {
    const {cursor} = await pullLeads(admin, event);

    await requestErasure().expect(200);

    expect((await pullLeads(admin, event, cursor)).leads).toEqual([
      {
        id: lead.id,
        eventId: event.id,
        version: lead.version + 1,
        erased: true,
        mergedIntoId: null,
        signature: expect.any(String),
      },
    ]);
  });

  test('deletes the media rows and files', async () => {
    await addPhoto(admin, lead);

    await requestErasure().expect(200);
    await runQueuedJobs(taskList);

    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });

  test('changes nothing on a retry', async () => {
    const firstResponse = await requestErasure().expect(200);

    expect((await requestErasure()).body).toEqual(firstResponse.body);
  });

  test('makes a late operation fail with LEAD_ERASED', async () => {
    await requestErasure().expect(200);

    const response = await pushOperations(admin, [createNoteOperation(lead.id)]);

    expect(response).toMatchObject({results: [{code: 'LEAD_ERASED'}], leads: [{erased: true}]});
  });

  test("answers 404 to another team's admin", async () => {
    const response = await requestErasure((await createTeam()).admin);

    expect(response.status).toBe(404);
  });
});

test('discarding an unreviewed scan keeps its card', async () => {
  await pushOperations(admin, [createOperation('lead.discard', lead.id)]);
  await runQueuedJobs(taskList);

  expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
});

describe('the purge', () => {
  beforeEach(() => pushOperations(admin, [createOperation('lead.delete', lead.id)]));

  async function purgeAfterDays(dayCount) {
    advanceClock(dayCount * DAY_MS);
    await taskList.purgeDeletedLeads();
    vi.useRealTimers();
    await runQueuedJobs(taskList);
  }

  test('erases a lead with its rows and files 30 days after its deletion', async () => {
    await purgeAfterDays(30);

    expect((await reloadLead(admin, lead)).erased).toBe(true);
    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });

  test('keeps a lead and its files on day 29', async () => {
    await purgeAfterDays(29);

    expect((await reloadLead(admin, lead)).lastName).toBe('Probe');
    expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('keeps a restored lead', async () => {
    await pushOperations(admin, [createOperation('lead.restore', lead.id)]);

    await purgeAfterDays(31);

    expect((await reloadLead(admin, lead)).lastName).toBe('Probe');
  });
});
