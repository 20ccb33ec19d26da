import {Buffer} from 'node:buffer';
import {createCipheriv, createDecipheriv, randomBytes, randomUUID} from 'node:crypto';

const CIPHER_ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const AUTH_TAG_BYTE_COUNT = 16;
const FILE_URI_PREFIX = 'file:///memory/files/';
const TEMPORARY_URI_PREFIX = 'file:///memory/temporary/';

/** The state that survives an app restart. `blobs` maps each file's URI to its content. */
export function createMemoryDisk() {
  return {secrets: new Map(), storages: new Map(), blobs: new Map()};
}

/**
 * The adapters without a user interface, in memory. Imports nothing from React Native, so it also
 * runs in Node. To simulate an app restart, pass the `controls.disk` of an earlier platform.
 */
export function createMemoryPlatform({
  apiUrl = 'http://127.0.0.1:4000/api/v1',
  disk = createMemoryDisk(),
  isConnected = true,
  language = 'en',
  timeZone = 'Europe/Berlin',
} = {}) {
  const state = {isConnected, storageWriteError: null};
  const connectivityListeners = new Set();
  const lifecycleListeners = new Set();

  function assertWritable() {
    if (state.storageWriteError) {
      throw state.storageWriteError;
    }
  }

  return {
    apiUrl,
    appVersion: '1.0.0',
    keychain: createKeychain(disk.secrets),
    openStorage: name => openStorage(disk.storages, name, assertWritable),
    cipher: {generateKey, encryptText, decryptText},
    files: createFiles(disk.blobs, assertWritable),
    share: {async deleteSharedFiles() {}},
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(state.isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    lifecycle: {
      keepRunningUntil(work) {
        state.backgroundWork = Promise.allSettled([state.backgroundWork, work]);
      },
      subscribe(listener) {
        lifecycleListeners.add(listener);
        return () => lifecycleListeners.delete(listener);
      },
    },
    locale: {getLanguage: () => language, getTimeZone: () => timeZone},

    // For tests only: the app never reads `controls`.
    controls: {
      disk,
      /** Notifies the subscribers. It does not block requests. */
      setConnected(nextIsConnected) {
        state.isConnected = nextIsConnected;
        connectivityListeners.forEach(listener => listener(nextIsConnected));
      },
      waitForBackgroundWork: () => state.backgroundWork,
      setForeground(isForeground) {
        lifecycleListeners.forEach(listener => listener(isForeground));
      },
      /** Makes storage and file writes reject with `error`, until it is called with null. */
      setStorageWriteError(error) {
        state.storageWriteError = error;
      },
      /** Returns the URI of a new file, as a camera, picker or recorder does. */
      createTemporaryFile(content = 'content') {
        const uri = TEMPORARY_URI_PREFIX + randomUUID();
        disk.blobs.set(uri, new Blob([content]));
        return uri;
      },
      listFilePaths: () =>
        [...disk.blobs.keys()]
          .filter(uri => uri.startsWith(FILE_URI_PREFIX))
          .map(uri => uri.slice(FILE_URI_PREFIX.length)),
    },
  };
}

function createKeychain(secrets) {
  return {
    getSecret: async name => secrets.get(name) ?? null,
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async deleteSecret(name) {
      secrets.delete(name);
    },
  };
}

function openStorage(storages, name, assertWritable) {
  if (!storages.has(name)) {
    storages.set(name, new Map());
  }
  const entries = storages.get(name);

  return {
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(valuesByKey) {
      assertWritable();
      Object.entries(valuesByKey).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      assertWritable();
      keys.forEach(key => entries.delete(key));
    },
    clear: async () => entries.clear(),
  };
}

async function generateKey() {
  return randomBytes(32).toString('base64');
}

async function encryptText(key, text) {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER_ALGORITHM, Buffer.from(key, 'base64'), iv);
  const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, encrypted, cipher.getAuthTag()]).toString('base64');
}

async function decryptText(key, ciphertext) {
  const bytes = Buffer.from(ciphertext, 'base64');
  const iv = bytes.subarray(0, IV_BYTE_COUNT);
  const decipher = createDecipheriv(CIPHER_ALGORITHM, Buffer.from(key, 'base64'), iv);
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTE_COUNT));
  const encrypted = bytes.subarray(IV_BYTE_COUNT, -AUTH_TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
}

function createFiles(blobs, assertWritable) {
  function getBlob(uri) {
    if (!blobs.has(uri)) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return blobs.get(uri);
  }

  return {
    async importFile(uri, path) {
      assertWritable();
      blobs.set(FILE_URI_PREFIX + path, getBlob(uri));
    },
    getFileUri: async path => (blobs.has(FILE_URI_PREFIX + path) ? FILE_URI_PREFIX + path : null),
    async listFileNames(directory) {
      const prefix = `${FILE_URI_PREFIX}${directory}/`;
      return [...blobs.keys()]
        .filter(uri => uri.startsWith(prefix))
        .map(uri => uri.slice(prefix.length));
    },
    async downloadFile(url, path, {onProgress} = {}) {
      const response = await fetch(url);
      if (response.status !== 200) {
        throw new Error(`Download to path ${path} failed with status ${response.status}`);
      }
      const blob = await response.blob();
      assertWritable();
      blobs.set(FILE_URI_PREFIX + path, blob);
      onProgress?.(1);
    },
    createFormPart: async (uri, {name, mimeType}) =>
      new File([getBlob(uri)], name, {type: mimeType}),
    async deleteFile(path) {
      blobs.delete(FILE_URI_PREFIX + path);
    },
    async deleteDirectory(path) {
      [...blobs.keys()]
        .filter(uri => uri.startsWith(`${FILE_URI_PREFIX}${path}/`))
        .forEach(uri => blobs.delete(uri));
    },
    async deleteTemporaryFile(uri) {
      if (uri.startsWith(TEMPORARY_URI_PREFIX)) {
        blobs.delete(uri);
      }
    },
  };
}
