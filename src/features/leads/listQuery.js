import {
  calculateScore,
  createSearchMatcher,
  getSearchText,
  isCapturedBy,
  needsFollowUp,
} from '@fairjot/domain';

export const NO_FILTERS = Object.freeze({
  mine: false,
  favorites: false,
  minScore: 0,
  toReview: false,
  myFollowUps: false,
  needsFollowUp: false,
});
export const SORT_ORDERS = ['newest', 'score', 'dueDate'];

const searchTextsByLead = new WeakMap();

/** A lead keeps its identity until it changes, so its search text is built once. */
export function getCachedSearchText(lead) {
  let searchText = searchTextsByLead.get(lead);
  if (searchText === undefined) {
    searchText = getSearchText(lead);
    searchTextsByLead.set(lead, searchText);
  }
  return searchText;
}

export function hasActiveFilter(filters) {
  return Object.values(filters).some(Boolean);
}

export function searchLeads(leads, query) {
  if (query.trim() === '') {
    return leads;
  }
  const isMatch = createSearchMatcher(query);
  return leads.filter(lead => isMatch(getCachedSearchText(lead)));
}

export function filterLeads(leads, filters, {memberId, criteria}) {
  if (!hasActiveFilter(filters)) {
    return leads;
  }
  const {mine, favorites, minScore, toReview, myFollowUps} = filters;
  return leads.filter(
    lead =>
      (!mine || isCapturedBy(lead, memberId)) &&
      (!favorites || lead.favorite) &&
      (!toReview || !lead.isReviewed) &&
      (!myFollowUps || (lead.assigneeId === memberId && !lead.isFollowUpDone)) &&
      (!filters.needsFollowUp || needsFollowUp(lead, criteria)) &&
      (minScore === 0 || calculateScore(lead.ratings, criteria) >= minScore),
  );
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
