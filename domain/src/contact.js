import {LIMITS} from './limits.js';
import {
  getPhoneError,
  hasPhoneExtension,
  normalizePhone,
  normalizePhoneWithExtension,
  splitPhoneExtension,
} from './phones.js';
import {exceedsLength, normalizeLine} from './text.js';

export const CONTACT_FIELDS = Object.freeze([
  'firstName',
  'lastName',
  'title',
  'company',
  'email',
  'phone',
  'mobile',
  'website',
  'street',
  'city',
  'postcode',
  'country',
]);

/** What a barcode holds beside contact data. `badgeCode` can be an entry ticket: never mail it. */
export const CODE_FIELDS = Object.freeze(['badgeCode', 'profileUrl']);

/** The languages of the app, its mails and its exports. */
export const LANGUAGES = Object.freeze(['en', 'de']);

/** The fields that hold one of these codes, or '' when unknown. */
export const FIELD_CHOICES = Object.freeze({salutation: ['ms', 'mr'], language: LANGUAGES});
export const CHOICE_FIELDS = Object.freeze(Object.keys(FIELD_CHOICES));

/** How a mail addresses the visitor. */
export const GREETING_FIELDS = Object.freeze(['salutation', 'academicTitle', 'language']);

/** The fields that `normalizeContactField` and `getContactFieldError` accept. */
export const PERSON_FIELDS = Object.freeze([...CONTACT_FIELDS, ...GREETING_FIELDS, ...CODE_FIELDS]);

const MAX_SHOWN_CODE_LENGTH = 12;
const ABBREVIATED_CODE_LENGTH = 6;
const DOMAIN_LABEL = /^(?!-)[a-z0-9\u00c0-\u1fff\u3040-\ud7ff-]{1,63}$/i;
const EMAIL_LOCAL_SEGMENT = /^[a-z0-9\u00c0-\u1fff!#$%&'*+/=?^_`{|}~-]+$/i;
const URL_SCHEME = /^[a-z][a-z0-9+-]*:(?!\d)/i;
const WEB_URL = /^https?:\/\/([^/?#:\s]+)(:\d{1,5})?([/?#]\S*)?$/i;

function isValidDomain(domain) {
  const labels = domain.split('.');
  const topLevelLabel = labels[labels.length - 1];
  return (
    labels.length >= 2 &&
    labels.every(label => DOMAIN_LABEL.test(label) && !label.endsWith('-')) &&
    topLevelLabel.length >= 2 &&
    !/^\d+$/.test(topLevelLabel)
  );
}

/** Keeps the letter case. Accepts the pasted forms `mailto:address` and `Name <address>`. */
export function normalizeEmail(value) {
  const line = normalizeLine(value);
  const address = /^[^<>]*<([^<>]+)>$/.exec(line)?.[1] ?? line;
  // A phone's keyboard replaces an apostrophe with a typographic one.
  return address
    .replace(/^mailto:/i, '')
    .replace(/[‘’]/g, "'")
    .trim();
}

/** Returns the form in which two email addresses are compared. */
export function getEmailKey(value) {
  return normalizeEmail(value).toLowerCase();
}

export function isValidEmail(value) {
  const [localPart, ...domains] = value.split('@');
  return (
    value.length <= LIMITS.contactFieldLength &&
    domains.length === 1 &&
    localPart.split('.').every(segment => EMAIL_LOCAL_SEGMENT.test(segment)) &&
    isValidDomain(domains[0])
  );
}

/** Adds `https://` when `value` has no scheme. */
export function normalizeUrl(value) {
  const line = normalizeLine(value);
  if (line === '') {
    return line;
  }
  return URL_SCHEME.test(line)
    ? line.replace(URL_SCHEME, scheme => scheme.toLowerCase())
    : `https://${line}`;
}

/** Accepts `http` and `https` addresses with a domain name and without credentials. */
export function isValidUrl(value) {
  const match = value.length <= LIMITS.urlLength && WEB_URL.exec(value);
  return Boolean(match) && isValidDomain(match[1]);
}

/** A barcode separates its tokens with control characters, which become spaces. */
function normalizeBadgeCode(value) {
  return normalizeLine(value.replace(/\p{Cc}/gu, ' '));
}

/** Returns the form in which two badge codes are compared. Code 39 has only capitals. */
export function getBadgeCodeKey(value) {
  return normalizeBadgeCode(value).toLowerCase();
}

/** Keeps the end of a long code, where codes of one event differ. */
export function abbreviateBadgeCode(badgeCode) {
  const characters = Array.from(badgeCode);
  return characters.length > MAX_SHOWN_CODE_LENGTH
    ? `…${characters.slice(-ABBREVIATED_CODE_LENGTH).join('')}`
    : badgeCode;
}

const URL_FORMAT = {
  normalize: normalizeUrl,
  getError: value => (isValidUrl(value) ? null : 'INVALID_URL'),
};

const createChoiceFormat = choices => ({
  getError: value => (choices.includes(value) ? null : 'VALIDATION_FAILED'),
});

/** Only `phone` stores an extension. */
function getMobileError(value) {
  return hasPhoneExtension(value) ? 'INVALID_PHONE_EXTENSION' : getPhoneError(value);
}

const FIELD_FORMATS = {
  salutation: createChoiceFormat(FIELD_CHOICES.salutation),
  language: createChoiceFormat(FIELD_CHOICES.language),
  email: {
    normalize: normalizeEmail,
    getError: value => (isValidEmail(value) ? null : 'INVALID_EMAIL'),
  },
  phone: {
    normalize: normalizePhoneWithExtension,
    getError: value => getPhoneError(splitPhoneExtension(value).phone),
  },
  mobile: {normalize: normalizePhone, getError: getMobileError},
  website: URL_FORMAT,
  profileUrl: {...URL_FORMAT, maxLength: LIMITS.urlLength},
  badgeCode: {
    normalize: normalizeBadgeCode,
    getError: () => null,
    maxLength: LIMITS.badgeCodeLength,
  },
};

export function normalizeContactField(field, value) {
  const normalize = FIELD_FORMATS[field]?.normalize ?? normalizeLine;
  return normalize(value);
}

/** Like `getContactFieldError`, for a result of `normalizeContactField`. */
export function getNormalizedFieldError(field, normalizedValue) {
  const format = FIELD_FORMATS[field];
  if (exceedsLength(normalizedValue, format?.maxLength ?? LIMITS.contactFieldLength)) {
    return 'TOO_LONG';
  }
  return format && normalizedValue !== '' ? format.getError(normalizedValue) : null;
}

/**
 * Validates `value` as typed. An empty value is valid.
 * @returns {'TOO_LONG' | 'INVALID_EMAIL' | 'INVALID_PHONE' | 'INVALID_PHONE_LENGTH' | 'INVALID_PHONE_EXTENSION' | 'INVALID_URL' | 'VALIDATION_FAILED' | null}
 */
export function getContactFieldError(field, value) {
  return getNormalizedFieldError(field, normalizeContactField(field, value));
}

export function hasName({lastName, company}) {
  return normalizeLine(lastName) !== '' || normalizeLine(company) !== '';
}

/** A lead needs a last name, a company or a badge code. */
export function hasIdentity(contact) {
  return hasName(contact) || normalizeBadgeCode(contact.badgeCode ?? '') !== '';
}

/** Tells whether only its badge code identifies the lead, until a card or a list completes it. */
export function isAwaitingDetails(lead) {
  return lead.badgeCode !== '' && !hasName(lead);
}

export function getFullName({firstName, lastName}) {
  return `${firstName} ${lastName}`.trim();
}

/** Returns `Dr. Anna Köhler`, or '' without a name. */
export function getTitledName(contact) {
  const fullName = getFullName(contact);
  return fullName && contact.academicTitle ? `${contact.academicTitle} ${fullName}` : fullName;
}

/** Returns the name, or the company when there is none. A scan can have neither. */
export function getDisplayName(contact) {
  return getFullName(contact) || contact.company;
}
