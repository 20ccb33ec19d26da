import {getMedian, getSum} from '../statistics.js';
import {foldText, getSimilarity} from '../text.js';
import {getConfidence, joinWords, mergeReadings} from './mergeReadings.js';

const MIN_LINE_CONFIDENCE = 35;
const MAX_ICON_CONFIDENCE = 72;
const COLUMN_GAP = 1.3;
const COLUMN_GAP_IN_CHARACTERS = 2;
const MAX_LINE_LENGTH = 200;

/** Icons and logos beside the text come out as one or two characters of low confidence. */
function isIcon({text, confidence}) {
  const isLabelOrNumber = /^([TFMPC][.:]?|\+.*|\d\d|[&0]\d?)$/.test(text) && text !== '0';
  return text.length <= 2 && confidence < MAX_ICON_CONFIDENCE && !isLabelOrNumber;
}

/** Patterns and pictures come out as short words on which the readings disagree. */
function isGibberish({text, readings}) {
  const keys = readings.map(foldText);
  const hasAgreement = keys.some((key, index) =>
    keys.slice(index + 1).some(other => getSimilarity(key, other) > 0.6),
  );
  return keys.length > 1 && !hasAgreement && !/\d{3}|@/.test(text);
}

/** Joins `words`, with a bar wherever the gap is wide enough to separate two values. */
function joinColumns(words, height) {
  const gaps = words.slice(1).map((word, index) => word.left - words[index].right);
  const pitch =
    getSum(words.map(word => word.right - word.left)) / getSum(words.map(word => word.text.length));
  const minGap = Math.max(
    COLUMN_GAP * height,
    COLUMN_GAP_IN_CHARACTERS * pitch,
    gaps.length > 2 ? 2 * getMedian(gaps) : 0,
    words.length === 2 ? 2 * height : 0,
  );
  return words
    .map((word, index) => (gaps[index - 1] > minGap ? `| ${word.text}` : word.text))
    .join(' ');
}

/**
 * Turns the readings of each line into one text line, from top to bottom.
 * @returns {{text, readings: string[], confidence, left, right, top, bottom, height}[]}
 */
export function assembleLines(readLines) {
  return readLines
    .map(({line, readings}) => {
      const allWords = mergeReadings(readings);
      const words = allWords.length > 1 && isIcon(allWords[0]) ? allWords.slice(1) : allWords;
      const height = line.medianBottom - line.top;
      return {
        text: joinColumns(words, height).slice(0, MAX_LINE_LENGTH),
        readings: readings.map(reading => joinWords(reading).slice(0, MAX_LINE_LENGTH)),
        confidence: getConfidence(words),
        left: line.left,
        right: line.right,
        top: line.top,
        bottom: line.medianBottom,
        height,
      };
    })
    .filter(line => foldText(line.text) !== '' && !isGibberish(line))
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE || /\w@\w|www|\d{3}/.test(line.text))
    .sort((first, second) => first.top - second.top);
}
