// Evidence that a segment is the company. Each score is in points; 4 is enough to be sure.
import {getSum} from '../statistics.js';
import {
  countDigits,
  countLetters,
  foldText,
  isUpperCase,
  splitTokens,
  splitWords,
} from '../text.js';
import {
  addressUnits,
  commonWords,
  connectors,
  departments,
  identifierLabels,
  industries,
  jobTitles,
  legalForms,
  organizations,
} from '../vocabulary/index.js';
import {findAbove, findBelow, getParts} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {scoreDomainMatch} from './scoreDomainMatch.js';

const LOGO_HEIGHT_RATIO = 1.25;
const AFFILIATION =
  /\b(member of|part of|division of|subsidiary of|partner of|unternehmen der|mitglied|teil der|membre d|filiale d)|^an? .* company$/i;
const SUBUNIT =
  /^(dep(ar)?t|d[eé]part|dipart|division|faculty|fakultät|fachbereich|lehrstuhl|school of|college of|institut für)/i;

/** Tells whether `text` must continue on the next line, as "University of" does. */
export const endsOpen = text =>
  /[&-]$/.test(text) || (connectors.has(splitTokens(text).at(-1)) && /\p{L}{2}$/u.test(text));

export const startsOpen = text => /^(of|for|and|und|für|de|di|du|&) /i.test(text);

const isGeneric = text =>
  splitWords(text).every(word =>
    [organizations, industries, legalForms, connectors].some(vocabulary =>
      vocabulary.getSpelling(word),
    ),
  );

const isIncomplete = text =>
  isGeneric(text) || endsOpen(text) || /^(of|and|und|für|&) /i.test(text);

const isProperName = text =>
  (/^\S+( \S+){1,4}$/.test(text) || isUpperCase(text)) &&
  splitTokens(text).every(token => /^[\p{Lu}\d]/u.test(token) || connectors.has(token));

const isDepartment = text =>
  SUBUNIT.test(text) ||
  (departments.occursIn(text) && !hasLegalForm(text) && !organizations.occursIn(text));

const isNumberLine = text =>
  splitWords(text).some(identifierLabels.has) ||
  (addressUnits.occursIn(text) && /\d/.test(text)) ||
  countDigits(text) > 3;

const WORDING_RULES = [
  [5, hasLegalForm],
  [2.5, organizations.occursIn],
  [1.2, text => industries.occursIn(text) && !organizations.occursIn(text)],
  [1, text => /universi|hochschule/i.test(text)],
  [0.6, isProperName],
  [-0.7, text => jobTitles.occursIn(text) && !hasLegalForm(text)],
  [-1.5, isDepartment],
  [-2, text => splitWords(text).length > 7 || countLetters(text) < 3],
  [-3, isIncomplete],
  [-4, isNumberLine],
  [-6, text => AFFILIATION.test(text)],
];

function scoreWording(text) {
  const sloganWords = splitWords(text).filter(
    word => commonWords.has(word) && !connectors.has(word),
  );
  return (
    getSum(WORDING_RULES.map(([points, isMatch]) => (isMatch(text) ? points : 0))) -
    Math.min(3, sloganWords.length)
  );
}

function scoreLineBreak(upper, lower, textHeight) {
  if (endsOpen(upper.text) || startsOpen(lower.text)) {
    return 0.3;
  }
  // The full name often stands right below its logo.
  if (foldText(lower.text).includes(foldText(upper.text))) {
    return -4;
  }
  if (hasLegalForm(lower.text) && splitTokens(lower.text).length > 2) {
    return -1.5;
  }
  const isLogo = lower.height > LOGO_HEIGHT_RATIO * textHeight && lower.confidence > 70;
  const isEvenlySet = Math.abs(Math.log(lower.height / upper.height)) < 0.15;
  return isEvenlySet && (isLogo || isGeneric(lower.text)) ? 0.1 : -0.2;
}

/** Scores whether `candidate` starts and ends where a name on several lines does. */
function scoreExtent(candidate, segments, textHeight) {
  const parts = getParts(candidate);
  const above = findAbove(parts[0], segments, 1.1);
  const below = findBelow(parts.at(-1), segments, 1.1);
  const isCut = (above && endsOpen(above.text)) || (below && startsOpen(below.text));
  const breakScores = parts
    .slice(1)
    .map((part, index) => scoreLineBreak(parts[index], part, textHeight));
  return getSum(breakScores) - (isCut ? 1.5 : 0);
}

function scoreSize({height}, segments, textHeight) {
  if (height <= LOGO_HEIGHT_RATIO * textHeight) {
    return 0;
  }
  const maxHeight = Math.max(
    height,
    ...segments.filter(other => other.confidence > 60).map(other => other.height),
  );
  return 1 + 1.2 * (height / maxHeight) ** 2 + (height > 1.7 * textHeight ? 0.6 : 0);
}

function scorePosition(candidate, segments, addressSegment) {
  const isAboveAddress =
    addressSegment && getParts(candidate).includes(findAbove(addressSegment, segments, 1.5));
  const isTopmost = segments.every(other => other.top >= candidate.top);
  return (isAboveAddress ? 0.7 : 0) + (isTopmost ? 0.3 : 0);
}

export function scoreCompany(candidate, segments, {domainNames, name, addressSegment, textHeight}) {
  const {text, confidence} = candidate;
  const hasLastName = name?.lastName.length > 3 && foldText(text).includes(foldText(name.lastName));
  return (
    scoreWording(text) +
    4 * Math.max(0, ...domainNames.map(domainName => scoreDomainMatch(text, domainName))) +
    scoreSize(candidate, segments, textHeight) +
    scoreExtent(candidate, segments, textHeight) +
    scorePosition(candidate, segments, addressSegment) +
    (hasLastName ? 1 : 0) +
    Math.min(0, (confidence - 75) / 15)
  );
}
