import {beforeEach, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {config} from '../../src/config/index.js';
import {taskList as accountTaskList} from '../../src/jobs/accounts.js';
import {taskList} from '../../src/jobs/mail.js';
import {Member, PendingMail} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {advanceClock, DAY_MS, HOUR_MS} from '../support/clock.js';
import {createMember, createTeam} from '../support/factories.js';
import {listQueuedJobs, runQueuedJobs} from '../support/jobs.js';
import {createSmtpError, queueMail, runMailJobs, runMailRetries} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event;

beforeEach(async () => {
  await PendingMail.destroy({where: {}});
  ({team, admin, event} = await createTeam());
  advanceClock(0);
});

/** Records that the team has sent its first `mailCount` mails today. */
function setMailCount(mailCount) {
  return sequelize.query('INSERT INTO daily_mail_counts VALUES ($1, $2, $3, $3)', {
    bind: [team.id, new Date().toISOString().slice(0, 10), mailCount],
  });
}

async function attemptMail(payload) {
  const {getMail} = await queueMail(admin, event, payload);
  await runMailJobs();
  return getMail;
}

async function runScheduledRelease() {
  await taskList.releaseWaitingMails();
  await runMailJobs();
}

describe('the daily limit', () => {
  test('makes the first mail beyond it wait', async () => {
    await setMailCount(config.dailyMailLimit - 1);
    await attemptMail();

    const getMail = await attemptMail();

    expect(smtpListener.messages).toHaveLength(1);
    expect(await getMail()).toMatchObject({status: 'queued', error: 'DAILY_LIMIT_REACHED'});
  });

  test('does not count a retry', async () => {
    await setMailCount(config.dailyMailLimit - 1);
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(450));
    const getMail = await attemptMail();
    smtpListener.reset();

    await runMailRetries();

    expect((await getMail()).status).toBe('sent');
  });

  test('sends a waiting mail on the next day', async () => {
    await setMailCount(config.dailyMailLimit);
    const getMail = await attemptMail();

    advanceClock(DAY_MS);
    await runScheduledRelease();

    expect(await getMail()).toMatchObject({status: 'sent', error: null});
  });

  test('sends a longer backlog in order, one limit a day', async () => {
    await team.update({dailyMailLimit: 1});
    for (const subject of ['First', 'Second', 'Third', 'Fourth']) {
      await attemptMail({subject});
    }

    for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
      advanceClock(DAY_MS);
      await runScheduledRelease();
    }

    expect(smtpListener.messages.map(({subject}) => subject)).toEqual(['First', 'Second', 'Third']);
  });

  test("is the team's own if it has one", async () => {
    await team.update({dailyMailLimit: 5000});
    await setMailCount(4999);

    const getMail = await attemptMail();

    expect((await getMail()).status).toBe('sent');
  });
});

describe('a team without a confirmed admin', () => {
  beforeEach(() => Member.update({isEmailConfirmed: false}, {where: {id: admin.id}}));

  test('sends 25 mails, and then makes mails wait', async () => {
    await setMailCount(24);
    await attemptMail();

    const getMail = await attemptMail();

    expect(smtpListener.messages).toHaveLength(1);
    expect(await getMail()).toMatchObject({status: 'queued', error: 'CONFIRMATION_REQUIRED'});
  });

  test.each([
    [null, 25],
    [5000, null],
  ])('with the own limit %s, is told the limit %s', async (dailyMailLimit, expectedLimit) => {
    await team.update({dailyMailLimit});

    const {body} = await requestAs(admin).get('/team').expect(200);

    expect(body.team.unconfirmedMailLimit).toBe(expectedLimit);
  });

  test('gets no further mails on the next day', async () => {
    await setMailCount(25);
    await attemptMail();

    advanceClock(DAY_MS);
    await runScheduledRelease();

    expect(smtpListener.messages).toEqual([]);
  });

  test('gets no further mails from a confirmed member', async () => {
    await createMember(team, {isEmailConfirmed: true});
    await setMailCount(25);

    await attemptMail();

    expect(smtpListener.messages).toEqual([]);
  });

  test('needs no confirmation if it has its own limit', async () => {
    await team.update({dailyMailLimit: 5000});
    await setMailCount(25);

    const getMail = await attemptMail();

    expect((await getMail()).status).toBe('sent');
  });

  test('sends the waiting mail as soon as the admin confirms the address', async () => {
    await setMailCount(25);
    const getMail = await attemptMail();
    await requestAs(admin).post('/account/email').send({email: admin.email, language: 'en'});
    await runQueuedJobs(accountTaskList);
    const [code] = smtpListener.messages[0].text.match(/\d{6}/);

    await requestAs(admin).post('/account/email/confirm').send({code}).expect(200);
    await runMailJobs();

    expect((await getMail()).status).toBe('sent');
  });

  test('starts no job for a mail that still has to wait', async () => {
    await setMailCount(25);
    await attemptMail();

    advanceClock(HOUR_MS);
    await taskList.recoverStaleMails();
    await taskList.releaseWaitingMails();

    expect(await listQueuedJobs()).toEqual([]);
  });
});
