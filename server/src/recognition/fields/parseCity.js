import {applyReplacements, countLetters, foldText, getEditDistance, splitTokens} from '../text.js';
import {addressUnits, cities, states, streetTypes} from '../vocabulary/index.js';
import {countries} from './countries.js';

const MAX_TAIL_TOKEN_COUNT = 4;
const MAX_CITY_TOKEN_COUNT = 6;
const MIN_CITY_LETTER_COUNT = 3;
const MIN_FUZZY_STATE_LENGTH = 6;
// St. Veit, Hof/Saale, L'Isle
const CITY_NAME = /^[\p{L} .'’/()-]{3,40}$/u;
// The "Fi" of "Longboat Key, Fi"
const TEXT_AFTER_COMMA = /^(.+)[,.] ?([\p{L}\d ]{2,20})\.?$/u;
// OR, and what it is misread as: M1, Fl
const STATE_CODE = /^[A-Z][A-Z\dli]$/;
// The end of the city in "Dresden, Sachsen", "Bern / Berne", "Hennef (Sieg)" and "Brest Cedex 2"
const CITY_END = /,| \/ | ?\(| c[eé]dex/i;
const CITY_SUFFIXES = [
  // Altdorf UR
  [/ [A-Z]{2}$/, ''],
  // Dresden.
  [/(?<=\p{L}{4})\.$/u, ''],
  // Praha 10
  [/ \d{1,2}$/, ''],
];

export const trimPunctuation = text => text.replace(/^[ ,.:;/–—-]{1,9}|[ ,:;/–—-]{1,9}$/g, '');

/** Splits off the longest run of final words that `vocabulary` has. */
export function splitTail(text, vocabulary) {
  const tokens = splitTokens(trimPunctuation(text).replace(/([,(])(?=\S)/g, '$1 '));
  const start = tokens.findIndex(
    (token, index) =>
      tokens.length - index <= MAX_TAIL_TOKEN_COUNT &&
      vocabulary.has(tokens.slice(index).join(' ')),
  );
  if (start < 0) {
    return [trimPunctuation(text), undefined];
  }
  const [head, tail] = [tokens.slice(0, start), tokens.slice(start)].map(part => part.join(' '));
  return [trimPunctuation(head.replace(/ ?\($/, '')), tail.replace(/^[( ]{1,3}|[),]{1,3}$/g, '')];
}

const isPlausibleCityName = text =>
  CITY_NAME.test(text) &&
  countLetters(text) >= MIN_CITY_LETTER_COUNT &&
  splitTokens(text).length <= MAX_CITY_TOKEN_COUNT;

/** Tells whether `text` names a part of a building, as "Second Floor" does and "Hall in Tirol" not. */
const isUnitName = text => addressUnits.has(splitTokens(text).at(-1) ?? '') && !cities.has(text);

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
    (/\d/.test(lastPart) &&
      (streetTypes.has(token) || addressUnits.has(token) || /^[NS][EW]$/.test(token)));
  const cityStart = tokens.findLastIndex(isStreetEnd) + 1;
  const city = tokens.slice(cityStart).join(' ');
  if (!isPlausibleCityName(city) || isUnitName(city)) {
    return {before: text};
  }
  const before = `${text.slice(0, commaIndex + 1)} ${tokens.slice(0, cityStart).join(' ')}`;
  return {city, before: trimPunctuation(before)};
}

/** Splits off a state. After a comma, a misread one counts too. */
function splitState(text) {
  const [rest, state] = splitTail(text, states);
  const [, head, tail] = TEXT_AFTER_COMMA.exec(rest) ?? [];
  // "Hall in Tirol" and "Bad Wildungen in Hessen" are named after their state.
  if (state && / (in|im)$/.test(rest)) {
    return [trimPunctuation(text)];
  }
  if (state || !tail) {
    return [rest, state];
  }
  const isMisread = name =>
    name.length >= MIN_FUZZY_STATE_LENGTH && getEditDistance(foldText(name), foldText(tail)) === 1;
  return STATE_CODE.test(tail) || states.entries.some(isMisread) ? [head, tail] : [rest];
}

/** Reads "City, State, Country" from the end of `text`, as {city, state, country, before}. */
export function parseCityAndState(text) {
  const [withoutCountry, country] = states.has(splitTokens(text).at(-1) ?? '')
    ? [text]
    : splitTail(text, countries);
  const [rest, state] = splitState(withoutCountry);
  const parsed = splitCity(rest);
  // New York, Washington and Singapore are cities as well.
  const city = parsed.city ?? [state, country].find(name => name && cities.has(name));
  return {...parsed, city, state, country};
}

/** Reads "City, Country" from the start of `text`, as {city, country, after}. */
export function parseCityAfterPostcode(text) {
  const [rest, country] = cities.has(text) ? [trimPunctuation(text)] : splitTail(text, countries);
  const cityState = cities.has(country ?? '') ? country : '';
  const [firstPart, ...otherParts] = (rest || cityState).split(CITY_END);
  const city = applyReplacements(trimPunctuation(firstPart), CITY_SUFFIXES);
  return {city: isPlausibleCityName(city) ? city : undefined, country, after: otherParts.join(',')};
}
