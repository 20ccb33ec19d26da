import {foldAccents, foldUmlauts} from '@fairjot/domain';
import {getCountries, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {COUNTRY_NAMES} from '../../countryNames.js';
import {isMailProvider} from '../../recognition/fields/hosts.js';

const COUNTRY_CODES = new Set(getCountries());
// The vehicle codes that European addresses use, and the domain of the United Kingdom.
const CODE_ALIASES = {A: 'AT', B: 'BE', D: 'DE', F: 'FR', I: 'IT', L: 'LU', FL: 'LI', UK: 'GB'};
// `D-01067`, `CH-8001`
const POSTCODE_PREFIX = /^([a-z]{1,2})-\d{4,5}$/i;
// Sold worldwide for their spelling, as in `probe.io` and `probe.ag`.
const GENERIC_COUNTRY_DOMAINS = new Set(
  'ac ad ag ai am as bz cc cd co cx dj fm gg gl im io is la ly me ms nu sc sh so sr st tk to tv vc ws'.split(
    ' ',
  ),
);

const englishNames = new Intl.DisplayNames('en', {type: 'region'});

const removePunctuation = text => text.replace(/[^\p{L}]/gu, '');
const removeNonDigits = text => text.replace(/\D/g, '');

/** Returns the only distinct value, or undefined when there is none or they disagree. */
function getUnanimousValue(values) {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function indexCountryNames() {
  const codesByName = new Map();
  for (const {name, countryCode} of COUNTRY_NAMES) {
    for (const key of [foldAccents(name), foldUmlauts(name)].map(removePunctuation)) {
      codesByName.set(key, [...(codesByName.get(key) ?? []), countryCode]);
    }
  }
  return new Map([...codesByName].map(([key, codes]) => [key, getUnanimousValue(codes)]));
}

const COUNTRY_CODES_BY_NAME = indexCountryNames();

function parseCountryCode(text) {
  const code = CODE_ALIASES[text.toUpperCase()] ?? text.toUpperCase();
  return COUNTRY_CODES.has(code) ? code : undefined;
}

function parseCountryName(text) {
  const key = removePunctuation(foldAccents(text));
  return COUNTRY_CODES_BY_NAME.get(key) ?? parseCountryCode(key);
}

function getDomainCountry(host) {
  const topLevelDomain = host.split('.').at(-1).toLowerCase();
  const isGeneric = GENERIC_COUNTRY_DOMAINS.has(topLevelDomain) || isMailProvider(host);
  return isGeneric ? undefined : parseCountryCode(topLevelDomain);
}

/** The most reliable source that names any country decides, unless it names two. */
function deriveCountryCode({postcode, email, website}, internationalNumbers) {
  const hosts = [email.split('@')[1], URL.parse(website)?.hostname].filter(Boolean);
  const sources = [
    [parseCountryCode(POSTCODE_PREFIX.exec(postcode)?.[1] ?? '')],
    internationalNumbers.map(number => number?.country),
    hosts.map(getDomainCountry),
  ];
  const codes = sources.map(source => source.filter(Boolean)).find(source => source.length > 0);
  return getUnanimousValue(codes);
}

function parseInternationalNumber(text) {
  const match = /^(?:\+|00)(.+)/.exec(text);
  const number = match && parsePhoneNumberFromString(`+${match[1]}`);
  return number?.isPossible() ? number : undefined;
}

/** Requires the trunk prefix, without which a local number would be read as an area code. */
function parseNationalNumber(text, countryCode) {
  const number = countryCode && parsePhoneNumberFromString(text, countryCode);
  if (!number?.isValid()) {
    return undefined;
  }
  const digits = removeNonDigits(text);
  const isComplete =
    digits.endsWith(removeNonDigits(number.number)) ||
    digits === removeNonDigits(number.formatNational());
  return isComplete ? number : undefined;
}

/**
 * Returns the lead's country as its English name and ISO 3166-1 code, and its phone numbers in
 * E.164. A value that cannot be derived with certainty stays as typed, and `countryCode` is then ''.
 * @returns {{country: string, countryCode: string, phone: string, mobile: string}}
 */
export function standardizeContact(lead) {
  const typedNumbers = [lead.phone, lead.mobile];
  const internationalNumbers = typedNumbers.map(parseInternationalNumber);
  const countryCode = lead.country
    ? parseCountryName(lead.country)
    : deriveCountryCode(lead, internationalNumbers);
  const [phone, mobile] = typedNumbers.map(
    (text, index) =>
      (internationalNumbers[index] ?? parseNationalNumber(text, countryCode))?.number ?? text,
  );
  return {
    country: countryCode ? englishNames.of(countryCode) : lead.country,
    countryCode: countryCode ?? '',
    phone,
    mobile,
  };
}
