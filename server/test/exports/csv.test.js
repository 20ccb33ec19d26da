import {expect, test} from 'vitest';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {parseCsv} from './parsers.js';
import {buildLead, runWriter} from './reportFactories.js';
import {exportCsvRow, exportExcelRow} from './tableRows.js';

test('has the columns of the Excel export', async () => {
  expect(Object.keys(await exportCsvRow())).toEqual(Object.keys(await exportExcelRow()));
});

test('starts a German file with a BOM and the header, without a sep= line', async () => {
  const file = await runWriter(writeCsv, [buildLead()], {language: 'de'});
  expect(file.toString()).toMatch(/^\ufeff"Vorname";"Nachname";/);
});

test('keeps the German column names of the first release', async () => {
  const file = await runWriter(writeCsv, [buildLead()], {language: 'de'});
  expect(file.toString()).toMatch(/;"Veranstaltung";.*;"Score";/);
});

test('reads back Köln from a German file with semicolons', async () => {
  const file = await runWriter(writeCsv, [buildLead({city: 'Köln'})], {language: 'de'});
  expect(parseCsv(file, ';')[0].Ort).toBe('Köln');
});

test.each(['=2+3', '+2+3', '-2+3', '@SUM(A1)'])('marks company %s as text', async company => {
  expect((await exportCsvRow({company})).Company).toBe(` ${company}`);
});

test('leaves a phone number and a postcode unchanged for the CRM', async () => {
  const row = await exportCsvRow({phone: '+49 30 000-12', postcode: '01067'});
  expect(row).toMatchObject({Phone: '+49 30 000-12', Postcode: '01067'});
});

test('keeps quotes, delimiters and line breaks inside their cell', async () => {
  const nextStep = 'Offer "Plus"; then,\ncall';
  expect((await exportCsvRow({nextStep}))['Next step']).toBe(nextStep);
});

test("writes the capture time in the event's time zone", async () => {
  expect((await exportCsvRow())['Captured (Europe/Berlin)']).toBe('2027-04-06 00:30');
});

test.each([
  ['en', 'a;=2+3', /[;\r\n]/],
  ['en', 'a\n=2+3', /[;\r\n]/],
  ['de', 'a,=2+3', /[,\r\n]/],
])(
  'in the language %s, %j starts no formula with the other delimiter',
  async (language, nextStep, separator) => {
    const file = await runWriter(writeCsv, [buildLead({nextStep})], {language});
    const cells = file.toString().split(separator);
    expect(cells.filter(cell => /^"*=/.test(cell))).toEqual([]);
  },
);
