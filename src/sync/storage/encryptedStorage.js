import {throwStorageError} from './StorageError';

/** The prefix names the format, so that a later format can migrate from this one. */
const STORAGE_NAME_PREFIX = 'member-v1-';

/** Opens one member's key-value storage. Values are JSON, encrypted with a key from the keychain. */
export async function openEncryptedStorage({keychain, cipher, openStorage}, memberId) {
  const storage = openStorage(`${STORAGE_NAME_PREFIX}${memberId}`);
  const secretName = `storageKey.${memberId}`;
  let encryptionKey = await keychain.getSecret(secretName);
  if (!encryptionKey) {
    // Entries whose key is missing cannot be decrypted.
    await storage.clear();
    encryptionKey = await cipher.generateKey();
    await keychain.setSecret(secretName, encryptionKey);
  }

  async function mapValues(entries, convertValue) {
    const pairs = Object.entries(entries).map(async ([key, value]) => [
      key,
      await convertValue(value),
    ]);
    return Object.fromEntries(await Promise.all(pairs));
  }

  return {
    /** Returns the entries whose key satisfies `matchesKey`, as an object. */
    async readEntries(matchesKey) {
      const keys = (await storage.getAllKeys()).filter(matchesKey);
      return mapValues(await storage.getMany(keys), async ciphertext =>
        JSON.parse(await cipher.decryptText(encryptionKey, ciphertext)),
      );
    },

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

    async destroyStorage() {
      await storage.clear();
      await keychain.deleteSecret(secretName);
    },
  };
}
