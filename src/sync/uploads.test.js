import {createTombstone} from '@fairjot/domain';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice, restartDevice} = harness;

const getUploadedIds = () => [...harness.api.state.filesById.keys()];

test('uploads a card before an older photo', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const photoId = await device.addPhoto(await device.createLead());
  const {cardImageId} = await device.scanCard();
  await device.synchronize();
  harness.api.setSwitches();

  await device.synchronize();

  expect(getUploadedIds()).toEqual([cardImageId, photoId]);
});

test('does not upload a file before its lead is confirmed', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true, path: '/sync'});
  await device.scanCard();
  await device.synchronize();
  expect(harness.api.requests).not.toContain('POST /media');
});

test('sends the lead and the files queued after a refused file', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.addPhoto(leadId, '');
  const photoId = await device.addPhoto(leadId);
  await device.synchronize();
  expect([getUploadedIds(), device.getItems()]).toMatchObject([
    [photoId],
    [{status: 'failed', errorCode: 'FILE_CORRUPT'}],
  ]);
});

test('removes a discarded card from its lead', async () => {
  const device = await startDevice();
  const {leadId, cardImageId} = await device.scanCard('');
  await device.synchronize();

  await device.session.discardItem(cardImageId);
  await device.synchronize();

  expect(harness.api.state.leadsById.get(leadId)).toMatchObject({
    cardImageId: null,
    ocrStatus: 'none',
  });
});

test('uploads a queued file after a restart', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true, path: '/media'});
  const {cardImageId} = await device.scanCard('card bytes');
  await device.synchronize();
  const restartedDevice = await restartDevice(device);
  harness.api.setSwitches();

  await restartedDevice.synchronize();

  expect(String(harness.api.state.filesById.get(cardImageId).buffer)).toBe('card bytes');
});

test('uploads the card of a scan that was discarded offline, so that it can be restored', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const {leadId, cardImageId} = await device.scanCard();
  await device.saveChange('lead.discard', leadId);
  harness.api.setSwitches();

  await device.synchronize();

  expect(getUploadedIds()).toEqual([cardImageId]);
});

test('opens a downloaded file again while offline', async () => {
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  const {cardImageId: id} = await device.scanCard('card bytes');
  await device.synchronize();
  await colleague.session.loadMedia({id, kind: 'card'});
  harness.api.setSwitches({isOffline: true});

  const uri = await colleague.session.loadMedia({id, kind: 'card'});

  expect(await colleague.platform.controls.disk.blobs.get(uri).text()).toBe('card bytes');
});

test('requests the URLs of many thumbnails in one request', async () => {
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  const leadId = await device.createLead();
  const ids = await Promise.all([1, 2, 3].map(() => device.addPhoto(leadId)));
  await device.synchronize();

  await Promise.all(
    ids.map(id => colleague.session.loadMedia({id, kind: 'photo', variant: 'thumbnail'})),
  );

  expect(harness.api.requests.filter(request => request === 'POST /media/urls')).toHaveLength(1);
});

test('deletes the cached files of an erased lead', async () => {
  const device = await startDevice();
  const {leadId} = await device.scanCard();
  await device.synchronize();

  harness.api.state.writeLead(createTombstone(harness.api.state.leadsById.get(leadId)));
  await device.synchronize();

  expect(device.platform.controls.listFilePaths()).toEqual([]);
});

// React Native on Android reports a request that exceeds its timeout as a network error.
test('sends the files queued after one whose connection always fails', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  const {droppedUploadIds} = harness.api.state;
  harness.api.setSwitches({isOffline: true});
  droppedUploadIds.add(await device.addPhoto(leadId));
  const photoId = await device.addPhoto(leadId);
  harness.api.setSwitches();

  await device.synchronize();
  await device.synchronize();

  expect(getUploadedIds()).toEqual([photoId]);
});

test('increases the timeout of an upload after a connection failure', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  const post = jest.spyOn(device.session.api, 'post');
  harness.api.setSwitches({isOffline: true, path: '/media'});
  await device.addPhoto(leadId);

  await device.synchronize();
  await device.synchronize();

  const timeouts = post.mock.calls.filter(([url]) => url === '/media').map(call => call[2].timeout);
  expect([...new Set(timeouts)].slice(0, 2)).toEqual([180_000, 360_000]);
});
