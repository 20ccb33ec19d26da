import {fork} from 'node:child_process';
import {once} from 'node:events';
import {afterEach, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {taskList} from '../../src/jobs/mail.js';
import {PendingMail} from '../../src/models/index.js';
import {failPendingMails} from '../../src/services/mail/mailRecovery.js';
import {purgeDeletedLeads} from '../../src/services/leads/leadRemoval.js';
import {requestAs} from '../support/api.js';
import {advanceClock, DAY_MS, MINUTE_MS} from '../support/clock.js';
import {createTeam} from '../support/factories.js';
import {
  createOperation,
  pushOperations,
  reloadLead,
  pushMerge,
  saveLead,
} from '../support/leads.js';
import {queueMail, runMailJobs, runMailRetries} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';

let admin, event;

beforeEach(async () => {
  ({admin, event} = await createTeam());
});

afterEach(() => failPendingMails());

test('records a delivered mail as sent', async () => {
  const {getMail} = await queueMail(admin, event);

  await runMailJobs();

  expect(await getMail()).toMatchObject({
    status: 'sent',
    error: null,
    providerId: smtpListener.messages[0].messageId,
    sentAt: expect.any(String),
  });
});

describe('a mail is sent once', () => {
  test('when its operation is replayed', async () => {
    const {operation} = await queueMail(admin, event);
    await runMailJobs();

    await pushOperations(admin, [operation]);
    await runMailJobs();

    expect(smtpListener.messages).toHaveLength(1);
  });

  test('when several workers run its job', async () => {
    await queueMail(admin, event);

    await Promise.all([taskList.sendMail(), taskList.sendMail(), runMailJobs()]);

    expect(smtpListener.messages).toHaveLength(1);
  });

  test('when its lead is merged away while it is queued', async () => {
    const {lead} = await queueMail(admin, event);
    await pushMerge(admin, await saveLead(admin, event), lead);

    await runMailJobs();

    expect(smtpListener.messages).toHaveLength(1);
  });

  test('when its lead is merged away while it is sending', async () => {
    const {lead} = await queueMail(admin, event);
    const survivor = await saveLead(admin, event);
    smtpListener.onMessage = async () => {
      await pushMerge(admin, survivor, lead);
    };

    await runMailJobs();

    expect(smtpListener.messages).toHaveLength(1);
    expect((await reloadLead(admin, survivor)).sentMails).toMatchObject([{status: 'sent'}]);
  });
});

describe('delivery is uncertain, without a second mail,', () => {
  const UNCERTAIN = {status: 'failed', error: 'DELIVERY_UNCERTAIN'};

  test('when the connection drops after DATA', async () => {
    const {getMail} = await queueMail(admin, event);
    smtpListener.onMessage = () => smtpListener.dropConnections();

    await runMailJobs();
    await runMailRetries();

    expect(await getMail()).toMatchObject(UNCERTAIN);
    expect(smtpListener.messages).toHaveLength(1);
  });

  test('when the worker is killed while sending', async () => {
    const {getMail} = await queueMail(admin, event);
    const worker = fork(new URL('../../src/runJobGroup.js', import.meta.url), ['mail'], {
      execArgv: [],
    });
    onTestFinished(() => worker.kill('SIGKILL'));
    smtpListener.onMessage = async () => {
      worker.kill('SIGKILL');
      await once(worker, 'exit');
    };
    await once(worker, 'exit');

    advanceClock(4 * MINUTE_MS);
    await taskList.recoverStaleMails();
    await runMailRetries();

    expect(await getMail()).toMatchObject(UNCERTAIN);
    expect(smtpListener.messages).toHaveLength(1);
  });

  test('when it is queued in a restored backup', async () => {
    const {getMail} = await queueMail(admin, event);

    await failPendingMails();
    await runMailJobs();

    expect(await getMail()).toMatchObject(UNCERTAIN);
    expect(smtpListener.messages).toEqual([]);
  });
});

test('leaves a mail that is still sending to its worker', async () => {
  const {getMail} = await queueMail(admin, event);
  let statusAfterRecovery;
  smtpListener.onMessage = async () => {
    await taskList.recoverStaleMails();
    statusAfterRecovery = (await getMail()).status;
  };

  await runMailJobs();

  expect(statusAfterRecovery).toBe('sending');
});

test('sends a queued mail whose job was lost', async () => {
  const {getMail} = await queueMail(admin, event);
  await sequelize.query(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );

  advanceClock(4 * MINUTE_MS);
  await taskList.recoverStaleMails();
  await runMailJobs();

  expect((await getMail()).status).toBe('sent');
});

describe('a queued mail leaves no row and is not sent', () => {
  async function expectNoTrace({payload}) {
    expect(await PendingMail.count()).toBe(0);
    await runMailJobs();
    expect(smtpListener.messages).toEqual([]);
    expect(await findRowsContaining([payload.mailId])).toEqual([]);
  }

  test('after an erasure', async () => {
    const {lead, operation} = await queueMail(admin, event);

    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

    await expectNoTrace(operation);
  });

  test('after a purge', async () => {
    const {lead, operation} = await queueMail(admin, event);
    await pushOperations(admin, [createOperation('lead.delete', lead.id)]);

    advanceClock(31 * DAY_MS);
    await purgeDeletedLeads();

    await expectNoTrace(operation);
  });
});
