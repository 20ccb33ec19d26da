import {describe, expect, test} from 'vitest';
import {createCsv, readList} from '../support/attendees.js';

const readLines = (...lines) => readList(createCsv(...lines));
const readColumn = (header, ...texts) =>
  readLines(`Firma;${header}`, ...texts.map((text, index) => `Firm ${index};${text}`));

describe('one column for the whole name', () => {
  test.each([
    ['Jana Berg', {firstName: 'Jana', lastName: 'Berg'}],
    ['Berg, Jana', {firstName: 'Jana', lastName: 'Berg'}],
    ['Berg', {lastName: 'Berg'}],
    ['Anna M. von der Heide', {firstName: 'Anna M.', lastName: 'von der Heide'}],
    ['von der Heide, Anna', {firstName: 'Anna', lastName: 'von der Heide'}],
    ['Van Nguyen', {firstName: 'Van', lastName: 'Nguyen'}],
    ['Sam Lee Jr.', {firstName: 'Sam', lastName: 'Lee Jr.'}],
    ['Sam Lee, PhD', {firstName: 'Sam', lastName: 'Lee'}],
    ['Dipl.-Ing. Tom Berg', {firstName: 'Tom', lastName: 'Berg'}],
    ['Berg, Dr. Jana', {academicTitle: 'Dr.', firstName: 'Jana', lastName: 'Berg'}],
    ['Frau Prof. Dr. Berg', {salutation: 'ms', academicTitle: 'Prof. Dr.', lastName: 'Berg'}],
  ])('splits "%s"', async (text, expectedName) => {
    expect((await readLines('Name', text)).attendees).toEqual([expectedName]);
  });

  test.each([
    ['MÜLLER Hans', {firstName: 'Hans', lastName: 'MÜLLER'}],
    ['FAßBENDER-WEIß Leonie', {firstName: 'Leonie', lastName: 'FAßBENDER-WEIß'}],
    ['VON DER HEIDE Anna Maria', {firstName: 'Anna Maria', lastName: 'VON DER HEIDE'}],
    ['von der HEIDE Anna', {firstName: 'Anna', lastName: 'von der HEIDE'}],
    ['MARTIN Sophie', {firstName: 'Sophie', lastName: 'MARTIN'}],
    ['WU Fang', {firstName: 'Fang', lastName: 'WU'}],
    ['MÜLLER Dr. Hans', {academicTitle: 'Dr.', firstName: 'Hans', lastName: 'MÜLLER'}],
    ['Elena PRUEBA RIVAS', {firstName: 'Elena', lastName: 'PRUEBA RIVAS'}],
  ])('takes the capitals of "%s" as the last name', async (text, expectedName) => {
    expect((await readLines('Name', text)).attendees).toEqual([expectedName]);
  });

  test.each([
    ['HANS MÜLLER', {firstName: 'HANS', lastName: 'MÜLLER'}],
    ['HANS M. MÜLLER', {firstName: 'HANS M.', lastName: 'MÜLLER'}],
    ['HANS Müller', {firstName: 'HANS', lastName: 'Müller'}],
    ['JP Probe', {firstName: 'JP', lastName: 'Probe'}],
    ['Sam Lee III', {firstName: 'Sam', lastName: 'Lee III'}],
  ])('ignores the capitals of "%s"', async (text, expectedName) => {
    expect((await readLines('Name', text)).attendees).toEqual([expectedName]);
  });

  test.each([
    ['Berg Jana Marie', {firstName: 'Jana Marie', lastName: 'Berg'}],
    ['von der Heide Anna', {firstName: 'Anna', lastName: 'von der Heide'}],
  ])('named "Name, Vorname" splits "%s" in that order', async (text, expectedName) => {
    expect((await readLines('Name, Vorname;Firma', `${text};`)).attendees).toEqual([expectedName]);
  });
});

describe('columns', () => {
  test.each([
    ['Title', 'Buyer', {title: 'Buyer'}],
    ['Title', 'Mrs', {salutation: 'ms'}],
    ['Titel', 'Prof. Dr.', {academicTitle: 'Prof. Dr.'}],
    ['Anrede', 'Herr Dr.', {salutation: 'mr', academicTitle: 'Dr.'}],
    ['Nachname', 'Dr. Berg', {academicTitle: 'Dr.', lastName: 'Berg'}],
    ['Nachname', 'Herr', {lastName: 'Herr'}],
    ['Nachname', 'Info Requested', {}],
    ['Sprache', 'Englisch', {language: 'en'}],
    ['Straße;Hausnr.', 'Hafenweg;2a', {street: 'Hafenweg 2a'}],
    ['ID', '="0042"', {badgeCode: '0042'}],
    ['Telefon', "'+49 431 5550100", {phone: '+49 431 5550100'}],
    ['Mobil', '202-555-0142 ext. 11', {phone: '202-555-0142 x11'}],
    [
      'Telefon;Mobil',
      '0431 5550100;0171 5550123 x11',
      {phone: '0431 5550100', mobile: '0171 5550123'},
    ],
    ['Barcode', '441.234', {badgeCode: '441234'}],
    ['PLZ', '24103.0', {postcode: '24103'}],
    ['Telefon', 'n/a', {}],
    ['Datum', '05.01.2027', {}],
    ['Email;Attendee email', 'ann@lee.example;', {email: 'ann@lee.example'}],
  ])('%s with "%s"', async (header, text, expectedFields) => {
    expect((await readColumn(header, text)).attendees).toEqual([
      {company: 'Firm 0', ...expectedFields},
    ]);
  });
});

describe('a value that cannot be used', () => {
  test.each([
    ['Email', 'ann(at)lee', 'INVALID_EMAIL'],
    ['Phone', 'ask Tom', 'INVALID_PHONE'],
    ['Phone', '4,41E+11', 'ROUNDED_NUMBER'],
    ['Barcode', '4.41E+11', 'ROUNDED_NUMBER'],
    ['Meeting', '31.02.2027', 'INVALID_DATE'],
    ['Meeting', '08/09/2027', 'AMBIGUOUS_DATE'],
    ['City', 'x'.repeat(255), 'TOO_LONG'],
  ])('in %s is left out and reported: %#', async (header, text, code) => {
    const {attendees, warnings} = await readColumn(header, text);

    expect(attendees).toEqual([{company: 'Firm 0'}]);
    expect(warnings).toMatchObject([{code, rowNumbers: [2]}]);
  });
});

test.each([
  ['MISSING_PREFIX', 'Mobil', ['1715550123']],
  ['INVALID_PHONE_EXTENSION', 'Telefon;Mobil', ['0431 5550100;0171 5550123 x11']],
  ['GARBLED_TEXT', 'Nachname', ['MÃ¼ller']],
  ['SHORTENED', 'Notiz', ['x'.repeat(1001)]],
  ['SHARED_CODE', 'Nachname;Barcode', ['Lee;A1', 'Berg;A1']],
])('a doubtful value is reported as %s', async (code, header, texts) => {
  expect((await readColumn(header, ...texts)).warnings).toMatchObject([{code, rowCount: 1}]);
});

describe('meetings', () => {
  test.each([
    '2027-03-04 14:30',
    '2027-03-04T13:30:00Z',
    '04.03.2027 14:30',
    '4.3.27, 14.30 Uhr',
    '04.03. 14:30',
    'Do 14:30',
    '4. März 2027 14:30 - 15:00',
    'Mar 4, 2027 2:30 PM',
    '3/4/2027 2:30 PM',
    '04/03/2027 14:30',
    '46450,6041666667',
  ])('"%s" is on the second day of the event', async text => {
    expect((await readColumn('Termin', text)).attendees).toMatchObject([
      {meetingDate: '2027-03-04', meetingTime: '14:30'},
    ]);
  });

  test('another row decides the order of day and month', async () => {
    const {attendees} = await readColumn('Meeting', '08/09/2027', '08/30/2027');

    expect(attendees[0].meetingDate).toBe('2027-08-09');
  });
});

describe('repeated rows', () => {
  test('make one person with the values of both', async () => {
    const list = await readLines('Name;Firma;Notiz', 'Jana Berg;Acme;', 'JANA BERG;Acme;VIP');

    expect(list.attendees).toEqual([
      {firstName: 'Jana', lastName: 'Berg', company: 'Acme', note: 'VIP'},
    ]);
    expect(list.skips).toMatchObject([{code: 'DUPLICATE', rowNumbers: [3]}]);
  });

  test.each(['Email', 'Barcode'])('with another %s are two people', async header => {
    const list = await readLines(
      `Name;Firma;${header}`,
      'Jana Berg;Acme;a@acme.example',
      'Jana Berg;Acme;b@acme.example',
    );

    expect(list.attendees).toHaveLength(2);
  });
});
