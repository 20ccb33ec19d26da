import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {taskList} from '../../src/jobs/maintenance.js';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {countMedia, JPEG, PDF, uploadMedia} from '../support/media.js';

const NO_MEDIA = {rowCount: 0, fileCount: 0};

async function uploadTeamFile(admin, kind) {
  const {body} = await uploadMedia(admin, {kind, content: kind === 'document' ? PDF : JPEG}).expect(
    200,
  );
  return body.id;
}

describe.each([
  ['logoId', 'logo'],
  ['startImageId', 'startImage'],
])('%s', (field, kind) => {
  function setImage(admin, mediaId) {
    return requestAs(admin)
      .patch('/team')
      .send({[field]: mediaId});
  }

  test('deletes the file of a removed image', async () => {
    const {team, admin} = await createTeam();
    await setImage(admin, await uploadTeamFile(admin, kind)).expect(200);

    await setImage(admin, null);
    await runQueuedJobs(taskList);

    expect(await countMedia(team)).toEqual(NO_MEDIA);
  });

  test('keeps only the files of the replacement', async () => {
    const {team, admin} = await createTeam();
    await setImage(admin, await uploadTeamFile(admin, kind));
    const countsOfOneImage = await countMedia(team);

    await setImage(admin, await uploadTeamFile(admin, kind)).expect(200);
    await runQueuedJobs(taskList);

    expect(await countMedia(team)).toEqual(countsOfOneImage);
  });

  test("rejects another team's upload", async () => {
    const {admin} = await createTeam();
    const {admin: otherTeamAdmin} = await createTeam();

    const {body} = await setImage(admin, await uploadTeamFile(otherTeamAdmin, kind));

    expect(body.error.field).toBe(field);
  });

  test('rejects an upload of another kind', async () => {
    const {admin} = await createTeam();

    const {body} = await setImage(admin, await uploadTeamFile(admin, 'document'));

    expect(body.error.field).toBe(field);
  });
});

describe('materials', () => {
  const path = `/materials/${randomUUID()}`;

  async function addDocument(admin) {
    const document = {
      kind: 'document',
      title: 'Übersicht 2027',
      mediaId: await uploadTeamFile(admin, 'document'),
    };
    return (await requestAs(admin).put(path).send(document).expect(200)).body.materials[0];
  }

  /** Runs the cleanup as if `dayCount` days had passed. */
  async function runCleanupAfterDays(dayCount) {
    await sequelize.query(
      `UPDATE media SET created_at = created_at - $1::interval, retain_until = retain_until - $1::interval`,
      {bind: [`${dayCount} days`]},
    );
    await taskList.deleteUnreferencedMedia();
    await runQueuedJobs(taskList);
  }

  test("takes a document's size from its upload", async () => {
    const {admin} = await createTeam();

    expect(await addDocument(admin)).toMatchObject({
      title: 'Übersicht 2027',
      sizeBytes: PDF.length,
    });
  });

  test('renames a document', async () => {
    const {admin} = await createTeam();
    const renamedDocument = {...(await addDocument(admin)), title: 'Prices'};

    const {body} = await requestAs(admin).put(path).send(renamedDocument);

    expect(body.materials).toEqual([renamedDocument]);
  });

  test.each([
    [29, {rowCount: 1, fileCount: 1}],
    [31, NO_MEDIA],
  ])('has, %d days after deleting a document, %j', async (dayCount, expectedCounts) => {
    const {team, admin} = await createTeam();
    await addDocument(admin);

    await requestAs(admin).delete(path);
    await runCleanupAfterDays(dayCount);

    expect(await countMedia(team)).toEqual(expectedCounts);
  });

  test('adds the scheme to a link', async () => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .put(path)
      .send({kind: 'link', title: 'Website', url: 'WWW.Probe.example'});

    expect(body.materials[0].url).toBe('https://WWW.Probe.example');
  });

  test.each([
    ['url', {kind: 'link', url: 'javascript:alert(1)'}],
    ['url', {kind: 'link'}],
    ['mediaId', {kind: 'document'}],
    ['mediaId', {kind: 'document', mediaId: randomUUID()}],
  ])('names the invalid field %s in case %#', async (field, attributes) => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .put(path)
      .send({title: 'Prices', ...attributes});

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });
});
