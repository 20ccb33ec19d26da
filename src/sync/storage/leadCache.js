import {expandLead} from '@fairjot/domain';
import {getCompactForm} from '../compactForms';
import {getRemovedMediaIds} from '../operationRules';
import {createSerialQueue} from '../scheduling';
import {selectConfirmedLeadsById} from '../state/leadSelectors';
import {eventPulled, leadsStored, loadingStateChanged} from '../state/leadsSlice';
import {selectCurrentEventId} from '../state/teamSelectors';
import {createLeadPageIndex, getFirstPagesKey, isPageKey} from './leadPages';

const CURSOR_KEY_PREFIX = 'cursor:';
// Both bound the work between two awaits, during which no tap is handled.
const PAGES_PER_READ = 4;
const PAGES_PER_STORE_UPDATE = 24;

// Page keys and cursor keys both carry the event id as their second segment.
const getEventId = key => key.split(':')[1];

function splitIntoChunks(items, chunkSize) {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Keeps the confirmed leads and each event's pull cursor, on disk first and then in the store. */
export function createLeadCache({storage, store, mediaFiles}) {
  const pageIndex = createLeadPageIndex();
  const cursorsByEventId = new Map();
  const enqueueTask = createSerialQueue();
  let unloadedKeys = new Set();

  function recordCursor(eventId, cursor) {
    cursorsByEventId.set(eventId, cursor);
    store.dispatch(eventPulled(eventId));
  }

  async function loadPages(keys) {
    const leadsOfBatches = [];
    for (const batchKeys of splitIntoChunks(keys, PAGES_PER_READ)) {
      const pages = await storage.readKeys(batchKeys);
      pageIndex.recordPages(pages);
      leadsOfBatches.push(Object.values(pages).flat().map(expandLead));
    }
    store.dispatch(leadsStored(leadsOfBatches.flat()));
  }

  /** An event counts as pulled only after its leads are in the store. */
  async function loadEntries(keys) {
    const pageKeys = keys.filter(key => isPageKey(key));
    for (const chunkKeys of splitIntoChunks(pageKeys, PAGES_PER_STORE_UPDATE)) {
      await loadPages(chunkKeys);
    }
    const cursors = await storage.readKeys(keys.filter(key => !isPageKey(key)));
    Object.entries(cursors).forEach(([key, cursor]) => recordCursor(getEventId(key), cursor));
    keys.forEach(key => unloadedKeys.delete(key));
  }

  const listUnloadedKeys = eventId => [...unloadedKeys].filter(key => getEventId(key) === eventId);

  async function loadNewestLeads(eventId) {
    const keys = await storage.listKeys();
    unloadedKeys = new Set(keys.filter(key => isPageKey(key) || key.startsWith(CURSOR_KEY_PREFIX)));
    const entries = await storage.readKeys(keys.filter(key => key === getFirstPagesKey(eventId)));
    await loadEntries(Object.values(entries).flat());
    if (listUnloadedKeys(eventId).some(key => isPageKey(key))) {
      store.dispatch(loadingStateChanged(true));
    } else {
      await loadEntries(listUnloadedKeys(eventId));
    }
  }

  async function loadRemainingLeads() {
    if (unloadedKeys.size > 0) {
      await loadEntries(listUnloadedKeys(selectCurrentEventId(store.getState())));
      store.dispatch(loadingStateChanged(false));
      await loadEntries([...unloadedKeys]);
    }
  }

  /** A write compares versions and rewrites whole pages, so it needs every stored lead. */
  function enqueueWrite(write) {
    return enqueueTask(async () => {
      await loadRemainingLeads();
      return write();
    });
  }

  async function writeLeads(leads, otherEntries) {
    const pages = pageIndex.getChangedPages(leads.map(getCompactForm));
    const entries = {...pages, ...pageIndex.getFirstPagesEntries(pages), ...otherEntries};
    if (Object.keys(entries).length > 0) {
      await storage.writeEntries(entries);
      pageIndex.recordPages(pages);
      store.dispatch(leadsStored(leads));
    }
  }

  /** The files of a merged-away lead stay only if its survivor is known to reference them. */
  function deleteUnreferencedFiles(changes, leadsById) {
    const findLead = id => changes.find(({lead}) => lead.id === id)?.lead ?? leadsById.get(id);
    const mediaIds = changes.flatMap(({previousLead, lead}) => {
      const survivor = lead.mergedIntoId ? findLead(lead.mergedIntoId) : null;
      return getRemovedMediaIds(previousLead, survivor ?? lead);
    });
    return mediaFiles.deleteCachedFiles(mediaIds);
  }

  async function writeNewerLeads(leads, otherEntries) {
    const leadsById = selectConfirmedLeadsById(store.getState());
    const changes = leads
      .map(lead => ({previousLead: leadsById.get(lead.id) ?? null, lead}))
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
    const leads = [...selectConfirmedLeadsById(store.getState()).values()]
      .filter(lead => lead.eventId === eventId)
      .map(lead => ({...lead, version: 0}));
    return writeLeads(leads);
  }

  return {
    /** Loads what the list shows first. Its duration does not depend on the number of leads. */
    loadNewestLeads: eventId => enqueueTask(() => loadNewestLeads(eventId)),
    /** Loads the rest of the current event, and then the other events. */
    loadRemainingLeads: () => enqueueTask(loadRemainingLeads),

    getCursor: eventId => cursorsByEventId.get(eventId),
    /** Includes the events that have no cursor because all their leads came from a push. */
    getCachedEventIds: () => [...new Set([...cursorsByEventId.keys(), ...pageIndex.getEventIds()])],

    /** Stores the leads that are newer than the cached ones. Returns `{previousLead, lead}[]`. */
    storeLeads: leads => enqueueWrite(() => writeNewerLeads(leads)),

    /** Like `storeLeads`, and advances the event's cursor in the same write. */
    storePage: (eventId, {leads, cursor, isReset}) =>
      enqueueWrite(async () => {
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
