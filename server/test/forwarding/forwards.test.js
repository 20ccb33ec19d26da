import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {failPendingMails} from '../../src/services/mail/mailRecovery.js';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {countAttempt, limiters} from '../../src/services/rateLimits.js';
import {countPdfImages, parseVCards, readPdfText} from '../exports/parsers.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {createMember, createTeam} from '../support/factories.js';
import {createForwardOperation, createRecipient, forwardLead} from '../support/forwarding.js';
import {
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {findLink, runMailJobs} from '../support/mail.js';
import {JPEG, uploadMedia} from '../support/media.js';
import {markRestored} from '../support/restores.js';
import {smtpListener} from '../support/smtp.js';

const FIELDS = {
  firstName: 'Jörg',
  lastName: 'Probe',
  company: 'Müller <Bau>',
  email: 'joerg@probe.example',
  nextStep: 'Send a quote',
  isReviewed: true,
};

let team, admin, member, event, lead, recipient;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
  lead = await saveLead(member, event, FIELDS);
  recipient = await createRecipient(team);
});

const applyOperation = (op, payload) =>
  pushOperations(member, [createOperation(op, lead.id, payload)]);
const getVCardFile = message => message.attachments.find(({filename}) => filename.endsWith('.vcf'));

async function getLeadUrl() {
  return findLink((await forwardLead(member, lead, recipient)).message, 'leads');
}

async function downloadPdf(url) {
  return (await requestPublicUrl(url).expect(200).expect('Content-Type', /pdf/)).body;
}

async function addAttachment(kind, payload) {
  const id = randomUUID();
  await applyOperation('attachment.add', {attachmentId: id, kind, ...payload});
  await uploadMedia(member, {id, leadId: lead.id, kind, content: JPEG}).expect(200);
}

describe('a forward', () => {
  test('is logged on the lead', async () => {
    const {forward} = await forwardLead(member, lead, recipient);

    expect(forward).toMatchObject({
      status: 'sent',
      sentBy: member.id,
      recipientName: recipient.name,
      toEmail: recipient.email,
    });
  });

  test('goes to the recipient, and replies go to the sender', async () => {
    const {message} = await forwardLead(member, lead, recipient);

    expect([message.to.text, message.replyTo.value[0].address]).toEqual([
      recipient.email,
      member.email,
    ]);
  });

  test("summarizes the lead below the sender's message", async () => {
    const {message} = await forwardLead(member, lead, recipient, {message: 'Please call him'});

    expect(message.text).toMatch(/Please call him.*joerg@probe.example.*Next step: Send a quote/s);
  });

  test("shows markup in the lead's fields literally", async () => {
    const {message} = await forwardLead(member, lead, recipient);

    expect(message.html).toContain('Müller &lt;Bau&gt;');
  });

  test('names everyone who captured the lead', async () => {
    await pushMerge(admin, lead, await saveLead(admin, event, FIELDS));

    const {message} = await forwardLead(member, lead, recipient);

    expect(message.text).toContain(`Also captured by: ${admin.displayName}`);
  });

  test('states no score when only a removed criterion is rated', async () => {
    await applyOperation('rating.set', {criterionId: randomUUID(), criterionName: 'Fit', stars: 5});

    const {message} = await forwardLead(member, lead, recipient);

    expect(message.text).not.toContain('/100');
  });

  test('attaches the vCard', async () => {
    const {message} = await forwardLead(member, lead, recipient);

    const [vCard] = parseVCards(getVCardFile(message).content);
    expect(vCard.getFirstPropertyValue('fn')).toBe('Jörg Probe');
  });

  test('warns that the visitor has unsubscribed', async () => {
    await recordOptOut(team.id, await hashAddress(team.id, lead.email));

    const {message} = await forwardLead(member, lead, recipient);

    expect(message.text).toContain('Unsubscribed from emails');
  });

  test('holds no signature, earlier value or badge code', async () => {
    await addAttachment('signature', {consentTextSnapshot: 'I agree', signerName: 'Marker signer'});
    await applyOperation('lead.update', {fields: {badgeCode: 'Marker-4711'}});
    const duplicate = await saveLead(member, event, {...FIELDS, company: 'Marker company'});
    await pushMerge(member, await reloadLead(member, lead), duplicate);

    const {message} = await forwardLead(member, lead, recipient);

    const pdf = await downloadPdf(findLink(message, 'leads'));
    const texts = [message.text, message.html, getVCardFile(message).content, readPdfText(pdf)];
    expect(texts.join().replaceAll('\r\n ', '')).not.toContain('Marker');
    expect(countPdfImages(pdf)).toBe(0);
  });

  test.each([
    ['https://www.linkedin.com/in/probe', true],
    ['https://badge.fair.example/v/XKQPZT', false],
  ])('holds the scanned link %s: %s', async (profileUrl, isIncluded) => {
    await applyOperation('lead.update', {fields: {profileUrl}});

    const {message} = await forwardLead(member, lead, recipient);

    const texts = [message.text, getVCardFile(message).content.toString()];
    expect(texts.map(text => text.includes(profileUrl))).toEqual([isIncluded, isIncluded]);
  });

  test.each(['invited', 'undeliverable', 'unsubscribed', 'paused'])(
    'is not sent to a recipient who is %s',
    async status => {
      await recipient.update({status});

      const {forward, message} = await forwardLead(member, lead, recipient);

      expect([forward.error, message]).toEqual(['RECIPIENT_UNAVAILABLE', undefined]);
    },
  );

  test('is not sent to an address other than the listed one', async () => {
    const {forward} = await forwardLead(member, lead, recipient, {toEmail: 'other@probe.example'});

    expect(forward).toMatchObject({status: 'failed', error: 'RECIPIENT_UNAVAILABLE'});
  });

  test("is not sent to another team's recipient", async () => {
    const otherRecipient = await createRecipient((await createTeam()).team);

    const {forward} = await forwardLead(member, lead, otherRecipient);

    expect(forward).toMatchObject({status: 'failed', error: 'RECIPIENT_UNAVAILABLE'});
  });

  test('waits over the mail limit', async () => {
    await team.update({dailyMailLimit: 1});
    await forwardLead(member, lead, recipient);

    const {forward} = await forwardLead(member, lead, recipient);

    expect(forward).toMatchObject({status: 'queued', error: 'DAILY_LIMIT_REACHED'});
  });

  describe('that is queued', () => {
    let operation;

    beforeEach(async () => {
      operation = createForwardOperation(lead.id, recipient);
      await pushOperations(member, [operation]);
    });

    test.each([
      ['a replay', () => pushOperations(member, [operation])],
      ['a merge', async () => pushMerge(member, await saveLead(member, event), lead)],
    ])('is sent once after %s', async (_name, act) => {
      await act();

      await runMailJobs();

      expect(smtpListener.messages).toHaveLength(1);
    });

    test.each([
      ['a cancellation', () => applyOperation('mail.cancel', {mailId: operation.payload.mailId})],
      ['a deletion', () => applyOperation('lead.delete')],
      ['an erasure', () => requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200)],
      ["the recipient's removal", () => recipient.destroy()],
      ['a backup restore', failPendingMails],
    ])('is not sent after %s', async (_name, act) => {
      await act();

      await runMailJobs();

      expect(smtpListener.messages).toEqual([]);
    });
  });
});

describe("a forward's link", () => {
  test("downloads the lead's notes and photos", async () => {
    await pushOperations(member, [createNoteOperation(lead.id, 'Needs 40 units')]);
    await addAttachment('photo');

    const pdf = await downloadPdf(await getLeadUrl());

    expect(readPdfText(pdf)).toMatch(/Jörg Probe.*Needs 40 units/);
    expect(countPdfImages(pdf)).toBe(1);
  });

  test('says how many photos it leaves out', async () => {
    await addAttachment('photo');
    await updateLead(team.id, lead.id, ({attachments: [photo], ...storedLead}) => ({
      ...storedLead,
      attachments: Array.from({length: 21}, () => ({...photo, id: randomUUID()})),
    }));

    expect(readPdfText(await downloadPdf(await getLeadUrl()))).toMatch(/Photos \(20 of 21\)/i);
  });

  test('follows a merge', async () => {
    const url = await getLeadUrl();
    await pushMerge(member, await saveLead(member, event, {lastName: 'Survivor'}), lead);

    expect(readPdfText(await downloadPdf(url))).toContain('Survivor');
  });

  test.each([
    ['14 days', () => advanceClock(14.1 * DAY_MS)],
    ['a deletion', () => applyOperation('lead.delete')],
    ['an erasure', () => requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200)],
    ["the recipient's removal", () => requestAs(admin).delete(`/recipients/${recipient.id}`)],
    ['an unsubscription', () => recipient.update({status: 'unsubscribed'})],
    ['a backup restore', () => markRestored(team, [])],
  ])('ends after %s', async (_name, act) => {
    const url = await getLeadUrl();

    await act();

    const {text} = await requestPublicUrl(url).expect(410);
    expect(text).toContain('This lead is no longer available');
  });

  test('works again when the lead is restored', async () => {
    const url = await getLeadUrl();
    await applyOperation('lead.delete');

    await applyOperation('lead.restore');

    await requestPublicUrl(url).expect(200);
  });

  test('refuses the 31st download within an hour', async () => {
    const {forward, message} = await forwardLead(member, lead, recipient);
    const url = findLink(message, 'leads');
    for (let count = 0; count < 30; count++) {
      await countAttempt(limiters.downloadsByForward, `${team.id} ${forward.id}`);
    }

    await requestPublicUrl(url).expect(429).expect('Content-Type', /html/);
  });
});

describe("a forward's unsubscription link", () => {
  test.each([
    ['get', 'confirmed'],
    ['post', 'unsubscribed'],
  ])('on a %s leaves the recipient %s', async (method, status) => {
    const {message} = await forwardLead(member, lead, recipient);

    await requestPublicUrl(findLink(message, 'unsubscriptions'), method).expect(200);

    expect((await recipient.reload()).status).toBe(status);
  });

  test('applies to an address that an admin has listed anew', async () => {
    const {message} = await forwardLead(member, lead, recipient);
    await recipient.destroy();
    const newRecipient = await createRecipient(team, {email: recipient.email});

    await requestPublicUrl(findLink(message, 'unsubscriptions'), 'post').expect(200);

    expect((await newRecipient.reload()).status).toBe('unsubscribed');
  });
});
