import {describe, expect, test} from 'vitest';
import {extractFields} from '../../src/recognition/fields/extractFields.js';
import {parsePersonName} from '../../src/recognition/fields/parsePersonName.js';
import {tightenAddresses} from '../../src/recognition/fields/tightenAddresses.js';
import {readFixture} from './support/images.js';
import {createLines, extractFromText, parseWordings} from './support/textCards.js';

const wordings = parseWordings(String(await readFixture('wordings.txt')));

describe('card wordings', () => {
  const simplify = value => value.toLowerCase().replace(/^https:\/\/|[^\p{L}\d]/gu, '');

  test.each(wordings)('reads $name', ({texts, expected}) => {
    const fields = extractFromText(...texts);

    const isExpected = ([field, value]) =>
      (expected[field] ?? ['']).map(simplify).includes(simplify(value));
    expect(Object.entries(fields).filter(entry => !isExpected(entry))).toEqual([]);
  });
});

describe('parsePersonName', () => {
  test.each([
    ['Prof. Dr.-Ing. Alex van den Probe', 'Alex', 'van den Probe'],
    ['Dipl.-Kfm. Hans-Peter Probe, MBA', 'Hans-Peter', 'Probe'],
    ['i. A. Alex Probe', 'Alex', 'Probe'],
    ['Alex J. Probe Jr.', 'Alex', 'Probe'],
    ['Marie DE LA PROBE', 'Marie', 'DE LA PROBE'],
    ['PROBE Alex', 'Alex', 'PROBE'],
    ['Probe, Alex', 'Alex', 'Probe'],
    ['Alex Ma', 'Alex', 'Ma'],
  ])('splits "%s"', (text, firstName, lastName) => {
    expect(parsePersonName(text)).toMatchObject({firstName, lastName});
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
    ['Alex KLüVER', 'Alex', 'Klüver'],
    ['Alex DiProbe', 'Alex', 'DiProbe'],
  ])('writes "%s" in the usual case', (text, firstName, lastName) => {
    expect(extractFromText(`^${text}`, 'Sales Manager')).toMatchObject({firstName, lastName});
  });
});

describe('phone numbers', () => {
  test.each([
    {
      name: 'skips a fax printed before the phone',
      texts: ['Fax 030 555012-99', 'Tel. 030 555012-10'],
      phone: '030 555012-10',
    },
    {
      name: 'skips a fax on the same line',
      texts: ['F 030 555012-99 T 030 555012-10'],
      phone: '030 555012-10',
    },
    {
      name: 'leaves the phone empty beside a lone fax',
      texts: ['Telefax: 030 555012-99'],
      phone: '',
    },
    {
      name: 'takes a number that is both phone and fax',
      texts: ['Tel./Fax 030 555012'],
      phone: '030 555012',
    },
    {
      name: 'drops the trunk prefix in brackets',
      texts: ['+49 (0)30 / 000 00-12'],
      phone: '+49 30 000 00-12',
    },
    {
      name: 'restores a plus sign read as 4',
      texts: ['Tel. 449 30 55501234', 'Fax +49 30 55501235'],
      phone: '+49 30 55501234',
    },
    {name: 'restores a zero read as O', texts: ['Tel. O30 555O12'], phone: '030 555012'},
    {name: 'ignores a tax number', texts: ['USt-IdNr. DE 294 555 012'], phone: ''},
    {name: 'ignores opening hours', texts: ['Mo-Fr 10.00 - 18.00'], phone: ''},
  ])('$name', ({texts, phone}) => {
    expect(extractFromText(...texts).phone).toBe(phone);
  });

  test('tells an unlabelled mobile number by its prefix', () => {
    expect(extractFromText('+49 171 5550123', '+49 30 555012')).toMatchObject({
      mobile: '+49 171 5550123',
      phone: '+49 30 555012',
    });
  });

  test('attaches a label from a column of its own', () => {
    const [label, number] = createLines(['Fax', '030 555012-99']);
    const numberBesideLabel = {
      ...number,
      top: label.top,
      bottom: label.bottom,
      left: 120,
      right: 300,
    };

    expect(extractFields([label, numberBesideLabel]).fields.phone).toBeUndefined();
  });
});

describe('addresses', () => {
  test.each([
    ['D-01067 Dresden', '01067', 'Dresden'],
    ['DE-49401 Probstadt', '49401', 'Probstadt'],
    ['80331 Munchen', '80331', 'München'],
    ['1016 GV Amsterdam', '1016 GV', 'Amsterdam'],
    ['London EC1A 7JQ', 'EC1A 7JQ', 'London'],
    ['Ottawa, ON K1A OB1', 'K1A 0B1', 'Ottawa'],
    ['Springfield, IL 62701-1234', '62701-1234', 'Springfield'],
  ])('splits "%s"', (text, postcode, city) => {
    expect(extractFromText(text)).toMatchObject({postcode, city});
  });

  test.each([' · ', ' / ', ' + ', ' I ', ' -', '. ', '-', ' '])(
    'splits a one-line address at a bullet read as "%s"',
    separator => {
      const fields = extractFromText(
        ['Probe GmbH', 'Hafenweg 12', '01067 Dresden'].join(separator),
      );

      expect(fields).toMatchObject({
        company: expect.stringMatching(/^Probe GmbH\.?$/),
        street: 'Hafenweg 12',
        postcode: '01067',
        city: 'Dresden',
      });
    },
  );

  test('does not take a house number for a postcode', () => {
    expect(extractFromText('2150 Harbor Road')).toMatchObject({
      street: '2150 Harbor Road',
      postcode: '',
    });
  });
});

describe('tightenAddresses', () => {
  test.each([
    ['alex.probe @ probe.example', 'alex.probe@probe.example'],
    ['alex. probe@probe .example', 'alex.probe@probe.example'],
    ['alex(@probe,example', 'alex@probe.example'],
    ['E-Mail: alex a probe.example', 'E-Mail: alex@probe.example'],
    ['www. probe. example', 'www.probe.example'],
    ['alex@probe.example www.probe.example', 'alex@probe.example www.probe.example'],
    ['Make it a probe', 'Make it a probe'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(tightenAddresses(text)).toBe(expected);
  });
});

describe('cross-checks', () => {
  test('repairs the mailbox from the name', () => {
    expect(extractFromText('Alex Holm', 'alex.h0lrn@probe.example').email).toBe(
      'alex.holm@probe.example',
    );
  });

  test('repairs the domain from the company', () => {
    expect(extractFromText('Nordlicht GmbH', 'info@nord1icht.example').email).toBe(
      'info@nordlicht.example',
    );
  });

  test('keeps a mailbox that spells an umlaut out', () => {
    expect(extractFromText('Alex Prüfer', 'a.pruefer@probe.example').email).toBe(
      'a.pruefer@probe.example',
    );
  });

  test('picks the reading of the name that the email confirms', () => {
    const [name, email] = createLines(['Alex Prohe', 'alex.probe@nordlicht.example']);

    const {fields} = extractFields([{...name, readings: ['Alex Prohe', 'Alex Probe']}, email]);

    expect(fields).toMatchObject({lastName: 'Probe', email: 'alex.probe@nordlicht.example'});
  });

  test('derives no company from a mail provider', () => {
    expect(extractFromText('Alex Probe', 'alex.probe@gmail.example').company).toBe('');
  });
});

describe('uncertain fields', () => {
  test('are none when all readings agree', () => {
    const lines = createLines(['Alex Probe', 'Sales Manager', 'Nordlicht GmbH', 'Tel. 030 555012']);

    expect(extractFields(lines).uncertainFields).toEqual([]);
  });

  test('include a number on which the readings differ', () => {
    const [line] = createLines(['Tel. 030 555012']);

    expect(
      extractFields([{...line, readings: [line.text, 'Tel. 030 555072']}]).uncertainFields,
    ).toEqual(['phone']);
  });

  test('include a company that is derived from the domain', () => {
    expect(extractFields(createLines(['info@nordlicht.example']))).toMatchObject({
      fields: {company: 'Nordlicht'},
      uncertainFields: ['company'],
    });
  });
});
