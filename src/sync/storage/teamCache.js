import {canSeeTarget} from '@fairjot/domain';
import {fetchTeam} from '../api';
import {createSerialQueue} from '../scheduling';
import {isEventOmitted, selectCurrentEventId, selectMemberId} from '../state/teamSelectors';
import {snapshotStored} from '../state/teamSlice';

const CHUNK_KEY_PREFIX = 'teamChunk:';
// Android cannot read a storage entry of more than 2 MB, which a large team's snapshot exceeds.
const CHUNK_CHARACTERS = 256 * 1024;
const ETAG_KEY = 'teamEtag';
// Enough for the screens that can be open at once.
const MAX_OPENED_EVENT_COUNT = 5;

/** Keeps the loaded guides and targets of the past events that `snapshot` leaves out. */
function keepOmittedEvents(snapshot, previousSnapshot, memberId) {
  const isAdmin = snapshot.members.some(({id, role}) => id === memberId && role === 'admin');
  const isVisible = target => canSeeTarget(target, snapshot.team, {memberId, isAdmin});
  const omittedIds = new Set(snapshot.events.filter(isEventOmitted).map(({id}) => id));
  const listKeptRows = (rows = []) => rows.filter(({eventId}) => omittedIds.has(eventId));
  return {
    ...snapshot,
    questions: [...snapshot.questions, ...listKeptRows(previousSnapshot?.questions)],
    targets: [...snapshot.targets, ...listKeptRows(previousSnapshot?.targets).filter(isVisible)],
  };
}

function getChunkKeys(chunkCount) {
  return Array.from({length: chunkCount}, (_, index) => `${CHUNK_KEY_PREFIX}${index}`);
}

/** Pads with empty chunks to `minChunkCount`, which overwrite those of a longer snapshot. */
export function createChunkEntries(snapshot, minChunkCount = 0) {
  const json = JSON.stringify(snapshot);
  const keys = getChunkKeys(Math.max(minChunkCount, Math.ceil(json.length / CHUNK_CHARACTERS)));
  const getChunk = index => json.slice(index * CHUNK_CHARACTERS, (index + 1) * CHUNK_CHARACTERS);
  return Object.fromEntries(keys.map((key, index) => [key, getChunk(index)]));
}

function parseChunks(chunks) {
  const keys = getChunkKeys(Object.keys(chunks).length);
  return keys.length > 0 ? JSON.parse(keys.map(key => chunks[key]).join('')) : null;
}

export async function readStoredSnapshot(storage) {
  return parseChunks(await storage.readEntries(key => key.startsWith(CHUNK_KEY_PREFIX)));
}

/** Keeps the team configuration, as JSON text that is split over bounded entries. */
export function createTeamCache({storage, store, api, mediaFiles}) {
  const enqueueTask = createSerialQueue();
  let etag = null;
  let changeCount = 0;
  let chunkCount = 0;
  let openedEventIds = [];

  function getTeamMediaIds(snapshot) {
    const {team, materials} = snapshot ?? {team: {}, materials: []};
    const ids = [team.logoId, team.startImageId, ...materials.map(material => material.mediaId)];
    return ids.filter(Boolean);
  }

  async function storeSnapshot(receivedSnapshot, newEtag) {
    const previousSnapshot = store.getState().team.snapshot;
    const previousMediaIds = getTeamMediaIds(previousSnapshot);
    const memberId = selectMemberId(store.getState());
    const snapshot = keepOmittedEvents(receivedSnapshot, previousSnapshot, memberId);
    const chunks = createChunkEntries(snapshot, chunkCount);
    await storage.writeEntries({...chunks, [ETAG_KEY]: newEtag});
    chunkCount = Object.keys(chunks).length;
    etag = newEtag;
    store.dispatch(snapshotStored(snapshot));

    const mediaIds = getTeamMediaIds(snapshot);
    await mediaFiles.deleteCachedFiles(previousMediaIds.filter(id => !mediaIds.includes(id)));
  }

  function listNeededEventIds() {
    const eventIds = [selectCurrentEventId(store.getState()), ...openedEventIds].filter(Boolean);
    return [...new Set(eventIds)].sort();
  }

  async function refreshTeam() {
    const changeCountAtStart = changeCount;
    const result = await fetchTeam(api, etag, listNeededEventIds());
    // A change that was saved during the request is newer than the request's answer.
    if (result && changeCount === changeCountAtStart) {
      await enqueueTask(() => storeSnapshot(result.snapshot, result.etag));
    }
  }

  /** What was kept of an omitted event can be older than the snapshot's revision. */
  async function loadOmittedEvents() {
    const neededIds = listNeededEventIds();
    const {events} = store.getState().team.snapshot;
    if (events.some(event => isEventOmitted(event) && neededIds.includes(event.id))) {
      await refreshTeam();
    }
  }

  return {
    async loadTeam() {
      const {[ETAG_KEY]: storedEtag, ...chunks} = await storage.readEntries(
        key => key === ETAG_KEY || key.startsWith(CHUNK_KEY_PREFIX),
      );
      chunkCount = Object.keys(chunks).length;
      if (chunkCount > 0) {
        etag = storedEtag;
        store.dispatch(snapshotStored(parseChunks(chunks)));
      }
    },

    refreshTeam,
    loadOmittedEvents,

    /** Keeps a past event's guide and targets up to date while a screen needs them. */
    loadEvent(eventId) {
      const otherIds = openedEventIds.filter(id => id !== eventId);
      openedEventIds = [eventId, ...otherIds].slice(0, MAX_OPENED_EVENT_COUNT);
      return loadOmittedEvents();
    },

    /** Stores the snapshot that a configuration route returned. */
    storeChangedTeam(snapshot) {
      changeCount += 1;
      return enqueueTask(() => storeSnapshot(snapshot, null));
    },
  };
}
