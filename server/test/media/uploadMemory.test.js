import {once} from 'node:events';
import {request} from 'node:http';
import {LIMITS} from '@fairjot/domain';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {app} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {PDF, uploadMedia} from '../support/media.js';

// Four of them fill a member's budget of 64 MiB.
const STALLED_UPLOAD_BYTES = 16 * 1024 * 1024;

let team, admin, port;

beforeEach(async () => {
  ({team, admin} = await createTeam());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  port = server.address().port;
  return () => server.close();
});

/** Announces a body of `byteCount` bytes and sends none of it. */
function startStalledUpload(byteCount, member = admin) {
  const upload = request(`http://127.0.0.1:${port}/api/v1/media?formatVersion=2`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${member.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': byteCount,
    },
  });
  // Destroying the request reports a reset connection.
  upload.on('error', () => {});
  upload.flushHeaders();
  onTestFinished(() => upload.destroy());
  return upload;
}

/** Starts one upload more than the budget allows, and waits for the refusal. */
async function exhaustBudget() {
  const uploads = Array.from({length: 5}, () => startStalledUpload(STALLED_UPLOAD_BYTES));
  const [refusal] = await Promise.any(uploads.map(upload => once(upload, 'response')));
  return {uploads, refusal};
}

async function getUploadStatus(member) {
  return (await uploadMedia(member, {kind: 'document', content: PDF})).status;
}

test('refuses an oversized body before it is sent', async () => {
  const [response] = await once(startStalledUpload(2 * LIMITS.documentBytes), 'response');

  expect(response.statusCode).toBe(413);
});

test('asks a member with too many bytes in progress to retry', async () => {
  const {refusal} = await exhaustBudget();

  expect(refusal).toMatchObject({statusCode: 429, headers: {'retry-after': '5'}});
});

test("accepts a teammate's upload meanwhile", async () => {
  await exhaustBudget();

  expect(await getUploadStatus(await createMember(team, {role: 'admin'}))).toBe(200);
});

test("accepts another team's upload while a team's members ask for the whole budget", async () => {
  const members = await Promise.all(Array.from({length: 17}, () => createMember(team)));
  const {admin: otherTeamAdmin} = await createTeam();
  const uploads = members.map(member => startStalledUpload(STALLED_UPLOAD_BYTES, member));
  await Promise.any(uploads.map(upload => once(upload, 'response')));

  expect(await getUploadStatus(otherTeamAdmin)).toBe(200);
});

test('frees the budget of aborted uploads', async () => {
  const {uploads} = await exhaustBudget();

  uploads.forEach(upload => upload.destroy());

  await expect.poll(() => getUploadStatus(admin)).toBe(200);
});
