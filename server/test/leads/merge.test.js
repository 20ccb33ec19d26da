import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Media} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createMailOperation,
  createNoteOperation,
  createOperation,
  pushOperations,
  reloadLead,
  requestMerge,
  saveLead,
} from '../support/leads.js';
import {addAttachment, addPhoto, countMedia, uploadMedia} from '../support/media.js';

let team, admin, member, event, survivor, source;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
  survivor = await saveLead(admin, event, {lastName: 'Probe', city: 'Bonn'});
  source = await saveLead(member, event, {lastName: 'Probe', city: 'Köln'});
});

test('returns the survivor with the picked value, then the tombstone', async () => {
  const response = await requestMerge(member, survivor, source, ['city']);

  expect(response.body.leads).toMatchObject([
    {id: survivor.id, city: 'Köln', notes: [{discardedValues: [{field: 'city', value: 'Bonn'}]}]},
    {id: source.id, erased: true, mergedIntoId: survivor.id, version: 2},
  ]);
});

test('changes nothing on a retry', async () => {
  const firstResponse = await requestMerge(member, survivor, source).expect(200);

  const secondResponse = await requestMerge(member, survivor, source);

  expect(secondResponse.body).toEqual(firstResponse.body);
});

test('leaves one lead when two merges run in opposite directions', async () => {
  await Promise.all([
    requestMerge(admin, survivor, source).expect(200),
    requestMerge(admin, source, survivor).expect(200),
  ]);

  const leads = [await reloadLead(admin, survivor), await reloadLead(admin, source)];
  expect(leads.filter(lead => !lead.erased)).toHaveLength(1);
});

test("moves the source's media rows and keeps their files", async () => {
  const photoId = await addPhoto(member, source);

  await requestMerge(member, survivor, source).expect(200);
  await runQueuedJobs(taskList);

  expect(await Media.findOne({where: {id: photoId}})).toMatchObject({leadId: survivor.id});
  expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
});

test('moves a queued mail to the survivor', async () => {
  const mail = createMailOperation(source.id);
  await pushOperations(member, [mail]);

  const response = await requestMerge(member, survivor, source);

  expect(response.body.leads[0].sentMails).toMatchObject([
    {id: mail.payload.mailId, status: 'queued'},
  ]);
});

describe('is refused', () => {
  test('for a member who may not delete the source', async () => {
    const response = await requestMerge(member, source, survivor);

    expect(response.status).toBe(403);
  });

  test('for leads of different events', async () => {
    const otherLead = await saveLead(admin, await createEvent(team));

    const response = await requestMerge(admin, survivor, otherLead);

    expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'sourceLeadId'});
  });

  test('for a lead and itself', async () => {
    const response = await requestMerge(admin, survivor, survivor);

    expect(response.status).toBe(400);
  });

  test("for another team's lead", async () => {
    const otherTeam = await createTeam();
    const otherTeamLead = await saveLead(otherTeam.admin, otherTeam.event);

    const response = await requestMerge(admin, survivor, otherTeamLead);

    expect(response.status).toBe(404);
  });

  test('into a deleted lead', async () => {
    await pushOperations(admin, [createOperation('lead.delete', survivor.id)]);

    const response = await requestMerge(admin, survivor, source);

    expect(response.body.error.code).toBe('LEAD_DELETED');
  });

  test('into an erased lead', async () => {
    await requestAs(admin).post(`/leads/${survivor.id}/erasure`).expect(200);

    const response = await requestMerge(admin, survivor, source);

    expect(response.body.error.code).toBe('LEAD_ERASED');
  });
});

describe('after the merge', () => {
  test('a late note is applied to the survivor, which is returned with the tombstone', async () => {
    await requestMerge(member, survivor, source).expect(200);

    const {leads} = await pushOperations(member, [createNoteOperation(source.id, 'Late')]);

    expect(leads).toMatchObject([{id: source.id, erased: true}, {id: survivor.id}]);
    expect(leads[1].notes.at(-1).text).toBe('Late');
  });

  test('a late note follows a chain of merges', async () => {
    const finalLead = await saveLead(admin, event);
    await requestMerge(admin, survivor, source).expect(200);
    await requestMerge(admin, finalLead, survivor).expect(200);

    await pushOperations(member, [createNoteOperation(source.id, 'Late')]);

    expect((await reloadLead(admin, finalLead)).notes.at(-1).text).toBe('Late');
  });

  test("a late edit keeps the survivor's value in a conflict note", async () => {
    await requestMerge(member, survivor, source).expect(200);
    const update = createOperation('lead.update', source.id, {fields: {city: 'Ulm'}}, {version: 9});

    const {results} = await pushOperations(member, [update]);

    expect(results).toMatchObject([{status: 'conflict', serverValues: {city: 'Bonn'}}]);
  });

  test('a late deletion of the duplicate leaves the survivor', async () => {
    await requestMerge(admin, survivor, source).expect(200);

    await pushOperations(admin, [createOperation('lead.delete', source.id)]);

    expect((await reloadLead(admin, survivor)).deleted).toBe(false);
  });

  test('a replay of an earlier edit changes nothing', async () => {
    const update = createOperation('lead.update', source.id, {fields: {city: 'Ulm'}});
    await pushOperations(member, [update]);
    await requestMerge(member, survivor, source).expect(200);

    await pushOperations(member, [update]);

    expect((await reloadLead(admin, survivor)).city).toBe('Bonn');
  });

  test('a late upload is attached to the survivor', async () => {
    const upload = await addAttachment(member, source);
    await requestMerge(member, survivor, source).expect(200);

    await uploadMedia(member, upload).expect(200);

    expect((await reloadLead(admin, survivor)).uploadedMediaIds).toEqual([upload.id]);
  });

  test('an erasure of the duplicate is refused, since its data lives on', async () => {
    await requestMerge(member, survivor, source).expect(200);

    const response = await requestAs(admin).post(`/leads/${source.id}/erasure`);

    expect(response.body.error.code).toBe('LEAD_MERGED');
  });
});
