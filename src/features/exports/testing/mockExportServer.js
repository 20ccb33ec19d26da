export const EXPORT_ID = '5d0c1f0e-6f0b-4c57-9a55-0c1d5a3f7b11';

export function buildExport(overrides) {
  return {
    id: EXPORT_ID,
    status: 'done',
    errorCode: null,
    progress: 1,
    leadCount: 1,
    fileName: 'leads.vcf',
    mimeType: 'text/vcard',
    url: 'https://api.fairjot.example/api/v1/exports/files/token',
    ...overrides,
  };
}

/** Answers the export routes with a finished export, and serves its file. */
export function mockExportServer(http) {
  http.respondTo('POST', '/exports', {status: 202, data: buildExport()});
  http.respondTo('POST', '/leads/', {status: 202, data: buildExport()});
  http.respondTo('DELETE', '/exports/', {status: 204});
  jest.spyOn(global, 'fetch').mockImplementation(async () => new Response('BEGIN:VCARD'));
}

export function listRequests(http, method) {
  return http.requests.filter(request => request.method === method);
}
