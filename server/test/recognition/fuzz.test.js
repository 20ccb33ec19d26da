import {CODE_FIELDS, CONTACT_FIELDS, getContactFieldError, GREETING_FIELDS} from '@fairjot/domain';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {interpretScan} from '../../src/recognition/interpretScan.js';

const OPTIONS = {seed: 20270110, numRuns: 150};
const QR_CAPACITY = 4296;
const PRINT_FRAGMENTS = [
  'Alex',
  'Probe',
  'van',
  'Dr.',
  'GmbH',
  'Manager',
  'of',
  'Tel.',
  'Fax',
  'F',
  '+49',
  '(0)',
  '030',
  '555012',
  '01067',
  'D-',
  'CA',
  'Dresden',
  'Str.',
  'Suite',
  '12',
  '@',
  'www.',
  'probe',
  '.de',
  'http://',
  'USA',
  'ß',
  'İ',
  '東',
  'constructor',
  ...' ,.-/|:&()"·',
];
const CODE_FRAGMENTS = [
  'N:',
  'FN:',
  'TEL',
  'ADR:',
  'ORG:',
  'URL:',
  'EMAIL:',
  ';CELL',
  ';QUOTED-PRINTABLE',
  '=C3',
  'Alex',
  '+49 30 555012',
  'END:VCARD',
  '\r\n',
  '\0',
  ...' =;:,"\\',
];

const joinFragments = (fragments, separator) =>
  fc
    .array(fc.constantFrom(...fragments), {maxLength: 14, size: 'max'})
    .map(parts => parts.join(separator));
const printedText = fc.oneof(
  joinFragments(PRINT_FRAGMENTS, ' '),
  joinFragments(PRINT_FRAGMENTS, ''),
  fc.string({unit: 'grapheme'}),
);

/** Returns what the pixel stages would deliver for rows of text, each with several readings. */
function createScan(rows, codeTexts = []) {
  const createWords = text =>
    [...text.matchAll(/\S+/g)].map(({0: word, index}) => ({
      text: word,
      confidence: 90,
      left: 10 * index,
      right: 10 * (index + word.length),
    }));
  const lineReadings = rows.map((texts, index) => ({
    line: {
      left: 0,
      right: 10 * texts[0].length + 10,
      top: 30 * index,
      medianBottom: 30 * index + 20,
    },
    readings: texts.map(createWords),
  }));
  return {lineReadings, codeTexts};
}

function expectValidFields(scan) {
  const {fields} = interpretScan(scan);
  const names = Object.keys(fields);
  expect(names.filter(field => ![...GREETING_FIELDS, ...CODE_FIELDS].includes(field))).toEqual(
    CONTACT_FIELDS,
  );
  expect(names.filter(field => getContactFieldError(field, fields[field]))).toEqual([]);
}

describe('the 12 fields are valid', () => {
  test('for any printed text', () => {
    const row = fc.tuple(printedText, printedText).map(([text, other]) => [text, text, other]);

    fc.assert(
      fc.property(fc.array(row, {maxLength: 8}), rows => expectValidFields(createScan(rows))),
      OPTIONS,
    );
  });

  test('for any QR text', () => {
    const codeText = fc
      .tuple(fc.constantFrom('BEGIN:VCARD\n', 'MECARD:', ''), joinFragments(CODE_FRAGMENTS, ''))
      .map(parts => parts.join(''));

    fc.assert(
      fc.property(codeText, text => expectValidFields(createScan([], [text]))),
      OPTIONS,
    );
  });
});

// A regular expression that backtracks exponentially never finishes on these, so the test times out.
describe('parsing terminates', () => {
  test.each(['a', '1', '1 ', '1-', '(', 'a.', 'a@', 'A. ', 'a ', 'www.', 'Dr. ', 'A, ', '01067 '])(
    'on a printed line of repeated "%s"',
    unit => {
      const text = `${unit.repeat(300).slice(0, 300)}!`;

      expectValidFields(createScan([[text, text]]));
    },
  );

  test.each(['a', '"', '\\', ';', '=', '=C3', ' \n', '(', 'A. ', 'A,'])(
    'on a full QR code of repeated %j',
    unit => {
      const filler = unit.repeat(QR_CAPACITY).slice(0, QR_CAPACITY);

      for (const prefix of [
        'BEGIN:VCARD\n',
        'BEGIN:VCARD\nFN;QUOTED-PRINTABLE:',
        'MECARD:N:',
        'MECARD:ADR:',
      ]) {
        expectValidFields(createScan([], [prefix + filler]));
      }
    },
  );
});
