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
 * Lays out one member's files. Unsent files have their own directory, so that wiping the cache
 * cannot touch them. Paths are relative, because iOS moves the app's directory on an update.
 */
export function createMediaFiles(files, memberId) {
  const rootDirectory = `members/${memberId}`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const temporaryDirectory = `${cacheDirectory}/temporary`;
  const getFileName = (name, kind) => `${name}.${EXTENSIONS_BY_KIND[kind]}`;
  const getQueuedPath = ({id, kind}) => `${rootDirectory}/queued/${getFileName(id, kind)}`;
  const getCachedPath = ({id, kind, variant = 'original'}) =>
    `${cacheDirectory}/${id}/${getFileName(variant, kind)}`;

  return {
    temporaryDirectory,
    getFileName,
    getCachedPath,

    getCachedUri: media => files.getFileUri(getCachedPath(media)),
    getQueuedUri: media => files.getFileUri(getQueuedPath(media)),

    cacheFile: (media, uri) => files.importFile(uri, getCachedPath(media)).catch(throwStorageError),
    queueFile: (media, uri) => files.importFile(uri, getQueuedPath(media)).catch(throwStorageError),

    deleteQueuedFile: media => files.deleteFile(getQueuedPath(media)),
    deleteCachedFiles: mediaIds =>
      Promise.all(mediaIds.map(id => files.deleteDirectory(`${cacheDirectory}/${id}`))),
    deleteTemporaryFiles: () => files.deleteDirectory(temporaryDirectory),
    deleteCache: () => files.deleteDirectory(cacheDirectory),
    deleteAllFiles: () => files.deleteDirectory(rootDirectory),
  };
}
