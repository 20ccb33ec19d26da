// Evidence that a segment is the company. Each weight is in points; 4 is enough to be sure.
import {getSum, sumWeights} from '../statistics.js';
import {countDigits, countLetters, foldText, splitTokens, splitWords} from '../text.js';
import {
  addressUnits,
  connectors,
  departments,
  eventWords,
  identifierLabels,
  industries,
  jobTitles,
  legalForms,
  organizations,
} from '../vocabulary/index.js';
import {findAbove, findBelow, getParts, hasSimilarHeight} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {isLogoSubline, MAX_ROW_GAP} from './listCompanyCandidates.js';
import {scoreDomainMatch} from './scoreDomainMatch.js';
import {countSloganWords, endsWithConnector, isProperName, startsWithConnector} from './wording.js';

const WORDING_WEIGHTS = {
  legalForm: 5,
  organizationWord: 2.5,
  industryWord: 1.2,
  university: 1,
  properName: 0.6,
  jobTitle: -0.7,
  sloganWord: -1,
  department: -1.5,
  onlyTradeWords: -1.5,
  implausibleLength: -2,
  incomplete: -3,
  numbers: -4,
  affiliation: -6,
};
const CONTEXT_WEIGHTS = {
  domainMatch: 4,
  lastName: 1,
  missingConfidence: -1 / 15,
  aboveAddress: 0.7,
  boldAboveAddress: 1.3,
  topmost: 0.3,
  belowBadgeName: 2,
  eventName: -4,
  // The name continues above or below the candidate.
  truncated: -1.5,
  // The card prints the full name that these letters stand for.
  acronym: -4.5,
};
const SIZE_WEIGHTS = {logo: 1, relativeArea: 1.2, largeLogo: 0.6};
const LINE_BREAK_SCORES = {
  afterConnector: 0.3,
  logoSubline: 0.6,
  evenlySet: 0.1,
  other: -0.2,
  beforeLegalName: -1.5,
  // The full name often stands right below its logo.
  repetition: -4,
};

// In heights of the card's typical line.
const LOGO_HEIGHT = 1.25;
const LARGE_LOGO_HEIGHT = 1.7;
const MIN_BOLD_RATIO = 1.25;
const MAX_EVEN_HEIGHT_RATIO = 1.16;
const MAX_ADDRESS_GAP = 1.5;
const RELIABLE_CONFIDENCE = 75;
const MIN_LOGO_CONFIDENCE = 60;
const MAX_SLOGAN_WORD_COUNT = 3;
const MAX_WORD_COUNT = 8;
const MIN_LETTER_COUNT = 3;
const MAX_DIGIT_COUNT = 3;
const MAX_ACRONYM_LENGTH = 5;
const MIN_LAST_NAME_LENGTH = 4;
// A member of the Probe Group, Ein Unternehmen der Probe AG, A Probe company
const AFFILIATION =
  /\b(member of|part of|division of|subsidiary of|partner of|unternehmen der|mitglied|teil der|membre d|filiale d)|^an? .* company$/i;
// Department of Physics, Institut für Werkstoffkunde
const SUBUNIT =
  /^(dep(ar)?t|d[eé]part|dipart|division|faculty|fakultät|fachbereich|lehrstuhl|school of|college of|institut für|klinik für)/i;
// Praxis für Physiotherapie
const PROFESSION = /^(praxis|büro|atelier|werkstatt|studio|agentur|kanzlei) für /i;
const GENERIC_VOCABULARIES = [organizations, industries, legalForms, connectors];

/** Tells whether `text` has no proper name, as "Design Studio" has none. */
const isGeneric = text =>
  splitWords(text).every(word => GENERIC_VOCABULARIES.some(({getSpelling}) => getSpelling(word)));

/** Like isGeneric, but also for compounds, of which some are names: "Gartenbau", "Blütenwerk". */
const hasOnlyTradeWords = text =>
  PROFESSION.test(text) ||
  splitWords(text).every(word => GENERIC_VOCABULARIES.some(({has}) => has(word)));

const isEventName = text => eventWords.occursIn(text) || /\b20\d\d\b/.test(text);

function scoreWording(text, domainMatch) {
  const isLegalName = hasLegalForm(text);
  const hasOrganizationWord = organizations.occursIn(text);
  const words = splitWords(text);
  const isIncomplete =
    isGeneric(text) || endsWithConnector(text) || /^(of|and|und|für|&) /i.test(text);
  return sumWeights(WORDING_WEIGHTS, {
    legalForm: isLegalName,
    organizationWord: hasOrganizationWord,
    industryWord: !hasOrganizationWord && industries.occursIn(text),
    university: /universi|hochschule/i.test(text),
    properName: isProperName(text),
    jobTitle: !isLegalName && jobTitles.occursIn(text),
    sloganWord: Math.min(MAX_SLOGAN_WORD_COUNT, countSloganWords(text)),
    department:
      SUBUNIT.test(text) || (departments.occursIn(text) && !isLegalName && !hasOrganizationWord),
    onlyTradeWords: !isIncomplete && !isLegalName && hasOnlyTradeWords(text) ? 1 - domainMatch : 0,
    implausibleLength: words.length > MAX_WORD_COUNT || countLetters(text) < MIN_LETTER_COUNT,
    incomplete: isIncomplete,
    numbers:
      words.some(identifierLabels.has) ||
      (addressUnits.occursIn(text) && /\d/.test(text)) ||
      countDigits(text) > MAX_DIGIT_COUNT,
    affiliation: AFFILIATION.test(text),
  });
}

function scoreLineBreak(upper, lower, {textHeight, domainNames}) {
  if (endsWithConnector(upper.text) || startsWithConnector(lower.text)) {
    return LINE_BREAK_SCORES.afterConnector;
  }
  if (foldText(lower.text).includes(foldText(upper.text))) {
    return LINE_BREAK_SCORES.repetition;
  }
  if (hasLegalForm(lower.text) && splitTokens(lower.text).length > 2) {
    return LINE_BREAK_SCORES.beforeLegalName;
  }
  if (isLogoSubline(upper, lower, domainNames)) {
    return LINE_BREAK_SCORES.logoSubline;
  }
  const isLogo = lower.height > LOGO_HEIGHT * textHeight && lower.confidence > RELIABLE_CONFIDENCE;
  const isEvenlySet =
    hasSimilarHeight(upper, lower, MAX_EVEN_HEIGHT_RATIO) && (isLogo || isGeneric(lower.text));
  return isEvenlySet ? LINE_BREAK_SCORES.evenlySet : LINE_BREAK_SCORES.other;
}

function scoreSize({height}, segments, textHeight) {
  if (height <= LOGO_HEIGHT * textHeight) {
    return 0;
  }
  const legibleSegments = segments.filter(other => other.confidence > MIN_LOGO_CONFIDENCE);
  const maxHeight = Math.max(height, ...legibleSegments.map(other => other.height));
  return sumWeights(SIZE_WEIGHTS, {
    logo: true,
    relativeArea: (height / maxHeight) ** 2,
    largeLogo: height > LARGE_LOGO_HEIGHT * textHeight,
  });
}

/** Tells whether `candidate` is a few letters, and a name in full stands above the address. */
function isAcronym(candidate, segments, aboveAddress) {
  const key = foldText(candidate.text);
  const isFullName = ({text}) =>
    splitTokens(text).length >= 2 && countSloganWords(text) === 0 && !SUBUNIT.test(text);
  const explainsAcronym = other =>
    isFullName(other) &&
    (scoreDomainMatch(other.text, key) > 0 ||
      (other === aboveAddress && organizations.occursIn(other.text)));
  return key.length <= MAX_ACRONYM_LENGTH && segments.some(explainsAcronym);
}

function scoreContext(candidate, segments, domainMatch, context) {
  const {name, addressSegment, isBadge} = context;
  const parts = getParts(candidate);
  const above = findAbove(parts[0], segments, MAX_ROW_GAP);
  const below = findBelow(parts.at(-1), segments, MAX_ROW_GAP);
  const aboveAddress = addressSegment && findAbove(addressSegment, segments, MAX_ADDRESS_GAP);
  const isAboveAddress = parts.includes(aboveAddress);
  const lastName = foldText(name?.lastName ?? '');
  return sumWeights(CONTEXT_WEIGHTS, {
    domainMatch,
    lastName:
      lastName.length >= MIN_LAST_NAME_LENGTH && foldText(candidate.text).includes(lastName),
    missingConfidence: Math.max(0, RELIABLE_CONFIDENCE - candidate.confidence),
    aboveAddress: isAboveAddress,
    boldAboveAddress: isAboveAddress && candidate.weight > MIN_BOLD_RATIO * addressSegment.weight,
    topmost: segments.every(other => other.top >= candidate.top),
    belowBadgeName:
      isBadge &&
      name?.segment &&
      !departments.occursIn(candidate.text) &&
      findBelow(name.segment, segments, Infinity) === parts[0],
    eventName: isBadge && !hasLegalForm(candidate.text) && isEventName(candidate.text),
    truncated:
      (above && endsWithConnector(above.text)) || (below && startsWithConnector(below.text)),
    acronym: isAcronym(candidate, segments, aboveAddress),
  });
}

/** Scores `candidate`, which consists of up to three of `segments`. */
export function scoreCompany(candidate, segments, context) {
  const parts = getParts(candidate);
  const domainMatch = Math.max(
    0,
    ...context.domainNames.map(domainName => scoreDomainMatch(candidate.text, domainName)),
  );
  return (
    scoreWording(candidate.text, domainMatch) +
    scoreSize(candidate, segments, context.textHeight) +
    getSum(parts.slice(1).map((part, index) => scoreLineBreak(parts[index], part, context))) +
    scoreContext(candidate, segments, domainMatch, context)
  );
}
