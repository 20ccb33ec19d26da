import {expect, test} from 'vitest';
import {writeVCards} from '../../src/exports/writeVCards.js';
import {parseVCards} from './parsers.js';
import {buildLead, buildNote, MEMBER, runWriter} from './reportFactories.js';

function exportFile(attributes, report) {
  return runWriter(writeVCards, [buildLead(attributes)], report);
}

async function exportLines(attributes, report) {
  return (await exportFile(attributes, report)).toString().split('\r\n');
}

async function exportValue(property, attributes) {
  const [vCard] = parseVCards(await exportFile(attributes));
  return vCard.getFirstPropertyValue(property);
}

test('writes one vCard 3.0 per lead', async () => {
  const vCards = parseVCards(await runWriter(writeVCards, [buildLead(), buildLead()]));
  expect(vCards.map(vCard => vCard.getFirstPropertyValue('version'))).toEqual(['3.0', '3.0']);
});

test.each([
  ['n', {}, ['Probe', 'Alex', '', '', '']],
  ['fn', {}, 'Alex Probe'],
  ['title', {title: 'Head of R&D, EMEA'}, 'Head of R&D, EMEA'],
  ['email', {email: 'alex@müller-bau.example'}, 'alex@müller-bau.example'],
  ['tel', {phone: '+49 30 000-12'}, '+49 30 000-12'],
  ['url', {website: 'https://probe.example/a,b'}, 'https://probe.example/a,b'],
  [
    'adr',
    {street: 'Probeweg 1', city: 'Dresden', postcode: '01067', country: 'Germany'},
    ['', '', 'Probeweg 1', 'Dresden', '', '01067', 'Germany'],
  ],
])('reads back %s', async (property, attributes, expectedValue) => {
  expect(await exportValue(property, attributes)).toEqual(expectedValue);
});

test('escapes semicolon and comma in the company', async () => {
  expect(await exportLines({company: 'Nord; Süd, AG'})).toContain('ORG:Nord\\; Süd\\, AG');
});

test('gives a company-only lead N and FN', async () => {
  const lines = await exportLines({firstName: '', lastName: '', company: 'Probe AG'});
  expect(lines).toEqual(expect.arrayContaining(['N:;;;;', 'FN:Probe AG']));
});

test('names a scan that has no name yet', async () => {
  expect(await exportValue('fn', {firstName: '', lastName: ''})).toBe('Lead without a name');
});

test.each([0, 1, 2, 3])('folds between characters at 75 octets, with offset %i', async offset => {
  const title = 'x'.repeat(offset) + 'ü'.repeat(80) + '😀'.repeat(40);
  const lines = await exportLines({title});
  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(await exportValue('title', {title})).toBe(title);
});

test('keeps the type parameters WORK and CELL in German', async () => {
  const lines = await exportLines({phone: '030 1', mobile: '0171 2'}, {language: 'de'});
  expect(lines).toEqual(
    expect.arrayContaining(['TEL;TYPE=WORK,VOICE:030 1', 'TEL;TYPE=CELL,VOICE:0171 2']),
  );
});

test('keeps a note that looks like vCard lines inside NOTE', async () => {
  const text = 'Thanks\nEND:VCARD\nBEGIN:VCARD';
  expect(await exportValue('note', {notes: [buildNote({text})]})).toContain(text);
});

test('holds the follow-up in NOTE', async () => {
  const followUp = {nextStep: 'Send a quote', assigneeId: MEMBER.id, dueDate: '2027-04-14'};
  expect(await exportValue('note', followUp)).toContain(
    'Next step: Send a quote\nAssigned to: Robin Beispiel\nDue date: 14 Apr 2027\nStatus: Open',
  );
});

test.each([
  [{salutation: 'ms', language: 'de'}, 'Salutation: Ms.\nLanguage: German'],
  [{coCapturerIds: [MEMBER.id]}, 'Also captured by: Robin Beispiel'],
  [{earlierValues: [{field: 'city', value: 'Ulm', reason: 'merge'}]}, 'City: Ulm (from a merge)'],
])('holds %j in NOTE', async (attributes, expectedText) => {
  expect(await exportValue('note', attributes)).toContain(expectedText);
});

test('holds no current or earlier badge code', async () => {
  const earlierValues = [{field: 'badgeCode', value: 'Ticket-2', reason: 'merge'}];

  const file = await runWriter(writeVCards, [buildLead({badgeCode: 'Ticket-1', earlierValues})]);

  expect(file.toString()).not.toContain('Ticket');
});
