// Syncs the upgraded device fixture with the upgraded server fixture.
import {getMediaIds} from '@fairjot/domain';
import deviceRecording from '../../dev/fixtures/format-1/recording.json';
import {restoreDisk} from '../../dev/fixtures/format-1/restoreDisk';
import {logInMember} from '../../dev/stack/apiClient.mjs';
import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {getExpectedLead} from '../../server/test/fixtures/format-1/getExpectedLead';
import serverRecording from '../../server/test/fixtures/format-1/recording.json';
import {selectConfirmedLeadsById, selectOperationItems, selectOutboxItems} from '../../src/sync';
import {fetchTeam} from '../../src/sync/api';
import {openSession} from '../../src/sync/openSession';
import {storeTokens} from '../../src/sync/tokenStore';

const {apiUrl, inboxUrl} = JSON.parse(process.env.UPGRADED_STACK);
const {accounts, eventIds, leadIds} = serverRecording;
const platform = createMemoryPlatform({apiUrl, disk: restoreDisk()});

const indexById = records => Object.fromEntries(records.map(record => [record.id, record]));
const findRecordedLead = ({leads}, name) => leads.find(lead => lead.id === leadIds[name]);
const listRecordedOperations = (items, name, op) =>
  items
    .map(item => item.operation)
    .filter(operation => operation?.leadId === leadIds[name] && operation.op === op);

let admin;
let beforeSync;
let afterSync;
let serverSnapshot;
let signedOutMemberState;
let leadsAfterReplay;

/** Returns the leads by id, once the worker has no mail left to send. */
async function listServerLeads() {
  const isInProgress = mail => mail.status === 'queued' || mail.status === 'sending';
  let leads;
  do {
    leads = [
      ...(await admin.api.listLeads(eventIds.current)),
      ...(await admin.api.listLeads(eventIds.archived)),
    ];
  } while (leads.some(lead => lead.sentMails?.some(isInProgress)));
  return indexById(leads);
}

async function captureStates(session) {
  return {device: session.store.getState(), serverLeads: await listServerLeads()};
}

async function sendOutbox(session) {
  await session.startSync();
  await session.syncNow();
  await session.waitForUploads();
}

async function syncSignedOutMember() {
  const {id: memberId, tokens} = await logInMember(apiUrl, accounts.signedOutMember);
  await storeTokens(platform.keychain, memberId, tokens);
  const session = await openSession({platform, memberId, onSessionEnd: jest.fn()});
  await sendOutbox(session).finally(session.close);
  return session.store.getState();
}

async function syncSignedInMember(session) {
  beforeSync = await captureStates(session);
  await sendOutbox(session);
  await listServerLeads();
  await session.syncNow();
  afterSync = await captureStates(session);
  ({snapshot: serverSnapshot} = await fetchTeam(session.api, null, [
    eventIds.current,
    eventIds.archived,
  ]));

  const items = selectOperationItems(beforeSync.device).map(item => item.operation);
  await session.api.post('/sync', {deviceId: deviceRecording.deviceId, items});
  leadsAfterReplay = await listServerLeads();
}

beforeAll(async () => {
  admin = await logInMember(apiUrl, accounts.admin);
  signedOutMemberState = await syncSignedOutMember();
  const {memberId} = deviceRecording;
  const session = await openSession({platform, memberId, onSessionEnd: jest.fn()});
  await syncSignedInMember(session).finally(session.close);
});

const getServerLead = name => afterSync.serverLeads[leadIds[name]];

describe('before the first sync', () => {
  test('the device and the server have upgraded each lead to the same result', () => {
    // A colleague changed `lostResponse` after the device's last pull, and only the server
    // removes a deleted account's name from its mails.
    const deviceLeads = [...selectConfirmedLeadsById(beforeSync.device).values()].filter(
      lead => ![leadIds.lostResponse, leadIds.ofDeletedAccount].includes(lead.id),
    );

    expect(deviceLeads.map(lead => ({...lead, version: lead.version + 1}))).toEqual(
      deviceLeads.map(lead => beforeSync.serverLeads[lead.id]),
    );
  });

  test('the device and the server have upgraded the team to the same result', () => {
    expect(beforeSync.device.team.snapshot).toEqual({
      ...serverSnapshot,
      revision: 'unknown',
      optOuts: null,
    });
  });
});

describe('after the first sync', () => {
  test('the device equals the server', () => {
    expect(Object.fromEntries(selectConfirmedLeadsById(afterSync.device))).toEqual(
      afterSync.serverLeads,
    );
  });

  test("the device no longer holds a deleted account's name", () => {
    const lead = selectConfirmedLeadsById(afterSync.device).get(leadIds.ofDeletedAccount);

    expect(JSON.stringify(lead.sentMails)).not.toContain('Sofia Brandt');
  });

  test('only the operation that was refused for its content remains', () => {
    expect(selectOutboxItems(afterSync.device)).toMatchObject([
      {id: deviceRecording.itemIds.refused, status: 'failed', errorCode: 'MEMBER_NOT_FOUND'},
    ]);
  });

  test.each([
    'createdOffline',
    'scannedOffline',
    'editedOffline',
    'deletedOffline',
    'deleted',
    'unreadable',
    'conflicted',
    'mismatched',
  ])('the server holds the lead "%s" as the device showed it', name => {
    // The server sets these when it receives an operation, a file or an SMTP reply.
    const {
      updatedAt: _updatedAt,
      deletedAt: _deletedAt,
      fieldWrites: _fieldWrites,
      uploadedMediaIds: _uploadedMediaIds,
      earlierValues: _earlierValues,
      sentMails,
      ...expectedLead
    } = getExpectedLead(findRecordedLead(deviceRecording, name));

    expect(getServerLead(name)).toMatchObject({
      ...expectedLead,
      sentMails: sentMails.map(({id}) => ({id, status: 'sent'})),
    });
  });

  test('the discarded scan is deleted and restorable', () => {
    expect(getServerLead('discardedOffline')).toMatchObject({deleted: true, isDiscarded: true});
  });

  test('the value that a queued restore replaced is an earlier value', () => {
    expect(getServerLead('conflicted').earlierValues.at(-1)).toMatchObject({
      field: 'phone',
      value: '+33 1 99 00 22 22',
      reason: 'restore',
    });
  });

  test('an operation whose response was lost does not overwrite the later edit', () => {
    const {title, earlierValues} = getExpectedLead(
      findRecordedLead(serverRecording, 'lostResponse'),
    );

    expect(getServerLead('lostResponse')).toMatchObject({title, earlierValues});
  });

  test('every file of a listed lead has arrived', () => {
    const missingMediaIds = Object.values(afterSync.serverLeads)
      .filter(lead => !lead.deleted)
      .flatMap(lead => getMediaIds(lead).filter(id => !lead.uploadedMediaIds.includes(id)));

    expect(missingMediaIds).toEqual([]);
  });

  test('the unsent work of the member who had signed out has arrived', () => {
    const [{payload}] = listRecordedOperations(
      deviceRecording.signedOutItems,
      'ofSignedOutMember',
      'lead.create',
    );

    expect([
      selectOutboxItems(signedOutMemberState),
      getServerLead('ofSignedOutMember'),
    ]).toMatchObject([
      [],
      {...payload.fields, answers: [{value: 'Prospect'}], attachments: [{kind: 'photo'}]},
    ]);
  });

  test("each queued mail is delivered once, with its sender's name", async () => {
    const mails = await (await fetch(`${inboxUrl}/api/email`)).json();

    const deliveries = mails
      .map(({to, text}) => ({to: to[0].address, text}))
      .sort((first, second) => first.to.localeCompare(second.to));
    expect(deliveries).toEqual([
      {to: 'lea.winter@winterwerk.example', text: expect.stringContaining('Jonas Weber')},
      {to: 'mia.berg@bergbahn.example', text: expect.stringContaining('Aylin Demir')},
      {to: 'rita.lang@langholz.example', text: expect.stringContaining('Mara Lindqvist')},
    ]);
  });

  test('delivering every operation again changes nothing', () => {
    expect(leadsAfterReplay).toEqual(afterSync.serverLeads);
  });
});
