import {selectAttendeeCatalog} from './state/attendeeSelectors';
import {selectCurrentEventId} from './state/teamSelectors';
import {setUpDevices, waitForState} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice, restartDevice} = harness;

const getEventId = (index = 0) => harness.api.state.snapshot.events[index].id;
const setList = (lastNames, eventId = getEventId()) =>
  harness.api.state.setAttendees(
    eventId,
    lastNames.map(lastName => ({lastName})),
  );
const selectCatalog = state => selectAttendeeCatalog(state, selectCurrentEventId(state));
const getLastNames = ({getState}) =>
  selectCatalog(getState())?.attendees.map(({lastName}) => lastName);
const countListRequests = () =>
  harness.api.requests.filter(line => line.endsWith('/attendees')).length;

function listStoredValues({platform}) {
  return [...platform.controls.disk.storages.values()]
    .flatMap(entries => [...entries])
    .filter(([key]) => key.startsWith('attendees:'))
    .map(([, value]) => value);
}

async function synchronizeList({session}) {
  await session.syncNow();
  await session.pullAttendees();
}

async function startDeviceWithList(lastNames) {
  setList(lastNames);
  const device = await startDevice();
  await synchronizeList(device);
  return device;
}

/** Runs `interrupt` once, after the device has received a page and before it stores it. */
function interceptNextPage({session}, interrupt) {
  const {get} = session.api;
  session.api.get = async (url, config) => {
    const response = await get(url, config);
    if (url.endsWith('/attendees')) {
      session.api.get = get;
      await interrupt();
    }
    return response;
  };
}

const failListRequests = () => harness.api.setSwitches({isOffline: true, path: '/events'});

test('requests nothing for an event without a list', async () => {
  await synchronizeList(await startDevice());

  expect(countListRequests()).toBe(0);
});

test('downloads a new list in pages as soon as the snapshot names it', async () => {
  const device = await startDevice();
  harness.api.state.pageSize = 2;
  setList(['A', 'B', 'C']);

  await device.session.syncNow();
  await waitForState(device, selectCatalog);

  expect(getLastNames(device)).toEqual(['A', 'B', 'C']);
});

test('has the list after a restart without network', async () => {
  const device = await startDeviceWithList(['Probe']);
  harness.api.setSwitches({isOffline: true});

  const restartedDevice = await restartDevice(device);
  await waitForState(restartedDevice, selectCatalog);

  expect(getLastNames(restartedDevice)).toEqual(['Probe']);
});

test('has started before it reads the list', async () => {
  const restartedDevice = await restartDevice(await startDeviceWithList(['Probe']));

  expect(selectCatalog(restartedDevice.getState())).toBeNull();
});

test('downloads an unchanged list only once', async () => {
  const device = await startDeviceWithList(['Probe']);

  await synchronizeList(await restartDevice(device));

  expect(countListRequests()).toBe(1);
});

test('stores the list encrypted', async () => {
  const values = listStoredValues(await startDeviceWithList(['Markerlastname']));

  expect(values).not.toEqual([]);
  expect(values.join()).not.toContain('Markerlastname');
});

test('keeps each entry below the 2 MB that Android reads', async () => {
  harness.api.state.pageSize = 1000;

  const device = await startDeviceWithList(Array(300).fill('语'.repeat(4000)));

  expect(getLastNames(device)).toHaveLength(300);
  expect(Math.max(...listStoredValues(device).map(value => value.length))).toBeLessThan(2e6);
});

test('continues an interrupted download after a restart', async () => {
  const device = await startDevice();
  harness.api.state.pageSize = 1;
  setList(['A', 'B']);
  interceptNextPage(device, failListRequests);
  await synchronizeList(device);
  await device.session.close();
  harness.api.setSwitches();
  harness.api.requests = [];

  const restartedDevice = await restartDevice(device);
  await synchronizeList(restartedDevice);

  expect([getLastNames(restartedDevice), countListRequests()]).toEqual([['A', 'B'], 1]);
});

test('mixes no pages of two revisions', async () => {
  const device = await startDevice();
  harness.api.state.pageSize = 1;
  setList(['A', 'B']);
  interceptNextPage(device, () => setList(['C', 'D']));
  await synchronizeList(device);

  await synchronizeList(device);

  expect(getLastNames(device)).toEqual(['C', 'D']);
});

test('keeps the previous list while the next one cannot be downloaded', async () => {
  const device = await startDeviceWithList(['Probe']);
  setList(['Probe', 'Olsen']);
  failListRequests();

  await synchronizeList(device);

  expect(getLastNames(device)).toEqual(['Probe']);
});

test('downloads the list once a full storage has room', async () => {
  const device = await startDevice();
  setList(['Probe']);
  const {setStorageWriteError} = device.platform.controls;
  interceptNextPage(device, () => setStorageWriteError(new Error('Disk full')));
  await synchronizeList(device);
  setStorageWriteError(null);

  await synchronizeList(device);

  expect(getLastNames(device)).toEqual(['Probe']);
});

test('keeps no entry of the revision that held an erased person', async () => {
  const device = await startDeviceWithList(['Probe', 'Olsen']);
  const previousValues = listStoredValues(device);
  setList(['Olsen']);

  await synchronizeList(device);

  expect(getLastNames(device)).toEqual(['Olsen']);
  expect(listStoredValues(device).filter(value => previousValues.includes(value))).toEqual([]);
});

describe('while the changed list cannot be downloaded', () => {
  async function announceErasure(device, erasure) {
    setList(['Olsen']);
    harness.api.state.snapshot.attendeeErasures = [
      {eventId: getEventId(), attendeeIds: [], receivedUntil: null, ...erasure},
    ];
    failListRequests();
    await synchronizeList(device);
  }

  async function startDeviceAndEraseFirstPerson() {
    const device = await startDeviceWithList(['Probe', 'Olsen']);
    await announceErasure(device, {
      attendeeIds: [selectCatalog(device.getState()).attendees[0].id],
    });
    return device;
  }

  test('an erased person leaves the memory', async () => {
    expect(getLastNames(await startDeviceAndEraseFirstPerson())).toEqual(['Olsen']);
  });

  test('an erased person leaves the disk', async () => {
    const device = await startDeviceAndEraseFirstPerson();

    const restartedDevice = await restartDevice(device);
    await waitForState(restartedDevice, selectCatalog);

    expect(getLastNames(restartedDevice)).toEqual(['Olsen']);
  });

  test('a list that was removed before the next import is deleted', async () => {
    const device = await startDeviceWithList(['Probe']);

    await announceErasure(device, {receivedUntil: '2027-03-01T10:00:00.000Z'});

    expect(listStoredValues(device)).toEqual([]);
  });
});

test('deletes a removed list from the disk and the memory', async () => {
  const device = await startDeviceWithList(['Probe']);
  setList([]);

  await synchronizeList(device);

  expect([listStoredValues(device), device.getState().attendees.catalog]).toEqual([[], null]);
});

test('stores no page that arrives after the removal', async () => {
  const device = await startDevice();
  setList(['Probe']);
  interceptNextPage(device, () => {
    setList([]);
    return device.session.syncNow();
  });

  await synchronizeList(device);

  expect(listStoredValues(device)).toEqual([]);
});

test("deletes another event's copy once that list changes", async () => {
  const device = await startDeviceWithList(['Probe', 'Olsen']);
  await device.session.changeEvent(getEventId(1));
  setList(['Olsen']);

  await synchronizeList(device);

  expect(listStoredValues(device)).toEqual([]);
});

test("returns to an event's list without network", async () => {
  setList(['Olsen'], getEventId(1));
  const device = await startDeviceWithList(['Probe']);
  await device.session.changeEvent(getEventId(1));
  await synchronizeList(device);
  harness.api.setSwitches({isOffline: true});

  await device.session.changeEvent(getEventId(0));
  await waitForState(device, selectCatalog);

  expect(getLastNames(device)).toEqual(['Probe']);
});

test('deletes the list with the cache, as a sign-out and a removal from the team do', async () => {
  const device = await startDeviceWithList(['Probe']);
  await device.session.close();

  await device.session.deleteCache({keepsDrafts: true});

  expect(listStoredValues(device)).toEqual([]);
});
