import {getEnteredValue, getFieldValue} from '@fairjot/domain';
import {createTeam, getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {createMemoryDisk, createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {storeTokens} from '../../src/sync/tokenStore';
import {DEVICE_COUNT, generateActions, runAction} from './actions';
import {startDevice} from './startDevice';

const {apiUrl, inboxUrl} = JSON.parse(process.env.TEST_STACK);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 12);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index);
// Registering is slow, so several runs share a team, each with an event of its own.
const RUNS_PER_TEAM = 25;

const sortIds = ids => [...ids].sort();
const sortById = leads => [...leads].sort((first, second) => first.id.localeCompare(second.id));
const listIds = (leads, getRecords) => sortIds(leads.flatMap(getRecords).map(({id}) => id));

let team;
let accounts;

async function registerTeam() {
  team = await createTeam(apiUrl);
  const members = [team.admin];
  while (members.length < DEVICE_COUNT) {
    members.push(await team.addMember());
  }
  accounts = members.map(({id, tokens}) => ({memberId: id, tokens}));
}

async function startDevices(eventId) {
  const devices = [];
  for (const {memberId, tokens} of accounts) {
    const disk = createMemoryDisk();
    await storeTokens(createMemoryPlatform({disk}).keychain, memberId, tokens);
    devices.push(await startDevice({apiUrl, memberId, eventId, disk}));
  }
  return devices;
}

async function stopDevices(devices) {
  for (const [index, device] of devices.entries()) {
    await device.stop();
    accounts[index].tokens.refreshToken = device.session.getRefreshToken();
  }
}

/** Returns the event's leads once the worker has no mail left to send. */
async function waitForSettledLeads(eventId) {
  const isInProgress = mail => mail.status === 'queued' || mail.status === 'sending';
  let leads;
  do {
    leads = await team.admin.api.listLeads(eventId);
  } while (leads.some(lead => lead.sentMails.some(isInProgress)));
  return sortById(leads);
}

/** Returns and deletes the inbox's mails, as the ids that their addresses start with. */
async function takeDeliveredMailIds() {
  const mails = await (await fetch(`${inboxUrl}/api/email`)).json();
  await fetch(`${inboxUrl}/api/email/all`, {method: 'DELETE'});
  return sortIds(mails.map(mail => mail.to[0].address.split('@')[0]));
}

async function runScenario(seed) {
  const today = getRelativeDate(0);
  const eventValues = {name: `Seed ${seed}`, startDate: today, endDate: today, timeZone: 'UTC'};
  const {id: eventId} = await team.admin.api.createEvent(eventValues);
  const firstLead = await team.admin.api.createLead({eventId, lastName: 'Probe'});
  const log = {leadIds: [firstLead.id], noteIds: [], mediaIds: [], mailIds: [], writes: []};
  const devices = await startDevices(eventId);
  try {
    await Promise.all(devices.map(device => device.session.syncNow()));
    for (const action of generateActions(seed)) {
      await runAction(action, {devices, log, eventId});
    }
    await Promise.all(devices.map(device => device.drainOutbox()));
    const leads = await waitForSettledLeads(eventId);
    await Promise.all(devices.map(device => device.session.pullEvent(eventId)));
    const deviceStates = devices.map(device => ({
      leads: sortById(device.getLeads()),
      items: device.getItems(),
      sessionEndCodes: device.sessionEndCodes,
    }));
    await Promise.all(devices.map(device => device.replayOperations()));
    const leadsAfterReplay = await waitForSettledLeads(eventId);
    const deliveredMailIds = await takeDeliveredMailIds();
    return {log, leads, deviceStates, leadsAfterReplay, deliveredMailIds};
  } finally {
    await stopDevices(devices);
  }
}

/** Returns the current value of every edited field, and every earlier value. */
function listPreservedValues(leads) {
  return leads.flatMap(lead => [
    ...Object.keys(lead.fieldWrites).map(field =>
      getEnteredValue(field, getFieldValue(lead, field)),
    ),
    ...lead.earlierValues.map(({field, value}) => getEnteredValue(field, value)),
  ]);
}

/** A value may disappear only when somebody who saw it has replaced it. */
function findLostWrites({log, leads}) {
  const values = [...listPreservedValues(leads), ...log.writes.map(write => write.displayedValue)];
  return log.writes.filter(write => !values.includes(write.value));
}

/** Every written value is unique, so one that occurs twice was applied twice. */
function findRepeatedValues({leads}) {
  return listPreservedValues(leads).filter(
    (value, index, values) => values.indexOf(value) !== index,
  );
}

describe.each(SEEDS)('after random edits, faults and restarts with seed %i', seed => {
  let result;

  beforeAll(async () => {
    if ((seed - FIRST_SEED) % RUNS_PER_TEAM === 0) {
      await registerTeam();
    }
    result = await runScenario(seed);
  });

  test('every device equals the server and is still signed in', () => {
    const expectedState = {leads: result.leads, items: [], sessionEndCodes: []};
    expect(result.deviceStates).toEqual(Array(DEVICE_COUNT).fill(expectedState));
  });

  test('every value that was overwritten unseen is an earlier value', () => {
    expect(findLostWrites(result)).toEqual([]);
  });

  test('delivering every operation again changes nothing', () => {
    expect(result.leadsAfterReplay).toEqual(result.leads);
  });

  test('every edit, lead, note, file and mail exists exactly once', () => {
    const {log, leads, deliveredMailIds} = result;
    expect({
      repeatedValues: findRepeatedValues(result),
      leadIds: listIds(leads, lead => lead),
      noteIds: listIds(leads, lead => lead.notes),
      attachmentIds: listIds(leads, lead => lead.attachments),
      uploadedMediaIds: sortIds(leads.flatMap(lead => lead.uploadedMediaIds)),
      deliveredMailIds,
    }).toEqual({
      repeatedValues: [],
      leadIds: sortIds(log.leadIds),
      noteIds: sortIds(log.noteIds),
      attachmentIds: sortIds(log.mediaIds),
      uploadedMediaIds: sortIds(log.mediaIds),
      deliveredMailIds: sortIds(log.mailIds),
    });
  });
});
