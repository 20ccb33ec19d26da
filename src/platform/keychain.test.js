import * as Keychain from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test('stores a secret for this device only, in a service of its own', async () => {
  Keychain.setGenericPassword.mockResolvedValue({service: 'app.fairjot.session'});
  await keychain.setSecret('session', 'token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'app.fairjot.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(keychain.setSecret('session', 'token')).rejects.toThrow('session');
});

test.each([
  [{username: 'session', password: 'token'}, 'token'],
  [false, null],
])('reads the credentials %p as %p', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);
  expect(await keychain.getSecret('session')).toBe(expected);
});

test('deletes only the named secret', async () => {
  await keychain.deleteSecret('session');
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service: 'app.fairjot.session'});
});
