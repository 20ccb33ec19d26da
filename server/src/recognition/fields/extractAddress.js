import {findMaxBy} from '../statistics.js';
import {foldText, hasAccent, isUpperCase, splitTokens, splitWords} from '../text.js';
import {
  addressUnits,
  cities,
  districts,
  firstNames,
  legalForms,
  streetTypes,
} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {isLookAlike} from './crossCheck.js';
import {hasLegalForm} from './legalForms.js';
import {findAbove, findBelow, findLeft, findRight} from './geometry.js';
import {parseCityAndState, parseLocality} from './parseLocality.js';
import {parseStreet} from './parseStreet.js';
import {respellFromVocabulary} from './respell.js';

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
    if (current) {
      preceding.push(current);
    }
  }
  return preceding;
}

const getLastPart = segment => segment.text.split(',').at(-1).trim();

const listFollowing = (segment, segments) =>
  [findRight(segment, segments), findBelow(segment, segments)].filter(Boolean);

/** Finds a city that is printed without a postcode, as in "Portland, Oregon". */
function parseBareCity(text) {
  const {city, state, country, before} = parseCityAndState(text);
  if (!city || (legalForms.has(state ?? '') && !cities.has(city))) {
    return undefined;
  }
  const hasRegion =
    (state && text.includes(',') && /^\p{Lu}/u.test(state)) || (country && text.includes(','));
  const isStateCode = state?.length === 2 && !cities.has(city);
  const score =
    (hasRegion ? 1 : 0) + (cities.has(city) ? 1 : 0) + (hasRegion && !isStateCode ? 0.4 : 0);
  return score > 0 && (before === '' || /\d/.test(before) || score >= 2)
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

/** Joins a postcode that stands between bullets to the state or city on its left. */
function joinLonePostcodes(segments) {
  const pairs = segments
    .filter(segment => /^\d{4,6}(-\d{4})?$/.test(segment.text))
    .map(postcode => ({
      postcode,
      left: findLeft(postcode, segments),
      right: findRight(postcode, segments, 2),
    }))
    .map(({postcode, left, right}) =>
      left && !/\d/.test(left.text) ? [left, postcode] : [postcode, right],
    )
    .filter(([, second]) => second);
  return segments.flatMap(segment => {
    const [first, second] = pairs.find(pair => pair.includes(segment)) ?? [];
    if (!first) {
      return [segment];
    }
    return segment === first
      ? [{...first, text: `${first.text} ${second.text}`, right: second.right}]
      : [];
  });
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
  if (city && !isDistrict(city) && !cities.has(before.split(',').at(-1))) {
    return {city};
  }
  if (city && cities.has(city)) {
    return {city};
  }
  const next = !city && findRight(segment, segments, 2);
  if (next && cities.has(next.text)) {
    return {city: next.text, segment: next};
  }
  const streetSegment = street?.segment;
  const preceding = listPreceding(segment, segments).slice(0, 3);
  const end = streetSegment === segment ? 0 : preceding.indexOf(streetSegment) + 1 || 2;
  const candidates = [{...segment, text: before}, ...preceding.slice(0, end)]
    .flatMap(other =>
      other.text
        .split(',')
        .reverse()
        .map(part => ({city: parseCityAndState(part).city, segment: other})),
    )
    .filter(other => other.city && !isDistrict(other.city) && !street?.street.includes(other.city))
    .filter(other => !streetTypes.has(splitTokens(other.city).at(-1)) && !hasLegalForm(other.city));
  return candidates.find(other => cities.has(other.city)) ?? candidates[0] ?? {city};
}

/** Finds a country within three steps after `segment`, alone or after a comma. */
function findCountry(segment, segments, stepCount = 3) {
  if (stepCount === 0) {
    return undefined;
  }
  const following = listFollowing(segment, segments);
  return (
    following.find(other => countries.has(getLastPart(other))) ??
    following.map(other => findCountry(other, segments, stepCount - 1)).find(Boolean)
  );
}

/** Restores the accents and look-alike letters of a large city's name. */
function respellCity(city) {
  const key = foldText(city);
  const known =
    cities.getSpelling(city) ??
    cities.entries.find(
      entry => key.length > 5 && hasAccent(entry) && isLookAlike(foldText(entry), key),
    );
  if (!known || !hasAccent(known)) {
    return city;
  }
  return isUpperCase(city) ? known.toUpperCase() : known;
}

/**
 * Finds the postal address among `allSegments`.
 * @returns {{fields: {street, city, postcode, country}, remainingSegments: object[]}}
 */
export function extractAddress(allSegments) {
  const segments = joinLonePostcodes(allSegments);
  const locality = findLocality(segments);
  const street =
    locality?.street ?? findLoneStreet(segments.filter(segment => segment !== locality?.segment));
  const {city, segment: citySegment} = locality ? findCity(locality, segments) : {};
  const lastSegment = locality?.segment ?? street?.segment;
  // A badge prints the country without an address.
  const countrySegment = lastSegment
    ? findCountry(lastSegment, segments)
    : segments.find(({text}) => text.length > 4 && countries.has(text) && !firstNames.has(text));

  const usedSegments = [locality?.segment, street?.segment, citySegment, countrySegment];
  // A company often opens a one-line address.
  const leadingText =
    street?.before && !addressUnits.occursIn(street.before)
      ? [{...street.segment, text: street.before}]
      : [];
  return {
    fields: {
      street:
        street && respellFromVocabulary(street.street, street.segment.readings, [streetTypes]),
      city: city && respellCity(respellFromVocabulary(city, locality.segment.readings, [cities])),
      postcode: locality?.postcode,
      country: (locality?.country ?? (countrySegment && getLastPart(countrySegment)))?.replace(
        /(?<=\p{L}{3})[.,]$/u,
        '',
      ),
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
    {text: text.slice(0, 300), readings: [], left: 0, right: 1, top: 0, bottom: 1, height: 1},
  ]).fields;
}
