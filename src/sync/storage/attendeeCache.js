import {addToAttendeeCatalog, createAttendeeCatalog} from '@fairjot/domain';
import {fetchAttendeePage} from '../api';
import {compareErasures} from '../attendeeErasures';
import {createSerialQueue} from '../scheduling';
import {selectAttendeeErasure, selectAttendeeList} from '../state/attendeeSelectors';
import {catalogLoaded, downloadAdvanced} from '../state/attendeesSlice';
import {selectCurrentEventId, selectHasTeam} from '../state/teamSelectors';
import {
  appendPage,
  createEmptyCopy,
  deleteOtherCopies,
  eraseFromCopy,
  isCompleteCopy,
  readChunk,
  readCopies,
} from './attendeeCopies';

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Keeps the current event's visitor list on disk and in the store. An outdated copy serves until
 * its successor is complete, since a download can take long on a hall's Wi-Fi. Erased people leave
 * it at once.
 */
export function createAttendeeCache({api, storage, store}) {
  const enqueueTask = createSerialQueue();
  const getCurrentEventId = () => selectCurrentEventId(store.getState());
  const getList = eventId => selectAttendeeList(store.getState(), eventId);
  const getErasure = eventId => selectAttendeeErasure(store.getState(), eventId);
  const isLatest = ({eventId, revision}) => getList(eventId)?.revision === revision;
  const getLoadedRevision = () => store.getState().attendees.catalog?.revision;
  let isClosed = false;

  /** Resolves to null if the session closes or the event changes meanwhile. */
  async function buildCatalog(copy) {
    const catalog = createAttendeeCatalog();
    for (let chunkIndex = 0; chunkIndex < copy.chunkCount; chunkIndex += 1) {
      await yieldToEventLoop();
      if (isClosed || copy.eventId !== getCurrentEventId()) {
        return null;
      }
      addToAttendeeCatalog(catalog, await readChunk(storage, copy, chunkIndex));
    }
    // The store deep-freezes what is not frozen, which would visit every attendee in one task.
    return Object.freeze({...catalog, eventId: copy.eventId, revision: copy.revision});
  }

  /** Deletes the outdated copies, and loads the current event's. Needs no network. */
  async function loadStoredList() {
    if (!selectHasTeam(store.getState())) {
      return;
    }
    const eventId = getCurrentEventId();
    const copies = await readCopies(storage);
    const erasure = getErasure(eventId);
    // A copy does not know when its people were imported, so the erasure of a range voids all of it.
    const isUsable = copy =>
      isCompleteCopy(copy) &&
      (isLatest(copy) || !compareErasures(erasure, copy.erasure).hasNewRange);
    const usableCopies = copies.filter(
      copy => copy.eventId === eventId && getList(eventId) && isUsable(copy),
    );
    const shownCopy = usableCopies.find(isLatest) ?? usableCopies[0];
    await deleteOtherCopies(
      storage,
      copies.filter(copy => isLatest(copy) || copy === shownCopy),
    );
    const erasedIds = shownCopy ? compareErasures(erasure, shownCopy.erasure).newIds : [];
    if (erasedIds.length > 0) {
      await eraseFromCopy(storage, shownCopy, {erasedIds, erasure});
    }
    const isLoaded =
      shownCopy && shownCopy.revision === getLoadedRevision() && erasedIds.length === 0;
    if (!isLoaded) {
      const catalog = shownCopy ? await buildCatalog(shownCopy) : null;
      store.dispatch(catalogLoaded({eventId, catalog}));
    }
  }

  const loadList = () => enqueueTask(loadStoredList);

  /** Continues after the last stored page. Stops when the list or the current event changes. */
  async function downloadList() {
    const list = getList(getCurrentEventId());
    if (!list || list.revision === getLoadedRevision()) {
      return;
    }
    const isNeeded = () => isLatest(list) && list.eventId === getCurrentEventId();
    const emptyCopy = createEmptyCopy(list, getErasure(list.eventId));
    const copies = await enqueueTask(() => readCopies(storage));
    let copy = copies.find(({revision}) => revision === list.revision) ?? emptyCopy;
    while (!isCompleteCopy(copy) && isNeeded()) {
      store.dispatch(downloadAdvanced(copy));
      const page = await fetchAttendeePage(api, list.eventId, copy.nextCursor);
      if (page.revision !== list.revision) {
        break;
      }
      copy = await enqueueTask(() => (isNeeded() ? appendPage(storage, copy, page) : copy));
    }
    await loadList();
  }

  return {
    loadList,
    downloadList,
    close() {
      isClosed = true;
    },
  };
}
