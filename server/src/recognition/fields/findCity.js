import {foldText, hasAccent, isCapitalized, isUpperCase, splitTokens} from '../text.js';
import {cities, jobTitles, states, streetTypes} from '../vocabulary/index.js';
import {findNextInRow, listPreceding} from './addressBlock.js';
import {countries} from './countries.js';
import {isDistrict} from './findLocality.js';
import {findBelow, hasSimilarHeight} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {isLookAlike} from './lookAlikes.js';
import {parseCityAndState} from './parseCity.js';
import {countSloganWords, hasBusinessWord, startsWithFirstName} from './wording.js';

const MAX_PRECEDING_COUNT = 3;
const DEFAULT_PRECEDING_COUNT = 2;
const MAX_ROW_GAP = 1.3;
const MAX_HEIGHT_RATIO = 1.2;
const MAX_UNKNOWN_CITY_TOKEN_COUNT = 3;
const MIN_RESPELLED_LENGTH = 6;

/** Lists the comma-separated parts of `segment` that can be a city, as {city, segment}. */
function listCityParts(segment, text = segment.text) {
  return text
    .split(',')
    .map(part => parseCityAndState(part).city)
    .filter(city => city && !isDistrict(city) && !hasLegalForm(city))
    .filter(city => cities.has(city) || !streetTypes.has(splitTokens(city).at(-1)))
    .map(city => ({city, segment}));
}

/** Tells whether `city`, which no postcode confirms, is none of the card's other values. */
const isLikelyCity = city =>
  cities.has(city) ||
  (isCapitalized(city) &&
    splitTokens(city).length <= MAX_UNKNOWN_CITY_TOKEN_COUNT &&
    ![states, countries].some(vocabulary => vocabulary.has(city)) &&
    !jobTitles.occursIn(city) &&
    !hasBusinessWord(city) &&
    countSloganWords(city) === 0 &&
    !(startsWithFirstName(city) && city.includes(' ')));

/** Lists the cities in the segments that continue the address after `segment`. */
function listFollowingCities(segment, segments) {
  return [findNextInRow(segment, segments), findBelow(segment, segments, MAX_ROW_GAP)]
    .filter(other => other && hasSimilarHeight(segment, other, MAX_HEIGHT_RATIO))
    .filter(other => !/\d/.test(other.text))
    .flatMap(other => listCityParts(other))
    .filter(({city}) => isLikelyCity(city));
}

/**
 * Returns {city, segment?} of `locality`. It looks further when the postcode stands alone or beside
 * a county: "Leeds, Yorkshire".
 */
export function findCity({segment, street, city, before}, segments) {
  const followsKnownCity = cities.has(before.split(',').at(-1));
  if (city && (cities.has(city) || (!isDistrict(city) && !followsKnownCity))) {
    return {city};
  }
  const preceding = listPreceding(segment, segments).slice(0, MAX_PRECEDING_COUNT);
  const precedingCount =
    street?.segment === segment
      ? 0
      : preceding.indexOf(street?.segment) + 1 || DEFAULT_PRECEDING_COUNT;
  const candidates = [
    ...listCityParts(segment, before).reverse(),
    ...preceding.slice(0, precedingCount).flatMap(other => listCityParts(other).reverse()),
    ...(city ? [] : listFollowingCities(segment, segments)),
  ].filter(other => !street?.street.includes(other.city));
  return candidates.find(other => cities.has(other.city)) ?? candidates[0] ?? {city};
}

/** Finds the city beside a `street` without a postcode: "Radom, ul. Polna 3". */
export function findCityNearStreet({segment, before, after}, segments) {
  const inSameSegment = [...listCityParts(segment, after), ...listCityParts(segment, before)];
  const candidates = [
    ...inSameSegment.filter(({city}) => isLikelyCity(city)),
    ...listFollowingCities(segment, segments),
  ];
  return candidates.find(({city}) => cities.has(city)) ?? candidates[0] ?? {};
}

/** Restores the accents and look-alike letters of a large city's name. */
export function respellCity(city) {
  const key = foldText(city);
  const knownSpelling =
    cities.getSpelling(city) ??
    cities.entries.find(
      entry =>
        key.length >= MIN_RESPELLED_LENGTH && hasAccent(entry) && isLookAlike(foldText(entry), key),
    );
  if (!knownSpelling || !hasAccent(knownSpelling)) {
    return city;
  }
  return isUpperCase(city) ? knownSpelling.toUpperCase() : knownSpelling;
}
