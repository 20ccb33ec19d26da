import {findMaxBy} from '../statistics.js';
import {capitalizeWord, foldText, listAsciiSpellings, splitTokens} from '../text.js';
import {cleanCompanyName} from './cleanCompanyName.js';
import {findBelow, getParts, joinBoxes} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {endsOpen, scoreCompany, startsOpen} from './scoreCompany.js';

const MIN_SCORE = 2;
// Without a domain to fall back on, a weaker candidate is still worth showing for review.
const MIN_SCORE_WITHOUT_DOMAIN = 1.2;
const CERTAIN_SCORE = 4;
const MAX_LINE_COUNT = 3;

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
      if (!below || !canContinue(candidates.at(-1), below)) {
        break;
      }
      candidates.push(joinBoxes(candidates.at(-1), below));
    }
    return candidates;
  });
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
 * @param {{domainNames: string[], name?, addressSegment?, textHeight: number}} context
 * @returns {{company, segments: object[], isCertain} | undefined}
 */
export function extractCompany(segments, context) {
  const {domainNames, name} = context;
  const minScore = domainNames.length > 0 ? MIN_SCORE : MIN_SCORE_WITHOUT_DOMAIN;
  const candidates = listCandidates(segments)
    .map(segment => ({segment, score: scoreCompany(segment, segments, context)}))
    .filter(({score}) => score >= minScore);
  const best = findMaxBy(candidates, candidate => candidate.score);
  if (!best) {
    return deriveFromDomain(domainNames, name);
  }
  return {
    company: cleanCompanyName(best.segment, domainNames),
    segments: getParts(best.segment),
    isCertain: best.score >= CERTAIN_SCORE,
  };
}
