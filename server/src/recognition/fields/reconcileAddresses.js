// A card prints most things twice: the name in the email address, the company in the domain. These
// functions use the printed words to choose among the readings of an address, and to repair it.
import {findMaxBy, sumWeights} from '../statistics.js';
import {foldText, getEditDistance, hasAccent, listAsciiSpellings, splitWords} from '../text.js';
import {firstNames, mailProviders, roleMailboxes} from '../vocabulary/index.js';
import {isPersonName} from '../vocabulary/wordLists.js';
import {isMailProvider, parseHost} from './hosts.js';
import {findLookAlike, isHomoglyph, isLookAlike} from './lookAlikes.js';

const READING_WEIGHTS = {
  vote: 1,
  spelledCharacter: 0.8,
  // Tesseract drops dots far more often than it invents them.
  separator: 2.2,
};
// The weights were set for this many readings.
const NOMINAL_READING_COUNT = 4;
const MIN_SPELLED_LENGTH = 3;
const MIN_RESPELLED_LENGTH = 4;
const MIN_DOMAIN_WORD_LENGTH = 5;
const MIN_FUZZY_DOMAIN_LENGTH = 9;
const FREQUENT_PROVIDERS = ['gmail', 'hotmail', 'yahoo', 'outlook', 'bluewin'];

const removeAccents = text => text.replace(/(?![a-z])\p{L}/giu, foldText);

const isUnanimous = readings => new Set(readings.map(text => text.toLowerCase())).size === 1;

/** Returns how many characters of `text` the printed `words` spell. */
function countSpelledCharacters(text, words) {
  const rest = words
    .flatMap(listAsciiSpellings)
    .filter(word => word.length >= MIN_SPELLED_LENGTH)
    .sort((first, second) => second.length - first.length)
    .reduce((remaining, word) => remaining.replace(word, ' '), foldText(text));
  return foldText(text).length - rest.replaceAll(' ', '').length;
}

/** Picks the reading that most `readings` share and that `words` confirm. */
function selectBestReading(readings, words) {
  const voteFactor = Math.min(1, NOMINAL_READING_COUNT / readings.length);
  return findMaxBy(readings, reading =>
    sumWeights(READING_WEIGHTS, {
      vote: voteFactor * readings.filter(other => isUnanimous([other, reading])).length,
      spelledCharacter: countSpelledCharacters(reading, words),
      separator: reading.match(/[._-]/g)?.length,
    }),
  );
}

/** Replaces each part of `text` that is a misreading of one of `words` with that word. */
function respellFromWords(text, words, isAlike) {
  return words.reduce((result, word) => {
    const spellings = listAsciiSpellings(word).filter(({length}) => length >= MIN_RESPELLED_LENGTH);
    if (spellings.some(spelling => result.includes(spelling))) {
      return result;
    }
    for (const spelling of spellings) {
      const part = findLookAlike(result, spelling, isAlike);
      if (part && !firstNames.has(part) && (isPersonName(spelling) || !isPersonName(part))) {
        return result.replace(part, spelling);
      }
    }
    return result;
  }, text.toLowerCase());
}

function isSameDomain(first, second) {
  const getSuffix = domain => domain.split('.').at(-1);
  return (
    isLookAlike(first, second) ||
    (first.length >= MIN_FUZZY_DOMAIN_LENGTH &&
      getEditDistance(first, second) <= 1 &&
      getSuffix(first) === getSuffix(second))
  );
}

/** Returns a reading with an umlaut in a word that the card also prints so: `kühnle.example`. */
function findAccentedHost(hosts, words) {
  const accentedWords = words.filter(hasAccent).map(word => word.toLowerCase());
  return hosts
    .map(host => host.toLowerCase())
    .find(
      host => parseHost(host).hasKnownSuffix && accentedWords.some(word => host.includes(word)),
    );
}

/**
 * Picks the best of several readings of one host and repairs it.
 * @param {string[]} otherHosts The readings of the card's other hosts.
 * @param {string[]} words The words that the card prints outside of addresses.
 */
export function reconcileHost(hosts, otherHosts, words) {
  const accentedHost = findAccentedHost(hosts, words);
  if (accentedHost) {
    return accentedHost;
  }
  const getDomain = host => parseHost(removeAccents(host)).domain;
  const ownDomains = hosts.map(getDomain);
  const domains = [
    ...ownDomains,
    ...otherHosts.map(getDomain).filter(other => ownDomains.some(own => isSameDomain(other, own))),
  ];
  const knownDomains = domains.filter(domain => parseHost(domain).hasKnownSuffix);
  const best = selectBestReading(knownDomains.length > 0 ? knownDomains : domains, [
    ...words,
    ...mailProviders.entries,
  ]);
  const wordPairs = words.slice(1).map((word, index) => words[index] + word);
  const domainWords = [...wordPairs, ...words, ...FREQUENT_PROVIDERS].filter(
    word => word.length >= MIN_DOMAIN_WORD_LENGTH,
  );
  // A logo is read worse than a domain on which all readings agree.
  const isAlike = isUnanimous(domains) ? isHomoglyph : isLookAlike;
  const domain = isMailProvider(best) ? best : respellFromWords(best, domainWords, isAlike);
  const host = removeAccents(hosts[ownDomains.indexOf(best)] ?? hosts[0]).toLowerCase();
  return host.slice(0, host.length - getDomain(host).length) + domain;
}

/** Restores the letters of `localPart` that stand for the person's initials. */
function repairInitials(localPart, {firstName, lastName}) {
  const [firstInitial, lastInitial] = [firstName, lastName].map(name => foldText(name).charAt(0));
  const startsWithLastName = text =>
    lastName !== '' && listAsciiSpellings(lastName).some(spelling => text.startsWith(spelling));
  const rest = localPart.slice(1);
  // An "l" and its dot merge into a capital: Lprobe
  if (localPart[0] === 'L' && firstInitial === 'l' && startsWithLastName(rest)) {
    return `l.${rest}`;
  }
  const startsWithInitial = /^[._-]/.test(rest) || rest === lastInitial || startsWithLastName(rest);
  const isMisread = startsWithInitial && firstInitial && isLookAlike(localPart[0], firstInitial);
  return isMisread ? firstInitial + rest : localPart;
}

/** Picks the best of several readings of the part before the at sign and repairs it. */
export function reconcileLocalPart(localParts, {firstName = '', lastName = ''} = {}) {
  const nameWords = splitWords(`${firstName} ${lastName}`);
  const best = selectBestReading(localParts.map(removeAccents), [
    ...nameWords,
    ...roleMailboxes.entries,
  ]);
  // Between lowercase letters, a capital "I" is an "l".
  const recased = repairInitials(best, {firstName, lastName}).replace(/(?<=[a-z])I(?![A-Z])/g, 'l');
  return isLookAlike(recased, 'info') ? 'info' : respellFromWords(recased, nameWords, isLookAlike);
}
