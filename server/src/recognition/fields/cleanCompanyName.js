import {
  countLetters,
  foldText,
  getEditDistance,
  isCapitalized,
  listAsciiSpellings,
  splitTokens,
  splitWords,
} from '../text.js';
import {organizations} from '../vocabulary/index.js';
import {hasLegalForm} from './legalForms.js';
import {
  isKnownWord,
  isMisreadInitial,
  isStable,
  matchCase,
  respellFromAddresses,
} from './respell.js';

const MAX_MARK_LENGTH = 3;
const GLUED_MARK_LENGTHS = [1, 2];
const MIN_DOMAIN_PREFIX_LENGTH = 4;
const COMPARED_PREFIX_LENGTH = 5;
const MIN_RESPELLED_LENGTH = 5;
// No word of a name: a single character other than "A" or a digit, or a sign as in "G)".
const SYMBOL = /^[^A\d]$|[^\p{L}\d.&]/u;
// What a logo beside two stacked lines leaves between them: PROBE (L) UNIVERSITY
const INNER_MARK = / \(\p{L}\)(?= )/u;
// The "4" of "Probe 4"
const FINAL_CHARACTER = / ([\p{L}\d])$/u;
const TRAILING_PUNCTUATION = /[ ,-]{1,5}$/;

function startsDomain(text, domainNames) {
  const prefix = foldText(text).slice(0, COMPARED_PREFIX_LENGTH);
  return (
    prefix.length >= MIN_DOMAIN_PREFIX_LENGTH &&
    domainNames.some(domainName => foldText(domainName).startsWith(prefix))
  );
}

/** Tells whether the word `first` is what Tesseract made of a logo mark ahead of `rest`. */
function isLogoMark(first, rest, readings, domainNames) {
  if (rest === '' || /^[&+]/.test(rest) || countLetters(first) > MAX_MARK_LENGTH) {
    return false;
  }
  const isUnstable = readings.some(
    reading => !foldText(reading).includes(foldText(first + rest.charAt(0))),
  );
  const isLowercase = /^\p{Ll}+$/u.test(first) && isCapitalized(rest);
  // "Die" and "Art" are words, so that three letters need stronger evidence.
  if (countLetters(first) === MAX_MARK_LENGTH) {
    return isUnstable || (isLowercase && startsDomain(rest, domainNames));
  }
  return isUnstable || startsDomain(rest, domainNames) || SYMBOL.test(first);
}

/** Removes a logo mark ahead of the name, as a word or glued to the name. */
function removeLogoMark({text, readings}, domainNames) {
  const [first, ...otherTokens] = splitTokens(text);
  if (startsDomain(text, domainNames) || organizations.getSpelling(first)) {
    return text;
  }
  const rest = otherTokens.join(' ');
  if (isLogoMark(first, rest, readings, domainNames)) {
    return rest;
  }
  const startsName = word =>
    startsDomain(word, domainNames) ||
    (/^\p{Lu}\p{Ll}/u.test(word) && organizations.getSpelling(word));
  return text.slice(GLUED_MARK_LENGTHS.find(length => startsName(first.slice(length))));
}

/** Lists the words of `domainNames`, without the parts that `printedWords` spell. */
function listUnspelledParts(domainNames, printedWords) {
  const spellings = printedWords
    .flatMap(listAsciiSpellings)
    .filter(({length}) => length >= MIN_DOMAIN_PREFIX_LENGTH);
  return domainNames
    .map(domainName =>
      spellings.reduce((rest, spelling) => rest.replace(spelling, ' '), domainName),
    )
    .flatMap(splitWords);
}

/**
 * A logo's lettering is read worse than a domain, and a picture may stand for one of its letters.
 * The domain therefore wins a difference of one letter.
 */
function respellLogo(text, readings, domainNames) {
  const parts = listUnspelledParts(domainNames, splitTokens(text));
  return text.replace(/[\p{L}\d@]+/gu, word => {
    if (word.length < MIN_RESPELLED_LENGTH || isKnownWord(word)) {
      return word;
    }
    // A logo mark can merge with the first letter, which leaves a word that the domain contains.
    const wholeWords = isStable(word, readings) ? [] : domainNames.flatMap(splitWords);
    const spelling = [...parts, ...wholeWords].find(
      part => part.length >= word.length && getEditDistance(part, word.toLowerCase()) === 1,
    );
    return spelling && !isMisreadInitial(word, spelling) ? matchCase(word, spelling) : word;
  });
}

/** Returns the company name in `segment`, without a logo mark and checked against the domains. */
export function cleanCompanyName(segment, domainNames) {
  const unmarked = removeLogoMark(segment, domainNames)
    .replace(INNER_MARK, '')
    .replace(FINAL_CHARACTER, (match, character) =>
      isStable(character, segment.readings) ? match : '',
    );
  const text = respellFromAddresses(unmarked, segment, domainNames);
  return (hasLegalForm(text) ? text : respellLogo(text, segment.readings, domainNames)).replace(
    TRAILING_PUNCTUATION,
    '',
  );
}
