import {RETENTION_PERIODS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  pullLeads,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {
  advanceDays,
  createRetentionTeam,
  isErased,
  runJobAfterDays,
  setPeriod,
} from '../support/retention.js';
import {smtpListener} from '../support/smtp.js';

let admin, event, lead;

beforeEach(async () => {
  ({admin, event, lead} = await createRetentionTeam());
});

describe('the period', () => {
  test('erases nothing by default', async () => {
    await runJobAfterDays(admin, 4000);
    await runJobAfterDays(admin, 15);

    expect([await isErased(admin, lead), smtpListener.messages]).toEqual([false, []]);
  });

  test.each([...RETENTION_PERIODS, null])('can be set to %s', async retentionDays => {
    const {body} = await setPeriod(admin, retentionDays).expect(200);

    expect(body.team.retentionDays).toBe(retentionDays);
  });

  test.each([0, -90, 1])('cannot be set to %s', async retentionDays => {
    const {body} = await setPeriod(admin, retentionDays).expect(400);

    expect(body.error.field).toBe('retentionDays');
  });

  test('ends with a tombstone that devices pull', async () => {
    await setPeriod(admin, 90);

    await runJobAfterDays(admin, 76);
    await runJobAfterDays(admin, 14);

    expect((await pullLeads(admin, event)).leads).toMatchObject([{id: lead.id, erased: true}]);
  });

  test('keeps an announced lead until its own period has ended', async () => {
    await setPeriod(admin, 90);
    await advanceDays(admin, 20);
    const laterLead = await saveLead(admin, event);

    await runJobAfterDays(admin, 56);
    await runJobAfterDays(admin, 33);

    expect([await isErased(admin, lead), await isErased(admin, laterLead)]).toEqual([true, false]);
  });

  test("counts from the receipt, not from the device's time of capture", async () => {
    await setPeriod(admin, 90);
    const operation = {...createLeadOperation(event), createdAt: '2020-01-01T00:00:00.000Z'};
    await pushOperations(admin, [operation]);

    await runJobAfterDays(admin, 0);
    await runJobAfterDays(admin, 15);

    expect(await isErased(admin, {id: operation.leadId})).toBe(false);
  });

  test('is not restarted by an edit', async () => {
    await setPeriod(admin, 90);
    await runJobAfterDays(admin, 80);
    await pushOperations(admin, [createNoteOperation(lead.id)]);

    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(true);
  });

  test("leaves another team's leads", async () => {
    const other = await createTeam();
    const otherLead = await saveLead(other.admin, other.event);
    await setPeriod(admin, 90);

    await runJobAfterDays(admin, 100);
    await runJobAfterDays(admin, 14);

    expect((await reloadLead(other.admin, otherLead)).erased).toBeUndefined();
  });

  test('erases more leads than one batch holds', async () => {
    await pushOperations(
      admin,
      Array.from({length: 100}, () => createLeadOperation(event)),
    );
    await setPeriod(admin, 90);

    await runJobAfterDays(admin, 100);
    await runJobAfterDays(admin, 14);

    expect((await pullLeads(admin, event)).leads.filter(({erased}) => erased)).toHaveLength(101);
  });
});

describe('a merged lead', () => {
  let laterLead;

  beforeEach(async () => {
    await setPeriod(admin, 90);
    await advanceDays(admin, 60);
    laterLead = await saveLead(admin, event);
  });

  test('counts from the later receipt', async () => {
    await runJobAfterDays(admin, 20);
    await pushMerge(admin, lead, laterLead, []);

    await runJobAfterDays(admin, 20);

    expect(await isErased(admin, lead)).toBe(false);
  });

  test('keeps its own receipt when it absorbs an earlier lead', async () => {
    await pushMerge(admin, laterLead, lead, []);

    await runJobAfterDays(admin, 20);
    await runJobAfterDays(admin, 20);

    expect(await isErased(admin, laterLead)).toBe(false);
  });

  test('is erased when the later period has ended', async () => {
    await pushMerge(admin, lead, laterLead, []);

    await runJobAfterDays(admin, 76);
    await runJobAfterDays(admin, 14);

    expect(await isErased(admin, lead)).toBe(true);
  });
});
