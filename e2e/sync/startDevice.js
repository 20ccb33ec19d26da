import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {
  selectCurrentLeads,
  selectDeletedEventLeads,
  selectLeadById,
  selectOutboxItems,
} from '../../src/sync';
import {openSession} from '../../src/sync/openSession';
import {createImage} from './images.mjs';
import {startFaultProxy} from './startFaultProxy';

function copyDisk({secrets, storages, blobs}) {
  const storageCopies = Array.from(storages, ([name, entries]) => [name, new Map(entries)]);
  return {secrets: new Map(secrets), storages: new Map(storageCopies), blobs: new Map(blobs)};
}

function observeStorageWrites(platform, onWrite) {
  const openStorage = name => {
    const storage = platform.openStorage(name);
    const observeMethod = method => argument => storage[method](argument).then(onWrite);
    return {...storage, setMany: observeMethod('setMany'), removeMany: observeMethod('removeMany')};
  };
  return {...platform, openStorage};
}

/** Runs the app's own sync code for one member, on `disk` and behind a fault proxy. */
export async function startDevice({apiUrl, actor, eventId, disk, allowsSockets}) {
  const proxy = await startFaultProxy(apiUrl, {allowsSockets});
  const savedOperationsById = new Map();
  let onStorageWrite = () => {};

  async function launchApp(launchDisk) {
    const memoryPlatform = createMemoryPlatform({apiUrl: proxy.apiUrl, disk: launchDisk});
    device.platform = observeStorageWrites(memoryPlatform, () => onStorageWrite());
    device.session = await openSession({
      platform: device.platform,
      memberId: actor.memberId,
      onSessionEnd: code => device.sessionEndCodes.push(code),
    });
    device.session.store.subscribe(() => {
      const items = device.getItems().filter(item => item.operation);
      items.forEach(item => savedOperationsById.set(item.id, item.operation));
    });
    await device.session.changeEvent(eventId);
    await device.session.startSync();
  }

  const device = {
    sessionEndCodes: [],
    actor,
    getState: () => device.session.store.getState(),
    getLead: leadId => selectLeadById(device.getState(), leadId),
    getLeads: () => selectCurrentLeads(device.getState()),
    getDeletedLeads: () => selectDeletedEventLeads(device.getState(), eventId),
    getItems: () => selectOutboxItems(device.getState()),

    async createImageFile(number) {
      const uri = device.platform.controls.createTemporaryFile(await createImage(number));
      return {uri, mimeType: 'image/png'};
    },

    addFault: fault => proxy.faults.push(fault),

    toggleOffline() {
      proxy.isOffline = !proxy.isOffline;
      device.platform.controls.setConnected(!proxy.isOffline);
    },

    /** Resolves once the device has also tried its uploads. */
    async synchronize() {
      await device.session.syncNow();
      await device.session.waitForUploads();
    },

    /** Kills the app during a sync, after `writeCount` storage writes, and launches it again. */
    async restartDuringSync(writeCount) {
      const {session, platform} = device;
      const diskAtKill = await new Promise(resolve => {
        const killApp = () => {
          resolve(copyDisk(platform.controls.disk));
          session.close();
        };
        let remainingCount = writeCount;
        onStorageWrite = () => --remainingCount === 0 && killApp();
        session.syncNow().then(killApp);
      });
      onStorageWrite = () => {};
      await session.close();
      await launchApp(diskAtKill);
    },

    /** Turns all faults off and sends everything, including what has been marked as failed. */
    async drainOutbox() {
      Object.assign(proxy, {faults: [], isOffline: false});
      for (let round = 0; round < 5 && device.getItems().length > 0; round++) {
        await device.session.retryItems(device.getItems().map(item => item.id));
        await device.synchronize();
      }
    },

    /** Delivers every operation once more, as requests that the network had held back. */
    replayOperations() {
      const {api, store} = device.session;
      const {deviceId} = store.getState().session;
      return api.post('/sync', {deviceId, items: [...savedOperationsById.values()]});
    },

    async stop() {
      await device.session.close();
      await proxy.stop();
    },
  };
  await launchApp(disk);
  return device;
}
