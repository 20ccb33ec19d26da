import {findMaxBy, sumWeights} from '../statistics.js';
import {applyReplacements, countLetters, splitTokens, splitWords} from '../text.js';
import {addressUnits, identifierLabels, legalForms, streetTypes} from '../vocabulary/index.js';

const WEIGHTS = {
  houseNumber: 2.5,
  streetType: 2,
  // Without a number, and not at the end: "Way of Life"
  looseStreetType: 1.2,
  letter: 0.02,
  fewLetters: -0.7,
  unit: -3,
};
const POST_OFFICE_BOX_SCORE = 2.2;
const MAX_TOKEN_COUNT = 8;
const MAX_COUNTED_LETTERS = 20;
const MIN_LETTER_COUNT = 3;

// No. 12, 14/A, 5 bis
const HOUSE_NUMBER =
  /^(?:n\.?[or°º]\.?:? ?)?\d{1,5} ?[a-z]?(?:[-/](?:\d{1,4}[a-z]?|[a-z])){0,3}(?: bis| ter)?$/i;
// 12 Mill Road, 3-14-6 Shibaura, Two Embarcadero Center
const LEADING_NUMBER = /^(?:no\.? ?)?(?:\d[\d/½%-]{0,9}[a-z]?,?|one|two) \S/i;
// Hafenweg 12a, Zeile 28/2/14, Shibaura 3-14-6
const TRAILING_NUMBER =
  /[\p{L}.,:] ?\d{1,4} ?[a-z]?(?: ?[-–/] ?(?:\d{1,4}[a-z]?|[a-z]{1,3})){0,3}\.?$/iu;
// P.O. Box 418, Postfach 217
const POST_OFFICE_BOX = /^(p\.? ?o\.? ?box|postfach|postbus|case postale|b\.?p\.?) ?\d/i;
// A comma, or one that was read as a dot: "Hafenweg 12. Dresden"
const PART_SEPARATOR = /[,;]|(?<=\p{L} \d{1,3})\. (?!.*\d{2})/u;
// 7F
const FLOOR = /^\d+F$/;
// The "200" of "Suite 200", and the "B" of "Ste B"
const UNIT_NUMBER = /^#?\w?-?\d|^[A-Z]$/;
// Hafenweg S
const MISREAD_FIVE = /(?<=\p{Ll}{3}\.?) ?[S$](?= ?[A-D]?$)/u;
const STREET_REPAIRS = [
  // Any label: "Laden: Hafenweg 12", but not "Cad. No: 27"
  [/^[\p{L} -]{2,28}: ?(?=.*\p{L}{3})/u, ''],
  // 318% Maple St
  [/(?<=\d)%(?= )/, '½'],
  // Budafoki út 56.
  [/(?<=\d ?[A-Z]?)\.$/i, ''],
  // uł. Polna
  [/^u[łI1]\./, 'ul.'],
];

/** Splits at commas, but keeps a house number with its street: "14, rue Haute", "Via Alta, 19". */
function splitParts(text) {
  const parts = text
    .split(PART_SEPARATOR)
    .map(part => part.trim())
    .filter(Boolean);
  return parts.reduce((joined, part) => {
    const previous = joined.at(-1) ?? '';
    const followsNumber = HOUSE_NUMBER.test(previous) && !FLOOR.test(previous);
    const lacksNumber =
      previous !== '' && !/\d\d|^\d/.test(previous) && !addressUnits.occursIn(previous);
    const isContinuation =
      followsNumber || (lacksNumber && HOUSE_NUMBER.test(part) && !FLOOR.test(part));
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
        (addressUnits.has(token) && UNIT_NUMBER.test(tokens[index + 1] ?? ''))),
  );
  return unitIndex < 0 ? text : tokens.slice(0, unitIndex).join(' ');
}

export const isPostOfficeBox = text => POST_OFFICE_BOX.test(text);

function scoreStreet(text) {
  if (isPostOfficeBox(text)) {
    return POST_OFFICE_BOX_SCORE;
  }
  const hasNumber = LEADING_NUMBER.test(text) || TRAILING_NUMBER.test(text);
  // The "st" of "1st" is no street type.
  const words = splitWords(text.replace(/\d(st|nd|rd|th)\b/gi, ''));
  const [lastWord = '', secondLastWord = ''] = words.toReversed();
  const isOtherText =
    countLetters(text) === 0 ||
    splitTokens(text).length > MAX_TOKEN_COUNT ||
    words.some(identifierLabels.has) ||
    (!hasNumber && legalForms.has(lastWord));
  if (isOtherText) {
    return 0;
  }
  const hasStreetType = streetTypes.occursIn(text);
  const isTypeInPosition = hasNumber || streetTypes.has(lastWord);
  // "12 Tower Road" and "Obere Haus Gasse 3" only contain a unit's word.
  const isNamedLikeUnit =
    (LEADING_NUMBER.test(text) && words.some(streetTypes.has)) ||
    (hasNumber && streetTypes.has(secondLastWord));
  return sumWeights(WEIGHTS, {
    houseNumber: hasNumber,
    streetType: hasStreetType && isTypeInPosition,
    looseStreetType: hasStreetType && !isTypeInPosition,
    letter: Math.min(countLetters(text), MAX_COUNTED_LETTERS),
    fewLetters: countLetters(text) < MIN_LETTER_COUNT,
    unit: addressUnits.occursIn(text) && !isNamedLikeUnit,
  });
}

/**
 * Finds the comma-separated part of `text` that looks most like a street.
 * @returns {{street, score, before, after} | undefined} `before` and `after` are the other parts.
 */
export function parseStreet(text) {
  const parts = splitParts(text.replace(MISREAD_FIVE, ' 5'));
  const candidates = parts.map(removeUnit).map((street, index) => ({
    street: applyReplacements(street, STREET_REPAIRS),
    score: scoreStreet(street),
    before: parts.slice(0, index).join(', '),
    after: parts.slice(index + 1).join(', '),
  }));
  return findMaxBy(candidates, candidate => candidate.score);
}
