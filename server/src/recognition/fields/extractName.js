import {findMaxBy} from '../statistics.js';
import {foldText} from '../text.js';
import {firstNames} from '../vocabulary/index.js';
import {getParts} from './geometry.js';
import {listNameCandidates, parseMailboxName} from './listNameCandidates.js';
import {repairName} from './repairName.js';
import {scoreName} from './scoreName.js';

const MIN_SCORE = 1.2;
const CERTAIN_SCORE = 3.2;
// Below this, the spelling may come from the email address, which has no accents.
const CERTAIN_CONFIDENCE = 70;

/**
 * Finds the person's name among `segments`, or derives it from the email address.
 * @param {{localPart, domainNames, language, textHeight, isBadge}} context
 * @returns {{firstName, lastName, academicTitle, salutation, segment?, segments, isCertain}?}
 */
export function extractName(segments, context) {
  const candidates = listNameCandidates(segments, context)
    .map(name => ({...name, score: scoreName(name, segments, context)}))
    .filter(({score}) => score >= MIN_SCORE);
  const best = findMaxBy(candidates, candidate => candidate.score);
  const mailboxName = parseMailboxName(context.localPart);
  if (!best) {
    const isPerson = mailboxName && firstNames.has(mailboxName.firstName);
    return isPerson ? {...mailboxName, segments: [], isCertain: false} : undefined;
  }
  const {firstName, lastName, isOrderGuessed} = repairName(best, context);
  const isInMailbox = mailboxName && foldText(mailboxName.firstName) === foldText(firstName);
  return {
    firstName,
    lastName: lastName || (isInMailbox ? mailboxName.lastName : ''),
    academicTitle: best.academicTitle,
    salutation: best.salutation,
    segment: best.segment,
    segments: getParts(best.segment),
    isCertain:
      !isOrderGuessed &&
      best.score >= CERTAIN_SCORE &&
      best.segment.confidence >= CERTAIN_CONFIDENCE,
  };
}
