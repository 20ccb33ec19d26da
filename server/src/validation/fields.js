// Each parser returns the normalized value, or throws VALIDATION_FAILED with the field's name.
import {
  exceedsLength,
  getContactFieldError,
  getEmailKey,
  getPasswordError,
  isIntegerBetween,
  isValidEmail,
  isValidUrl,
  LIMITS,
  normalizeContactField,
  normalizeLine,
  normalizeParagraphs,
  normalizeUrl,
} from '@fairjot/domain';
import {createValidationError} from '../errors/HttpError.js';

export function assertField(isValid, field, message) {
  if (!isValid) {
    throw createValidationError(field, message);
  }
}

/** Takes the `{field, code}` items that a rule of `@fairjot/domain` returns. */
export function assertNoErrors([error]) {
  if (error) {
    throw createValidationError(error.field, `is invalid (${error.code})`);
  }
}

/** Normalizes a line whose length a rule of `@fairjot/domain` checks. */
export function cleanLine(value) {
  return normalizeLine(value).toWellFormed();
}

export function cleanParagraphs(value) {
  return normalizeParagraphs(value).toWellFormed();
}

export function assertDistinct(field, values) {
  assertField(new Set(values).size === values.length, field, 'must not contain duplicates');
}

export function parsePositiveInteger(field, value, maximum) {
  assertField(isIntegerBetween(value, 1, maximum), field, `must be between 1 and ${maximum}`);
  return value;
}

function checkLength(field, text, {maxLength = LIMITS.nameLength, isOptional = false} = {}) {
  assertField(isOptional || text !== '', field, 'must not be empty');
  assertField(!exceedsLength(text, maxLength), field, `must not exceed ${maxLength} characters`);
  // PostgreSQL's jsonb rejects an unpaired surrogate, such as half of a truncated emoji.
  return text.toWellFormed();
}

export function parseLine(field, value, options) {
  return checkLength(field, normalizeLine(value), options);
}

export function parseParagraphs(field, value, options) {
  return checkLength(field, normalizeParagraphs(value), options);
}

export function parseUrl(field, value, {isOptional = false} = {}) {
  const url = checkLength(field, normalizeUrl(value), {maxLength: LIMITS.urlLength, isOptional});
  assertField(url === '' || isValidUrl(url), field, 'must be an http or https URL');
  return url;
}

export function parseAccountEmail(field, value) {
  const email = checkLength(field, getEmailKey(value), {maxLength: LIMITS.contactFieldLength});
  assertField(isValidEmail(email), field, 'must be an email address');
  return email;
}

export function parsePhone(field, value) {
  assertField(getContactFieldError('phone', value) === null, field, 'must be a phone number');
  return normalizeContactField('phone', value);
}

export function parseNewPassword(field, password) {
  assertField(
    getPasswordError(password) === null,
    field,
    `must have at least ${LIMITS.passwordMinLength} characters and at most ${LIMITS.passwordMaxBytes} bytes`,
  );
  return password;
}
