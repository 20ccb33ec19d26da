import {findMaxBy} from '../statistics.js';
import {countDigits, countLetters, splitTokens} from '../text.js';
import {
  cities,
  commonWords,
  connectors,
  degrees,
  departments,
  firstNames,
  industries,
  jobTitles,
  organizations,
} from '../vocabulary/index.js';
import {isPersonName} from '../vocabulary/wordLists.js';
import {countries} from './countries.js';
import {hasLegalForm} from './legalForms.js';
import {
  findAbove,
  findBelow,
  getParts,
  getRowGap,
  isSameColumn,
  isSameRow,
  joinBoxes,
  sliceBox,
} from './geometry.js';
import {respellFromVocabulary} from './respell.js';

const QUALIFICATION = /^dipl|^\S*(betriebs|fach|volks)wirt(in)?( \(\w+\))?$/i;
const MIN_SCORE = 2;
const CERTAIN_SCORE = 4;

const isOrganization = text =>
  hasLegalForm(text) || (organizations.occursIn(text) && !jobTitles.occursIn(text));

function scoreProximity(segment, nameSegment, segments) {
  if (
    segment === findBelow(nameSegment, segments, 3) ||
    (isSameRow(segment, nameSegment) &&
      segment.left - nameSegment.right < 3 * segment.height &&
      segment.left >= nameSegment.left)
  ) {
    return 2.5;
  }
  if (segment === findAbove(nameSegment, segments)) {
    return 1.5;
  }
  const gap = getRowGap(segment, nameSegment);
  if (isSameColumn(segment, nameSegment) && gap < 6) {
    return 1.5 - gap / 6;
  }
  return gap < 1.5 ? 0.5 : -0.5;
}

function scoreWording(text) {
  const tokens = splitTokens(text);
  if (countDigits(text) > 2 || countLetters(text) < 2 || tokens.length > 10) {
    return -Infinity;
  }
  if (QUALIFICATION.test(text)) {
    return 0.5;
  }
  if (jobTitles.occursIn(text)) {
    return 3 - (hasLegalForm(text) ? 3 : 0) - (/^(your|ihr|the|we|wir)\b/i.test(text) ? 3 : 0);
  }
  const isOtherText =
    isOrganization(text) ||
    departments.occursIn(text) ||
    degrees.has(tokens[0]) ||
    firstNames.has(tokens[0]) ||
    cities.has(text) ||
    countries.has(text) ||
    industries.occursIn(text) ||
    tokens.some(token => commonWords.has(token) && !connectors.has(token));
  return isOtherText || tokens.length > 5 || countLetters(text) < 5 || text.split(',').length > 2
    ? -2
    : 0;
}

/** A second member of the family often stands below the first. */
const sharesLastWord = (first, second) =>
  splitTokens(first.text).at(-1) === splitTokens(second.text).at(-1);

/** Appends the next line when the title visibly continues there. */
function extendTitle(segment, segments) {
  const below = findBelow(segment, segments, 1.3);
  if (!below || isOrganization(below.text)) {
    return segment;
  }
  const lastToken = splitTokens(segment.text).at(-1);
  const firstToken = splitTokens(below.text)[0];
  const isContinued =
    connectors.has(lastToken) ||
    /[&-]$/.test(lastToken) ||
    /^(of|for|and|für|und|&)$/.test(firstToken) ||
    (/^(senior|chief|managing|executive|associate|assistant|vice|geschäftsführende.?)$/i.test(
      lastToken,
    ) &&
      splitTokens(segment.text).length === 1);
  return isContinued ? joinBoxes(segment, below) : segment;
}

/** Splits "Librarian, Probe School", "Engineer at Probe" and "Alex Probe / Owner" in two. */
export function splitAroundTitle(segment) {
  const match = /^(.{2,60}?)(, | at | @ | bei | \/ )(.{3,80})$/.exec(segment.text);
  if (!match) {
    return [segment];
  }
  const [, head, separator, tail] = match;
  const isEmployer = /at|@|bei/.test(separator)
    ? /^\p{Lu}/u.test(tail) && !/^(law|large)$/i.test(tail)
    : isOrganization(tail) && splitTokens(tail).length >= 2;
  const isSplit =
    jobTitles.occursIn(head) && !(separator === ', ' && isPersonName(head))
      ? isEmployer
      : separator === ' / ' && (jobTitles.occursIn(tail) || degrees.has(tail));
  if (!isSplit) {
    return [segment];
  }
  return [
    sliceBox(segment, 0, head.length),
    ...splitAroundTitle(sliceBox(segment, head.length + separator.length, segment.text.length)),
  ];
}

/**
 * Finds the job title among `segments`: a title word, or else the line below the name.
 * @returns {{title, segments: object[], isCertain} | undefined}
 */
export function extractTitle(segments, nameSegment) {
  if (!nameSegment) {
    return undefined;
  }
  const suffix = nameSegment.text
    .split(',')
    .slice(1)
    .filter(part => !degrees.has(part))
    .join(',')
    .trim();
  const candidates = [
    ...(suffix && jobTitles.occursIn(suffix) ? [{...nameSegment, text: suffix}] : []),
    ...segments,
  ]
    .filter(segment => jobTitles.occursIn(segment.text) || !sharesLastWord(segment, nameSegment))
    .map(segment => ({
      segment,
      score:
        scoreWording(segment.text) +
        scoreProximity(segment, nameSegment, segments) +
        Math.min(0, (segment.confidence - 60) / 20),
    }));
  const best = findMaxBy(candidates, candidate => candidate.score);
  if (!(best?.score >= MIN_SCORE)) {
    return undefined;
  }
  const segment = extendTitle(best.segment, segments);
  return {
    title: respellFromVocabulary(segment.text, segment.readings, [jobTitles, departments]).replace(
      /[ ,&-]{1,5}$/,
      '',
    ),
    segments: getParts(segment),
    isCertain: best.score >= CERTAIN_SCORE,
  };
}
