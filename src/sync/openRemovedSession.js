import {createApiClient} from '../api/createApiClient';
import {openMemberData} from './storage/memberData';

/**
 * Opens the session of a removed member, which can only join a team or delete the account. It ends
 * like a session of `openSession`. Its tokens are not stored, so it does not outlive the app.
 */
export async function openRemovedSession({platform, memberId, tokens, onSessionEnd}) {
  let currentTokens = tokens;
  const tokenStore = {
    getTokens: () => currentTokens,
    saveTokens(newTokens) {
      currentTokens = newTokens;
    },
  };
  const abortController = new AbortController();
  const {signal} = abortController;
  const {countUnsentChanges, deleteCache, deleteAllData} = await openMemberData(platform, memberId);

  return {
    memberId,
    api: createApiClient({apiUrl: platform.apiUrl, tokenStore, onSessionEnd, signal}),
    getAccessToken: () => currentTokens.accessToken,
    getRefreshToken: () => currentTokens.refreshToken,
    close: () => abortController.abort(),
    deleteTokens: () => tokenStore.saveTokens({}),
    countUnsentChanges,
    deleteCache,
    deleteAllData,
  };
}
