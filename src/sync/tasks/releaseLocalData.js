import {getDroppedMediaIds} from '../operationRules';
import {selectIsLeadErased} from '../state/leadSelectors';

/** Deletes the files with these ids from the device, uploaded or not. */
export async function releaseMedia({outbox, mediaFiles}, mediaIds) {
  if (mediaIds.length > 0) {
    await outbox.removeItems(item => item.upload && mediaIds.includes(item.id));
    await mediaFiles.deleteCachedFiles(mediaIds);
  }
}

/** Drops the unsent operations and files of these leads. */
export async function releaseLeads(context, leadIds) {
  const isReleased = item => leadIds.has(item.leadId);
  const uploadItems = context.outbox.getItems().filter(item => item.upload && isReleased(item));
  await context.mediaFiles.deleteCachedFiles(uploadItems.map(item => item.id));
  await context.outbox.removeItems(isReleased);
}

/**
 * Drops the unsent work for erased leads and removed attachments.
 * @param {{previousLead: object | null, lead: object}[]} changes
 */
export async function releaseRemovedData(context, changes) {
  // The files and late operations of a merged-away lead belong to the survivor.
  const removedMediaIds = changes
    .filter(({lead}) => !lead.mergedIntoId)
    .flatMap(({previousLead, lead}) => getDroppedMediaIds(previousLead, lead));
  const erasedLeadIds = context.outbox
    .getItems()
    .map(item => item.leadId)
    .filter(leadId => selectIsLeadErased(context.store.getState(), leadId));

  await releaseMedia(context, removedMediaIds);
  await releaseLeads(context, new Set(erasedLeadIds));
}

/** Stores leads that the server returned outside a pull. */
export async function storeServerLeads(context, leads) {
  await releaseRemovedData(context, await context.leadCache.storeLeads(leads));
}
