import {findMaxBy} from '../statistics.js';
import {foldText, hasAccent, isUpperCase, splitTokens, splitWords} from '../text.js';
import {addressUnits, cities, districts, legalForms, streetTypes} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {isLookAlike} from './crossCheck.js';
import {hasLegalForm} from './legalForms.js';
import {findAbove, findBelow, findLeft, findRight} from './geometry.js';
import {parseCityAndState, parseLocality} from './parseLocality.js';
import {parseStreet} from './parseStreet.js';

const MIN_LOCALITY_SCORE = 2;
const MIN_NEARBY_STREET_SCORE = 1;
const MIN_LONE_STREET_SCORE = 4;
const MAX_BLOCK_LENGTH = 4;

/** Lists the segments that are read before `segment` in its block, nearest first. */
function listPreceding(segment, segments) {
  const preceding = [];
  let current = segment;
  while (current && preceding.length < MAX_BLOCK_LENGTH) {
    const above = findAbove(current, segments, 2.5);
    const rowEnd = above && findRight(above, segments, 1.5);
    current = [findLeft(current, segments, 1.5), rowEnd, above, findLeft(current, segments)].find(
      other => other && !preceding.includes(other),
    );
    if (current) preceding.push(current);
  }
  return preceding;
}

const listFollowing = (segment, segments) =>
  [findRight(segment, segments), findBelow(segment, segments)].filter(Boolean);

/** Finds a city that is printed without a postcode, as in "Portland, Oregon". */
function parseBareCity(text) {
  const {city, state, country, before} = parseCityAndState(text);
  if (!city || (legalForms.has(state ?? '') && !cities.has(city))) return undefined;
  const hasRegion =
    (state && text.includes(',') && /^\p{Lu}/u.test(state)) || (country && text.includes(','));
  const isStateCode = state?.length === 2 && !cities.has(city);
  const score =
    (hasRegion ? 1 : 0) + (cities.has(city) ? 1 : 0) + (hasRegion && !isStateCode ? 0.4 : 0);
  return score > 0 && (before === '' || /\d/.test(before))
    ? {city, country, before, score: score - 0.6}
    : undefined;
}

function findStreetNear(locality, segments) {
  const {segment, before, after = ''} = locality;
  // Austrian and Polish cards may print the street after the city.
  const preceding = listPreceding(segment, segments);
  const nearby = [
    {...segment, text: `${before}, ${after}`},
    ...preceding,
    ...listFollowing(segment, segments).filter(other => !preceding.includes(other)),
  ];
  const candidates = nearby.flatMap((other, distance) => {
    const parsed = parseStreet(other.text);
    return parsed
      ? [
          {
            ...parsed,
            segment: distance === 0 ? segment : other,
            score: parsed.score - 0.25 * distance,
          },
        ]
      : [];
  });
  const best = findMaxBy(candidates, candidate => candidate.score);
  return best?.score >= MIN_NEARBY_STREET_SCORE ? best : undefined;
}

function findLoneStreet(segments) {
  const candidates = segments.map(segment => ({score: 0, ...parseStreet(segment.text), segment}));
  const best = findMaxBy(candidates, candidate => candidate.score);
  return best?.score >= MIN_LONE_STREET_SCORE ? best : undefined;
}

function findLocality(segments) {
  const candidates = segments.flatMap(segment =>
    [parseLocality(segment.text), parseBareCity(segment.text)].filter(Boolean).map(parsed => {
      const locality = {...parsed, segment};
      const street = findStreetNear(locality, segments);
      return {...locality, street, score: locality.score + Math.min(2, (street?.score ?? 0) / 2)};
    }),
  );
  return findMaxBy(
    candidates.filter(
      candidate => candidate.score >= (candidate.postcode ? MIN_LOCALITY_SCORE : 1.3),
    ),
    candidate => candidate.score,
  );
}

/** Looks further back when the postcode stands alone or beside a county: "Leeds, Yorkshire". */
function findCity({segment, street, city, before}, segments) {
  const isDistrict = text => districts.has(splitWords(text).at(-1) ?? '') && !cities.has(text);
  if (city && !isDistrict(city) && !cities.has(before.split(',').at(-1))) return {city};
  if (city && cities.has(city)) return {city};
  const streetSegment = street?.segment;
  const preceding = listPreceding(segment, segments).slice(0, 3);
  const end = streetSegment === segment ? 0 : preceding.indexOf(streetSegment) + 1 || 1;
  const candidates = [{...segment, text: before}, ...preceding.slice(0, end)]
    .flatMap(other => other.text.split(',').reverse().map(part => ({city: parseCityAndState(part).city, segment: other})))
    .filter(other => other.city && !isDistrict(other.city) && !street?.street.includes(other.city))
    .filter(other => !streetTypes.has(splitTokens(other.city).at(-1)) && !hasLegalForm(other.city));
  return candidates.find(other => cities.has(other.city)) ?? candidates[0] ?? {city};
}

/** Restores the accents and look-alike letters of a large city's name. */
function respellCity(city) {
  const key = foldText(city);
  const known =
    cities.getSpelling(city) ??
    cities.entries.find(
      entry => key.length > 5 && hasAccent(entry) && isLookAlike(foldText(entry), key),
    );
  if (!known || !hasAccent(known)) return city;
  return isUpperCase(city) ? known.toUpperCase() : known;
}


/**
 * Finds the postal address among `segments`.
 * @returns {{fields: {street, city, postcode, country}, remainingSegments: object[]}}
 */
export function extractAddress(segments) {
  const locality = findLocality(segments);
  const street =
    locality?.street ?? findLoneStreet(segments.filter(segment => segment !== locality?.segment));
  const {city, segment: citySegment} = locality ? findCity(locality, segments) : {};
  const lastSegment = locality?.segment ?? street?.segment;
  const following = lastSegment ? listFollowing(lastSegment, segments) : [];
  const countrySegment = [
    ...following,
    ...following.flatMap(other => listFollowing(other, segments)),
  ].find(other => countries.has(other.text));

  const usedSegments = [locality?.segment, street?.segment, citySegment, countrySegment];
  // A company often opens a one-line address.
  const leadingText =
    street?.before && !addressUnits.occursIn(street.before)
      ? [{...street.segment, text: street.before}]
      : [];
  return {
    fields: {
      street: street?.street,
      city: city && respellCity(city),
      postcode: locality?.postcode,
      country: (locality?.country ?? countrySegment?.text)?.replace(/(?<=\p{L}{3})[.,]$/u, ''),
    },
    firstSegment: street?.segment ?? locality?.segment,
    remainingSegments: [
      ...segments.filter(segment => !usedSegments.includes(segment)),
      ...leadingText,
    ],
  };
}

/** Returns {street, city, postcode, country} of an address on one line. */
export function parseAddressText(text) {
  return extractAddress([
    {text: text.slice(0, 300), left: 0, right: 1, top: 0, bottom: 1, height: 1},
  ]).fields;
}
