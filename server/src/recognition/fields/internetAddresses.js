import {socialNetworks} from '../vocabulary/index.js';
import {parseHost, repairHost} from './hosts.js';

const EMAIL = /(?<![\p{L}\d])([\p{L}\d][\p{L}\d._+-]{0,63})@([\p{L}\d][\p{L}\d.-]{2,80})/gu;
const WEBSITE =
  /(?<![\p{L}\d@._-])(https?:\/\/)?([\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5})(\/[\w~/.%#?=-]{0,80})?/giu;

const getSpan = match => ({start: match.index, end: match.index + match[0].length});

/** Finds the email addresses in tightened text, as {localPart, host, start, end}. */
export function findEmails(text) {
  return [...text.matchAll(EMAIL)]
    .map(match => ({
      localPart: match[1]
        .replace(/^e-?mail[.-]/i, '')
        .replace(/\.{2,5}/g, '.')
        .replace(/\.$/, ''),
      host: repairHost(match[2]),
      ...getSpan(match),
    }))
    .filter(email => email.host && email.localPart);
}

/** Tells a domain without "www" from an abbreviation such as "Co.Ltd" or "Org.nr". */
function isBareDomain(host) {
  const {name, hasKnownSuffix} = parseHost(host);
  return (
    hasKnownSuffix &&
    !/\.nr$/i.test(host) &&
    name.length >= 3 &&
    /\p{L}/u.test(name) &&
    /\.([a-z]+|COM|NET|ORG|DE)$/.test(host)
  );
}

/** Finds the websites in tightened text without emails, as {scheme, host, path, isExplicit, …}. */
export function findWebsites(text) {
  return [...text.matchAll(WEBSITE)].flatMap(match => {
    const [, scheme = '', rawHost, path = ''] = match;
    const isExplicit = scheme !== '' || /^www\./i.test(rawHost);
    const host = isExplicit ? repairHost(rawHost) : rawHost;
    if (!host || (!isExplicit && !isBareDomain(host))) {
      return [];
    }
    const isSocial = socialNetworks.has(parseHost(host).name);
    return [{scheme, host, path: path.replace(/\.$/, ''), isExplicit, isSocial, ...getSpan(match)}];
  });
}
