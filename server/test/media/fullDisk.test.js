import {open, statfs} from 'node:fs/promises';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {requestAnonymously} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {countMedia, uploadMedia} from '../support/media.js';

vi.mock('node:fs/promises', async importOriginal => {
  const original = await importOriginal();
  return {...original, open: vi.fn(original.open), statfs: vi.fn(original.statfs)};
});

const {open: openFile} = await vi.importActual('node:fs/promises');

async function openOnFullDisk(...parameters) {
  const file = await openFile(...parameters);
  file.writeFile = async content => {
    await file.write(content.subarray(0, 100));
    throw Object.assign(new Error('no space left on device'), {code: 'ENOSPC'});
  };
  return file;
}

describe('an upload that fills the disk', () => {
  let team, admin;

  beforeEach(async () => {
    ({team, admin} = await createTeam());
    vi.mocked(open).mockImplementation((filePath, ...options) =>
      (filePath.endsWith('.thumbnail') ? openOnFullDisk : openFile)(filePath, ...options),
    );
  });

  test('answers DISK_FULL', async () => {
    const response = await uploadMedia(admin, {kind: 'logo'}).expect(507);

    expect(response.body.error.code).toBe('DISK_FULL');
  });

  test('leaves no file', async () => {
    await uploadMedia(admin, {kind: 'logo'});

    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });
});

test.each([
  ['no room for an upload', {bavail: 100, files: 1000, ffree: 500}, 507],
  ['no free inode', {bavail: 1e6, files: 1000, ffree: 0}, 507],
  ['room and no inode limit', {bavail: 1e6, files: 0, ffree: 0}, 200],
])('/health reports a disk with %s', async (_state, statistics, expectedStatus) => {
  vi.mocked(statfs).mockResolvedValueOnce({bsize: 4096, ...statistics});

  expect((await requestAnonymously().get('/health')).status).toBe(expectedStatus);
});

test('/server identifies a Fairjot server whose disk is full', async () => {
  vi.mocked(statfs).mockResolvedValueOnce({bsize: 4096, bavail: 0, files: 1000, ffree: 0});

  const response = await requestAnonymously({}).get('/server').expect(200);

  expect(response.body).toEqual({product: 'fairjot', formatVersion: 2});
});
