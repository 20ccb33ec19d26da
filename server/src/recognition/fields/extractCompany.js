import {capitalizeWord, splitWords} from '../text.js';
import {roleMailboxes} from '../vocabulary/index.js';
import {cleanCompanyName} from './cleanCompanyName.js';
import {getParts} from './geometry.js';
import {listCompanyCandidates} from './listCompanyCandidates.js';
import {isSpelledIn} from './respell.js';
import {scoreCompany} from './scoreCompany.js';

const MIN_SCORE = 2;
// Without a domain to fall back on, a weaker candidate is still worth showing for review.
const MIN_SCORE_WITHOUT_DOMAIN = 1.2;
const CERTAIN_SCORE = 4;
const CERTAIN_MARGIN = 2;
const MAX_ACRONYM_LENGTH = 3;

const formatDomainWord = word =>
  word.length <= MAX_ACRONYM_LENGTH ? word.toUpperCase() : capitalizeWord(word);

/** Turns a domain into a company name, unless the domain is named after the person. */
function deriveFromDomain(domainNames, name) {
  const domainName = domainNames.find(
    other => !name?.lastName || !isSpelledIn(name.lastName, [other]),
  );
  const company = domainName?.split('-').map(formatDomainWord).join(' ');
  return company ? {company, segments: [], isCertain: false} : undefined;
}

/** Lists what spells the company: its domains, and the mailbox of `probe-bau@gmx.example`. */
function listSpellings({domainNames, localPart, hasMailProvider, name}) {
  const isPersonal = [name?.firstName, name?.lastName].some(
    word => word && isSpelledIn(word, [localPart]),
  );
  const isBusinessMailbox = hasMailProvider && !isPersonal && !roleMailboxes.has(localPart);
  return isBusinessMailbox ? [...domainNames, localPart.toLowerCase()] : domainNames;
}

/**
 * Finds the company among `segments`, or derives it from the card's own domain.
 * @param {{domainNames, localPart, hasMailProvider, name?, addressSegment?, textHeight, isBadge}} context
 * @returns {{company, segments: object[], isCertain} | undefined}
 */
export function extractCompany(segments, context) {
  const spellings = listSpellings(context);
  const scoringContext = {...context, domainNames: spellings};
  const minScore = context.domainNames.length > 0 ? MIN_SCORE : MIN_SCORE_WITHOUT_DOMAIN;
  const [best, ...others] = listCompanyCandidates(segments, spellings)
    .map(segment => ({segment, score: scoreCompany(segment, segments, scoringContext)}))
    .filter(({score}) => score >= minScore)
    .sort((first, second) => second.score - first.score);
  if (!best) {
    return deriveFromDomain(context.domainNames, context.name);
  }
  const company = cleanCompanyName(best.segment, spellings);
  // A logo and the legal name share a word, and either is right.
  const isCloseAlternative = ({segment, score}) =>
    score > best.score - CERTAIN_MARGIN &&
    !splitWords(company).some(
      word => word.length > MAX_ACRONYM_LENGTH && isSpelledIn(word, [segment.text]),
    );
  return {
    company,
    segments: getParts(best.segment),
    isCertain: best.score >= CERTAIN_SCORE && !others.some(isCloseAlternative),
  };
}
