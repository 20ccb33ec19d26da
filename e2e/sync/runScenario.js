import {randomUUID} from 'node:crypto';
import {createTeam, getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {createMemoryDisk, createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {storeTokens} from '../../src/sync/tokenStore';
import {ALL_ACTIONS, runRandomActions} from './actions';
import {createAttendeeCsv} from './attendeeList.mjs';
import {createJournal} from './oracle/createJournal';
import {
  downloadImageNumbers,
  fetchConfiguration,
  recognizeNextCard,
  takeDeliveredMailIds,
  waitForSettledLeads,
} from './serverState';
import {startDevice} from './startDevice';

const {apiUrl} = JSON.parse(process.env.TEST_STACK);

/** Registers two admins and a member. `api` is a client of the first admin, without faults. */
export async function registerTeam() {
  const {admin, addMember} = await createTeam(apiUrl);
  const [secondAdmin, member] = [await addMember(), await addMember()];
  await admin.api.patch(`/members/${secondAdmin.id}`, {role: 'admin'});
  const accounts = [admin, secondAdmin, member].map(({id, tokens}) => ({
    actor: {memberId: id, isAdmin: id !== member.id},
    tokens,
  }));
  return {api: admin.api, accounts};
}

/** Also resets the criteria, which all of the team's events share. */
async function createEvent(api) {
  const today = getRelativeDate(0);
  await api.put('/criteria', {criteria: [{id: randomUUID(), name: 'Fit', weight: 1}]});
  const event = await api.createEvent({name: 'Expo', startDate: today, endDate: today});
  await api.importAttendees(event.id, createAttendeeCsv());
  return event;
}

/** Only the device at `socketIndex` follows each change at once. The others act on older data. */
async function startDevices(accounts, eventId, socketIndex) {
  const devices = [];
  for (const {actor, tokens} of accounts) {
    const disk = createMemoryDisk();
    await storeTokens(createMemoryPlatform({disk}).keychain, actor.memberId, tokens);
    const allowsSockets = devices.length === socketIndex;
    devices.push(await startDevice({apiUrl, actor, eventId, disk, allowsSockets}));
  }
  return devices;
}

async function stopDevices(devices, accounts) {
  for (const [index, device] of devices.entries()) {
    await device.stop();
    accounts[index].tokens.refreshToken = device.session.getRefreshToken();
  }
}

async function readDeviceState(device, eventId) {
  await device.session.pullEvent(eventId);
  return {
    leads: [...device.getLeads(), ...device.getDeletedLeads()],
    items: device.getItems(),
    sessionEndCodes: device.sessionEndCodes,
  };
}

/**
 * Runs random actions in a new event, ends the faults, and returns the final state. The seed fixes
 * the choices, but what they apply to also depends on the timing of the background sync.
 */
export async function runScenario({api, accounts}, seed) {
  const {id: eventId} = await createEvent(api);
  const journal = createJournal();
  const devices = await startDevices(accounts, eventId, seed % accounts.length);
  try {
    await runRandomActions({devices, journal, eventId, recognizeNextCard}, ALL_ACTIONS, seed);
    await Promise.all(devices.map(device => device.drainOutbox()));
    const leads = await waitForSettledLeads(api, eventId);
    const deviceStates = await Promise.all(devices.map(device => readDeviceState(device, eventId)));
    await Promise.all(devices.map(device => device.replayOperations()));
    return {
      journal,
      leads,
      deviceStates,
      leadsAfterReplay: await waitForSettledLeads(api, eventId),
      imageNumbersById: await downloadImageNumbers(api, leads),
      configuration: await fetchConfiguration(api, eventId),
      deliveredMailIds: await takeDeliveredMailIds(),
    };
  } finally {
    await stopDevices(devices, accounts);
  }
}
