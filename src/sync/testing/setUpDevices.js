import {v4 as createUuid} from 'uuid';
import {startFakeApi} from '../../../dev/fake-api/startFakeApi';
import {createMemoryPlatform} from '../../../dev/testing/createMemoryPlatform';
import {openSession} from '../openSession';
import {selectCurrentLeads, selectLeadById} from '../state/leadSelectors';
import {selectOutboxItems} from '../state/outboxSelectors';
import {storeTokens} from '../tokenStore';

/** Wraps a running session with the actions and queries that the sync tests share. */
function createDevice({session, platform, eventId}) {
  const getState = session.store.getState;
  const saveChange = (op, leadId, payload, options) =>
    session.saveChanges([{op, leadId, payload, ...options}]);
  const createFile = content => ({
    uri: platform.controls.createTemporaryFile(content),
    mimeType: 'image/jpeg',
  });

  return {
    session,
    platform,
    getState,
    saveChange,
    getLead: leadId => selectLeadById(getState(), leadId),
    getLeads: () => selectCurrentLeads(getState()),
    getItems: () => selectOutboxItems(getState()),

    async createLead(fields = {lastName: 'Probe'}, payload = {}) {
      const leadId = createUuid();
      await saveChange('lead.create', leadId, {eventId, fields, ...payload});
      return leadId;
    },
    async scanCard(content = 'card') {
      const [leadId, cardImageId] = [createUuid(), createUuid()];
      const payload = {eventId, fields: {}, cardImageId};
      await saveChange('lead.create', leadId, payload, {file: createFile(content)});
      return {leadId, cardImageId};
    },
    addNote: (leadId, text) => saveChange('note.add', leadId, {noteId: createUuid(), text}),
    async addPhoto(leadId, content = 'photo') {
      const attachmentId = createUuid();
      const file = createFile(content);
      await saveChange('attachment.add', leadId, {attachmentId, kind: 'photo'}, {file});
      return attachmentId;
    },
    /** Sends everything that can be sent, and pulls the result. */
    async synchronize() {
      await session.syncNow();
      await session.waitForUploads();
      await session.pullEvent(eventId);
    },
  };
}

/** Registers the hooks that give each test an empty fake API and close its sessions. */
export function setUpDevices() {
  const sessions = [];
  const harness = {api: null, startDevice, restartDevice};

  async function openDevice(memberId, disk, onSessionEnd = jest.fn()) {
    const platform = createMemoryPlatform({apiUrl: harness.api.apiUrl, disk});
    const eventId = harness.api.state.snapshot.events[0].id;
    await storeTokens(platform.keychain, memberId, harness.api.issueTokens(memberId));
    const session = await openSession({platform, memberId, onSessionEnd});
    sessions.push(session);
    await session.changeEvent(eventId);
    await session.startSync();
    return createDevice({session, platform, eventId});
  }

  /** Signs the team's admin (index 0) or its member (index 1) in, and waits for the first sync. */
  async function startDevice({memberIndex = 0, disk, onSessionEnd} = {}) {
    const memberId = harness.api.state.snapshot.members[memberIndex].id;
    const device = await openDevice(memberId, disk, onSessionEnd);
    await device.synchronize();
    return device;
  }

  /** Keeps only what is on disk, as when the app is killed. */
  async function restartDevice({session, platform}) {
    await session.close();
    return openDevice(session.memberId, platform.controls.disk);
  }

  beforeAll(async () => {
    harness.api = await startFakeApi();
  });
  beforeEach(() => harness.api.reset());
  afterEach(async () => {
    await Promise.all(sessions.splice(0).map(session => session.close()));
    jest.useRealTimers();
    expect(harness.api.contractErrors).toEqual([]);
  });
  afterAll(() => harness.api.stop());

  return harness;
}

/** Resolves once `predicate` holds for the device's store. */
export function waitForState({session}, predicate) {
  return new Promise(resolve => {
    const unsubscribe = session.store.subscribe(checkState);
    function checkState() {
      if (predicate(session.store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/** Fakes the clock and timers, and leaves the event loop's own queues alone for real sockets. */
export function installFakeClock() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
}
