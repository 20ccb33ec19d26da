import {getPasswordError, normalizeUnicode} from '@fairjot/domain';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;

// A well-formed hash that matches no password.
const PLACEHOLDER_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

// Keyboards differ in whether they send `ü` as one code point or two.
function normalizePassword(password) {
  return normalizeUnicode(password, 'NFC');
}

export function hashPassword(password) {
  return bcrypt.hash(normalizePassword(password), BCRYPT_COST);
}

/** Without a `passwordHash` it takes equally long, so timing does not reveal unknown accounts. */
export async function verifyPassword(password, passwordHash = PLACEHOLDER_HASH) {
  const normalizedPassword = normalizePassword(password);
  const isMatch = await bcrypt.compare(normalizedPassword, passwordHash);
  return isMatch && getPasswordError(normalizedPassword) !== 'PASSWORD_TOO_LONG';
}
