import {createNonApiResponseError} from '../api/HttpRequestError';
import {expandReceivedLead} from './compactForms';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

// The server's own request timeout.
const MAX_UPLOAD_TIMEOUT_MS = 15 * 60_000;

// A JSON response that is not from the API must not remove outbox items, so each body is checked.
function requireProperty({data, config}, property) {
  if (data[property] === undefined) {
    throw createNonApiResponseError(config.url);
  }
  return data;
}

/** @param {Schemas['LeadList']} body */
function expandLeads(body) {
  return {...body, leads: body.leads.map(expandReceivedLead)};
}

/** Resolves to a `SyncResponse` with whole leads. */
export async function postOperations(api, {deviceId, operations, otherOperationIds}) {
  const response = await api.post('/sync', {deviceId, items: operations, otherOperationIds});
  return expandLeads(requireProperty(response, 'results'));
}

/** Resolves to a `LeadPage` with whole leads. */
export async function fetchLeadPage(api, eventId, since) {
  const response = await api.get('/leads', {params: {eventId, since}});
  return expandLeads(requireProperty(response, 'leads'));
}

/** @returns {Promise<{revision: string | null, attendees: Schemas['Attendee'][], nextCursor: string | null}>} */
export async function fetchAttendeePage(api, eventId, cursor) {
  const response = await api.get(`/events/${eventId}/attendees`, {params: {cursor}});
  return requireProperty(response, 'attendees');
}

export async function fetchFollowUpEventIds(api) {
  return requireProperty(await api.get('/follow-up-events'), 'eventIds').eventIds;
}

/** @returns {Promise<{snapshot: Schemas['TeamSnapshot'], etag: string} | null>} null if unchanged */
export async function fetchTeam(api, etag, eventIds = []) {
  const response = await api.get('/team', {
    params: {eventIds: eventIds.join(',') || undefined},
    headers: etag ? {'If-None-Match': etag} : {},
    validateStatus: status => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : {snapshot: requireProperty(response, 'team'), etag: response.headers.etag ?? null};
}

/**
 * Resolves to false when the lead no longer references the file, which the server then discards.
 * @param {(fraction: number) => void} [onProgress]
 */
export async function postMedia(api, upload, onProgress) {
  const {id, kind, leadId, formPart, timeoutMs = MAX_UPLOAD_TIMEOUT_MS} = upload;
  const form = new FormData();
  form.append('id', id);
  form.append('kind', kind);
  if (leadId) {
    form.append('leadId', leadId);
  }
  form.append('file', formPart);
  const response = await api.post('/media', form, {
    // Without this header, axios labels a React Native FormData body as URL-encoded.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: Math.min(timeoutMs, MAX_UPLOAD_TIMEOUT_MS),
    onUploadProgress: ({progress}) => onProgress?.(progress ?? 0),
  });
  return requireProperty(response, 'id').url !== null;
}

/** @returns {Promise<{id: string, variant: string, url: string}[]>} */
export async function fetchMediaUrls(api, items) {
  return requireProperty(await api.post('/media/urls', {items}), 'urls').urls;
}

/** @returns {Promise<{items: {id: string, kind: string, leadId: string | null}[], hasMore: boolean}>} */
export async function fetchMissingMedia(api, afterId) {
  return requireProperty(await api.get('/media/missing', {params: {after: afterId}}), 'items');
}

/** Resolves to the ids of the `leads` that can hold changes which a restore has lost. */
export async function fetchNeededLeadIds(api, restoreId, leads) {
  const body = {restoreId, leads: leads.map(({id, version}) => ({id, version}))};
  return requireProperty(await api.post('/recovery/versions', body), 'neededIds').neededIds;
}

/** Takes compact leads. Resolves to `{id, isComplete}` for each, or for the first ones. */
export async function postLeadCopies(api, restoreId, leads) {
  return requireProperty(await api.post('/recovery/leads', {restoreId, leads}), 'results').results;
}
