import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, createDefaultPurpose, readConsent} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {eraseLead} from '../../src/services/leads/leadRemoval.js';
import {requestPublicUrl} from '../support/api.js';
import {advanceClock} from '../support/clock.js';
import {chooseCrm, readCrmPreview} from '../support/crm.js';
import {readPdfText} from '../exports/parsers.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createEvent, createTeam} from '../support/factories.js';
import {createPoller, createToken} from '../support/feed.js';
import {createRecipient, forwardLead} from '../support/forwarding.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createMailOperation,
  createOperation,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {findLink, runMailJobs} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

const ADDRESS = 'alex@probe.example';
const PURPOSES = ['email', 'phone'].map(channel =>
  createDefaultPurpose(randomUUID(), channel, {name: 'Acme', language: 'en'}),
);
const [EMAIL_ID, PHONE_ID] = PURPOSES.map(({id}) => id);

let team, admin, otherEvent, lead, otherLead;

const runPropagation = () => runQueuedJobs({propagateWithdrawals: taskList.propagateWithdrawals});

async function applyChange(target, op, payload, attributes) {
  advanceClock(1000);
  await pushOperations(admin, [createOperation(op, target.id, payload, attributes)]);
}

function signConsent(target, attributes) {
  const snapshot = createConsentSnapshot(team.get(), 'en', [EMAIL_ID, PHONE_ID]);
  const payload = {attachmentId: randomUUID(), kind: 'signature', signerName: 'Alex', ...snapshot};
  return applyChange(target, 'attachment.add', payload, attributes);
}

function withdrawEmailPurpose() {
  const payload = {withdrawalId: randomUUID(), purposeIds: [EMAIL_ID], signatureIds: []};
  return applyChange(lead, 'consent.withdraw', payload);
}

async function readStatuses(target) {
  await runPropagation();
  const {purposes} = readConsent(await reloadLead(admin, target), () => null, PURPOSES);
  return purposes.map(({status}) => status);
}

beforeEach(async () => {
  const created = await createTeam({consentPurposes: PURPOSES});
  ({team, admin} = created);
  otherEvent = await createEvent(team, {name: 'Spring Fair'});
  otherLead = await saveLead(admin, otherEvent, {
    lastName: 'Probe',
    email: ADDRESS.toUpperCase(),
    isReviewed: true,
  });
  lead = await saveLead(admin, created.event, {lastName: 'Probe', email: ADDRESS});
  await signConsent(lead);
  await runPropagation();
});

test("a withdrawal covers the same purpose of the address's lead at another event", async () => {
  await signConsent(otherLead);
  await withdrawEmailPurpose();

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test('a withdrawal leaves the lead of another address', async () => {
  const stranger = await saveLead(admin, otherEvent, {lastName: 'Kim', email: 'kim@probe.example'});
  await signConsent(stranger);
  await withdrawEmailPurpose();

  expect(await readStatuses(stranger)).toEqual(['granted', 'granted']);
});

test('a withdrawal leaves a later signature at another event', async () => {
  await withdrawEmailPurpose();
  await signConsent(otherLead);

  expect(await readStatuses(otherLead)).toEqual(['granted', 'granted']);
});

test('a withdrawal covers an earlier signature that an offline device sends later', async () => {
  const createdAt = new Date().toISOString();
  await withdrawEmailPurpose();
  await runPropagation();
  await signConsent(otherLead, {createdAt});

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test('a withdrawal covers a signed lead that gets the address later', async () => {
  const unaddressedLead = await saveLead(admin, otherEvent, {lastName: 'Probe'});
  await signConsent(unaddressedLead);
  await withdrawEmailPurpose();
  await runPropagation();
  await applyChange(unaddressedLead, 'lead.update', {fields: {email: ADDRESS}}, {version: 2});

  expect(await readStatuses(unaddressedLead)).toEqual(['withdrawn', 'granted']);
});

test('a withdrawal covers a deleted lead', async () => {
  await signConsent(otherLead);
  await applyChange(otherLead, 'lead.delete', {}, {version: 2});
  await withdrawEmailPurpose();

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test("a deleted lead's withdrawal covers an earlier signature that arrives later", async () => {
  const createdAt = new Date().toISOString();
  await withdrawEmailPurpose();
  await applyChange(lead, 'lead.delete', {}, {version: 3});
  await runPropagation();
  await signConsent(otherLead, {createdAt});

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test('a withdrawal is copied even if its own lead is erased at once', async () => {
  await signConsent(otherLead);
  await withdrawEmailPurpose();
  await eraseLead(team.id, lead.id);

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

describe('before the job has run', () => {
  beforeEach(() => signConsent(otherLead));

  test('the feed repeats the other lead with the withdrawal', async () => {
    const pollFeed = createPoller((await createToken(admin)).secret);
    await pollFeed();
    await withdrawEmailPurpose();

    expect(await pollFeed()).toContainEqual(
      expect.objectContaining({id: otherLead.id, [`purpose:${EMAIL_ID}:status`]: 'withdrawn'}),
    );
  });

  test('an export of the other event shows the withdrawal', async () => {
    await withdrawEmailPurpose();

    const exportState = await completeExport(admin, requestExport(admin, otherEvent));

    expect(String((await downloadExport(exportState)).body)).toContain('"Withdrawn"');
  });

  test('the check before a CRM export of the other event lists the withdrawal', async () => {
    await chooseCrm(admin, 'hubspot');
    await withdrawEmailPurpose();

    const {scopes} = await readCrmPreview(admin, otherEvent);

    expect(scopes.all.leadIdsByNotice.optedOut).toEqual([otherLead.id]);
  });

  test('a forward of the other lead shows the withdrawal', async () => {
    await withdrawEmailPurpose();

    const {message} = await forwardLead(admin, otherLead, await createRecipient(team));

    expect(message.text).toContain('Email: Withdrawn');
  });

  test("an earlier forward's PDF shows the withdrawal", async () => {
    const {message} = await forwardLead(admin, otherLead, await createRecipient(team));
    await withdrawEmailPurpose();

    const {body} = await requestPublicUrl(findLink(message, 'leads')).responseType('blob');

    expect(readPdfText(body)).toMatch(/Email\s+Withdrawn/);
  });
});

describe('with a pending double opt-in at the other lead, before the job has run', () => {
  async function mailOtherLead() {
    await pushOperations(admin, [createMailOperation(otherLead.id, {toEmail: ADDRESS})]);
    await runMailJobs();
    return findLink(smtpListener.messages.at(-1), 'opt-in');
  }

  beforeEach(async () => {
    await team.update({isDoubleOptIn: true});
    await signConsent(otherLead);
  });

  test('a mail asks for no confirmation', async () => {
    await withdrawEmailPurpose();

    expect(await mailOtherLead()).toBeUndefined();
  });

  test("an earlier mail's link no longer works", async () => {
    const url = await mailOtherLead();
    await withdrawEmailPurpose();

    await requestPublicUrl(url).expect(410);
  });

  test("an earlier mail's link records no confirmation", async () => {
    const url = await mailOtherLead();
    await withdrawEmailPurpose();

    await requestPublicUrl(url, 'post');

    expect((await reloadLead(admin, otherLead)).sentMails[0].confirmedAt).toBeUndefined();
  });
});
