import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {MAX_UNPACKED_BYTES} from '../../src/attendees/readWorkbook.js';
import {createCsv, createWorkbook, readList} from '../support/attendees.js';

const TEXT = 'First name,Last name,Company\nJörg,Müller,"Müller, Söhne"\nAnn,O’Lee,Acme\n';
const ATTENDEES = [
  {firstName: 'Jörg', lastName: 'Müller', company: 'Müller, Söhne'},
  {firstName: 'Ann', lastName: 'O’Lee', company: 'Acme'},
];
const replaceDelimiter = delimiter => TEXT.replace(/,(?! )/g, delimiter);

describe('a text file', () => {
  test.each([
    ['semicolons', replaceDelimiter(';')],
    ['a space after each delimiter', replaceDelimiter(', ')],
    ['a sep= line', `sep=;\n${replaceDelimiter(';')}`],
    ['a byte order mark', `\ufeff${TEXT}`],
    ['Windows-1252', iconv.encode(TEXT, 'win1252')],
    ['UTF-16 and tabs', iconv.encode(replaceDelimiter('\t'), 'utf16le', {addBOM: true})],
    ['UTF-16 without a byte order mark', iconv.encode(TEXT, 'utf16le')],
    ['the Macintosh encoding', iconv.encode(TEXT, 'macintosh')],
    [
      'a line that Excel has put in quotes',
      TEXT.replace(/Jörg.*/, line => `"${line.replaceAll('"', '""')}"`),
    ],
    [
      'bilingual headers',
      TEXT.replace('First name,Last name', 'Vorname / First name,Nachname (Surname)'),
    ],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['mixed line ends', TEXT.replace('\n', '\r\n').replace('"\n', '"\r')],
    ['a title with another delimiter', `Guests; spring; 2027; final\n\n${TEXT}`],
    ['export details', `Company,Nordwerk\nDate,2027-01-05\n${TEXT}`],
    ['empty rows', TEXT.replaceAll('\n', '\n\n , ,\n')],
    [
      'other spellings of the headers',
      TEXT.replace('First name,Last name', 'FIRST_NAME,lastName '),
    ],
    ['a repeated header', TEXT.replace('Ann', 'First name,Last name,Company\nAnn')],
    ['a total', `${TEXT},Total: 2,\n`],
  ])('with %s reads like a clean one', async (_name, content) => {
    expect((await readList(Buffer.from(content))).attendees).toEqual(ATTENDEES);
  });

  test.each([
    ['cp850', 'Jörg Müller'],
    ['windows1252', 'Dušan Šimic'],
  ])('in %s keeps the letters of %s', async (encoding, company) => {
    const {attendees} = await readList(iconv.encode(`Firma\n${company}`, encoding));

    expect(attendees).toEqual([{company}]);
  });

  test('with tabs keeps an empty cell in its column', async () => {
    const {attendees} = await readList(createCsv('Vorname\tNachname\tFirma', '\t\tAcme'));

    expect(attendees).toEqual([{company: 'Acme'}]);
  });

  test('without a header keeps its first row', async () => {
    const content = createCsv('Berg,tom@berg.example', 'Lee,ann@lee.example');

    const {attendees} = await readList(content, {mapping: {lastName: 0}});

    expect(attendees).toEqual([{lastName: 'Berg'}, {lastName: 'Lee'}]);
  });

  test('skips a row that an unquoted delimiter has shifted', async () => {
    const {skips} = await readList(createCsv('Company,Last name', '', 'Acme, Inc.,Lee'));

    expect(skips).toMatchObject([{code: 'SHIFTED_CELLS', rowNumbers: [3]}]);
  });
});

describe('a workbook', () => {
  const SHEETS = {
    Orders: [['Name'], ['Buyer']],
    Tickets: [
      ['Name', 'Barcode', 'Meeting'],
      ['Lee', 441234567890, new Date('2027-03-04T10:30Z')],
    ],
  };

  test('is read from the sheet with the best header, with numbers and dates as shown', async () => {
    expect((await readList(await createWorkbook(SHEETS))).attendees).toEqual([
      {lastName: 'Lee', badgeCode: '441234567890', meetingDate: '2027-03-04', meetingTime: '10:30'},
    ]);
  });

  test('is read from the chosen sheet', async () => {
    const {attendees} = await readList(await createWorkbook(SHEETS), {sheetName: 'Orders'});

    expect(attendees).toEqual([{lastName: 'Buyer'}]);
  });

  test('has times without a date', async () => {
    const rows = [
      ['Name', 'Uhrzeit'],
      ['Lee', new Date('1899-12-30T09:15Z')],
    ];

    const {attendees} = await readList(await createWorkbook({Meetings: rows}));

    expect(attendees).toEqual([{lastName: 'Lee', meetingTime: '09:15'}]);
  });
});

describe('refusals', () => {
  const createZipBomb = () =>
    Buffer.from(zipSync({'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1)}, {level: 1}));

  function declareSize(zip, byteCount) {
    const sizeOffset = 22;
    zip.writeUInt32LE(byteCount, sizeOffset);
    return zip;
  }

  test.each([
    ['an empty file', 'NO_ROWS', () => createCsv()],
    ['a header alone', 'NO_ROWS', () => createCsv('Name,Email')],
    ['an unclosed quotation mark', 'UNCLOSED_QUOTE', () => createCsv('Name', '"Lee', 'Berg')],
    [
      'one row too many',
      'TOO_MANY_ROWS',
      () => createCsv('Name', 'a\n'.repeat(ATTENDEE_LIMITS.rowCount + 1)),
    ],
    [
      'one column too many',
      'TOO_MANY_COLUMNS',
      () => createCsv(`Name${',x'.repeat(ATTENDEE_LIMITS.columnCount)}`, 'Lee'),
    ],
    ['a PDF', 'NOT_A_TABLE', () => createCsv('%PDF-1.7', 'Name')],
    [
      'a ZIP without a workbook',
      'NOT_A_TABLE',
      () => Buffer.from(zipSync({'a.txt': new Uint8Array(9)})),
    ],
    [
      'a truncated workbook',
      'NOT_A_TABLE',
      async () => (await createWorkbook({List: [['Name']]})).subarray(0, 700),
    ],
    ['an .xls workbook', 'LEGACY_WORKBOOK', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['a ZIP bomb', 'TOO_MANY_CELLS', createZipBomb],
    ['a ZIP bomb that declares 9 bytes', 'TOO_MANY_CELLS', () => declareSize(createZipBomb(), 9)],
    [
      'a small ZIP that declares 1 GB',
      'TOO_MANY_CELLS',
      () => declareSize(Buffer.from(zipSync({'a.xml': new Uint8Array(9)})), 2 ** 30),
    ],
  ])('%s gets %s', async (_name, code, createContent) => {
    await expect(readList(await createContent())).rejects.toMatchObject({code});
  });
});
