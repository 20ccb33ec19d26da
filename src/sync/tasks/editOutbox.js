import {validateOperation} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {getAttachedMediaId, isFailedCreation, removeSupersededValues} from '../operationRules';
import {INITIAL_RETRY_STATE} from '../retryPolicy';
import {getServerTime} from '../serverClock';
import {selectLeadById} from '../state/leadSelectors';
import {deleteUnsentItems, deleteLocalMedia} from './deleteLocalData';

/**
 * @typedef {object} Change
 * @property {string} op an operation name, such as `note.add`
 * @property {string} leadId
 * @property {object} [payload]
 * @property {number} [version] the lead's version when the form opened; by default the current one
 * @property {string} [createdAt] when the user acted; by default now
 * @property {{uri: string, mimeType: string}} [file] the file that the operation attaches
 */

function createItems(state, {op, leadId, payload = {}, version, file, ...change}) {
  // The queue compares an item's time with the device's clock.
  const createdAt = change.createdAt ?? new Date().toISOString();
  const operation = {
    id: createUuid(),
    op,
    leadId,
    version: version ?? selectLeadById(state, leadId)?.version ?? 0,
    createdAt: change.createdAt ?? getServerTime(state),
    payload,
  };
  validateOperation(operation);
  const operationItem = {...INITIAL_RETRY_STATE, id: operation.id, leadId, createdAt, operation};
  if (!file) {
    return [operationItem];
  }
  const id = getAttachedMediaId(operation);
  const upload = {id, kind: payload.kind ?? 'card', mimeType: file.mimeType};
  return [operationItem, {...INITIAL_RETRY_STATE, id, leadId, createdAt, upload}];
}

/** Editing a lead whose creation failed corrects that creation and sends it again. */
function correctFailedCreations(outbox, changes) {
  return outbox.updateItems(item => {
    const update = changes.find(({op, leadId}) => op === 'lead.update' && leadId === item.leadId);
    if (!update || !isFailedCreation(item)) {
      return item;
    }
    const {payload} = item.operation;
    const fields = {...payload.fields, ...update.payload.fields};
    return {
      ...item,
      ...INITIAL_RETRY_STATE,
      operation: {...item.operation, payload: {...payload, fields}},
    };
  });
}

/**
 * The server would send a mail before a cancellation in a later request arrives. The cancellation
 * stays in the outbox, since the server may have the mail already.
 */
function removeCancelledMails(outbox, changes) {
  const mailIds = changes.filter(({op}) => op === 'mail.cancel').map(({payload}) => payload.mailId);
  return outbox.removeItems(
    ({operation}) =>
      ['mail.send', 'mail.forward'].includes(operation?.op) &&
      mailIds.includes(operation.payload.mailId),
  );
}

/**
 * Puts all of `changes` and their files on disk, or none.
 * @param {Change[]} changes
 * @throws {import('@fairjot/domain').OperationError | import('../storage/StorageError').StorageError}
 */
export async function saveChanges({store, outbox, mediaFiles}, changes) {
  const itemGroups = changes.map(change => createItems(store.getState(), change));
  const files = itemGroups.flatMap(([, uploadItem], index) =>
    uploadItem ? [{upload: uploadItem.upload, uri: changes[index].file.uri}] : [],
  );
  try {
    for (const {upload, uri} of files) {
      await mediaFiles.queueFile(upload, uri);
    }
    await correctFailedCreations(outbox, changes);
    await outbox.addItems(itemGroups.flat());
  } catch (error) {
    await Promise.all(files.map(({upload}) => mediaFiles.deleteQueuedFile(upload)));
    throw error;
  }
  await removeCancelledMails(outbox, changes);
}

/** Saves `changes` in place of the failed item `itemId`. What they do not overwrite is sent again. */
export async function saveCorrection(context, itemId, changes) {
  const {outbox, store} = context;
  await saveChanges(context, changes);
  const failedItem = outbox.getItems().find(({id}) => id === itemId);
  const operation =
    failedItem && removeSupersededValues(store.getState(), failedItem, outbox.getItems());
  if (operation) {
    await outbox.updateItems(item =>
      item.id === itemId ? {...item, ...INITIAL_RETRY_STATE, operation} : item,
    );
  } else {
    await outbox.removeItems(({id}) => id === itemId);
  }
}

export function retryItems({outbox}, itemIds) {
  return outbox.updateItems(item =>
    itemIds.includes(item.id) ? {...item, ...INITIAL_RETRY_STATE} : item,
  );
}

/** Returns the change that removes the file of a discarded upload from its lead, or null. */
function createDetachChange(state, {id, leadId}) {
  const lead = selectLeadById(state, leadId);
  if (lead?.cardImageId === id) {
    return {op: 'cardImage.set', leadId: lead.id, payload: {cardImageId: null}};
  }
  return lead ? {op: 'attachment.delete', leadId: lead.id, payload: {attachmentId: id}} : null;
}

/** Removes the item `itemId`, and the items and files that depend on it. */
export async function discardItem(context, itemId) {
  const {outbox, store} = context;
  const item = outbox.getItems().find(({id}) => id === itemId);
  if (!item) {
    return;
  }
  if (item.operation?.op === 'lead.create') {
    await deleteUnsentItems(context, new Set([item.leadId]));
  } else if (item.operation) {
    await deleteLocalMedia(context, [getAttachedMediaId(item.operation)].filter(Boolean));
    await outbox.removeItems(({id}) => id === itemId);
  } else {
    await saveChanges(context, [createDetachChange(store.getState(), item)].filter(Boolean));
    await deleteLocalMedia(context, [itemId]);
  }
}
