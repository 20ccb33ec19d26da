import {v4 as createUuid} from 'uuid';
import {createApiClient} from '../api/createApiClient';
import {createMediaLoader} from './createMediaLoader';
import {createSyncEngine} from './createSyncEngine';
import {archiveCache} from './recovery/archiveCache';
import {createCopyStore} from './recovery/copyStore';
import {updateClockOffset} from './serverClock';
import {createStore} from './state/createStore';
import {preferenceStored, sessionOpened} from './state/sessionSlice';
import {createAttendeeCache} from './storage/attendeeCache';
import {createDraftStore} from './storage/draftStore';
import {createLeadCache} from './storage/leadCache';
import {DEVICE_ID_KEY, openMemberData} from './storage/memberData';
import {createOutbox} from './storage/outbox';
import {createTeamCache} from './storage/teamCache';
import {discardItem, retryItems, saveChanges, saveCorrection} from './tasks/editOutbox';
import {storeServerLeads} from './tasks/deleteLocalData';
import {saveConfiguration} from './tasks/saveConfiguration';
import {uploadFile} from './tasks/uploadFiles';
import {openTokenStore} from './tokenStore';
import {upgradeStorage} from './upgrade/upgradeStorage';

const PREFERENCE_KEY_PREFIX = 'preference:';

async function loadDeviceState(storage) {
  const {[DEVICE_ID_KEY]: storedDeviceId, ...entries} = await storage.readEntries(
    key => key === DEVICE_ID_KEY || key.startsWith(PREFERENCE_KEY_PREFIX),
  );
  const deviceId = storedDeviceId ?? createUuid();
  if (!storedDeviceId) {
    await storage.writeEntries({[DEVICE_ID_KEY]: deviceId});
  }
  const preferences = Object.fromEntries(
    Object.entries(entries).map(([key, value]) => [key.slice(PREFERENCE_KEY_PREFIX.length), value]),
  );
  return {deviceId, preferences};
}

/** Creates the dependencies of the sync tasks, and loads the data of the first screen. */
async function createContext({platform, memberId, memberData, tokenStore, api}) {
  const {storage, version1Storage, mediaFiles} = memberData;
  await upgradeStorage({version1Storage, storage, api});
  await archiveCache(storage);
  const {deviceId, preferences} = await loadDeviceState(storage);
  const store = createStore();
  store.dispatch(sessionOpened({memberId, deviceId, preferences}));

  const dependencies = {platform, tokenStore, api, storage, store, deviceId, mediaFiles};
  const context = {
    ...dependencies,
    loadMedia: createMediaLoader(dependencies),
    outbox: createOutbox(dependencies),
    drafts: createDraftStore(dependencies),
    copies: createCopyStore(dependencies),
    leadCache: createLeadCache(dependencies),
    teamCache: createTeamCache(dependencies),
    attendeeCache: createAttendeeCache(dependencies),
  };
  await Promise.all([
    mediaFiles.deleteTemporaryFiles(),
    context.outbox.loadItems(),
    context.drafts.loadDrafts(),
    context.copies.loadCopies(),
    context.teamCache.loadTeam(),
    context.leadCache.loadNewestLeads(preferences.currentEventId),
  ]);
  return context;
}

/**
 * Opens everything that belongs to one member on this device: store, storage, files and API
 * client. Needs no network, except as `upgradeStorage` states. Returns null when the keychain has
 * no tokens for the member.
 *
 * @param {(code: 'SESSION_EXPIRED' | 'MEMBER_REMOVED' | 'ACCOUNT_DELETED') => void} options.onSessionEnd
 */
export async function openSession({platform, memberId, onSessionEnd}) {
  const tokenStore = await openTokenStore(platform.keychain, memberId);
  if (!tokenStore) {
    return null;
  }
  const abortController = new AbortController();
  const {signal} = abortController;
  const api = createApiClient({apiUrl: platform.apiUrl, tokenStore, onSessionEnd, signal});
  const memberData = await openMemberData(platform, memberId);
  const context = await createContext({platform, memberId, memberData, tokenStore, api});
  const {store, storage, mediaFiles, teamCache, drafts} = context;
  const engine = createSyncEngine(context);
  // The engine refuses requests until it runs, so those of a screen wait for this.
  let syncStart = Promise.resolve();
  const waitForSyncStart = () => Promise.allSettled([syncStart]);

  const withOutboxSend =
    editOutbox =>
    async (...parameters) => {
      await editOutbox(context, ...parameters);
      engine.sendOutbox();
    };

  async function savePreference(name, value) {
    await storage.writeEntries({[`${PREFERENCE_KEY_PREFIX}${name}`]: value});
    store.dispatch(preferenceStored({name, value}));
  }

  api.setServerTimeListener(timing => updateClockOffset({store, savePreference}, timing));

  return {
    memberId,
    store,
    api,
    drafts,
    /** A directory for the session's temporary files. It is emptied on each start. */
    temporaryDirectory: mediaFiles.temporaryDirectory,
    getAccessToken: () => tokenStore.getTokens().accessToken,
    getRefreshToken: () => tokenStore.getTokens().refreshToken,

    saveChanges: withOutboxSend(saveChanges),
    saveCorrection: withOutboxSend(saveCorrection),
    retryItems: withOutboxSend(retryItems),
    discardItem: withOutboxSend(discardItem),
    syncNow: () => waitForSyncStart().then(engine.syncNow),
    pullEvent: eventId => waitForSyncStart().then(() => engine.requestPull(eventId)),
    pullAttendees: () => waitForSyncStart().then(engine.pullAttendees),
    waitForUploads: engine.requestUpload,
    storeLeads: leads => storeServerLeads(context, leads),
    loadMedia: context.loadMedia,
    uploadFile: (file, onProgress) => uploadFile(context, file, onProgress),
    savePreference,

    saveConfiguration: createRequest => saveConfiguration(context, createRequest),
    loadEvent: teamCache.loadEvent,

    /** Takes a request that needs no revision, such as a deletion, and stores the snapshot in its response. */
    async saveTeamChange(request) {
      const {data: snapshot} = await request;
      await teamCache.storeChangedTeam(snapshot);
    },

    async changeEvent(eventId) {
      await savePreference('currentEventId', eventId);
      engine.requestPull(eventId);
      // The snapshot includes a past event's guide and targets only on request.
      engine.requestTeamRefresh();
    },

    /** Loads the remaining leads first, and rejects if the storage cannot be read. */
    startSync() {
      syncStart = context.leadCache.loadRemainingLeads().then(() => {
        if (!signal.aborted) {
          engine.start();
        }
      });
      return syncStart;
    },

    /** Stops all activity and keeps everything stored. */
    async close() {
      abortController.abort();
      context.attendeeCache.close();
      await Promise.all([engine.stop(), waitForSyncStart()]);
      await drafts.close();
    },

    deleteTokens: tokenStore.deleteTokens,
    countUnsentChanges: memberData.countUnsentChanges,
    deleteCache: memberData.deleteCache,
    deleteAllData: memberData.deleteAllData,
    isDataDeleted: memberData.isDataDeleted,
  };
}
