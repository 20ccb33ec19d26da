import {normalizeLine} from '@fairjot/domain';
import {toASCII} from 'punycode/punycode.js';

const DEFAULT_PORTS = {http: 80, https: 443};
const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 2000;
// React Native's URL class neither validates nor normalizes.
const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([^\s/?#:[\]]+|\[[\da-f:]+\])(?::(\d+))?(?:[/?#]\S*)?$/;
const HOST_PATTERN = /^(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])$/;

/**
 * Returns the origin that identifies the server of a typed or pasted address, or null. The host is
 * ASCII, so that no other script's letters can imitate a known one.
 */
export function parseServerOrigin(address) {
  const text = normalizeLine(address).normalize('NFKC').toLowerCase();
  const match = text.length <= MAX_ADDRESS_LENGTH && text.match(ADDRESS_PATTERN);
  if (!match) {
    return null;
  }
  const [, scheme = 'https', hostName, portText] = match;
  const host = toASCII(hostName).replace(/\.$/, '');
  const port = Number(portText ?? DEFAULT_PORTS[scheme]);
  if (!HOST_PATTERN.test(host) || port === 0 || port > MAX_PORT) {
    return null;
  }
  return port === DEFAULT_PORTS[scheme] ? `${scheme}://${host}` : `${scheme}://${host}:${port}`;
}

export function getApiUrl(origin) {
  return `${origin}/api/v1`;
}

/** Returns `origin` as users see and type it. */
export function formatHost(origin) {
  return origin.replace(/^https:\/\//, '');
}
