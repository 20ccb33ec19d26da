import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {logger} from '../../src/config/logger.js';
import {MAX_ATTEMPT_COUNT} from '../../src/services/mail/mailQueue.js';
import {failPendingMails} from '../../src/services/mail/mailRecovery.js';
import {requestAs} from '../support/api.js';
import {createTeam, PASSWORD} from '../support/factories.js';
import {listQueuedJobs} from '../support/jobs.js';
import {createOperation, pushOperations} from '../support/leads.js';
import {
  createLink,
  createSmtpError,
  queueMail,
  runMailJobs,
  runMailRetries,
} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';

let admin, event;

beforeEach(async () => {
  ({admin, event} = await createTeam());
});

afterEach(async () => {
  vi.restoreAllMocks();
  await failPendingMails();
});

function refuseAt(hook, responseCode, message) {
  smtpListener[hook] = () => {
    throw createSmtpError(responseCode, message);
  };
}

describe.each([
  ['a 450 for the recipient', () => refuseAt('onRecipient', 450)],
  ['a 451 for the message', () => refuseAt('onMessage', 451)],
  [
    'a connection that drops before DATA',
    () => (smtpListener.onRecipient = () => smtpListener.dropConnections()),
  ],
])('after %s', (_name, simulateFailure) => {
  test('the mail waits for a retry', async () => {
    const {getMail} = await queueMail(admin, event);
    simulateFailure();

    await runMailJobs();

    expect(await getMail()).toMatchObject({status: 'queued', error: 'MAIL_SERVER_UNAVAILABLE'});
  });

  test('the retry delivers it', async () => {
    const {getMail} = await queueMail(admin, event);
    simulateFailure();
    await runMailJobs();
    smtpListener.reset();

    await runMailRetries();

    expect(await getMail()).toMatchObject({status: 'sent', error: null});
    expect(smtpListener.messages).toHaveLength(1);
  });
});

test('fails a mail after the last temporary refusal', async () => {
  const {getMail} = await queueMail(admin, event);
  refuseAt('onMessage', 451);

  for (let runIndex = 0; runIndex <= MAX_ATTEMPT_COUNT; runIndex++) {
    await runMailRetries();
  }

  expect(await getMail()).toMatchObject({status: 'failed', error: 'MAIL_SERVER_UNAVAILABLE'});
  expect(smtpListener.messages).toHaveLength(MAX_ATTEMPT_COUNT);
});

test.each([
  ['onRecipient', 550, 'RECIPIENT_REFUSED'],
  ['onMessage', 554, 'MAIL_REFUSED'],
])('fails a mail that %s refuses with %i', async (hook, responseCode, error) => {
  const {getMail} = await queueMail(admin, event);
  refuseAt(hook, responseCode);

  await runMailJobs();

  expect(await getMail()).toMatchObject({status: 'failed', error});
});

describe('no mail is sent', () => {
  test('for a lead that was deleted meanwhile', async () => {
    const {lead, getMail} = await queueMail(admin, event);
    await pushOperations(admin, [createOperation('lead.delete', lead.id)]);

    await runMailJobs();

    expect(await getMail()).toMatchObject({status: 'failed', error: 'LEAD_DELETED'});
    expect(smtpListener.messages).toEqual([]);
  });

  test('for a team that was deleted meanwhile', async () => {
    await queueMail(admin, event);
    await requestAs(admin)
      .post('/account/deletion')
      .send({password: PASSWORD, scope: 'team'})
      .expect(204);

    await runMailJobs();

    expect(smtpListener.messages).toEqual([]);
    expect((await listQueuedJobs()).filter(job => job.last_error)).toEqual([]);
  });

  test('with a material that was removed while the device was offline', async () => {
    const materialId = await createLink(admin);
    await requestAs(admin).delete(`/materials/${materialId}`).expect(200);
    const {getMail} = await queueMail(admin, event, {materialIds: [materialId]});

    await runMailJobs();

    expect(await getMail()).toMatchObject({status: 'failed', error: 'MATERIAL_REMOVED'});
    expect(smtpListener.messages).toEqual([]);
  });

  test("with another team's material", async () => {
    const materialId = await createLink((await createTeam()).admin);
    await queueMail(admin, event, {materialIds: [materialId]});

    await runMailJobs();

    expect(smtpListener.messages).toEqual([]);
  });
});

describe('contact data', () => {
  const payload = {toEmail: 'zoe@marker.example', subject: 'Marker subject', body: 'Marker body'};

  test('is in no row or job after a refusal that quotes the recipient', async () => {
    await queueMail(admin, event, payload);
    refuseAt('onRecipient', 450, `Mailbox ${payload.toEmail} is busy`);

    await runMailJobs();

    expect(await findRowsContaining(Object.values(payload))).toEqual([]);
  });

  test('is not logged after a refusal that quotes the recipient', async () => {
    const warn = vi.spyOn(logger, 'warn');
    await queueMail(admin, event, payload);
    refuseAt('onRecipient', 550, `Mailbox ${payload.toEmail} is unknown`);

    await runMailJobs();

    expect(warn).toHaveBeenCalledOnce();
    expect(JSON.stringify(warn.mock.calls)).not.toContain('marker.example');
  });
});
