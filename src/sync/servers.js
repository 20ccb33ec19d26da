import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {getApiUrl, parseServerOrigin} from '../api/serverAddress';

const HASH_LENGTH = 32;

/**
 * @typedef {object} Servers
 * @property {string} currentOrigin the server of the last sign-in
 * @property {string[]} usedOrigins the built-in server of the first start, then those signed in to
 */

/** @returns {Servers} */
export function createInitialServers(platform) {
  const origin = parseServerOrigin(platform.apiUrl);
  return {currentOrigin: origin, usedOrigins: [origin]};
}

/** @returns {Servers} */
export function selectServer({usedOrigins}, origin) {
  return {currentOrigin: origin, usedOrigins: [...new Set([...usedOrigins, origin])]};
}

/** Format version 1 knew only the built-in server, and stored its data without a prefix. */
function getStoragePrefix({usedOrigins}, origin) {
  const hash = bytesToHex(sha256(utf8ToBytes(origin))).slice(0, HASH_LENGTH);
  return origin === usedOrigins[0] ? '' : `server-${hash}-`;
}

/**
 * Returns `platform` for the server at `origin`. Its secrets, databases and member directories have
 * names of their own, so two servers share nothing even if they name the same member id.
 */
export function createServerPlatform(platform, servers, origin) {
  const {keychain, openStorage} = platform;
  const storagePrefix = getStoragePrefix(servers, origin);
  return {
    ...platform,
    apiUrl: getApiUrl(origin),
    storagePrefix,
    openStorage: name => openStorage(storagePrefix + name),
    keychain: {
      getSecret: name => keychain.getSecret(storagePrefix + name),
      setSecret: (name, value) => keychain.setSecret(storagePrefix + name, value),
      deleteSecret: name => keychain.deleteSecret(storagePrefix + name),
    },
  };
}
