import {findMaxBy, sumWeights} from '../statistics.js';
import {applyReplacements, countDigits, countLetters, splitTokens} from '../text.js';
import {
  businessAreas,
  cities,
  connectors,
  degrees,
  departments,
  eventWords,
  firstNames,
  industries,
  jobTitles,
  organizations,
  roleMailboxes,
  titleModifiers,
} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {
  findAbove,
  findBelow,
  getParts,
  getRowGap,
  hasSimilarHeight,
  isSameColumn,
  isSameRow,
  joinBoxes,
} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {respellFromVocabulary} from './respell.js';
import {countSloganWords, isOrganization, startsWithConnector} from './wording.js';

const MIN_SCORE = 2;
const CERTAIN_SCORE = 4;
const WORDING_SCORES = {titleWord: 3, qualification: 0.5, unknown: 0, otherText: -2};
const TITLE_WORD_WEIGHTS = {legalForm: -3, slogan: -3};
const PROXIMITY_SCORES = {next: 2.5, above: 1.5, sameColumn: 1.5, sameHeight: 0.5, far: -0.5};
const MISSING_CONFIDENCE_WEIGHT = -1 / 20;
const RELIABLE_CONFIDENCE = 60;

// In text heights.
const MAX_NEXT_GAP = 3;
const MAX_COLUMN_GAP = 6;
const MAX_SAME_HEIGHT_GAP = 1.5;
const MAX_WRAPPED_GAP = 1.6;
const MAX_WRAPPED_HEIGHT_RATIO = 1.2;
const MAX_TOKEN_COUNT = 10;
const MAX_UNKNOWN_TOKEN_COUNT = 4;
const MIN_UNKNOWN_LETTER_COUNT = 5;
// Dipl.-Ing., Betriebswirt (VWA)
const QUALIFICATION = /^dipl|^\S*(betriebs|fach|volks)wirt(in)?( \(\w+\))?$/i;
// Your partner in logistics
const SLOGAN_START = /^(your|ihre?|the|we|wir|votre)\b/i;
// Titles that are incomplete without the area that they manage.
const HEAD_OF_AREA = /(leiter(in)?|leitung|\bhead|vice president|\bs?vp)$/i;
const TITLE_REPAIRS = [
  // CEQ, CT0
  [/(?<=\bC[EFOT])[Q0]\b/g, 'O'],
  [/[ ,&-]{1,5}$/, ''],
];

function scoreProximity(segment, nameSegment, segments) {
  const isOnRight =
    isSameRow(segment, nameSegment) &&
    segment.left >= nameSegment.left &&
    segment.left - nameSegment.right < MAX_NEXT_GAP * segment.height;
  if (isOnRight || segment === findBelow(nameSegment, segments, MAX_NEXT_GAP)) {
    return PROXIMITY_SCORES.next;
  }
  if (segment === findAbove(nameSegment, segments)) {
    return PROXIMITY_SCORES.above;
  }
  const gap = getRowGap(segment, nameSegment);
  if (isSameColumn(segment, nameSegment) && gap < MAX_COLUMN_GAP) {
    return PROXIMITY_SCORES.sameColumn - gap / MAX_COLUMN_GAP;
  }
  return gap < MAX_SAME_HEIGHT_GAP ? PROXIMITY_SCORES.sameHeight : PROXIMITY_SCORES.far;
}

/** Tells whether `text`, which has no title word, is recognizably something else. */
function isOtherText(text) {
  const tokens = splitTokens(text);
  // "Technischer Einkauf" says what the person does, and "Vertrieb" only where.
  const isFunction = titleModifiers.has(tokens[0]) && businessAreas.occursIn(text);
  const isUnit = departments.occursIn(text) || industries.occursIn(text);
  return (
    (isUnit && !isFunction) ||
    isOrganization(text) ||
    eventWords.occursIn(text) ||
    [degrees, firstNames].some(vocabulary => vocabulary.has(tokens[0])) ||
    [cities, countries].some(vocabulary => vocabulary.has(text)) ||
    countSloganWords(text) > 0 ||
    tokens.length > MAX_UNKNOWN_TOKEN_COUNT ||
    countLetters(text) < MIN_UNKNOWN_LETTER_COUNT ||
    text.split(',').length > 2
  );
}

function scoreWording(text) {
  if (
    countDigits(text) > 2 ||
    countLetters(text) < 2 ||
    splitTokens(text).length > MAX_TOKEN_COUNT
  ) {
    return -Infinity;
  }
  if (QUALIFICATION.test(text)) {
    return WORDING_SCORES.qualification;
  }
  if (jobTitles.occursIn(text)) {
    const evidence = {legalForm: hasLegalForm(text), slogan: SLOGAN_START.test(text)};
    return WORDING_SCORES.titleWord + sumWeights(TITLE_WORD_WEIGHTS, evidence);
  }
  return isOtherText(text) ? WORDING_SCORES.otherText : WORDING_SCORES.unknown;
}

/** Tells whether the title in `upper` continues in `lower`. */
function isWrapped(upper, lower) {
  const tokens = splitTokens(upper.text);
  const lastToken = tokens.at(-1);
  if (isOrganization(lower.text) || /\d/.test(lower.text)) {
    return false;
  }
  if (connectors.has(lastToken) || /[&-]$/.test(lastToken) || startsWithConnector(lower.text)) {
    return true;
  }
  const isUnit = departments.occursIn(lower.text) && !businessAreas.occursIn(lower.text);
  if (isUnit || !hasSimilarHeight(upper, lower, MAX_WRAPPED_HEIGHT_RATIO)) {
    return false;
  }
  const hasNoun = tokens.some(token => jobTitles.occursIn(token) && !titleModifiers.has(token));
  const isSingleTitleWord = !lower.text.includes(' ') && jobTitles.has(lower.text);
  const isNounAndModifier = jobTitles.has(lastToken) && tokens.length > 1;
  return (
    lastToken.endsWith(',') ||
    (titleModifiers.has(lastToken) && !isNounAndModifier) ||
    (!hasNoun && !isNounAndModifier && isSingleTitleWord) ||
    (HEAD_OF_AREA.test(upper.text) && businessAreas.occursIn(lower.text))
  );
}

/** Joins `segment` with the line above or below it when the title is wrapped there. */
function joinWrappedTitle(segment, segments) {
  const below = findBelow(segment, segments, MAX_WRAPPED_GAP);
  if (below && isWrapped(segment, below)) {
    return joinBoxes(segment, below);
  }
  const above = findAbove(segment, segments, MAX_WRAPPED_GAP);
  const startsAbove =
    above &&
    !QUALIFICATION.test(above.text) &&
    titleModifiers.has(splitTokens(above.text)[0]) &&
    isWrapped(above, segment);
  return startsAbove ? joinBoxes(above, segment) : segment;
}

/** Lists the segments that can be the title of the name in `nameSegment`, with their scores. */
function listCandidatesNearName(segments, nameSegment) {
  const suffix = nameSegment.text
    .split(',')
    .slice(1)
    .filter(part => !degrees.has(part))
    .join(',')
    .trim();
  // A second member of the family often stands below the first.
  const hasSameLastName = ({text}) =>
    !jobTitles.occursIn(text) && splitTokens(text).at(-1) === splitTokens(nameSegment.text).at(-1);
  return [...(jobTitles.occursIn(suffix) ? [{...nameSegment, text: suffix}] : []), ...segments]
    .filter(segment => !hasSameLastName(segment))
    .map(segment => ({
      segment,
      score: scoreWording(segment.text) + scoreProximity(segment, nameSegment, segments),
    }));
}

/** When the name is illegible, a personal mailbox or the illegible line shows that there is one. */
function listCandidatesWithoutName(segments, localPart) {
  const isPersonalMailbox = localPart !== '' && !roleMailboxes.has(localPart);
  const isIllegible = other => other?.confidence < RELIABLE_CONFIDENCE;
  return segments
    .filter(segment => isPersonalMailbox || isIllegible(findAbove(segment, segments)))
    .filter(
      ({text}) =>
        !organizations.occursIn(text) && !hasLegalForm(text) && countSloganWords(text) === 0,
    )
    .map(segment => ({segment, score: scoreWording(segment.text)}));
}

/**
 * Finds the job title among `segments`: a title word, or else the line below the name.
 * @param {{name?: {segment?: object}, localPart: string, requiresTitleWord?: boolean}} context
 * @returns {{title, segments: object[], isCertain} | undefined}
 */
export function extractTitle(segments, {name, localPart, requiresTitleWord = false}) {
  const candidates = name?.segment
    ? listCandidatesNearName(segments, name.segment)
    : listCandidatesWithoutName(segments, localPart);
  const getScore = ({segment, score}) =>
    score + MISSING_CONFIDENCE_WEIGHT * Math.max(0, RELIABLE_CONFIDENCE - segment.confidence);
  const best = findMaxBy(
    candidates.filter(({segment}) => !requiresTitleWord || jobTitles.occursIn(segment.text)),
    getScore,
  );
  if (!best || getScore(best) < MIN_SCORE) {
    return undefined;
  }
  const segment = joinWrappedTitle(best.segment, segments);
  const title = respellFromVocabulary(segment.text, segment.readings, [jobTitles, departments]);
  return {
    title: applyReplacements(title, TITLE_REPAIRS),
    segments: getParts(segment),
    isCertain: getScore(best) >= CERTAIN_SCORE,
  };
}
