import {applyReplacements, isUpperCase} from '../text.js';
import {honorifics, legalForms} from '../vocabulary/index.js';
import {isSocialProfile, parseHost, repairHost} from './hosts.js';

// alex.o'probe@nordlicht.example
const EMAIL = /(?<![\p{L}\d])([\p{L}\d][\p{L}\d._+'-]{0,63})@([\p{L}\d][\p{L}\d.-]{2,80})/gu;
// https://www.probe.example/~alex, probe.example
const WEBSITE =
  /(?<![\p{L}\d@._-])(https?:\/\/)?([\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5})(\/[\w~/.%#?=-]{0,80})?/giu;
const LOCAL_PART_REPAIRS = [
  // E-Mail.alex
  [/^e-?mail[.-]/i, ''],
  // alex_.probe, alex.-probe
  [/\.?([_-])\.?/g, '$1'],
  // alex..probe
  [/\.{2,5}/g, '.'],
  // A speck: alex'.probe, alex.
  [/'(?!\p{L})|(?<!\p{L})'|\.$/gu, ''],
];
const MIN_BARE_DOMAIN_LENGTH = 3;

const getSpan = match => ({start: match.index, end: match.index + match[0].length});

/** Finds the email addresses in repaired text, as {localPart, host, start, end}. */
export function findEmails(text) {
  return [...text.matchAll(EMAIL)]
    .map(match => ({
      localPart: applyReplacements(match[1], LOCAL_PART_REPAIRS),
      host: repairHost(match[2]),
      ...getSpan(match),
    }))
    .filter(email => email.host && email.localPart);
}

/** Tells a domain without "www" from an abbreviation such as "Org.nr" or "PROBE.AG". */
function isBareDomain(host) {
  const {name, hasKnownSuffix} = parseHost(host);
  const suffix = host.split('.').at(-1);
  const hasDomainCase = isUpperCase(suffix)
    ? !legalForms.has(suffix) && !honorifics.has(name)
    : suffix === suffix.toLowerCase();
  return (
    hasKnownSuffix &&
    hasDomainCase &&
    suffix.toLowerCase() !== 'nr' &&
    name.length >= MIN_BARE_DOMAIN_LENGTH &&
    /\p{L}/u.test(name)
  );
}

/** Finds the websites in repaired text without emails, as {scheme, host, path, isExplicit, …}. */
export function findWebsites(text) {
  return [...text.matchAll(WEBSITE)].flatMap(match => {
    const [, scheme = '', rawHost, path = ''] = match;
    const isExplicit = scheme !== '' || /^www\./i.test(rawHost);
    const host = isExplicit ? repairHost(rawHost) : rawHost;
    if (!host || (!isExplicit && !isBareDomain(host))) {
      return [];
    }
    const isSocial = isSocialProfile(host);
    return [{scheme, host, path: path.replace(/\.$/, ''), isExplicit, isSocial, ...getSpan(match)}];
  });
}
