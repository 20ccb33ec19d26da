import {
  exceedsLength,
  getContactFieldError,
  getPasswordError,
  isValidEmail,
  isValidUrl,
  LIMITS,
  normalizeContactField,
  normalizeEmail,
  normalizeLine,
  normalizeParagraphs,
  normalizeUrl,
} from '@fairjot/domain';
import {string, ValidationError} from 'yup';

/** Adds a test that fails with the code that `getErrorCode(value)` returns, unless it is null. */
function withErrorCode(schema, getErrorCode) {
  return schema.test((value, context) => {
    const code = value ? getErrorCode(value) : 'REQUIRED';
    return code === null || context.createError({message: code});
  });
}

/** Adds a test that reports the `{field, code}` items that `listErrors(values)` returns. */
export function withDomainRules(schema, listErrors) {
  return schema.test((values, context) => {
    const errors = listErrors(values).map(({field, code}) =>
      context.createError({path: field, message: code}),
    );
    return errors.length === 0 || new ValidationError(errors);
  });
}

/** One line of text that is only normalized, for a field that `withDomainRules` checks. */
export const lineSchema = string().transform(normalizeLine);

function createTextSchema(normalizeText, maxLength, {isOptional = false} = {}) {
  const schema = string()
    .transform(normalizeText)
    .test({message: 'TOO_LONG', test: text => !exceedsLength(text ?? '', maxLength)});
  return isOptional ? schema : schema.required('REQUIRED');
}

/** One line of text, which is required unless `options.isOptional` is true. */
export function createLineSchema(maxLength, options) {
  return createTextSchema(normalizeLine, maxLength, options);
}

/** Like `createLineSchema`, but keeps line breaks. */
export function createParagraphsSchema(maxLength, options) {
  return createTextSchema(normalizeParagraphs, maxLength, options);
}

/** The name of a person, team or event. */
export const nameSchema = createLineSchema(LIMITS.nameLength);

export const emailSchema = withErrorCode(string().transform(normalizeEmail), email =>
  isValidEmail(email) ? null : 'INVALID_EMAIL',
);

/** A phone number as people type it. It may be empty. */
export const phoneSchema = string()
  .transform(value => normalizeContactField('phone', value))
  .test((value, context) => {
    const code = getContactFieldError('phone', value ?? '');
    return code === null || context.createError({message: code});
  });

export const currentPasswordSchema = string().required('REQUIRED');

export const newPasswordSchema = withErrorCode(string(), getPasswordError);

/** A web address as people type it. It may be empty unless the caller adds `required`. */
export const urlSchema = string()
  .transform(normalizeUrl)
  .test('url', 'INVALID_URL', url => !url || isValidUrl(url));
