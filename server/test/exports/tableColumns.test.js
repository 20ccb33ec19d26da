import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {MAX_CELL_LENGTH} from '../../src/exports/table/createTable.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {parseCsv} from './parsers.js';
import {
  buildAnswer,
  buildLead,
  buildMail,
  buildNote,
  buildSignature,
  MEMBER,
  runWriter,
} from './reportFactories.js';
import {exportCsvRow, exportExcelRow} from './tableRows.js';

test('holds every contact field', async () => {
  const row = await exportExcelRow({
    title: 'Buyer',
    company: 'A & B <GmbH>',
    email: 'alex@probe.example',
    mobile: '+49 171 000',
    website: 'https://probe.example',
    street: 'Probeweg 1',
    city: 'Köln',
    country: 'Germany',
  });
  expect(row).toMatchObject({
    'First name': 'Alex',
    'Last name': 'Probe',
    'Job title': 'Buyer',
    Company: 'A & B <GmbH>',
    Email: 'alex@probe.example',
    Mobile: '+49 171 000',
    Website: 'https://probe.example',
    Street: 'Probeweg 1',
    City: 'Köln',
    Country: 'Germany',
    Owner: 'Robin Beispiel',
  });
});

test('keeps the columns of the first release at their indexes', async () => {
  const listHeaders = async attributes => {
    const headers = Object.keys(await exportCsvRow(attributes));
    return headers.slice(0, headers.indexOf('Lead ID'));
  };
  const headers = await listHeaders({
    coCapturerIds: [MEMBER.id],
    phoneExtension: '11',
    badgeCode: '4711',
    profileUrl: 'https://x.example/a',
    salutation: 'ms',
    earlierValues: [{field: 'city', value: 'Ulm', reason: 'card'}],
  });
  expect(headers).toEqual(await listHeaders({}));
});

test('names who else captured a merged lead', async () => {
  const row = await exportExcelRow({ownerId: randomUUID(), coCapturerIds: [MEMBER.id]});
  expect(row['Also captured by']).toBe('Robin Beispiel');
});

test('names the leads from the same conversation', async () => {
  const first = buildLead();
  const colleague = buildLead({firstName: 'Kim', lastName: 'Olsen', conversationIds: [first.id]});
  const [row] = parseCsv(await runWriter(writeCsv, [first, colleague]));
  expect(row['In the same conversation']).toBe('Kim Olsen');
});

test('holds the earlier values', async () => {
  const row = await exportExcelRow({
    earlierValues: [{field: 'city', value: 'Ulm', reason: 'card'}],
  });
  expect(row['Earlier values']).toBe('City: Ulm (read from the card)');
});

test('holds a badge code as text, and a profile link', async () => {
  const row = await exportExcelRow({badgeCode: '0047110815', profileUrl: 'https://x.example/a'});
  expect(row).toMatchObject({'Badge code': '0047110815', 'Profile link': 'https://x.example/a'});
});

test('holds the salutation, the academic title and the language in words', async () => {
  const attributes = {salutation: 'ms', academicTitle: 'Dr.', language: 'en'};
  const row = await exportExcelRow(attributes, {language: 'de'});
  expect(row).toMatchObject({Anrede: 'Frau', 'Akademischer Titel': 'Dr.', Sprache: 'Englisch'});
});

test('has no badge column for an event without badges', async () => {
  expect(await exportCsvRow({})).not.toHaveProperty('Badge code');
});

test('holds an extension beside its number', async () => {
  const row = await exportExcelRow({phone: '202-555-0142', phoneExtension: '11'});
  expect(row).toMatchObject({Phone: '202-555-0142', 'Phone extension': '11'});
});

test('names an owner without an account "Former member"', async () => {
  expect((await exportExcelRow({ownerId: randomUUID()})).Owner).toBe('Former member');
});

test('holds the score and a column per criterion', async () => {
  const criteria = [
    {id: 'budget', name: 'Budget', weight: 2},
    {id: 'urgency', name: 'Urgency', weight: 1},
  ];
  const ratings = [
    {criterionId: 'urgency', criterionName: 'Urgency', stars: 2},
    {criterionId: 'budget', criterionName: 'Budget', stars: 5},
  ];
  const row = await exportExcelRow({ratings}, {criteria});
  expect(row).toMatchObject({Score: 80, Budget: 5, Urgency: 2});
});

test('keeps the rating of a deleted criterion, outside the score', async () => {
  const ratings = [{criterionId: 'fit', criterionName: 'Fit', stars: 4}];
  expect(await exportExcelRow({ratings})).toMatchObject({'Fit (removed)': 4, Score: 0});
});

test.each([
  ['single', 'This year', 'This year'],
  ['multi', ['Pumps', 'Valves, large'], 'Pumps; Valves, large'],
  ['text', 'Line one\nLine two', 'Line one\nLine two'],
  ['yesno', false, 'No'],
  ['scale', 4, 4],
])('holds a %s answer under its question', async (type, value, expectedCell) => {
  const questions = [{id: 'need', text: 'Need?', type, options: []}];
  const answers = [buildAnswer('need', 'Need?', type, value)];
  expect((await exportExcelRow({answers}, {questions}))['Need?']).toBe(expectedCell);
});

test('keeps the answer to a deleted question', async () => {
  const answers = [buildAnswer('old', 'Budget?', 'yesno', true)];
  expect((await exportExcelRow({answers}))['Budget? (removed)']).toBe('Yes');
});

test('numbers a header that occurs twice', async () => {
  const questions = [{id: 'email', text: 'Email', type: 'yesno'}];
  const answers = [buildAnswer('email', 'Email', 'yesno', true)];
  const row = await exportExcelRow({email: 'alex@probe.example', answers}, {questions});
  expect(row).toMatchObject({Email: 'alex@probe.example', 'Email (2)': 'Yes'});
});

test('holds notes with author and local time', async () => {
  const row = await exportExcelRow({notes: [buildNote({text: 'Call back'})]});
  expect(row.Notes).toBe('Robin Beispiel, 6 Apr 2027, 00:30: Call back');
});

test('continues notes beyond the cell limit in a further column', async () => {
  const notes = Array.from({length: 5}, () => buildNote({text: '😀'.repeat(5000)}));
  const row = await exportExcelRow({notes});
  expect(row.Notes.length).toBeLessThanOrEqual(MAX_CELL_LENGTH);
  expect((row.Notes + row['Notes (2)']).match(/😀/gu)).toHaveLength(25_000);
});

test('holds the follow-up', async () => {
  const row = await exportExcelRow({
    nextStep: 'Send a quote',
    assigneeId: MEMBER.id,
    dueDate: '2027-04-11',
  });
  expect(row).toMatchObject({
    'Next step': 'Send a quote',
    'Assigned to': 'Robin Beispiel',
    'Due date': new Date('2027-04-11'),
    'Follow-up status': 'Overdue',
  });
});

test('shows the follow-up of a removed member as unassigned', async () => {
  const members = [{...MEMBER, active: false}];
  const row = await exportExcelRow({assigneeId: MEMBER.id}, {members});
  expect(row['Assigned to']).toBe('Unassigned');
});

test('holds the consent as it was signed', async () => {
  expect(await exportExcelRow({attachments: [buildSignature()]})).toMatchObject({
    Consent: 'Yes',
    'Consent text': 'Alex Probe, 6 Apr 2027, 00:30: I agree to be contacted.',
  });
});

test('counts only mails that were sent', async () => {
  const sentMails = [buildMail(), buildMail({status: 'failed', sentAt: null})];
  expect((await exportExcelRow({sentMails}))['Emails sent']).toBe(1);
});

test('translates headers and values', async () => {
  const row = await exportExcelRow({favorite: true, ownerId: null}, {language: 'de'});
  expect(row).toMatchObject({
    Nachname: 'Probe',
    Favorit: 'Ja',
    'Erfasst von': 'Ehemaliges Mitglied',
  });
});
