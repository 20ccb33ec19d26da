import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, createDefaultPurpose, readConsent} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {writeLeads} from '../../src/services/leads/leadWriter.js';
import {createOptOutLookup} from '../../src/services/mail/optOuts.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {createMember, createTeam} from '../support/factories.js';
import {
  createMailOperation,
  createOperation,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {findLink, runMailJobs} from '../support/mail.js';
import {markRestored, postCopies} from '../support/restores.js';
import {smtpListener} from '../support/smtp.js';

const ADDRESS = 'alex@probe.example';
const PURPOSE = {
  ...createDefaultPurpose(randomUUID(), 'email', {name: 'Acme', language: 'en'}),
  texts: {de: '', en: 'Acme may send me <news>'},
};

let team, admin, event, lead;

const applyChange = (op, payload) => pushOperations(admin, [createOperation(op, lead.id, payload)]);

function signConsent({tickedIds = [PURPOSE.id], isDoubleOptIn = true} = {}) {
  return applyChange('attachment.add', {
    attachmentId: randomUUID(),
    kind: 'signature',
    signerName: 'Alex Probe',
    ...createConsentSnapshot({...team.get(), isDoubleOptIn}, 'en', tickedIds),
  });
}

async function mailLead(payload) {
  await pushOperations(admin, [createMailOperation(lead.id, {toEmail: ADDRESS, ...payload})]);
  await runMailJobs();
  return smtpListener.messages.at(-1);
}

async function readEmailPurpose(target = lead) {
  const {body} = await requestAs(admin).get('/team');
  return readConsent(await reloadLead(admin, target), createOptOutLookup(body.optOuts)).purposes[0];
}

beforeEach(async () => {
  ({team, admin, event} = await createTeam({consentPurposes: [PURPOSE]}));
  lead = await saveLead(admin, event, {lastName: 'Probe', email: ADDRESS});
});

test.each([
  ['the email purpose is not ticked', {tickedIds: []}, {}],
  ['the team had no double opt-in', {isDoubleOptIn: false}, {}],
  ['it goes to another address', {}, {toEmail: 'kim@probe.example'}],
])('sends the mail without a link if %s', async (_description, signature, mail) => {
  await signConsent(signature);

  expect(findLink(await mailLead(mail), 'opt-in')).toBeUndefined();
});

test("words the link and its page in the mail's language", async () => {
  await signConsent();

  const message = await mailLead({language: 'de'});
  const page = await requestPublicUrl(findLink(message, 'opt-in'));

  expect([message.html, page.text]).toEqual([
    expect.stringContaining('Einwilligung bestätigen'),
    expect.stringContaining('Einwilligung bestätigen'),
  ]);
});

describe('the link', () => {
  let message, url;
  const postLink = () => requestPublicUrl(url, 'post');

  beforeEach(async () => {
    await signConsent();
    message = await mailLead();
    url = findLink(message, 'opt-in');
  });

  test('shows the signed wording as text', async () => {
    expect((await requestPublicUrl(url)).text).toContain('Acme may send me &lt;news&gt;');
  });

  test('confirms nothing on a GET', async () => {
    await requestPublicUrl(url).expect(200);

    expect((await readEmailPurpose()).status).toBe('pending');
  });

  test('stores the time of a POST', async () => {
    const startTime = new Date().toISOString();

    await postLink().expect(200);

    const {status, confirmedAt} = await readEmailPurpose();
    expect([status, confirmedAt >= startTime]).toEqual(['granted', true]);
  });

  test('changes nothing on a second POST', async () => {
    await postLink();
    const confirmedLead = await reloadLead(admin, lead);

    await postLink().expect(200);

    expect(await reloadLead(admin, lead)).toEqual(confirmedLead);
  });

  test('is left out of the mails after the confirmation', async () => {
    await postLink();

    expect(findLink(await mailLead(), 'opt-in')).toBeUndefined();
  });

  test('confirms for the survivor of a merge', async () => {
    const survivor = await saveLead(admin, event, {lastName: 'Probe', email: ADDRESS});
    await applyChange('lead.merge', {
      survivorId: survivor.id,
      survivorVersion: 1,
      sourceFields: [],
    });

    await postLink().expect(200);

    expect((await readEmailPurpose(survivor)).status).toBe('granted');
  });

  test('does not confirm a signature that followed a withdrawal', async () => {
    const signatureIds = (await reloadLead(admin, lead)).attachments.map(({id}) => id);
    await applyChange('consent.withdraw', {
      withdrawalId: randomUUID(),
      purposeIds: null,
      signatureIds,
    });
    await signConsent();

    await postLink().expect(410);

    expect((await readEmailPurpose()).status).toBe('pending');
  });

  test.each([
    ['an unsubscribe', () => requestPublicUrl(findLink(message, 'opt-out'), 'post')],
    [
      'a change of the address',
      () => applyChange('lead.update', {fields: {email: 'kim@probe.example'}}),
    ],
    ['the deletion of the lead', () => applyChange('lead.delete', {})],
    ['the erasure of the lead', () => requestAs(admin).post(`/leads/${lead.id}/erasure`)],
    ['30 days', () => advanceClock(30 * DAY_MS + 1000)],
  ])('no longer works after %s', async (_description, changeState) => {
    await changeState();

    const {status, text} = await postLink();

    expect([status, text]).toEqual([410, expect.stringContaining('This link no longer works')]);
  });

  describe('after a backup restore that lost its mail', () => {
    let copy;

    beforeEach(async () => {
      copy = await reloadLead(admin, lead);
      await writeLeads({teamId: team.id, leadIds: [lead.id]}, workspace =>
        workspace.setLead({...copy, sentMails: []}),
      );
      await markRestored(team, [admin]);
    });

    async function returnMailAsMember(changes) {
      const member = await createMember(team);
      const sentMails = [{...copy.sentMails[0], sentBy: member.id, ...changes}];
      await postCopies(member, [{...copy, sentMails, version: 100}]).expect(200);
    }

    test('works once a member has returned the mail', async () => {
      await returnMailAsMember();

      await postLink().expect(200);

      expect((await readEmailPurpose()).status).toBe('granted');
    });

    test('does not confirm a mail that returns with another address', async () => {
      const email = 'kim@probe.example';
      await returnMailAsMember({toEmail: email});
      await applyChange('lead.update', {fields: {email}});

      await postLink().expect(410);

      expect((await readEmailPurpose()).status).toBe('pending');
    });

    test("cannot be replaced by a time in a member's copy", async () => {
      await returnMailAsMember({confirmedAt: new Date().toISOString()});

      expect((await readEmailPurpose()).status).toBe('pending');
    });
  });

  test("cannot be replaced by the unsubscribe link's token", async () => {
    const forgedUrl = findLink(message, 'opt-out').replace('/opt-out/', '/opt-in/');

    await requestPublicUrl(forgedUrl, 'post').expect(404);
  });
});
