import {describe, expect, test} from 'vitest';
import {combineFields} from '../../src/recognition/combineFields.js';
import {interpretNumbers} from '../../src/recognition/qr/codeProperties.js';
import {extractFromText} from './support/textCards.js';

const combineWithPrint = (fields, codeFields, uncertainFields = []) =>
  combineFields({fields, uncertainFields}, codeFields);

test("replaces a doubtful reading with the code's value", () => {
  const {fields} = combineWithPrint({lastName: 'Prohe'}, {lastName: 'Probe'}, ['lastName']);
  expect(fields.lastName).toBe('Probe');
});

test('does not mark a doubtful reading that the code has replaced', () => {
  const result = combineWithPrint({lastName: 'Prohe'}, {lastName: 'Probe'}, ['lastName']);
  expect(result.uncertainFields).toEqual([]);
});

test.each([
  ['is invalid', 'email', 'alex@probe.example', 'none'],
  ['has a replacement character', 'lastName', 'Prüfer', 'Pr\ufffdfer'],
  ['has a question mark for a letter', 'lastName', 'Prüfer', 'Pr?fer'],
  ['is UTF-8 decoded as Latin-1', 'lastName', 'Prüfer', 'PrÃ¼fer'],
  ['is in capitals', 'lastName', 'Probe', 'PROBE'],
  ['is an initial', 'firstName', 'Alex', 'A.'],
  ['is a placeholder', 'company', 'Nordlicht', 'undefined'],
  ['has only punctuation', 'title', 'Buyer', '-'],
  ['is an honorific', 'title', 'Buyer', 'Dr.'],
  ['is a phone number', 'title', 'Buyer', '+49 351 555012'],
  ['is an email address', 'company', 'Nordlicht', 'alex@probe.example'],
  ['is a web address', 'company', 'Nordlicht', 'www.probe.example'],
  ['only lacks its accents', 'lastName', 'Prüfer', 'Pruefer'],
])("keeps the printed value when the code's %s", (_, field, printedValue, codeValue) => {
  const {fields} = combineWithPrint({[field]: printedValue}, {[field]: codeValue});
  expect(fields[field]).toBe(printedValue);
});

test('drops a website that is not http', () => {
  expect(combineWithPrint({}, {website: 'ftp://probe.example'}).fields.website).toBe('');
});

test("keeps the printed person when the code's name is the company", () => {
  const print = {firstName: 'Alex', lastName: 'Probe', company: 'Nordlicht Systeme GmbH'};
  const {fields} = combineWithPrint(print, {firstName: 'Nordlicht', lastName: 'Systeme'});
  expect(fields).toMatchObject(print);
});

test.each([
  ['a function', {firstName: 'Sales', lastName: 'Team'}],
  ['in reverse order', {firstName: 'Probe', lastName: 'Alex'}],
  ['only the first name', {lastName: 'Alex'}],
])("keeps the printed person when the code's name is %s", (_, codeFields) => {
  const print = {firstName: 'Alex', lastName: 'Probe'};
  expect(combineWithPrint(print, codeFields).fields).toMatchObject(print);
});

test('keeps the name of a person whose company bears it', () => {
  const code = {firstName: 'Alex', lastName: 'Probe', company: 'Alex Probe Consulting'};
  expect(combineWithPrint({}, code).fields).toMatchObject(code);
});

test.each([
  ['lastName', 'Probe', 'Brandt'],
  ['email', 'a.probe@probe.example', 'aprobe@probe.example'],
  ['phone', '+49 351 555012', '+49 351 555013'],
  ['phone', '202-555-0142 x11', '202-555-0142 x12'],
  ['street', 'Hafenweg 12', 'Hafenweg 13'],
])('marks the %s when the card says %s and the code %s', (field, printedValue, codeValue) => {
  const {uncertainFields} = combineWithPrint({[field]: printedValue}, {[field]: codeValue});
  expect(uncertainFields).toEqual([field]);
});

test.each([
  ['phone', '0351 555012', '+49351555012'],
  ['company', 'Nordlicht', 'Nordlicht Systeme GmbH'],
  ['website', 'www.probe.example', 'http://probe.example/'],
  ['country', 'Deutschland', 'Germany'],
])('does not mark the %s for the notations %s and %s', (field, printedValue, codeValue) => {
  const {uncertainFields} = combineWithPrint({[field]: printedValue}, {[field]: codeValue});
  expect(uncertainFields).toEqual([]);
});

test("does not put the printed street into the code's other city", () => {
  const {fields} = combineWithPrint({street: 'Hafenweg 12', city: 'Dresden'}, {city: 'Hamburg'});
  expect(fields).toMatchObject({street: '', city: 'Hamburg'});
});

test('does not repeat a number that the code files under the other field', () => {
  const {fields} = combineWithPrint({phone: '202 555 0142'}, {mobile: '+1 202 555 0142'});
  expect(fields).toMatchObject({phone: '', mobile: '+1 202 555 0142'});
});

test.each([
  ['the card', {phone: '202-555-0142 ext. 11'}, {phone: '+1 202 555 0142'}],
  ['the code', {}, {phone: '202-555-0142 x11'}],
])('keeps the extension that %s has beside the number', (_, printedFields, codeFields) => {
  expect(combineWithPrint(printedFields, codeFields).fields).toMatchObject({
    phone: '202-555-0142',
    phoneExtension: '11',
  });
});

test.each([';ext=11', ' extension 11', ' - ext 11', ' | ext. 11', ' Durchwahl 11'])(
  'keeps an extension that is printed as "%s"',
  extension => {
    expect(extractFromText('^Alex Probe', `Tel. 202-555-0142${extension}`)).toMatchObject({
      phone: '202-555-0142',
      phoneExtension: '11',
    });
  },
);

describe('a mobile number with an extension', () => {
  const PHONE_FIELDS = {phone: '202-555-0142', phoneExtension: '11', mobile: ''};

  test('on a card fills the empty phone field', () => {
    expect(extractFromText('^Alex Probe', 'Mobile 202-555-0142 ext. 11')).toMatchObject(
      PHONE_FIELDS,
    );
  });

  test('in a code fills the empty phone field', () => {
    const codeFields = interpretNumbers([{text: '202-555-0142;ext=11', type: 'CELL'}], 'US');

    expect(combineWithPrint({}, codeFields).fields).toMatchObject(PHONE_FIELDS);
  });

  test('beside a phone number is kept without the extension, and marked', () => {
    expect(combineWithPrint({phone: '202-555-0100', mobile: '202-555-0142 x11'})).toMatchObject({
      fields: {phone: '202-555-0100', mobile: '202-555-0142'},
      uncertainFields: ['mobile'],
    });
  });
});

test('reads a whole number after "Durchwahl" as the direct line', () => {
  const fields = extractFromText('^Alex Probe', 'Tel. 0351 555012 | Durchwahl 0351 555013');
  expect(fields.phone).toBe('0351 555013');
});
