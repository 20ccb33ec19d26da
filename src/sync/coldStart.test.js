import {createLead} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {openSession} from './openSession';
import {
  selectAreLeadsLoading,
  selectCurrentLeads,
  selectIsEventPulled,
  selectLeadById,
} from './state/leadSelectors';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const LEAD_COUNT = 300;
const FIRST_CAPTURE_TIME = Date.parse('2026-04-20T08:00:00Z');
const listIds = leads => leads.map(lead => lead.id);

/** `getMinute` maps the order of the server's writes to the capture time. */
async function startFilledDevice(getMinute = index => index) {
  const {snapshot, writeLead} = harness.api.state;
  const [eventId, ownerId] = [snapshot.events[0].id, snapshot.members[0].id];
  for (let index = 0; index < LEAD_COUNT; index++) {
    const createdAt = new Date(FIRST_CAPTURE_TIME + getMinute(index) * 60_000).toISOString();
    writeLead({...createLead({id: createUuid(), eventId, ownerId, createdAt}), lastName: 'Probe'});
  }
  return harness.startDevice();
}

/** Restarts the app, and stops before `startSync`. */
async function reopenSession(device) {
  await device.session.close();
  const {apiUrl} = harness.api;
  const platform = createMemoryPlatform({apiUrl, disk: device.platform.controls.disk});
  const session = await openSession({platform, memberId: device.session.memberId});
  return {session, platform, getState: session.store.getState};
}

test('decrypts one page for the first screen', async () => {
  const {getState} = await reopenSession(await startFilledDevice());

  expect(selectCurrentLeads(getState())).toHaveLength(50);
});

test.each([
  ['last', index => index],
  ['first', index => -index],
  ['spread over all pages', index => (index * 37) % LEAD_COUNT],
])('starts with the newest leads when they were written %s', async (_order, getMinute) => {
  const device = await startFilledDevice(getMinute);

  const {getState} = await reopenSession(device);

  expect(listIds(selectCurrentLeads(getState()).slice(0, 20))).toEqual(
    listIds(device.getLeads().slice(0, 20)),
  );
});

test('does not report the event as complete before the rest is loaded', async () => {
  const {getState} = await reopenSession(await startFilledDevice());
  const eventId = harness.api.state.snapshot.events[0].id;

  expect(selectAreLeadsLoading(getState())).toBe(true);
  expect(selectIsEventPulled(getState(), eventId)).toBe(false);
});

test('has every lead once the sync starts', async () => {
  const device = await startFilledDevice();
  harness.api.setSwitches({isOffline: true});

  const restartedDevice = await harness.restartDevice(device);

  expect(restartedDevice.getLeads()).toHaveLength(LEAD_COUNT);
  expect(selectAreLeadsLoading(restartedDevice.getState())).toBe(false);
});

test('does not replace an unloaded lead with an older version', async () => {
  const device = await startFilledDevice();
  const oldestLead = device.getLeads().at(-1);
  const {session, getState} = await reopenSession(device);

  await session.storeLeads([{...oldestLead, lastName: 'Stale', version: oldestLead.version - 1}]);

  expect(selectLeadById(getState(), oldestLead.id).lastName).toBe('Probe');
});

test('applies an unsent change to a lead that loads later', async () => {
  const device = await startFilledDevice();
  const leadId = device.getLeads().at(-1).id;
  harness.api.setSwitches({isOffline: true});
  await device.addNote(leadId, 'Wants a quote');
  const {session, getState} = await reopenSession(device);
  expect(selectLeadById(getState(), leadId)).toBeNull();

  await session.storeLeads([]);

  expect(selectLeadById(getState(), leadId).notes).toMatchObject([{text: 'Wants a quote'}]);
});

test('runs a refresh that is requested while the rest loads', async () => {
  const {session} = await reopenSession(await startFilledDevice());

  session.startSync();
  const isSynced = await session.syncNow();
  await session.close();

  expect(isSynced).toBe(true);
});

test('does not start the sync when a page cannot be read', async () => {
  const {session, platform} = await reopenSession(await startFilledDevice());
  jest.spyOn(platform.cipher, 'decryptText').mockRejectedValue(new Error('Unreadable'));

  await expect(session.startSync()).rejects.toThrow('Unreadable');
});
