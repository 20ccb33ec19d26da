import {fetchLeadPage} from '../api';
import {releaseRemovedData} from './releaseLocalData';

/** Fetches the event's changes page by page. Each page is visible as soon as it is stored. */
export async function pullLeads(context, eventId) {
  const {api, leadCache} = context;
  let page;
  do {
    page = await fetchLeadPage(api, eventId, leadCache.getCursor(eventId));
    await releaseRemovedData(context, await leadCache.storePage(eventId, page));
  } while (page.hasMore);
}
