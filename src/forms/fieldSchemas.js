import {
  exceedsLength,
  getPasswordError,
  isValidEmail,
  LIMITS,
  normalizeEmail,
  normalizeLine,
} from '@fairjot/domain';
import {string} from 'yup';

/** Adds a test that fails with the code that `getErrorCode(value)` returns, unless it is null. */
function withErrorCode(schema, getErrorCode) {
  return schema.test((value, context) => {
    const code = value ? getErrorCode(value) : 'REQUIRED';
    return code === null || context.createError({message: code});
  });
}

/** The name of a person, team or event. */
export const nameSchema = withErrorCode(string().transform(normalizeLine), name =>
  exceedsLength(name, LIMITS.nameLength) ? 'TOO_LONG' : null,
);

export const emailSchema = withErrorCode(string().transform(normalizeEmail), email =>
  isValidEmail(email) ? null : 'INVALID_EMAIL',
);

export const currentPasswordSchema = string().required('REQUIRED');

export const newPasswordSchema = withErrorCode(string(), getPasswordError);
