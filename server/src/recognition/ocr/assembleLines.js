import {getMedian, getSum} from '../statistics.js';
import {countLetters, foldText, getSimilarity} from '../text.js';
import {getConfidence, joinWords, mergeReadings} from './mergeReadings.js';
import {measureTypeface, splitAtStyleChanges} from './splitAtStyleChanges.js';

const MIN_LINE_CONFIDENCE = 35;
const MAX_ICON_CONFIDENCE = 72;
const MIN_READING_SIMILARITY = 0.6;
const MIN_REPEATED_LETTER_COUNT = 10;
const MAX_MARK_LENGTH = 3;
const MIN_MARK_STROKE_RATIO = 1.4;
const MAX_LINE_LENGTH = 200;
// In text heights.
const COLUMN_GAP = 1.3;
const COLUMN_GAP_BETWEEN_TWO_WORDS = 2;
const ALIGNED_COLUMN_GAP = 0.7;
const ALIGNMENT_TOLERANCE = 0.4;
const MAX_ALIGNED_ROW_DISTANCE = 4;
// In multiples of the character width, and of the line's typical word gap.
const COLUMN_GAP_IN_CHARACTERS = 2;
const COLUMN_GAP_IN_WORD_GAPS = 2;
// T, F:, +49, 12, &
const LABEL_OR_NUMBER = /^([TFMPC][.:]?|\+.*|\d\d|&\d?|0\d)$/;
// alex@probe, www, 555
const CONTACT_DETAIL = /\w@\w|www|\d{3}/;

/** Icons and logos beside the text come out as one or two characters of low confidence. */
const isIcon = ({text, confidence}) =>
  text.length <= 2 && confidence < MAX_ICON_CONFIDENCE && !LABEL_OR_NUMBER.test(text);

/** A logo mark is heavier than the text beside it, and each reading makes other letters of it. */
function startsWithLogoMark([first, ...rest], readings) {
  const isUnstable = readings.some(([word]) => word?.text !== first.text);
  const textStrokeWidth = measureTypeface(rest).strokeWidth;
  const isHeavy =
    textStrokeWidth > 0 && first.strokeWidth > MIN_MARK_STROKE_RATIO * textStrokeWidth;
  return (
    first.text.length <= MAX_MARK_LENGTH &&
    !LABEL_OR_NUMBER.test(first.text) &&
    isUnstable &&
    isHeavy
  );
}

/** Patterns and pictures come out as short words on which the readings disagree. */
function hasDivergentReadings({readings}) {
  const keys = readings.map(foldText);
  const hasAgreement = keys.some((key, index) =>
    keys.slice(index + 1).some(other => getSimilarity(key, other) > MIN_READING_SIMILARITY),
  );
  return keys.length > 1 && !hasAgreement;
}

/** A line that a curve crosses has a low confidence, but no pattern is read as the same long text. */
function hasRepeatedReading({readings}) {
  const keys = readings.map(foldText).filter(key => countLetters(key) >= MIN_REPEATED_LETTER_COUNT);
  return new Set(keys).size < keys.length;
}

const isText = line =>
  CONTACT_DETAIL.test(line.text) ||
  hasRepeatedReading(line) ||
  (foldText(line.text) !== '' &&
    line.confidence >= MIN_LINE_CONFIDENCE &&
    !hasDivergentReadings(line));

/** Tells whether a nearby one of `otherLines` starts where `word` does. */
function startsColumn(word, {top, height}, otherLines) {
  return otherLines.some(
    other =>
      Math.abs(other.left - word.left) < ALIGNMENT_TOLERANCE * height &&
      Math.abs(other.top - top) < MAX_ALIGNED_ROW_DISTANCE * height,
  );
}

/** Joins the words of `line`, with a bar wherever a gap separates two values. */
function joinColumns(line, allLines) {
  const {words, height} = line;
  const gaps = words.slice(1).map((word, index) => word.left - words[index].right);
  const characterWidth =
    getSum(words.map(word => word.right - word.left)) / getSum(words.map(word => word.text.length));
  const minGapInWordGaps = gaps.length > 2 ? COLUMN_GAP_IN_WORD_GAPS * getMedian(gaps) : 0;
  const minGap = Math.max(
    (words.length === 2 ? COLUMN_GAP_BETWEEN_TWO_WORDS : COLUMN_GAP) * height,
    COLUMN_GAP_IN_CHARACTERS * characterWidth,
    minGapInWordGaps,
  );
  const otherLines = allLines.filter(other => other !== line);
  const isColumnGap = (gap, word) =>
    gap > minGap ||
    (gaps.length > 1 &&
      gap >= Math.max(ALIGNED_COLUMN_GAP * height, COLUMN_GAP_IN_WORD_GAPS * Math.min(...gaps)) &&
      startsColumn(word, line, otherLines));
  return words
    .map((word, index) => (isColumnGap(gaps[index - 1], word) ? `| ${word.text}` : word.text))
    .join(' ');
}

/** Turns "D I G I T A L" into "DIGITAL". */
const joinSpacedLetters = text =>
  text.replace(/(?<!\S)\p{L}(?: \p{L}){3,}(?!\S)/gu, letters => letters.replaceAll(' ', ''));

const formatText = text => joinSpacedLetters(text.slice(0, MAX_LINE_LENGTH));

function mergeLine({line, readings}) {
  const allWords = mergeReadings(readings);
  const hasSymbol =
    allWords.length > 1 && (isIcon(allWords[0]) || startsWithLogoMark(allWords, readings));
  const words = allWords.slice(hasSymbol ? 1 : 0);
  const height = line.medianBottom - line.top;
  return {
    words,
    readings: readings.map(reading => formatText(joinWords(reading))),
    readWords: readings.flat().filter(word => countLetters(word.text) > 0 || /\d/.test(word.text)),
    confidence: getConfidence(words),
    left: line.left,
    right: line.right,
    top: line.top,
    bottom: line.medianBottom,
    height,
    weight: measureTypeface(readings[0]).strokeWidth / height,
  };
}

/**
 * Turns the readings of each line into one text line, from top to bottom. `readWords` are the
 * words of all readings, and `weight` is the stroke width in text heights.
 * @returns {{text, readings: string[], readWords, confidence, left, right, top, bottom, height,
 *   weight}[]}
 */
export function assembleLines(lineReadings) {
  const lines = lineReadings.flatMap(splitAtStyleChanges).map(mergeLine);
  return lines
    .map(line => ({...line, text: formatText(joinColumns(line, lines))}))
    .filter(isText)
    .sort((first, second) => first.top - second.top);
}
