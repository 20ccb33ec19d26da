import {replaceMemberIds} from '@fairjot/domain';
import {selectCurrentMember} from '../state/teamSelectors';
import {hasEncryptedStorage} from '../storage/encryptedStorage';
import {DEVICE_ID_KEY, openMemberData} from '../storage/memberData';
import {isOutboxKey} from '../storage/outbox';
import {upgradeStorage} from './upgradeStorage';

async function adoptOutbox({platform, api, outbox, mediaFiles}, member, previousId) {
  const previousData = await openMemberData(platform, previousId);
  await upgradeStorage({...previousData, api});
  // Under the session's device id, an item would replace the member's newer edit without a conflict.
  const {[DEVICE_ID_KEY]: deviceId} = await previousData.storage.readKeys([DEVICE_ID_KEY]);
  // A kill before the deletion below leaves items that were already adopted.
  const adoptedIds = new Set(outbox.getItems().map(item => item.id));
  const items = Object.values(await previousData.storage.readEntries(isOutboxKey))
    .filter(item => !adoptedIds.has(item.id))
    .map(item => ({...item, deviceId}))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

  for (const {upload} of items.filter(item => item.upload)) {
    const uri = await previousData.mediaFiles.getQueuedUri(upload);
    if (uri) {
      await mediaFiles.queueFile(upload, uri);
    }
  }
  await outbox.addItems(replaceMemberIds(items, [member]));
  await previousData.deleteAllData();
}

/**
 * In format version 1, rejoining with another password made a second member, and the first one's
 * unsent work stayed on the device. Moves it to the session's outbox, and tells whether it did.
 */
export async function adoptPreviousOutboxes(context) {
  const member = selectCurrentMember(context.store.getState());
  let hasAdopted = false;
  for (const previousId of member?.previousIds ?? []) {
    if (await hasEncryptedStorage(context.platform, previousId)) {
      await adoptOutbox(context, member, previousId);
      hasAdopted = true;
    }
  }
  return hasAdopted;
}
