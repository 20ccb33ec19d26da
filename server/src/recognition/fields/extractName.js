import {findMaxBy} from '../statistics.js';
import {capitalizeWord, foldText, hasAccent, splitTokens, splitWords} from '../text.js';
import {firstNames, industries, roleMailboxes} from '../vocabulary/index.js';
import {confirmSpelling, isLookAlike} from './crossCheck.js';
import {findBelow, findRight, getParts, joinBoxes} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {parsePersonName} from './parsePersonName.js';
import {matchCase} from './respell.js';
import {scoreName} from './scoreName.js';

const MIN_SCORE = 1.2;
const CERTAIN_SCORE = 3.2;

/** Lists each segment, and each pair of words that a line break or a wide gap separates. */
function listCandidates(segments) {
  const stacked = segments.flatMap(segment => {
    const below = findBelow(segment, segments, 1);
    const isPair =
      below &&
      splitTokens(segment.text).length <= 2 &&
      splitTokens(below.text).length === 1 &&
      Math.abs(Math.log(below.height / segment.height)) < 0.25;
    return isPair ? [joinBoxes(segment, below)] : [];
  });
  const adjacent = segments.flatMap(segment => {
    const right = findRight(segment, segments, 2);
    const isPair = right && !`${segment.text}${right.text}`.includes(' ');
    return isPair ? [{...joinBoxes(segment, right), readings: segment.readings}] : [];
  });
  return [...segments, ...stacked, ...adjacent];
}

/** Repairs a word from the email address, where both agree on all but look-alike letters. */
function respellWord(word, mailboxWords) {
  const known = firstNames.getSpelling(word);
  if (known) {
    return hasAccent(known) && !hasAccent(word) ? matchCase(word, known) : word;
  }
  const knownTwin = mailboxWords.find(
    other => firstNames.has(other) && isLookAlike(other, foldText(word)),
  );
  return knownTwin ? matchCase(word, firstNames.getSpelling(knownTwin)) : word;
}

const LOWERCASE_PARTICLES = ['von', 'van', 'den', 'der', 'zu'];

/** Returns a word that is set in capitals or small capitals, such as "KLüVER", as it is written. */
function repairWordCase(word) {
  const [, prefix = '', stem] = /^(Ma?c(?=\p{Lu}))?(.*)$/u.exec(word);
  const isInitials = /^[B-DF-HJ-NP-TV-XZ]+$/.test(stem);
  if (isInitials || !/\p{Lu}{2}/u.test(stem)) {
    return word;
  }
  if (LOWERCASE_PARTICLES.includes(word.toLowerCase())) {
    return word.toLowerCase();
  }
  // The lowercase form of "İ" carries a combining dot.
  return prefix + capitalizeWord(stem).replaceAll('i\u0307', 'i');
}

/** The name goes into the salutation of mails, where capitals would look like shouting. */
const repairCase = text => text.replace(/\p{L}+/gu, repairWordCase);

function deriveFromMailbox(localPart) {
  const [firstName, lastName, ...rest] = localPart.split(/[._]/);
  const isName =
    rest.length === 0 &&
    firstNames.has(firstName) &&
    /^[a-z-]{3,}$/i.test(lastName ?? '') &&
    !roleMailboxes.has(lastName) &&
    !industries.has(lastName);
  const capitalize = text => text.replace(/[a-z]+/gi, capitalizeWord);
  return isName
    ? {
        firstName: capitalize(firstName),
        lastName: capitalize(lastName),
        segments: [],
        isCertain: false,
      }
    : undefined;
}

/**
 * Finds the person's name among `segments`.
 * @param {{localPart: string, domainNames: string[], language: string}} context
 * @returns {{firstName, lastName, segment?, segments: object[], isCertain} | undefined}
 */
export function extractName(segments, {localPart, domainNames, language}) {
  const candidates = listCandidates(segments).flatMap(segment => {
    const name = parsePersonName(segment.text, {hasTwoSurnames: language === 'spa'});
    const isCompany =
      hasLegalForm(segment.text.split(',')[0]) || /, (inc|ll[cp]|ltd)/i.test(segment.text);
    if (!name || isCompany) {
      return [];
    }
    return [
      {...name, segment, score: scoreName(name, segment, segments, {localPart, domainNames})},
    ];
  });
  const best = findMaxBy(candidates, candidate => candidate.score);
  if (!(best?.score >= MIN_SCORE)) {
    return deriveFromMailbox(localPart);
  }
  const addresses = [localPart, ...domainNames];
  return {
    firstName: repairCase(confirmSpelling(best.firstName, best.segment, addresses)).replace(
      /\p{L}+/gu,
      word => respellWord(word, splitWords(localPart)),
    ),
    lastName: repairCase(confirmSpelling(best.lastName, best.segment, addresses)),
    segment: best.segment,
    segments: getParts(best.segment),
    isCertain: best.score >= CERTAIN_SCORE,
  };
}
