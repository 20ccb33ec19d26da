import {HttpError} from '../../errors/HttpError.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {createFeedItems} from './feedItems.js';
import {advanceFeed, readNumberedLeads} from './feedSequence.js';
import {loadFeedContext} from './loadFeedContext.js';

/** A cursor ahead of the feed stems from a database state that a restore has replaced. */
function getStartNumber(cursor, feed) {
  if (!cursor) {
    return 0;
  }
  const [epoch, number] = cursor.split('.');
  if (epoch !== feed.epoch || Number(number) > feed.sequenceNumber) {
    const message =
      "cursor is from before a backup restore, or from another team's feed; start again without it";
    throw new HttpError(410, 'CURSOR_EXPIRED', message, {field: 'cursor'});
  }
  return Number(number);
}

/** Returns the current state of each lead that has changed since `cursor`. */
export async function readFeedPage(teamId, cursor) {
  await propagateWithdrawals(teamId);
  const feed = await advanceFeed(teamId);
  const page = await readNumberedLeads(teamId, getStartNumber(cursor, feed));
  return {
    items: createFeedItems(page.leads, await loadFeedContext(teamId, page.leads)),
    cursor: `${feed.epoch}.${page.endNumber}`,
    hasMore: page.isPageFull || feed.hasPendingLeads,
  };
}
