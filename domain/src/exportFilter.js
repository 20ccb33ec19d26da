import {calculateScore} from './score.js';

/** Decides which leads an export holds. The app counts with it and the server exports with it. */
export function matchesExportFilter(lead, {filter, minScore}, criteria) {
  if (lead.erased || lead.deleted) {
    return false;
  }
  if (filter === 'favorites') {
    return lead.favorite;
  }
  return filter === 'minScore' ? calculateScore(lead.ratings, criteria) >= minScore : true;
}
