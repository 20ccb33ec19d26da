import {validateOperation, listEarlierValues} from '@fairjot/domain';
import recording from '../../../dev/fixtures/format-1/recording.json';
import {restoreDisk} from '../../../dev/fixtures/format-1/restoreDisk';
import {createMemoryPlatform} from '../../../dev/testing/createMemoryPlatform';
import {getExpectedLead} from '../../../server/test/fixtures/format-1/getExpectedLead';
import {getExpectedTeam} from '../../../server/test/fixtures/format-1/getExpectedTeam';
import {
  selectCurrentLeads,
  selectLeadById,
  selectOperationItems,
  selectOutboxItems,
  selectTeam,
} from '..';
import {createAuthController} from '../createAuthController';
import {openSession} from '../openSession';
import {setUpDevices} from '../testing/setUpDevices';
import {storeTokens} from '../tokenStore';

const {memberId, signedOutMemberId, itemIds} = recording;
const harness = setUpDevices();

const createPlatform = (disk = restoreDisk()) =>
  createMemoryPlatform({apiUrl: harness.api.apiUrl, disk});
const listVersion1Keys = (platform, id) => platform.openStorage(`member-v1-${id}`).getAllKeys();

/** Opens the session, and loads all events without starting to sync. */
async function openState(platform) {
  const session = await openSession({platform, memberId, onSessionEnd: jest.fn()});
  await session.close();
  await session.startSync();
  return session.store.getState();
}

/** Returns a platform whose storage writes fail after the first `writeCount`, as in a killed app. */
function limitWrites(platform, writeCount) {
  let remainingCount = writeCount;
  const limitMethod = method => argument =>
    remainingCount-- > 0 ? method(argument) : Promise.reject(new Error('The app was killed'));
  function openStorage(name) {
    const {setMany, removeMany, clear, ...readMethods} = platform.openStorage(name);
    return {
      ...readMethods,
      setMany: limitMethod(setMany),
      removeMany: limitMethod(removeMany),
      clear: limitMethod(clear),
    };
  }
  return {...platform, openStorage};
}

describe('the storage of a signed-in member', () => {
  let platform;
  let state;
  const findItem = name => selectOutboxItems(state).find(item => item.id === itemIds[name]);

  beforeEach(async () => {
    platform = createPlatform();
    state = await openState(platform);
  });

  test('opens without a request', () => {
    expect(harness.api.requests).toEqual([]);
  });

  test('names the pages of the newest leads for the next start', async () => {
    const {store} = await openSession({platform, memberId, onSessionEnd: jest.fn()});
    expect(selectCurrentLeads(store.getState())).toEqual(selectCurrentLeads(state));
  });

  test('shows every lead with its unsent changes', () => {
    const leads = recording.leads.map(({id}) => selectLeadById(state, id));

    expect(leads).toMatchObject(
      recording.leads.map(getExpectedLead).map(({earlierValues: _earlierValues, ...lead}) => lead),
    );
  });

  test('offers the value that a queued restore replaces', () => {
    const {id} = recording.leads.find(lead => lead.notes.some(note => note.conflict));

    expect(listEarlierValues(selectLeadById(state, id))).toContainEqual(
      expect.objectContaining({field: 'phone', value: '+33 1 99 00 22 22'}),
    );
  });

  test('keeps the team', () => {
    expect(selectTeam(state)).toMatchObject(getExpectedTeam(recording.snapshot.team));
  });

  test('keeps the device id and the preferences', () => {
    const {deviceId, preferences} = recording;

    expect(state.session).toMatchObject({deviceId, preferences});
  });

  test('keeps every file', () => {
    expect([...platform.controls.disk.blobs.keys()]).toEqual([...restoreDisk().blobs.keys()]);
  });

  test('keeps the outbox in order', () => {
    const getIds = items => items.map(item => item.id);

    expect(getIds(selectOutboxItems(state))).toEqual(getIds(recording.items));
  });

  test('holds only operations that version 2 accepts', () => {
    const validateItems = () =>
      selectOperationItems(state).forEach(item => validateOperation(item.operation));

    expect(validateItems).not.toThrow();
  });

  test.each([
    'failedWithServerErrors',
    'failedAsUnknownOperation',
    'failedAsOutdated',
    'uploadFailedAsOutdated',
  ])('queues the item "%s" again', name => {
    expect(findItem(name)).toMatchObject({status: 'queued', failureCount: 0, errorCode: null});
  });

  test('keeps the reason of a refused item', () => {
    expect(findItem('refused')).toMatchObject({status: 'failed', errorCode: 'MEMBER_NOT_FOUND'});
  });

  test('leaves no entry of version 1', async () => {
    expect(await listVersion1Keys(platform, memberId)).toEqual([]);
  });

  test('opens a second time without a write', async () => {
    expect(await openState(limitWrites(platform, 0))).toEqual(state);
  });

  test('opens with the same result after a kill at any write', async () => {
    let isKilled = true;
    for (let writeCount = 0; isKilled; writeCount++) {
      const killedPlatform = createPlatform();
      isKilled = await openState(limitWrites(killedPlatform, writeCount)).then(
        () => false,
        () => true,
      );

      expect(await openState(killedPlatform)).toEqual(state);
    }
  });
});

describe('the outbox of a member who had signed out', () => {
  async function restoreSession(switches) {
    const platform = createPlatform();
    const tokens = harness.api.issueTokens(harness.api.state.snapshot.members[0].id);
    await storeTokens(platform.keychain, signedOutMemberId, tokens);
    harness.api.setSwitches(switches);
    const onChange = jest.fn();
    const controller = createAuthController({platform, savePreference: jest.fn(), onChange});
    await controller.restoreSession(signedOutMemberId);
    await controller.closeSession();
    return {platform, authState: onChange.mock.lastCall[0]};
  }

  test('is upgraded with the team from the server', async () => {
    const {authState} = await restoreSession({isOffline: true, path: '/sync'});

    expect(selectOutboxItems(authState.session.store.getState())).toMatchObject(
      recording.signedOutItems.map(({id}) => ({id, status: 'queued'})),
    );
  });

  test('stays in version 1 while the server is unreachable', async () => {
    const {platform} = await restoreSession({isOffline: true});

    expect(await listVersion1Keys(platform, signedOutMemberId)).toEqual(
      await listVersion1Keys(createPlatform(), signedOutMemberId),
    );
  });

  test.each([
    [{isOffline: true}, {status: 'failed', requestError: {code: 'NETWORK_UNREACHABLE'}}],
    [{errorStatus: 401}, {status: 'signedOut', endReason: 'SESSION_EXPIRED'}],
  ])('reports why it cannot be upgraded with %j', async (switches, expectedState) => {
    const {authState} = await restoreSession(switches);

    expect(authState).toMatchObject(expectedState);
  });
});
