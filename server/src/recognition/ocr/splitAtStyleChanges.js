// A logo and a name, or a name and a title, can share a baseline. Their type tells them apart.
import {findMaxBy, getMean} from '../statistics.js';
import {countDigits, countLetters} from '../text.js';

const MIN_HEIGHT_RATIO = 1.3;
const MIN_STROKE_RATIO = 1.3;
const MIN_LETTER_COUNT = 3;
const TALL_LETTER = /[\p{Lu}bdfhkl]/u;
// In text heights.
const MIN_WIDE_GAP = 0.9;
const MIN_GAP_BESIDE_NUMBERS = 1.3;

const getRatio = (first, second) => Math.max(first / second, second / first);

const isMeasurable = ({text, height}) =>
  countLetters(text) >= MIN_LETTER_COUNT && TALL_LETTER.test(text) && height > 0;

/** Returns the height of the tallest letters of `words`, and their mean stroke width. */
export function measureTypeface(words) {
  const measurable = words.filter(isMeasurable);
  return {
    wordCount: measurable.length,
    height: Math.max(0, ...measurable.map(word => word.height)),
    strokeWidth: getMean(measurable.map(word => word.strokeWidth)),
  };
}

/** Returns how much the type changes ahead of word `index`: above 1 for two separate values. */
function scoreStyleChange(words, index) {
  const [head, tail] = [words.slice(0, index), words.slice(index)].map(measureTypeface);
  const minWordCount = Math.min(head.wordCount, tail.wordCount);
  const gap = (words[index].left - words[index - 1].right) / Math.min(head.height, tail.height);
  const hasNumber = words.some(word => countDigits(word.text) > 1 || word.text.includes('@'));
  // One value often mixes two weights, as a light first name and a bold last name do.
  const canSplit = hasNumber
    ? gap > MIN_GAP_BESIDE_NUMBERS
    : minWordCount >= 2 || (gap > MIN_WIDE_GAP && head.wordCount + tail.wordCount >= 3);
  if (minWordCount === 0 || !canSplit) {
    return 0;
  }
  const change = Math.max(
    getRatio(head.height, tail.height) / MIN_HEIGHT_RATIO,
    getRatio(head.strokeWidth, tail.strokeWidth) / MIN_STROKE_RATIO,
  );
  return change > 1 ? change + gap : 0;
}

/** Splits a line and its readings wherever the size or the weight of the type changes. */
export function splitAtStyleChanges({line, readings}) {
  const [words] = readings;
  const index = findMaxBy([...words.keys()].slice(1), other => scoreStyleChange(words, other));
  if (!index || scoreStyleChange(words, index) === 0) {
    return [{line, readings}];
  }
  const boundary = (words[index - 1].right + words[index].left) / 2;
  const isInHead = word => (word.left + word.right) / 2 < boundary;
  const createPart = (extent, isInPart) => {
    const scale = measureTypeface(words.filter(isInPart)).height / measureTypeface(words).height;
    const top = line.medianBottom - scale * (line.medianBottom - line.top);
    return splitAtStyleChanges({
      line: {...line, ...extent, top},
      readings: readings.map(reading => reading.filter(isInPart)),
    });
  };
  return [
    ...createPart({right: words[index - 1].right}, isInHead),
    ...createPart({left: words[index].left}, word => !isInHead(word)),
  ];
}
