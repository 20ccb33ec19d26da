import {randomUUID} from 'node:crypto';
import {RETENTION_PERIODS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Attendee, Member, Team} from '../../src/models/index.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAs} from '../support/api.js';
import {saveAttendees} from '../support/attendees.js';
import {advanceClock, DAY_MS, HOUR_MS} from '../support/clock.js';
import {createMember, createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  pullLeads,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {createSmtpError} from '../support/mail.js';
import {markRestored, postCopies} from '../support/restores.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event, lead;

const setPeriod = retentionDays => requestAs(admin).patch('/team').send({retentionDays});
const getStatus = async () => (await requestAs(admin).get('/retention').expect(200)).body;
const isErased = async (target = lead) => Boolean((await reloadLead(admin, target)).erased);

async function advanceDays(dayCount) {
  advanceClock(dayCount * DAY_MS);
  Object.assign(admin, await createSession(admin.id));
}

async function runJobAfterDays(dayCount) {
  await advanceDays(dayCount);
  await taskList.enforceRetention();
}

beforeEach(async () => {
  // The job handles every team of the database.
  await Team.update({retentionDays: null}, {where: {}});
  ({team, admin, event} = await createTeam());
  lead = await saveLead(admin, event);
});

describe('the period', () => {
  test('erases nothing by default', async () => {
    await runJobAfterDays(4000);
    await runJobAfterDays(15);

    expect([await isErased(), smtpListener.messages]).toEqual([false, []]);
  });

  test.each([...RETENTION_PERIODS, null])('can be set to %s', async retentionDays => {
    const {body} = await setPeriod(retentionDays).expect(200);

    expect(body.team.retentionDays).toBe(retentionDays);
  });

  test.each([0, -90, 1])('cannot be set to %s', async retentionDays => {
    const {body} = await setPeriod(retentionDays).expect(400);

    expect(body.error.field).toBe('retentionDays');
  });

  test('ends with a tombstone that devices pull', async () => {
    await setPeriod(90);

    await runJobAfterDays(76);
    await runJobAfterDays(14);

    expect((await pullLeads(admin, event)).leads).toMatchObject([{id: lead.id, erased: true}]);
  });

  test('keeps an announced lead until its own period has ended', async () => {
    await setPeriod(90);
    await advanceDays(20);
    const laterLead = await saveLead(admin, event);

    await runJobAfterDays(56);
    await runJobAfterDays(33);

    expect([await isErased(), await isErased(laterLead)]).toEqual([true, false]);
  });

  test("counts from the receipt, not from the device's time of capture", async () => {
    await setPeriod(90);
    const operation = {...createLeadOperation(event), createdAt: '2020-01-01T00:00:00.000Z'};
    await pushOperations(admin, [operation]);

    await runJobAfterDays(0);
    await runJobAfterDays(15);

    expect(await isErased({id: operation.leadId})).toBe(false);
  });

  test('is not restarted by an edit', async () => {
    await setPeriod(90);
    await runJobAfterDays(80);
    await pushOperations(admin, [createNoteOperation(lead.id)]);

    await runJobAfterDays(14);

    expect(await isErased()).toBe(true);
  });

  test("leaves another team's leads", async () => {
    const other = await createTeam();
    const otherLead = await saveLead(other.admin, other.event);
    await setPeriod(90);

    await runJobAfterDays(100);
    await runJobAfterDays(14);

    expect((await reloadLead(other.admin, otherLead)).erased).toBeUndefined();
  });

  test('erases more leads than one batch holds', async () => {
    await pushOperations(
      admin,
      Array.from({length: 100}, () => createLeadOperation(event)),
    );
    await setPeriod(90);

    await runJobAfterDays(100);
    await runJobAfterDays(14);

    expect((await pullLeads(admin, event)).leads.filter(({erased}) => erased)).toHaveLength(101);
  });
});

describe('the notice', () => {
  beforeEach(() => setPeriod(90));

  test('goes to the admins with a confirmed address', async () => {
    const secondAdmin = await createMember(team, {role: 'admin'});
    await createMember(team, {role: 'admin', isEmailConfirmed: false});
    await createMember(team);

    await runJobAfterDays(76);

    const addresses = smtpListener.messages.flatMap(({to}) => to.value.map(item => item.address));
    expect(addresses.sort()).toEqual([admin.email, secondAdmin.email].sort());
  });

  test.each([
    ['en', /period of 90 days[^]*Leads: 1\n/],
    ['de', /Aufbewahrungsfrist von 90 Tagen[^]*Leads: 1\n/],
  ])('names the period and the count in the language %s', async (language, expectedPattern) => {
    await team.update({language});

    await runJobAfterDays(76);

    expect(smtpListener.messages[0].text).toMatch(expectedPattern);
  });

  test('is not sent more than 14 days ahead', async () => {
    await runJobAfterDays(75);

    expect(smtpListener.messages).toEqual([]);
  });

  test('is sent once for the leads of one month', async () => {
    await advanceDays(3);
    await saveLead(admin, event);

    await runJobAfterDays(73);
    await runJobAfterDays(5);

    expect(smtpListener.messages).toHaveLength(1);
  });

  test('precedes the erasure of an overdue lead by a full 14 days', async () => {
    await runJobAfterDays(200);

    await runJobAfterDays(14 - HOUR_MS / DAY_MS);

    expect(await isErased()).toBe(false);
  });

  test('permits no erasure of a lead that it does not cover', async () => {
    await advanceDays(40);
    const laterLead = await saveLead(admin, event);
    await runJobAfterDays(36);

    await runJobAfterDays(100);

    expect([await isErased(), await isErased(laterLead)]).toEqual([true, false]);
  });

  test.each([451, 550])('does not count when SMTP answers %s', async responseCode => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(responseCode));

    await runJobAfterDays(100);
    await runJobAfterDays(15);

    expect(await isErased()).toBe(false);
  });

  test('counts from the attempt that succeeds', async () => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(451));
    await runJobAfterDays(100);
    smtpListener.reset();

    await runJobAfterDays(10);
    await runJobAfterDays(13);

    expect([smtpListener.messages.length, await isErased()]).toEqual([1, false]);
  });

  test('is missing while no admin has a confirmed address', async () => {
    await Member.update({isEmailConfirmed: false}, {where: {id: admin.id}});

    await runJobAfterDays(100);
    await runJobAfterDays(15);

    expect(await isErased()).toBe(false);
  });

  test('is sent anew when the period is shortened', async () => {
    await setPeriod(180);
    await runJobAfterDays(166);
    await advanceDays(13);

    await setPeriod(90);
    await runJobAfterDays(0);
    await runJobAfterDays(13);

    expect([smtpListener.messages.length, await isErased()]).toEqual([2, false]);
  });

  test('is void after the period was switched off and on again', async () => {
    await runJobAfterDays(100);
    await setPeriod(null);
    await advanceDays(100);

    await setPeriod(90);
    await runJobAfterDays(0);

    expect(await isErased()).toBe(false);
  });

  test('stays valid when the same period is saved again', async () => {
    await runJobAfterDays(100);

    await setPeriod(90);
    await runJobAfterDays(14);

    expect(await isErased()).toBe(true);
  });

  test('does not count for a period that was saved while it was on its way', async () => {
    await setPeriod(180);
    smtpListener.onMessage = async () => void (await setPeriod(90));
    await runJobAfterDays(200);
    smtpListener.reset();

    await runJobAfterDays(14);

    expect(await isErased()).toBe(false);
  });
});

describe('a merged lead', () => {
  let laterLead;

  beforeEach(async () => {
    await setPeriod(90);
    await advanceDays(60);
    laterLead = await saveLead(admin, event);
  });

  test('counts from the later receipt', async () => {
    await runJobAfterDays(20);
    await pushMerge(admin, lead, laterLead, []);

    await runJobAfterDays(20);

    expect(await isErased()).toBe(false);
  });

  test('keeps its own receipt when it absorbs an earlier lead', async () => {
    await pushMerge(admin, laterLead, lead, []);

    await runJobAfterDays(20);
    await runJobAfterDays(20);

    expect(await isErased(laterLead)).toBe(false);
  });

  test('is erased when the later period has ended', async () => {
    await pushMerge(admin, lead, laterLead, []);

    await runJobAfterDays(76);
    await runJobAfterDays(14);

    expect(await isErased()).toBe(true);
  });
});

describe('a visitor list', () => {
  const countAttendees = () => Attendee.count({where: {teamId: team.id}});

  beforeEach(async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
    await saveAttendees(event, [{lastName: 'Probe'}, {lastName: 'Muster'}]);
    await setPeriod(90);
  });

  test('is counted in the status', async () => {
    await advanceDays(76);

    expect((await getStatus()).periods[0]).toMatchObject({leadCount: 0, attendeeCount: 2});
  });

  test('gets a notice of its own', async () => {
    await runJobAfterDays(76);

    expect(smtpListener.messages[0].text).toContain('\n\nPeople on visitor lists: 2\n');
  });

  test('stays until 14 days after the notice', async () => {
    await runJobAfterDays(200);
    await runJobAfterDays(13);

    expect(await countAttendees()).toBe(2);
  });

  test('is erased when the period has ended', async () => {
    await runJobAfterDays(76);
    await runJobAfterDays(14);

    expect(await countAttendees()).toBe(0);
  });
});

describe('after a backup restore', () => {
  beforeEach(() => setPeriod(90));

  test('a notice from the backup is void', async () => {
    await runJobAfterDays(100);
    await markRestored(team, [admin]);

    await runJobAfterDays(14);

    expect(await isErased()).toBe(false);
  });

  test('a lead that the backup lacks counts from its new receipt', async () => {
    const lostLead = {...lead, id: randomUUID()};
    await advanceDays(100);
    await markRestored(team, [admin]);
    await postCopies(admin, [lostLead]).expect(200);

    await runJobAfterDays(0);
    await runJobAfterDays(14);

    expect([await isErased(), await isErased(lostLead)]).toEqual([true, false]);
  });

  test('a newer copy of a stored lead does not restart its period', async () => {
    await advanceDays(100);
    await markRestored(team, [admin]);
    await postCopies(admin, [{...lead, version: 2, favorite: true}]).expect(200);

    await runJobAfterDays(0);
    await runJobAfterDays(14);

    expect(await isErased()).toBe(true);
  });
});

describe('the status', () => {
  test('counts the leads that each period would erase in 14 days', async () => {
    await advanceDays(90);
    await saveLead(admin, event);
    await advanceDays(76);

    const {periods} = await getStatus();

    expect(periods.map(({leadCount}) => leadCount)).toEqual([2, 1, 0, 0, 0, 0]);
  });

  test('counts no erased lead', async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
    await advanceDays(100);

    expect((await getStatus()).periods[0].leadCount).toBe(0);
  });

  test('says that a notice has yet to be delivered', async () => {
    await setPeriod(90);
    await advanceDays(100);

    expect(await getStatus()).toMatchObject({isNoticeDue: true, announcedErasure: null});
  });

  test('says when the announced erasure starts', async () => {
    await setPeriod(90);
    await runJobAfterDays(100);

    const {isNoticeDue, announcedErasure} = await getStatus();

    expect(isNoticeDue).toBe(false);
    expect(Date.parse(announcedErasure.startsAt)).toBe(Date.now() + 14 * DAY_MS);
  });
});
