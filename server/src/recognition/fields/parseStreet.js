import {findMaxBy} from '../statistics.js';
import {countLetters, splitTokens, splitWords} from '../text.js';
import {addressUnits, identifierLabels, legalForms, streetTypes} from '../vocabulary/index.js';

const HOUSE_NUMBER =
  /^(?:n\.?[or°º]\.?:? ?)?\d{1,5} ?[a-z]?(?:[-/](?:\d{1,4}[a-z]?|[a-z])){0,3}(?: bis| ter)?$/i;
const LEADING_NUMBER = /^(?:no\.? ?)?(?:\d[\d/½%-]{0,9}[a-z]?,?|one|two) \S/i;
const TRAILING_NUMBER =
  /[\p{L}.,:] ?\d{1,4} ?[a-z]?(?: ?[-–/] ?(?:\d{1,4}[a-z]?|[a-z]{1,3})){0,3}\.?$/iu;
const POST_OFFICE_BOX = /^(p\.? ?o\.? ?box|postfach|postbus|case postale|b\.?p\.?) ?\d/i;

/** Splits at commas, but keeps a house number with its street: "14, rue Haute", "Via Alta, 19". */
function splitParts(text) {
  const parts = text
    .split(/[,;]|(?<=\p{L} \d{1,3})\. (?!.*\d{2})/u)
    .map(part => part.trim())
    .filter(Boolean);
  return parts.reduce((joined, part) => {
    const previous = joined.at(-1);
    const isContinuation =
      previous &&
      ((HOUSE_NUMBER.test(previous) && !/^\d+F$/.test(previous)) ||
        (HOUSE_NUMBER.test(part) &&
          !/\d\d|^\d/.test(previous) &&
          !addressUnits.occursIn(previous)));
    return isContinuation ? [...joined.slice(0, -1), `${previous}, ${part}`] : [...joined, part];
  }, []);
}

/** Cuts "Suite 200" and the like off the end of a street with a house number. */
function removeUnit(text) {
  const tokens = splitTokens(text);
  const unitIndex = tokens.findIndex(
    (token, index) =>
      index >= 2 &&
      /\d/.test(tokens.slice(0, index).join('')) &&
      (token.startsWith('#') ||
        (addressUnits.has(token) && /^#?\w?-?\d|^[A-Z]$/.test(tokens[index + 1] ?? ''))),
  );
  return unitIndex < 0 ? text : tokens.slice(0, unitIndex).join(' ');
}

function scoreStreet(text) {
  if (POST_OFFICE_BOX.test(text)) {
    return 2.2;
  }
  if (countLetters(text) < 1 || splitTokens(text).length > 8) {
    return 0;
  }
  const hasNumber = LEADING_NUMBER.test(text) || TRAILING_NUMBER.test(text);
  const hasStreetType = streetTypes.occursIn(text);
  const words = splitWords(text.replace(/\d(st|nd|rd|th)\b/gi, ''));
  if (words.some(identifierLabels.has) || (!hasNumber && legalForms.has(words.at(-1) ?? ''))) {
    return 0;
  }
  const endsWithStreetType = streetTypes.has(words.at(-1) ?? '');
  const isUnit =
    addressUnits.occursIn(text) &&
    !(LEADING_NUMBER.test(text) && words.some(streetTypes.has)) &&
    !(hasNumber && streetTypes.has(words.at(-2) ?? ''));
  return (
    (hasNumber ? 2.5 : 0) +
    (hasStreetType ? (hasNumber || endsWithStreetType ? 2 : 1.2) : 0) +
    0.02 * Math.min(countLetters(text), 20) -
    (countLetters(text) < 3 ? 0.7 : 0) -
    (isUnit ? 3 : 0)
  );
}

/** Finds the part of `text` that looks most like a street, as {street, score, before}. */
export function parseStreet(text) {
  const parts = splitParts(text.replace(/(?<=\p{Ll}{3}\.?) ?[S$](?= ?[A-D]?$)/u, ' 5'));
  const candidates = parts.map(removeUnit).map((street, index) => ({
    street: street.replace(/(?<=\d)%(?= )/, '½').replace(/(?<=\d ?[A-Z]?)\.$/i, ''),
    score: scoreStreet(street),
    before: parts.slice(0, index).join(', '),
  }));
  return findMaxBy(candidates, candidate => candidate.score);
}
