import {selectMaterials, selectPreference} from '../../sync';

export const CACHED_DOCUMENTS_PREFERENCE = 'cachedDocumentIds';
const NO_IDS = [];

export function selectDocumentMediaIds(state) {
  return selectMaterials(state)
    .map(material => material.mediaId)
    .filter(Boolean);
}

/** Returns the media ids of the documents whose files are on this device. */
export function selectCachedDocumentIds(state) {
  return selectPreference(state, CACHED_DOCUMENTS_PREFERENCE) ?? NO_IDS;
}

export function selectMaterialById(state, materialId) {
  return selectMaterials(state).find(material => material.id === materialId) ?? null;
}
