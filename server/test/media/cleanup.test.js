import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Material} from '../../src/models/index.js';
import {
  scheduleMediaDeletion,
  scheduleTeamFileDeletion,
} from '../../src/services/media/mediaDeletion.js';
import {getTeamDirectory, writeMediaFiles} from '../../src/services/media/mediaFiles.js';
import {advanceClock, HOUR_MS} from '../support/clock.js';
import {createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {createOperation, pushOperations, saveLead} from '../support/leads.js';
import {addPhoto, countMedia, PDF, scanCard, uploadMedia} from '../support/media.js';

const NO_MEDIA = {rowCount: 0, fileCount: 0};
const ONE_IMAGE = {rowCount: 1, fileCount: 2};

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

async function countMediaAfterJobs() {
  await runQueuedJobs(taskList);
  return countMedia(team);
}

describe("a lead's file", () => {
  test('is deleted with its attachment', async () => {
    const lead = await saveLead(admin, event);
    const attachmentId = await addPhoto(admin, lead);

    await pushOperations(admin, [createOperation('attachment.delete', lead.id, {attachmentId})]);

    expect(await countMediaAfterJobs()).toEqual(NO_MEDIA);
  });

  test('stays when the card is retaken', async () => {
    const lead = await scanCard(admin, event);

    await pushOperations(admin, [
      createOperation('cardImage.set', lead.id, {cardImageId: randomUUID()}),
    ]);

    expect(await countMediaAfterJobs()).toEqual(ONE_IMAGE);
  });

  test('survives when another lead adds and deletes a record with its id', async () => {
    const attachmentId = await addPhoto(admin, await saveLead(admin, event));
    const {id} = await saveLead(admin, event);
    await pushOperations(admin, [
      createOperation('attachment.add', id, {attachmentId, kind: 'photo'}),
    ]);

    await pushOperations(admin, [createOperation('attachment.delete', id, {attachmentId})]);

    expect(await countMediaAfterJobs()).toEqual(ONE_IMAGE);
  });
});

describe('team media', () => {
  async function uploadLogo() {
    return (await uploadMedia(admin, {kind: 'logo'}).expect(200)).body.id;
  }

  test('is kept right after its upload, before anything references it', async () => {
    await uploadLogo();

    await taskList.deleteUnreferencedMedia();

    expect(await countMediaAfterJobs()).toEqual(ONE_IMAGE);
  });

  test('is deleted when nothing references it a day after its upload', async () => {
    advanceClock(-25 * HOUR_MS);
    await uploadLogo();
    vi.useRealTimers();

    await taskList.deleteUnreferencedMedia();

    expect(await countMediaAfterJobs()).toEqual(NO_MEDIA);
  });

  test('is deleted when its scheduled time has come', async () => {
    await scheduleMediaDeletion(team.id, [await uploadLogo()]);

    expect(await countMediaAfterJobs()).toEqual(NO_MEDIA);
  });

  test('is kept until its scheduled time', async () => {
    const deleteAt = new Date(Date.now() + HOUR_MS);
    await scheduleMediaDeletion(team.id, [await uploadLogo()], {deleteAt});

    await taskList.deleteUnreferencedMedia();

    expect(await countMediaAfterJobs()).toEqual(ONE_IMAGE);
  });

  test.each(['logoId', 'startImageId'])("is kept while it is the team's %s", async property => {
    const mediaId = await uploadLogo();
    await team.update({[property]: mediaId});

    await scheduleMediaDeletion(team.id, [mediaId]);

    expect(await countMediaAfterJobs()).toEqual(ONE_IMAGE);
  });

  test('is kept while a material references it', async () => {
    const {body} = await uploadMedia(admin, {kind: 'document', content: PDF}).expect(200);
    await Material.create({teamId: team.id, kind: 'document', title: 'Prices', mediaId: body.id});

    await scheduleMediaDeletion(team.id, [body.id]);

    expect(await countMediaAfterJobs()).toEqual({rowCount: 1, fileCount: 1});
  });
});

describe('a file without a row', () => {
  beforeEach(async () => {
    await scanCard(admin, event);
    await writeMediaFiles(team.id, randomUUID(), {original: PDF});
  });

  test('is deleted after an hour, and stored files stay', async () => {
    advanceClock(2 * HOUR_MS);

    await taskList.deleteOrphanedFiles();

    expect(await countMedia(team)).toEqual(ONE_IMAGE);
  });

  test('is kept while its upload can still commit', async () => {
    await taskList.deleteOrphanedFiles();

    expect((await countMedia(team)).fileCount).toBe(3);
  });
});

test("scheduleTeamFileDeletion removes the team's directory", async () => {
  await scanCard(admin, event);

  await scheduleTeamFileDeletion(team.id);
  await runQueuedJobs(taskList);

  expect(existsSync(getTeamDirectory(team.id))).toBe(false);
});
