import {
  capitalizeWord,
  foldText,
  getSimilarity,
  isUpperCase,
  splitTokens,
  splitWords,
} from '../text.js';
import {firstNames, lastNames, roleMailboxes} from '../vocabulary/index.js';
import {findBelow, findRight, hasSimilarHeight, joinBoxes} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {parsePersonName} from './parsePersonName.js';
import {hasBusinessWord} from './wording.js';

const MAX_STACKED_HEIGHT_RATIO = 1.3;
// A badge prints the first name up to this much larger than the last name.
const MAX_BADGE_HEIGHT_RATIO = 3;
const MAX_ROW_GAP = 1.5;
const MAX_COLUMN_GAP = 2;
const MIN_SINGLE_NAME_HEIGHT_RATIO = 1.3;
const MAX_DOUBTFUL_CONFIDENCE = 85;
const MIN_MAILBOX_SIMILARITY = 0.55;
// Probe, Inc.
const LEGAL_FORM_AFTER_COMMA = /, (inc|ll[cp]|ltd)/i;
// alex.probe, hans-peter_probe
const TWO_WORD_MAILBOX = /^([a-z-]{3,30})[._]([a-z'-]{3,30})$/i;

const countTokens = segment => splitTokens(segment.text).length;

/** Returns the name that `localPart` spells in full, as {firstName, lastName}. */
export function parseMailboxName(localPart) {
  const words = TWO_WORD_MAILBOX.exec(localPart)?.slice(1) ?? [];
  if (words.length === 0 || words.some(word => roleMailboxes.has(word))) {
    return undefined;
  }
  const name = parsePersonName(words.join(' ').replace(/[a-z]+/gi, capitalizeWord));
  return name && !hasBusinessWord(name.lastName) ? name : undefined;
}

function findStackedPair(segment, segments, {isBadge}) {
  const below = findBelow(segment, segments, MAX_ROW_GAP);
  if (!below) {
    return undefined;
  }
  const isWrapped =
    countTokens(segment) <= 2 &&
    countTokens(below) === 1 &&
    hasSimilarHeight(segment, below, MAX_STACKED_HEIGHT_RATIO);
  const isBadgeName =
    countTokens(segment) === 1 &&
    countTokens(below) <= 3 &&
    segment.height > below.height &&
    hasSimilarHeight(segment, below, MAX_BADGE_HEIGHT_RATIO);
  if (isBadge && isBadgeName && isUpperCase(segment.text) && !isUpperCase(below.text)) {
    // parsePersonName takes the only word in capitals as the last name, as in `PROBE Alex`.
    const firstName = segment.text.replace(/\p{L}+/gu, capitalizeWord);
    return {...joinBoxes(segment, below), text: `${firstName} ${below.text}`};
  }
  return isWrapped || isBadgeName ? joinBoxes(segment, below) : undefined;
}

function findAdjacentPair(segment, segments) {
  const right = findRight(segment, segments, MAX_COLUMN_GAP);
  const isPair = right && countTokens(segment) + countTokens(right) === 2;
  return isPair ? {...joinBoxes(segment, right), readings: segment.readings} : undefined;
}

/** Finds a name whose space only some of the readings have. */
function parseSpacedReading({text, readings}) {
  const spacedReading = readings
    .map(reading => splitWords(reading).join(' '))
    .find(reading => foldText(reading) === foldText(text) && firstNames.has(reading.split(' ')[0]));
  return countTokens({text}) === 1 && spacedReading ? parsePersonName(spacedReading) : undefined;
}

/** Script and other decorative type is misread, but stays similar to the mailbox. */
function parseMisreadName(segment, localPart) {
  const name = parseMailboxName(localPart);
  const isSimilar = text =>
    getSimilarity(foldText(text), foldText(name.firstName + name.lastName)) >=
    MIN_MAILBOX_SIMILARITY;
  const isMisread =
    name &&
    segment.confidence <= MAX_DOUBTFUL_CONFIDENCE &&
    [segment.text, ...segment.readings].some(isSimilar) &&
    !segment.readings.some(reading => reading.includes('@'));
  return isMisread ? name : undefined;
}

function parseSingleFirstName(segment, {localPart, textHeight}) {
  const {text, height} = segment;
  const isFirstName =
    /^\p{L}[\p{L}-]{2,}$/u.test(text) &&
    height >= MIN_SINGLE_NAME_HEIGHT_RATIO * textHeight &&
    (firstNames.has(text) || (foldText(text) === foldText(localPart) && !lastNames.has(text)));
  return isFirstName ? {firstName: text, lastName: '', academicTitle: ''} : undefined;
}

/**
 * Lists what can be the person's name: each segment, and each pair of words that a line break or
 * a wide gap separates.
 * @returns {{firstName, lastName, academicTitle, hasHonorific, segment}[]}
 */
export function listNameCandidates(segments, context) {
  const pairs = segments.flatMap(segment => [
    findStackedPair(segment, segments, context),
    findAdjacentPair(segment, segments),
  ]);
  const isCompany = ({text}) =>
    hasLegalForm(text.split(',')[0]) || LEGAL_FORM_AFTER_COMMA.test(text);
  return [...segments, ...pairs.filter(Boolean)]
    .filter(segment => !isCompany(segment))
    .flatMap(segment => {
      const name =
        parsePersonName(segment.text, {hasTwoSurnames: context.language === 'spa'}) ??
        parseSpacedReading(segment) ??
        parseMisreadName(segment, context.localPart) ??
        parseSingleFirstName(segment, context);
      return name ? [{...name, segment}] : [];
    });
}
