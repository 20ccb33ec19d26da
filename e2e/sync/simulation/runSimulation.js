import {randomUUID} from 'node:crypto';
import {createChooser} from '../actions/createChooser';
import {LEAD_WORK_ACTIONS, runRandomActions} from '../actions';
import {createJournal} from '../oracle/createJournal';
import {createDeviceModel} from './createDeviceModel';
import {createServerModel} from './createServerModel';

/** Like `runScenario`, on models of the server and the devices. A seed always gives the same run. */
export async function runSimulation(seed) {
  const server = createServerModel();
  const journal = createJournal();
  const choose = createChooser(-seed);

  function syncInBackground() {
    if (choose([true, false, false, false])) {
      choose(devices).session.syncNow();
    }
  }
  const devices = [true, true, false].map(isAdmin => {
    const actor = {memberId: randomUUID(), isAdmin};
    return createDeviceModel({server, actor, choose, onSave: syncInBackground});
  });

  const {recognizeNextCard} = server;
  const scenario = {devices, journal, eventId: randomUUID(), recognizeNextCard};
  await runRandomActions(scenario, LEAD_WORK_ACTIONS, seed);
  devices.forEach(device => device.drainOutbox());
  while (recognizeNextCard()) {
    // Each call reads one card.
  }
  return {journal, leads: server.listLeads()};
}
