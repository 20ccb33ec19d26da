import {addDays} from './dates.js';
import {calculateScore, HIGH_SCORE} from './score.js';

export const NO_FOLLOW_UP = Object.freeze({
  nextStep: '',
  assigneeId: null,
  dueDate: null,
  isFollowUpDone: false,
});
export const FOLLOW_UP_FIELDS = Object.freeze(Object.keys(NO_FOLLOW_UP));

export function hasFollowUp(lead) {
  return Boolean(lead.nextStep || lead.assigneeId || lead.dueDate);
}

/** Returns the follow-up's four properties, or null when there is none. */
export function getFollowUp(lead) {
  const {nextStep, assigneeId, dueDate, isFollowUpDone} = lead;
  return hasFollowUp(lead) ? {nextStep, assigneeId, dueDate, isFollowUpDone} : null;
}

/**
 * @param {string} today the current day as `YYYY-MM-DD`
 * @returns {'none' | 'open' | 'overdue' | 'done'}
 */
export function getFollowUpStatus(lead, today) {
  if (!hasFollowUp(lead)) {
    return 'none';
  }
  if (lead.isFollowUpDone) {
    return 'done';
  }
  return lead.dueDate !== null && lead.dueDate < today ? 'overdue' : 'open';
}

/** Returns the assigned member, or null when nobody is assigned or the member has left. */
export function findAssignee(lead, members) {
  return members.find(member => member.id === lead.assigneeId && member.active) ?? null;
}

/** Returns the first weekday after the event's last day. */
export function getFirstWorkdayAfter(event) {
  const isWeekend = date => [0, 6].includes(new Date(date).getUTCDay());
  let date = addDays(event.endDate, 1);
  while (isWeekend(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Tells whether a high-scoring lead has no follow-up. */
export function needsFollowUp(lead, criteria) {
  return !hasFollowUp(lead) && calculateScore(lead.ratings, criteria) >= HIGH_SCORE;
}

/** `open` includes the overdue ones. `missing` counts the leads that `needsFollowUp` finds. */
export function countFollowUps(leads, criteria, today) {
  const counts = {open: 0, overdue: 0, done: 0, missing: 0};
  for (const lead of leads) {
    const status = getFollowUpStatus(lead, today);
    if (status === 'none') {
      counts.missing += needsFollowUp(lead, criteria) ? 1 : 0;
    } else {
      counts[status] += 1;
      counts.open += status === 'overdue' ? 1 : 0;
    }
  }
  return counts;
}

/** Returns the id of the member who has yet to do the lead's follow-up, or null. */
export function getPendingAssigneeId(lead) {
  return lead.erased || lead.deleted || lead.isFollowUpDone ? null : lead.assigneeId;
}

const FOLLOW_UP_GROUPS = ['overdue', 'today', 'later', 'undated'];

function getFollowUpGroup({dueDate}, today) {
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'later';
}

/** Returns `{group, leads}` for each group that has a lead. The earliest due date comes first. */
export function groupFollowUps(leads, today) {
  const getSortKey = ({dueDate, createdAt}) => `${dueDate} ${createdAt}`;
  const sortedLeads = [...leads].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return FOLLOW_UP_GROUPS.map(group => ({
    group,
    leads: sortedLeads.filter(lead => getFollowUpGroup(lead, today) === group),
  })).filter(({leads: groupLeads}) => groupLeads.length > 0);
}
