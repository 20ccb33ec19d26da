import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {countAttempt, limiters} from '../../src/services/rateLimits.js';
import {countPdfImages, readPdfText} from '../exports/parsers.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {
  addAttachment,
  createForwardingTeam,
  createRecipient,
  downloadPdf,
  forwardLead,
} from '../support/forwarding.js';
import {
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
  saveLead,
} from '../support/leads.js';
import {findLink} from '../support/mail.js';
import {markRestored} from '../support/restores.js';

let team, admin, member, event, lead, recipient;

beforeEach(async () => {
  ({team, admin, member, event, lead, recipient} = await createForwardingTeam());
});

const applyOperation = (op, payload) =>
  pushOperations(member, [createOperation(op, lead.id, payload)]);

async function getLeadUrl() {
  return findLink((await forwardLead(member, lead, recipient)).message, 'leads');
}

describe("a forward's link", () => {
  test("downloads the lead's notes and photos", async () => {
    await pushOperations(member, [createNoteOperation(lead.id, 'Needs 40 units')]);
    await addAttachment(member, lead, 'photo');

    const pdf = await downloadPdf(await getLeadUrl());

    expect(readPdfText(pdf)).toMatch(/Jörg Probe.*Needs 40 units/);
    expect(countPdfImages(pdf)).toBe(1);
  });

  test('says how many photos it leaves out', async () => {
    await addAttachment(member, lead, 'photo');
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
