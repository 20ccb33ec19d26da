import {LIMITS} from './limits.js';
import {countCharacters} from './text.js';

/** The digits of a password reset or email confirmation code. */
export const MAILED_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/**
 * Drops separators and letter case: `k7m-4qx` becomes `K7M4QX`. From a pasted invitation it takes
 * the last word that is a code, because the team's name comes first and may look like one.
 */
export function normalizeInviteCode(value) {
  const codes = value.split(/[^A-Za-z0-9]/).filter(word => INVITE_CODE_PATTERN.test(word));
  return codes.at(-1) ?? value.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** @returns {'PASSWORD_TOO_SHORT' | 'PASSWORD_TOO_LONG' | null} */
export function getPasswordError(password) {
  if (countCharacters(password) < LIMITS.passwordMinLength) {
    return 'PASSWORD_TOO_SHORT';
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount > LIMITS.passwordMaxBytes ? 'PASSWORD_TOO_LONG' : null;
}

/**
 * Returns the JSON `value` with each of a member's `previousIds` replaced by that member's id.
 * @param {{id: string, previousIds: string[]}[]} members
 */
export function replaceMemberIds(value, members) {
  const idsByPreviousId = new Map(
    members.flatMap(({id, previousIds}) => previousIds.map(previousId => [previousId, id])),
  );
  return idsByPreviousId.size === 0
    ? value
    : JSON.parse(JSON.stringify(value), (_key, item) => idsByPreviousId.get(item) ?? item);
}
