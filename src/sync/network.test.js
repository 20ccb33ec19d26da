import {selectLeadById, selectLeadSyncState} from './state/leadSelectors';
import {selectIsOnline, selectOutboxItems} from './state/outboxSelectors';
import {installFakeClock, setUpDevices, waitForState} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice} = harness;

const countRequests = request => harness.api.requests.filter(other => other === request).length;
const waitUntilSent = device =>
  waitForState(device, state => selectOutboxItems(state).length === 0);

test('shows a lead as local while offline', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leadId = await device.createLead();
  await device.synchronize();
  expect(selectLeadSyncState(device.getState(), device.getLead(leadId))).toBe('local');
});

test('does not wait for a slow server to save', async () => {
  const device = await startDevice();
  harness.api.setSwitches({delayMs: 1000});
  const leadId = await device.createLead();
  expect([device.getLead(leadId).lastName, harness.api.state.leadsById.size]).toEqual(['Probe', 0]);
});

test.each([
  ['the network returns', controls => controls.setConnected(true)],
  ['the app returns to the foreground', controls => controls.setForeground(true)],
])('sends without backoff when %s', async (name, triggerEvent) => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({errorStatus: 500});
  const leadId = await device.createLead();
  await device.synchronize();
  harness.api.setSwitches();

  triggerEvent(device.platform.controls);
  await waitUntilSent(device);

  expect(harness.api.state.leadsById.has(leadId)).toBe(true);
});

test.each([
  ['Sync now', () => {}],
  ['reconnecting', controls => controls.setConnected(true)],
  ['returning to the app', controls => controls.setForeground(true)],
  ['going to the background', controls => controls.setForeground(false)],
])('does not count the server errors after %s', async (name, triggerEvent) => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({errorStatus: 500});
  await device.createLead();

  for (let retryCount = 0; retryCount < 12; retryCount++) {
    triggerEvent(device.platform.controls);
    await device.session.syncNow();
  }

  expect(device.getItems()).toMatchObject([{status: 'queued', failureCount: 1}]);
});

test.each([
  ['INTERNAL_ERROR', {errorStatus: 500}],
  ['SERVER_UNAVAILABLE', {isBadGateway: true}],
])('reports %s, and is no longer offline', async (syncErrorCode, switches) => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  await device.synchronize();

  harness.api.setSwitches(switches);
  await device.synchronize();

  expect(device.getState().session).toMatchObject({isOnline: true, syncErrorCode});
});

test('keeps the app running in the background until the outbox is sent', async () => {
  const device = await startDevice();
  harness.api.setSwitches({errorStatus: 500});
  await device.createLead();
  await device.synchronize();
  harness.api.setSwitches();

  device.platform.controls.setForeground(false);
  await device.platform.controls.waitForBackgroundWork();

  expect(selectOutboxItems(device.getState())).toEqual([]);
});

test('tries again in the background when the first request does not get through', async () => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leadId = await device.createLead();
  device.platform.controls.setForeground(false);
  await device.synchronize();
  harness.api.setSwitches();

  jest.advanceTimersByTime(5_000);
  await waitUntilSent(device);

  expect(harness.api.state.leadsById.has(leadId)).toBe(true);
});

test('retries 5 s after a server error', async () => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({errorStatus: 500, path: '/sync'});
  await device.createLead();
  await waitForState(device, state => state.session.syncErrorCode !== null);
  await device.session.waitForUploads();
  harness.api.setSwitches();

  jest.advanceTimersByTime(5_000);
  await waitUntilSent(device);

  expect(countRequests('POST /sync')).toBe(2);
});

test('receives a colleague’s lead by the 10 s poll when no notification arrives', async () => {
  installFakeClock();
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  const leadId = await colleague.createLead();
  await colleague.synchronize();

  jest.advanceTimersByTime(10_000);
  await waitForState(device, state => selectLeadById(state, leadId) !== null);

  expect(device.getLead(leadId).ownerId).toBe(colleague.session.memberId);
});

test('treats a captive portal’s login page as being offline', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isCaptivePortal: true});
  await device.createLead();
  await device.synchronize();
  expect([selectIsOnline(device.getState()), device.getItems()]).toMatchObject([
    false,
    [{status: 'queued', failureCount: 0}],
  ]);
});

test('duplicates nothing when a response is lost', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isLosingResponses: true});
  const leadId = await device.createLead();
  await device.addNote(leadId, 'Wants a quote');
  await device.synchronize();
  harness.api.setSwitches();

  await device.synchronize();

  expect(device.getLeads()).toMatchObject([{id: leadId, notes: [{text: 'Wants a quote'}]}]);
});

test('refreshes once when four requests get 401 together', async () => {
  const {session} = await startDevice();
  harness.api.expireAccessTokens();
  await Promise.all([1, 2, 3, 4].map(() => session.api.get('/team')));
  expect(countRequests('POST /auth/refresh')).toBe(1);
});

test('recovers from a lost refresh response', async () => {
  const device = await startDevice();
  harness.api.expireAccessTokens();
  harness.api.setSwitches({isLosingResponses: true, path: '/auth/refresh'});
  await device.session.syncNow();
  harness.api.setSwitches();
  expect(await device.session.syncNow()).toBe(true);
});

test('keeps the outbox when the session has expired', async () => {
  const onSessionEnd = jest.fn();
  const device = await startDevice({onSessionEnd});
  harness.api.setSwitches({errorStatus: 401});
  await device.createLead();
  await device.synchronize();
  expect([onSessionEnd.mock.calls[0], device.getItems()]).toMatchObject([
    ['SESSION_EXPIRED'],
    [{status: 'queued'}],
  ]);
});

test('delivers a lead that was captured before a colleague’s last pull', async () => {
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  harness.api.setSwitches({isOffline: true, path: '/sync'});
  const leadId = await device.createLead();
  await colleague.synchronize();
  harness.api.setSwitches();

  await device.synchronize();
  await colleague.synchronize();

  expect(colleague.getLead(leadId)).not.toBeNull();
});

test('keeps the order of changes when the clock is set back a day', async () => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leadId = await device.createLead();
  await device.saveChange('lead.update', leadId, {fields: {city: 'Bonn'}});
  jest.setSystemTime(Date.now() - 24 * 60 * 60 * 1000);
  await device.saveChange('lead.update', leadId, {fields: {city: 'Köln'}});
  harness.api.setSwitches();

  await device.synchronize();

  expect(harness.api.state.leadsById.get(leadId).city).toBe('Köln');
});
