import {countLetters, foldText, isUpperCase, splitTokens} from '../text.js';
import {jobTitles} from '../vocabulary/index.js';
import {findBelow, getParts, joinBoxes} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {isSpelledIn} from './respell.js';
import {
  countSloganWords,
  endsWithConnector,
  hasBusinessWord,
  startsWithConnector,
} from './wording.js';

const MAX_LINE_COUNT = 3;
const MAX_SHORT_LINE_TOKEN_COUNT = 3;
const MAX_SUBLINE_TOKEN_COUNT = 2;
// In heights of the smaller line.
export const MAX_ROW_GAP = 1.1;
const MAX_SUBLINE_GAP = 2.2;
// The lower line's height, in heights of the upper one.
const MIN_HEIGHT_RATIO = {connected: 0.5, short: 0.72};
const MAX_HEIGHT_RATIO = 1.5;
// In text heights. Ordinary capitals are about 0.9 wide.
const MIN_SPACED_CHARACTER_WIDTH = 1.15;

const countTokens = ({text}) => splitTokens(text).length;

const isLetterSpaced = ({text, left, right, height}) =>
  (right - left) / text.length > MIN_SPACED_CHARACTER_WIDTH * height;

/** Tells whether two stacked lines of similar size can be one name. */
function isWrappedName(upper, lower) {
  const isConnected = endsWithConnector(upper.text) || startsWithConnector(lower.text);
  const isShort =
    !/\d/.test(upper.text + lower.text) &&
    [getParts(upper).at(-1), lower].every(part => countTokens(part) <= MAX_SHORT_LINE_TOKEN_COUNT);
  const heightRatio = lower.height / upper.height;
  const minHeightRatio = isConnected ? MIN_HEIGHT_RATIO.connected : MIN_HEIGHT_RATIO.short;
  return (isConnected || isShort) && heightRatio > minHeightRatio && heightRatio < MAX_HEIGHT_RATIO;
}

/** Tells whether `lower` is the small second line of a logo: NORDA over D I G I T A L. */
export function isLogoSubline(upper, lower, domainNames) {
  const {text} = lower;
  const isInDomain = isSpelledIn(upper.text + text, domainNames);
  return (
    lower.height <= MIN_HEIGHT_RATIO.short * upper.height &&
    countTokens(upper) <= MAX_SHORT_LINE_TOKEN_COUNT &&
    countTokens(lower) <= MAX_SUBLINE_TOKEN_COUNT &&
    countLetters(text) === foldText(text).length &&
    countSloganWords(text) === 0 &&
    !jobTitles.occursIn(text) &&
    (isInDomain || isLetterSpaced(lower) || (isUpperCase(text) && hasBusinessWord(text)))
  );
}

function findContinuation(candidate, segments, domainNames) {
  const lastPart = getParts(candidate).at(-1);
  if (hasLegalForm(candidate.text)) {
    return undefined;
  }
  const next = findBelow(lastPart, segments, MAX_ROW_GAP);
  if (next && isWrappedName(candidate, next)) {
    return next;
  }
  const subline = findBelow(lastPart, segments, MAX_SUBLINE_GAP);
  return subline && isLogoSubline(lastPart, subline, domainNames) ? subline : undefined;
}

/** Lists each segment, and each run of stacked segments that can be one name. */
export function listCompanyCandidates(segments, domainNames) {
  return segments.flatMap(segment => {
    const candidates = [segment];
    while (candidates.length < MAX_LINE_COUNT) {
      const continuation = findContinuation(candidates.at(-1), segments, domainNames);
      if (!continuation) {
        break;
      }
      candidates.push(joinBoxes(candidates.at(-1), continuation));
    }
    return candidates;
  });
}
