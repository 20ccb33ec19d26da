import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  randomBytes,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

// These convert natively. Buffer's own conversions loop over each byte in JavaScript.
const decodeBase64 = text => Buffer.from(stringToBuffer(text, 'base64'));
const formatBytes = (chunks, encoding) =>
  bufferToString(toArrayBuffer(Buffer.concat(chunks)), encoding);

/** Keys are base64. A ciphertext is the base64 of IV, encrypted bytes and authentication tag. */
export const cipher = {
  async generateKey() {
    return formatBytes([randomBytes(KEY_BYTES)], 'base64');
  },

  async encryptText(key, text) {
    const iv = randomBytes(IV_BYTES);
    const encryptor = createCipheriv(ALGORITHM, decodeBase64(key), iv);
    const chunks = [iv, encryptor.update(text, 'utf8'), encryptor.final(), encryptor.getAuthTag()];
    return formatBytes(chunks, 'base64');
  },

  async decryptText(key, ciphertext) {
    const bytes = decodeBase64(ciphertext);
    const decryptor = createDecipheriv(ALGORITHM, decodeBase64(key), bytes.subarray(0, IV_BYTES));
    decryptor.setAuthTag(bytes.subarray(-TAG_BYTES));
    const chunks = [decryptor.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decryptor.final()];
    return formatBytes(chunks, 'utf8');
  },
};
