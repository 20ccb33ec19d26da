import {createTombstone} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {selectLeadSyncState} from './state/leadSelectors';
import {installFakeClock, setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice} = harness;

/** Returns a lead whose creation the server has rejected, with a note queued behind it. */
async function createRejectedLead(device) {
  const leadId = await device.createLead({lastName: 'Probe'}, {eventId: createUuid()});
  await device.addNote(leadId, 'Wants a quote');
  await device.synchronize();
  return leadId;
}

async function failUpdate(device, leadId, fields) {
  harness.api.setSwitches({errorStatus: 400, path: '/sync'});
  await device.saveChange('lead.update', leadId, {fields});
  await device.synchronize();
  harness.api.setSwitches();
}

test('refuses an invalid change before it is queued', async () => {
  const device = await startDevice();
  await expect(device.createLead({lastName: 'Probe', email: 'alex@'})).rejects.toMatchObject({
    code: 'INVALID_EMAIL',
    field: 'email',
  });
});

test('blocks the later changes of a rejected lead', async () => {
  const device = await startDevice();
  await createRejectedLead(device);
  expect(device.getItems()).toMatchObject([
    {status: 'failed', errorCode: 'EVENT_NOT_FOUND'},
    {status: 'queued'},
  ]);
});

test('sends the leads queued after a rejected one', async () => {
  const device = await startDevice();
  await createRejectedLead(device);
  const leadId = await device.createLead();
  await device.synchronize();
  expect([...harness.api.state.leadsById.keys()]).toEqual([leadId]);
});

test('discards a rejected lead with its later operations', async () => {
  const device = await startDevice();
  await createRejectedLead(device);
  await device.session.discardItem(device.getItems()[0].id);
  expect(device.getItems()).toEqual([]);
});

test('corrects a failed creation with the user’s edit', async () => {
  const device = await startDevice();
  const leadId = await device.createLead({firstName: 'Alex'});
  await device.synchronize();

  await device.saveChange('lead.update', leadId, {fields: {lastName: 'Probe'}});
  await device.synchronize();

  expect(harness.api.state.leadsById.get(leadId)).toMatchObject({
    firstName: 'Alex',
    lastName: 'Probe',
  });
});

test('sends the part of a failed edit that its correction does not overwrite', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  await failUpdate(device, leadId, {city: 'Bonn', favorite: true});

  const correction = {op: 'lead.update', leadId, payload: {fields: {city: 'Köln'}}};
  await device.session.saveCorrection(device.getItems()[0].id, [correction]);
  await device.synchronize();

  expect(harness.api.state.leadsById.get(leadId)).toMatchObject({city: 'Köln', favorite: true});
});

test('does not undo a newer edit when an older one is retried', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  await failUpdate(device, leadId, {city: 'Bonn', title: 'Buyer'});
  await device.saveChange('lead.update', leadId, {fields: {city: 'Köln'}});
  await device.synchronize();

  await device.session.retryItems(device.getItems().map(item => item.id));
  await device.synchronize();

  expect(harness.api.state.leadsById.get(leadId)).toMatchObject({city: 'Köln', title: 'Buyer'});
});

test('shows a conflict on the device whose value was overwritten', async () => {
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  const leadId = await device.createLead();
  await device.synchronize();
  await colleague.synchronize();
  await device.saveChange('lead.update', leadId, {fields: {city: 'Bonn'}});
  await device.synchronize();

  await colleague.saveChange('lead.update', leadId, {fields: {city: 'Köln'}});
  await colleague.synchronize();
  await device.synchronize();

  expect(selectLeadSyncState(device.getState(), device.getLead(leadId))).toBe('conflict');
});

test('preserves a colleague’s value that an unconfirmed edit was hiding', async () => {
  const [device, colleague] = [await startDevice(), await startDevice({memberIndex: 1})];
  const leadId = await device.createLead();
  await device.synchronize();
  harness.api.setSwitches({isLosingResponses: true, path: '/sync'});
  await device.saveChange('lead.update', leadId, {fields: {city: 'Bonn'}});
  await device.synchronize();
  await colleague.synchronize();
  await colleague.saveChange('lead.update', leadId, {fields: {city: 'Köln'}});
  await colleague.synchronize();
  await device.synchronize();

  await device.saveChange('lead.update', leadId, {fields: {city: 'Essen'}});
  harness.api.setSwitches();
  await device.synchronize();

  expect(device.getLead(leadId).earlierValues).toMatchObject([{value: 'Köln'}]);
});

test('removes the changes to a lead that was erased meanwhile', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  harness.api.state.writeLead(createTombstone(harness.api.state.leadsById.get(leadId)));

  await device.addNote(leadId, 'Too late');
  await device.synchronize();

  expect([device.getLead(leadId), device.getItems()]).toEqual([null, []]);
});

test('keeps a pending lead’s identity when another lead changes', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leadId = await device.createLead();
  const lead = device.getLead(leadId);
  await device.createLead();
  expect(device.getLead(leadId)).toBe(lead);
});

test('fails only the first item of a batch that keeps causing a server error', async () => {
  installFakeClock();
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  await device.createLead();
  await device.createLead();
  await device.synchronize();
  harness.api.setSwitches({errorStatus: 500, path: '/sync'});

  while (device.getItems()[0].status === 'queued') {
    jest.setSystemTime(Math.max(Date.now(), device.getItems()[0].nextAt));
    await device.session.syncNow();
  }

  expect(device.getItems().map(item => item.status)).toEqual(['failed', 'queued']);
});

test('names the failed operations in a push, so that the server keeps their ids', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  await failUpdate(device, leadId, {city: 'Köln'});
  const [failedItem] = device.getItems();
  const post = jest.spyOn(device.session.api, 'post');

  await device.addNote(leadId, 'Wants a quote');
  await device.synchronize();

  expect(post.mock.calls[0][1].otherOperationIds).toEqual([failedItem.id]);
});

test('names no operations in a push while more than a batch of them remains', async () => {
  const device = await startDevice();
  const leadId = await device.createLead();
  await device.synchronize();
  const post = jest.spyOn(device.session.api, 'post');
  const change = {op: 'lead.update', leadId, payload: {fields: {city: 'Köln'}}};

  await device.session.saveChanges(Array(101).fill(change));
  await device.synchronize();

  expect(post.mock.calls[0][1].otherOperationIds).toBeNull();
});
