import {beforeEach, expect, test} from 'vitest';
import {createTeam} from '../support/factories.js';
import {createOperation, pushOperations} from '../support/leads.js';
import {queueMail, runMailJobs} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

let admin, lead, operation, getMail;

beforeEach(async () => {
  const created = await createTeam();
  admin = created.admin;
  ({lead, operation, getMail} = await queueMail(admin, created.event));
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
