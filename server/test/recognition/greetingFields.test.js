import {expect, test} from 'vitest';
import {interpretLines} from '../../src/recognition/interpretScan.js';
import {createLines} from './support/textCards.js';

const readCard = (texts, codeTexts = []) => interpretLines(createLines(texts), codeTexts).fields;
const createVCard = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n');

test.each([
  ['Dr. Jana Köhler', {academicTitle: 'Dr.'}],
  ['Prof. Dr.-Ing. Jana Köhler', {academicTitle: 'Prof. Dr.'}],
  ['Frau Dr. Jana Köhler', {academicTitle: 'Dr.', salutation: 'ms'}],
  ['Mr. Jan Köhler', {salutation: 'mr'}],
])('keeps the honorifics of %s', (name, expected) => {
  expect(readCard([`^${name}`, 'Nordlicht GmbH'])).toMatchObject({...expected, lastName: 'Köhler'});
});

test.each(['Maria', 'Thomas'])('guesses no salutation from the first name %s', firstName => {
  expect(readCard([`^${firstName} Köhler`, 'Nordlicht GmbH'])).not.toHaveProperty('salutation');
});

test.each([
  [['N:Köhler;Jana;;Ms.,Dr.;'], {salutation: 'ms', academicTitle: 'Dr.'}],
  [['N:Köhler;Jana', 'FN:Prof. Jana Köhler'], {academicTitle: 'Prof.'}],
  [['N:Köhler;Dr. Jana'], {academicTitle: 'Dr.'}],
  [['N:Herr;Jana', 'FN:Jana Herr'], {}],
  [['N:Köhler;Jan', 'FN:Jan Köhler MS'], {}],
])('reads the honorifics in the vCard %j', (lines, expected) => {
  const {salutation, academicTitle} = readCard([], [createVCard(...lines)]);
  expect({salutation, academicTitle}).toEqual(expected);
});

test('does not give the printed title to another person in the code', () => {
  const fields = readCard(['^Dr. Jana Köhler'], [createVCard('N:Probe;Alex')]);
  expect(fields).not.toHaveProperty('academicTitle');
});

test.each([
  [['Head of Sales', '+49 351 555012'], 'de'],
  [['Nordlicht GmbH', 'Hafenstraße 1', 'Telefon 0351 555012'], 'de'],
  [['Northlight Inc.', '(415) 555-0123'], 'en'],
  [['12 rue du Port', '+33 2 61 91 00 12'], 'en'],
  [['Samsung', '+82 2 5550 1234'], 'en'],
  [['Head of Sales and Service', 'Nordlicht'], undefined],
])('suggests for %j the language %s', (texts, language) => {
  expect(readCard(['^Alex Probe', ...texts]).language).toBe(language);
});

test("suggests the language from a code's values", () => {
  expect(readCard([], [createVCard('N:Probe;Alex', 'TEL:+43 1 5550123')]).language).toBe('de');
});
