import {describe, expect, test} from 'vitest';
import {detectLocale} from '../../src/recognition/detectLocale.js';
import {assembleLines} from '../../src/recognition/ocr/assembleLines.js';
import {joinWords, mergeReadings} from '../../src/recognition/ocr/mergeReadings.js';
import {readLines} from '../../src/recognition/ocr/readLines.js';

const LINE = {
  angle: 0,
  left: 0,
  right: 400,
  top: 0,
  bottom: 24,
  medianTop: 6,
  medianBottom: 20,
  score: 100,
};

/** Lays the words of `text` out at 10 pixels a character. */
function createWords(text, confidence = 90) {
  return [...text.matchAll(/\S+/g)].map(({0: word, index}) => ({
    text: word,
    confidence,
    left: 10 * index,
    right: 10 * (index + word.length),
  }));
}

describe('mergeReadings', () => {
  test.each([
    {
      name: 'takes the majority on each word',
      texts: ['Alex Prohe', 'A1ex Probe', 'Alex Probe'],
      expected: 'Alex Probe',
    },
    {
      name: 'aligns readings with different spaces',
      texts: ['Al ex Probe', 'Alex Prohe', 'Alex Probe'],
      expected: 'Alex Probe',
    },
    {
      name: 'prefers an accent to its absence',
      texts: ['Alex Prufer', 'Alex Prüfer'],
      expected: 'Alex Prüfer',
    },
    {
      name: 'votes on each character when all readings differ',
      texts: ['N0rdlicht', 'Nord1icht', 'Nordlichl'],
      expected: 'Nordlicht',
    },
    {name: 'skips an empty reading', texts: ['', 'Alex Probe'], expected: 'Alex Probe'},
  ])('$name', ({texts, expected}) => {
    expect(joinWords(mergeReadings(texts.map(text => createWords(text))))).toBe(expected);
  });
});

describe('assembleLines', () => {
  const assembleTexts = (...texts) =>
    assembleLines([{line: LINE, readings: texts.map(text => createWords(text, 70))}]).map(
      line => line.text,
    );

  test('separates columns with a bar', () => {
    expect(assembleTexts('Alex Probe      Owner', 'Alex Probe      Owner')).toEqual([
      'Alex Probe | Owner',
    ]);
  });

  test('drops an icon ahead of the text', () => {
    expect(assembleTexts('© Hafenweg 12', '8 Hafenweg 12', 'Q Hafenweg 12')).toEqual([
      'Hafenweg 12',
    ]);
  });

  test('drops a line on which no two readings agree', () => {
    expect(assembleTexts('ee aD oy', 'Wr Tm', 'sssn')).toEqual([]);
  });
});

describe('readLines', () => {
  test('turns an upside-down card over', async () => {
    const readLine = async ({line}) =>
      line.angle === 0 ? createWords('eqoJd xalv', 20) : createWords('Alex Probe');

    const [{readings}] = await readLines([LINE], readLine);

    expect(joinWords(readings[0])).toBe('Alex Probe');
  });

  test("reads again in the card's language", async () => {
    const readLine = async ({language}) =>
      createWords(language === 'pol' ? 'Łódź +48 42 555 01 23' : 'Lodz +48 42 555 01 23');

    const [{readings}] = await readLines([LINE], readLine);

    expect(joinWords(readings[1])).toContain('Łódź');
  });
});

describe('detectLocale', () => {
  test.each([
    ['Sales Manager +43 1 555 01 23', {language: 'deu', region: 'AT'}],
    ['alex@probe.pl', {language: 'pol', region: 'PL'}],
    ['Tél. 02 61 91 00 12', {language: 'fra', region: 'FR'}],
    ['(415) 555-0123', {language: 'eng', region: 'US'}],
    ['Probe GmbH, Hafenweg 12', {language: 'deu', region: 'DE'}],
  ])('places "%s"', (text, expected) => {
    expect(detectLocale(text)).toEqual(expected);
  });
});
