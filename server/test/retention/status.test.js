import {beforeEach, describe, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {DAY_MS} from '../support/clock.js';
import {saveLead} from '../support/leads.js';
import {
  advanceDays,
  createRetentionTeam,
  getStatus,
  runJobAfterDays,
  setPeriod,
} from '../support/retention.js';

let admin, event, lead;

beforeEach(async () => {
  ({admin, event, lead} = await createRetentionTeam());
});

describe('the status', () => {
  test('counts the leads that each period would erase in 14 days', async () => {
    await advanceDays(admin, 90);
    await saveLead(admin, event);
    await advanceDays(admin, 76);

    const {periods} = await getStatus(admin);

    expect(periods.map(({leadCount}) => leadCount)).toEqual([2, 1, 0, 0, 0, 0]);
  });

  test('counts no erased lead', async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
    await advanceDays(admin, 100);

    expect((await getStatus(admin)).periods[0].leadCount).toBe(0);
  });

  test('says that a notice has yet to be delivered', async () => {
    await setPeriod(admin, 90);
    await advanceDays(admin, 100);

    expect(await getStatus(admin)).toMatchObject({isNoticeDue: true, announcedErasure: null});
  });

  test('says when the announced erasure starts', async () => {
    await setPeriod(admin, 90);
    await runJobAfterDays(admin, 100);

    const {isNoticeDue, announcedErasure} = await getStatus(admin);

    expect(isNoticeDue).toBe(false);
    expect(Date.parse(announcedErasure.startsAt)).toBe(Date.now() + 14 * DAY_MS);
  });
});
