// Repairs printed words from a vocabulary, or from the card's email address and domains.
import {
  capitalizeWord,
  foldText,
  getEditDistance,
  getSimilarity,
  hasAccent,
  isUpperCase,
  listAsciiSpellings,
  splitWords,
} from '../text.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {findLookAlike, isHomoglyph} from './lookAlikes.js';

// Shorter words have too many neighbors at a distance of one letter.
const WORD_FOR_VOCABULARY = /[\p{L}\d]{6,30}/gu;
const WORD_FOR_ADDRESS = /[\p{L}\d]{4,40}/gu;
const MIN_READING_SIMILARITY = 0.7;

/** Returns `spelling` in the letter case of `word`. */
export function matchCase(word, spelling) {
  if (isUpperCase(word)) {
    return spelling.toUpperCase();
  }
  return /^\p{Ll}/u.test(word) ? spelling.toLowerCase() : capitalizeWord(spelling);
}

export const isKnownWord = word => hasAccent(word) || isEnglishWord(word) || isPersonName(word);

export const isStable = (word, readings) =>
  readings.every(reading => splitWords(reading).includes(word));

/**
 * Replaces each word of `text` on which the `readings` disagree with the entry of `vocabularies`
 * that is one letter away, unless it is a word or a name as it stands.
 */
export function respellFromVocabulary(text, readings, vocabularies) {
  const entries = vocabularies
    .flatMap(vocabulary => vocabulary.entries)
    .filter(entry => /^\p{L}+$/u.test(entry));
  return text.replace(WORD_FOR_VOCABULARY, word => {
    const isListed = vocabularies.some(vocabulary => vocabulary.has(word));
    if (isListed || isKnownWord(word) || isStable(word, readings)) {
      return word;
    }
    const entry = entries.find(
      other =>
        [0, 1].includes(other.length - word.length) &&
        getEditDistance(foldText(other), foldText(word)) === 1,
    );
    return entry ? matchCase(word, entry) : word;
  });
}

/** Tells whether one of `addresses` contains `word`. */
export const isSpelledIn = (word, addresses) =>
  addresses.some(address =>
    listAsciiSpellings(word).some(spelling => foldText(address).includes(spelling)),
  );

/** A capital "L" is read more reliably than the "l" of an address, which looks like an "I". */
export const isMisreadInitial = (word, spelling) => word.startsWith('L') && /^[i1]/.test(spelling);

function respellWordFromAddresses(word, readings, addresses) {
  const isClose = other =>
    other.length >= word.length - 1 &&
    getSimilarity(foldText(other), foldText(word)) >= MIN_READING_SIMILARITY;
  const confirmedReading = readings
    .flatMap(splitWords)
    .find(other => isClose(other) && isSpelledIn(other, addresses));
  if (confirmedReading) {
    return confirmedReading;
  }
  const spelling = addresses
    .map(address => findLookAlike(address.toLowerCase(), word))
    .find(Boolean);
  if (!spelling || isPersonName(word) || isMisreadInitial(word, spelling)) {
    return word;
  }
  const isWholeWord = addresses.flatMap(splitWords).includes(spelling);
  const isBetter =
    (isPersonName(spelling) && !isEnglishWord(word)) ||
    (isWholeWord && (!isStable(word, readings) || isHomoglyph(word, spelling)));
  return isBetter && !/\d/.test(spelling) ? matchCase(word, spelling) : word;
}

/**
 * Repairs the words of a printed name that the card's `addresses` spell differently: by another
 * reading of the line that agrees with them, or by their spelling if the readings all differ.
 */
export function respellFromAddresses(text, {readings}, addresses) {
  return text.replace(WORD_FOR_ADDRESS, word =>
    isSpelledIn(word, addresses) || hasAccent(word)
      ? word
      : respellWordFromAddresses(word, readings, addresses),
  );
}
