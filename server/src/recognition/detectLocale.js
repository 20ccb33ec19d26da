import {getCountries, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import {findMaxBy} from './statistics.js';
import {splitWords} from './text.js';
import {createVocabulary, languages} from './vocabulary/index.js';
import {isEnglishWord} from './vocabulary/wordLists.js';

const REGION_WEIGHT = 2.5;
const ENGLISH_REGION_WEIGHT = 1.5;
const NATIONAL_FORMATS = [
  {region: 'US', pattern: /(?<![\d/])[2-9]\d\d\)?[ .·-]{1,2}\d{3}[ .·-]\d{4}(?!\d)/},
  {region: 'FR', pattern: /(?<!\d ?)0[1-9]([ .]\d\d){4}(?! ?\d)/},
  {region: 'TR', pattern: /(?<!\d)0 \([2-5]\d\d\) \d{3} \d\d \d\d(?!\d)/},
  {region: 'GB', pattern: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b07\d{3} \d{6}\b/},
  {region: 'AT', pattern: /\bA-\d{4} /},
  {region: 'CH', pattern: /\bCH-\d{4} |(?<!\d ?)0\d\d \d{3} \d\d \d\d(?! ?\d)/},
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
  const likelyRegion =
    printedRegion ?? NATIONAL_FORMATS.find(({pattern}) => pattern.test(text))?.region;
  const englishWordCount = words.filter(word => word.length > 4 && isEnglishWord(word)).length;
  const language = findMaxBy(LANGUAGES, ({code, regions, words: vocabulary}) => {
    const wordCount = words.filter(vocabulary.has).length;
    const isLocal = regions.includes(likelyRegion);
    // English says little: cards from everywhere use it, next to local names.
    if (code === 'eng') {
      return (
        Math.min(0.9, 0.3 * (wordCount + englishWordCount)) + (isLocal ? ENGLISH_REGION_WEIGHT : 0)
      );
    }
    return wordCount + (isLocal ? REGION_WEIGHT : 0);
  });
  return {language: language.code, region: likelyRegion ?? language.regions[0]};
}
