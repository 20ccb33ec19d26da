import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getService = name => `app.fairjot.${name}`;

export const keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // Never restored to another device, and writable when a token refresh ends after a lock.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: getService(name)});
  },
};
