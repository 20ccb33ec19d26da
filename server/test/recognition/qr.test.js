import {describe, expect, test} from 'vitest';
import {combineFields} from '../../src/recognition/combineFields.js';
import {parseContactCode} from '../../src/recognition/qr/parseContactCode.js';

const parseVCardLines = (version, ...lines) =>
  parseContactCode(['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n'));

describe('vCard', () => {
  test('reads all fields of version 3.0', () => {
    const fields = parseVCardLines(
      '3.0',
      'N:Probe;Alex;;Dr.;',
      'ORG:Nordlicht GmbH;Einkauf',
      'TITLE:Buyer',
      'TEL;TYPE=WORK,VOICE:+49 351 555012',
      'TEL;TYPE=CELL:+49 171 5550123',
      'EMAIL;TYPE=INTERNET:alex@nordlicht.example',
      'URL:https://nordlicht.example',
      'ADR;TYPE=WORK:;;Hafenweg 12;Dresden;;01067;Germany',
    );

    expect(fields).toEqual({
      firstName: 'Alex',
      lastName: 'Probe',
      title: 'Buyer',
      company: 'Nordlicht GmbH',
      email: 'alex@nordlicht.example',
      phone: '+49 351 555012',
      mobile: '+49 171 5550123',
      website: 'https://nordlicht.example',
      street: 'Hafenweg 12',
      city: 'Dresden',
      postcode: '01067',
      country: 'Germany',
    });
  });

  test.each([
    {
      name: 'reads bare parameters',
      version: '2.1',
      lines: ['TEL;WORK;VOICE:030 555012'],
      expected: {phone: '030 555012'},
    },
    {
      name: 'decodes a character split by a soft line break',
      version: '2.1',
      lines: ['N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Pr=C3=', '=BCfer;Alex'],
      expected: {lastName: 'Prüfer'},
    },
    {
      name: 'decodes Latin-1',
      version: '2.1',
      lines: ['N;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Pr=FCfer;Alex'],
      expected: {lastName: 'Prüfer'},
    },
    {
      name: 'reads a tel URI with quoted types',
      version: '4.0',
      lines: ['TEL;VALUE=uri;TYPE="voice,cell":tel:+49-171-5550123;ext=1'],
      expected: {mobile: 'tel:+49-171-5550123'},
    },
    {
      name: 'skips a fax',
      version: '3.0',
      lines: ['TEL;TYPE=WORK,FAX:030 555099', 'TEL:030 555012'],
      expected: {phone: '030 555012'},
    },
    {
      name: 'prefers work to home',
      version: '3.0',
      lines: ['EMAIL;TYPE=HOME:a@home.example', 'EMAIL;TYPE=WORK:a@work.example'],
      expected: {email: 'a@work.example'},
    },
    {
      name: 'unfolds lines',
      version: '3.0',
      lines: ['TITLE:Head of Pur', ' chasing'],
      expected: {title: 'Head of Purchasing'},
    },
    {
      name: 'resolves escapes',
      version: '3.0',
      lines: ['ORG:Nord\\; Süd\\, AG'],
      expected: {company: 'Nord; Süd, AG'},
    },
    {
      name: 'reads grouped properties',
      version: '3.0',
      lines: ['item1.URL:https\\://probe.example'],
      expected: {website: 'https://probe.example'},
    },
    {
      name: 'splits FN when N is absent',
      version: '4.0',
      lines: ['FN:Dr. Alex van den Probe'],
      expected: {firstName: 'Alex', lastName: 'van den Probe'},
    },
    {
      name: 'keeps a lone last name',
      version: '3.0',
      lines: ['N:Probe'],
      expected: {lastName: 'Probe'},
    },
    {
      name: 'takes no name from a company card',
      version: '3.0',
      lines: ['N:;;;;', 'FN:Nordlicht GmbH', 'ORG:Nordlicht GmbH'],
      expected: {lastName: undefined},
    },
  ])('$name', ({version, lines, expected}) => {
    expect(parseVCardLines(version, ...lines)).toMatchObject(expected);
  });
});

describe('MeCard', () => {
  test.each([
    ['MECARD:N:Probe,Alex;;', {firstName: 'Alex', lastName: 'Probe'}],
    ['MECARD:N:Alex Probe;;', {firstName: 'Alex', lastName: 'Probe'}],
    [
      'MECARD:ORG:Nord\\; Süd;URL:https\\://probe.example;;',
      {company: 'Nord; Süd', website: 'https://probe.example'},
    ],
    ['MECARD:TEL:+491715550123;TEL:+4930555012;;', {mobile: '+491715550123', phone: '+4930555012'}],
    [
      'MECARD:ADR:,,Hafenweg 12,Dresden,,01067,Germany;;',
      {street: 'Hafenweg 12', postcode: '01067'},
    ],
    ['MECARD:ADR:Hafenweg 12, 01067 Dresden;;', {street: 'Hafenweg 12', city: 'Dresden'}],
  ])('reads %s', (text, expected) => {
    expect(parseContactCode(text)).toMatchObject(expected);
  });
});

test.each(['https://probe.example/alex', '00412345', ''])('"%s" is not a contact', text => {
  expect(parseContactCode(text)).toBeNull();
});

describe('combineFields', () => {
  const printed = {
    fields: {lastName: 'Prohe', email: 'alex@probe.example'},
    uncertainFields: ['lastName'],
  };

  test("takes the code's value and clears the doubt", () => {
    expect(combineFields(printed, {lastName: 'Probe'})).toMatchObject({
      fields: {lastName: 'Probe'},
      uncertainFields: [],
    });
  });

  test("keeps the printed value when the code's is invalid", () => {
    expect(combineFields(printed, {email: 'none'}).fields.email).toBe('alex@probe.example');
  });

  test('drops a website that is not http', () => {
    expect(combineFields(printed, {website: 'ftp://probe.example'}).fields.website).toBe('');
  });
});
