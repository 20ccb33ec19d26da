import {beforeEach, describe, expect, test} from 'vitest';
import {Member} from '../../src/models/index.js';
import {DAY_MS, HOUR_MS} from '../support/clock.js';
import {createMember} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {createSmtpError} from '../support/mail.js';
import {
  advanceDays,
  createRetentionTeam,
  isErased,
  runJobAfterDays,
  setPeriod,
} from '../support/retention.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event, lead} = await createRetentionTeam());
});

describe('the notice', () => {
  beforeEach(() => setPeriod(admin, 90));

  test('goes to the admins with a confirmed address', async () => {
    const secondAdmin = await createMember(team, {role: 'admin'});
    await createMember(team, {role: 'admin', isEmailConfirmed: false});
    await createMember(team);

    await runJobAfterDays(admin, 76);

    const addresses = smtpListener.messages.flatMap(({to}) => to.value.map(item => item.address));
    expect(addresses.sort()).toEqual([admin.email, secondAdmin.email].sort());
  });

  test.each([
    ['en', /period of 90 days[^]*Leads: 1\n/],
    ['de', /Aufbewahrungsfrist von 90 Tagen[^]*Leads: 1\n/],
  ])('names the period and the count in the language %s', async (language, expectedPattern) => {
    await team.update({language});

    await runJobAfterDays(admin, 76);

    expect(smtpListener.messages[0].text).toMatch(expectedPattern);
  });

  test('is not sent more than 14 days ahead', async () => {
    await runJobAfterDays(admin, 75);

    expect(smtpListener.messages).toEqual([]);
  });

  test('is sent once for the leads of one month', async () => {
    await advanceDays(admin, 3);
    await saveLead(admin, event);

    await runJobAfterDays(admin, 73);
    await runJobAfterDays(admin, 5);

    expect(smtpListener.messages).toHaveLength(1);
  });

  test('precedes the erasure of an overdue lead by a full 14 days', async () => {
    await runJobAfterDays(admin, 200);

    await runJobAfterDays(admin, 14 - HOUR_MS / DAY_MS);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('permits no erasure of a lead that it does not cover', async () => {
    await advanceDays(admin, 40);
    const laterLead = await saveLead(admin, event);
    await runJobAfterDays(admin, 36);

    await runJobAfterDays(admin, 100);

    expect([await isErased(admin, lead), await isErased(admin, laterLead)]).toEqual([true, false]);
  });

  test.each([451, 550])('does not count when SMTP answers %s', async responseCode => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(responseCode));

    await runJobAfterDays(admin, 100);
    await runJobAfterDays(admin, 15);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('counts from the attempt that succeeds', async () => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(451));
    await runJobAfterDays(admin, 100);
    smtpListener.reset();

    await runJobAfterDays(admin, 10);
    await runJobAfterDays(admin, 13);

    expect([smtpListener.messages.length, await isErased(admin, lead)]).toEqual([1, false]);
  });

  test('is missing while no admin has a confirmed address', async () => {
    await Member.update({isEmailConfirmed: false}, {where: {id: admin.id}});

    await runJobAfterDays(admin, 100);
    await runJobAfterDays(admin, 15);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('is sent anew when the period is shortened', async () => {
    await setPeriod(admin, 180);
    await runJobAfterDays(admin, 166);
    await advanceDays(admin, 13);

    await setPeriod(admin, 90);
    await runJobAfterDays(admin, 0);
    await runJobAfterDays(admin, 13);

    expect([smtpListener.messages.length, await isErased(admin, lead)]).toEqual([2, false]);
  });

  test('is void after the period was switched off and on again', async () => {
    await runJobAfterDays(admin, 100);
    await setPeriod(admin, null);
    await advanceDays(admin, 100);

    await setPeriod(admin, 90);
    await runJobAfterDays(admin, 0);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('stays valid when the same period is saved again', async () => {
    await runJobAfterDays(admin, 100);

    await setPeriod(admin, 90);
    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(true);
  });

  test('does not count for a period that was saved while it was on its way', async () => {
    await setPeriod(admin, 180);
    smtpListener.onMessage = async () => void (await setPeriod(admin, 90));
    await runJobAfterDays(admin, 200);
    smtpListener.reset();

    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(false);
  });
});
