import {cipher} from './cipher';

// The library implements the node:crypto API, and adds conversions of an ArrayBuffer.
jest.mock('react-native-quick-crypto', () => {
  const {Buffer} = require('node:buffer');
  const toArrayBuffer = bytes => new Uint8Array(bytes).buffer;
  return {
    ...require('node:crypto'),
    Buffer,
    toArrayBuffer,
    stringToBuffer: (text, encoding) => toArrayBuffer(Buffer.from(text, encoding)),
    bufferToString: (arrayBuffer, encoding) => Buffer.from(arrayBuffer).toString(encoding),
  };
});

test.each(['', 'Müller 東京 🤝'])('decrypts %p to the same text', async text => {
  const key = await cipher.generateKey();
  expect(await cipher.decryptText(key, await cipher.encryptText(key, text))).toBe(text);
});

test('encrypts equal texts to different ciphertexts', async () => {
  const key = await cipher.generateKey();
  expect(await cipher.encryptText(key, 'Probe')).not.toBe(await cipher.encryptText(key, 'Probe'));
});

test('rejects a ciphertext of another key', async () => {
  const ciphertext = await cipher.encryptText(await cipher.generateKey(), 'Probe');
  await expect(cipher.decryptText(await cipher.generateKey(), ciphertext)).rejects.toThrow();
});
