// A card prints most things twice: the name in the email address, the company in the domain.
// These functions use one reading to repair the other.
import {findMaxBy} from '../statistics.js';
import {
  applyReplacements,
  foldText,
  getEditDistance,
  getSimilarity,
  hasAccent,
  listAsciiSpellings,
  splitWords,
} from '../text.js';
import {firstNames, mailProviders, roleMailboxes} from '../vocabulary/index.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {isMailProvider, parseHost} from './hosts.js';
import {matchCase} from './respell.js';

const SPELLED_CHARACTER_VOTES = 0.8;
// Tesseract drops dots far more often than it invents them.
const SEPARATOR_VOTES = 2.2;
const LOOK_ALIKES = [
  [/rn|nn/g, 'm'],
  [/vv/g, 'w'],
  [/cl/g, 'd'],
  [/[1ijtf]/g, 'l'],
  [/[0aec]/g, 'o'],
  [/[q9]/g, 'g'],
  [/5/g, 's'],
  [/2/g, 'z'],
  [/[b6]/g, 'h'],
  [/y/g, 'v'],
  [/u/g, 'n'],
];

/** Returns a key that is equal for words which differ only in letters that look alike. */
function getShapeKey(text) {
  return applyReplacements(text.toLowerCase(), LOOK_ALIKES);
}

export function isLookAlike(first, second) {
  return (
    getShapeKey(first) === getShapeKey(second) &&
    getEditDistance(first.toLowerCase(), second.toLowerCase()) <= (first.length > 4 ? 3 : 2)
  );
}

/** Returns how many characters of `text` the printed `words` spell. */
function countSpelledCharacters(text, words) {
  const rest = words
    .flatMap(listAsciiSpellings)
    .filter(word => word.length >= 3)
    .sort((first, second) => second.length - first.length)
    .reduce((remaining, word) => remaining.replace(word, ' '), foldText(text));
  return foldText(text).length - rest.replaceAll(' ', '').length;
}

/** Returns the part of `text` that looks like `spelling`, preferring one of the same length. */
function findLookAlike(text, spelling) {
  return [0, 1, -1]
    .flatMap(extra =>
      Array.from(text, (_, start) => text.slice(start, start + spelling.length + extra)),
    )
    .find(part => isLookAlike(part, spelling));
}

/** Replaces each part of `text` that is a misreading of one of `words` with that word. */
function respellFromWords(text, words) {
  return words.reduce((result, word) => {
    const spellings = listAsciiSpellings(word).filter(spelling => spelling.length >= 4);
    if (spellings.some(spelling => result.toLowerCase().includes(spelling))) {
      return result;
    }
    for (const spelling of spellings) {
      const part = findLookAlike(result, spelling);
      if (part && !firstNames.has(part) && (isPersonName(spelling) || !isPersonName(part))) {
        return result.replace(part, spelling);
      }
    }
    return result;
  }, text);
}

/**
 * Repairs the words of a printed name that the card's `addresses` spell differently: by another
 * reading of the line that agrees with them, or by their spelling if the readings all differ.
 */
export function confirmSpelling(text, {readings = []}, addresses) {
  const isConfirmed = word =>
    addresses.some(address =>
      listAsciiSpellings(word).some(spelling => foldText(address).includes(spelling)),
    );
  const readWords = readings.flatMap(splitWords);
  return text.replace(/[\p{L}\d]{4,40}/gu, word => {
    if (isConfirmed(word) || hasAccent(word)) {
      return word;
    }
    const isClose = other =>
      other.length >= word.length - 1 && getSimilarity(foldText(other), foldText(word)) >= 0.7;
    const confirmed = readWords.find(other => isClose(other) && isConfirmed(other));
    if (confirmed) {
      return confirmed;
    }
    const isStable = readWords.filter(other => other === word).length === readings.length;
    const spelled = addresses
      .map(address => findLookAlike(address.toLowerCase(), word))
      .find(Boolean);
    const isBetterName =
      spelled && isPersonName(spelled) && !isPersonName(word) && !isEnglishWord(word);
    const isWholeWord = addresses.flatMap(splitWords).includes(spelled);
    return isBetterName || (isWholeWord && !isStable && !isPersonName(word))
      ? matchCase(word, spelled)
      : word;
  });
}

const removeAccents = text => text.replace(/(?![a-z])\p{L}/giu, foldText);

/** Picks the reading that most `readings` share and that `words` confirm. */
function electReading(readings, words) {
  return findMaxBy(readings, reading => {
    const voteCount = readings.filter(
      other => other.toLowerCase() === reading.toLowerCase(),
    ).length;
    const separatorCount = reading.match(/[._-]/g)?.length ?? 0;
    return (
      voteCount +
      SPELLED_CHARACTER_VOTES * countSpelledCharacters(reading, words) +
      SEPARATOR_VOTES * separatorCount
    );
  });
}

/**
 * Picks the best of several readings of one host and repairs it.
 * @param {string[]} otherHosts The readings of the card's other hosts.
 * @param {string[]} words The words that the card prints outside of addresses.
 */
export function reconcileHost(hosts, otherHosts, words) {
  const getDomain = host => parseHost(removeAccents(host)).domain;
  const {domain} = parseHost(hosts[0]);
  const isSameDomain = other =>
    isLookAlike(other, domain) ||
    (other.length > 8 &&
      getEditDistance(other, domain) <= 1 &&
      other.split('.').at(-1) === domain.split('.').at(-1));
  const domains = [...hosts.map(getDomain), ...otherHosts.map(getDomain).filter(isSameDomain)];
  const knownDomains = domains.filter(other => parseHost(other).hasKnownSuffix);
  const elected = electReading(knownDomains.length > 0 ? knownDomains : domains, [
    ...words,
    ...mailProviders.entries,
  ]);
  const isUnanimous =
    otherHosts.length > 0 &&
    domains.length > hosts.length &&
    domains.every(other => other === elected);
  const wordPairs = words.slice(1).map((word, index) => words[index] + word);
  const repaired =
    isUnanimous || isMailProvider(elected)
      ? elected
      : respellFromWords(elected, [
          ...[...wordPairs, ...words].filter(word => word.length >= 5),
          'gmail',
          'hotmail',
          'yahoo',
          'outlook',
        ]);
  const host = removeAccents(
    hosts.find(other => getDomain(other) === elected) ?? hosts[0],
  ).toLowerCase();
  return host.slice(0, host.length - getDomain(host).length) + repaired;
}

/** Picks the best of several readings of the part before the at sign and repairs it. */
export function reconcileLocalPart(localParts, name) {
  const nameWords = splitWords(`${name?.firstName ?? ''} ${name?.lastName ?? ''}`);
  const elected = electReading(localParts.map(removeAccents), [
    ...nameWords,
    ...roleMailboxes.entries,
  ]);
  const respelled = respellFromWords(elected, [...nameWords, 'info']).toLowerCase();
  const initial = foldText(name?.firstName ?? '').charAt(0);
  const hasMisreadInitial =
    /^.[._-]/.test(respelled) && initial && isLookAlike(respelled[0], initial);
  return hasMisreadInitial ? initial + respelled.slice(1) : respelled;
}
