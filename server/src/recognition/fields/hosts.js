import {getCountries} from 'libphonenumber-js/max';
import {mailProviders, socialNetworks, topLevelDomains} from '../vocabulary/index.js';

const COUNTRY_DOMAINS = new Set(getCountries().map(code => code.toLowerCase()));
const SECOND_LEVEL_DOMAINS = new Set('co com ac org net edu gov or ne go gv'.split(' '));
// `https://de.linkedin.com/in/alex` has the host `de.linkedin.com`.
const URL_HOST = /^(?:\w+:\/\/)?([^/?#]*)/;
const SOCIAL_SHORT_DOMAINS = ['lnkd.in', 'wa.me', 't.me', 'youtu.be'];
// probe.corn, probe.c0m
const MISREAD_COM = /\.(c[o0ae](m|rn|in|nn|rm|mn|rr|ni)|con|[eo]om)$/i;
// probe.couk
const UNDOTTED_COUNTRY = /\.(co|ac|com|org|edu)(uk|jp|kr|nz|za|in|il|au|br|cn|tw|mx|pl|tr|sg|hk)$/i;
// probede, probe-com
const UNDOTTED_SUFFIX = /^(.{3,}?)[-_]?(com|net|org|edu|de|ch|at|fr|nl|pl|eu|it|es|ca)$/i;

export const isTopLevelDomain = label =>
  COUNTRY_DOMAINS.has(label.toLowerCase()) ||
  (/^[a-z]+$/i.test(label) && topLevelDomains.has(label));

/** Splits `www.mail.probe.co.uk` into the name `probe` and the domain `probe.co.uk`. */
export function parseHost(host) {
  const labels = host.toLowerCase().split('.');
  const suffixLength = labels.length > 2 && SECOND_LEVEL_DOMAINS.has(labels.at(-2)) ? 2 : 1;
  const domainLabels = labels.slice(-suffixLength - 1);
  return {
    name: domainLabels[0],
    domain: domainLabels.join('.'),
    hasKnownSuffix: labels.length > 1 && isTopLevelDomain(labels.at(-1)),
  };
}

export const isMailProvider = host => mailProviders.has(parseHost(host).name);

export function isSocialProfile(url) {
  const {name, domain} = parseHost(URL_HOST.exec(url)[1]);
  return socialNetworks.has(name) || SOCIAL_SHORT_DOMAINS.includes(domain);
}

/** Restores a misread top-level domain, or the dot before it. Undefined when there is none. */
export function repairHost(rawHost) {
  const host = rawHost
    .replace(/\.{2,5}/g, '.')
    .replace(/[.-]{1,5}$/, '')
    .replace(MISREAD_COM, '.com')
    .replace(UNDOTTED_COUNTRY, '.$1.$2');
  if (parseHost(host).hasKnownSuffix) {
    return host;
  }
  if (UNDOTTED_SUFFIX.test(host)) {
    return host.replace(UNDOTTED_SUFFIX, '$1.$2');
  }
  // An unlisted top-level domain, as in probe.coffee, but not in www.probe
  const hasSuffix = /\.[a-z]{2,12}$/i.test(host) && !/^www\.[^.]+$/i.test(host);
  return hasSuffix ? host : undefined;
}
