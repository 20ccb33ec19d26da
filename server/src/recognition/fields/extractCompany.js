import {findMaxBy, getSum} from '../statistics.js';
import {
  capitalizeWord,
  countDigits,
  countLetters,
  foldText,
  isUpperCase,
  listAsciiSpellings,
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
import {cleanCompanyName} from './cleanCompanyName.js';
import {hasLegalForm} from './legalForms.js';
import {scoreDomainMatch} from './scoreDomainMatch.js';
import {findAbove, findBelow, getParts, joinBoxes} from './geometry.js';

const MIN_SCORE = 2;
// Without a domain to fall back on, a weaker candidate is still worth showing for review.
const MIN_SCORE_WITHOUT_DOMAIN = 1.2;
const CERTAIN_SCORE = 4;
const MAX_LINE_COUNT = 3;
const AFFILIATION =
  /\b(member of|part of|division of|subsidiary of|partner of|unternehmen der|mitglied|teil der|membre d|filiale d)|^an? .* company$/i;
const SUBUNIT =
  /^(dep(ar)?t|d[eé]part|dipart|division|faculty|fakultät|fachbereich|lehrstuhl|school of|college of|institut für)/i;

const endsOpen = text =>
  /[&-]$/.test(text) || (connectors.has(splitTokens(text).at(-1)) && /\p{L}{2}$/u.test(text));

const startsOpen = text => /^(of|for|and|und|für|de|di|du|&) /i.test(text);

/** Tells whether two stacked lines can be one name. */
function canContinue(upper, lower) {
  const isConnected = endsOpen(upper.text) || startsOpen(lower.text);
  const isShort =
    !/\d/.test(upper.text + lower.text) &&
    splitTokens(lower.text).length <= 3 &&
    splitTokens(getParts(upper).at(-1).text).length <= 3;
  const heightRatio = lower.height / upper.height;
  return (
    !hasLegalForm(upper.text) &&
    (isConnected || isShort) &&
    heightRatio > (isConnected ? 0.5 : 0.72) &&
    heightRatio < 1.5
  );
}

function listCandidates(segments) {
  return segments.flatMap(segment => {
    const candidates = [segment];
    while (candidates.length < MAX_LINE_COUNT) {
      const below = findBelow(getParts(candidates.at(-1)).at(-1), segments, 1.1);
      if (!below || !canContinue(candidates.at(-1), below)) break;
      candidates.push(joinBoxes(candidates.at(-1), below));
    }
    return candidates;
  });
}

const isGenericWord = word =>
  [organizations, industries, legalForms, connectors].some(vocabulary =>
    vocabulary.getSpelling(word),
  );

const isProperName = text =>
  (/^\S+( \S+){1,4}$/.test(text) || isUpperCase(text)) &&
  splitTokens(text).every(token => /^[\p{Lu}\d]/u.test(token) || connectors.has(token));

function scoreWording(text) {
  const words = splitWords(text);
  const sloganWordCount = words.filter(
    word => commonWords.has(word) && !connectors.has(word),
  ).length;
  const isIncomplete =
    words.every(isGenericWord) || endsOpen(text) || /^(of|and|und|für|&) /i.test(text);
  return (
    (hasLegalForm(text) ? 5 : 0) +
    (organizations.occursIn(text) ? 2.5 : Number(industries.occursIn(text)) * 1.2) +
    (/universi|hochschule/i.test(text) ? 1 : 0) -
    (isIncomplete ? 3 : 0) -
    (AFFILIATION.test(text) ? 6 : 0) -
    (SUBUNIT.test(text) ||
    (departments.occursIn(text) && !hasLegalForm(text) && !organizations.occursIn(text))
      ? 1.5
      : 0) -
    (jobTitles.occursIn(text) && !hasLegalForm(text) ? 0.7 : 0) -
    (words.some(identifierLabels.has) ||
    (addressUnits.occursIn(text) && /\d/.test(text)) ||
    countDigits(text) > 3
      ? 4
      : 0) -
    Math.min(3, sloganWordCount) -
    (words.length > 7 ? 2 : 0) -
    (countLetters(text) < 3 ? 2 : 0)
  );
}

/** Joining lines pays only when the whole is better evidence than its best line. */
function scoreJoin(candidate, segments, textHeight) {
  const parts = getParts(candidate);
  const above = findAbove(parts[0], segments, 1.1);
  const below = findBelow(parts.at(-1), segments, 1.1);
  const isCutAbove = above && endsOpen(above.text);
  const isCutBelow = below && startsOpen(below.text);
  const getJointScore = (part, index) => {
    if (endsOpen(parts[index].text) || startsOpen(part.text)) return 0.3;
    const isStandalone = hasLegalForm(part.text) && splitTokens(part.text).length > 2;
    const isRepetition = foldText(part.text).includes(foldText(parts[index].text));
    const isLogo = part.height > 1.25 * textHeight && part.confidence > 70;
    const isEvenlySet = Math.abs(Math.log(part.height / parts[index].height)) < 0.15;
    return isRepetition
      ? -4
      : isStandalone
        ? -1.5
        : isEvenlySet && (isLogo || splitWords(part.text).every(isGenericWord))
          ? 0.1
          : -0.2;
  };
  return getSum(parts.slice(1).map(getJointScore)) - (isCutAbove || isCutBelow ? 1.5 : 0);
}

function deriveFromDomain(domainNames, name) {
  const lastName = foldText(name?.lastName ?? '');
  const domainName = domainNames.find(
    other =>
      !lastName ||
      !listAsciiSpellings(name.lastName).some(spelling => foldText(other).includes(spelling)),
  );
  const formatWord = word => (word.length <= 3 ? word.toUpperCase() : capitalizeWord(word));
  return (
    domainName && {
      company: domainName.split('-').map(formatWord).join(' '),
      segments: [],
      isCertain: false,
    }
  );
}

/**
 * Finds the company among `segments`, or derives it from the card's own domain.
 * @param {{domainNames: string[], name?: object, addressSegment?: object, textHeight: number}} context
 * @returns {{company, segments: object[], isCertain} | undefined}
 */
export function extractCompany(segments, {domainNames, name, addressSegment, textHeight}) {
  const aboveAddress = addressSegment && findAbove(addressSegment, segments, 1.5);
  const topmost = Math.min(...segments.map(segment => segment.top));
  const maxHeight = Math.max(
    ...segments.filter(segment => segment.confidence > 60).map(segment => segment.height),
  );
  const candidates = listCandidates(segments).map(segment => {
    const domainScore =
      4 * Math.max(0, ...domainNames.map(domainName => scoreDomainMatch(segment.text, domainName)));
    const sizeScore =
      segment.height > 1.25 * textHeight
        ? 1 +
          1.2 * Math.min(1, segment.height / maxHeight) ** 2 +
          Number(segment.height > 1.7 * textHeight) * 0.6
        : 0;
    const hasLastName =
      name && name.lastName.length > 3 && foldText(segment.text).includes(foldText(name.lastName));
    const score =
      scoreWording(segment.text) +
      domainScore +
      sizeScore +
      scoreJoin(segment, segments, textHeight) +
      (hasLastName ? 1 : 0) +
      (getParts(segment).includes(aboveAddress) ? 0.7 : 0) +
      (isProperName(segment.text) ? 0.6 : 0) +
      (segment.top === topmost ? 0.3 : 0) +
      Math.min(0, (segment.confidence - 75) / 15);
    return {segment, score};
  });
  const best = findMaxBy(candidates, candidate => candidate.score);
  if (!(best?.score >= (domainNames.length > 0 ? MIN_SCORE : MIN_SCORE_WITHOUT_DOMAIN)))
    return deriveFromDomain(domainNames, name);
  return {
    company: cleanCompanyName(best.segment, domainNames),
    segments: getParts(best.segment),
    isCertain: best.score >= CERTAIN_SCORE,
  };
}
