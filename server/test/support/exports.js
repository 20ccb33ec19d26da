import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {taskList} from '../../src/jobs/exports.js';
import {getExportDirectory} from '../../src/services/exports/exportFiles.js';
import {requestAs, requestPublicUrl} from './api.js';
import {runQueuedJobs} from './jobs.js';

export function requestExport(member, event, options) {
  const body = {eventId: event.id, format: 'csv', filter: 'all', language: 'en', ...options};
  return requestAs(member).post('/exports').send(body);
}

export function runExportJobs() {
  return runQueuedJobs(taskList);
}

export function fetchExport(member, {id}) {
  return requestAs(member).get(`/exports/${id}`);
}

/** Awaits `request`, which starts an export, runs the worker, and returns the export's state. */
export async function completeExport(member, request) {
  const {body} = await request.expect(202);
  await runExportJobs();
  return (await fetchExport(member, body).expect(200)).body;
}

export function downloadExport({url}) {
  return requestPublicUrl(url).responseType('blob');
}

export async function listExportFiles(team) {
  const directoryPath = getExportDirectory(team.id);
  return existsSync(directoryPath) ? readdir(directoryPath) : [];
}
