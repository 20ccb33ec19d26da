import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/accounts.js';
import {MailTemplate} from '../../src/models/index.js';
import {updateMail} from '../../src/services/mail/updateMail.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {createRecipient, forwardLead} from '../support/forwarding.js';
import {listQueuedJobs, makeQueuedJobsDue, runQueuedJobs} from '../support/jobs.js';
import {
  createOperation,
  pullLeads,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {queueMail, runMailJobs} from '../support/mail.js';
import {markRestored, postCopies} from '../support/restores.js';

const BODY = 'Hello Alex,\n\nBest wishes from Sam Muster';
const BODY_WITHOUT_NAME = 'Hello Alex,\n\nBest wishes from […]';

let team, admin, event, member, lead, getMail;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team, {displayName: 'Sam Muster'});
  ({lead, getMail} = await queueMail(member, event, {body: BODY}));
  await runMailJobs();
});

function deleteAccount(caller = member, scope = 'account') {
  return requestAs(caller).post('/account/deletion').send({password: PASSWORD, scope}).expect(204);
}

async function runDelayedJobs() {
  await makeQueuedJobsDue();
  await runQueuedJobs(taskList);
}

test("sends devices the mail without a deleted account's name", async () => {
  const {cursor} = await pullLeads(admin, event);

  await deleteAccount();

  const {leads} = await pullLeads(admin, event, cursor);
  expect(leads).toMatchObject([{sentMails: [{body: BODY_WITHOUT_NAME}]}]);
});

test('removes the name from a mail that a device returns after a restore', async () => {
  const template = {teamId: team.id, name: 'Wishes', language: 'en', subject: 'Hello'};
  const body = 'Hello {{firstName}},\n\nBest wishes from {{senderName}}';
  const {id: templateId} = await MailTemplate.create({...template, body});
  const sentMails = [{...(await getMail()), id: randomUUID(), templateId}];
  const copy = {...(await reloadLead(admin, lead)), id: randomUUID(), sentMails};
  await markRestored(team, [admin, member]);
  await deleteAccount();

  await postCopies(admin, [copy]).expect(200);

  expect((await reloadLead(admin, copy)).sentMails).toMatchObject([{body: BODY_WITHOUT_NAME}]);
});

test("removes an anonymized member's name", async () => {
  await requestAs(admin).delete(`/members/${member.id}`);

  await requestAs(admin).post(`/members/${member.id}/anonymization`).expect(200);

  expect((await getMail()).body).toBe(BODY_WITHOUT_NAME);
});

test('removes a name that the member has changed since', async () => {
  await requestAs(member).patch('/account').send({displayName: 'Sam Probe'}).expect(200);

  await deleteAccount();

  expect((await getMail()).body).toBe(BODY_WITHOUT_NAME);
});

test("removes the sender's position and phone, and the name in a personal sentence", async () => {
  const personalSentence = 'Ask for Sam Muster.';
  const senderDetails = ['Head of Sales', '+49 30 1234567'];
  const body = [personalSentence, ...senderDetails].join('\n');
  ({getMail} = await queueMail(member, event, {body, personalSentence, senderDetails}));
  await runMailJobs();

  await deleteAccount();

  expect(JSON.stringify(await getMail())).not.toMatch(/Muster|Sales|1234567/);
});

test('removes the name from the message of a forward', async () => {
  const forwardedLead = await saveLead(admin, event);
  await forwardLead(member, forwardedLead, await createRecipient(team), {message: BODY});

  await deleteAccount();

  expect((await reloadLead(admin, forwardedLead)).forwards).toMatchObject([
    {message: BODY_WITHOUT_NAME},
  ]);
});

test('removes the name from a deleted lead', async () => {
  await pushOperations(member, [createOperation('lead.delete', lead.id)]);

  await deleteAccount();

  expect((await getMail()).body).toBe(BODY_WITHOUT_NAME);
});

test('removes a name that was stored while the account was being deleted', async () => {
  await deleteAccount();
  const {id: mailId} = await getMail();
  await updateMail({teamId: team.id, leadId: lead.id, mailId}, () => ({body: BODY}));

  await runDelayedJobs();

  expect((await getMail()).body).toBe(BODY_WITHOUT_NAME);
});

test('finishes its job when the team is deleted meanwhile', async () => {
  await deleteAccount();
  await deleteAccount(admin, 'team');

  await runDelayedJobs();

  const jobNames = (await listQueuedJobs()).map(job => job.task_identifier);
  expect(jobNames).not.toContain('removeSenderFromMails');
});
