import {createUrlSigner} from '../createUrlSigner.js';

const urlSigner = createUrlSigner({
  resourceName: 'export',
  routePath: '/exports/files',
  lifetime: '2m',
});

export function createExportUrl({teamId, id}) {
  return urlSigner.createUrl({teamId, exportId: id});
}

/** Returns `{teamId, exportId}`. */
export function verifyExportToken(token) {
  return urlSigner.verifyToken(token);
}
