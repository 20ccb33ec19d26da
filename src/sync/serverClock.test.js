import {estimateClockOffset} from './serverClock';
import {setUpDevices} from './testing/setUpDevices';

const HOUR_MS = 60 * 60 * 1000;

const harness = setUpDevices();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a correct clock', 0, {serverTime: 5000, sentAt: 5400, receivedAt: 5600}, 0],
  ['a slow clock', 0, {serverTime: HOUR_MS, sentAt: 0, receivedAt: 1000}, HOUR_MS],
  ['a fast clock', 0, {serverTime: 0, sentAt: HOUR_MS, receivedAt: HOUR_MS + 1000}, -HOUR_MS],
  ['a slow response', HOUR_MS, {serverTime: HOUR_MS, sentAt: 0, receivedAt: 30_000}, HOUR_MS],
  ['a clock that has been set', HOUR_MS, {serverTime: 0, sentAt: 0, receivedAt: 200}, 0],
])('estimates the offset for %s', (_, currentOffset, timing, expectedOffset) => {
  expect(estimateClockOffset(currentOffset, timing)).toBe(expectedOffset);
});

test("dates an offline change by the server's clock, also after a restart", async () => {
  const serverTime = Date.now();
  // The fake API's Date header does not come from Date.now.
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() - 3 * HOUR_MS);
  const firstLaunch = await harness.startDevice();
  harness.api.setSwitches({isOffline: true});
  const device = await harness.restartDevice(firstLaunch);

  const leadId = await device.createLead();

  expect(Date.parse(device.getLead(leadId).createdAt)).toBeGreaterThan(serverTime - HOUR_MS);
});
