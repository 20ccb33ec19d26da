import {findMaxBy, sumWeights} from '../statistics.js';
import {isCapitalized, splitWords} from '../text.js';
import {cities, districts, legalForms} from '../vocabulary/index.js';
import {listFollowing, listPreceding} from './addressBlock.js';
import {isSameRow} from './geometry.js';
import {parseCityAndState} from './parseCity.js';
import {parseLocality} from './parseLocality.js';
import {isPostOfficeBox, parseStreet} from './parseStreet.js';

const MIN_SCORE = {withPostcode: 2, withoutPostcode: 1.3};
const BARE_CITY_WEIGHTS = {base: -0.6, region: 1, spelledOutRegion: 0.4, knownCity: 1};
const MIN_STREET_SCORE = 1;
const STREET_DISTANCE_WEIGHT = -0.25;
// The street's score, up to this maximum, counts toward the locality's by this factor.
const STREET_FACTOR = 0.5;
const MAX_STREET_SCORE = 4;
const MIN_OFFICE_STREET_SCORE = 2.5;
// Offices differ by this much when only one of them is in a known city or names its country.
const MAX_OFFICE_SCORE_DIFFERENCE = 3;

/** Tells whether `text` is a county, a province or a ward. */
export const isDistrict = text => districts.has(splitWords(text).at(-1) ?? '') && !cities.has(text);

/** Finds a city that is printed without a postcode, as in "Portland, Oregon". */
function parseBareCity(text) {
  const {city, state, country, before} = parseCityAndState(text);
  if (!city || (legalForms.has(state ?? '') && !cities.has(city))) {
    return undefined;
  }
  const hasRegion = text.includes(',') && Boolean((state && isCapitalized(state)) || country);
  const isKnownCity = cities.has(city);
  const isSeparate = before === '' || /\d/.test(before) || (hasRegion && isKnownCity);
  if (!isSeparate || !(hasRegion || isKnownCity)) {
    return undefined;
  }
  const score = sumWeights(BARE_CITY_WEIGHTS, {
    base: true,
    region: hasRegion,
    spelledOutRegion: hasRegion && (state?.length !== 2 || isKnownCity),
    knownCity: isKnownCity,
  });
  return {city, country, before, score};
}

/** Tells whether `segment` holds a whole address, which makes its street that of another office. */
function isWholeAddress({text}) {
  const locality = parseLocality(text);
  return (
    Boolean(locality?.city) &&
    locality.score >= MIN_SCORE.withPostcode &&
    /\d/.test(locality.before)
  );
}

function findStreetNear({segment, before, after = ''}, segments) {
  // Austrian and Polish cards may print the street after the city.
  const preceding = listPreceding(segment, segments);
  const following = listFollowing(segment, segments).filter(other => !preceding.includes(other));
  const ownStreet = {...parseStreet(`${before}, ${after}`), segment};
  const otherStreets = [...preceding, ...following].map((other, index) => {
    const street = parseStreet(other.text);
    return {...street, segment: other, score: street?.score + STREET_DISTANCE_WEIGHT * (index + 1)};
  });
  const hasOwnStreet = ownStreet.score >= MIN_OFFICE_STREET_SCORE;
  const candidates = [
    ownStreet,
    ...otherStreets.filter(street => !hasOwnStreet || !isWholeAddress(street.segment)),
  ].filter(({score}) => score >= MIN_STREET_SCORE);
  return findMaxBy(candidates, candidate => candidate.score);
}

/** A post office box can have a postcode of its own. */
const isBoxLocality = ({before, segment}, segments) =>
  isPostOfficeBox(before || (listPreceding(segment, segments)[0]?.text ?? ''));

const isOffice = (locality, segments) =>
  locality.postcode &&
  locality.city &&
  locality.street?.score >= MIN_OFFICE_STREET_SCORE &&
  !isBoxLocality(locality, segments);

const compareReadingOrder = ({segment: first}, {segment: second}) =>
  isSameRow(first, second) ? first.left - second.left : first.top - second.top;

/**
 * Finds the postcode and city of the card's address, and the street near them. Of several offices
 * it takes the first, and a street address ahead of a post office box.
 * @returns {{postcode, city, country, before, segment, street} | undefined}
 */
export function findLocality(segments) {
  const candidates = segments
    .flatMap(segment =>
      [parseLocality(segment.text), parseBareCity(segment.text)].filter(Boolean).map(parsed => {
        const street = findStreetNear({...parsed, segment}, segments);
        const streetScore = STREET_FACTOR * Math.min(MAX_STREET_SCORE, street?.score ?? 0);
        return {...parsed, segment, street, score: parsed.score + streetScore};
      }),
    )
    .filter(
      ({postcode, score}) => score >= MIN_SCORE[postcode ? 'withPostcode' : 'withoutPostcode'],
    );
  const best = findMaxBy(candidates, candidate => candidate.score);
  const offices = candidates.filter(
    candidate =>
      isOffice(candidate, segments) &&
      candidate.score >= best.score - MAX_OFFICE_SCORE_DIFFERENCE &&
      // A house number of four digits also passes for a postcode.
      (candidate === best ||
        candidate.segment !== best.street?.segment ||
        isBoxLocality(best, segments)),
  );
  return offices.sort(compareReadingOrder)[0] ?? best;
}
