import {fetchFollowUpEventIds} from './api';
import {createNotificationSocket} from './createNotificationSocket';
import {createRecovery} from './recovery/createRecovery';
import {createCoalescedTask} from './scheduling';
import {selectAttendeeLists} from './state/attendeeSelectors';
import {selectFormatMismatchCode, selectIsOnline} from './state/outboxSelectors';
import {backoffSkipped} from './state/outboxSlice';
import {onlineStateChanged, syncFailed, syncSucceeded} from './state/sessionSlice';
import {selectCurrentEventId, selectEventById, selectHasTeam} from './state/teamSelectors';
import {drainOutbox} from './tasks/drainOutbox';
import {pullLeads} from './tasks/pullLeads';
import {pushOperations} from './tasks/pushOperations';
import {uploadFiles} from './tasks/uploadFiles';
import {createMissingFileUploader} from './tasks/uploadMissingFiles';
import {adoptPreviousOutboxes} from './upgrade/adoptPreviousOutboxes';

const POLL_INTERVAL_MS = 10_000;

/** Calls `listener` whenever the result of one of `selectors` changes. Returns the unsubscriber. */
function subscribeToSelectors(store, selectors, listener) {
  const readValues = () => selectors.map(selector => selector(store.getState()));
  let values = readValues();
  return store.subscribe(() => {
    const previousValues = values;
    values = readValues();
    if (values.some((value, index) => value !== previousValues[index])) {
      listener();
    }
  });
}

/**
 * Decides when to push, upload and pull. Each of them runs at most once at a time, and none of
 * them rejects: a request resolves to whether it succeeded, and the store holds the reason.
 */
export function createSyncEngine(context) {
  const {store, platform, tokenStore, outbox, leadCache, teamCache, attendeeCache} = context;
  const uploadMissingFiles = createMissingFileUploader(context);
  const sendCopies = createRecovery(context);
  const runningTasks = new Set();
  const pullRequestersByEventId = new Map();
  let unsubscribers = [];
  let followUpEventIds = [];
  let isRunning = false;
  let pollTimer = null;
  let backoffTimer = null;

  function recordError(error) {
    if (error.isUnreachable && !error.status) {
      store.dispatch(onlineStateChanged(false));
      return false;
    }
    // An error response proves that the connection works.
    if (error.status) {
      store.dispatch(onlineStateChanged(true));
    }
    store.dispatch(syncFailed(error.code ?? 'INTERNAL_ERROR'));
    return false;
  }

  function createRequester(task, prepare = sendCopies) {
    return createCoalescedTask(async () => {
      if (!isRunning) {
        return false;
      }
      const run = prepare()
        .then(task)
        .then(() => true, recordError);
      runningTasks.add(run);
      const isSuccess = await run;
      runningTasks.delete(run);
      scheduleBackoffRetry();
      return isSuccess;
    });
  }

  function recordServerReachable() {
    if (!selectIsOnline(store.getState())) {
      store.dispatch(onlineStateChanged(true));
      retryWithoutBackoff();
    }
    if (pollTimer !== null) {
      socket.ensureConnected();
    }
  }

  // A mismatch can last for days, and each poll would transmit a file only to have it refused.
  const requestUpload = createRequester(async () => {
    if (!selectFormatMismatchCode(store.getState())) {
      await uploadFiles(context);
      await uploadMissingFiles();
    }
  });
  const requestPush = createRequester(() =>
    pushOperations(context, () => {
      recordServerReachable();
      requestUpload();
    }),
  );
  // The stored list loads offline too, so it does not wait for the copies to be sent.
  const requestAttendeeLoad = createRequester(attendeeCache.loadList, () => Promise.resolve());
  const requestAttendeeDownload = createRequester(attendeeCache.downloadList);
  const requestTeamRefresh = createRequester(async () => {
    await teamCache.refreshTeam();
    recordServerReachable();
    requestAttendeeDownload();
    if (await adoptPreviousOutboxes(context)) {
      sendOutbox();
    }
  });

  async function pullAttendees() {
    const results = await Promise.all([requestAttendeeLoad(), requestAttendeeDownload()]);
    return results.every(Boolean);
  }

  function requestPull(eventId) {
    if (!pullRequestersByEventId.has(eventId)) {
      const pullEvent = async () => {
        await pullLeads(context, eventId);
        store.dispatch(syncSucceeded(new Date().toISOString()));
        recordServerReachable();
      };
      pullRequestersByEventId.set(eventId, createRequester(pullEvent));
    }
    return pullRequestersByEventId.get(eventId)();
  }

  /** A restored backup can lack an event that this device has cached. Its pull would always fail. */
  function isExistingEvent(eventId) {
    const state = store.getState();
    return !selectHasTeam(state) || selectEventById(state, eventId) !== null;
  }

  function getCurrentEventIds() {
    return [selectCurrentEventId(store.getState())].filter(Boolean).filter(isExistingEvent);
  }

  /** Includes an event whose first pull is running or has failed. */
  function getKnownEventIds() {
    const eventIds = [...leadCache.getCachedEventIds(), ...pullRequestersByEventId.keys()];
    return [...new Set([...getCurrentEventIds(), ...eventIds.filter(isExistingEvent)])];
  }

  const requestFollowUpEventIds = createRequester(async () => {
    followUpEventIds = await fetchFollowUpEventIds(context.api);
  });

  /** The member can have follow-ups in events that this device has never selected. */
  async function pullFollowUpEvents() {
    const isListed = await requestFollowUpEventIds();
    const newEventIds = followUpEventIds.filter(id => !getKnownEventIds().includes(id));
    return isListed && (await Promise.all(newEventIds.map(requestPull))).every(Boolean);
  }

  function sendOutbox() {
    requestUpload();
    return requestPush();
  }

  function retryWithoutBackoff() {
    store.dispatch(backoffSkipped());
    return sendOutbox();
  }

  function scheduleBackoffRetry() {
    clearTimeout(backoffTimer);
    const now = Date.now();
    const delaysMs = outbox
      .getItems()
      .filter(item => item.status === 'queued' && item.nextAt > now)
      .map(item => item.nextAt - now);
    if (isRunning && delaysMs.length > 0) {
      backoffTimer = setTimeout(sendOutbox, Math.min(...delaysMs));
    }
  }

  function pollServer() {
    sendOutbox();
    requestTeamRefresh();
    getCurrentEventIds().forEach(requestPull);
  }

  /** Retries the outbox and pulls everything. Resolves without waiting for file uploads. */
  async function syncNow() {
    const requests = [
      retryWithoutBackoff(),
      requestTeamRefresh(),
      ...getKnownEventIds().map(requestPull),
      pullFollowUpEvents(),
    ];
    return (await Promise.all(requests)).every(Boolean);
  }

  const socket = createNotificationSocket({
    apiUrl: platform.apiUrl,
    tokenStore,
    handlers: {
      onConnect: syncNow,
      onTeamChanged: requestTeamRefresh,
      onLeadsChanged: eventId =>
        getKnownEventIds().includes(eventId) ? requestPull(eventId) : pullFollowUpEvents(),
    },
  });

  function stopLiveUpdates() {
    clearInterval(pollTimer);
    pollTimer = null;
    socket.disconnect();
  }

  function startLiveUpdates() {
    pollTimer ??= setInterval(pollServer, POLL_INTERVAL_MS);
    syncNow();
  }

  function enterBackground() {
    stopLiveUpdates();
    store.dispatch(backoffSkipped());
    const work = drainOutbox(context, {
      sendItems: () => sendOutbox().then(requestUpload),
      isInBackground: () => isRunning && pollTimer === null,
    });
    platform.lifecycle.keepRunningUntil(work);
  }

  function handleConnectivity(isConnected) {
    if (isConnected) {
      syncNow();
    } else {
      store.dispatch(onlineStateChanged(false));
    }
  }

  return {
    syncNow,
    sendOutbox,
    requestPull,
    pullAttendees,
    requestTeamRefresh,
    requestUpload,

    start() {
      isRunning = true;
      startLiveUpdates();
      pullAttendees();
      unsubscribers = [
        subscribeToSelectors(store, [selectCurrentEventId, selectAttendeeLists], pullAttendees),
        platform.connectivity.subscribe(handleConnectivity),
        platform.lifecycle.subscribe(isForeground =>
          isForeground ? startLiveUpdates() : enterBackground(),
        ),
      ];
    },

    /** Resolves once no task can write to the storage any more. */
    async stop() {
      isRunning = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      stopLiveUpdates();
      clearTimeout(backoffTimer);
      await Promise.all(runningTasks);
    },
  };
}
