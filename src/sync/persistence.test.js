import {createLead} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice, restartDevice} = harness;

function addServerLeads(count, {noteLength = 10, noteCount = 1} = {}) {
  const {snapshot, writeLead} = harness.api.state;
  const createdAt = new Date().toISOString();
  const [eventId, ownerId] = [snapshot.events[0].id, snapshot.members[0].id];
  const text = 'ü'.repeat(noteLength);
  const createNote = () => ({id: createUuid(), text, authorId: ownerId, createdAt});
  for (let index = 0; index < count; index++) {
    const lead = createLead({id: createUuid(), eventId, ownerId, createdAt});
    writeLead({...lead, lastName: 'Probe', notes: Array.from({length: noteCount}, createNote)});
  }
}

function getStoredEntries({platform}) {
  return new Map([...platform.controls.disk.storages.values()].flatMap(entries => [...entries]));
}

test('keeps a lead that was saved right before the app was killed', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leadId = await device.createLead();
  expect((await restartDevice(device)).getLead(leadId).lastName).toBe('Probe');
});

test('keeps 1,000 leads with 5,000-character notes across an offline restart', async () => {
  addServerLeads(1000, {noteLength: 5000});
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true});
  const leads = (await restartDevice(device)).getLeads();
  expect(leads.filter(lead => lead.notes[0].text.length === 5000)).toHaveLength(1000);
});

test('keeps every storage entry below 1 MB', async () => {
  addServerLeads(60, {noteLength: 5000, noteCount: 10});
  const sizes = [...getStoredEntries(await startDevice()).values()].map(value => value.length);
  expect(Math.max(...sizes)).toBeLessThan(1024 * 1024);
});

test('rewrites one entry of leads when one lead changes', async () => {
  addServerLeads(300);
  const device = await startDevice();
  const previousEntries = getStoredEntries(device);

  await device.addNote(device.getLeads()[0].id, 'Wants a quote');
  await device.synchronize();

  const changedKeys = [...getStoredEntries(device)]
    .filter(([key, value]) => key.startsWith('leads:') && previousEntries.get(key) !== value)
    .map(([key]) => key);
  expect(changedKeys).toHaveLength(1);
});

test('stores no contact data in plain text', async () => {
  const device = await startDevice();
  await device.createLead({lastName: 'MarkerConfirmed'});
  await device.synchronize();
  harness.api.setSwitches({isOffline: true});
  await device.createLead({lastName: 'MarkerUnsent'});

  const storedText = [...getStoredEntries(device)]
    .map(([key, value]) => key + value + Buffer.from(value, 'base64'))
    .join();

  expect(storedText).not.toContain('Marker');
});

test('reports a full storage and keeps nothing of the change', async () => {
  const device = await startDevice();
  device.platform.controls.setStorageWriteError(new Error('disk full'));
  const error = await device.scanCard().catch(reason => reason);
  expect([error.code, device.getLeads()]).toEqual(['STORAGE_FAILED', []]);
});

test('pulls a page again when it could not be stored', async () => {
  const device = await startDevice();
  addServerLeads(1);
  device.platform.controls.setStorageWriteError(new Error('disk full'));
  await device.synchronize();
  device.platform.controls.setStorageWriteError(null);

  await device.synchronize();

  expect(device.getLeads()).toHaveLength(1);
});

test('ignores a lead that is older than the cached one', async () => {
  addServerLeads(1);
  const device = await startDevice();
  const [lead] = device.getLeads();
  await device.session.storeLeads([{...lead, lastName: 'Stale', version: lead.version - 1}]);
  expect(device.getLead(lead.id).lastName).toBe('Probe');
});

test('accepts a lower version after the server was restored from a backup', async () => {
  addServerLeads(1);
  const {state} = harness.api;
  const [backupLead] = state.leadsById.values();
  state.writeLead({...backupLead, city: 'Köln'});
  const device = await startDevice();

  state.leadsById.set(backupLead.id, backupLead);
  state.epoch = createUuid();
  await device.synchronize();

  expect(device.getLead(backupLead.id)).toEqual(backupLead);
});

test('shows another member nothing of the outbox on a shared device', async () => {
  const device = await startDevice();
  harness.api.setSwitches({isOffline: true, path: '/sync'});
  await device.createLead();
  await device.session.close();

  const colleague = await startDevice({memberIndex: 1, disk: device.platform.controls.disk});

  expect([colleague.getItems(), colleague.getLeads()]).toEqual([[], []]);
});

test('stops pulling an event that the restored backup lacks', async () => {
  const {events} = harness.api.state.snapshot;
  const device = await startDevice();
  await device.session.pullEvent(events[1].id);
  events.pop();
  await device.synchronize();
  expect(await device.session.syncNow()).toBe(true);
});

describe('a team snapshot of 2 MB', () => {
  const createTemplate = () => ({
    id: createUuid(),
    name: 'A',
    language: 'en',
    materialIds: [],
    subject: 'B',
    body: '😀ü'.repeat(3333),
  });

  beforeEach(() => {
    harness.api.state.snapshot.templates = Array.from({length: 100}, createTemplate);
  });

  test('is stored in entries below 1 MB', async () => {
    const sizes = [...getStoredEntries(await startDevice()).values()].map(value => value.length);
    expect(Math.max(...sizes)).toBeLessThan(1024 * 1024);
  });

  test('is complete after an offline restart', async () => {
    const device = await startDevice();
    harness.api.setSwitches({isOffline: true});
    const {snapshot} = (await restartDevice(device)).getState().team;
    expect(snapshot).toEqual(harness.api.state.snapshot);
  });

  test('keeps no stale chunk when it shrinks', async () => {
    const device = await startDevice();
    harness.api.state.snapshot.templates = [];
    await device.synchronize();
    expect([...getStoredEntries(device).values()].join().length).toBeLessThan(10_000);
  });
});
