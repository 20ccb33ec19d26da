import {describe, expect, test} from 'vitest';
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
      academicTitle: 'Dr.',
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
      expected: {mobile: '+49-171-5550123 x1'},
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
      name: 'reads the company of a company card',
      version: '3.0',
      lines: ['N:;;;;', 'FN:Nordlicht GmbH', 'ORG:Nordlicht GmbH'],
      expected: {company: 'Nordlicht GmbH'},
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

describe('vCards as generators write them', () => {
  test.each([
    ['N:;Alex Brandt;;;', {firstName: 'Alex', lastName: 'Brandt'}],
    ['FN:Prueba Rivas\\, Elena', {firstName: 'Elena', lastName: 'Prueba Rivas'}],
    ['FN:Probe Jr.\\, Alex', {firstName: 'Alex', lastName: 'Probe'}],
    ['FN:Alex Probe\\, PhD', {firstName: 'Alex', lastName: 'Probe'}],
    ['FN:Alex Probe\\, CEO', {firstName: 'Alex', lastName: 'Probe'}],
    ['N:Brandt;Alex Brandt', {firstName: 'Alex', lastName: 'Brandt'}],
    ['N:Alex Brandt;Alex Brandt', {firstName: 'Alex', lastName: 'Brandt'}],
    ['N:Probe\\, PhD;Alex', {firstName: 'Alex', lastName: 'Probe'}],
    ['N:alex@probe.example;Alex\nFN:Alex Probe', {firstName: 'Alex', lastName: 'Probe'}],
    ['N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Prüfer;Alex', {lastName: 'Prüfer'}],
    ['TEL;TYPE=WORK:351 555012\nEMAIL:a@probe.de', {phone: '351 555012'}],
    ['ORG:Nordlicht\n email:a@probe.example', {company: 'Nordlicht', email: 'a@probe.example'}],
    ['URL:https://lnkd.in/a\nURL:probe.example', {website: 'probe.example'}],
    ['URL:http://\nURL:probe.example', {website: 'probe.example'}],
    ['FN:Alex Probe\\, Nordlicht GmbH', {firstName: 'Alex', lastName: 'Probe', company: undefined}],
    ['FN:Alex Probe\\, Nordlicht', {firstName: 'Alex', lastName: 'Probe'}],
    ['FN:Alex Probe\\, Inc.', {company: 'Alex Probe, Inc.'}],
    ['N:Probe;Dr. Alex', {firstName: 'Alex', lastName: 'Probe'}],
    ['FN:Nordlicht Systeme GmbH', {company: 'Nordlicht Systeme GmbH'}],
    ['N;ENCODING=QUOTED-PRINTABLE:Pr=FCfer;Alex', {lastName: 'Prüfer'}],
    ['N;CHARSET=ISO-8859-9;ENCODING=QUOTED-PRINTABLE:Pr=FCfer=FD;Alex', {lastName: 'Prüferı'}],
    ['N;CHARSET=windows-1252;ENCODING=QUOTED-PRINTABLE:=8Aimek;Alex', {lastName: 'Šimek'}],
    ['N;ENCODING=QUOTED-PRINTABLE:Pr=C3=\n =BCfer;Alex', {lastName: 'Prüfer'}],
    ['ORG;ENCODING=QUOTED-PRINTABLE:S=C3=BCd=\n AG', {company: 'Süd AG'}],
    ['ADR:;12 Harbor Road;Suite 4;Salem;OR;97301;USA', {street: '12 Harbor Road, Suite 4'}],
    ['ADR:;Suite 4;12 Harbor Road;Salem;OR;97301;USA', {street: '12 Harbor Road, Suite 4'}],
    ['ADR:Postfach 1234;;;Dresden;;01067;', {street: 'Postfach 1234', city: 'Dresden'}],
    ['TEL:+49 170 5550123', {phone: undefined, mobile: '+49 170 5550123'}],
    ['TEL;TYPE=MOBILE:202 555 0142', {phone: undefined, mobile: '202 555 0142'}],
    ['TEL;VALUE=uri:tel:+1-202-555-0142;ext=102', {phone: '+1-202-555-0142 x102'}],
    ['TEL;TYPE=workfax:+49 351 555099', {phone: undefined, mobile: undefined}],
    ['item1.TEL:202 555 0142\nitem1.X-ABLabel:Mobile', {phone: undefined, mobile: '202 555 0142'}],
    ['ORG:Nordlicht\n EMAIL:a@probe.example', {company: 'Nordlicht', email: 'a@probe.example'}],
    ['URL:https://de.linkedin.com/in/a\nURL:probe.example', {website: 'probe.example'}],
  ])('reads %j', (lines, expected) => {
    expect(parseVCardLines('3.0', lines)).toMatchObject(expected);
  });

  test.each([
    'ADR:Hafenweg 12 01067 Dresden',
    'ADR:;;Hafenweg 12\\, 01067 Dresden',
    'ADR:;;Hafenweg 12;01067;Dresden;;Germany',
    'ADR:;;Hafenweg 12;01067;;Dresden;Germany',
    'ADR:;;Hafenweg 12;01067 Dresden;;;',
    'ADR:;;Hafenweg 12;Dresden;01067;Germany',
    'ADR:Hafenweg 12;Dresden;01067;Germany',
    'ADR:;;Hafenweg 12;;;01067 Dresden;',
  ])('finds street, postcode and city in %s', line => {
    expect(parseVCardLines('3.0', line)).toMatchObject({
      street: 'Hafenweg 12',
      postcode: '01067',
      city: 'Dresden',
    });
  });

  test.each(['FN:alex@probe.example', 'FN:Nordlicht Systeme GmbH', 'N:GmbH;Nordlicht'])(
    'takes no name from %s',
    line => {
      expect(parseVCardLines('3.0', line).lastName).toBeUndefined();
    },
  );

  test.each([
    'BEGIN: vcard\nN:Probe;Alex\nORG:Nordlicht AG\nEND: vcard',
    'BEGIN:VCARD VERSION:3.0 N:Probe;Alex ORG:Nordlicht AG TEL;TYPE=WORK:030 555012 END:VCARD',
    'BEGIN:VCARD\\nN:Probe;Alex\\nORG:Nordlicht AG\\nEND:VCARD',
    'BEGIN:VCARD\\r\\nN:Probe;Alex\\r\\nORG:Nordlicht AG\\r\\nEND:VCARD',
    'BEGIN:VCARD N:Probe;Alex BDAY:1990-01-01 ORG:Nordlicht AG X-SKYPE:probe END:VCARD',
    'BEGIN:VCARDVERSION:3.0N:Probe;AlexFN:Alex ProbeORG:Nordlicht AGEND:VCARD',
  ])('separates the fields of %j', text => {
    expect(parseContactCode(text)).toMatchObject({
      firstName: 'Alex',
      lastName: 'Probe',
      company: 'Nordlicht AG',
    });
  });
});

test('reads a BIZCARD', () => {
  const text =
    'BIZCARD:N:Alex;X:Probe;T:Buyer;C:Nordlicht;A:Hafenweg 12, 01067 Dresden;' +
    'B:+49351555012;M:+491715550123;F:+49351555099;E:alex@probe.example;;';
  expect(parseContactCode(text)).toEqual({
    firstName: 'Alex',
    lastName: 'Probe',
    title: 'Buyer',
    company: 'Nordlicht',
    email: 'alex@probe.example',
    phone: '+49351555012',
    mobile: '+491715550123',
    street: 'Hafenweg 12',
    postcode: '01067',
    city: 'Dresden',
  });
});
