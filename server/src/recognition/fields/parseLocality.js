import {findMaxBy, sumWeights} from '../statistics.js';
import {countLetters, isCapitalized, splitTokens} from '../text.js';
import {addressUnits, cities, identifierLabels, streetTypes} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {
  parseCityAfterPostcode,
  parseCityAndState,
  splitTail,
  trimPunctuation,
} from './parseCity.js';
import {normalizePostcode, POSTCODE_FORMATS} from './postcodes.js';

// Added to the score of the postcode's format.
const WEIGHTS = {
  postcodeLabel: 3,
  knownCity: 2,
  state: 4,
  country: 1.5,
  countryPrefix: 1,
  cityAfterStreet: 0.5,
  lowercaseCity: -0.5,
  noCity: -1,
  textAfterPostcode: -1.5,
  streetWordInCity: -1.5,
  streetAfterNumber: -4,
};
const DISTINCT_FORMAT_SCORE = 4;
// P.C.:, CEP, zip code
const POSTCODE_LABEL = /\b(?:P\.? ?C|C\.? ?P|CEP|zip(?: code)?|post(?:al)? ?code|pin)\.?:? ?$/i;
// What precedes the number of a box or a room, or a year.
const OTHER_NUMBER_LABEL =
  /(box|postfach|bp|suite|room|since|seit|depuis|\bod|\best|gegr)\W{0,4}$/i;
// The "rue Haute" of "1204 rue Haute"
const FRENCH_STREET = /^(rue|avenue|route|chemin|boul\w*|av)\b/i;
// Zell am See
const CITY_PREPOSITION = / (am|an|im|in) /;

/** Parses "01067 Dresden", given the text on both sides of the postcode. */
function parsePostcodeAndCity({before, after, hasCountryPrefix}) {
  const {city, country, after: rest} = parseCityAfterPostcode(after);
  if (!city || (countries.has(city) && !cities.has(city))) {
    return undefined;
  }
  const isStreet =
    (splitTokens(city).slice(1).some(streetTypes.has) && !CITY_PREPOSITION.test(city)) ||
    FRENCH_STREET.test(city);
  const score = sumWeights(WEIGHTS, {
    knownCity: cities.has(city),
    countryPrefix: hasCountryPrefix,
    lowercaseCity: !isCapitalized(city),
    streetAfterNumber: isStreet || (addressUnits.has(city) && !cities.has(city)),
  });
  return {city, country, before: trimPunctuation(before), after: rest, score};
}

/** Parses "Salem, OR 97301", given the text on both sides of the postcode. */
function parseCityAndPostcode({before, after, isDistinct}) {
  // "DE-49401 Damme" has a country prefix, not a state.
  if (/\p{L}-$/u.test(before) && /^ \p{L}/u.test(after)) {
    return undefined;
  }
  const {city, state, country, before: rest} = parseCityAndState(before);
  const [trailingText, trailingCountry] = splitTail(after, countries);
  const score = sumWeights(WEIGHTS, {
    state: state !== undefined,
    knownCity: city && cities.has(city),
    country: Boolean(country ?? trailingCountry),
    cityAfterStreet: city && /\d/.test(rest),
    textAfterPostcode: countLetters(trailingText) > 2,
    streetWordInCity: city && !state && streetTypes.occursIn(city),
    noCity: !city && !state && !isDistinct,
  });
  return {city, country: trailingCountry ?? country, before: rest, score};
}

function parseMatch(text, match, format) {
  const labelledBefore = text.slice(0, match.index);
  const before = labelledBefore.replace(POSTCODE_LABEL, '');
  if (splitTokens(before).slice(-2).some(identifierLabels.has) || OTHER_NUMBER_LABEL.test(before)) {
    return undefined;
  }
  const postcode = normalizePostcode(match[0], format);
  const formatScore =
    format.score + sumWeights(WEIGHTS, {postcodeLabel: before !== labelledBefore});
  const parse = format.followsCity ? parseCityAndPostcode : parsePostcodeAndCity;
  const locality = parse({
    before,
    after: text.slice(match.index + match[0].length),
    hasCountryPrefix: postcode !== match[0],
    isDistinct: formatScore >= DISTINCT_FORMAT_SCORE,
  });
  return locality && {...locality, postcode, score: formatScore + locality.score};
}

/**
 * Finds the postcode in `text` and the city beside it.
 * @returns {{postcode, city, country, before, after, score} | undefined} `before` and `after` are
 *   the text around both.
 */
export function parseLocality(text) {
  const candidates = POSTCODE_FORMATS.flatMap(format =>
    [...text.matchAll(format.pattern)].map(match => parseMatch(text, match, format)),
  );
  return findMaxBy(candidates.filter(Boolean), candidate => candidate.score);
}
