import {getRemovedMediaIds} from '../operationRules';
import {selectIsLeadErased} from '../state/leadSelectors';

/** Deletes the files of `mediaIds` from the device, uploaded or not. */
export async function deleteLocalMedia({outbox, mediaFiles}, mediaIds) {
  if (mediaIds.length > 0) {
    await outbox.removeItems(item => item.upload && mediaIds.includes(item.id));
    await mediaFiles.deleteCachedFiles(mediaIds);
  }
}

/** Deletes the outbox items, queued files and drafts of `leadIds`. */
export async function deleteUnsentItems(context, leadIds) {
  const matchesLeadId = item => leadIds.has(item.leadId);
  const uploadItems = context.outbox.getItems().filter(item => item.upload && matchesLeadId(item));
  await context.mediaFiles.deleteCachedFiles(uploadItems.map(item => item.id));
  await context.outbox.removeItems(matchesLeadId);
  await context.drafts.deleteDrafts(draft => leadIds.has(draft.targetId));
}

/**
 * Deletes the outbox items of erased leads and removed attachments, and the shared exports that
 * may hold an erased lead.
 * @param {{previousLead: object | null, lead: object}[]} changes
 */
export async function deleteOrphanedItems(context, changes) {
  // The files and late operations of a merged-away lead belong to the survivor.
  const removedMediaIds = changes
    .filter(({lead}) => !lead.mergedIntoId)
    .flatMap(({previousLead, lead}) => getRemovedMediaIds(previousLead, lead));
  const erasedLeadIds = [
    ...context.outbox.getItems().map(item => item.leadId),
    ...context.drafts.listDrafts().map(draft => draft.targetId),
  ].filter(leadId => selectIsLeadErased(context.store.getState(), leadId));

  await deleteLocalMedia(context, removedMediaIds);
  await deleteUnsentItems(context, new Set(erasedLeadIds));
  if (changes.some(({lead}) => lead.erased && !lead.mergedIntoId)) {
    await context.platform.share.deleteSharedFiles();
  }
}

/** Stores leads that the server returned outside a pull. */
export async function storeServerLeads(context, leads) {
  await deleteOrphanedItems(context, await context.leadCache.storeLeads(leads));
}
