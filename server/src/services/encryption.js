import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
/** How much longer the output of `encryptBuffer` is than its plaintext. */
export const ENCRYPTION_OVERHEAD_BYTES = IV_LENGTH + TAG_LENGTH;

export function generateKey() {
  return randomBytes(KEY_LENGTH);
}

/** Derives an independent key, so that one secret never serves two purposes. */
export function deriveKey(key, purpose) {
  return Buffer.from(hkdfSync('sha256', key, '', purpose, KEY_LENGTH));
}

/**
 * Returns IV, ciphertext and authentication tag in one buffer. `associatedData`, such as a row's
 * id, binds the ciphertext to that row: decryption fails with any other value.
 */
export function encryptBuffer(key, plaintext, associatedData = '') {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv, {authTagLength: TAG_LENGTH});
  cipher.setAAD(Buffer.from(associatedData));
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBuffer(key, encrypted, associatedData = '') {
  const iv = encrypted.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, iv, {authTagLength: TAG_LENGTH});
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(encrypted.subarray(-TAG_LENGTH));
  const plaintext = decipher.update(encrypted.subarray(IV_LENGTH, -TAG_LENGTH));
  // GCM yields all output from update(); final() only verifies the tag.
  decipher.final();
  return plaintext;
}
