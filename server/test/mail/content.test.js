import {randomUUID} from 'node:crypto';
import {getContrastRatio, mergePlaceholders, MIN_TEXT_CONTRAST} from '@fairjot/domain';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {createColors} from '../../src/mail/templateData.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {
  createDocument,
  createLink,
  findLink,
  queueMail,
  runMailJobs,
  sendMail,
  setLogo,
} from '../support/mail.js';
import {createImage} from '../support/media.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

test('sends the previewed text as HTML and as plain text', async () => {
  const message = await sendMail(admin, event, {body: 'Hello Alex,\n\nGrüße aus Köln'});

  expect(message.text).toContain('Hello Alex,\n\nGrüße aus Köln');
  expect(message.html).toContain('Hello Alex,<br><br>Grüße aus Köln');
});

test('names the sender and the team', async () => {
  const message = await sendMail(admin, event);

  expect(message.from.value).toEqual([
    {name: 'Robin Beispiel | Acme', address: 'mail@fairjot.example'},
  ]);
});

test('directs replies to the sender', async () => {
  const message = await sendMail(admin, event);

  expect(message.replyTo.value).toEqual([{name: 'Robin Beispiel', address: admin.email}]);
});

test('directs replies to an admin when the sender has been removed', async () => {
  const member = await createMember(team);
  await queueMail(member, event);
  await requestAs(admin).delete(`/members/${member.id}`).expect(200);

  await runMailJobs();

  expect(smtpListener.messages[0].replyTo.value[0].address).toBe(admin.email);
});

test('delivers to an address with an international domain', async () => {
  const recipients = [];
  smtpListener.onRecipient = address => recipients.push(address);

  await sendMail(admin, event, {toEmail: 'Alex.Probe@Müller-Bau.example'});

  expect(recipients).toEqual(['Alex.Probe@müller-bau.example']);
});

test.each(['jpeg', 'png', 'webp'])('embeds a %s logo as a PNG by content id', async format => {
  await setLogo(admin, await createImage().toFormat(format).toBuffer());

  const {attachments, html} = await sendMail(admin, event);

  expect(attachments).toMatchObject([{contentType: 'image/png', related: true}]);
  expect((await sharp(attachments[0].content).metadata()).format).toBe('png');
  expect(html.match(/src="[^"]*"/g)).toEqual([`src="cid:${attachments[0].cid}"`]);
});

test("shows the team's name when it has no logo", async () => {
  const {attachments, html} = await sendMail(admin, event);

  expect(attachments).toEqual([]);
  expect(html).toContain('>Acme</div>');
});

test('lists links and documents in the selected order', async () => {
  const [documentId, linkId] = [await createDocument(admin), await createLink(admin)];

  const message = await sendMail(admin, event, {materialIds: [linkId, documentId]});

  expect(message.text).toContain(
    `Book a demo\nhttps://acme.example/demo\n\nPrice list\n${findLink(message, 'documents')}\n`,
  );
});

test('ends with the footer and the privacy link', async () => {
  const changes = {mailFooter: 'Acme GmbH\nHRB 0000', privacyUrl: 'acme.example/privacy'};
  await requestAs(admin).patch('/team').send(changes).expect(200);

  const {text, html} = await sendMail(admin, event);

  expect(text).toContain('Acme GmbH\nHRB 0000\n\nPrivacy notice: https://acme.example/privacy');
  expect(html).toMatch(/Acme GmbH<br>HRB 0000.*Privacy notice/s);
});

test("writes its own texts in the template's language", async () => {
  await team.update({language: 'de'});
  const materialIds = [await createDocument(admin)];

  const {text} = await sendMail(admin, event, {language: 'en', materialIds});

  expect(text).toMatch(/work for 30 days.*Unsubscribe:/s);
});

test("writes its own texts in the team's language if the mail names none", async () => {
  await team.update({language: 'de'});

  const {text} = await sendMail(admin, event, {materialIds: [await createDocument(admin)]});

  expect(text).toMatch(/30 Tage gültig.*E-Mails abbestellen:/s);
});

describe('a web address in the text', () => {
  async function listLinkTargets(body) {
    const {html} = await sendMail(admin, event, {body});
    const decodedHtml = html.replaceAll('&#x2F;', '/');
    const targets = Array.from(decodedHtml.matchAll(/href="([^"]*)"/g), ([, target]) => target);
    return targets.filter(target => !target.includes('/opt-out/'));
  }

  test.each([
    ['See https://acme.example/demo.', 'https://acme.example/demo'],
    ['Prices (www.example.com)', 'https://www.example.com'],
    ['Book at example.org/demo, please', 'https://example.org/demo'],
    ['https://acme.example/"onclick', 'https://acme.example/'],
  ])('is a link in %j', async (body, expectedTarget) => {
    expect(await listLinkTargets(body)).toEqual([expectedTarget]);
  });

  test.each(['Nordwerk GmbH & Co.KG', 'ftp://acme.example/a', 'alex@example.com'])(
    'is not found in %j',
    async body => {
      expect(await listLinkTargets(body)).toEqual([]);
    },
  );
});

test("uses the team's name when the subject is empty", async () => {
  expect((await sendMail(admin, event, {subject: ''})).subject).toBe('Acme');
});

test('refuses a template with a missing brace, and names the placeholder', async () => {
  const template = {name: 'Thank you', subject: 'Thank you', body: 'Dear {{firstName},'};

  const {body} = await requestAs(admin).put(`/templates/${randomUUID()}`).send(template);

  expect(body.error.message).toContain('broken placeholder {{firstName}');
});

describe('merged fields', () => {
  function sendTemplate(template, values) {
    const text = mergePlaceholders(template, values);
    return sendMail(admin, event, {subject: text, body: text});
  }

  test('leave no gap for a missing first name', async () => {
    const {text} = await sendTemplate('Hello {{firstName}},', {firstName: ''});

    expect(text).toMatch(/^Hello,\n/);
  });

  test('show markup characters literally', async () => {
    const {subject, text, html} = await sendTemplate('{{company}}', {company: 'A & B <GmbH>'});

    expect(subject).toBe('A & B <GmbH>');
    expect(text).toContain('A & B <GmbH>');
    expect(html).toContain('A &amp; B &lt;GmbH&gt;<br>');
  });

  test('add no header for a line break in a name', async () => {
    const subject = 'Hello Alex\r\nBcc: other@probe.example';

    const message = await sendMail(admin, event, {subject});

    expect(message.subject).toBe('Hello Alex Bcc: other@probe.example');
    expect(message.headers.has('bcc')).toBe(false);
  });
});

test('shows markup in the team name, footer and material title literally', async () => {
  await team.update({name: '<i>Acme</i>', mailFooter: '<i>Footer</i>'});

  const {html} = await sendMail(admin, event, {materialIds: [await createLink(admin, '"><i>')]});

  expect(html).not.toContain('<i>');
});

test.each(['#FFFFFF', '#FFE600', '#777777', '#4338CA', '#000000'])(
  'keeps text readable with the team color %s',
  primaryColor => {
    const colors = createColors(primaryColor);

    const ratios = [
      [colors.onPrimary, colors.primary],
      [colors.accent, colors.tint],
      [colors.accent, colors.surface],
      [colors.secondaryText, colors.tint],
    ].map(pair => getContrastRatio(...pair));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
