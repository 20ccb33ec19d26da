import {normalizeLine} from './text.js';

const PHONE = /^\+?[\d -]+$/;
const MIN_DIGIT_COUNT = 5;
// E.164 allows 15 digits, and a prefix such as `011` can precede them.
const MAX_DIGIT_COUNT = 18;
// `x11`, `ext. 11`, `;ext=102`, `(DW 11)`, and a phone keypad's `,11`, `;11` and `#11`.
const EXTENSION =
  /[ ,;(|–-]{0,3}(?:x|ext(?:ension)?|poste|int|dw|durchwahl|[,;#])[.:=# ]{0,3}(\d{1,6})\)?$/i;

/** Turns brackets, slashes and dots into spaces, and drops the `(0)` after a country code. */
export function normalizePhone(value) {
  return normalizeLine(value)
    .replace(/^tel: ?/i, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/^(\(?(?:\+ ?|00)\d{1,3}\)?)[ .-]?\( ?0 ?\)/, '$1 ')
    .replace(/^\(0\) ?/, '0')
    .replace(/[()[\]/.·• ]+/g, ' ')
    .trim()
    .replace(/^\+ /, '+');
}

/** Splits `202-555-0142 ext. 11` into the lead's `phone` and `phoneExtension`. */
export function splitPhoneExtension(text) {
  const match = EXTENSION.exec(text);
  return match?.index > 0
    ? {phone: text.slice(0, match.index), phoneExtension: match[1]}
    : {phone: text, phoneExtension: ''};
}

/** Returns the number as it is shown and edited: `202-555-0142 x11`. */
export function joinPhoneExtension({phone, phoneExtension}) {
  return phoneExtension ? `${phone} x${phoneExtension}` : phone;
}

export const hasPhoneExtension = text => splitPhoneExtension(text).phoneExtension !== '';

/**
 * Only `phone` stores an extension. A `mobile` that has one fills an empty `phone`, and otherwise
 * loses the extension, which the caller reports.
 */
export function resolveMobileExtension({phone = '', mobile = ''}) {
  if (!hasPhoneExtension(mobile)) {
    return {phone, mobile};
  }
  return phone ? {phone, mobile: splitPhoneExtension(mobile).phone} : {phone: mobile, mobile: ''};
}

export function normalizePhoneWithExtension(value) {
  const {phone, phoneExtension} = splitPhoneExtension(normalizeLine(value));
  return joinPhoneExtension({phone: normalizePhone(phone), phoneExtension});
}

export function hasPhoneCharacters(value) {
  return PHONE.test(value);
}

/** @returns {'INVALID_PHONE' | 'INVALID_PHONE_LENGTH' | null} for a number without extension */
export function getPhoneError(value) {
  if (!hasPhoneCharacters(value)) {
    return 'INVALID_PHONE';
  }
  const digitCount = value.replace(/\D/g, '').length;
  const hasValidLength = digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
  return hasValidLength ? null : 'INVALID_PHONE_LENGTH';
}

/** Returns a valid number for a `tel:` link. A comma pauses before the extension. */
export function getDialNumber(value) {
  return value.replace('x', ',').replace(/[^\d+,]/g, '');
}
