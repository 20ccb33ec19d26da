import {createHmac} from 'node:crypto';
import {listAttendeeBadgeKeys} from '@fairjot/domain';
import {decryptBuffer, deriveKey, encryptBuffer} from '../encryption.js';
import {getCanonicalAddress} from '../mail/optOuts.js';

export function decryptAttendee(teamKey, {id, document}) {
  return JSON.parse(decryptBuffer(teamKey, document, id));
}

/** Returns the functions that compute a team's lookup hashes. */
export function createAttendeeHasher(teamKey) {
  const hashKey = deriveKey(teamKey, 'attendee-lookup');
  const hashText = text => createHmac('sha256', hashKey).update(text).digest('base64url');
  return {
    hashAddress: address => hashText(`email:${getCanonicalAddress(address)}`),
    hashBadgeKey: badgeKey => hashText(`badge:${badgeKey}`),
  };
}

/** Returns a function that converts an attendee to the columns that depend on its content. */
export function createAttendeeEncrypter(teamKey) {
  const {hashAddress, hashBadgeKey} = createAttendeeHasher(teamKey);
  return attendee => {
    const {id, email} = attendee;
    const [badgeHash = null, secondBadgeHash = null] =
      listAttendeeBadgeKeys(attendee).map(hashBadgeKey);
    return {
      id,
      addressHash: email ? hashAddress(email) : null,
      badgeHash,
      secondBadgeHash,
      document: encryptBuffer(teamKey, Buffer.from(JSON.stringify(attendee)), id),
    };
  };
}
