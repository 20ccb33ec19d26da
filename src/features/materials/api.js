/** @typedef {import('../../api/schema').components['schemas']['Material']} Material */

/** @param {Pick<Material, 'id' | 'kind' | 'title'> & Partial<Material>} material */
export function saveMaterial(session, {id, kind, title, url, mediaId}) {
  return session.saveTeamChange(session.api.put(`/materials/${id}`, {kind, title, url, mediaId}));
}

export function deleteMaterial(session, id) {
  return session.saveTeamChange(session.api.delete(`/materials/${id}`));
}

/** The caller chooses both ids, so that a retry creates no second document. */
export async function uploadDocument(session, {id, mediaId, title, uri}, onProgress) {
  const file = {id: mediaId, kind: 'document', uri, mimeType: 'application/pdf'};
  await session.uploadFile(file, onProgress);
  await saveMaterial(session, {id, kind: 'document', title, mediaId});
}
