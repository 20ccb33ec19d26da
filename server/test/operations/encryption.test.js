import {expect, test} from 'vitest';
import {decryptBuffer, encryptBuffer, generateKey} from '../../src/services/encryption.js';

const key = generateKey();
const plaintext = Buffer.from('Alex Probe');

test.each([plaintext, Buffer.alloc(0)])('decrypts what it encrypted in case %#', input => {
  expect(decryptBuffer(key, encryptBuffer(key, input, 'id'), 'id')).toEqual(input);
});

test('encrypts the same plaintext differently each time', () => {
  expect(encryptBuffer(key, plaintext)).not.toEqual(encryptBuffer(key, plaintext));
});

test('rejects a modified ciphertext', () => {
  const encrypted = encryptBuffer(key, plaintext);
  encrypted[15] ^= 1;

  expect(() => decryptBuffer(key, encrypted)).toThrow('unable to authenticate');
});

test('rejects a ciphertext that belongs to another row', () => {
  const encrypted = encryptBuffer(key, plaintext, 'first');

  expect(() => decryptBuffer(key, encrypted, 'second')).toThrow('unable to authenticate');
});
