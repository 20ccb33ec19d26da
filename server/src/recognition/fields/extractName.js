import {findMaxBy, getMedian} from '../statistics.js';
import {
  capitalizeWord,
  findClosestSubstring,
  foldText,
  getSimilarity,
  hasAccent,
  isUpperCase,
  listAsciiSpellings,
  splitTokens,
  splitWords,
} from '../text.js';
import {
  addressUnits,
  cities,
  commonWords,
  departments,
  firstNames,
  industries,
  jobTitles,
  nameParticles,
  organizations,
  roleMailboxes,
  streetTypes,
} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {confirmSpelling, isLookAlike} from './crossCheck.js';
import {hasLegalForm} from './legalForms.js';
import {findAbove, findBelow, getParts, joinBoxes} from './geometry.js';
import {parsePersonName} from './parsePersonName.js';

const MIN_SCORE = 1;
const CERTAIN_SCORE = 4.5;

function occursInAddress(word, address) {
  return listAsciiSpellings(word).some(
    spelling =>
      spelling.length >= 2 &&
      (spelling.length >= 3 || address.length <= 8) &&
      findClosestSubstring(address, spelling).distance <= Math.floor(spelling.length / 5),
  );
}

/** Scores how well the part of an email address before the at sign fits the name. */
function scoreMailbox({firstName, lastName}, localPart) {
  const mailbox = foldText(localPart);
  const lastWords = splitWords(lastName).filter(word => !nameParticles.has(word));
  const hasLastName = lastWords.some(
    word =>
      occursInAddress(word, mailbox) ||
      (word.length > 7 && mailbox.includes(foldText(word).slice(0, 5))),
  );
  const hasFirstName = splitWords(firstName).some(word => occursInAddress(word, mailbox));
  const initials = splitWords(`${firstName} ${lastName}`).map(word => foldText(word)[0]);
  const isInitials =
    mailbox.length <= 4 &&
    [initials.join(''), initials[0] + initials.at(-1)].includes(mailbox.replace(/\d/g, ''));
  const hasFirstInitial = hasLastName && mailbox[0] === initials[0];
  return (
    (hasLastName ? 3 : 0) + (hasFirstName ? 2.5 : Number(hasFirstInitial)) + (isInitials ? 3 : 0)
  );
}

function scoreWording({firstName, lastName, hasHonorific}) {
  const text = `${firstName} ${lastName}`;
  const words = splitWords(text).filter(word => word.length > 1 && !nameParticles.has(word));
  const isKnownFirstName = firstNames.has(splitWords(firstName)[0]);
  const countWords = vocabulary =>
    words.filter(word => vocabulary.has(word) && !firstNames.has(word)).length;
  const otherWordCount =
    countWords(jobTitles) +
    countWords(organizations) +
    countWords(industries) +
    countWords(commonWords) +
    countWords(departments);
  const isPlace =
    cities.has(text) ||
    countries.has(text) ||
    (cities.has(firstName) && !isKnownFirstName) ||
    (streetTypes.getSpelling(words.at(-1) ?? '') && !isKnownFirstName) ||
    addressUnits.occursIn(text);
  const hasMixedCase = /^\p{Lu}/u.test(firstName) !== /^\p{Lu}/u.test(splitTokens(lastName).at(-1));
  return (
    (isKnownFirstName ? 3 : 0) +
    (hasHonorific ? 3 : 0) +
    (/^\p{Lu}\p{Ll}{2,}( \p{Lu}\.)? \p{Lu}\p{Ll}{2,}(-\p{Lu}\p{Ll}+)?$/u.test(text) && otherWordCount === 0 ? 0.9 : 0) -
    (isKnownFirstName ? 2.5 : 3.5) * otherWordCount -
    (isPlace ? 2 : 0) -
    (hasMixedCase ? 2 : 0) -
    (words.length > 3 ? 1.5 : 0) -
    (foldText(text).length < 6 ? 2 : 0)
  );
}

function scoreLayout(segment, segments) {
  const relativeHeight = segment.height / getMedian(segments.map(other => other.height));
  const isTitle = other => other && jobTitles.occursIn(other.text);
  const hasTitleBelow =
    isTitle(findBelow(segment, segments, 2.5)) ||
    jobTitles.occursIn(segment.text.split(',').slice(1).join());
  const titleScore = hasTitleBelow ? 2 : Number(Boolean(isTitle(findAbove(segment, segments))));
  return (
    titleScore +
    (relativeHeight > 1.1 ? 1 : 0) +
    0.1 * Math.min(relativeHeight, 2) +
    Math.min(0, (segment.confidence - 75) / 12) -
    (segment.parts ? 1.5 : 0)
  );
}

/** Lists each segment, and each pair of stacked single words, as in a name set on two lines. */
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
  return [...segments, ...stacked];
}

/** Repairs a word from the email address, where both agree on all but look-alike letters. */
function respellWord(word, mailboxWords) {
  const known = firstNames.getSpelling(word);
  const matchCase = spelling =>
    isUpperCase(word) ? spelling.toUpperCase() : capitalizeWord(spelling);
  if (known) return hasAccent(known) && !hasAccent(word) ? matchCase(known) : word;
  const knownTwin = mailboxWords.find(
    other => firstNames.has(other) && isLookAlike(other, foldText(word)),
  );
  return knownTwin ? matchCase(firstNames.getSpelling(knownTwin)) : word;
}

/** Small capitals come out in mixed case, such as "KLüVER" or "DöRTE". */
const repairCase = text =>
  text.replace(/\p{L}+/gu, word =>
    /\p{Lu}{2}/u.test(word) && /(?!ß)\p{Ll}/u.test(word) && !/^Ma?c/.test(word)
      ? capitalizeWord(word)
      : word,
  );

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
    if (!name || (hasLegalForm(segment.text) && !name.hasHonorific && !segment.text.includes(',')))
      return [];
    const wordingScore = scoreWording(name);
    const isBrand =
      wordingScore < 3 &&
      domainNames.some(
        domainName => getSimilarity(foldText(domainName), foldText(segment.text)) > 0.8 || (domainName.length > 4 && foldText(segment.text).includes(foldText(domainName)) && !foldText(name.lastName).includes(foldText(domainName))),
      );
    // A shop's mailbox spells the shop's name, which makes that no more a person's.
    const mailboxScore = roleMailboxes.has(localPart)
      ? 0
      : scoreMailbox(name, localPart) * (wordingScore <= -3 ? 0.4 : 1);
    return [
      {
        ...name,
        segment,
        score: wordingScore + mailboxScore + scoreLayout(segment, segments) - (isBrand ? 2 : 0),
      },
    ];
  });
  const best = findMaxBy(candidates, candidate => candidate.score);
  if (!(best?.score >= MIN_SCORE)) return deriveFromMailbox(localPart);
  const addresses = [localPart, ...domainNames];
  return {
    firstName: repairCase(confirmSpelling(best.firstName, best.segment, addresses)).replace(/\p{L}+/gu, word => respellWord(word, splitWords(localPart))),
    lastName: repairCase(confirmSpelling(best.lastName, best.segment, addresses)),
    segment: best.segment,
    segments: getParts(best.segment),
    isCertain: best.score >= CERTAIN_SCORE,
  };
}
