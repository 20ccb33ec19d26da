import {getBadgeCodeKey} from '../contact.js';

const LAST_URL_TOKEN = /^https?:\/\/[^/?#]+[/?#].*?([^/?#=&]{1,200})\/?$/i;
const LAST_CARET_TOKEN = /\^([^^]{1,200})\^?$/;
const LEADING_UUID = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/i;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:[ .,]\d{3})+$/;
const JSON_ID = /"(?:ticket|lead)" ?: ?"([^"]{1,200})"/g;

/** Undoes the thousands separators that a spreadsheet shows in a number such as `441.234`. */
export function removeDigitGrouping(text) {
  return GROUPED_NUMBER.test(text) ? text.replace(/\D/g, '') : text;
}

/** Spreadsheets drop leading zeros. */
function getBadgeKey(code) {
  return removeDigitGrouping(getBadgeCodeKey(code)).replace(/^0+(?=\d+$)/, '');
}

/**
 * Returns the keys under which a list can hold a scanned code: its whole text, then the id that
 * it embeds. That id ends a URL or a `^`-separated record, leads as a UUID, or is a JSON value.
 */
export function listScannedBadgeKeys(badgeCode) {
  const text = badgeCode.trim();
  const ids = [
    ...[LAST_URL_TOKEN, LAST_CARET_TOKEN, LEADING_UUID].map(pattern => pattern.exec(text)?.[1]),
    ...Array.from(text.matchAll(JSON_ID), match => match[1]),
  ];
  return [...new Set([text, ...ids].filter(Boolean).map(getBadgeKey))];
}

/** Returns the lead's code, then those that a merge left out: they belong to the same person. */
export function listLeadBadgeCodes({badgeCode, earlierValues}) {
  const mergedCodes = earlierValues
    .filter(({field, reason}) => field === 'badgeCode' && reason === 'merge')
    .map(({value}) => value);
  return [badgeCode, ...mergedCodes].filter(Boolean);
}

export function listAttendeeBadgeKeys({badgeCode, secondBadgeCode}) {
  return [...new Set([badgeCode, secondBadgeCode].filter(Boolean).map(getBadgeKey))];
}
