import {v4 as createUuid} from 'uuid';
import {buildErrorResponse} from './mockHttp';

/**
 * Answers `GET /team` and configuration saves, and refuses a save that names an outdated revision.
 * `applyRequest(snapshot, request)` returns the parts of the snapshot that a save changes.
 */
export function mockTeamServer(http, initialSnapshot, applyRequest = () => ({})) {
  let snapshot = initialSnapshot;
  let isNextResponseLost = false;
  const savedBodies = [];

  function changeSnapshot(parts) {
    snapshot = {...snapshot, ...parts, revision: createUuid()};
  }

  function saveRequest(request) {
    if (request.headers['Team-Revision'] !== snapshot.revision) {
      return buildErrorResponse(409, 'STALE_REVISION');
    }
    savedBodies.push(request.body);
    changeSnapshot(applyRequest(snapshot, request));
    if (isNextResponseLost) {
      isNextResponseLost = false;
      throw new Error('Network Error');
    }
    return {data: snapshot};
  }

  http.respondTo('GET', '/team', () => ({data: snapshot}));
  http.respondTo('PUT', '/', saveRequest);
  http.respondTo('PATCH', '/', saveRequest);
  return {
    savedBodies,
    /** Saves another admin's change, of which the device has not heard yet. */
    changeSnapshot,
    loseNextResponse() {
      isNextResponseLost = true;
    },
  };
}
