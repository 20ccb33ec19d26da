// Tesseract reads email and web addresses as prose: it adds spaces and misreads the signs.
import {applyReplacements, splitTokens} from '../text.js';
import {firstNames, otherLabels} from '../vocabulary/index.js';
import {isTopLevelDomain, parseHost} from './hosts.js';

// probe.example
const BARE_HOST = String.raw`(?!www)[a-z\d][a-z\d.-]{1,60}\.[a-z]{2,8}(?![\w@])`;
// The ring of an at sign is a hairline in many typefaces: " a ", "(a)", "©"
const MISREAD_AT_SIGN = String.raw`(?: \(?[a©®&]\)? | ?\([aw]\)? ?|[©®&€]| [©®])`;
const SIGN_REPAIRS = [
  // alex (at) probe.example
  [/(?<=\w) ?[([]at[)\]] ?(?=\w)/gi, '@'],
  // alex(@©probe.example
  [/[({]?[@©®]{0,2}@[@©®]{0,2}\)?/g, '@'],
  // alex a probe.example
  [new RegExp(String.raw`(?<=[a-z\d]{2})${MISREAD_AT_SIGN}(?=${BARE_HOST})`, 'g'), '@'],
  // hans—peter@nord–licht.example
  [/(?<=[@.][\w-]{1,40})[—–](?=\w)|(?<=\w)[—–](?=[\w.-]{1,40}@)/g, '-'],
  // A speck ahead of an address: ‘alex probe@nordlicht.example
  [/^[‘’“„'"](?=\w)/, ''],
  // alex.o’probe@nordlicht.example
  [/(?<=\w)[’‘`´](?=[\w.-]{1,40}@)/g, "'"],
  // htlp:II
  [/\bh[tlcei]{2}p(s?) ?[:;.e]? ?[/Ilf|]{2} ?/gi, 'http$1://'],
  // wvvw, probe.example; ww.probe.example; www probe.example; wwwprobe.example
  [/(?<![\w.@])(?:[wv]{3,5} ?[.,:] ?|ww\.|w{3} (?=\w)|w{3}(?=[a-vx-z][\w-]{2,60}\.))/gi, 'www.'],
  // wwwi.probe.example
  [/\bwww[a-z]\.(?=[\w-]{2,60}\.)/g, 'www.'],
  // www.probe.co.)p
  [/(?<=(?:@|www\.)[\w.-]{1,60}\.)[)\]}](?=[a-z]\b)/gi, 'j'],
  // www.probe.p!
  [/(?<=(?:@|www\.)[\w.-]{1,60}\.[a-z])[!|1I](?![\w.])/g, 'l'],
  // alex,probe@nordlicht,example
  [/(?<=(?:@|www\.)[\w.-]{1,60}),(?=[a-z]{2})|(?<=\w),(?=[\w.-]{1,40}@)/gi, '.'],
];

/** Returns the `probe.ex` of `alex@probe.ex`, `www.probe.ex` or `http://probe.ex`. */
const getHost = token => /(?:@|www\.|:\/\/)([^@/]*)$/i.exec(token)?.[1];

/** Tells whether `next` is the rest of the host that `token` ends with. */
function continuesHost(token, next) {
  const host = getHost(token);
  const startsOtherValue = /@|^www|^http|:/i.test(next);
  if (host === undefined || startsOtherValue) {
    return false;
  }
  const withoutPath = next.replace(/\/.*|[.,]$/, '');
  if (!isTopLevelDomain(withoutPath.split('.').at(-1))) {
    return ['.', '-'].includes(next) && !parseHost(host).hasKnownSuffix;
  }
  if (!parseHost(host.replace(/[.,]$/, '')).hasKnownSuffix) {
    return true;
  }
  // probe.co uk
  const isCountrySuffix = /\.(co|ac|com)\.?$/i.test(host) && /^[a-z]{2}$/.test(next);
  return next.startsWith('.') || isCountrySuffix;
}

/** Tells whether `token` is the start of the mailbox that `next` continues. */
function startsMailbox(token, next) {
  if (!/^[\w.'-]*@/.test(next) || !/^[\w.'-]+$/.test(token) || getHost(token) !== undefined) {
    return false;
  }
  // alex .probe@
  if (/^[._'-]/.test(next)) {
    return true;
  }
  // alex @probe.example, but not the handle in "Instagram @probe"
  if (next.startsWith('@')) {
    return !otherLabels.has(token) && (next === '@' || next.includes('.'));
  }
  // alex. probe@
  if (/^[a-z.]+[._'-]$/.test(token)) {
    return !otherLabels.has(token);
  }
  // alex probe@; alex.pro be@
  return (
    /^[a-z][a-z.]{2,40}$/.test(token) && (firstNames.has(token) || /^[a-z]+\.[a-z]{3}/.test(token))
  );
}

/** Returns `text` with each email or web address as one word, and its signs restored. */
export function repairInternetAddresses(text) {
  const tokens = [];
  for (const next of splitTokens(applyReplacements(text, SIGN_REPAIRS))) {
    const token = tokens.at(-1) ?? '';
    const isAfterAtSign = /\w@$/.test(token) && /^\w/.test(next);
    if (isAfterAtSign || continuesHost(token, next) || startsMailbox(token, next)) {
      const isBetweenLetters = /[a-z\d]$/i.test(token) && /^[a-z\d]/i.test(next);
      const isDotMissing = isBetweenLetters && (isTopLevelDomain(next) || next.includes('@'));
      tokens[tokens.length - 1] = token.replace(/,$/, '.') + (isDotMissing ? '.' : '') + next;
    } else {
      tokens.push(next);
    }
  }
  return tokens.join(' ');
}
