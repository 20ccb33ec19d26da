import {getCountries, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import {findMaxBy} from './statistics.js';
import {splitWords} from './text.js';
import {createVocabulary, languages} from './vocabulary/index.js';

const REGION_WEIGHT = 2.5;
const NATIONAL_FORMATS = [
  {region: 'US', pattern: /(?<![\d/])[2-9]\d\d\)?[ .·-]{1,2}\d{3}[ .·-]\d{4}(?!\d)/},
  {region: 'FR', pattern: /(?<!\d ?)0[1-9]([ .]\d\d){4}(?! ?\d)/},
  {region: 'TR', pattern: /(?<!\d)0 \([2-5]\d\d\) \d{3} \d\d \d\d(?!\d)/},
  {region: 'GB', pattern: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b07\d{3} \d{6}\b/},
];
const COUNTRY_CODES = new Set(getCountries());
const LANGUAGES = languages.map(language => ({
  ...language,
  words: createVocabulary(language.words.split(', ')),
}));

function findDialingRegion(text) {
  const digits = /(?:\+|\b00) ?(\d[\d ().-]{7,20})/.exec(text)?.[1].replace(/\D/g, '');
  const callingCode = digits && parsePhoneNumberFromString(`+${digits}`)?.countryCallingCode;
  return metadata.country_calling_codes[callingCode]?.[0];
}

function findDomainRegion(text) {
  return [...text.matchAll(/(?:@|www\.)[\w.-]{2,60}\.([a-z]{2})(?![\w.])/gi)]
    .map(match => match[1].toUpperCase().replace('UK', 'GB'))
    .find(code => LANGUAGES.some(({regions}) => regions.includes(code)) && COUNTRY_CODES.has(code));
}

/**
 * Guesses where a card is from by its dialing code, its domain and its words.
 * @returns {{language: string, region: string}} A Tesseract language and an ISO 3166 code.
 */
export function detectLocale(text) {
  const printedRegion = findDialingRegion(text) ?? findDomainRegion(text);
  const words = [...new Set(splitWords(text))];
  const likelyRegion = printedRegion ?? NATIONAL_FORMATS.find(({pattern}) => pattern.test(text))?.region;
  const language = findMaxBy(
    LANGUAGES,
    ({code, regions, words: vocabulary}) =>
      // English words say little: cards from everywhere use them, next to local names.
      words.filter(vocabulary.has).length * (code === 'eng' ? 0.3 : 1) +
      (regions.includes(likelyRegion) ? REGION_WEIGHT : 0),
  );
  return {language: language.code, region: likelyRegion ?? language.regions[0]};
}
