import {describe, expect, test} from 'vitest';
import {parsePersonName} from '../../src/recognition/fields/parsePersonName.js';
import {extractFromReadings, extractFromText} from './support/textCards.js';

describe('parsePersonName', () => {
  test.each([
    ['Prof. Dr.-Ing. Alex van den Probe', 'Alex', 'van den Probe'],
    ['Dipl.-Kfm. Hans-Peter Probe, MBA', 'Hans-Peter', 'Probe'],
    ['i. A. Alex Probe', 'Alex', 'Probe'],
    ['Alex J. Probe Jr.', 'Alex', 'Probe'],
    ['Marie DE LA PROBE', 'Marie', 'DE LA PROBE'],
    ['PROBE Alex', 'Alex', 'PROBE'],
    ['Probe, Alex', 'Alex', 'Probe'],
    ['Anna Proef-De Wit', 'Anna', 'Proef-De Wit'],
    ['Josef und Maria Probe', 'Josef', 'Probe'],
    ['Huber Alois', 'Alois', 'Huber'],
    ['lic.oec. Alex Probe', 'Alex', 'Probe'],
    ['Alex Probe lic.oec. HSG', 'Alex', 'Probe'],
    ['Dr n. med. Alex Probe', 'Alex', 'Probe'],
    ['Alex Ma', 'Alex', 'Ma'],
  ])('splits "%s"', (text, firstName, lastName) => {
    expect(parsePersonName(text)).toMatchObject({firstName, lastName});
  });

  test.each([
    ['Dr. med. Alex Probe', 'Dr.'],
    ['Univ.-Prof. Dr.-Ing. Alex Probe', 'Prof. Dr.'],
    ['Professor Alex Probe', 'Prof.'],
    ['Dr. Probe, Alex', 'Dr.'],
    ['Dipl.-Ing. Alex Probe', ''],
  ])('returns the academic title of "%s"', (text, academicTitle) => {
    expect(parsePersonName(text).academicTitle).toBe(academicTitle);
  });

  test.each(['Probe', 'Hall 7', 'Dr.', ''])('rejects "%s"', text => {
    expect(parsePersonName(text)).toBeNull();
  });
});

describe('names in capitals', () => {
  test.each([
    ['ALEX McPROBE', 'Alex', 'McProbe'],
    ['HANS-PETER VON PRÜFER', 'Hans-Peter', 'von Prüfer'],
    ['ALEX ŞAHİN', 'Alex', 'Şahin'],
    ['LEONIE FAßBENDER', 'Leonie', 'Faßbender'],
    ['Alex KLüVER', 'Alex', 'Klüver'],
    ['Alex DiProbe', 'Alex', 'DiProbe'],
  ])('writes "%s" in the usual case', (text, firstName, lastName) => {
    expect(extractFromText(`^${text}`, 'Sales Manager')).toMatchObject({firstName, lastName});
  });
});

describe('a misread name', () => {
  test('gets back an ß that was read as a capital', () => {
    expect(extractFromText('^LEONIE FARBENDER', 'Inhaberin').lastName).toBe('Faßbender');
  });

  test.each([
    {name: 'a script first name', readings: ['^Vena Probe', 'Vowa Probe']},
    {name: 'a line that is no name as read', readings: ['^M0na Pr0be.', 'Mena Prob3']},
  ])('is spelled from the email for $name', ({readings}) => {
    const {fields} = extractFromReadings(readings, 'mona.probe@nordlicht.example');

    expect(fields).toMatchObject({firstName: 'Mona', lastName: 'Probe'});
  });

  test('gets its space from one of the readings', () => {
    const {fields} = extractFromReadings(['^JEANSCHERRER', 'JEAN SCHERRER-'], 'Geschäftsführer');

    expect(fields).toMatchObject({firstName: 'Jean', lastName: 'Scherrer'});
  });

  test('gets no é that every reading lacks', () => {
    expect(extractFromText('Helene Probe', 'Inhaberin').firstName).toBe('Helene');
  });

  test('stays when the mailbox only abbreviates it', () => {
    const {fields} = extractFromReadings(
      ['^Alexander Probe', 'Alexamder Probe'],
      'alex.probe@nordlicht.example',
    );

    expect(fields.firstName).toBe('Alexander');
  });
});

test("keeps the order of a badge's first name in capitals above its last name", () => {
  expect(extractFromText('^TIBERIU', 'Vrancea', 'Nordlicht Systeme')).toMatchObject({
    firstName: 'Tiberiu',
    lastName: 'Vrancea',
  });
});
