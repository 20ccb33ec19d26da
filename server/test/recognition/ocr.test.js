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
    height: 20,
    strokeWidth: 2,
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
    {
      name: 'prefers a confident é to its absence',
      texts: ['Vésenaz', 'Vesenaz'],
      expected: 'Vésenaz',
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

  test('separates a narrow gap where a column starts', () => {
    const texts = ['Sales Manager  Hafenweg 12', `${' '.repeat(15)}01067 Dresden`];
    const lineReadings = texts.map((text, index) => {
      const words = createWords(text);
      const [top, medianBottom] = [30 * index, 30 * index + 20];
      return {line: {...LINE, left: words[0].left, top, medianBottom}, readings: [words, words]};
    });

    expect(assembleLines(lineReadings)[0].text).toBe('Sales Manager | Hafenweg 12');
  });

  test.each([
    {
      name: 'splits a bold name from a light title',
      text: 'Alex Probe Chief Taster',
      boldWordCount: 2,
      expected: ['Alex Probe', 'Chief Taster'],
    },
    {
      name: 'keeps a name in two weights whole',
      text: 'Alex Probe',
      boldWordCount: 1,
      expected: ['Alex Probe'],
    },
  ])('$name', ({text, boldWordCount, expected}) => {
    const words = createWords(text).map((word, index) => ({
      ...word,
      strokeWidth: index < boldWordCount ? 4 : 2,
    }));

    expect(assembleLines([{line: LINE, readings: [words]}]).map(line => line.text)).toEqual(
      expected,
    );
  });

  test('keeps a line of low confidence that two readings share', () => {
    const readings = ['Alex Probemann', 'Alex-Probemann', 'Alcx Prohemam'].map(text =>
      createWords(text, 0),
    );

    expect(assembleLines([{line: LINE, readings}])).toHaveLength(1);
  });

  test('joins letter-spaced capitals', () => {
    expect(assembleTexts('D I G I T A L', 'D I G I T A L')).toEqual(['DIGITAL']);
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

  test('reads a line with an é that the German model lacks in French', async () => {
    const texts = {eng: 'Rue de Genéve GmbH Strasse', deu: 'Rue de Geneve GmbH Strasse'};
    const readLine = async ({language}) => createWords(texts[language] ?? 'Rue de Genève');

    const [{readings}] = await readLines([LINE], readLine);

    expect(joinWords(readings[2])).toBe('Rue de Genève');
  });

  test.each([
    {name: 'reads an undisputed email three times', germanText: 'alex@probe.example', count: 3},
    {name: 'reads a disputed email five times', germanText: 'alex@prohe.example', count: 5},
  ])('$name', async ({germanText, count}) => {
    const readLine = async ({language}) =>
      createWords(language === 'deu' ? germanText : 'alex@probe.example');

    const [{readings}] = await readLines([LINE], readLine);

    expect(readings).toHaveLength(count);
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
    ['Rue du Lac 4, Genève +41 22 555 01 23', {language: 'fra', region: 'CH'}],
    ['Seestrasse 4, Zürich +41 44 555 01 23', {language: 'deu', region: 'CH'}],
    ['(415) 555-0123', {language: 'eng', region: 'US'}],
    ['Probe GmbH, Hafenweg 12', {language: 'deu', region: 'DE'}],
  ])('detects the locale of "%s"', (text, expected) => {
    expect(detectLocale(text)).toEqual(expected);
  });
});
