import {createMergeChange, getMediaIds, listEarlierValues} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {selectLeadSyncState} from './state/leadSelectors';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();

let first, second;

beforeEach(async () => {
  [first, second] = [await harness.startDevice(), await harness.startDevice({memberIndex: 1})];
});

async function synchronizeBoth() {
  await first.synchronize();
  await second.synchronize();
  await first.synchronize();
}

/** A closed session still saves changes, and sends and pulls nothing. */
function disconnectSecond() {
  return second.session.close();
}

async function reconnectSecond() {
  await first.synchronize();
  second = await harness.restartDevice(second);
  await synchronizeBoth();
}

function mergeLeads(device, survivorId, sourceId) {
  const change = createMergeChange(device.getLead(survivorId), device.getLead(sourceId), []);
  return device.session.saveChanges([change]);
}

/** Gives each device a lead of its own, which both devices know. */
async function createDuplicates() {
  const firstId = await first.createLead({lastName: 'Probe', city: 'Bonn'});
  const secondId = await second.createLead({lastName: 'Probe', title: 'Buyer'});
  await synchronizeBoth();
  return {firstId, secondId};
}

async function addCardPhoto(device, leadId) {
  const cardImageId = createUuid();
  const uri = device.platform.controls.createTemporaryFile('card');
  const file = {uri, mimeType: 'image/jpeg'};
  await device.saveChange('cardImage.set', leadId, {cardImageId}, {file});
  return cardImageId;
}

test('brings a discarded scan back with the note that a colleague wrote offline', async () => {
  const {leadId} = await first.scanCard();
  await synchronizeBoth();
  await disconnectSecond();
  await second.saveChange('lead.update', leadId, {fields: {isReviewed: true}});
  await second.addNote(leadId, 'Wants a quote');
  await first.saveChange('lead.discard', leadId);

  await reconnectSecond();

  expect(first.getLeads()).toMatchObject([{id: leadId, notes: [{text: 'Wants a quote'}]}]);
});

test('uploads and keeps the card photos that two devices add', async () => {
  const {firstId} = await createDuplicates();
  await disconnectSecond();
  const photoIds = [await addCardPhoto(second, firstId), await addCardPhoto(first, firstId)];

  await reconnectSecond();

  expect(new Set(first.getLead(firstId).uploadedMediaIds)).toEqual(new Set(photoIds));
});

describe('a merge', () => {
  test('shows one lead while the device is offline', async () => {
    const {firstId, secondId} = await createDuplicates();
    await disconnectSecond();

    await mergeLeads(second, firstId, secondId);

    expect(second.getLeads()).toMatchObject([{id: firstId, city: 'Bonn', title: 'Buyer'}]);
  });

  test('uploads the card of a scan that was merged offline', async () => {
    const {firstId} = await createDuplicates();
    await disconnectSecond();
    const {leadId, cardImageId} = await second.scanCard();
    await mergeLeads(second, firstId, leadId);

    await reconnectSecond();

    const lead = first.getLead(firstId);
    expect([getMediaIds(lead), lead.uploadedMediaIds]).toEqual([[cardImageId], [cardImageId]]);
  });

  test('leaves one lead with everything when each device merges into the other’s', async () => {
    const {firstId, secondId} = await createDuplicates();
    await disconnectSecond();
    await mergeLeads(second, firstId, secondId);
    await second.addNote(firstId, 'Wants a quote');
    await mergeLeads(first, secondId, firstId);

    await reconnectSecond();

    expect(second.getLeads()).toMatchObject([
      {city: 'Bonn', title: 'Buyer', notes: [{text: 'Wants a quote'}]},
    ]);
  });

  test('leaves one lead with everything when the survivor was just deleted', async () => {
    const {firstId, secondId} = await createDuplicates();
    await disconnectSecond();
    await mergeLeads(second, firstId, secondId);
    await first.saveChange('lead.delete', firstId);

    await reconnectSecond();

    expect(first.getLeads()).toMatchObject([{city: 'Bonn', title: 'Buyer'}]);
  });

  test('marks the survivor as local while an edit of the source waits', async () => {
    const {firstId, secondId} = await createDuplicates();
    await disconnectSecond();
    await mergeLeads(first, firstId, secondId);
    await second.saveChange('lead.update', secondId, {fields: {phone: '030 123'}});
    await first.synchronize();

    await second.session.storeLeads([...harness.api.state.leadsById.values()]);

    expect(selectLeadSyncState(second.getState(), second.getLead(firstId))).toBe('local');
  });
});

test('applies an offline restore after a colleague has chosen to keep', async () => {
  const {firstId} = await createDuplicates();
  await disconnectSecond();
  await first.saveChange('lead.update', firstId, {fields: {city: 'Ulm'}});
  await second.saveChange('lead.update', firstId, {fields: {city: 'Köln'}});
  await reconnectSecond();
  const [{id: earlierValueId}] = listEarlierValues(first.getLead(firstId));
  await disconnectSecond();
  await second.saveChange('earlierValue.resolve', firstId, {earlierValueId, resolution: 'restore'});
  await first.saveChange('earlierValue.resolve', firstId, {earlierValueId, resolution: 'keep'});

  await reconnectSecond();

  expect(first.getLead(firstId).city).toBe('Ulm');
});

test("does not undo a survivor's newer edit when one of its merged-away lead is retried", async () => {
  const {firstId, secondId} = await createDuplicates();
  harness.api.setSwitches({errorStatus: 400, path: '/sync'});
  await second.saveChange('lead.update', secondId, {fields: {city: 'Ulm'}});
  await second.synchronize();
  harness.api.setSwitches();
  await mergeLeads(first, firstId, secondId);
  await synchronizeBoth();
  await second.saveChange('lead.update', firstId, {fields: {city: 'Köln'}});
  await second.synchronize();

  await second.session.retryItems(second.getItems().map(item => item.id));
  await second.synchronize();

  expect(second.getLead(firstId).city).toBe('Köln');
});
