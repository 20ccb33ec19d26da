import {
  countLetters,
  foldText,
  getEditDistance,
  hasAccent,
  splitTokens,
  splitWords,
} from '../text.js';
import {organizations} from '../vocabulary/index.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {confirmSpelling} from './crossCheck.js';
import {hasLegalForm} from './legalForms.js';
import {matchCase} from './respell.js';

const MAX_MARK_LENGTH = 2;
const MIN_RESPELLED_LENGTH = 7;

/** Removes what Tesseract made of a logo mark before the name, as a word or glued to the name. */
function removeLogoMark({text, readings}, domainNames) {
  const [first, ...rest] = splitTokens(text);
  const startsDomain = start =>
    foldText(start).length >= 4 &&
    domainNames.some(domainName => foldText(domainName).startsWith(foldText(start).slice(0, 5)));
  if (startsDomain(text) || organizations.getSpelling(first)) {
    return text;
  }
  const isUnstable = readings.some(reading => !reading.includes(`${first} `));
  const isMark =
    countLetters(first) <= MAX_MARK_LENGTH &&
    (isUnstable || startsDomain(rest.join('')) || /^[^A\d]$|[^\p{L}\d.&]/u.test(first));
  if (isMark && rest.length > 0 && !/^[&+]/.test(rest[0])) {
    return rest.join(' ');
  }
  const offset = [1, MAX_MARK_LENGTH].find(
    length =>
      startsDomain(first.slice(length)) ||
      (/^\p{Lu}\p{Ll}/u.test(first.slice(length)) &&
        organizations.getSpelling(first.slice(length))),
  );
  return text.slice(offset);
}

/** A logo's lettering is read worse than a domain, so the domain wins a one-letter difference. */
function respellLogo(text, domainNames) {
  return text.replace(/[\p{L}\d]+/gu, word => {
    if (
      word.length < MIN_RESPELLED_LENGTH ||
      hasAccent(word) ||
      isEnglishWord(word) ||
      isPersonName(word)
    ) {
      return word;
    }
    const spelling = domainNames
      .flatMap(splitWords)
      .find(
        other => other.length === word.length && getEditDistance(other, word.toLowerCase()) === 1,
      );
    return spelling ? matchCase(word, spelling) : word;
  });
}

/** Returns the company name in `segment`, without a logo mark and checked against the domains. */
export function cleanCompanyName(segment, domainNames) {
  const text = confirmSpelling(removeLogoMark(segment, domainNames), segment, domainNames);
  return (hasLegalForm(text) ? text : respellLogo(text, domainNames)).replace(/[ ,-]{1,5}$/, '');
}
