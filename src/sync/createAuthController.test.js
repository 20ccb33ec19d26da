import {v4 as createUuid} from 'uuid';
import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {selectCurrentLeads, selectOutboxItems} from '.';
import {setUpDevices} from './testing/setUpDevices';
import {createAuthController} from './createAuthController';

const harness = setUpDevices();
let app;

/** Returns a signed-in app with one confirmed and one unsent lead. */
async function startApp() {
  const platform = createMemoryPlatform({apiUrl: harness.api.apiUrl});
  const {members, events} = harness.api.state.snapshot;
  const started = {platform, member: members[0], state: null, notifyChange: () => {}};
  started.controller = createAuthController({
    platform,
    savePreference: async () => {},
    onChange(state) {
      started.state = state;
      started.notifyChange();
    },
  });
  started.signIn = async () => {
    const memberId = started.member.id;
    await started.controller.signIn({memberId, ...harness.api.issueTokens(memberId)});
    await started.state.session.changeEvent(events[0].id);
  };
  const payload = {eventId: events[0].id, fields: {lastName: 'Probe'}};
  const createLead = () =>
    started.state.session.saveChanges([{op: 'lead.create', leadId: createUuid(), payload}]);

  await started.signIn();
  await createLead();
  await started.state.session.syncNow();
  harness.api.setSwitches({isOffline: true, path: '/sync'});
  await createLead();
  return started;
}

function syncUntilSignedOut() {
  return new Promise(resolve => {
    app.notifyChange = resolve;
    app.state.session.syncNow();
  });
}

async function countStoredData() {
  harness.api.setSwitches({isOffline: true});
  await app.signIn();
  const state = app.state.session.store.getState();
  return {
    leadCount: selectCurrentLeads(state).length,
    unsentCount: selectOutboxItems(state).length,
  };
}

beforeEach(async () => {
  app = await startApp();
});
afterEach(() => app.controller.closeSession());

test('deletes the cache and keeps unsent work on sign-out', async () => {
  await app.controller.signOut();
  expect(await countStoredData()).toEqual({leadCount: 1, unsentCount: 1});
});

test('signs a removed member out and reports the reason', async () => {
  app.member.active = false;
  await syncUntilSignedOut();
  expect(app.state).toMatchObject({status: 'signedOut', endReason: 'MEMBER_REMOVED'});
});

test('deletes a removed member’s cache and keeps unsent work', async () => {
  app.member.active = false;
  await syncUntilSignedOut();
  expect(await countStoredData()).toEqual({leadCount: 1, unsentCount: 1});
});

test('deletes nothing when the session expires', async () => {
  harness.api.setSwitches({errorStatus: 401});
  await syncUntilSignedOut();
  expect(await countStoredData()).toEqual({leadCount: 2, unsentCount: 1});
});

test('counts the unsent work of a removed member', async () => {
  app.member.active = false;
  await syncUntilSignedOut();
  expect(app.state.unsentCount).toBe(1);
});

test('deletes the cache that an expired session left when its removed member signs in', async () => {
  harness.api.setSwitches({errorStatus: 401});
  await syncUntilSignedOut();
  const memberId = app.member.id;
  await app.controller.signIn({memberId, isRemoved: true, ...harness.api.issueTokens(memberId)});
  expect(app.state).toMatchObject({status: 'removed', session: null, unsentCount: 1});
  expect(await countStoredData()).toEqual({leadCount: 1, unsentCount: 1});
});

test('says that the account may be deleted when no response arrives', async () => {
  harness.api.setSwitches({isOffline: true});
  const deletion = app.controller.deleteAccount({password: 'stand password', scope: 'account'});
  await expect(deletion).rejects.toMatchObject({code: 'ACCOUNT_DELETION_UNCONFIRMED'});
});

test('stays signed out after a reinstall that kept the keychain', async () => {
  await app.controller.closeSession();
  await app.controller.restoreSession(null);
  expect(app.state.status).toBe('signedOut');
});

test('stays signed out when the cache cannot be deleted', async () => {
  app.platform.controls.setStorageWriteError(new Error('disk full'));
  await app.controller.signOut().catch(() => {});
  await app.controller.restoreSession(app.member.id);
  expect(app.state.status).toBe('signedOut');
});

test('closes a session that was still opening when the app unmounted', async () => {
  await app.controller.closeSession();
  await Promise.all([app.controller.restoreSession(app.member.id), app.controller.closeSession()]);
  await expect(app.state.session.api.get('/team')).rejects.toThrow('canceled');
});
