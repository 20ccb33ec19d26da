import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/stack/apiClient.mjs';
import {createMemoryPlatform} from '../../dev/testing/createMemoryPlatform';
import {createPublicApiClient} from '../../src/api/createApiClient';
import {selectLeadById, selectOutboxItems} from '../../src/sync';
import {createAuthController} from '../../src/sync/createAuthController';

/** Runs the app's sign-in and sync code for the account `email`, on a device of its own. */
export function startApp(apiUrl, email) {
  const platform = createMemoryPlatform({apiUrl});
  let onAuthChange = () => {};
  const controller = createAuthController({
    platform,
    savePreference: async () => {},
    onChange(authState) {
      app.authState = authState;
      onAuthChange();
    },
  });
  const getSession = () => app.authState.session;

  async function requestSession(path, values) {
    const {data} = await createPublicApiClient(apiUrl).post(path, {
      email,
      password: TEST_PASSWORD,
      ...values,
    });
    await controller.signIn(data);
  }

  const app = {
    authState: null,
    controller,
    getSession,
    getState: () => getSession().store.getState(),
    getLead: leadId => selectLeadById(app.getState(), leadId),
    getItems: () => selectOutboxItems(app.getState()),
    createFile: content => ({
      uri: platform.controls.createTemporaryFile(content),
      mimeType: 'image/jpeg',
    }),

    logIn: () => requestSession('/auth/login'),
    async joinTeam(inviteCode) {
      const expiredTokens = await controller.listExpiredTokens();
      const values = {displayName: 'Sam Muster', language: 'en', inviteCode, expiredTokens};
      await requestSession('/auth/register', values);
    },

    saveChange: (op, leadId, payload, file) =>
      getSession().saveChanges([{op, leadId, payload, file}]),
    addNote: (leadId, text) => app.saveChange('note.add', leadId, {noteId: randomUUID(), text}),
    async createLead(eventId, lastName) {
      const leadId = randomUUID();
      await app.saveChange('lead.create', leadId, {eventId, fields: {lastName}});
      return leadId;
    },

    /** One round can depend on the one before it, as a file depends on its lead. */
    async synchronize() {
      for (let round = 0; round < 3; round++) {
        await getSession().syncNow();
        await getSession().waitForUploads();
      }
    },

    /** Starts the app again, and resolves to the reason for which the server ends its session. */
    async reopenUntilSignedOut(memberId) {
      await new Promise(resolve => {
        onAuthChange = () => app.authState.status === 'signedOut' && resolve();
        controller.restoreSession(memberId);
      });
      return app.authState.endReason;
    },
  };
  return app;
}
