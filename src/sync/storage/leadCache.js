import {compactLead, expandLead} from '@fairjot/domain';
import {getRemovedMediaIds} from '../operationRules';
import {createSerialQueue} from '../scheduling';
import {selectConfirmedLeadsById} from '../state/leadSelectors';
import {eventPulled, leadsStored} from '../state/leadsSlice';
import {createLeadPageIndex, isPageKey} from './leadPages';

const CURSOR_KEY_PREFIX = 'cursor:';

/** Keeps the confirmed leads and each event's pull cursor, on disk first and then in the store. */
export function createLeadCache({storage, store, mediaFiles}) {
  const pageIndex = createLeadPageIndex();
  const cursorsByEventId = new Map();
  const enqueueTask = createSerialQueue();

  function recordCursor(eventId, cursor) {
    cursorsByEventId.set(eventId, cursor);
    store.dispatch(eventPulled(eventId));
  }

  async function loadEvents(matchesEventId) {
    // Page keys and cursor keys both carry the event id as their second segment.
    const entries = await storage.readEntries(
      key =>
        (isPageKey(key) || key.startsWith(CURSOR_KEY_PREFIX)) && matchesEventId(key.split(':')[1]),
    );
    const pages = Object.fromEntries(Object.entries(entries).filter(([key]) => isPageKey(key)));
    pageIndex.recordPages(pages);
    store.dispatch(leadsStored(Object.values(pages).flat().map(expandLead)));
    for (const [key, cursor] of Object.entries(entries)) {
      if (!isPageKey(key)) {
        recordCursor(key.slice(CURSOR_KEY_PREFIX.length), cursor);
      }
    }
  }

  async function writeLeads(leads, otherEntries) {
    const pages = pageIndex.getChangedPages(leads.map(compactLead));
    const entries = {...pages, ...otherEntries};
    if (Object.keys(entries).length > 0) {
      await storage.writeEntries(entries);
      pageIndex.recordPages(pages);
      store.dispatch(leadsStored(leads));
    }
  }

  /** The files of a merged-away lead stay only if its survivor is known to reference them. */
  function deleteUnreferencedFiles(changes, leadsById) {
    const findLead = id => changes.find(({lead}) => lead.id === id)?.lead ?? leadsById[id];
    const mediaIds = changes.flatMap(({previousLead, lead}) => {
      const survivor = lead.mergedIntoId ? findLead(lead.mergedIntoId) : null;
      return getRemovedMediaIds(previousLead, survivor ?? lead);
    });
    return mediaFiles.deleteCachedFiles(mediaIds);
  }

  async function writeNewerLeads(leads, otherEntries) {
    const leadsById = selectConfirmedLeadsById(store.getState());
    const changes = leads
      .map(lead => ({previousLead: leadsById[lead.id] ?? null, lead}))
      .filter(({previousLead, lead}) => !previousLead || lead.version > previousLead.version);
    // The write replaces the only record of these files, so a kill after it must not leave them.
    await deleteUnreferencedFiles(changes, leadsById);
    await writeLeads(
      changes.map(change => change.lead),
      otherEntries,
    );
    return changes;
  }

  // After a backup restore the server's versions can be lower than the cached ones. Version 0
  // is lower than every server version, and stays on the leads that the backup does not hold.
  function resetVersions(eventId) {
    const leads = Object.values(selectConfirmedLeadsById(store.getState()))
      .filter(lead => lead.eventId === eventId)
      .map(lead => ({...lead, version: 0}));
    return writeLeads(leads);
  }

  return {
    /** Loads the events that satisfy `matchesEventId`. Later writes wait for it. */
    loadEvents: matchesEventId => enqueueTask(() => loadEvents(matchesEventId)),

    getCursor: eventId => cursorsByEventId.get(eventId),
    /** Includes the events that have no cursor because all their leads came from a push. */
    getCachedEventIds: () => [...new Set([...cursorsByEventId.keys(), ...pageIndex.getEventIds()])],

    /** Stores the leads that are newer than the cached ones. Returns `{previousLead, lead}[]`. */
    storeLeads: leads => enqueueTask(() => writeNewerLeads(leads)),

    /** Like `storeLeads`, and advances the event's cursor in the same write. */
    storePage: (eventId, {leads, cursor, isReset}) =>
      enqueueTask(async () => {
        if (isReset) {
          await resetVersions(eventId);
        }
        const hasNewCursor = cursor !== cursorsByEventId.get(eventId);
        const cursorEntry = hasNewCursor ? {[`${CURSOR_KEY_PREFIX}${eventId}`]: cursor} : {};
        const changes = await writeNewerLeads(leads, cursorEntry);
        recordCursor(eventId, cursor);
        return changes;
      }),
  };
}
