import {findMaxBy, getMean, getSum} from '../statistics.js';
import {computeEditMatrix, foldText, hasAccent} from '../text.js';

const BASE_VOTE = 25;
const ACCENT_BONUS = 1.5;
const MIN_ACCENT_CONFIDENCE = 25;
const MIN_ACUTE_CONFIDENCE = 80;

export const joinWords = words => words.map(word => word.text).join(' ');

/** Mean word confidence from 0 to 100, weighted by word length. */
export function getConfidence(words) {
  const length = getSum(words.map(word => word.text.length));
  return getSum(words.map(word => word.confidence * word.text.length)) / Math.max(1, length);
}

/** Cuts `text` into one piece per character of `pivot`: what stands in that character's position. */
function alignCharacters(pivot, text) {
  const matrix = computeEditMatrix(pivot, text);
  const pieces = Array.from({length: pivot.length}, () => '');
  let [row, column] = [pivot.length, text.length];
  while (column > 0) {
    const cost = pivot[row - 1] === text[column - 1] ? 0 : 1;
    const isMatch = row > 0 && matrix[row][column] === matrix[row - 1][column - 1] + cost;
    const isDeletion = !isMatch && row > 0 && matrix[row][column] === matrix[row - 1][column] + 1;
    const index = Math.max(0, row - 1);
    if (!isDeletion) {
      pieces[index] = text[--column] + pieces[index];
    }
    if (isMatch || isDeletion) {
      row--;
    }
  }
  return pieces;
}

/** Maps each word boundary of `pivotWords` that `words` shares to its word index in `words`. */
function alignBoundaries(pivotWords, words) {
  const pivot = joinWords(pivotWords);
  const pieces = alignCharacters(pivot, joinWords(words));
  const countWords = text => text.split(' ').length;
  const sharedBoundaries = [...pivot.matchAll(/ /g)]
    .filter(({index}) => pieces[index].startsWith(' '))
    .map(({index}) => [
      countWords(pivot.slice(0, index)),
      countWords(pieces.slice(0, index).join('')),
    ]);
  return new Map([[0, 0], ...sharedBoundaries, [pivotWords.length, words.length]]);
}

/** Replaces each character of `word` on which most of all readings agree against it. */
function applyCharacterMajority(word, otherTexts) {
  const alignments = otherTexts.map(text => alignCharacters(word.text, text));
  const text = Array.from({length: word.text.length}, (_, index) => {
    const pieces = [word.text[index], ...alignments.map(alignment => alignment[index])];
    return findMaxBy(pieces, piece => pieces.filter(other => other === piece).length);
  }).join('');
  return text.trim() === '' ? word : {...word, text: text.trim()};
}

function getVoteWeight(words) {
  const confidence = getConfidence(words);
  const text = joinWords(words);
  // The English model reads accented letters as plain ones, and is confident about it. It also
  // reads unknown accents as "é", but not confidently.
  const minConfidence = hasAccent(text.replaceAll('é', 'e'))
    ? MIN_ACCENT_CONFIDENCE
    : MIN_ACUTE_CONFIDENCE;
  const isAccented = hasAccent(text) && confidence > minConfidence;
  return (BASE_VOTE + confidence) * (isAccented ? ACCENT_BONUS : 1);
}

/** Picks one of several readings of the same words. */
function selectBestWords(candidates) {
  const listEqual = (words, normalize) =>
    candidates.filter(other => normalize(joinWords(other)) === normalize(joinWords(words)));
  const getSupport = words =>
    getSum([...listEqual(words, foldText), ...listEqual(words, String)].map(getVoteWeight));
  const best = findMaxBy(candidates, getSupport);
  const supporters = listEqual(best, foldText);
  const agreement = supporters.length / candidates.length;
  const confidence = getMean([Math.max(...supporters.map(getConfidence)), 100 * agreement]);
  const otherTexts = candidates.filter(other => other !== best).map(joinWords);
  const lacksMajority = agreement < 0.5 && best.length === 1 && !hasAccent(best[0].text);
  const words = lacksMajority ? [applyCharacterMajority(best[0], otherTexts)] : best;
  return words.map(word => ({...word, confidence}));
}

/**
 * Merges several readings of one line by a vote on each word.
 * @param {{text, confidence, left, right}[][]} readings The words of each reading.
 */
export function mergeReadings(readings) {
  const usable = readings.filter(words => words.length > 0);
  if (usable.length <= 1) {
    return usable[0] ?? [];
  }
  const pivot = findMaxBy(usable, getConfidence);
  const alignments = usable.map(words => alignBoundaries(pivot, words));
  const boundaries = [...pivot.keys(), pivot.length].filter(boundary =>
    alignments.every(alignment => alignment.has(boundary)),
  );
  return boundaries
    .slice(1)
    .flatMap((end, boundaryIndex) =>
      selectBestWords(
        usable.map((words, index) =>
          words.slice(alignments[index].get(boundaries[boundaryIndex]), alignments[index].get(end)),
        ),
      ),
    );
}
