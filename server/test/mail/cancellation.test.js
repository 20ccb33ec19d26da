import {beforeEach, describe, expect, test} from 'vitest';
import {createTeam} from '../support/factories.js';
import {createForwardOperation, createRecipient} from '../support/forwarding.js';
import {
  createMailOperation,
  createOperation,
  pushMerge,
  pushOperations,
  saveLead,
} from '../support/leads.js';
import {queueMail, runMailJobs} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event, lead, operation, getMail;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  ({lead, operation, getMail} = await queueMail(admin, event));
});

function pushMailOperation(op) {
  return pushOperations(admin, [createOperation(op, lead.id, {mailId: operation.payload.mailId})]);
}

test('does not send a cancelled mail', async () => {
  await pushMailOperation('mail.cancel');

  await runMailJobs();

  expect(smtpListener.messages).toEqual([]);
  expect(await getMail()).toMatchObject({status: 'cancelled'});
});

test('keeps a mail as sent when its cancellation arrives too late', async () => {
  await runMailJobs();

  await pushMailOperation('mail.cancel');

  expect(await getMail()).toMatchObject({status: 'sent'});
});

test('keeps the reason of a dismissed failure', async () => {
  await pushOperations(admin, [createOperation('lead.delete', lead.id, {}, {version: 2})]);
  await runMailJobs();

  await pushMailOperation('mail.dismiss');

  expect(await getMail()).toMatchObject({error: 'LEAD_DELETED', isDismissed: true});
});

describe.each([
  ['mail', async () => createMailOperation(lead.id)],
  ['forward', async () => createForwardOperation(lead.id, await createRecipient(team))],
])('a %s that arrives after its cancellation', (_kind, createDelayedOperation) => {
  let delayedOperation;

  beforeEach(async () => {
    await pushMailOperation('mail.cancel');
    delayedOperation = await createDelayedOperation();
    const {mailId} = delayedOperation.payload;
    await pushOperations(admin, [createOperation('mail.cancel', lead.id, {mailId})]);
  });

  test('is not sent', async () => {
    await pushOperations(admin, [delayedOperation]);
    await runMailJobs();

    expect(smtpListener.messages).toEqual([]);
  });

  test('is not sent after a merge of its lead', async () => {
    await pushMerge(admin, await saveLead(admin, event), lead);

    await pushOperations(admin, [delayedOperation]);
    await runMailJobs();

    expect(smtpListener.messages).toEqual([]);
  });
});
