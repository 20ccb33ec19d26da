import {createTombstone} from '@fairjot/domain';
import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {createAuthController} from './createAuthController';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice, restartDevice} = harness;

const listDrafts = device => device.session.drafts.listDrafts();

async function startWithDraft() {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  const draft = {form: 'note', targetId: leadId, values: {text: 'Wants a quote'}};
  await device.session.drafts.saveDraft(draft);
  return {device, leadId, draft};
}

function setMemberActive(isActive) {
  harness.api.state.snapshot.members[0].active = isActive;
}

async function eraseLead(device, leadId) {
  const {leadsById, writeLead} = harness.api.state;
  writeLead(createTombstone(leadsById.get(leadId)));
  await device.synchronize();
}

test('restores the last of several quick changes after a restart', async () => {
  const {device, draft} = await startWithDraft();
  for (const text of ['C', 'Ca', 'Call']) {
    device.session.drafts.saveDraft({...draft, values: {text}});
  }
  expect(listDrafts(await restartDevice(device))).toEqual([{...draft, values: {text: 'Call'}}]);
});

test.each([
  ['keeps a draft when the session expires', 1, () => harness.api.setSwitches({errorStatus: 401})],
  ['keeps a draft when the member is removed', 1, () => setMemberActive(false)],
  ['deletes a draft on sign-out', 0, controller => controller.signOut()],
  ['keeps a draft for an invitation', 1, controller => controller.signOutKeepingDrafts()],
])('%s', async (_, expectedCount, endSession) => {
  const {device} = await startWithDraft();
  await device.session.close();
  const {disk} = device.platform.controls;
  const platform = createMemoryPlatform({apiUrl: harness.api.apiUrl, disk});

  await new Promise(resolve => {
    const onChange = ({status}) =>
      status === 'signedOut' ? resolve() : status === 'signedIn' && endSession(controller);
    const controller = createAuthController({platform, savePreference: async () => {}, onChange});
    controller.restoreSession(device.session.memberId);
  });
  harness.api.setSwitches();
  setMemberActive(true);

  expect(listDrafts(await startDevice({disk}))).toHaveLength(expectedCount);
});

test('stores a draft encrypted', async () => {
  const {device} = await startWithDraft();
  const storedTexts = [...device.platform.controls.disk.storages.values()]
    .flatMap(entries => [...entries])
    .filter(([key]) => key.startsWith('draft:'))
    .map(([, value]) => `${value} ${Buffer.from(value, 'base64')}`);
  expect(storedTexts).toEqual([expect.not.stringContaining('Wants a quote')]);
});

test('writes a draft again after a storage error', async () => {
  const {device, draft} = await startWithDraft();
  const newDraft = {...draft, values: {text: 'Call'}};
  device.platform.controls.setStorageWriteError(new Error('No space left on device'));
  await device.session.drafts.saveDraft(newDraft).catch(() => {});
  device.platform.controls.setStorageWriteError(null);
  expect(listDrafts(await restartDevice(device))).toEqual([newDraft]);
});

test('deletes the draft of an erased lead', async () => {
  const {device, leadId} = await startWithDraft();
  await eraseLead(device, leadId);
  expect(listDrafts(await restartDevice(device))).toEqual([]);
});

test('accepts no draft for an erased lead', async () => {
  const {device, leadId, draft} = await startWithDraft();
  await eraseLead(device, leadId);
  await device.session.drafts.saveDraft(draft);
  expect(listDrafts(device)).toEqual([]);
});
