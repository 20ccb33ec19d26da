import {getCountryCallingCode, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {countDigits} from '../text.js';
import {mobilePrefixes} from '../vocabulary/index.js';

const SWITCHBOARD_LABEL = /main|switchboard|zentrale|hotline|standard|free|home|privat|pager/i;

function parseNumber(text, region) {
  return parsePhoneNumberFromString(text.replace(/^00/, '+').replace(/[^\d+]/g, ''), region);
}

export function isMobileNumber(text, region) {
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
  if (!/^[1-9]/.test(text)) {
    return text;
  }
  const callingCode = getCountryCallingCode(region);
  const candidates = [text.replace(/^[14]/, '+'), `+${text}`].filter(other =>
    other.startsWith(`+${callingCode}`),
  );
  const isNational = callingCode === '1' ? countDigits(text) <= 11 : countDigits(text) <= 10;
  return (!isNational && candidates.find(other => parseNumber(other)?.isPossible())) || text;
}

/** Picks the phone and the mobile number from `numbers`, which are in reading order. */
export function choosePhoneNumbers(numbers, region) {
  const voiceNumbers = numbers.filter(number => number.kind !== 'fax');
  const isMobile = number => {
    // A single letter may be a misread icon, so the numbering plan overrules it.
    const isLabelWeak =
      number.kind === 'mobile' &&
      /^\W*c\W*$/i.test(number.label) &&
      region !== 'US' &&
      region !== 'CA';
    return (number.kind === 'mobile' && !isLabelWeak) || isMobileNumber(number.text, region);
  };
  const mobiles = voiceNumbers.filter(isMobile);
  const landlines = voiceNumbers.filter(number => !isMobile(number));
  const mobile =
    mobiles.find(number => number.kind === 'mobile') ??
    mobiles.find(number => number.kind !== 'phone' || landlines.length > 0);
  const candidates = [
    ...landlines,
    ...mobiles.filter(number => number !== mobile && number.kind === 'phone'),
  ];
  const phone =
    candidates.find(number => /dire|durchwahl/i.test(number.label)) ??
    candidates.find(number => number.kind === 'phone' && !SWITCHBOARD_LABEL.test(number.label)) ??
    candidates[0];
  const format = number => number && restorePlusSign(number.text.replace(/:/g, '-'), region);
  return {phone: phone && format(phone) + phone.extension, mobile: format(mobile)};
}
