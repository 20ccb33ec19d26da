import {detectLocale} from '../detectLocale.js';
import {flipLine} from '../layout/fitLine.js';
import {getSum} from '../statistics.js';
import {foldText} from '../text.js';
import {getConfidence, joinWords} from './mergeReadings.js';

// Tesseract's errors change with small changes to its input, so each reading gets another crop.
const RENDERINGS = [
  {textHeight: 28, stretch: 1, gamma: 0.75, paddingX: 6, paddingY: 3},
  {textHeight: 32, stretch: 1, gamma: 1, paddingX: 8, paddingY: 5},
  {textHeight: 28, stretch: 1.15, gamma: 1.2, paddingX: 6, paddingY: 2},
];
const ORIENTATION_SAMPLE_SIZE = 2;
const MAX_ORIENTATION_SAMPLE_SIZE = 6;
const UPRIGHT_CONFIDENCE = 75;
const MIN_TEXT_CONFIDENCE = 30;
const MIN_TEXT_SCORE = 45;

const getLegibility = readings =>
  getSum(readings.flat().map(word => foldText(word.text).length * word.confidence ** 2));

/** Returns `lines` the right way up, and the first readings that the decision took. */
async function orientLines(lines, readFirst) {
  const [upright, flipped] = [[], []];
  while (upright.length < Math.min(lines.length, MAX_ORIENTATION_SAMPLE_SIZE)) {
    const sample = lines.slice(upright.length, upright.length + ORIENTATION_SAMPLE_SIZE);
    upright.push(...(await Promise.all(sample.map(readFirst))));
    if (getConfidence(upright.flat()) >= UPRIGHT_CONFIDENCE) return {lines, readings: upright};
    flipped.push(...(await Promise.all(sample.map(flipLine).map(readFirst))));
    const ratio = getLegibility(flipped) / getLegibility(upright);
    if (ratio > 3 || ratio < 1 / 3) break;
  }
  return getLegibility(flipped) > getLegibility(upright)
    ? {lines: lines.map(flipLine), readings: flipped}
    : {lines, readings: upright};
}

function isLikelyText(line, words) {
  const characterCount = foldText(joinWords(words)).length;
  return (
    characterCount >= 1 &&
    (line.score >= MIN_TEXT_SCORE || getConfidence(words) >= MIN_TEXT_CONFIDENCE)
  );
}

/**
 * Reads each line in English, then in the card's language, and a third time if the two differ.
 * @param {Function} readLine Takes {line, rendering, language} and resolves to its words.
 * @returns {Promise<{line: object, readings: object[][]}[]>}
 */
export async function readLines(detectedLines, readLine) {
  const readFirst = line => readLine({line, rendering: RENDERINGS[0], language: 'eng'});
  const {lines, readings: sampleReadings} = await orientLines(detectedLines, readFirst);
  const firstReadings = await Promise.all(
    lines.map((line, index) => sampleReadings[index] ?? readFirst(line)),
  );
  const textLines = lines
    .map((line, index) => ({line, first: firstReadings[index]}))
    .filter(({line, first}) => isLikelyText(line, first));
  const {language} = detectLocale(textLines.map(({first}) => joinWords(first)).join('\n'));

  return Promise.all(
    textLines.map(async ({line, first}) => {
      // Several models lack the at sign, and addresses have no accents.
      const isAddress = /\w ?@ ?\w|www|http/i.test(joinWords(first));
      const lineLanguage = isAddress ? 'eng' : language;
      const read = rendering => readLine({line, rendering, language: lineLanguage});
      const second = await read(RENDERINGS[1]);
      if (joinWords(first) === joinWords(second) && !joinWords(first).includes('@')) return {line, readings: [first, second]};
      return {line, readings: [first, second, await read(RENDERINGS[2])]};
    }),
  );
}
