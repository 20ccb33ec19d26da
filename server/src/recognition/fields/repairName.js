import {findMaxBy} from '../statistics.js';
import {
  capitalizeWord,
  foldText,
  getSimilarity,
  hasAccent,
  listAsciiSpellings,
  splitWords,
} from '../text.js';
import {firstNames, lastNames} from '../vocabulary/index.js';
import {isPersonName} from '../vocabulary/wordLists.js';
import {isLookAlike} from './lookAlikes.js';
import {isSpelledIn, isStable, matchCase, respellFromAddresses} from './respell.js';

const LOWERCASE_PARTICLES = ['von', 'van', 'den', 'der', 'zu'];
const MAX_DOUBTFUL_CONFIDENCE = 80;
const MIN_MAILBOX_SIMILARITY = 0.5;
const MIN_MAILBOX_WORD_LENGTH = 3;
// The "Mc" of McPROBE, and the rest.
const PREFIX_AND_STEM = /^(Ma?c(?=\p{Lu}))?(.*)$/u;
// JR, but not JO
const CONSONANTS_ONLY = /^[B-DF-HJ-NP-TV-XZ]+$/;
// What "ß" is read as among capitals, and between lowercase letters: FARBENDER, Weiß as WeiB
const MISREAD_SHARP_S = /(?<=[AEIOUÄÖÜ])(?:RR|[BR])|(?<=[aeiouäöü])B(?!\p{Lu})/u;

const replaceWords = (text, replace) => text.replace(/\p{L}+/gu, replace);

/** Returns a word that is set in capitals or small capitals, such as "KLüVER", as it is written. */
function repairWordCase(word) {
  const [, prefix = '', stem] = PREFIX_AND_STEM.exec(word);
  if (CONSONANTS_ONLY.test(stem) || !/\p{Lu}ß?\p{Lu}/u.test(stem)) {
    return word;
  }
  if (LOWERCASE_PARTICLES.includes(word.toLowerCase())) {
    return word.toLowerCase();
  }
  // The lowercase form of "İ" carries a combining dot.
  return prefix + capitalizeWord(stem).replaceAll('i\u0307', 'i');
}

function restoreSharpS(word, mailboxWords) {
  const restored = word.replace(MISREAD_SHARP_S, 'ß');
  const isName = other =>
    isPersonName(other) || lastNames.has(other) || mailboxWords.includes(foldText(other));
  return !isName(word) && !firstNames.has(word) && isName(restored) ? restored : word;
}

/** Restores the accents of a known first name, or the name that the mailbox spells alike. */
function respellFirstName(word, readings, mailboxWords) {
  const knownSpelling = firstNames.getSpelling(word);
  if (knownSpelling) {
    // The English model knows "é", so it would have read the one of Hélène.
    const isPrintedPlain = knownSpelling.includes('é') && isStable(word, readings);
    return hasAccent(knownSpelling) && !hasAccent(word) && !isPrintedPlain
      ? matchCase(word, knownSpelling)
      : word;
  }
  const mailboxFirstName = mailboxWords.find(
    other => firstNames.has(other) && isLookAlike(other, foldText(word)),
  );
  return mailboxFirstName ? matchCase(word, firstNames.getSpelling(mailboxFirstName)) : word;
}

/** Replaces a word of a badly read line with the similar word of the mailbox. */
function respellFromMailbox(word, mailboxWords) {
  const getMailboxSimilarity = other => getSimilarity(other, foldText(word));
  const closest = findMaxBy(mailboxWords, getMailboxSimilarity);
  // "alex" abbreviates Alexander, and "aprobe" contains Probe.
  const isMisread =
    closest &&
    getMailboxSimilarity(closest) >= MIN_MAILBOX_SIMILARITY &&
    !foldText(word).startsWith(closest) &&
    (mailboxWords.length > 1 || isPersonName(closest)) &&
    (!isSpelledIn(word, mailboxWords) || !isPersonName(word)) &&
    !listAsciiSpellings(word).includes(closest);
  return isMisread ? capitalizeWord(closest) : word;
}

/** Tells whether "Huber Alois" is printed for Alois Huber, as in `alois.huber` and `a.huber`. */
function isReversed({firstName, lastName}, {localPart, language}) {
  const mailbox = foldText(localPart);
  const givenName = foldText(lastName);
  const endsWithFirstWord = listAsciiSpellings(firstName).some(
    spelling => mailbox.endsWith(spelling) && mailbox.length > spelling.length,
  );
  if (
    !endsWithFirstWord ||
    givenName === '' ||
    firstNames.has(firstName) ||
    lastNames.has(lastName)
  ) {
    return false;
  }
  const hasInitial =
    listAsciiSpellings(firstName).includes(mailbox.slice(1)) && mailbox[0] === givenName[0];
  // German mailboxes start with the first name, but Japanese or Hungarian ones often do not.
  const isFirstNameFirst = firstNames.has(lastName) || language === 'deu';
  return hasInitial || (isSpelledIn(lastName, [localPart]) && isFirstNameFirst);
}

/**
 * Returns the first and last name of `name` in their usual order, case and spelling. The name goes
 * into the salutation of mails, where capitals would look like shouting.
 */
export function repairName(name, context) {
  const {localPart, domainNames} = context;
  const {segment} = name;
  const mailboxWords = splitWords(localPart.toLowerCase()).filter(
    word => word.length >= MIN_MAILBOX_WORD_LENGTH && !/\d/.test(word),
  );
  const isDoubtful = segment.confidence <= MAX_DOUBTFUL_CONFIDENCE;
  const repairText = text =>
    replaceWords(respellFromAddresses(text, segment, [localPart, ...domainNames]), word => {
      const recased = repairWordCase(restoreSharpS(word, mailboxWords));
      return isDoubtful ? respellFromMailbox(recased, mailboxWords) : recased;
    });
  const texts = [name.firstName, name.lastName].map(repairText);
  const isReordered = isReversed(name, context);
  const [firstName, lastName] = isReordered ? texts.reverse() : texts;
  return {
    firstName: replaceWords(firstName, word =>
      respellFirstName(word, segment.readings, mailboxWords),
    ),
    lastName,
    isOrderGuessed: isReordered && !firstNames.has(firstName),
  };
}
