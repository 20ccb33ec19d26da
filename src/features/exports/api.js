/** @typedef {import('../../api/schema').components['schemas']['Export']} Export */
/** @typedef {import('../../api/schema').components['schemas']['ExportRequest']} ExportRequest */
/** @typedef {import('../../api/schema').components['schemas']['CrmPreview']} CrmPreview */

// The server reads every lead of the event, and a CRM export cannot start without the result.
const CRM_PREVIEW_TIMEOUT_MS = 120_000;

/**
 * @param {ExportRequest} request
 * @returns {Promise<Export>}
 */
export async function createEventExport(api, request) {
  return (await api.post('/exports', request)).data;
}

/** @returns {Promise<Export>} */
export async function createLeadExport(api, leadId, language) {
  return (await api.post(`/leads/${leadId}/export`, {language})).data;
}

/** @returns {Promise<Export>} */
export async function createContactExport(api, {leadIds, attendeeIds}, language) {
  return (await api.post('/contact-exports', {leadIds, attendeeIds, language})).data;
}

/** @returns {Promise<Export>} */
export async function fetchExport(api, exportId) {
  return (await api.get(`/exports/${exportId}`)).data;
}

export function deleteExport(api, exportId) {
  return api.delete(`/exports/${exportId}`);
}

export function createCrmSettingsRequest(crmSettings) {
  return {method: 'patch', url: '/team', body: {crmSettings}};
}

/** @returns {Promise<CrmPreview>} */
export async function fetchCrmPreview(api, request) {
  return (await api.post('/crm-preview', request, {timeout: CRM_PREVIEW_TIMEOUT_MS})).data;
}

export function confirmCrmExport(api, exportId) {
  return api.put(`/crm-exports/${exportId}/delivery`);
}

export function cancelCrmExport(api, exportId) {
  return api.delete(`/crm-exports/${exportId}/delivery`);
}

export async function fetchLeadCrmStatus(api, leadId) {
  return (await api.get(`/leads/${leadId}/crm-status`)).data;
}
