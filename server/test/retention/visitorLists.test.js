import {beforeEach, describe, expect, test} from 'vitest';
import {Attendee} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {saveAttendees} from '../support/attendees.js';
import {
  advanceDays,
  createRetentionTeam,
  getStatus,
  runJobAfterDays,
  setPeriod,
} from '../support/retention.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event, lead} = await createRetentionTeam());
});

describe('a visitor list', () => {
  const countAttendees = () => Attendee.count({where: {teamId: team.id}});

  beforeEach(async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
    await saveAttendees(event, [{lastName: 'Probe'}, {lastName: 'Muster'}]);
    await setPeriod(admin, 90);
  });

  test('is counted in the status', async () => {
    await advanceDays(admin, 76);

    expect((await getStatus(admin)).periods[0]).toMatchObject({leadCount: 0, attendeeCount: 2});
  });

  test('gets a notice of its own', async () => {
    await runJobAfterDays(admin, 76);

    expect(smtpListener.messages[0].text).toContain('\n\nPeople on visitor lists: 2\n');
  });

  test('stays until 14 days after the notice', async () => {
    await runJobAfterDays(admin, 200);
    await runJobAfterDays(admin, 13);

    expect(await countAttendees()).toBe(2);
  });

  test('gets another 14 days when the period is shortened', async () => {
    await setPeriod(admin, 180);
    await runJobAfterDays(admin, 170);
    await advanceDays(admin, 9);
    await setPeriod(admin, 90);

    await runJobAfterDays(admin, 0);
    await runJobAfterDays(admin, 13);

    expect(await countAttendees()).toBe(2);
  });

  test('is erased when the period has ended', async () => {
    await runJobAfterDays(admin, 76);
    await runJobAfterDays(admin, 14);

    expect(await countAttendees()).toBe(0);
  });
});
