import {fetchTeam} from '../api';
import {createSerialQueue} from '../scheduling';
import {snapshotStored} from '../state/teamSlice';

const TEAM_KEY_PREFIX = 'team:';
const ETAG_KEY = 'teamEtag';

/** Keeps the team configuration, with one entry per part so that no entry grows too large. */
export function createTeamCache({storage, store, api, mediaFiles}) {
  const enqueueTask = createSerialQueue();
  let etag = null;
  let changeCount = 0;

  function getTeamMediaIds(snapshot) {
    const {team, materials} = snapshot ?? {team: {}, materials: []};
    const ids = [team.logoId, team.startImageId, ...materials.map(material => material.mediaId)];
    return ids.filter(Boolean);
  }

  async function storeSnapshot(snapshot, newEtag) {
    const previousMediaIds = getTeamMediaIds(store.getState().team.snapshot);
    const parts = Object.entries(snapshot).map(([name, part]) => [TEAM_KEY_PREFIX + name, part]);
    await storage.writeEntries({...Object.fromEntries(parts), [ETAG_KEY]: newEtag});
    etag = newEtag;
    store.dispatch(snapshotStored(snapshot));

    const mediaIds = getTeamMediaIds(snapshot);
    await mediaFiles.deleteCachedFiles(previousMediaIds.filter(id => !mediaIds.includes(id)));
  }

  return {
    async loadTeam() {
      const {[ETAG_KEY]: storedEtag, ...partEntries} = await storage.readEntries(
        key => key === ETAG_KEY || key.startsWith(TEAM_KEY_PREFIX),
      );
      const parts = Object.entries(partEntries).map(([key, part]) => [
        key.slice(TEAM_KEY_PREFIX.length),
        part,
      ]);
      if (parts.length > 0) {
        etag = storedEtag;
        store.dispatch(snapshotStored(Object.fromEntries(parts)));
      }
    },

    async refreshTeam() {
      const changeCountAtStart = changeCount;
      const result = await fetchTeam(api, etag);
      // A change that was saved during the request is newer than the request's answer.
      if (result && changeCount === changeCountAtStart) {
        await enqueueTask(() => storeSnapshot(result.snapshot, result.etag));
      }
    },

    /** Stores the snapshot that a configuration route answered with. */
    storeChangedTeam(snapshot) {
      changeCount += 1;
      return enqueueTask(() => storeSnapshot(snapshot, null));
    },
  };
}
