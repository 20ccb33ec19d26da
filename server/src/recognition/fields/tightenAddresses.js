// Tesseract reads email and web addresses as prose: it adds spaces and misreads the signs.
import {applyReplacements, splitTokens} from '../text.js';
import {firstNames, otherLabels} from '../vocabulary/index.js';
import {isTopLevelDomain, parseHost} from './hosts.js';

const BARE_HOST = String.raw`(?!www)[a-z\d][a-z\d.-]{1,60}\.[a-z]{2,8}(?![\w@])`;
const SIGN_REPAIRS = [
  [/(?<=\w) ?[([]at[)\]] ?(?=\w)/gi, '@'],
  [/[({]?[@©®]{0,2}@[@©®]{0,2}\)?/g, '@'],
  // The ring of an at sign is a hairline in many typefaces, which leaves an "a".
  [
    new RegExp(
      String.raw`(?<=[a-z\d]{2})(?: \(?[a©®&]\)? | ?\([aw]\)? ?|[©®&€]| [©®])(?=${BARE_HOST})`,
      'g',
    ),
    '@',
  ],
  [/(?<=[@.][\w-]{1,40})[—–](?=\w)|(?<=\w)[—–](?=[\w.-]{1,40}@)/g, '-'],
  [/\bh[tlcei]{2}p(s?) ?[:;.e]? ?[/Ilf|]{2} ?/gi, 'http$1://'],
  [/(?<![\w.@])(?:[wv]{3,5} ?[.,:] ?|ww\.|w{3} (?=\w)|w{3}(?=[a-vx-z][\w-]{2,60}\.))/gi, 'www.'],
  [/(?<=(?:@|www\.)[\w.-]{1,60}\.)[)\]}](?=[a-z]\b)/gi, 'j'],
  [/(?<=(?:@|www\.)[\w.-]{1,60}\.[a-z])[!|1I](?![\w.])/g, 'l'],
  [/(?<=(?:@|www\.)[\w.-]{1,60}),(?=[a-z]{2})|(?<=\w),(?=[\w.-]{1,40}@)/gi, '.'],
];

const getHost = token => /(?:@|www\.|:\/\/)([^@/]*)$/i.exec(token)?.[1];

/** Tells whether `next` is the rest of the host that `token` ends with. */
function continuesHost(token, next) {
  const host = getHost(token);
  if (host === undefined || /@|^www|^http|:/i.test(next)) {
    return false;
  }
  const lastLabel = next
    .replace(/\/.*|[.,]$/, '')
    .split('.')
    .at(-1);
  if (!isTopLevelDomain(lastLabel)) {
    return /^[.-]$/.test(next) && !parseHost(host).hasKnownSuffix;
  }
  if (!parseHost(host.replace(/[.,]$/, '')).hasKnownSuffix) {
    return true;
  }
  return next.startsWith('.') || (/\.(co|ac|com)\.?$/i.test(host) && /^[a-z]{2}$/.test(next));
}

/** Tells whether `token` is the start of the mailbox that `next` continues. */
function startsMailbox(token, next) {
  if (!/^[\w.-]*@/.test(next) || !/^[\w.-]+$/.test(token) || getHost(token) !== undefined) {
    return false;
  }
  if (/^[._-]/.test(next)) {
    return true;
  }
  if (next.startsWith('@')) {
    return !otherLabels.has(token) && (next === '@' || next.includes('.'));
  }
  return (
    (/^[a-z]+[._-]$/.test(token) && !otherLabels.has(token)) ||
    (/^[a-z][a-z.]{2,40}$/.test(token) &&
      (firstNames.has(token) || /^[a-z]+\.[a-z]{3}/.test(token)))
  );
}

/** Returns `text` with each email or web address as one word. */
export function tightenAddresses(text) {
  const repaired = applyReplacements(text, SIGN_REPAIRS);
  const tokens = [];
  for (const next of splitTokens(repaired)) {
    const token = tokens.at(-1) ?? '';
    const isAfterAtSign = /\w@$/.test(token) && /^\w/.test(next);
    if (isAfterAtSign || continuesHost(token, next) || startsMailbox(token, next)) {
      const isDotMissing =
        /\w$/.test(token) && /^\w/.test(next) && (isTopLevelDomain(next) || next.includes('@'));
      tokens[tokens.length - 1] = token.replace(/,$/, '.') + (isDotMissing ? '.' : '') + next;
    } else {
      tokens.push(next);
    }
  }
  return tokens.join(' ');
}
