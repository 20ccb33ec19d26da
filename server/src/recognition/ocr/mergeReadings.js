import {findMaxBy, getMean, getSum} from '../statistics.js';
import {computeEditMatrix, foldText, hasAccent} from '../text.js';

const BASE_VOTE = 25;
const ACCENT_BONUS = 1.5;
const MIN_ACCENT_CONFIDENCE = 25;

export const joinWords = words => words.map(word => word.text).join(' ');

/** Mean word confidence from 0 to 100, weighted by word length. */
export function getConfidence(words) {
  const length = getSum(words.map(word => word.text.length));
  return getSum(words.map(word => word.confidence * word.text.length)) / Math.max(1, length);
}

/** Maps each word boundary of `pivotWords` that `words` shares to its word index in `words`. */
function alignBoundaries(pivotWords, words) {
  const [pivot, text] = [joinWords(pivotWords), joinWords(words)];
  const matrix = computeEditMatrix(pivot, text);
  const countWords = (line, end) => line.slice(0, end).split(' ').length;
  const boundaries = new Map([
    [0, 0],
    [pivotWords.length, words.length],
  ]);
  let [row, column] = [pivot.length, text.length];
  while (row > 0 && column > 0) {
    const cost = pivot[row - 1] === text[column - 1] ? 0 : 1;
    if (matrix[row][column] === matrix[row - 1][column - 1] + cost) {
      [row, column] = [row - 1, column - 1];
      if (cost === 0 && pivot[row] === ' ') {
        boundaries.set(countWords(pivot, row), countWords(text, column));
      }
    } else if (matrix[row][column] === matrix[row - 1][column] + 1) row--;
    else column--;
  }
  return boundaries;
}

/** Picks one of several readings of the same words. */
function electWords(candidates) {
  const getVote = words => {
    const confidence = getConfidence(words);
    // The English model reads accented letters as plain ones, and is confident about it.
    const isAccented =
      hasAccent(joinWords(words).replace(/é/g, 'e')) && confidence > MIN_ACCENT_CONFIDENCE;
    return (BASE_VOTE + confidence) * (isAccented ? ACCENT_BONUS : 1);
  };
  const getSupport = (words, normalize) => {
    const text = normalize(joinWords(words));
    return getSum(candidates.filter(other => normalize(joinWords(other)) === text).map(getVote));
  };
  const winner = findMaxBy(
    candidates,
    words => getSupport(words, foldText) + getSupport(words, text => text),
  );
  const key = foldText(joinWords(winner));
  const supporters = candidates.filter(other => foldText(joinWords(other)) === key);
  const agreement = supporters.length / candidates.length;
  const confidence = getMean([Math.max(...supporters.map(getConfidence)), 100 * agreement]);
  return winner.map(word => ({...word, confidence}));
}

/**
 * Merges several readings of one line by a vote on each word.
 * @param {{text, confidence, left, right}[][]} readings The words of each reading.
 */
export function mergeReadings(readings) {
  const usable = readings.filter(words => words.length > 0);
  if (usable.length <= 1) return usable[0] ?? [];
  const pivot = findMaxBy(usable, getConfidence);
  const alignments = usable.map(words => alignBoundaries(pivot, words));
  const cuts = [...pivot.keys(), pivot.length].filter(cut => alignments.every(map => map.has(cut)));
  return cuts
    .slice(1)
    .flatMap((end, cutIndex) =>
      electWords(
        usable.map((words, index) =>
          words.slice(alignments[index].get(cuts[cutIndex]), alignments[index].get(end)),
        ),
      ),
    );
}
