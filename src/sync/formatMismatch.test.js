import {selectFormatMismatchCode, selectIsOnline} from '.';
import {INITIAL_RETRY_STATE} from './retryPolicy';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();

describe.each([
  ['a newer server', {code: 'APP_OUTDATED', message: 'formatVersion is 2'}, 'APP_OUTDATED'],
  ['an older server', {code: 'SERVER_OUTDATED', message: 'formatVersion is 2'}, 'SERVER_OUTDATED'],
  [
    'a server of format version 1',
    {
      code: 'VALIDATION_FAILED',
      message: "/query/formatVersion Unknown query parameter 'formatVersion'",
      field: 'formatVersion',
    },
    'SERVER_OUTDATED',
  ],
])('with %s', (_description, formatError, expectedCode) => {
  let device;

  /** Leaves an upload whose operation is confirmed, and a new lead. */
  beforeEach(async () => {
    device = await harness.startDevice();
    harness.api.setSwitches({formatError, path: '/media'});
    await device.scanCard();
    await device.synchronize();
    harness.api.setSwitches({formatError});
    await device.createLead();
    await device.synchronize();
  });

  test('reports which side needs the update', () => {
    expect(selectFormatMismatchCode(device.getState())).toBe(expectedCode);
  });

  test('counts no attempt against the outbox', () => {
    expect(device.getItems()).toMatchObject([INITIAL_RETRY_STATE, INITIAL_RETRY_STATE]);
  });

  test('transmits no file', async () => {
    harness.api.requests = [];

    await device.synchronize();

    expect(harness.api.requests).not.toContain('POST /media');
  });

  test('is online again after an outage', async () => {
    harness.api.setSwitches({isOffline: true});
    await device.synchronize();
    harness.api.setSwitches({formatError});

    await device.synchronize();

    expect(selectIsOnline(device.getState())).toBe(true);
  });

  test('sends everything once the versions match', async () => {
    harness.api.setSwitches();

    await device.synchronize();

    expect([device.getItems(), selectFormatMismatchCode(device.getState())]).toEqual([[], null]);
  });
});
