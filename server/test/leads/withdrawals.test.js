import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, createDefaultPurpose, readConsent} from '@fairjot/domain';
import {beforeEach, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {eraseLead} from '../../src/services/leads/leadRemoval.js';
import {advanceClock} from '../support/clock.js';
import {createEvent, createTeam} from '../support/factories.js';
import {createPoller, createToken} from '../support/feed.js';
import {runQueuedJobs} from '../support/jobs.js';
import {createOperation, pushOperations, reloadLead, saveLead} from '../support/leads.js';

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

test('a withdrawal covers a deleted lead once it is restored', async () => {
  await signConsent(otherLead);
  await applyChange(otherLead, 'lead.delete', {}, {version: 2});
  await withdrawEmailPurpose();
  await runPropagation();
  await applyChange(otherLead, 'lead.restore', {}, {version: 3});

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test('a withdrawal is copied even if its own lead is erased at once', async () => {
  await signConsent(otherLead);
  await withdrawEmailPurpose();
  await eraseLead(team.id, lead.id);

  expect(await readStatuses(otherLead)).toEqual(['withdrawn', 'granted']);
});

test('the feed repeats the other lead with the withdrawal', async () => {
  await signConsent(otherLead);
  const pollFeed = createPoller((await createToken(admin)).secret);
  await pollFeed();
  await withdrawEmailPurpose();
  await runPropagation();

  expect(await pollFeed()).toContainEqual(
    expect.objectContaining({id: otherLead.id, [`purpose:${EMAIL_ID}:status`]: 'withdrawn'}),
  );
});
