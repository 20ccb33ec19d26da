import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {config} from '../../src/config/index.js';
import {taskList} from '../../src/jobs/maintenance.js';
import {Media} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {addAttachment, addPhoto, countMedia, uploadMedia} from '../support/media.js';
import {markRestored, postCopies} from '../support/restores.js';

const FILE_COUNT = 10;

let team, admin, fullLead, storedIds, nextPhoto;

beforeEach(async () => {
  let event;
  ({team, admin, event} = await createTeam());
  fullLead = await saveLead(admin, event);
  storedIds = [];
  while (storedIds.length < FILE_COUNT) {
    storedIds.push(await addPhoto(admin, fullLead));
  }
  const sizeBytes = config.teamStorageLimitBytes / FILE_COUNT;
  await Media.update({sizeBytes}, {where: {teamId: team.id}});
  nextPhoto = await addAttachment(admin, await saveLead(admin, event));
});

async function fetchIsStorageFull() {
  return (await requestAs(admin).get('/team').expect(200)).body.team.isStorageFull;
}

test('stores no file past the quota', async () => {
  const response = await uploadMedia(admin, nextPhoto).expect(507);

  expect(response.body.error.code).toBe('STORAGE_FULL');
  expect(await countMedia(team)).toEqual({rowCount: FILE_COUNT, fileCount: 2 * FILE_COUNT});
});

test("stores no recovered lead's file past the quota", async () => {
  const [leadId, id] = [randomUUID(), randomUUID()];
  const card = {cardImageId: id, ocrStatus: 'done', uploadedMediaIds: [id]};
  await markRestored(team, [admin]);
  await postCopies(admin, [{...fullLead, id: leadId, ...card}]).expect(200);

  expect((await uploadMedia(admin, {id, kind: 'card', leadId})).status).toBe(507);
});

test('reports the full storage in the team snapshot', async () => {
  await uploadMedia(admin, nextPhoto);

  expect(await fetchIsStorageFull()).toBe(true);
});

test('confirms the retry of a stored file', async () => {
  const response = await uploadMedia(admin, {id: storedIds[0], kind: 'photo', leadId: fullLead.id});

  expect(response.status).toBe(200);
});

test("accepts another team's upload", async () => {
  const otherTeam = await createTeam();

  expect((await uploadMedia(otherTeam.admin, {kind: 'logo'})).status).toBe(200);
});

test('reports free storage after an erasure', async () => {
  await uploadMedia(admin, nextPhoto).expect(507);
  await requestAs(admin).post(`/leads/${fullLead.id}/erasure`).expect(200);

  await taskList.recheckFullTeams();

  expect(await fetchIsStorageFull()).toBe(false);
});
