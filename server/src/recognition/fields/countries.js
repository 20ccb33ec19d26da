import {getCountries} from 'libphonenumber-js/max';
import {countryAliases, createVocabulary} from '../vocabulary/index.js';

const LOCALES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'pl',
  'cs',
  'hu',
  'tr',
  'da',
  'nb',
  'sv',
  'fi',
];

/** The name of each country in the languages that cards use. */
export const countries = createVocabulary([
  ...countryAliases.entries,
  ...LOCALES.flatMap(locale => {
    const displayNames = new Intl.DisplayNames(locale, {type: 'region'});
    return getCountries().map(code => displayNames.of(code));
  }),
]);
