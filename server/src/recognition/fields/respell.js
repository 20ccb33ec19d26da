import {capitalizeWord, foldText, getEditDistance, hasAccent, isUpperCase} from '../text.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';

/** Returns `spelling` in the letter case of `word`. */
export function matchCase(word, spelling) {
  if (isUpperCase(word)) {
    return spelling.toUpperCase();
  }
  return /^\p{Ll}/u.test(word) ? spelling.toLowerCase() : capitalizeWord(spelling);
}

/**
 * Replaces each word of `text` on which the `readings` disagree with the entry of `vocabularies`
 * that is one letter away, unless it is a word or a name as it stands.
 */
export function respellFromVocabulary(text, readings, vocabularies) {
  const entries = vocabularies
    .flatMap(vocabulary => vocabulary.entries)
    .filter(entry => /^\p{L}+$/u.test(entry));
  return text.replace(/[\p{L}\d]{6,30}/gu, word => {
    const key = foldText(word);
    const isStable = readings.every(reading => reading.includes(word));
    if (
      isStable ||
      hasAccent(word) ||
      isEnglishWord(word) ||
      isPersonName(word) ||
      vocabularies.some(vocabulary => vocabulary.has(word))
    ) {
      return word;
    }
    const entry = entries.find(
      other =>
        other.length >= word.length &&
        other.length <= word.length + 1 &&
        getEditDistance(foldText(other), key) === 1,
    );
    return entry ? matchCase(word, entry) : word;
  });
}
