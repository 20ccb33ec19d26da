/** @typedef {import('../../api/schema').components['schemas']['Material']} Material */

/** @param {Pick<Material, 'id' | 'kind' | 'title'> & Partial<Material>} material */
export function createMaterialRequest({id, kind, title, url, mediaId}) {
  return {method: 'put', url: `/materials/${id}`, body: {kind, title, url, mediaId}};
}

export function deleteMaterial(session, id) {
  return session.saveTeamChange(session.api.delete(`/materials/${id}`));
}

/** The caller chooses both ids, so that a retry creates no second document. */
export async function uploadDocument(session, {id, mediaId, title, uri}, onProgress) {
  const file = {id: mediaId, kind: 'document', uri, mimeType: 'application/pdf'};
  await session.uploadFile(file, onProgress);
  await session.saveConfiguration(() =>
    createMaterialRequest({id, kind: 'document', title, mediaId}),
  );
}
