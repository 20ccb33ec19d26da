import {findMaxBy} from '../statistics.js';
import {countLetters, foldText, getEditDistance, splitTokens} from '../text.js';
import {addressUnits, cities, identifierLabels, states, streetTypes} from '../vocabulary/index.js';
import {countries} from './countries.js';

const createPattern = source =>
  new RegExp(`(?<![\\p{L}\\d/#])(?<!\\d-)(?:${source})(?![\\p{L}\\d/]|-\\d)`, 'giu');
const COUNTRY_PREFIX = '(?:[A-Z][A-Z1]{0,2} ?[-–] ?|F[IL]|^(?:[AD]|CH) )?';
// `score` is how rarely the format occurs outside an address.
const POSTCODE_FORMATS = [
  {
    pattern: createPattern('[A-Z]{1,2}\\d[A-Z\\d]? [\\dO][A-Z]{2}|[A-Z]{1,2}\\d\\d?\\d[A-Z]{2}'),
    side: 'after',
    score: 4,
  },
  {
    pattern: createPattern(
      '[A-Z][\\dOI][A-Z] ?[\\dOI][A-Z2]\\d|[A-Z]\\d[\\dW] [A-Z][A-Z\\d]\\d[A-Z\\d]',
    ),
    side: 'after',
    score: 4,
  },
  {pattern: createPattern('\\d{5}(?: ?[-–] ?\\d{4})?|\\d{4}'), side: 'after', score: 0.5},
  {pattern: createPattern('\\d{3}-\\d{3,4}|\\d{3} ?\\d{3}|\\d{5}-\\d{3}'), side: 'after', score: 2},
  {
    pattern: /(?<![\p{L}\d])(?:NL ?- ?)?\d{4} ?(?!ST|SW|NW|NE|SE|EL)[A-Z]{2}(?= )/gu,
    side: 'before',
    score: 3.5,
  },
  {
    pattern: createPattern(
      `${COUNTRY_PREFIX}(?:\\d\\d-\\d{3}|\\d{4,5}-\\d{3}|\\d{3} \\d\\d|\\d\\d \\d{3})`,
    ),
    side: 'before',
    score: 3,
  },
  {pattern: createPattern(`${COUNTRY_PREFIX}\\d{4,5}`), side: 'before', score: 2},
  {pattern: /\([A-Z]?\d{4}(?:[A-Z]{3})?\)|\b[A-Z]\d{4}[A-Z]{3}\b/g, side: 'before', score: 3},
];

const trimPunctuation = text => text.replace(/^[ ,.:;/–—-]{1,9}|[ ,:;/–—-]{1,9}$/g, '');

/** Splits off the longest run of final words that `vocabulary` has. */
function splitTail(text, vocabulary) {
  const tokens = splitTokens(trimPunctuation(text).replace(/([,(])(?=\S)/g, '$1 '));
  const start = tokens.findIndex(
    (token, index) => tokens.length - index <= 4 && vocabulary.has(tokens.slice(index).join(' ')),
  );
  if (start < 0) {
    return [trimPunctuation(text), undefined];
  }
  return [
    trimPunctuation(tokens.slice(0, start).join(' ').replace(/ ?\($/, '')),
    tokens
      .slice(start)
      .join(' ')
      .replace(/^[( ]+|[),]+$/g, ''),
  ];
}

const isPlaceName = text =>
  countLetters(text) >= 3 && /^[\p{L} .'’/()-]{3,40}$/u.test(text) && splitTokens(text).length <= 6;

/** Splits "12 Main St Springfield" and "12 Main St, Springfield" before the city. */
function splitCity(text) {
  const commaIndex = text.lastIndexOf(',');
  // Dublin numbers its postal districts.
  const lastPart = text
    .slice(commaIndex + 1)
    .trim()
    .replace(/^(\p{L}+) \d\d?$/u, (part, name) => (cities.has(name) ? name : part));
  const tokens = splitTokens(lastPart);
  const isStreetEnd = token =>
    /\d/.test(token) ||
    (/\d/.test(lastPart) && (streetTypes.has(token) || /^[NS][EW]$/.test(token)));
  const cityStart = tokens.findLastIndex(isStreetEnd) + 1;
  const city = tokens.slice(cityStart).join(' ');
  if (!isPlaceName(city)) {
    return {before: text};
  }
  return {
    city,
    before: trimPunctuation(
      `${text.slice(0, commaIndex + 1)} ${tokens.slice(0, cityStart).join(' ')}`,
    ),
  };
}

/** Splits off a state. After a comma, a misread one counts too. */
function splitState(text) {
  const [rest, state] = splitTail(text, states);
  const [, head, tail] = /^(.+)[,.] ?([\p{L}\d ]{2,20})$/u.exec(rest) ?? [];
  if (state || !tail) {
    return [rest, state];
  }
  const isMisread = name =>
    name.length > 5 && getEditDistance(foldText(name), foldText(tail)) === 1;
  return /^[A-Z][A-Z\dl]$/.test(tail) || states.entries.some(isMisread) ? [head, tail] : [rest];
}

/** Reads "City, State" from the text before a postcode. */
export function parseCityAndState(text) {
  const [withoutCountry, country] = states.has(splitTokens(text).at(-1) ?? '')
    ? [text]
    : splitTail(text, countries);
  const [rest, state] = splitState(withoutCountry);
  const parsed = splitCity(rest);
  // New York, Washington and Singapore are cities as well.
  const city = parsed.city ?? [state, country].find(name => name?.length > 3 && cities.has(name));
  return {...parsed, city, state, country};
}

function parseCityAfterPostcode(text) {
  const [rest, country] = cities.has(text) ? [trimPunctuation(text)] : splitTail(text, countries);
  const [firstPart, ...otherParts] = (rest || (cities.has(country ?? '') ? country : '')).split(
    /,| \/ | ?\(| c[eé]dex/i,
  );
  const city = trimPunctuation(firstPart)
    .replace(/ [A-Z]{2}$/, '')
    .replace(/(?<=\p{L}{4})\.$/u, '')
    .replace(/ \d{1,2}$/, '');
  return {city: isPlaceName(city) ? city : undefined, country, after: otherParts.join(',')};
}

/** Restores the digits of a British or Canadian postcode, whose positions are fixed. */
function repairPostcode(postcode) {
  const toDigit = letter => ({O: '0', I: '1'})[letter.toUpperCase()] ?? letter;
  return postcode
    .replace(
      /^([A-Z])([\dOI])([A-Z] ?)([\dOI])([A-Z2])(\d)$/i,
      (match, first, second, third, fourth, fifth, sixth) =>
        first + toDigit(second) + third + toDigit(fourth) + fifth.replace('2', 'Z') + sixth,
    )
    .replace(/(?<=^[A-Z]{1,2}\d[A-Z\d]? )O(?=[A-Z]{2}$)/i, '0')
    .replace(/ ?[-–] ?/, '-');
}

function parseMatch(text, match, {side, score: formatScore}) {
  const [, before, label] =
    /^(.*?)((?:\b(?:P\.? ?C|C\.? ?P|CEP|zip(?: code)?|post(?:al)? ?code|pin)\.?:? ?)?)$/is.exec(
      text.slice(0, match.index),
    );
  const after = text.slice(match.index + match[0].length);
  const score = formatScore + (label ? 3 : 0);
  if (
    splitTokens(before).slice(-2).some(identifierLabels.has) ||
    /(box|postfach|bp|suite|room|since|seit|est)\W*$/i.test(before)
  ) {
    return [];
  }
  const postcode =
    side === 'before'
      ? match[0].replace(/^[A-Z][A-Z1]{0,2} ?[-–] ?|^F[IL]|^[A-Z]+ |[()]/gi, '')
      : repairPostcode(match[0]);
  if (side === 'before') {
    const {city, country, after: rest} = parseCityAfterPostcode(after);
    if (!city || (countries.has(city) && !cities.has(city))) {
      return [];
    }
    const isStreet =
      (splitTokens(city).slice(1).some(streetTypes.has) && !/ (am|an|im|in) /.test(city)) ||
      /^(rue|avenue|route|chemin|boul\w*|av)\b/i.test(city);
    const bonus =
      (cities.has(city) ? 2 : 0) +
      (postcode === match[0] ? 0 : 1) -
      (isStreet || addressUnits.has(city) ? 4 : 0);
    return [
      {postcode, city, country, before: trimPunctuation(before), after: rest, score: score + bonus},
    ];
  }
  // "DE-49401 Damme" has a country prefix, not a state.
  if (/\p{L}-$/u.test(before) && /^ \p{L}/u.test(after)) {
    return [];
  }
  const {city, state, country, before: rest} = parseCityAndState(before);
  const [trailingText, trailingCountry] = splitTail(after, countries);
  const bonus =
    (state ? 4 : 0) +
    (city && cities.has(city) ? 2 : 0) +
    (country || trailingCountry ? 1.5 : 0) -
    (countLetters(trailingText) > 2 ? 1.5 : 0) -
    (city && !state && streetTypes.occursIn(city) ? 1.5 : 0) -
    (!city && !state && score < 4 ? 1 : 0);
  return [
    {postcode, city, country: trailingCountry ?? country, before: rest, score: score + bonus},
  ];
}

/**
 * Finds the postcode in `text` and the city beside it.
 * @returns {{postcode, city, country, before, score} | undefined} `before` is the text ahead of both.
 */
export function parseLocality(text) {
  const candidates = POSTCODE_FORMATS.flatMap(format =>
    [...text.matchAll(format.pattern)].flatMap(match => parseMatch(text, match, format)),
  );
  return findMaxBy(candidates, candidate => candidate.score);
}
