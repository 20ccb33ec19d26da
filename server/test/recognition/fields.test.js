import {describe, expect, test} from 'vitest';
import {extractFields} from '../../src/recognition/fields/extractFields.js';
import {readFixture} from './support/images.js';
import {
  createLines,
  extractFromReadings,
  extractFromText,
  parseWordings,
} from './support/textCards.js';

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
    {name: 'ignores a Swiss VAT number', texts: ['CHE-123.456.789 MWST'], phone: ''},
    {
      name: 'ignores a VAT number whose label is misread',
      texts: ['USL-ldNc DE 294 555 012'],
      phone: '',
    },
    {
      name: 'ignores an unknown identifier',
      texts: ['Probe GmbH', 'Betriebsnr: 2945550123'],
      phone: '',
    },
    {name: 'drops an icon read as a 9', texts: ['9 030 555012'], phone: '030 555012'},
    {name: 'skips a fax below its label', texts: ['Fax', '030 555012-99'], phone: ''},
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

  test.each([
    [['Phone/Mobile: +49 171 5550123'], '+49 171 5550123', '+49 171 5550123'],
    [['Phone/Mobile:', '(415) 555-0123'], '415 555-0123', '415 555-0123'],
    [['Tel./Mobil: 030 555012 / 0171 5550123'], '030 555012', '0171 5550123'],
  ])('fills both fields from %j', (texts, phone, mobile) => {
    expect(extractFromText(...texts)).toMatchObject({phone, mobile});
  });

  test('tells an American mobile number by its icon', () => {
    const {fields} = extractFromReadings('(415) 555-0123', ['(628) 555-0124', 'DO (628) 555-0124']);

    expect(fields).toMatchObject({phone: '(415) 555-0123', mobile: '(628) 555-0124'});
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
    ['Bristol BS5 50T', 'BS5 5QT', 'Bristol'],
    ['61 - 200 Poznań', '61-200', 'Poznań'],
    ['Panipat-132103', '132103', 'Panipat'],
    ['6060 Hall in Tirol', '6060', 'Hall in Tirol'],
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
