import {Buffer, createCipheriv, createDecipheriv, randomBytes} from 'react-native-quick-crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Keys are base64. A ciphertext is the base64 of IV, encrypted bytes and authentication tag. */
export const cipher = {
  async generateKey() {
    return randomBytes(KEY_BYTES).toString('base64');
  },

  async encryptText(key, text) {
    const iv = randomBytes(IV_BYTES);
    const encryptor = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    const parts = [iv, encryptor.update(text, 'utf8'), encryptor.final(), encryptor.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decryptText(key, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const iv = bytes.subarray(0, IV_BYTES);
    const decryptor = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    decryptor.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decryptor.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decryptor.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};
