import {expect, test} from 'vitest';
import {inferSenderNames, removeSenderNames} from '../../src/mail/senderNames.js';

const CONTACT = {firstName: 'Alex', lastName: 'Probe', company: 'Nordlicht'};

function buildMail(body, attributes) {
  return {
    templateId: 'template',
    sentBy: 'sender',
    status: 'sent',
    subject: 'Thanks',
    body,
    ...attributes,
  };
}

function buildTemplates(body) {
  return body ? [{id: 'template', name: 'Thanks', subject: 'Thanks', body}] : [];
}

function removeName(name, mail, {contact, templateBody} = {}) {
  const lead = {...CONTACT, ...contact, sentMails: [mail], forwards: []};
  const names = new Map([['sender', [name]]]);
  return removeSenderNames(lead, names, buildTemplates(templateBody)).sentMails[0];
}

test.each([
  ['Anna Berg', 'I am Anna Berg.\n\nAnna Berg', 'I am […].\n\n[…]'],
  ['Dr. Ö. (Sales)', 'Regards, Dr. Ö. (Sales)', 'Regards, […]'],
  ['Alex Brandt', 'Hello Alex,\nAlex Brandt', 'Hello Alex,\n[…]'],
  ['Alex Probe', 'Hello Alex Probe,\nRegards\nAlex Probe', 'Hello Alex Probe,\nRegards\n[…]'],
  ['Alex', 'Hello Alex Probe,\nRegards\nAlex\nAcme', 'Hello Alex Probe,\nRegards\n[…]\nAcme'],
  ['Anna Berg', 'Anna Bergmann, Anna Berg-Meier', 'Anna Bergmann, Anna Berg-Meier'],
  ['Anna Berg', 'Marie-Anna Berg, MarieAnna Berg', 'Marie-Anna Berg, MarieAnna Berg'],
])('removes only the sender %s from %j', (name, body, expectedBody) => {
  expect(removeName(name, buildMail(body)).body).toBe(expectedBody);
});

test("tells a namesake from the sender by the mail's template", () => {
  const mail = buildMail('Hello Alex Probe, this is Alex Probe from Acme.');
  const templateBody = 'Hello {{firstName}} {{lastName}}, this is {{ senderName }} from Acme.';

  expect(removeName('Alex Probe', mail, {templateBody}).body).toBe(
    'Hello Alex Probe, this is […] from Acme.',
  );
});

test("keeps the contact's company that contains the sender's name", () => {
  const mail = buildMail('An offer for Anna Berg Design');

  expect(removeName('Anna Berg', mail, {contact: {company: 'Anna Berg Design'}})).toBe(mail);
});

test('removes the name from the subject', () => {
  const mail = buildMail('Hello', {subject: 'Greetings from Anna Berg'});

  expect(removeName('Anna Berg', mail).subject).toBe('Greetings from […]');
});

test('leaves no mark in a mail that has yet to go out', () => {
  const mail = buildMail('Kind regards,\nAnna Berg', {status: 'queued'});

  expect(removeName('Anna Berg', mail).body).toBe('Kind regards,');
});

test("keeps another member's mail", () => {
  const mail = buildMail('Regards\nAnna Berg', {sentBy: 'colleague'});

  expect(removeName('Anna Berg', mail)).toBe(mail);
});

test.each([
  [
    'Hello {{firstName}},\n\nRegards,\n{{senderName}}',
    'Hello Alex,\n\nRegards,\nAnna Berg',
    ['Anna Berg'],
  ],
  [
    'A new text.\nRegards,\n{{senderName}}\nAcme',
    'An old text.\nRegards,\nAnna Berg\nAcme',
    ['Anna Berg'],
  ],
  ['{{senderName}} (Acme) says hello', 'Anna Berg (Acme) says hello', ['Anna Berg']],
  ['Cheers,\n{{senderName}}', 'Regards,\nAnna Berg', []],
  ['From {{senderName}} {{company}}', 'From Anna Berg Nordlicht', []],
])('with the template %j, infers from %j the names %j', (templateBody, body, expectedNames) => {
  expect(inferSenderNames(buildMail(body), buildTemplates(templateBody))).toEqual(expectedNames);
});

test("infers a name that the sender's position follows", () => {
  const templates = buildTemplates('Regards\n{{senderName}}\n{{senderPosition}}');
  expect(inferSenderNames(buildMail('Regards\nAnna Berg\nSales'), templates)).toEqual([
    'Anna Berg',
  ]);
});
