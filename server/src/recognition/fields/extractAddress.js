import {findMaxBy} from '../statistics.js';
import {addressUnits, cities, firstNames, streetTypes} from '../vocabulary/index.js';
import {joinStandalonePostcodes, listFollowing} from './addressBlock.js';
import {countries} from './countries.js';
import {findCity, findCityNearStreet, respellCity} from './findCity.js';
import {findLocality} from './findLocality.js';
import {parseStreet} from './parseStreet.js';
import {respellFromVocabulary} from './respell.js';

// A house number and a street type, or a house number and an address label.
const MIN_STREET_SCORE = 4;
const ADDRESS_LABEL_WEIGHT = 2;
const MAX_COUNTRY_DISTANCE = 3;
const MIN_BADGE_COUNTRY_LENGTH = 5;
const MAX_ADDRESS_LENGTH = 300;
// The gap ahead of the city in "Piastowska 16/4 Opole"
const GAP_AFTER_HOUSE_NUMBER = /(?<=\p{L}\.? \d[\d/-]{0,7}[a-z]?) (?=\p{Lu}\p{Ll}{2})/u;

function findStreetWithoutLocality(segments) {
  const candidates = segments.map(segment => {
    const street = parseStreet(segment.text.replace(GAP_AFTER_HOUSE_NUMBER, ', '));
    const score = (street?.score ?? 0) + (segment.isAddress ? ADDRESS_LABEL_WEIGHT : 0);
    return {...street, segment, score};
  });
  const best = findMaxBy(candidates, candidate => candidate.score);
  return best?.score >= MIN_STREET_SCORE ? best : undefined;
}

const getLastPart = segment => segment.text.split(',').at(-1).trim();

/** Finds a country within `stepCount` steps after `segment`, alone or after a comma. */
function findCountryAfter(segment, segments, stepCount = MAX_COUNTRY_DISTANCE) {
  if (stepCount === 0) {
    return undefined;
  }
  const following = listFollowing(segment, segments);
  return (
    following.find(other => countries.has(getLastPart(other))) ??
    following.map(other => findCountryAfter(other, segments, stepCount - 1)).find(Boolean)
  );
}

function findCountrySegment(addressSegments, segments) {
  // A badge prints the country without an address.
  if (addressSegments.length === 0) {
    return segments.find(
      ({text}) =>
        text.length >= MIN_BADGE_COUNTRY_LENGTH && countries.has(text) && !firstNames.has(text),
    );
  }
  return addressSegments.map(segment => findCountryAfter(segment, segments)).find(Boolean);
}

/**
 * Finds the postal address among `allSegments`.
 * @returns {{fields: {street, city, postcode, country}, isCertain, firstSegment, remainingSegments}}
 */
export function extractAddress(allSegments) {
  const segments = joinStandalonePostcodes(allSegments);
  const locality = findLocality(segments);
  const street =
    locality?.street ??
    findStreetWithoutLocality(segments.filter(other => other !== locality?.segment));
  const addressSegments = [locality?.segment, street?.segment].filter(Boolean);
  const {city, segment: citySegment = locality?.segment} =
    (locality ? findCity(locality, segments) : street && findCityNearStreet(street, segments)) ??
    {};
  const countrySegment = findCountrySegment(addressSegments, segments);
  const country = locality?.country ?? (countrySegment && getLastPart(countrySegment));

  const usedSegments = [...addressSegments, citySegment, countrySegment];
  // A company often opens a one-line address.
  const hasLeadingText =
    street?.before && street.before !== city && !addressUnits.occursIn(street.before);
  return {
    fields: {
      street:
        street && respellFromVocabulary(street.street, street.segment.readings, [streetTypes]),
      city: city && respellCity(respellFromVocabulary(city, citySegment.readings, [cities])),
      postcode: locality?.postcode,
      country: country?.replace(/(?<=\p{L}{3})[.,]$/u, ''),
    },
    isCertain: locality !== undefined || cities.has(city ?? ''),
    firstSegment: addressSegments.at(-1),
    remainingSegments: [
      ...segments.filter(segment => !usedSegments.includes(segment)),
      ...(hasLeadingText ? [{...street.segment, text: street.before}] : []),
    ],
  };
}

/** Returns {street, city, postcode, country} of an address on one line. */
export function parseAddressText(text) {
  const box = {left: 0, right: 1, top: 0, bottom: 1, height: 1};
  return extractAddress([{...box, text: text.slice(0, MAX_ADDRESS_LENGTH), readings: []}]).fields;
}
