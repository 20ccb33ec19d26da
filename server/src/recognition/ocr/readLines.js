import {detectLocale} from '../detectLocale.js';
import {flipLine} from '../layout/fitLine.js';
import {RENDERINGS} from '../layout/renderings.js';
import {getSum} from '../statistics.js';
import {foldText} from '../text.js';
import {getConfidence, joinWords} from './mergeReadings.js';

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
    if (getConfidence(upright.flat()) >= UPRIGHT_CONFIDENCE) {
      return {lines, readings: upright};
    }
    flipped.push(...(await Promise.all(sample.map(flipLine).map(readFirst))));
    const ratio = getLegibility(flipped) / getLegibility(upright);
    if (ratio > 3 || ratio < 1 / 3) {
      break;
    }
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

/** Returns a second reading of `line`, and a third to break a tie or to confirm an email. */
async function rereadLine(line, first, cardLanguage, readLine) {
  const firstText = joinWords(first);
  // Several models lack the at sign. The German one has it, and is a second opinion on English.
  const isEnglish = cardLanguage === 'eng' || /\w ?@ ?\w|www|http/i.test(firstText);
  const second = await readLine({
    line,
    rendering: RENDERINGS[1],
    language: isEnglish ? 'deu' : cardLanguage,
  });
  if (firstText === joinWords(second) && !firstText.includes('@')) {
    return [second];
  }
  return [
    second,
    await readLine({line, rendering: RENDERINGS[2], language: isEnglish ? 'eng' : cardLanguage}),
  ];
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
    textLines.map(async ({line, first}) => ({
      line,
      readings: [first, ...(await rereadLine(line, first, language, readLine))],
    })),
  );
}
