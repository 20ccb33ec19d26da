import {LIMITS} from './limits.js';
import {countCharacters} from './text.js';

export const RESET_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Drops separators and letter case: `k7m-4qx` becomes `K7M4QX`. */
export function normalizeInviteCode(value) {
  return value.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** @returns {'PASSWORD_TOO_SHORT' | 'PASSWORD_TOO_LONG' | null} */
export function getPasswordError(password) {
  if (countCharacters(password) < LIMITS.passwordMinLength) {
    return 'PASSWORD_TOO_SHORT';
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount > LIMITS.passwordMaxBytes ? 'PASSWORD_TOO_LONG' : null;
}
