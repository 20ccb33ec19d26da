import {listChangeItems} from '../listChangeItems';
import {archiveCache, isRecoveryKey} from '../recovery/archiveCache';
import {readCopyMediaIds} from '../recovery/copyStore';
import {isDraftKey} from './draftStore';
import {openEncryptedStorage} from './encryptedStorage';
import {createMediaFiles} from './mediaFiles';
import {isOutboxKey} from './outbox';

export const DEVICE_ID_KEY = 'deviceId';

/**
 * Opens what this device stores for one member, without loading or upgrading it. A removed member's
 * data can stay in format version 1, since its upgrade needs the team.
 */
export async function openMemberData(platform, memberId) {
  const {storage, version1Storage} = await openEncryptedStorage(platform, memberId);
  const mediaFiles = createMediaFiles(platform, memberId);
  const isKeptKey = key => isOutboxKey(key) || isRecoveryKey(key) || key === DEVICE_ID_KEY;
  let isDeleted = false;

  return {
    storage,
    version1Storage,
    mediaFiles,
    isDataDeleted: () => isDeleted,

    async countUnsentChanges() {
      const entries = {
        ...(await version1Storage.readEntries(isOutboxKey)),
        ...(await storage.readEntries(isOutboxKey)),
      };
      return listChangeItems(Object.values(entries)).length;
    },

    /**
     * Deletes what the server also has. The outbox and what a restored server lacks stay for the
     * next sign-in, and so do drafts with `keepsDrafts`.
     */
    async deleteCache({keepsDrafts = false} = {}) {
      await archiveCache(storage);
      mediaFiles.retainCachedFiles(await readCopyMediaIds(storage));
      // On a full device, deleting the files frees the space that the database write needs.
      await mediaFiles.deleteCache();
      await version1Storage.removeEntriesExcept(isKeptKey);
      await storage.removeEntriesExcept(key => isKeptKey(key) || (keepsDrafts && isDraftKey(key)));
    },

    async deleteAllData() {
      isDeleted = true;
      await version1Storage.clearEntries();
      await storage.destroyStorage();
      await mediaFiles.deleteAllFiles();
    },
  };
}
