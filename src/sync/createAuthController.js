import {createPublicApiClient, SESSION_END_CODES} from '../api/createApiClient';
import {createNonApiResponseError, HttpRequestError} from '../api/HttpRequestError';
import {openSession} from './openSession';
import {createSerialQueue} from './scheduling';
import {selectActiveMembers} from './state/teamSelectors';
import {storeTokens} from './tokenStore';

/**
 * @typedef {object} AuthState
 * @property {'loading' | 'failed' | 'signedOut' | 'signedIn'} status
 * @property {object | null} session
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
async function deleteSessionData(session, endReason) {
  try {
    if (endReason === 'ACCOUNT_DELETED') {
      await session.deleteAllData();
    } else if (endReason !== 'SESSION_EXPIRED') {
      await session.deleteCache();
    }
  } finally {
    await session.deleteTokens();
  }
}

/** Opens and ends the device's one session, and reports each new `AuthState` to `onChange`. */
export function createAuthController({platform, savePreference, onChange}) {
  const publicApi = createPublicApiClient(platform.apiUrl);
  let session = null;
  let isDeletingAccount = false;
  // A session that is closed while it opens would keep syncing beside the next one.
  const enqueueTask = createSerialQueue();

  async function endSession(endReason) {
    const endedSession = session;
    if (!endedSession) {
      return;
    }
    session = null;
    try {
      await endedSession.close();
      await deleteSessionData(endedSession, endReason);
      await savePreference('memberId', null);
    } finally {
      onChange({status: 'signedOut', session: null, endReason});
    }
  }

  async function startSession(memberId) {
    // Deleting the account makes concurrent requests report a removed member.
    const onSessionEnd = code => !isDeletingAccount && endSession(code);
    session = memberId ? await openSession({platform, memberId, onSessionEnd}) : null;
    onChange({status: session ? 'signedIn' : 'signedOut', session, endReason: null});
    session?.startSync();
  }

  return {
    publicApi,

    /** Opens the stored session of `memberId`, which is null when nobody is signed in. */
    async restoreSession(memberId) {
      onChange(LOADING_STATE);
      await enqueueTask(() => startSession(memberId)).catch(error =>
        onChange(createFailedState(error)),
      );
    },

    /** Takes the body of a register, login or password reset response. */
    async signIn({memberId, ...tokens}) {
      if (!memberId) {
        throw createNonApiResponseError('/auth');
      }
      await storeTokens(platform.keychain, memberId, tokens);
      await savePreference('memberId', memberId);
      await enqueueTask(() => startSession(memberId));
    },

    async signOut() {
      const refreshToken = session?.getRefreshToken();
      const sessionEnd = endSession('SIGNED_OUT');
      // Signing out works offline too. The token is gone from the device, and expires by itself.
      publicApi.post('/auth/logout', {refreshToken}).catch(() => {});
      await sessionEnd;
    },

    async deleteAccount(password) {
      isDeletingAccount = true;
      try {
        const scope = selectActiveMembers(session.store.getState()).length > 1 ? 'account' : 'team';
        await session.api.post('/account/deletion', {password, scope});
        await endSession('ACCOUNT_DELETED');
      } finally {
        isDeletingAccount = false;
      }
    },

    closeSession: () => enqueueTask(() => session?.close()),
  };
}
