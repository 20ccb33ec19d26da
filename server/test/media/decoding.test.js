import sharp from 'sharp';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {runDecodeTask} from '../../src/services/media/decodeQueue.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {addAttachment, countMedia, uploadMedia} from '../support/media.js';

const ORDINARY_BYTES = 2000 * 1500 * 3;
const LARGE_BYTES = 7000 * 7000 * 8;

afterEach(() => vi.restoreAllMocks());

describe('the decode queue', () => {
  test('runs one large image at a time', async () => {
    const steps = [];
    async function decodeImage() {
      steps.push('start');
      await new Promise(setImmediate);
      steps.push('end');
    }

    await Promise.all(
      ['acme', 'globex'].map(teamId =>
        runDecodeTask({teamId, decodedBytes: LARGE_BYTES}, decodeImage),
      ),
    );

    expect(steps).toEqual(['start', 'end', 'start', 'end']);
  });

  test('runs an ordinary image beside a large one', async () => {
    const runOrdinaryTask = () =>
      runDecodeTask({teamId: 'acme', decodedBytes: ORDINARY_BYTES}, () => 'decoded');

    const result = runDecodeTask({teamId: 'acme', decodedBytes: LARGE_BYTES}, runOrdinaryTask);

    expect(await result).toBe('decoded');
  });

  test("runs another team's image before the rest of a backlog", async () => {
    const decodedTeamIds = [];

    await Promise.all(
      ['busy', 'busy', 'busy', 'other'].map(teamId =>
        runDecodeTask({teamId, decodedBytes: ORDINARY_BYTES}, () => decodedTeamIds.push(teamId)),
      ),
    );

    expect(decodedTeamIds).toEqual(['busy', 'other', 'busy', 'busy']);
  });
});

describe('an upload', () => {
  let team, admin, member, photo;

  beforeEach(async () => {
    let event;
    ({team, admin, event} = await createTeam());
    member = await createMember(team);
    photo = await addAttachment(member, await saveLead(member, event));
  });

  function removeMemberWhileDecoding() {
    vi.spyOn(sharp.prototype, 'toBuffer').mockImplementationOnce(async function () {
      await requestAs(admin).delete(`/members/${member.id}`).expect(200);
      return this.toBuffer();
    });
  }

  test.each([
    'vips_tracked: out of memory -- size == 374MB',
    'VipsJpeg: Insufficient memory (case 4)',
    'std::bad_alloc',
  ])('can be retried after "%s"', async message => {
    vi.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(new Error(message));

    expect((await uploadMedia(member, photo)).status).toBe(503);
  });

  test('gives no URL to a member who is removed meanwhile', async () => {
    removeMemberWhileDecoding();

    const response = await uploadMedia(member, photo).expect(401);

    expect(response.body.error.code).toBe('MEMBER_REMOVED');
  });

  test('stores nothing for a member who is removed meanwhile', async () => {
    removeMemberWhileDecoding();

    await uploadMedia(member, photo);

    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });
});
