import {createPublicApiClient, SESSION_END_CODES} from '../api/createApiClient';
import {
  createNonApiResponseError,
  HttpRequestError,
  reportUnknownOutcome,
} from '../api/HttpRequestError';
import {openRemovedSession} from './openRemovedSession';
import {openSession} from './openSession';
import {recordServerRestoreId} from './recovery/archiveCache';
import {deleteExpiredToken, listExpiredTokens, storeExpiredToken} from './recovery/expiredTokens';
import {createSerialQueue} from './scheduling';
import {openEncryptedStorage} from './storage/encryptedStorage';
import {storeTokens} from './tokenStore';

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
async function deleteSessionData({keychain}, session, endReason) {
  try {
    if (endReason === 'ACCOUNT_DELETED') {
      await session.deleteAllData();
    } else if (endReason === 'SESSION_EXPIRED') {
      await storeExpiredToken(keychain, session.memberId, session.getAccessToken());
    } else {
      // Only the sign-out sheet asks before drafts are deleted.
      await session.deleteCache({keepsDrafts: endReason === 'MEMBER_REMOVED'});
    }
  } finally {
    await session.deleteTokens();
  }
}

/** Opens and ends the device's one session, and reports each new `AuthState` to `onChange`. */
export function createAuthController({platform, savePreference, onChange}) {
  const publicApi = createPublicApiClient(platform.apiUrl);
  let session = null;
  // A session that is closed while it opens would keep syncing beside the next one.
  const enqueueTask = createSerialQueue();

  async function endSession(endReason) {
    const endedSession = session;
    if (!endedSession) {
      return;
    }
    session = null;
    let unsentCount = 0;
    try {
      await endedSession.close();
      await deleteSessionData(platform, endedSession, endReason);
      await savePreference('memberId', null);
      if (endReason === 'MEMBER_REMOVED') {
        unsentCount = await endedSession.countUnsentChanges();
      }
    } finally {
      onChange({status: 'signedOut', session: null, endReason, unsentCount});
    }
  }

  async function startSession(memberId) {
    session = memberId ? await openSession({platform, memberId, onSessionEnd: endSession}) : null;
    onChange({status: session ? 'signedIn' : 'signedOut', session, endReason: null});
    session?.startSync().catch(error => onChange(createFailedState(error)));
  }

  async function startRemovedSession(memberId, tokens) {
    session = await openRemovedSession({platform, memberId, tokens, onSessionEnd: endSession});
    // The cache is still there if the session expired before the removal.
    await session.deleteCache({keepsDrafts: true});
    const unsentCount = await session.countUnsentChanges();
    onChange({status: 'removed', session: null, endReason: 'MEMBER_REMOVED', unsentCount});
  }

  /** Takes the body of a register, login or password reset response. */
  async function signIn({memberId, isRemoved, restoreId, ...tokens}) {
    if (!memberId) {
      throw createNonApiResponseError('/auth');
    }
    if (restoreId) {
      const {storage} = await openEncryptedStorage(platform, memberId);
      await recordServerRestoreId(storage, restoreId);
    }
    await deleteExpiredToken(platform.keychain, memberId);
    if (isRemoved) {
      await enqueueTask(() => startRemovedSession(memberId, tokens));
      return;
    }
    await storeTokens(platform.keychain, memberId, tokens);
    await savePreference('memberId', memberId);
    await enqueueTask(() => startSession(memberId));
  }

  return {
    publicApi,
    signIn,

    /** Opens the stored session of `memberId`, which is null when nobody is signed in. */
    async restoreSession(memberId) {
      onChange(LOADING_STATE);
      await enqueueTask(() => startSession(memberId)).catch(error =>
        onChange(createFailedState(error)),
      );
    },

    /** For the status `removed`. */
    async rejoinTeam(inviteCode) {
      const expiredTokens = await listExpiredTokens(platform.keychain);
      const {data} = await session.api.post('/account/membership', {inviteCode, expiredTokens});
      await signIn(data);
    },

    async signOut() {
      const refreshToken = session?.getRefreshToken();
      const sessionEnd = endSession('SIGNED_OUT');
      // Signing out works offline too. The token is gone from the device, and expires by itself.
      publicApi.post('/auth/logout', {refreshToken}).catch(() => {});
      await sessionEnd;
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
