import {createMergeChange, createTombstone} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice, restartDevice} = harness;

const listFilePaths = device => device.platform.controls.listFilePaths();

function eraseOnServer(leadId) {
  const {leadsById, writeLead} = harness.api.state;
  writeLead(createTombstone(leadsById.get(leadId)));
}

function mergeOnServer(survivorId, sourceId) {
  const {leadsById, applyItem} = harness.api.state;
  const [survivor, source] = [leadsById.get(survivorId), leadsById.get(sourceId)];
  const {createdAt} = source;
  applyItem(
    {...createMergeChange(survivor, source, []), id: createUuid(), createdAt},
    {memberId: source.ownerId, deviceId: createUuid(), timestamp: createdAt},
  );
}

async function createDuplicates(device) {
  const survivorId = await device.createLead();
  const {leadId: sourceId} = await device.scanCard();
  await device.synchronize();
  return {survivorId, sourceId};
}

/** Loads a colleague's card, and runs `interruptDownload` before the file reaches the disk. */
async function downloadCard(interruptDownload) {
  const [colleague, device] = [await startDevice(), await startDevice({memberIndex: 1})];
  const {leadId, cardImageId} = await colleague.scanCard();
  await colleague.synchronize();
  await device.synchronize();
  const {downloadFile} = device.platform.files;
  device.platform.files.downloadFile = async (...parameters) => {
    await interruptDownload(device, leadId);
    await downloadFile(...parameters);
  };
  const error = await device.session
    .loadMedia({id: cardImageId, kind: 'card'})
    .catch(reason => reason);
  return {device, error};
}

test('keeps the cached card of a merged-away lead for its survivor', async () => {
  const device = await startDevice();
  const {survivorId, sourceId} = await createDuplicates(device);
  mergeOnServer(survivorId, sourceId);
  await device.synchronize();
  expect(listFilePaths(device)).toHaveLength(1);
});

test('deletes the card of a lead that was merged and erased between two pulls', async () => {
  const device = await startDevice();
  const {survivorId, sourceId} = await createDuplicates(device);
  mergeOnServer(survivorId, sourceId);
  eraseOnServer(survivorId);
  await device.synchronize();
  expect(listFilePaths(device)).toEqual([]);
});

test('removes a failed change to a merged-away lead when its survivor is erased', async () => {
  const device = await startDevice();
  const {survivorId, sourceId} = await createDuplicates(device);
  harness.api.setSwitches({errorStatus: 400, path: '/sync'});
  await device.addNote(sourceId, 'Wants a quote');
  await device.synchronize();

  mergeOnServer(survivorId, sourceId);
  eraseOnServer(survivorId);
  await device.synchronize();

  expect(device.getItems()).toEqual([]);
});

test('erases a lead of an event that the device has sent to but never pulled', async () => {
  const device = await startDevice();
  const eventId = harness.api.state.snapshot.events[1].id;
  const leadId = await device.createLead({lastName: 'Probe'}, {eventId});
  await device.session.syncNow();

  eraseOnServer(leadId);
  await device.synchronize();

  expect(device.getLead(leadId)).toBeNull();
});

test('keeps no copy of an upload whose lead was erased while signed out', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true, path: '/media'});
  const {leadId} = await device.scanCard();
  await device.synchronize();
  await device.session.close();
  await device.session.deleteCache();
  eraseOnServer(leadId);
  harness.api.setSwitches({isOffline: true, path: '/leads'});

  await (await restartDevice(device)).synchronize();

  expect(listFilePaths(device)).toEqual([]);
});

test('deletes the files of an erased lead when the first attempt is interrupted', async () => {
  const device = await startDevice();
  const {leadId} = await device.scanCard();
  await device.synchronize();
  eraseOnServer(leadId);
  jest.spyOn(device.platform.files, 'deleteDirectory').mockRejectedValue(new Error('killed'));
  await device.synchronize();

  await (await restartDevice(device)).synchronize();

  expect(listFilePaths(device)).toEqual([]);
});

test('keeps no download that finishes after its lead was erased', async () => {
  const {device} = await downloadCard(async ({session}, leadId) => {
    eraseOnServer(leadId);
    await session.syncNow();
  });
  expect(listFilePaths(device)).toEqual([]);
});

test('reports a download as not found when its lead was erased meanwhile', async () => {
  const {error} = await downloadCard(async ({session}, leadId) => {
    eraseOnServer(leadId);
    await session.syncNow();
  });
  expect(error.code).toBe('NOT_FOUND');
});

test('keeps no download that finishes after the cache was deleted', async () => {
  const {device} = await downloadCard(async ({session}) => {
    await session.close();
    await session.deleteCache();
  });
  expect(listFilePaths(device)).toEqual([]);
});

test('deletes a queued file that a kill left without an outbox item', async () => {
  const device = await startDevice();
  const path = `members/${device.session.memberId}/queued/${createUuid()}.jpg`;
  await device.platform.files.importFile(device.platform.controls.createTemporaryFile(), path);
  expect(listFilePaths(await restartDevice(device))).toEqual([]);
});
