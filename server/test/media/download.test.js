import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {Member} from '../../src/models/index.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {addPhoto, PDF, uploadMedia} from '../support/media.js';

let admin, lead, photoId;

beforeEach(async () => {
  const fixture = await createTeam();
  admin = fixture.admin;
  lead = await saveLead(admin, fixture.event);
  photoId = await addPhoto(admin, lead);
});

function requestUrls(member, id, variant = 'original') {
  return requestAs(member)
    .post('/media/urls')
    .send({items: [{id, variant}]});
}

async function getPhotoUrl(variant) {
  return (await requestUrls(admin, photoId, variant)).body.urls[0].url;
}

test("serves a document's exact bytes at the URL of its upload", async () => {
  const {body} = await uploadMedia(admin, {kind: 'document', content: PDF});

  const response = await requestPublicUrl(body.url).responseType('blob');

  expect(response.type).toBe('application/pdf');
  expect(response.body).toEqual(PDF);
});

test.each(['original', 'thumbnail'])(
  'serves the %s of a photo without a session',
  async variant => {
    const response = await requestPublicUrl(await getPhotoUrl(variant));

    expect(response).toMatchObject({status: 200, type: 'image/jpeg'});
  },
);

test('leaves an unknown id out', async () => {
  expect((await requestUrls(admin, randomUUID())).body.urls).toEqual([]);
});

test("leaves another team's id out", async () => {
  expect((await requestUrls((await createTeam()).admin, photoId)).body.urls).toEqual([]);
});

test('gives a removed member no URL', async () => {
  await Member.update({active: false}, {where: {id: admin.id}});

  expect((await requestUrls(admin, photoId)).body.error.code).toBe('MEMBER_REMOVED');
});

test('refuses a URL after 10 minutes', async () => {
  const url = await getPhotoUrl();
  advanceClock(10 * MINUTE_MS);

  expect((await requestPublicUrl(url)).status).toBe(403);
});

test('refuses a URL whose signature was changed', async () => {
  const url = await getPhotoUrl();

  expect((await requestPublicUrl(url.slice(0, -4))).status).toBe(403);
});

test('stops serving a signed URL when its lead is erased', async () => {
  const url = await getPhotoUrl();
  await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

  expect((await requestPublicUrl(url)).status).toBe(404);
});
