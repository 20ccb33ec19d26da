import {getEmailKey} from '@fairjot/domain';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {createSelector} from '@reduxjs/toolkit';
import {toASCII} from 'punycode/punycode.js';

/** Equals the server's hash, in `server/src/services/mail/optOuts.js`. */
function hashAddress(key, address) {
  // `toASCII` leaves the part before the @ as it is.
  return bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(toASCII(getEmailKey(address)))));
}

/** Returns the `getOptOutTime(address)` that `readConsent` takes. It needs no connection. */
export const selectOptOutLookup = createSelector(
  [state => state.team.snapshot.optOuts],
  optOuts => {
    const timesByAddress = new Map();
    return address => {
      if (optOuts && !timesByAddress.has(address)) {
        timesByAddress.set(address, optOuts.timesByHash[hashAddress(optOuts.key, address)]);
      }
      return timesByAddress.get(address) ?? null;
    };
  },
);
