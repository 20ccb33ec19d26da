import {
  DocumentDirectoryPath,
  copyFile,
  downloadFile as startDownload,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {createTemporaryPath} from './temporaryFiles';

const DOWNLOAD_TIMEOUT_MS = 30000;
const PROGRESS_INTERVAL_MS = 100;

// iOS moves the app's container in an update, so callers store only relative paths.
// AppDelegate.swift and AndroidManifest.xml exclude this directory from backups.
function resolvePath(path) {
  // Paths contain ids from a server, which must not reach the files of another server.
  if (path.split('/').includes('..')) {
    throw new Error(`path "${path}" contains a parent directory segment`);
  }
  return `${DocumentDirectoryPath}/media/${path}`;
}

async function deleteIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Lets `writeTemporaryFile` finish before the file appears at `path`, so it is never partial. */
async function writeCompleteFile(path, writeTemporaryFile) {
  const temporaryPath = createTemporaryPath('part');
  const targetPath = resolvePath(path);
  try {
    await writeTemporaryFile(temporaryPath);
    await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
    // iOS refuses to move onto an existing file.
    await deleteIfPresent(targetPath);
    await moveFile(temporaryPath, targetPath);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}

async function downloadToPath(url, absolutePath, onProgress) {
  const {statusCode} = await new Promise((resolve, reject) => {
    const download = startDownload({
      fromUrl: url,
      toFile: absolutePath,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({bytesWritten, contentLength}) {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // iOS reports a dropped connection only here, and leaves `download.promise` pending.
      resumable: () => reject(new Error('The connection dropped during the download')),
    });
    download.promise.then(resolve, reject);
  });
  if (statusCode !== 200) {
    throw new Error(`The download failed with HTTP status ${statusCode}`);
  }
}

export const files = {
  importFile: (uri, path) =>
    writeCompleteFile(path, temporaryPath => copyFile(convertUriToPath(uri), temporaryPath)),

  async getFileUri(path) {
    const absolutePath = resolvePath(path);
    return (await exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },

  async listFileNames(directory) {
    const absolutePath = resolvePath(directory);
    const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
    return entries.map(entry => entry.name);
  },

  /** `onProgress` receives the downloaded fraction, from 0 to 1. */
  downloadFile: (url, path, {onProgress} = {}) =>
    writeCompleteFile(path, temporaryPath => downloadToPath(url, temporaryPath, onProgress)),

  createFormPart: async (uri, {name, mimeType}) => ({uri, name, type: mimeType}),

  deleteFile: async path => deleteIfPresent(resolvePath(path)),

  deleteDirectory: async path => deleteIfPresent(resolvePath(path)),

  deleteTemporaryFile: uri => deleteIfPresent(convertUriToPath(uri)),
};
