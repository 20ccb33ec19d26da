import {createLead} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Media} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createLeadOperation,
  createMailOperation,
  createMergeOperation,
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
  reloadLead,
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

test('returns the tombstone and the survivor with the picked value', async () => {
  const {leads} = await pushMerge(member, survivor, source, ['city']);

  expect(leads).toMatchObject([
    {id: source.id, erased: true, mergedIntoId: survivor.id, version: 2},
    {id: survivor.id, city: 'Köln', earlierValues: [{field: 'city', value: 'Bonn'}]},
  ]);
});

test('keeps the value that a refused merge would have replaced, despite the next edit', async () => {
  const merge = createMergeOperation(source, survivor, ['city']);
  const edit = createOperation('lead.update', source.id, {fields: {city: 'Ulm'}}, {version: 1});

  await pushOperations(member, [merge, edit]);

  expect(await reloadLead(admin, source)).toMatchObject({
    city: 'Ulm',
    earlierValues: [{field: 'city', value: 'Köln', reason: 'merge'}],
  });
});

test('leaves one lead when two merges run in opposite directions', async () => {
  await Promise.all([pushMerge(member, survivor, source), pushMerge(admin, source, survivor)]);

  const leads = [await reloadLead(admin, survivor), await reloadLead(admin, source)];
  expect(leads.filter(lead => !lead.erased)).toHaveLength(1);
});

test('merges a lead that the same batch creates', async () => {
  const creation = createLeadOperation(event, {lastName: 'Probe', title: 'Buyer'});
  const merge = createMergeOperation(survivor, createLead({id: creation.leadId}));

  await pushOperations(member, [creation, merge]);

  expect((await reloadLead(admin, survivor)).title).toBe('Buyer');
});

test('keeps the source when the survivor has been erased', async () => {
  await requestAs(admin).post(`/leads/${survivor.id}/erasure`).expect(200);

  await pushMerge(member, survivor, source);

  expect((await reloadLead(admin, source)).city).toBe('Köln');
});

test('deletes the file of an attachment that the same batch deletes first', async () => {
  const attachmentId = await addPhoto(member, source);
  const deletion = createOperation('attachment.delete', source.id, {attachmentId});

  await pushOperations(member, [deletion, createMergeOperation(survivor, source)]);
  await runQueuedJobs(taskList);

  expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
});

test('moves media rows to the end of a chain of merges in one batch', async () => {
  const photoId = await addPhoto(member, source);
  const finalLead = await saveLead(admin, event);

  await pushOperations(admin, [
    createMergeOperation(survivor, source),
    createMergeOperation(finalLead, survivor),
  ]);

  expect(await Media.findOne({where: {id: photoId}})).toMatchObject({leadId: finalLead.id});
});

test("moves the source's media rows and keeps their files", async () => {
  const photoId = await addPhoto(member, source);

  await pushMerge(member, survivor, source);
  await runQueuedJobs(taskList);

  expect(await Media.findOne({where: {id: photoId}})).toMatchObject({leadId: survivor.id});
  expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
});

test('moves a queued mail to the survivor', async () => {
  const mail = createMailOperation(source.id);
  await pushOperations(member, [mail]);

  await pushMerge(member, survivor, source);

  expect((await reloadLead(admin, survivor)).sentMails).toMatchObject([
    {id: mail.payload.mailId, status: 'queued'},
  ]);
});

describe('is refused', () => {
  test('for a member who may not delete the source', async () => {
    const {results} = await pushMerge(member, source, survivor);

    expect(results).toMatchObject([{status: 'rejected', code: 'FORBIDDEN'}]);
  });

  test('for leads of different events', async () => {
    const otherLead = await saveLead(admin, await createEvent(team));

    const {results} = await pushMerge(admin, survivor, otherLead);

    expect(results).toMatchObject([{code: 'VALIDATION_FAILED', field: 'survivorId'}]);
  });

  test("into another team's lead, which it does not return", async () => {
    const otherTeam = await createTeam();
    const otherTeamLead = await saveLead(otherTeam.admin, otherTeam.event);

    const response = await pushMerge(admin, otherTeamLead, source);

    expect(response).toMatchObject({results: [{code: 'LEAD_NOT_FOUND'}], leads: [{id: source.id}]});
  });

  test("for another team's lead as the source", async () => {
    const otherTeam = await createTeam();
    const otherTeamLead = await saveLead(otherTeam.admin, otherTeam.event);

    const {results} = await pushMerge(admin, survivor, otherTeamLead);

    expect(results).toMatchObject([{code: 'LEAD_NOT_FOUND'}]);
  });
});

describe('after the merge', () => {
  test('a late note is applied to the survivor, which is returned with the tombstone', async () => {
    await pushMerge(member, survivor, source);

    const {leads} = await pushOperations(member, [createNoteOperation(source.id, 'Late')]);

    expect(leads).toMatchObject([{id: source.id, erased: true}, {id: survivor.id}]);
    expect(leads[1].notes.at(-1).text).toBe('Late');
  });

  test('a late note follows a chain of merges', async () => {
    const finalLead = await saveLead(admin, event);
    await pushMerge(admin, survivor, source);
    await pushMerge(admin, finalLead, survivor);

    await pushOperations(member, [createNoteOperation(source.id, 'Late')]);

    expect((await reloadLead(admin, finalLead)).notes.at(-1).text).toBe('Late');
  });

  test("a late edit keeps the survivor's value as a conflict", async () => {
    await pushMerge(member, survivor, source);
    const update = createOperation('lead.update', source.id, {fields: {city: 'Ulm'}}, {version: 9});

    const {results} = await pushOperations(member, [update]);

    expect(results).toMatchObject([{status: 'conflict', serverValues: {city: 'Bonn'}}]);
  });

  test('a late deletion of the duplicate leaves the survivor', async () => {
    await pushMerge(admin, survivor, source);

    await pushOperations(admin, [createOperation('lead.delete', source.id)]);

    expect((await reloadLead(admin, survivor)).deleted).toBe(false);
  });

  test('a replay of an earlier edit changes nothing', async () => {
    const update = createOperation('lead.update', source.id, {fields: {city: 'Ulm'}});
    await pushOperations(member, [update]);
    await pushMerge(member, survivor, source);

    await pushOperations(member, [update]);

    expect((await reloadLead(admin, survivor)).city).toBe('Bonn');
  });

  test('a late upload is attached to the survivor', async () => {
    const upload = await addAttachment(member, source);
    await pushMerge(member, survivor, source);

    await uploadMedia(member, upload).expect(200);

    expect((await reloadLead(admin, survivor)).uploadedMediaIds).toEqual([upload.id]);
  });

  test('an erasure of the duplicate is refused, since its data lives on', async () => {
    await pushMerge(member, survivor, source);

    const response = await requestAs(admin).post(`/leads/${source.id}/erasure`);

    expect(response.body.error.code).toBe('LEAD_MERGED');
  });
});
