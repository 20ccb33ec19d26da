import {createPublicApiClient, SESSION_END_CODES} from '../api/createApiClient';
import {
  createNonApiResponseError,
  HttpRequestError,
  reportUnknownOutcome,
} from '../api/HttpRequestError';
import {getApiUrl} from '../api/serverAddress';
import {openRemovedSession} from './openRemovedSession';
import {openSession} from './openSession';
import {recordServerRestoreId} from './recovery/archiveCache';
import {deleteExpiredToken, listExpiredTokens, storeExpiredToken} from './recovery/expiredTokens';
import {createSerialQueue} from './scheduling';
import {createInitialServers, createServerPlatform, selectServer} from './servers';
import {openEncryptedStorage} from './storage/encryptedStorage';
import {storeTokens} from './tokenStore';

// A member id becomes part of database and directory names.
const MEMBER_ID_PATTERN = /^[\w-]+$/;

/**
 * @typedef {object} AuthState
 * @property {'loading' | 'failed' | 'signedOut' | 'signedIn' | 'removed'} status
 * @property {object | null} session null unless `signedIn`
 * @property {number} [unsentCount] the changes that a removed member has not sent
 * @property {HttpRequestError} [requestError] with `failed`, unless the storage is the cause
 * @property {'SIGNED_OUT' | 'SESSION_EXPIRED' | 'MEMBER_REMOVED' | 'ACCOUNT_DELETED' | null} endReason
 */

/** @type {AuthState} */
export const LOADING_STATE = {status: 'loading', session: null, endReason: null};

/** Returns the `AuthState` after `openSession` has rejected with `error`. */
function createFailedState(error) {
  if (SESSION_END_CODES.includes(error.code)) {
    return {status: 'signedOut', session: null, endReason: error.code};
  }
  const requestError = error instanceof HttpRequestError ? error : undefined;
  return {...LOADING_STATE, status: 'failed', requestError};
}

/** Deletes the tokens last, so that a killed app detects a removal again and repeats this. */
async function deleteSessionData({keychain}, session, endReason, keepsDrafts) {
  try {
    if (endReason === 'ACCOUNT_DELETED') {
      await session.deleteAllData();
    } else if (endReason === 'SESSION_EXPIRED') {
      await storeExpiredToken(keychain, session.memberId, session.getAccessToken());
    } else {
      await session.deleteCache({keepsDrafts});
    }
  } finally {
    await session.deleteTokens();
  }
}

/** Opens and ends the device's one session, and reports each new `AuthState` to `onChange`. */
export function createAuthController({platform, servers: storedServers, savePreference, onChange}) {
  let servers = storedServers ?? createInitialServers(platform);
  const getServerPlatform = (origin = servers.currentOrigin) =>
    createServerPlatform(platform, servers, origin);
  let session = null;
  // A session that is closed while it opens would keep syncing beside the next one.
  const enqueueTask = createSerialQueue();

  async function endSession(endReason, {keepsDrafts = true} = {}) {
    const endedSession = session;
    if (!endedSession) {
      return;
    }
    const serverPlatform = getServerPlatform();
    session = null;
    let unsentCount = 0;
    try {
      await endedSession.close();
      await deleteSessionData(serverPlatform, endedSession, endReason, keepsDrafts);
      await savePreference('memberId', null);
      if (endReason === 'MEMBER_REMOVED') {
        unsentCount = await endedSession.countUnsentChanges();
      }
    } finally {
      onChange({status: 'signedOut', session: null, endReason, unsentCount});
    }
  }

  async function startSession(memberId) {
    const options = {platform: getServerPlatform(), memberId, onSessionEnd: endSession};
    session = memberId ? await openSession(options) : null;
    onChange({status: session ? 'signedIn' : 'signedOut', session, endReason: null});
    session?.startSync().catch(error => onChange(createFailedState(error)));
  }

  async function startRemovedSession(memberId, tokens) {
    session = await openRemovedSession({
      platform: getServerPlatform(),
      memberId,
      tokens,
      onSessionEnd: endSession,
    });
    // The cache is still there if the session expired before the removal.
    await session.deleteCache({keepsDrafts: true});
    const unsentCount = await session.countUnsentChanges();
    onChange({status: 'removed', session: null, endReason: 'MEMBER_REMOVED', unsentCount});
  }

  async function switchServer(origin) {
    const newServers = selectServer(servers, origin);
    // A second sign-in can answer after the first one has opened its session.
    await session?.close();
    session = null;
    await savePreference('branding', null);
    await savePreference('servers', newServers);
    servers = newServers;
  }

  async function applySignIn({memberId, isRemoved, restoreId, ...tokens}, origin) {
    if (origin !== servers.currentOrigin) {
      await switchServer(origin);
    }
    const serverPlatform = getServerPlatform();
    if (restoreId) {
      const {storage} = await openEncryptedStorage(serverPlatform, memberId);
      await recordServerRestoreId(storage, restoreId);
    }
    await deleteExpiredToken(serverPlatform.keychain, memberId);
    if (isRemoved) {
      await startRemovedSession(memberId, tokens);
      return;
    }
    await storeTokens(serverPlatform.keychain, memberId, tokens);
    await savePreference('memberId', memberId);
    await startSession(memberId);
  }

  /** Takes the body of a register, login or password reset response from the server at `origin`. */
  async function signIn(body, origin = servers.currentOrigin) {
    if (!MEMBER_ID_PATTERN.test(body.memberId ?? '')) {
      throw createNonApiResponseError('/auth');
    }
    await enqueueTask(() => applySignIn(body, origin));
  }

  async function signOut(options) {
    const refreshToken = session?.getRefreshToken();
    const publicApi = createPublicApiClient(getApiUrl(servers.currentOrigin));
    const sessionEnd = endSession('SIGNED_OUT', options);
    // Signing out works offline too. The token is gone from the device, and expires by itself.
    publicApi.post('/auth/logout', {refreshToken}).catch(() => {});
    await sessionEnd;
  }

  return {
    signIn,
    signOut: () => signOut({keepsDrafts: false}),
    signOutKeepingDrafts: () => signOut({keepsDrafts: true}),
    listExpiredTokens: origin => listExpiredTokens(getServerPlatform(origin).keychain),

    /** Opens the stored session of `memberId`, which is null when nobody is signed in. */
    async restoreSession(memberId) {
      onChange(LOADING_STATE);
      await enqueueTask(() => startSession(memberId)).catch(error =>
        onChange(createFailedState(error)),
      );
    },

    /** For the status `removed`. */
    async rejoinTeam(inviteCode) {
      const expiredTokens = await listExpiredTokens(getServerPlatform().keychain);
      const {data} = await session.api.post('/account/membership', {inviteCode, expiredTokens});
      await signIn(data);
    },

    /** After a lost response, the session's next request learns of the deletion and ends it. */
    async deleteAccount({password, scope}) {
      const request = session.api.post('/account/deletion', {password, scope});
      await reportUnknownOutcome(request, 'ACCOUNT_DELETION_UNCONFIRMED');
      await endSession('ACCOUNT_DELETED');
    },

    closeSession: () => enqueueTask(() => session?.close()),
  };
}
