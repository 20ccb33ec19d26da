import {throwStorageError} from './StorageError';

// Native players and viewers choose their decoder by the file extension.
const EXTENSIONS_BY_KIND = {
  card: 'jpg',
  photo: 'jpg',
  startImage: 'jpg',
  sketch: 'png',
  signature: 'png',
  logo: 'png',
  voice: 'm4a',
  document: 'pdf',
};

/**
 * Defines the paths of one member's files. Unsent files have their own directory, so that clearing the cache
 * keeps them. Paths are relative, because iOS moves the app's directory on an update.
 */
export function createMediaFiles({files, storagePrefix = ''}, memberId) {
  const rootDirectory = `${storagePrefix}members/${memberId}`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const queuedDirectory = `${rootDirectory}/queued`;
  const temporaryDirectory = `${cacheDirectory}/temporary`;
  const getFileName = (name, kind) => `${name}.${EXTENSIONS_BY_KIND[kind]}`;
  const getQueuedPath = ({id, kind}) => `${queuedDirectory}/${getFileName(id, kind)}`;
  const getCachedPath = ({id, kind, variant = 'original'}) =>
    `${cacheDirectory}/${id}/${getFileName(variant, kind)}`;

  const runningLoads = new Set();
  let retainedIds = new Set();

  function cancelLoads(matchesMediaId) {
    for (const load of runningLoads) {
      load.isCancelled ||= matchesMediaId(load.mediaId);
    }
  }

  function deleteCachedFiles(allMediaIds) {
    const mediaIds = allMediaIds.filter(id => !retainedIds.has(id));
    cancelLoads(id => mediaIds.includes(id));
    return Promise.all(mediaIds.map(id => files.deleteDirectory(`${cacheDirectory}/${id}`)));
  }

  function deleteDirectoryWithCache(directory) {
    cancelLoads(() => true);
    return files.deleteDirectory(directory);
  }

  async function deleteCache() {
    if (retainedIds.size === 0) {
      await deleteDirectoryWithCache(cacheDirectory);
    } else {
      const paths = await files.listFileNames(cacheDirectory);
      await deleteCachedFiles([...new Set(paths.map(path => path.split('/')[0]))]);
    }
  }

  return {
    temporaryDirectory,
    getFileName,
    getCachedPath,
    getCachedUri: media => files.getFileUri(getCachedPath(media)),
    getQueuedUri: media => files.getFileUri(getQueuedPath(media)),
    cacheFile: (media, uri) => files.importFile(uri, getCachedPath(media)).catch(throwStorageError),
    queueFile: (media, uri) => files.importFile(uri, getQueuedPath(media)).catch(throwStorageError),

    /** Runs `writeCacheFile`, and deletes its file again if the media was deleted in the meantime. */
    async trackLoad(media, writeCacheFile) {
      const load = {mediaId: media.id, isCancelled: false};
      runningLoads.add(load);
      await writeCacheFile().finally(() => runningLoads.delete(load));
      if (load.isCancelled) {
        await files.deleteFile(getCachedPath(media));
      }
    },

    /** A kill between a file operation and its outbox write leaves a file without an item. */
    async deleteQueuedFilesExcept(uploads) {
      const referencedNames = new Set(uploads.map(({id, kind}) => getFileName(id, kind)));
      const names = (await files.listFileNames(queuedDirectory)).filter(
        name => !referencedNames.has(name),
      );
      await Promise.all(names.map(name => files.deleteFile(`${queuedDirectory}/${name}`)));
    },

    /** Exempts exactly `mediaIds` from cache deletions, since a restored server may lack them. */
    retainCachedFiles(mediaIds) {
      retainedIds = new Set(mediaIds);
    },

    deleteQueuedFile: media => files.deleteFile(getQueuedPath(media)),
    deleteCachedFiles,
    deleteTemporaryFiles: () => files.deleteDirectory(temporaryDirectory),
    deleteCache,
    deleteAllFiles: () => deleteDirectoryWithCache(rootDirectory),
  };
}
