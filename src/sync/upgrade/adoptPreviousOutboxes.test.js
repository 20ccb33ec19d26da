import {selectOutboxItems} from '..';
import recording from '../../../dev/fixtures/format-1/recording.json';
import {restoreDisk} from '../../../dev/fixtures/format-1/restoreDisk';
import {createMemoryPlatform} from '../../../dev/testing/createMemoryPlatform';
import {openSession} from '../openSession';
import {openMemberData} from '../storage/memberData';
import {setUpDevices} from '../testing/setUpDevices';
import {storeTokens} from '../tokenStore';

const harness = setUpDevices();
let platform;
let session;

/** Syncs as a member who has `previousIds`, while nothing can be pushed or uploaded. */
async function syncAsMember(previousIds) {
  const [member] = harness.api.state.snapshot.members;
  member.previousIds = previousIds;
  await storeTokens(platform.keychain, member.id, harness.api.issueTokens(member.id));
  session = await openSession({platform, memberId: member.id, onSessionEnd: jest.fn()});
  await session.startSync();
  await session.syncNow();
  return selectOutboxItems(session.store.getState());
}

async function countUnsentChanges(memberId) {
  return (await openMemberData(platform, memberId)).countUnsentChanges();
}

beforeEach(() => {
  platform = createMemoryPlatform({apiUrl: harness.api.apiUrl, disk: restoreDisk()});
  harness.api.setSwitches({isOffline: true, path: '/sync'});
});
afterEach(() => session.close());

test('moves the unsent work of a previous member id to the session', async () => {
  const unsentCount = await countUnsentChanges(recording.signedOutMemberId);

  await syncAsMember([recording.signedOutMemberId]);

  expect(unsentCount).toBeGreaterThan(0);
  expect(await session.countUnsentChanges()).toBe(unsentCount);
});

test('leaves no unsent work under the previous member id', async () => {
  await syncAsMember([recording.signedOutMemberId]);

  expect(await countUnsentChanges(recording.signedOutMemberId)).toBe(0);
});

test('moves the unsent files too', async () => {
  const items = await syncAsMember([recording.memberId]);

  const {mediaFiles} = await openMemberData(platform, session.memberId);
  const uploads = items.map(item => item.upload).filter(Boolean);
  const uris = await Promise.all(uploads.map(mediaFiles.getQueuedUri));
  expect(uris.length).toBeGreaterThan(0);
  expect(uris).not.toContain(null);
});

test("leaves another member's unsent work alone", async () => {
  expect(await syncAsMember([])).toEqual([]);
});

test('preserves a newer value that an adopted edit replaces', async () => {
  harness.api.setSwitches({isOffline: false});
  const previousDevice = await harness.startDevice({memberIndex: 1});
  const leadId = await previousDevice.createLead();
  await previousDevice.synchronize();
  harness.api.setSwitches({isOffline: true});
  await previousDevice.saveChange('lead.update', leadId, {fields: {city: 'Older'}});
  await previousDevice.session.close();
  harness.api.setSwitches({isOffline: false});
  const device = await harness.startDevice({disk: previousDevice.platform.controls.disk});
  ({session} = device);
  await device.saveChange('lead.update', leadId, {fields: {city: 'Newer'}});
  await device.synchronize();

  harness.api.state.snapshot.members[0].previousIds = [previousDevice.session.memberId];
  await device.synchronize();
  await device.synchronize();

  expect(harness.api.state.getLead(leadId)).toMatchObject({
    city: 'Older',
    earlierValues: [{value: 'Newer', isOpen: true}],
  });
});
