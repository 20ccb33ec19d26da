import {applyCrmPreset} from '@fairjot/domain';
import {parseCsv} from '../exports/parsers.js';
import {requestAs} from './api.js';
import {completeExport, downloadExport, requestExport} from './exports.js';
import {saveLead} from './leads.js';

export function chooseCrm(admin, preset = 'salesforce') {
  const crmSettings = applyCrmPreset(null, preset);
  return requestAs(admin).patch('/team').send({crmSettings}).expect(200);
}

/** Saves a lead that every CRM accepts. */
export function saveCrmLead(member, event, lastName, fields) {
  return saveLead(member, event, {lastName, company: 'Nordwerk', isReviewed: true, ...fields});
}

export function requestCrmExport(admin, event, options) {
  return requestExport(admin, event, {format: 'crm', scope: 'new', ...options});
}

/** Returns the export with its `rows`. An export without leads has none. */
export async function downloadCrmExport(admin, event, options) {
  const crmExport = await completeExport(admin, requestCrmExport(admin, event, options));
  if (crmExport.errorCode === 'EXPORT_EMPTY') {
    return {...crmExport, rows: []};
  }
  const {body} = await downloadExport(crmExport).expect(200);
  return {...crmExport, rows: parseCsv(body)};
}

export function confirmCrmExport(admin, {id}) {
  return requestAs(admin).put(`/crm-exports/${id}/delivery`);
}

/** Exports as the app does: downloads the file, confirms it and deletes the server's copy. */
export async function deliverCrmExport(admin, event, options) {
  const crmExport = await downloadCrmExport(admin, event, options);
  if (crmExport.rows.length > 0) {
    await confirmCrmExport(admin, crmExport).expect(204);
  }
  await requestAs(admin).delete(`/exports/${crmExport.id}`).expect(204);
  return crmExport;
}

export async function exportLastNames(admin, event, options) {
  const {rows} = await deliverCrmExport(admin, event, options);
  return rows.map(row => row['Last Name']);
}

export async function readCrmPreview(admin, event, options) {
  const body = {eventId: event.id, filter: 'all', language: 'en', ...options};
  return (await requestAs(admin).post('/crm-preview').send(body).expect(200)).body;
}

export async function readCrmStatus(member, leadId) {
  return (await requestAs(member).get(`/leads/${leadId}/crm-status`).expect(200)).body;
}
