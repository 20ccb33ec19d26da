import {waitUntil} from './waitUntil.mjs';

/** Requests an export in English, and resolves to it once it is done or has failed. */
export async function runExport(api, request, pollIntervalMs) {
  const {id} = await api.post('/exports', {language: 'en', ...request});
  async function findFinishedExport() {
    const serverExport = await api.get(`/exports/${id}`);
    return ['done', 'failed'].includes(serverExport.status) && serverExport;
  }
  return waitUntil('the export has finished', findFinishedExport, pollIntervalMs);
}
