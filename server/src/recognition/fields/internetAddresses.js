import {getCountries} from 'libphonenumber-js/max';
import {mailProviders, otherLabels, socialNetworks, topLevelDomains} from '../vocabulary/index.js';

const COUNTRY_DOMAINS = new Set(getCountries().map(code => code.toLowerCase()));
const SECOND_LEVEL_DOMAINS = new Set([
  'co',
  'com',
  'ac',
  'org',
  'net',
  'edu',
  'gov',
  'or',
  'ne',
  'go',
  'gv',
]);
const EMAIL = /(?<![\p{L}\d._+-])[\p{L}\d][\p{L}\d._+-]{0,63}@[\p{L}\d][\p{L}\d.-]{2,80}/gu;
const WEBSITE =
  /(?<![\p{L}\d@._-])(https?:\/\/)?([\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5})(\/[\w~/.%#?=-]{0,80})?/giu;

const isTopLevelDomain = label =>
  COUNTRY_DOMAINS.has(label.toLowerCase()) || topLevelDomains.has(label);

/** Removes the spaces and stray punctuation that Tesseract puts into addresses. */
export function tightenAddresses(text) {
  if (!/\w ?[@©®] ?\w|\(at\)|www|http|\. ?(com|net|org|edu)\b/i.test(text)) return text;
  return text
    .replace(/(?<=\w) ?[([]at[)\]] ?(?=\w)/gi, '@')
    .replace(/(?<=\w\w)[©®](?=\w[\w-]{1,40}\.\w)/g, '@')
    .replace(/\(?[@©®]{0,2}@[@©®]{0,2}\)?/g, '@')
    .replace(/(?<=[\w.]{2}) ?@ ?(?=[\w-]{2,40} ?\. ?\w)/g, (at, index, line) =>
      otherLabels.has(line.slice(0, index).split(' ').at(-1)) && at.startsWith(' ') ? at : '@',
    )
    .replace(/(?<=\w)[—–](?=\w)/g, '-')
    .replace(/\bh[tl]{2}p(s?) ?[:;.]? ?[/Il|]{2} ?/gi, 'http$1://')
    .replace(/(?<![\w.@])(?:[wv]{3,5} ?[.,:] ?|w{3} (?=\w)|w{3}(?=[a-vx-z][\w-]+\.))/gi, prefix =>
      /W{3}/.test(prefix) ? 'WWW.' : 'www.',
    )
    .replace(
      /(?<=(?:@|www\.)[\w.-]{1,60})(?: ?[.,] ?| )([a-z]{2,7})(?![\w:@-]|\. ?\d)/gi,
      (match, label, index, line) => {
        const hasTopLevelDomain = isTopLevelDomain(
          /(?:@|www\.)[\w.-]*\.(\w+)$/i.exec(line.slice(0, index))?.[1] ?? '',
        );
        const isContinuation = /^ ?\./.test(match)
          ? !match.endsWith(` ${label}`) ||
            !hasTopLevelDomain ||
            /\.(co|ac|com)$/.test(line.slice(0, index))
          : !hasTopLevelDomain;
        return isTopLevelDomain(label) && isContinuation ? `.${label}` : match;
      },
    )
    .replace(
      /(?<=(?:@|www\.)[\w.-]{1,60})( ?[.-] | [.-]| )(?=[a-z\d-]{1,40}\.[a-z]{2})/g,
      (gap, separator, index, line) =>
        isTopLevelDomain(/(?:@|www\.)[\w.-]*\.(\w+)$/i.exec(line.slice(0, index))?.[1] ?? '')
          ? gap
          : gap.trim(),
    )
    .replace(/(?<=(?:^|[\s:])([\w-]{1,30}))( ?[._-] | [._]|,)(?=[\w.-]{1,40}@)/g, (gap, word) =>
      otherLabels.has(word) && gap !== ' .' ? gap : gap.trim().replace(',', '.'),
    );
}

/** Restores a misread top-level domain, or the dot before it. Returns undefined if it has none. */
function repairHost(rawHost) {
  const host = rawHost
    .replace(/[.-]{1,5}$/, '')
    .replace(/\.{2,5}/g, '.')
    .replace(/\.(c[o0ae](m|rn|n|in|nn|rm|mn)|[eo]om)$/i, ending =>
      /^\.c[oa]?n$/i.test(ending) && ending.length === 3 ? ending : '.com',
    )
    .replace(/\.(co|ac|com|org)(uk|jp|kr|nz|za|in|il|au|br|cn|tw|mx|pl|tr|sg)$/i, '.$1.$2');
  const labels = host.split('.');
  if (labels.length > 1 && isTopLevelDomain(labels.at(-1))) return host;
  const undotted = /^(.{3,}?)[-_]?(com|net|org|edu|de|ch|at|fr|nl|pl|eu)$/i.exec(host);
  if (undotted) return `${undotted[1]}.${undotted[2]}`;
  return labels.length > 1 && /^[a-z]{2,12}$/i.test(labels.at(-1)) ? host : undefined;
}

/** Splits `www.mail.probe.co.uk` into the name `probe` and the domain `probe.co.uk`. */
export function parseHost(host) {
  const labels = host.toLowerCase().split('.');
  const suffixLength = labels.length > 2 && SECOND_LEVEL_DOMAINS.has(labels.at(-2)) ? 2 : 1;
  const domainLabels = labels.slice(-suffixLength - 1);
  return {
    name: domainLabels[0],
    domain: domainLabels.join('.'),
    isKnownSuffix: isTopLevelDomain(labels.at(-1)),
  };
}

export const isMailProvider = host => mailProviders.has(parseHost(host).name);

/** Finds the email addresses in tightened text, as {localPart, host, start, end}. */
export function findEmails(text) {
  return [...text.matchAll(EMAIL)]
    .map(match => {
      const [localPart, host] = match[0].split('@');
      return {
        localPart: localPart
          .replace(/^e-?mail[.-]/i, '')
          .replace(/\.{2,5}/g, '.')
          .replace(/\.$/, ''),
        host: repairHost(host),
        start: match.index,
        end: match.index + match[0].length,
      };
    })
    .filter(email => email.host && email.localPart);
}

/** Finds the websites in tightened text without email addresses, as {scheme, host, path, …}. */
export function findWebsites(text) {
  return [...text.matchAll(WEBSITE)].flatMap(match => {
    const [whole, scheme = '', rawHost, path = ''] = match;
    const isExplicit = scheme !== '' || /^www\./i.test(rawHost);
    const host = isExplicit ? repairHost(rawHost) : rawHost;
    if (!host || /^www\.[^.]*$/i.test(host)) return [];
    const {name, isKnownSuffix} = parseHost(host);
    // Abbreviations such as "Co.Ltd" and "Dipl.Ing" have a capital after the dot.
    const isBareDomain =
      isKnownSuffix &&
      name.length >= 3 &&
      /\p{L}/u.test(name) &&
      (/\.[a-z]+$/.test(host) || /\.(COM|NET|ORG|DE)$/.test(host));
    if (!isExplicit && !isBareDomain) return [];
    const isSocial = socialNetworks.has(name);
    return [
      {
        scheme,
        host,
        path: path.replace(/\.$/, ''),
        isExplicit,
        isSocial,
        start: match.index,
        end: match.index + whole.length,
      },
    ];
  });
}
