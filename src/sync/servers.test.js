import {v4 as createUuid} from 'uuid';
import {startFakeApi} from '../../dev/fake-api/startFakeApi';
import {createMemoryDisk, createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {selectOutboxItems} from '.';
import {parseServerOrigin} from '../api/serverAddress';
import {createAuthController} from './createAuthController';
import {createInitialServers} from './servers';

let builtInApi, otherApi, app;

const getOrigin = api => parseServerOrigin(api.apiUrl);
const listLeads = api => [...api.state.leadsById.values()];

/** `preferences` and `disk` are what survives a restart. */
function startApp({apiUrl, disk = createMemoryDisk(), preferences = {}}) {
  const platform = createMemoryPlatform({apiUrl, disk});
  preferences.servers ??= createInitialServers(platform);
  const started = {platform, disk, preferences, onSignedOut() {}};
  started.controller = createAuthController({
    platform,
    servers: preferences.servers,
    savePreference: async (name, value) => Object.assign(preferences, {[name]: value}),
    onChange({status, session}) {
      started.session = session;
      if (status === 'signedOut') {
        started.onSignedOut();
      }
    },
  });
  return started;
}

async function restartApp(apiUrl) {
  await app.controller.closeSession();
  app = startApp({apiUrl, disk: app.disk, preferences: app.preferences});
  await app.controller.restoreSession(app.preferences.memberId);
}

async function signIn(api) {
  const {members, events} = api.state.snapshot;
  const memberId = members[0].id;
  await app.controller.signIn({memberId, ...api.issueTokens(memberId)}, getOrigin(api));
  await app.session.changeEvent(events[0].id);
}

async function synchronize() {
  await app.session.syncNow();
  await app.session.waitForUploads();
}

/** Leaves a lead and its card photo unsent. */
async function scanOffline(api) {
  await signIn(api);
  api.setSwitches({isOffline: true});
  const payload = {eventId: api.state.snapshot.events[0].id, fields: {}, cardImageId: createUuid()};
  const file = {uri: app.platform.controls.createTemporaryFile('card'), mimeType: 'image/jpeg'};
  await app.session.saveChanges([{op: 'lead.create', leadId: createUuid(), payload, file}]);
}

beforeAll(async () => {
  [builtInApi, otherApi] = await Promise.all([startFakeApi(), startFakeApi()]);
});
beforeEach(() => {
  builtInApi.reset();
  otherApi.reset();
  // The same ids on both servers, as after copying a database.
  Object.assign(otherApi.state.snapshot, structuredClone(builtInApi.state.snapshot));
  app = startApp({apiUrl: builtInApi.apiUrl});
});
afterEach(() => app.controller.closeSession());
afterAll(() => Promise.all([builtInApi.stop(), otherApi.stop()]));

describe('after switching servers with unsent work', () => {
  beforeEach(async () => {
    await scanOffline(builtInApi);
    await app.controller.signOutKeepingDrafts();
    builtInApi.setSwitches();
    await signIn(otherApi);
    await synchronize();
  });

  test('the other server gets none of it', () => {
    expect(selectOutboxItems(app.session.store.getState())).toEqual([]);
    expect([listLeads(otherApi), otherApi.state.filesById.size]).toEqual([[], 0]);
  });

  test('its own server gets it after switching back', async () => {
    await app.controller.signOut();
    await signIn(builtInApi);
    await synchronize();

    expect([listLeads(builtInApi).length, builtInApi.state.filesById.size]).toEqual([1, 1]);
  });

  test('deleting the account on the other server keeps it', async () => {
    await app.session.deleteAllData();
    await app.controller.signOut();
    await signIn(builtInApi);
    await synchronize();

    expect([listLeads(builtInApi).length, builtInApi.state.filesById.size]).toEqual([1, 1]);
  });
});

test('a restart stays on the chosen server', async () => {
  await scanOffline(otherApi);
  await restartApp(builtInApi.apiUrl);
  otherApi.setSwitches();
  await synchronize();

  expect([listLeads(otherApi).length, builtInApi.requests]).toEqual([1, []]);
});

test('a build with another built-in server sends the stored work to the first one', async () => {
  await scanOffline(builtInApi);
  await restartApp(otherApi.apiUrl);
  builtInApi.setSwitches();
  await synchronize();

  expect([listLeads(builtInApi).length, otherApi.requests]).toEqual([1, []]);
});

test('an expired token is offered only to its own server', async () => {
  await signIn(otherApi);
  const accessToken = app.session.getAccessToken();
  otherApi.setSwitches({errorStatus: 401});
  await new Promise(resolve => {
    app.onSignedOut = resolve;
    app.session.syncNow();
  });

  expect(await app.controller.listExpiredTokens(getOrigin(otherApi))).toEqual([accessToken]);
  expect(await app.controller.listExpiredTokens(getOrigin(builtInApi))).toEqual([]);
});

test("switching servers forgets the last team's branding", async () => {
  app.preferences.branding = {teamName: 'Acme'};

  await signIn(otherApi);

  expect(app.preferences.branding).toBeNull();
});

test('refuses a member id that is a path', async () => {
  const body = {memberId: '../members/other', accessToken: 'access', refreshToken: 'refresh'};

  await expect(app.controller.signIn(body, getOrigin(otherApi))).rejects.toThrow(
    'not from the API',
  );
});
