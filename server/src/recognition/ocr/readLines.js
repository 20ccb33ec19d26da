import {detectLocale} from '../detectLocale.js';
import {RENDERINGS} from '../layout/renderings.js';
import {countDigits, foldText, hasAccent} from '../text.js';
import {getConfidence, joinWords} from './mergeReadings.js';
import {orientLines} from './orientLines.js';

const MIN_TEXT_CONFIDENCE = 30;
const MIN_TEXT_SCORE = 45;
const MIN_RELIABLE_CONFIDENCE = 70;
const MIN_RETRIED_LENGTH = 5;
const MIN_NUMBER_DIGIT_COUNT = 4;
// Bounds the reading time of a blurred card, on which every line is doubtful.
const MAX_RETRIED_LINE_COUNT = 4;
const RETRY_RENDERINGS = [RENDERINGS.enlarged, RENDERINGS.thickened];
const RETRY_PRIORITY = {email: 3, number: 2, text: 1, none: 0};
// alex@probe, www, http
const INTERNET_ADDRESS = /\w ?@ ?\w|www|http/i;
// What an icon or a logo mark ahead of the text is read as: "@", "Re,"
const LEADING_ICON = /^\D{1,3} /;

function isLikelyText(line, words) {
  const text = joinWords(words);
  const isStrong = line.score >= MIN_TEXT_SCORE || getConfidence(words) >= MIN_TEXT_CONFIDENCE;
  return (
    (isStrong && foldText(text) !== '') ||
    countDigits(text) >= MIN_NUMBER_DIGIT_COUNT ||
    text.includes('@')
  );
}

/** Returns the language of reading number `readingIndex`, given the earlier `readings`. */
function chooseLanguage(readings, readingIndex, cardLanguage) {
  const [firstText, secondText] = readings.map(joinWords);
  // Several models lack the at sign. The German one has it, and is a second opinion on English.
  if (cardLanguage === 'eng' || INTERNET_ADDRESS.test(firstText)) {
    return readingIndex % 2 === 1 ? 'deu' : 'eng';
  }
  // The English model knows "é" and the German one does not, so French decides between them.
  const isFrench = firstText.includes('é') && secondText !== undefined && !hasAccent(secondText);
  return cardLanguage === 'deu' && isFrench ? 'fra' : cardLanguage;
}

/** Returns `result` with one more reading per entry of `renderings`. */
async function addReadings({line, readings}, renderings, {cardLanguage, readLine}) {
  const newReadings = await Promise.all(
    renderings.map((rendering, index) => {
      const language = chooseLanguage(readings, readings.length + index, cardLanguage);
      return readLine({line, rendering, language});
    }),
  );
  return {line, readings: [...readings, ...newReadings]};
}

/** Adds a second reading, and a third to break a tie or to confirm an email. */
async function confirmLine(firstResult, reader) {
  const result = await addReadings(firstResult, [RENDERINGS.denoised], reader);
  const [firstText, secondText] = result.readings.map(joinWords);
  const isConfirmed = firstText === secondText && !firstText.includes('@');
  return isConfirmed ? result : addReadings(result, [RENDERINGS.unsharpened], reader);
}

const getComparisonKey = text =>
  text
    .replace(LEADING_ICON, '')
    .toLowerCase()
    .replace(/[^\p{L}\d.@_]/gu, '');

function getRetryPriority({readings}) {
  const texts = readings.map(joinWords);
  const keys = texts.map(getComparisonKey);
  const variantCount = new Set(keys).size;
  const isWeak = Math.max(...readings.map(getConfidence)) < MIN_RELIABLE_CONFIDENCE;
  if (keys.every(key => key.length < MIN_RETRIED_LENGTH)) {
    return RETRY_PRIORITY.none;
  }
  if (texts.some(text => /\w@\w/.test(text))) {
    return variantCount > 1 || isWeak ? RETRY_PRIORITY.email : RETRY_PRIORITY.none;
  }
  const numbers = texts.map(text => text.replace(LEADING_ICON, '').replace(/\D/g, ''));
  if (new Set(numbers).size > 1 && countDigits(texts[0]) >= MIN_NUMBER_DIGIT_COUNT) {
    return RETRY_PRIORITY.number;
  }
  // The English reading lacks the accents, so only a disagreement of the later ones counts.
  return keys.at(-1) !== keys[1] || isWeak ? RETRY_PRIORITY.text : RETRY_PRIORITY.none;
}

/**
 * Reads each line in English, then in the card's language, and a third time if the two differ.
 * The most doubtful lines get two more readings.
 * @param {Function} readLine Takes {line, rendering, language} and resolves to its words.
 * @returns {Promise<{line: object, readings: object[][]}[]>}
 */
export async function readLines(detectedLines, readLine) {
  const readFirst = line => readLine({line, rendering: RENDERINGS.standard, language: 'eng'});
  const {lines, readings: sampleReadings} = await orientLines(detectedLines, readFirst);
  const firstReadings = await Promise.all(
    lines.map((line, index) => sampleReadings[index] ?? readFirst(line)),
  );
  const textLines = lines
    .map((line, index) => ({line, readings: [firstReadings[index]]}))
    .filter(({line, readings}) => isLikelyText(line, readings[0]));
  const {language} = detectLocale(textLines.map(({readings}) => joinWords(readings[0])).join('\n'));

  const reader = {cardLanguage: language, readLine};
  const results = await Promise.all(textLines.map(result => confirmLine(result, reader)));
  const doubtfulResults = results
    .filter(result => getRetryPriority(result) > RETRY_PRIORITY.none)
    .sort((first, second) => getRetryPriority(second) - getRetryPriority(first))
    .slice(0, MAX_RETRIED_LINE_COUNT);
  return Promise.all(
    results.map(result =>
      doubtfulResults.includes(result) ? addReadings(result, RETRY_RENDERINGS, reader) : result,
    ),
  );
}
