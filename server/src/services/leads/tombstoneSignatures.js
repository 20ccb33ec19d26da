import {createHmac, timingSafeEqual} from 'node:crypto';
import {deriveKey} from '../encryption.js';

const SIGNATURE_LENGTH = 22;

/** After a backup restore, the signature proves that this server erased or merged the lead. */
export function signTombstone(teamKey, tombstone) {
  const signature = createHmac('sha256', deriveKey(teamKey, 'tombstone'))
    .update(`${tombstone.id} ${tombstone.eventId} ${tombstone.mergedIntoId}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
  return {...tombstone, signature};
}

export function hasValidSignature(teamKey, tombstone) {
  const actual = Buffer.from(tombstone.signature ?? '');
  const expected = Buffer.from(signTombstone(teamKey, tombstone).signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
