import {FORMAT_VERSION} from '@fairjot/domain';
import {throwStorageError} from './StorageError';

/** Wraps a key-value storage. Values are JSON, encrypted with `encryptionKey`. */
function createEncryptedStorage(storage, cipher, encryptionKey) {
  async function mapValues(entries, convertValue) {
    const pairs = Object.entries(entries).map(async ([key, value]) => [
      key,
      await convertValue(value),
    ]);
    return Object.fromEntries(await Promise.all(pairs));
  }

  async function readKeys(keys) {
    return mapValues(await storage.getMany(keys), async ciphertext =>
      JSON.parse(await cipher.decryptText(encryptionKey, ciphertext)),
    );
  }

  return {
    listKeys: () => storage.getAllKeys(),

    /** Returns the entries of `keys`, which must exist, as an object. */
    readKeys,

    /** Returns the entries whose key satisfies `matchesKey`, as an object. */
    readEntries: async matchesKey => readKeys((await storage.getAllKeys()).filter(matchesKey)),

    /** Writes all of `entries` or none. */
    async writeEntries(entries) {
      const ciphertexts = await mapValues(entries, value =>
        cipher.encryptText(encryptionKey, JSON.stringify(value)),
      );
      await storage.setMany(ciphertexts).catch(throwStorageError);
    },

    removeEntries: keys => storage.removeMany(keys).catch(throwStorageError),

    async removeEntriesExcept(matchesKey) {
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => !matchesKey(key)));
    },

    clearEntries: () => storage.clear(),
  };
}

const getSecretName = memberId => `storageKey.${memberId}`;

export async function hasEncryptedStorage({keychain}, memberId) {
  return Boolean(await keychain.getSecret(getSecretName(memberId)));
}

/** Opens one member's storage, and that of format version 1. Both use one key from the keychain. */
export async function openEncryptedStorage({keychain, cipher, openStorage}, memberId) {
  const currentStorage = openStorage(`member-v${FORMAT_VERSION}-${memberId}`);
  const version1Storage = openStorage(`member-v1-${memberId}`);
  const secretName = getSecretName(memberId);
  let encryptionKey = await keychain.getSecret(secretName);
  if (!encryptionKey) {
    // Entries whose key is missing cannot be decrypted.
    await Promise.all([currentStorage.clear(), version1Storage.clear()]);
    encryptionKey = await cipher.generateKey();
    await keychain.setSecret(secretName, encryptionKey);
  }

  async function destroyStorage() {
    await currentStorage.clear();
    await keychain.deleteSecret(secretName);
  }

  return {
    storage: {...createEncryptedStorage(currentStorage, cipher, encryptionKey), destroyStorage},
    version1Storage: createEncryptedStorage(version1Storage, cipher, encryptionKey),
  };
}
