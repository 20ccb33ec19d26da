import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  advanceDays,
  createRetentionTeam,
  isErased,
  runJobAfterDays,
  setPeriod,
} from '../support/retention.js';
import {markRestored, postCopies} from '../support/restores.js';

let team, admin, lead;

beforeEach(async () => {
  ({team, admin, lead} = await createRetentionTeam());
});

describe('after a backup restore', () => {
  beforeEach(() => setPeriod(admin, 90));

  test('a notice from the backup is void', async () => {
    await runJobAfterDays(admin, 100);
    await markRestored(team, [admin]);

    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('a lead that the backup lacks counts from its new receipt', async () => {
    const lostLead = {...lead, id: randomUUID()};
    await advanceDays(admin, 100);
    await markRestored(team, [admin]);
    await postCopies(admin, [lostLead]).expect(200);

    await runJobAfterDays(admin, 0);
    await runJobAfterDays(admin, 14);

    expect([await isErased(admin, lead), await isErased(admin, lostLead)]).toEqual([true, false]);
  });

  test('a newer copy of a stored lead does not restart its period', async () => {
    await advanceDays(admin, 100);
    await markRestored(team, [admin]);
    await postCopies(admin, [{...lead, version: 2, favorite: true}]).expect(200);

    await runJobAfterDays(admin, 0);
    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(true);
  });
});
