import {calculateScore} from '@fairjot/domain';

export const NO_FILTERS = Object.freeze({});
export const SORT_ORDERS = ['newest', 'score', 'dueDate'];

/** Returns the matches of `search`, best first. `leads` gives the order among equals. */
export function searchLeads(leads, search, getSearchTexts) {
  const leadsByRank = [];
  for (const lead of leads) {
    const rank = search.getRank(getSearchTexts(lead));
    if (rank !== null) {
      leadsByRank[rank] ??= [];
      leadsByRank[rank].push(lead);
    }
  }
  return leadsByRank.flat();
}

function sortByRank(leads, getRank) {
  return leads
    .map(lead => ({lead, rank: getRank(lead)}))
    .sort((first, second) => first.rank - second.rank)
    .map(({lead}) => lead);
}

function getDueRank({dueDate, isFollowUpDone}) {
  return dueDate && !isFollowUpDone ? Date.parse(dueDate) : Number.MAX_SAFE_INTEGER;
}

/** `leads` are newest first, which is also the order among equals. */
export function sortLeads(leads, sortOrder, criteria) {
  switch (sortOrder) {
    case 'score':
      return sortByRank(leads, lead => -calculateScore(lead.ratings, criteria));
    case 'dueDate':
      return sortByRank(leads, getDueRank);
    default:
      return leads;
  }
}
