import {addDays, countDaysBetween} from './dates.js';
import {listDeliveredMails} from './lead.js';
import {LIMITS} from './limits.js';

export const TARGET_METRICS = Object.freeze(['leads', 'favorites', 'mailsSent']);

/** Who sees other members' figures. The first one is the default. */
export const MEMBER_FIGURES_AUDIENCES = Object.freeze(['everyone', 'admins', 'nobody']);

export const DEFAULT_CURRENCY = 'EUR';
/** The ISO 4217 codes that the event form offers. */
export const CURRENCIES = Object.freeze(
  'EUR USD GBP CHF AED AUD BRL CAD CNY CZK DKK HUF INR JPY MXN NOK PLN SEK SGD TRY'.split(' '),
);

/** @typedef {{memberId: string, timestamp: string}} Contribution */

const GROUPED_INTEGER_PATTERN = /^(\d+|\d{1,3}([.,'’\s]\d{3})+)$/;

/**
 * Returns one entry for each thing that `metric` counts. A lead and a favorite belong to the lead's
 * owner and capture time, a mail to its sender and delivery time.
 * @returns {Contribution[]}
 */
export function listContributions(leads, metric) {
  if (metric === 'mailsSent') {
    return leads
      .flatMap(listDeliveredMails)
      .map(mail => ({memberId: mail.sentBy, timestamp: mail.sentAt}));
  }
  const countedLeads = metric === 'favorites' ? leads.filter(lead => lead.favorite) : leads;
  return countedLeads.map(lead => ({memberId: lead.ownerId, timestamp: lead.createdAt}));
}

function countByKey(contributions, getKey) {
  const counts = new Map();
  for (const contribution of contributions) {
    const key = getKey(contribution);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** Maps each day to its count. `formatDay` is a result of `createDayFormatter`. */
export function countByDay(contributions, formatDay) {
  return countByKey(contributions, ({timestamp}) => formatDay(timestamp));
}

/**
 * Returns the active members by descending count. Equal counts share a rank. If removed members or
 * deleted accounts contributed, a last row without `member` and `rank` holds their sum.
 * @returns {{member: object | null, count: number, rank: number | null}[]}
 */
export function rankMembers(contributions, members) {
  const countsByMemberId = countByKey(contributions, ({memberId}) => memberId);
  const counts = members
    .filter(member => member.active)
    .map(member => ({member, count: countsByMemberId.get(member.id) ?? 0}))
    .sort((first, second) => second.count - first.count);
  const rows = counts.map(row => ({
    ...row,
    rank: counts.findIndex(({count}) => count === row.count) + 1,
  }));
  const formerCount = rows.reduce((rest, row) => rest - row.count, contributions.length);
  return formerCount > 0 ? [...rows, {member: null, count: formerCount, rank: null}] : rows;
}

/**
 * Returns one point for each day of the event. A day after `today` without contributions has the
 * count null. A leading 'before' and a trailing 'after' point sum what lies outside those days.
 * @returns {{kind: 'before' | 'day' | 'after', date?: string, count: number | null}[]}
 */
export function createDailySeries(countsByDay, {startDate, endDate}, today) {
  function createOuterPoints(kind, includesDate) {
    const count = [...countsByDay]
      .filter(([date]) => includesDate(date))
      .reduce((sum, [, dayCount]) => sum + dayCount, 0);
    return count > 0 ? [{kind, count}] : [];
  }

  const dayPoints = Array.from({length: countDaysBetween(startDate, endDate) + 1}, (_, index) => {
    const date = addDays(startDate, index);
    return {kind: 'day', date, count: countsByDay.get(date) ?? (date > today ? null : 0)};
  });
  return [
    ...createOuterPoints('before', date => date < startDate),
    ...dayPoints,
    ...createOuterPoints('after', date => date > endDate),
  ];
}

/** Returns the goal, or null without a target. The `memberId` null selects the team's target. */
export function findGoal(targets, {eventId, metric, memberId}) {
  const target = targets.find(
    item => item.eventId === eventId && item.metric === metric && item.memberId === memberId,
  );
  return target?.goal ?? null;
}

/** `percent` can exceed 100, and is never rounded up to 100. */
export function calculateProgress(count, goal) {
  const isReached = count >= goal;
  const roundedPercent = Math.round((count * 100) / goal);
  return {percent: isReached ? roundedPercent : Math.min(roundedPercent, 99), isReached};
}

function parseGroupedInteger(text, maxValue) {
  if (!GROUPED_INTEGER_PATTERN.test(text.trim())) {
    return null;
  }
  const value = Number(text.replace(/\D/g, ''));
  return value >= 1 && value <= maxValue ? value : null;
}

/** Reads a typed goal, with or without thousands separators. Returns null for an invalid one. */
export function parseGoal(text) {
  return parseGroupedInteger(text, LIMITS.targetGoal);
}

/** Reads a typed whole amount, such as `€61,000` or `61.000,00`. Returns null for an invalid one. */
export function parseCost(text) {
  const amountText = text.replace(/[€$£]/g, '').trim();
  return parseGroupedInteger(amountText.replace(/[.,](00|-)$/, ''), LIMITS.eventCost);
}
