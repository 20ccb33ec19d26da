import {combineFields} from '../../../src/recognition/combineFields.js';
import {extractFields} from '../../../src/recognition/fields/extractFields.js';

const LABEL = /\{(\w+)([+!])? ([^}]*)\}/g;

/** Lays `texts` out as lines, each read twice alike. `^` marks large print, and `*` bold. */
export function createLines(texts) {
  let bottom = 0;
  return texts.map(markedText => {
    const text = markedText.replace(/^[*^]/, '');
    const height = markedText.startsWith('^') ? 36 : 20;
    const top = bottom + 14;
    bottom = top + height;
    return {
      text,
      readings: [text, text],
      readWords: [],
      confidence: 95,
      left: 0,
      right: 0.6 * height * text.length,
      top,
      bottom,
      height,
      weight: markedText.startsWith('*') ? 0.18 : 0.1,
    };
  });
}

/** Returns the lead fields of a card that prints `texts`. */
export function extractFromText(...texts) {
  return combineFields(extractFields(createLines(texts))).fields;
}

/** Returns the result of extractFields, where an array lists the readings of a doubtful line. */
export function extractFromReadings(...rows) {
  const lines = createLines(rows.map(row => [row].flat()[0]));
  return extractFields(
    lines.map((line, index) =>
      Array.isArray(rows[index]) ? {...line, readings: rows[index], confidence: 70} : line,
    ),
  );
}

/**
 * Parses the format of fixtures/cards/wordings.txt. `{field+ …}` continues a value, and
 * `{field! printed~expected}` is printed differently from its value.
 */
export function parseWordings(source) {
  return source
    .trim()
    .split('\n\n')
    .slice(1)
    .map(paragraph => {
      const [name, ...lines] = paragraph.split('\n');
      const expected = {};
      const takeLabel = (label, field, modifier, content) => {
        const values = content.split('~');
        expected[field] =
          modifier === '+'
            ? [`${expected[field][0]} ${content}`]
            : values.slice(modifier === '!' ? 1 : 0);
        return values[0];
      };
      return {name, texts: lines.map(line => line.replace(LABEL, takeLabel)), expected};
    });
}
