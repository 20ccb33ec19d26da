import {fetchLeadPage} from '../api';
import {pullPages} from '../pullPages';
import {deleteOrphanedItems} from './deleteLocalData';

/** Fetches the event's changes page by page. Each page is visible as soon as it is stored. */
export function pullLeads(context, eventId) {
  const {api, leadCache} = context;
  return pullPages({
    since: leadCache.getCursor(eventId),
    fetchPage: cursor => fetchLeadPage(api, eventId, cursor),
    storePage: async page => deleteOrphanedItems(context, await leadCache.storePage(eventId, page)),
  });
}
