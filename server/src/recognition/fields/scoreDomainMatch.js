import {
  containsApproximately,
  foldText,
  getSimilarity,
  listAsciiSpellings,
  splitWords,
} from '../text.js';
import {connectors, legalForms} from '../vocabulary/index.js';

const MATCH_SCORES = {containsDomain: 0.9, threeInitials: 0.9, twoInitials: 0.6, abbreviation: 0.6};
const MIN_SIMILARITY = 0.65;
const MIN_CONTAINED_LENGTH = 4;
const MIN_WORD_LENGTH = 3;
const LETTERS_PER_MISREADING = 6;
const MAX_ABBREVIATION_LENGTH = 5;

/** Tells whether `domain` has the initial of each word and a few letters between: `rst`. */
function isAbbreviation(domain, words) {
  if (words.length < 2 || domain.length > MAX_ABBREVIATION_LENGTH) {
    return false;
  }
  const patterns = words.map(foldText).map(word => word[0] + word.slice(1).replace(/./gu, '$&?'));
  return new RegExp(`^${patterns.join('')}$`, 'u').test(domain);
}

function scoreInitials(words, domainName) {
  const initials = words.map(word => foldText(word)[0]).join('');
  const domainWords = splitWords(domainName);
  if (initials.length === 2 && domainWords.includes(initials)) {
    return MATCH_SCORES.twoInitials;
  }
  // A long name has more words than its acronym has letters.
  if (domainWords.some(word => word.length > 2 && initials.startsWith(word))) {
    return MATCH_SCORES.threeInitials;
  }
  const isAbbreviated = domainWords.some(word => isAbbreviation(foldText(word), words));
  return isAbbreviated ? MATCH_SCORES.abbreviation : 0;
}

/** Returns the share of `domain` that `words` spell. */
function getSpelledShare(words, domain) {
  const occursInDomain = spelling =>
    containsApproximately(domain, spelling, LETTERS_PER_MISREADING);
  const spelledWords = words.filter(
    word => word.length >= MIN_WORD_LENGTH && listAsciiSpellings(word).some(occursInDomain),
  );
  return Math.min(1, spelledWords.join('').length / domain.length);
}

/** Scores from 0 to 1 how well `text` explains the name of a domain. */
export function scoreDomainMatch(text, domainName) {
  const domain = foldText(domainName);
  const words = splitWords(text).filter(word => !legalForms.has(word) && foldText(word) !== '');
  const contentWords = words.filter(word => !connectors.has(word));
  const similarity = Math.max(
    ...listAsciiSpellings(words.join('')).map(spelling => getSimilarity(spelling, domain)),
  );
  const containsDomain =
    domain.length >= MIN_CONTAINED_LENGTH &&
    listAsciiSpellings(text).some(spelling => spelling.includes(domain));
  return Math.max(
    scoreInitials(contentWords, domainName),
    similarity > MIN_SIMILARITY ? similarity : 0,
    getSpelledShare(contentWords, domain),
    containsDomain ? MATCH_SCORES.containsDomain : 0,
  );
}
