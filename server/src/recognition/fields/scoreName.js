// Evidence that a segment is the person's name. Each weight is in points; 3 is one strong sign.
import {getMedian, getSum, sumWeights} from '../statistics.js';
import {foldText, isCapitalized, listAsciiSpellings, splitTokens} from '../text.js';
import {
  addressUnits,
  cities,
  commonWords,
  departments,
  eventWords,
  firstNames,
  industries,
  jobTitles,
  lastNames,
  nameParticles,
  nounEndings,
  organizations,
} from '../vocabulary/index.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {countries} from './countries.js';
import {findAbove, findBelow, findRight, getParts, hasSimilarHeight} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {isSpelledIn} from './respell.js';
import {scoreDomainMatch} from './scoreDomainMatch.js';
import {listNameWords, scoreMailbox} from './scoreMailbox.js';
import {countSloganWords, hasBusinessWord, isOrganization, startsWithFirstName} from './wording.js';

const WORD_SCORES = {
  firstName: 0.5,
  otherName: 0.9,
  unknownWord: 0.2,
  dictionaryWordAndName: -0.6,
  dictionaryWord: -2,
  businessWordAndName: -1.8,
  businessWord: -3.5,
};
const MAX_POSITIVE_WORD_SCORE = 1.8;
const WORDING_WEIGHTS = {
  knownFirstName: 2.5,
  knownLastName: 0.8,
  honorific: 3,
  businessWordFirst: -2,
  geographicName: -2,
  mixedCase: -2,
  possessive: -3,
  manyWords: -1.5,
  fewLetters: -2,
  noLastName: -2,
};
// A shop's mailbox spells the shop's name, which makes that no more a person's.
const BUSINESS_MAILBOX_FACTOR = 0.3;
const MAX_BUSINESS_WORDING_SCORE = -2.5;
const LAYOUT_WEIGHTS = {
  titleFollows: 2.2,
  departmentFollows: 1.2,
  titlePrecedes: 1,
  largePrint: 0.7,
  boldPrint: 0.4,
  relativeHeight: 0.1,
  missingConfidence: -1 / 12,
  twoParts: -1.5,
  listItem: -2,
  badgeName: 3.5,
};
// These apply when neither a known first name nor an honorific shows that this is a person.
const BRAND_WEIGHTS = {base: -0.3, domainMatch: -3, partOfLegalName: -3, headline: -1};
// Freelancers name their domain and their company after themselves.
const TITLED_BRAND_FACTOR = 0.4;

const LARGE_PRINT_RATIO = 1.1;
const BOLD_PRINT_RATIO = 1.25;
const HEADLINE_RATIO = 1.4;
const MAX_RELATIVE_HEIGHT = 2;
const RELIABLE_CONFIDENCE = 75;
const MAX_TITLE_GAP = 2.5;
const MAX_WORD_COUNT = 3;
const MIN_LETTER_COUNT = 6;
const MAX_LIST_HEIGHT_RATIO = 1.15;
const MIN_BRAND_DOMAIN_MATCH = 0.8;
const NON_NAME_VOCABULARIES = [
  jobTitles,
  organizations,
  industries,
  commonWords,
  departments,
  addressUnits,
  eventWords,
];

function scoreWord(word) {
  if (firstNames.has(word)) {
    return WORD_SCORES.firstName;
  }
  if (lastNames.has(word)) {
    return WORD_SCORES.otherName;
  }
  const isName = isPersonName(word);
  if (NON_NAME_VOCABULARIES.some(vocabulary => vocabulary.has(word))) {
    return isName ? WORD_SCORES.businessWordAndName : WORD_SCORES.businessWord;
  }
  if (isEnglishWord(word) || nounEndings.has(word)) {
    return isName ? WORD_SCORES.dictionaryWordAndName : WORD_SCORES.dictionaryWord;
  }
  return isName ? WORD_SCORES.otherName : WORD_SCORES.unknownWord;
}

function scoreWording({firstName, lastName, hasHonorific}) {
  const text = `${firstName} ${lastName}`;
  const words = listNameWords(text).filter(word => word.length > 1);
  const wordScores = words.map(scoreWord);
  const isKnown = startsWithFirstName(firstName);
  return (
    Math.min(MAX_POSITIVE_WORD_SCORE, getSum(wordScores.filter(score => score > 0))) +
    getSum(wordScores.filter(score => score < 0)) +
    sumWeights(WORDING_WEIGHTS, {
      knownFirstName: isKnown,
      knownLastName: lastNames.has(lastName),
      honorific: hasHonorific,
      businessWordFirst: !isKnown && hasBusinessWord(firstName),
      geographicName:
        cities.has(text) || countries.has(text) || (!isKnown && words.some(cities.has)),
      mixedCase: isCapitalized(firstName) !== isCapitalized(splitTokens(text).at(-1)),
      possessive: /['’]s$/i.test(text),
      manyWords:
        splitTokens(text).filter(token => !nameParticles.has(token)).length > MAX_WORD_COUNT,
      fewLetters: lastName !== '' && foldText(text).length < MIN_LETTER_COUNT,
      noLastName: lastName === '',
    })
  );
}

/** Tells whether `segment` is one of several equal lines, among which is a service. */
function isListItem(segment, segments) {
  const neighbors = [findAbove, findBelow, findRight]
    .map(find => find(segment, segments))
    .filter(other => other && hasSimilarHeight(segment, other, MAX_LIST_HEIGHT_RATIO));
  const isService = ({text}) =>
    (industries.occursIn(text) || countSloganWords(text) > 0) &&
    ![jobTitles, departments].some(vocabulary => vocabulary.occursIn(text)) &&
    !isOrganization(text);
  return neighbors.some(isService);
}

const isLargest = (segment, segments) =>
  segments.every(other => other.height <= segment.height || eventWords.occursIn(other.text));

/** A badge prints the name largest, above the company. */
function isBadgeName(segment, segments) {
  const below = findBelow(getParts(segment).at(-1), segments, Infinity);
  return (
    isLargest(segment, segments) &&
    below !== undefined &&
    countSloganWords(below.text) === 0 &&
    !eventWords.occursIn(below.text)
  );
}

const isTitle = segment => segment !== undefined && jobTitles.occursIn(segment.text);

const findNextLine = (segment, segments) =>
  findBelow(getParts(segment).at(-1), segments, MAX_TITLE_GAP);

function isFollowedByTitle(segment, segments) {
  const suffix = {text: segment.text.split(',').slice(1).join()};
  return [findNextLine(segment, segments), findRight(segment, segments), suffix].some(isTitle);
}

function scoreLayout({segment, firstName, lastName}, segments, {isBadge}) {
  const below = findNextLine(segment, segments);
  const titleFollows = isFollowedByTitle(segment, segments);
  const departmentFollows = !titleFollows && below && departments.occursIn(below.text);
  const relativeHeight = segment.height / getMedian(segments.map(other => other.height));
  return sumWeights(LAYOUT_WEIGHTS, {
    titleFollows,
    departmentFollows,
    titlePrecedes: !titleFollows && !departmentFollows && isTitle(findAbove(segment, segments)),
    largePrint: relativeHeight > LARGE_PRINT_RATIO,
    boldPrint: segment.weight > BOLD_PRINT_RATIO * getMedian(segments.map(other => other.weight)),
    relativeHeight: Math.min(relativeHeight, MAX_RELATIVE_HEIGHT),
    missingConfidence: Math.max(0, RELIABLE_CONFIDENCE - segment.confidence),
    twoParts: getParts(segment).length > 1 && !(isBadge && isPersonName(lastName)),
    listItem: !startsWithFirstName(firstName) && isListItem(segment, segments),
    badgeName: isBadge && isBadgeName(segment, segments),
  });
}

/** Scores the signs that all of `segment` is the company, which the domain and the imprint repeat. */
function scoreBrand({segment, firstName}, segments, {domainNames, isBadge, textHeight}) {
  const isHeadline = segment.height > HEADLINE_RATIO * textHeight && isLargest(segment, segments);
  const key = foldText(segment.text);
  const tokens = splitTokens(segment.text);
  const isLastName = domainName =>
    tokens.length > 1 && listAsciiSpellings(tokens.at(-1)).includes(foldText(domainName));
  const spellsDomain = domainName =>
    scoreDomainMatch(segment.text, domainName) >= MIN_BRAND_DOMAIN_MATCH && !isLastName(domainName);
  const factor = isFollowedByTitle(segment, segments) ? TITLED_BRAND_FACTOR : 1;
  return (
    factor *
    sumWeights(BRAND_WEIGHTS, {
      base: true,
      domainMatch: domainNames.some(spellsDomain),
      headline: isHeadline && !isBadge && !isPersonName(firstName),
      partOfLegalName: segments.some(
        ({text}) => hasLegalForm(text) && foldText(text).includes(key),
      ),
    })
  );
}

/** Scores the candidate `name`, whose `segment` consists of one or two of `segments`. */
export function scoreName(name, segments, context) {
  const {firstName, lastName, hasHonorific} = name;
  const isPersonal =
    hasHonorific ||
    (startsWithFirstName(firstName) && lastName !== '' && !hasBusinessWord(lastName));
  const wordingScore = scoreWording(name);
  // At a mail provider, a business spells its name in the mailbox.
  const isUnknownAtProvider =
    context.hasMailProvider && !isPersonName(firstName) && !isPersonName(lastName);
  const isBusinessName =
    !isPersonal &&
    (isUnknownAtProvider ||
      wordingScore <= MAX_BUSINESS_WORDING_SCORE ||
      (hasBusinessWord(`${firstName} ${lastName}`) && isSpelledIn(firstName, [context.localPart])));
  return (
    wordingScore +
    scoreMailbox(name, context.localPart) * (isBusinessName ? BUSINESS_MAILBOX_FACTOR : 1) +
    scoreLayout(name, segments, context) +
    (isPersonal ? 0 : scoreBrand(name, segments, context))
  );
}
