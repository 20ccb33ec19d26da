import {getMediaIds} from '@fairjot/domain';
import {postOperations} from '../api';
import {getAttachedMediaId, isFailedCreation, removeSupersededValues} from '../operationRules';
import {isDue, markFailed, recordFailedAttempt} from '../retryPolicy';
import {takeBatch} from '../takeBatch';
import {deleteUnsentItems, deleteLocalMedia, storeServerLeads} from './deleteLocalData';

const MAX_BATCH_ITEM_COUNT = 50;
// At this `failureCount` an item is sent alone, so that one which the server cannot process fails no other.
const MAX_BATCHED_FAILURE_COUNT = 2;

/** Returns the next items in order. The whole queue waits while its first item backs off. */
function getNextBatch(items, maxItemCount = MAX_BATCH_ITEM_COUNT) {
  const blockedLeadIds = new Set(items.filter(isFailedCreation).map(item => item.leadId));
  const queuedItems = items.filter(
    item => item.operation && item.status === 'queued' && !blockedLeadIds.has(item.leadId),
  );
  if (queuedItems.length === 0 || !isDue(queuedItems[0])) {
    return [];
  }
  if (queuedItems[0].failureCount >= MAX_BATCHED_FAILURE_COUNT) {
    return [queuedItems[0]];
  }
  // A request names one device, and an adopted item has a `deviceId` of its own.
  const otherDeviceIndex = queuedItems.findIndex(item => item.deviceId !== queuedItems[0].deviceId);
  const deviceItems =
    otherDeviceIndex === -1 ? queuedItems : queuedItems.slice(0, otherDeviceIndex);
  return takeBatch(deviceItems, maxItemCount);
}

/** The server keeps the ids of these operations, if applied. Null makes it keep all ids. */
function listOtherOperationIds(items, batch) {
  const otherItems = items.filter(item => item.operation && !batch.includes(item));
  return otherItems.length > MAX_BATCH_ITEM_COUNT ? null : otherItems.map(item => item.id);
}

async function sendBatch({api, outbox, deviceId: sessionDeviceId}, batch) {
  const deviceId = batch[0].deviceId ?? sessionDeviceId;
  const operations = batch.map(item => item.operation);
  const otherOperationIds = listOtherOperationIds(outbox.getItems(), batch);
  try {
    return await postOperations(api, {deviceId, operations, otherOperationIds});
  } catch (error) {
    const ids = new Set(batch.map(item => item.id));
    await outbox.updateItems(item => (ids.has(item.id) ? recordFailedAttempt(item, error) : item));
    throw error;
  }
}

/** Marks rejected items as failed. The later items of a rejected creation stay queued behind it. */
function recordRejections(outbox, rejections) {
  const blockedLeadIds = new Set(
    rejections.filter(({item}) => item.operation.op === 'lead.create').map(({item}) => item.leadId),
  );
  const resultsById = new Map(
    rejections
      .filter(({item}) => item.operation.op === 'lead.create' || !blockedLeadIds.has(item.leadId))
      .map(({item, result}) => [item.id, result]),
  );
  return outbox.updateItems(item =>
    resultsById.has(item.id) ? markFailed(item, resultsById.get(item.id)) : item,
  );
}

/** Removes the values that `appliedItems` supersede from failed items. Returns the emptied items. */
async function removeSupersededChanges({outbox, store}, appliedItems) {
  const supersededItems = [];
  await outbox.updateItems(item => {
    if (item.status !== 'failed' || !item.operation) {
      return item;
    }
    const operation = removeSupersededValues(store.getState(), item, appliedItems);
    if (!operation) {
      supersededItems.push(item);
    }
    return operation && operation !== item.operation ? {...item, operation} : item;
  });
  return supersededItems;
}

async function recordResults(context, batch, {results, leads}) {
  const {outbox} = context;
  const outcomes = batch.map((item, index) => ({item, result: results[index]}));
  const rejections = outcomes.filter(({result}) => result.status === 'rejected');
  const appliedItems = outcomes
    .filter(({result}) => result.status !== 'rejected')
    .map(({item}) => item);
  const erasedLeadIds = rejections
    .filter(({result}) => result.code === 'LEAD_ERASED')
    .map(({item}) => item.leadId);

  // The leads are stored first, so a change is never in neither the cache nor the outbox.
  await storeServerLeads(context, leads);
  await deleteUnsentItems(context, new Set(erasedLeadIds));
  await recordRejections(outbox, rejections);
  const completedItems = [
    ...appliedItems,
    ...(await removeSupersededChanges(context, appliedItems)),
  ];

  // A file that was attached and removed again before its upload is referenced by no lead.
  const referencedMediaIds = new Set(leads.flatMap(getMediaIds));
  const unreferencedMediaIds = completedItems
    .map(item => getAttachedMediaId(item.operation))
    .filter(id => id && !referencedMediaIds.has(id));
  await deleteLocalMedia(context, unreferencedMediaIds);

  const completedIds = new Set(completedItems.map(item => item.id));
  await outbox.removeItems(item => completedIds.has(item.id));
}

/** Sends the outbox's operations in order until none is due. Throws when a request fails. */
export async function pushOperations(context, onBatchSent) {
  let batch = getNextBatch(context.outbox.getItems());
  while (batch.length > 0) {
    const response = await sendBatch(context, batch);
    // When the leads are large, the server answers only the first items. The rest are sent again.
    const resultCount = response.results.length;
    await recordResults(context, batch.slice(0, resultCount), response);
    onBatchSent();
    const maxItemCount = resultCount < batch.length ? resultCount : MAX_BATCH_ITEM_COUNT;
    batch = getNextBatch(context.outbox.getItems(), maxItemCount);
  }
}
