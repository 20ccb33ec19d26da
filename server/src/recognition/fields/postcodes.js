import {applyReplacements} from '../text.js';

/** Matches `source` unless it is part of a longer word or number. */
const createPattern = source =>
  new RegExp(String.raw`(?<![\p{L}\d/#])(?<!\d-)(?:${source})(?![\p{L}\d/]|-\d)`, 'giu');

// D-, CH -, and a lost hyphen: FI, "A "
const COUNTRY_PREFIX = '(?:[A-Z][A-Z1]{0,2} ?[-–] ?|F[IL]|^(?:[AD]|CH) )?';
// The "D-" of D-01067, the "CH " of CH 8001, and brackets
const PRINTED_COUNTRY_PREFIX = /^[A-Z][A-Z1]{0,2} ?[-–] ?|^F[IL]|^[A-Z]+ |[()]/gi;

/** `score` is how rarely the format occurs outside an address. The patterns allow misreadings. */
export const POSTCODE_FORMATS = [
  // London EC1A 7JQ, Manchester M12FJ
  {
    pattern: createPattern(
      String.raw`[A-Z]{1,2}\d[A-Z\d]? [\dO][A-Z0][A-Z]|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]0|[A-Z]{1,2}\d\d?\d[A-Z]{2}`,
    ),
    followsCity: true,
    score: 4,
  },
  // Ottawa, ON K1A 0B1; Dublin D02 XY45
  {
    pattern: createPattern(
      String.raw`[A-Z][\dOI][A-Z] ?[\dOI][A-Z2]\d|[A-Z]\d[\dW] [A-Z][A-Z\d]\d[A-Z\d]`,
    ),
    followsCity: true,
    score: 4,
  },
  // Salem, OR 97301-1234; Melbourne VIC 3000
  {
    pattern: createPattern(String.raw`\d{5}(?: ?[-–] ?\d{4})?|\d{4}`),
    followsCity: true,
    score: 0.5,
  },
  // Tokyo 108-0023, Pune 411 001, Campinas 13025-000
  {
    pattern: createPattern(String.raw`\d{3}-\d{3,4}|\d{3} ?\d{3}|\d{5}-\d{3}`),
    followsCity: true,
    score: 2,
  },
  // 1016 GV Amsterdam, but not "1200 SW Main Street"
  {
    pattern: /(?<![\p{L}\d])(?:NL ?- ?)?\d{4} ?(?!ST|SW|NW|NE|SE|EL)[A-Z]{2}(?= )/gu,
    followsCity: false,
    score: 3.5,
  },
  // 61-200 Poznań, 1200-014 Lisboa, 111 34 Stockholm, 69 002 Lyon
  {
    pattern: createPattern(
      String.raw`${COUNTRY_PREFIX}(?:\d\d-\d{3}|\d{4,5}-\d{3}|\d{3} \d\d|\d\d \d{3})`,
    ),
    followsCity: false,
    score: 3,
  },
  // D-01067 Dresden, 8001 Zürich
  {pattern: createPattern(String.raw`${COUNTRY_PREFIX}\d{4,5}`), followsCity: false, score: 2},
  // (M5507) Luján de Cuyo, C1043AAZ Buenos Aires
  {pattern: /\([A-Z]?\d{4}(?:[A-Z]{3})?\)|\b[A-Z]\d{4}[A-Z]{3}\b/g, followsCity: false, score: 3},
];

// British and Canadian postcodes have digits and letters at fixed positions.
const CANADIAN_POSTCODE = /^[A-Z][\dOI][A-Z] ?[\dOI][A-Z2]\d$/i;
const CANADIAN_REPAIRS = [
  // KOA OB1
  [/(?<=^.|^... ?)O(?! ?...$)/gi, '0'],
  // KIA IB1
  [/(?<=^.|^... ?)I(?! ?...$)/gi, '1'],
  // H4S 122
  [/2(?=\d$)/, 'Z'],
];
const BRITISH_REPAIRS = [
  // M1 OFJ
  [/(?<=^[A-Z]{1,2}\d[A-Z\d]? )O(?=[A-Z]{2}$)/i, '0'],
  // BS5 50T: the last two letters are never an O.
  [/(?<=^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]?)[0O]/i, 'Q'],
];

/** Returns the postcode in the matched `text`, without a country prefix and misread characters. */
export function normalizePostcode(text, {followsCity}) {
  if (!followsCity) {
    return text.replace(PRINTED_COUNTRY_PREFIX, '');
  }
  const repairs = CANADIAN_POSTCODE.test(text) ? CANADIAN_REPAIRS : BRITISH_REPAIRS;
  return applyReplacements(text, repairs).replace(/ ?[-–] ?/, '-');
}
