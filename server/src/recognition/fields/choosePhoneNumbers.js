import {getCountryCallingCode, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {countDigits, countLetters} from '../text.js';
import {mobilePrefixes} from '../vocabulary/index.js';

// "Main:", "Toll free"
const SWITCHBOARD_LABEL = /main|switchboard|zentrale|hotline|standard|free|home|privat|pager/i;
// "Direct line:", "Direkt"
const DIRECT_LINE_LABEL = /dire|durchwahl/i;
// The numbering plan of these regions does not tell mobile numbers apart.
const NORTH_AMERICAN_REGIONS = ['US', 'CA'];
// Every number of these regions is printed with a leading 0 or with the dialing code.
const TRUNK_PREFIX_REGIONS = ['DE', 'AT', 'CH', 'GB', 'FR', 'NL', 'BE'];
const MAX_NATIONAL_DIGIT_COUNT = {northAmerica: 11, other: 10};
const MIN_WORD_LENGTH = 3;
// The outline of a mobile phone, as read ahead of a number: "0 (415)", "DO (415)"
const MOBILE_ICON = /^(0|[0OD]{2}|\[\]) [(+\d]/;
// The labels of an office and a direct line, which that outline is also read as.
const ICON_LABEL = /^[OD] $/;

function parseNumber(text, region) {
  return parsePhoneNumberFromString(text.replace(/^00/, '+').replace(/[^\d+]/g, ''), region);
}

export const isPossibleNumber = (text, region) => parseNumber(text, region)?.isPossible() ?? false;

function isMobileNumber(text, region) {
  const number = parseNumber(text, region);
  if (!number) {
    return false;
  }
  const prefix = mobilePrefixes[number.countryCallingCode];
  return prefix
    ? new RegExp(`^${prefix}`).test(number.nationalNumber)
    : number.getType() === 'MOBILE';
}

/** A plus sign that was lost or read as a 4 shows in a number that is valid only with it. */
function restorePlusSign(text, region) {
  const callingCode = getCountryCallingCode(region);
  const maxDigitCount = MAX_NATIONAL_DIGIT_COUNT[callingCode === '1' ? 'northAmerica' : 'other'];
  if (!/^[1-9]/.test(text) || countDigits(text) <= maxDigitCount) {
    return text;
  }
  const candidates = [text.replace(/^[14]/, '+'), `+${text}`];
  return (
    candidates.find(other => other.startsWith(`+${callingCode}`) && isPossibleNumber(other)) ?? text
  );
}

/** Tells whether an unknown word precedes digits that cannot be dialed: a tax or license number. */
const isUnknownIdentifier = ({kind, label, text, isFromCode}, region) =>
  !kind &&
  !isFromCode &&
  TRUNK_PREFIX_REGIONS.includes(region) &&
  countLetters(label) >= MIN_WORD_LENGTH &&
  /^[1-9]/.test(text);

function isMobile({kind, label, text, line}, region) {
  if (NORTH_AMERICAN_REGIONS.includes(region)) {
    const hasIcon = !kind && line?.readings.some(reading => MOBILE_ICON.test(reading));
    return kind === 'mobile' || hasIcon || isMobileNumber(text, region);
  }
  // The "C" of a cell phone is also what a handset icon is read as.
  const isLabelWeak = /^\W*c\W*$/i.test(label);
  return (kind === 'mobile' && !isLabelWeak) || isMobileNumber(text, region);
}

const formatNumber = number => number && number.text + number.extension;

/** Picks the phone and the mobile number from `numbers`, which are in reading order. */
export function choosePhoneNumbers(numbers, region) {
  const voiceNumbers = numbers
    .map(number => ({...number, text: restorePlusSign(number.text.replace(/:/g, '-'), region)}))
    .filter(number => number.kind !== 'fax' && !isUnknownIdentifier(number, region));
  const mobiles = voiceNumbers.filter(number => isMobile(number, region));
  const landlines = voiceNumbers.filter(number => !mobiles.includes(number));
  const mobile =
    mobiles.find(({kind}) => kind === 'mobile') ??
    mobiles.find(
      ({kind, label}) => kind !== 'phone' || ICON_LABEL.test(label) || landlines.length > 0,
    );
  const candidates = [
    ...landlines,
    ...mobiles.filter(number => number !== mobile && number.kind === 'phone'),
    ...mobiles.filter(({kind}) => kind === 'phoneAndMobile'),
  ];
  const phone =
    candidates.find(({label}) => DIRECT_LINE_LABEL.test(label)) ??
    candidates.find(({kind, label}) => kind === 'phone' && !SWITCHBOARD_LABEL.test(label)) ??
    candidates[0];
  // "Phone/Mobile:" heads one number for both, or the phone and then the mobile number.
  const sharedMobile =
    phone?.kind === 'phoneAndMobile'
      ? voiceNumbers.findLast(({line}) => line === phone.line)
      : undefined;
  return {phone: formatNumber(phone), mobile: formatNumber(mobile ?? sharedMobile)};
}
