// Evidence that a segment is the person's name. Each score is in points; 3 is one strong sign.
import {getMedian, getSum} from '../statistics.js';
import {
  findClosestSubstring,
  foldText,
  getSimilarity,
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
} from '../vocabulary/index.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {countries} from './countries.js';
import {findAbove, findBelow, findRight} from './geometry.js';

const NON_NAME_VOCABULARIES = [
  jobTitles,
  organizations,
  industries,
  commonWords,
  departments,
  addressUnits,
];

function occursInMailbox(word, mailbox) {
  const minLength = mailbox.length <= 8 ? 2 : 3;
  return listAsciiSpellings(word).some(
    spelling =>
      spelling.length >= minLength &&
      findClosestSubstring(mailbox, spelling).distance <= Math.floor(spelling.length / 5),
  );
}

/** Scores how well the part of an email address before the at sign fits the name. */
function scoreMailbox({firstName, lastName}, localPart) {
  if (roleMailboxes.has(localPart)) {
    return 0;
  }
  const mailbox = foldText(localPart);
  const isAbbreviated = word => word.length > 6 && mailbox.includes(foldText(word).slice(0, 5));
  const hasLastName = splitWords(lastName).some(
    word => !nameParticles.has(word) && (occursInMailbox(word, mailbox) || isAbbreviated(word)),
  );
  const hasFirstName = splitWords(firstName).some(word => occursInMailbox(word, mailbox));
  const initials = splitWords(`${firstName} ${lastName}`).map(word => foldText(word)[0]);
  const letters = mailbox.replace(/\d/g, '');
  const isInitials =
    letters.length >= 2 &&
    letters.length <= 3 &&
    letters[0] === initials[0] &&
    letters.at(-1) === initials.at(-1);
  const hasFirstInitial = hasLastName && mailbox[0] === initials[0];
  return (
    (hasLastName ? 3 : 0) + (hasFirstName ? 2.5 : 1.5 * hasFirstInitial) + (isInitials ? 3 : 0)
  );
}

function scoreWord(word) {
  if (firstNames.has(word)) {
    return 0.5;
  }
  const isName = isPersonName(word);
  if (NON_NAME_VOCABULARIES.some(vocabulary => vocabulary.has(word))) {
    return isName ? -1.8 : -3.5;
  }
  if (isEnglishWord(word)) {
    return isName ? -0.6 : -2;
  }
  return isName ? 0.9 : 0.2;
}

function scoreWording({firstName, lastName, hasHonorific}) {
  const text = `${firstName} ${lastName}`;
  const words = splitWords(text).filter(word => word.length > 1 && !nameParticles.has(word));
  const wordScores = words.map(scoreWord);
  const isKnownFirstName = firstNames.has(splitWords(firstName)[0]);
  const isPlace =
    cities.has(text) || countries.has(text) || (!isKnownFirstName && words.some(cities.has));
  const hasMixedCase = /^\p{Lu}/u.test(firstName) !== /^\p{Lu}/u.test(splitTokens(lastName).at(-1));
  return (
    (isKnownFirstName ? 2.5 : 0) +
    (hasHonorific ? 3 : 0) +
    Math.min(1.8, getSum(wordScores.filter(score => score > 0))) +
    getSum(wordScores.filter(score => score < 0)) -
    (isPlace ? 2 : 0) -
    (hasMixedCase ? 2 : 0) -
    (/['’]s$/i.test(text) ? 3 : 0) -
    (splitTokens(text).filter(token => !nameParticles.has(token)).length > 3 ? 1.5 : 0) -
    (foldText(text).length < 6 ? 2 : 0)
  );
}

function scoreTitleProximity(segment, segments) {
  const isTitle = other => other && jobTitles.occursIn(other.text);
  const below = findBelow(segment, segments, 2.5);
  const suffix = segment.text.split(',').slice(1).join();
  if (isTitle(below) || isTitle(findRight(segment, segments)) || jobTitles.occursIn(suffix)) {
    return 2.2;
  }
  if (below && departments.occursIn(below.text)) {
    return 1.2;
  }
  return isTitle(findAbove(segment, segments)) ? 1 : 0;
}

function scoreTypography(segment, segments) {
  const relativeHeight = segment.height / getMedian(segments.map(other => other.height));
  return (
    (relativeHeight > 1.1 ? 0.7 : 0) +
    0.1 * Math.min(relativeHeight, 2) +
    Math.min(0, (segment.confidence - 75) / 12) -
    (segment.parts ? 1.5 : 0)
  );
}

/** A name that the domain spells is a brand, unless the domain is that person's own. */
function isBrand({lastName}, segment, domainNames) {
  const key = foldText(segment.text);
  return domainNames
    .map(foldText)
    .some(
      domain =>
        getSimilarity(domain, key) > 0.8 ||
        (domain.length > 4 && key.includes(domain) && !foldText(lastName).includes(domain)),
    );
}

export function scoreName(name, segment, segments, {localPart, domainNames}) {
  const wordingScore = scoreWording(name);
  // A shop's mailbox spells the shop's name, which makes that no more a person's.
  const isShopName =
    wordingScore <= -2.5 || (wordingScore < 0 && organizations.occursIn(name.firstName));
  const mailboxScore = scoreMailbox(name, localPart) * (isShopName ? 0.4 : 1);
  const brandScore = wordingScore < 2.5 && isBrand(name, segment, domainNames) ? -1.5 : 0;
  return (
    wordingScore +
    mailboxScore +
    brandScore +
    scoreTitleProximity(segment, segments) +
    scoreTypography(segment, segments)
  );
}
