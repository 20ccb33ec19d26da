import {randomUUID} from 'node:crypto';
import {getSurvivorId} from '@fairjot/domain';
import {getAttachedMediaId} from '../../../src/sync/operationRules';
import {applyPendingOperations} from '../../../src/sync/state/pendingOperations';

const FAULTS_AFTER_COMMIT = ['loseResponse', 'serverErrorAfterCommit'];

/**
 * A device with the interface of `startDevice`, without storage, network or timers. It shows what
 * the app would: the confirmed leads with the outbox applied.
 */
export function createDeviceModel({server, actor, choose, onSave}) {
  const sender = {...actor, deviceId: randomUUID()};
  let confirmedLeadsById = {};
  let items = [];
  let uploads = [];
  let faults = [];
  let isOffline = false;
  let shownLeadsById = {};

  function takeFault(path) {
    const index = faults.findIndex(fault => fault.path === path);
    return isOffline ? 'dropRequest' : index !== -1 && faults.splice(index, 1)[0].fault;
  }

  function storeLeads(leads) {
    const entries = leads.map(lead => [lead.id, lead]);
    confirmedLeadsById = {...confirmedLeadsById, ...Object.fromEntries(entries)};
    const pendingLeadsById = applyPendingOperations(
      new Map(Object.entries(confirmedLeadsById)),
      items,
      sender,
    );
    shownLeadsById = {...confirmedLeadsById, ...Object.fromEntries(pendingLeadsById)};
  }

  function pushOutbox() {
    const operations = items.map(item => item.operation);
    const fault = operations.length > 0 && takeFault('/sync');
    if (!fault) {
      items = [];
      storeLeads(server.pushOperations(operations, sender));
    } else if (FAULTS_AFTER_COMMIT.includes(fault)) {
      server.pushOperations(operations, sender);
    }
  }

  function pullEvent() {
    if (!takeFault('/leads')) {
      storeLeads(server.listLeads());
    }
  }

  function syncNow() {
    const [firstTask, secondTask] = choose([
      [pushOutbox, pullEvent],
      [pullEvent, pushOutbox],
    ]);
    firstTask();
    secondTask();
  }

  function saveChanges(changes) {
    for (const {op, leadId, payload = {}, file, ...change} of changes) {
      const version = change.version ?? device.getLead(leadId)?.version ?? 0;
      const createdAt = server.getTimestamp();
      const operation = {id: randomUUID(), op, leadId, version, createdAt, payload};
      items.push({operation});
      if (file) {
        uploads.push({id: getAttachedMediaId(operation), leadId, imageNumber: file.imageNumber});
      }
    }
    storeLeads([]);
    onSave();
  }

  const getShownLead = id => shownLeadsById[id];
  const device = {
    actor,
    session: {saveChanges, syncNow, pullEvent},
    getLead: id => getShownLead(getSurvivorId(getShownLead, id)),
    getLeads: () => Object.values(shownLeadsById).filter(lead => !lead.erased && !lead.deleted),
    getDeletedLeads: () => Object.values(shownLeadsById).filter(lead => lead.deleted),
    createImageFile: imageNumber => ({imageNumber}),
    addFault: fault => faults.push(fault),
    toggleOffline() {
      isOffline = !isOffline;
    },
    restartDuringSync: syncNow,

    synchronize() {
      syncNow();
      if (items.length === 0 && !takeFault('/media')) {
        uploads.forEach(server.storeUpload);
        uploads = [];
      }
    },

    drainOutbox() {
      faults = [];
      isOffline = false;
      device.synchronize();
    },
  };
  return device;
}
