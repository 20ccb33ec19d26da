import {foldAccents} from '@fairjot/domain';

const SPELLED_OUT_LETTERS = {ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa'};
const MAX_INSERTION_COUNT = 2;

/** Returns `text` in lowercase, without accents, spaces and punctuation. */
export function foldText(text) {
  return foldAccents(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the ways in which `text` is written in an address: `muller` and `mueller`. */
export function listAsciiSpellings(text) {
  const spelledOut = text.toLowerCase().replace(/[äöüøå]/g, letter => SPELLED_OUT_LETTERS[letter]);
  return [...new Set([foldText(text), foldText(spelledOut)])];
}

/** Splits at everything except letters and digits. */
export const splitWords = text => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/** Splits at spaces only. */
export const splitTokens = text => text.split(' ').filter(Boolean);

export const countLetters = text => text.match(/\p{L}/gu)?.length ?? 0;

export const countDigits = text => text.match(/\d/g)?.length ?? 0;

export const hasAccent = text => /(?![a-z])\p{L}/iu.test(text);

export const isUpperCase = text => /\p{Lu}/u.test(text) && !/(?!ß)\p{Ll}/u.test(text);

export const isCapitalized = text => /^\p{Lu}/u.test(text);

export const capitalizeWord = word => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();

/** Returns the Levenshtein matrix: cell [i][j] compares the first i and j characters. */
export function computeEditMatrix(first, second) {
  const matrix = [Array.from({length: second.length + 1}, (_, column) => column)];
  for (let row = 1; row <= first.length; row++) {
    const [previous, current] = [matrix[row - 1], [row]];
    for (let column = 1; column <= second.length; column++) {
      const substitution = previous[column - 1] + (first[row - 1] === second[column - 1] ? 0 : 1);
      current.push(Math.min(substitution, previous[column] + 1, current[column - 1] + 1));
    }
    matrix.push(current);
  }
  return matrix;
}

export const getEditDistance = (first, second) => computeEditMatrix(first, second).at(-1).at(-1);

/** Returns 1 for equal strings and 0 for strings with nothing in common. */
export function getSimilarity(first, second) {
  return 1 - getEditDistance(first, second) / Math.max(1, first.length, second.length);
}

/** Tells whether `text` contains `pattern`, with at most one edit per `lettersPerEdit` letters. */
export function containsApproximately(text, pattern, lettersPerEdit) {
  const maxDistance = Math.floor(pattern.length / lettersPerEdit);
  const matchesAt = start => {
    const candidate = text.slice(start, start + pattern.length + MAX_INSERTION_COUNT);
    const prefixDistances = computeEditMatrix(pattern, candidate).at(-1);
    return Math.min(...prefixDistances) <= maxDistance;
  };
  return Array.from({length: text.length}, (_, start) => start).some(matchesAt);
}

/** Applies each [pattern, replacement] of `replacements` in turn. */
export function applyReplacements(text, replacements) {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}
