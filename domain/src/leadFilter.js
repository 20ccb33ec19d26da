import {createDayFormatter, createHourFormatter} from './dates.js';
import {getFollowUpStatus, needsFollowUp} from './followUps.js';
import {isCapturedBy} from './lead.js';
import {findUnresolvedMailFailure} from './mails.js';
import {readAnswer} from './readAnswers.js';
import {isReportComplete} from './report.js';
import {calculateScore, isRated} from './score.js';
import {listContributions} from './teamStatistics.js';

/** The `memberId` that stands for all removed members and deleted accounts. */
export const FORMER_MEMBERS = 'formerMembers';

/**
 * @typedef {object} LeadFilters A lead must satisfy each property that is not undefined.
 * @property {string[]} [leadIds]
 * @property {true} [mine]
 * @property {true} [favorites]
 * @property {true} [toReview]
 * @property {true} [mailFailed]
 * @property {true} [unrated]
 * @property {number} [minScore] inclusive, like `maxScore`. An unrated lead has no score.
 * @property {number} [maxScore]
 * @property {'complete' | 'incomplete'} [report]
 * @property {'open' | 'overdue' | 'done' | 'missing'} [followUp] as `countFollowUps` counts
 * @property {{questionId: string, optionId?: string | boolean | number}} [answer] A scale's
 *   `optionId` is its value. Without an option, any answer to the question matches. `optionLabel`
 *   and `questionText` select a wording that the guide no longer has.
 * @property {true} [mailsSent] The properties below then describe a delivered mail, and otherwise
 *   the capture.
 * @property {string} [memberId]
 * @property {string} [fromDay] `YYYY-MM-DD` in the event's time zone, inclusive like `toDay`
 * @property {string} [toDay]
 * @property {number} [hour] 0 to 23 in the event's time zone
 */

function hasAnswer(lead, {questionId, questionText, optionId, optionLabel}, questions) {
  const reading = readAnswer(lead.answers, questions, questionId);
  if (!reading) {
    return false;
  }
  const {status, text, type, value, options} = reading;
  const selectedIds = type === 'scale' ? [value] : options.map(({id}) => id);
  return (
    status !== 'withdrawn' &&
    (questionText === undefined || text === questionText) &&
    (optionId === undefined || selectedIds.includes(optionId)) &&
    (optionLabel === undefined || [value].flat().includes(optionLabel))
  );
}

function hasFollowUpStatus(lead, expectedStatus, {criteria, today}) {
  if (expectedStatus === 'missing') {
    return needsFollowUp(lead, criteria);
  }
  const status = getFollowUpStatus(lead, today);
  return status === expectedStatus || (expectedStatus === 'open' && status === 'overdue');
}

// Each rule takes the filter's value and the context, and returns a predicate.
const LEAD_RULES = {
  leadIds(leadIds) {
    const idSet = new Set(leadIds);
    return lead => idSet.has(lead.id);
  },
  mine: (_value, context) => lead => isCapturedBy(lead, context.memberId),
  favorites: () => lead => lead.favorite,
  toReview: () => lead => !lead.isReviewed,
  mailFailed: () => lead => findUnresolvedMailFailure(lead) !== null,
  unrated: (_value, context) => lead => !isRated(lead.ratings, context.criteria),
  minScore(minScore, {criteria}) {
    return ({ratings}) =>
      calculateScore(ratings, criteria) >= minScore && isRated(ratings, criteria);
  },
  maxScore(maxScore, {criteria}) {
    return ({ratings}) =>
      calculateScore(ratings, criteria) <= maxScore && isRated(ratings, criteria);
  },
  followUp: (status, context) => lead => hasFollowUpStatus(lead, status, context),
  report(state, context) {
    const {isComplete = lead => isReportComplete(lead, context)} = context;
    return lead => isComplete(lead) === (state === 'complete');
  },
  answer: (answer, context) => lead => hasAnswer(lead, answer, context.questions),
};

const CONTRIBUTION_RULES = {
  mailsSent: () => () => true,
  memberId(id, {members}) {
    const isActive = memberId => members.some(member => member.id === memberId && member.active);
    return ({memberId}) => (id === FORMER_MEMBERS ? !isActive(memberId) : memberId === id);
  },
  fromDay(day, {timeZone}) {
    const formatDay = createDayFormatter(timeZone);
    return ({timestamp}) => formatDay(timestamp) >= day;
  },
  toDay(day, {timeZone}) {
    const formatDay = createDayFormatter(timeZone);
    return ({timestamp}) => formatDay(timestamp) <= day;
  },
  hour(hour, {timeZone}) {
    const getHour = createHourFormatter(timeZone);
    return ({timestamp}) => getHour(timestamp) === hour;
  },
};

function createPredicates(rules, filters, context) {
  return Object.entries(rules)
    .filter(([name]) => filters[name] !== undefined)
    .map(([name, createPredicate]) => createPredicate(filters[name], context));
}

function combinePredicates(predicates) {
  return predicates.length === 1
    ? predicates[0]
    : item => predicates.every(predicate => predicate(item));
}

export function hasActiveFilter(filters) {
  return Object.values(filters).some(value => value !== undefined);
}

/**
 * Returns a predicate on the leads of one event.
 * @param {LeadFilters} filters
 * @param context `{memberId, members, questions, criteria, timeZone, today}`, as far as `filters`
 *   needs them. `isComplete` lets the caller pass a memoized `isReportComplete`.
 */
export function createLeadFilter(filters, context) {
  const predicates = createPredicates(LEAD_RULES, filters, context);
  const contributionPredicates = createPredicates(CONTRIBUTION_RULES, filters, context);
  if (contributionPredicates.length > 0) {
    const metric = filters.mailsSent ? 'mailsSent' : 'leads';
    const matchesContribution = combinePredicates(contributionPredicates);
    predicates.unshift(lead => listContributions([lead], metric).some(matchesContribution));
  }
  return combinePredicates(predicates);
}
