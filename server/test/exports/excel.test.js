import fc from 'fast-check';
import {expect, test} from 'vitest';
import {writeExcel} from '../../src/exports/table/writeExcel.js';
import {parseExcel, readWorkbookPart} from './parsers.js';
import {buildLead, runWriter} from './reportFactories.js';
import {exportExcelRow} from './tableRows.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

test('keeps postcode 01067 and phone +4930000000 as text', async () => {
  const row = await exportExcelRow({postcode: '01067', phone: '+4930000000'});
  expect(row).toMatchObject({Postcode: '01067', Phone: '+4930000000'});
});

test('leaves the cell of an empty field empty', async () => {
  expect((await exportExcelRow({firstName: ''}))['First name']).toBeNull();
});

test('keeps a row one line high', async () => {
  const file = await runWriter(writeExcel, [buildLead({firstName: ''})]);
  expect(readWorkbookPart(file, SHEET_PATH)).toContain('<row r="2" ht="18" customHeight="1">');
});

test('shows company =2+3 literally', async () => {
  expect((await exportExcelRow({company: '=2+3'})).Company).toBe('=2+3');
});

test('keeps company #N/A as text', async () => {
  const file = await runWriter(writeExcel, [buildLead({company: '#N/A'})]);
  expect(readWorkbookPart(file, SHEET_PATH)).toMatch(/<t[^>]*>#N\/A<\/t>/);
});

test("writes the capture time as a date cell in the event's time zone", async () => {
  const row = await exportExcelRow({createdAt: '2027-04-05T22:00:00.000Z'});
  expect(row['Captured (Europe/Berlin)']).toEqual(new Date('2027-04-06T00:00:00.000Z'));
});

test('writes a date before 1900 as text', async () => {
  expect((await exportExcelRow({dueDate: '0027-04-11'}))['Due date']).toBe('0027-04-11');
});

test('freezes the header row', async () => {
  const sheet = readWorkbookPart(await runWriter(writeExcel, [buildLead()]), SHEET_PATH);
  expect(sheet).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
});

test('sets a filter on all rows and columns', async () => {
  const file = await runWriter(writeExcel, [buildLead(), buildLead()]);
  expect(readWorkbookPart(file, SHEET_PATH)).toContain('<autoFilter ref="A1:AG3"/>');
});

test('drops characters that XML forbids, and escapes text that looks like an escape', async () => {
  const file = await runWriter(writeExcel, [buildLead({company: 'a\u000b\uffff_x0041_'})]);
  expect(readWorkbookPart(file, 'xl/sharedStrings.xml')).toContain('>a_x005F_x0041_<');
});

test('reads back any printable text', async () => {
  const companies = fc.sample(fc.string({unit: 'grapheme', minLength: 1}), {
    seed: 4,
    numRuns: 450,
  });
  const leads = companies.map(company => buildLead({company}));
  const rows = await parseExcel(await runWriter(writeExcel, leads));
  expect(rows.map(row => row.Company)).toEqual(companies);
});
