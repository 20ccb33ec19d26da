import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {countPdfImages, parseVCards, readPdfText} from '../exports/parsers.js';
import {
  addAttachment,
  createForwardingTeam,
  downloadPdf,
  forwardLead,
  LEAD_FIELDS,
} from '../support/forwarding.js';
import {
  createOperation,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {findLink} from '../support/mail.js';

let team, admin, member, event, lead, recipient;

beforeEach(async () => {
  ({team, admin, member, event, lead, recipient} = await createForwardingTeam());
});

const applyOperation = (op, payload) =>
  pushOperations(member, [createOperation(op, lead.id, payload)]);
const getVCardFile = message => message.attachments.find(({filename}) => filename.endsWith('.vcf'));

describe("a forward's mail", () => {
  test("summarizes the lead below the sender's message", async () => {
    const {message} = await forwardLead(member, lead, recipient, {message: 'Please call him'});

    expect(message.text).toMatch(/Please call him.*joerg@probe.example.*Next step: Send a quote/s);
  });

  test("shows markup in the lead's fields literally", async () => {
    const {message} = await forwardLead(member, lead, recipient);

    expect(message.html).toContain('Müller &lt;Bau&gt;');
  });

  test('names everyone who captured the lead', async () => {
    await pushMerge(admin, lead, await saveLead(admin, event, LEAD_FIELDS));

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
    await addAttachment(member, lead, 'signature', {
      consentTextSnapshot: 'I agree',
      signerName: 'Marker signer',
    });
    await applyOperation('lead.update', {fields: {badgeCode: 'Marker-4711'}});
    const duplicate = await saveLead(member, event, {...LEAD_FIELDS, company: 'Marker company'});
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
});
