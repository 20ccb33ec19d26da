import {v4 as createUuid} from 'uuid';
import {selectUnrecoveredLeadIds} from '..';
import {openMemberData} from '../storage/memberData';
import {setUpDevices} from '../testing/setUpDevices';
import {archiveCache, isCopyKey, recordServerRestoreId} from './archiveCache';

const harness = setUpDevices();
let device, memberData, leadId, cardImageId;

beforeEach(async () => {
  device = await harness.startDevice();
  ({leadId, cardImageId} = await device.scanCard());
  await device.synchronize();
  await device.session.drafts.saveDraft({
    form: 'contact',
    targetId: leadId,
    version: 2,
    values: {},
  });
  await device.session.close();
  harness.api.setSwitches({isOffline: true});
  memberData = await openMemberData(device.platform, device.session.memberId);
  await recordServerRestoreId(memberData.storage, createUuid());
});

async function listCopiedLeads() {
  const entries = await memberData.storage.readEntries(isCopyKey);
  return Object.values(entries).flatMap(entry => entry.leads ?? []);
}

test('keeps the copies at their versions when a killed run is repeated', async () => {
  const {storage} = memberData;
  const writeEntries = jest.fn().mockImplementationOnce(storage.writeEntries);
  await archiveCache({...storage, writeEntries});

  await archiveCache(storage);

  expect(await listCopiedLeads()).toMatchObject([{id: leadId, version: 2}]);
});

test('makes a draft claim no version of the lost history', async () => {
  const {session} = await harness.restartDevice(device);

  expect(session.drafts.listDrafts()).toMatchObject([{version: 0}]);
});

test('shows the lead while the server has not taken it back', async () => {
  const restartedDevice = await harness.restartDevice(device);

  expect([
    restartedDevice.getLeads().map(({id}) => id),
    [...selectUnrecoveredLeadIds(restartedDevice.getState())],
  ]).toEqual([[leadId], [leadId]]);
});

describe('deleting the cache', () => {
  test('keeps the copies', async () => {
    await memberData.deleteCache();

    expect(await listCopiedLeads()).toHaveLength(1);
  });

  test("keeps the copies' files, and no others", async () => {
    const {mediaFiles} = memberData;
    const files = [cardImageId, createUuid()].map(id => ({id, kind: 'card'}));
    await mediaFiles.cacheFile(files[1], device.platform.controls.createTemporaryFile('other'));

    await memberData.deleteCache();

    expect(await Promise.all(files.map(mediaFiles.getCachedUri))).toEqual([
      expect.any(String),
      null,
    ]);
  });
});
