import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import {findMaxBy} from './statistics.js';
import {splitWords} from './text.js';
import {createVocabulary, languages} from './vocabulary/index.js';
import {isEnglishWord} from './vocabulary/wordLists.js';

// In words of the language's own vocabulary.
const REGION_WEIGHT = 2.5;
// English is weak evidence, because cards from every region use it beside local names.
const ENGLISH_REGION_WEIGHT = 1.5;
const ENGLISH_WORD_WEIGHT = 0.3;
const MAX_ENGLISH_WORDS_WEIGHT = 0.9;
const MIN_ENGLISH_WORD_LENGTH = 5;

// A single word can be a brand or a name: Samsung ends like a German noun.
const MIN_DISTINCTIVE_WORD_COUNT = 2;
const TITLE_CONNECTOR = /^(the|of|and)$/i;

const NATIONAL_FORMATS = [
  // (415) 555-0123
  {region: 'US', pattern: /(?<![\d/])[2-9]\d\d\)?[ .·-]{1,2}\d{3}[ .·-]\d{4}(?!\d)/},
  // 02 61 91 00 12
  {region: 'FR', pattern: /(?<!\d ?)0[1-9]([ .]\d\d){4}(?! ?\d)/},
  // 0 (232) 555 01 23
  {region: 'TR', pattern: /(?<!\d)0 \([2-5]\d\d\) \d{3} \d\d \d\d(?!\d)/},
  // EC1A 7JQ, 07700 900123
  {region: 'GB', pattern: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b07\d{3} \d{6}\b/},
  // A-6020
  {region: 'AT', pattern: /\bA-\d{4} /},
  // CH-8001, 044 555 01 23
  {region: 'CH', pattern: /\bCH-\d{4} |(?<!\d ?)0\d\d \d{3} \d\d \d\d(?! ?\d)/},
];
// +49 351 555012, 0049 351 555012
const INTERNATIONAL_NUMBER = /(?:\+|\b00) ?(\d[\d ().-]{7,20})/;
// The "pl" of alex@probe.pl or www.probe.pl
const COUNTRY_DOMAIN = /(?:@|www\.)[\w.-]{2,60}\.([a-z]{2})(?![\w.])/gi;

const LANGUAGES = languages.map(language => ({
  ...language,
  words: createVocabulary(language.words.split(', ')),
}));

function findDialingRegion(text) {
  const digits = INTERNATIONAL_NUMBER.exec(text)?.[1].replace(/\D/g, '');
  const callingCode = digits && parsePhoneNumberFromString(`+${digits}`)?.countryCallingCode;
  return metadata.country_calling_codes[callingCode]?.[0];
}

function findDomainRegion(text) {
  return [...text.matchAll(COUNTRY_DOMAIN)]
    .map(match => match[1].toUpperCase().replace('UK', 'GB'))
    .find(code => LANGUAGES.some(({regions}) => regions.includes(code)));
}

function scoreLanguage({code, regions, words: vocabulary}, words, region) {
  const wordCount = words.filter(vocabulary.has).length;
  const isLocal = regions.includes(region);
  if (code !== 'eng') {
    return wordCount + REGION_WEIGHT * isLocal;
  }
  const dictionaryWordCount = words.filter(
    word => word.length >= MIN_ENGLISH_WORD_LENGTH && isEnglishWord(word),
  ).length;
  return (
    Math.min(MAX_ENGLISH_WORDS_WEIGHT, ENGLISH_WORD_WEIGHT * (wordCount + dictionaryWordCount)) +
    ENGLISH_REGION_WEIGHT * isLocal
  );
}

function findEvidence(text) {
  const region =
    findDialingRegion(text) ??
    findDomainRegion(text) ??
    NATIONAL_FORMATS.find(({pattern}) => pattern.test(text))?.region;
  const words = [...new Set(splitWords(text))];
  const language = findMaxBy(LANGUAGES, candidate => scoreLanguage(candidate, words, region));
  return {language, region, words};
}

/**
 * Guesses where a card is from by its dialing code, its domain and its words.
 * @returns {{language: string, region: string}} A Tesseract language and an ISO 3166 code.
 */
export function detectLocale(text) {
  const {language, region} = findEvidence(text);
  return {language: language.code, region: region ?? language.regions[0]};
}

/**
 * Returns 'de' for a card from a German-speaking region, 'en' for any other, and '' when the card
 * does not tell. An English job title alone does not, as German cards have them too.
 */
export function suggestLanguage(text) {
  const {language, region, words} = findEvidence(text);
  const wordCount = words.filter(
    word => language.words.has(word) && !TITLE_CONNECTOR.test(word),
  ).length;
  const isCertain = language.regions.includes(region) || wordCount >= MIN_DISTINCTIVE_WORD_COUNT;
  if (language.code === 'deu' && isCertain) {
    return 'de';
  }
  return region || isCertain ? 'en' : '';
}
