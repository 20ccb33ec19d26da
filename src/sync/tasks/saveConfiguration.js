// Each repetition needs yet another change to the team within one round trip.
const MAX_ATTEMPT_COUNT = 5;

/**
 * Saves team configuration without overwriting a change that this device has not seen. The server
 * refuses a request that was built on an outdated revision. The snapshot is then reloaded, and
 * `createRequest` builds the request again, or throws if the change affects it.
 *
 * @param {(state: object) => {method: 'put' | 'patch', url: string, body: object}} createRequest
 */
export async function saveConfiguration({api, store, teamCache}, createRequest) {
  await teamCache.loadOmittedEvents();
  for (let attemptCount = 1; ; attemptCount += 1) {
    const state = store.getState();
    const {method, url, body} = createRequest(state);
    const headers = {'Team-Revision': state.team.snapshot.revision};
    try {
      const {data: snapshot} = await api[method](url, body, {headers});
      return await teamCache.storeChangedTeam(snapshot);
    } catch (error) {
      if (error.code !== 'STALE_REVISION' || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    await teamCache.refreshTeam();
  }
}
