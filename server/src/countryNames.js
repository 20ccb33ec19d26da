import {getCountries} from 'libphonenumber-js/max';

// The languages that business cards use.
const LOCALES = 'en de fr es it pt nl pl cs hu tr da nb sv fi'.split(' ');

// Names that `Intl.DisplayNames` does not give.
const ALIASES_BY_COUNTRY_CODE = {
  AE: ['UAE'],
  CN: ['PR China', 'PRC', "People's Republic of China"],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  HK: ['Hong Kong'],
  KR: ['Korea', 'Republic of Korea', 'Rep. of Korea'],
  NL: ['The Netherlands', 'Holland'],
  RU: ['Russian Federation'],
  TR: ['Turkey'],
  TW: ['ROC', 'Taiwan ROC'],
  US: ['USA', 'US', 'United States of America'],
  VN: ['Viet Nam'],
};

/** Every known name of every country, as `{name, countryCode}` with the ISO 3166-1 code. */
export const COUNTRY_NAMES = [
  ...Object.entries(ALIASES_BY_COUNTRY_CODE).flatMap(([countryCode, names]) =>
    names.map(name => ({name, countryCode})),
  ),
  ...LOCALES.flatMap(locale => {
    const displayNames = new Intl.DisplayNames(locale, {type: 'region'});
    return getCountries().map(countryCode => ({name: displayNames.of(countryCode), countryCode}));
  }),
];
