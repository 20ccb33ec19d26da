const ALGORITHM = 'AES-GCM';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

const importedKeys = new Map();

function importKey(key) {
  if (!importedKeys.has(key)) {
    const usages = ['encrypt', 'decrypt'];
    importedKeys.set(
      key,
      crypto.subtle.importKey('raw', decodeBase64(key), ALGORITHM, false, usages),
    );
  }
  return importedKeys.get(key);
}

function encodeBase64(bytes) {
  let binary = '';
  for (const byte of bytes) {
    binary += String.fromCharCode(byte);
  }
  return btoa(binary);
}

function decodeBase64(text) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export const cipher = {
  generateKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))),

  async encryptText(key, text) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
    const encrypted = await crypto.subtle.encrypt(
      {name: ALGORITHM, iv},
      await importKey(key),
      new TextEncoder().encode(text),
    );
    return `${encodeBase64(iv)}.${encodeBase64(new Uint8Array(encrypted))}`;
  },

  async decryptText(key, ciphertext) {
    const [iv, encrypted] = ciphertext.split('.').map(decodeBase64);
    const bytes = await crypto.subtle.decrypt(
      {name: ALGORITHM, iv},
      await importKey(key),
      encrypted,
    );
    return new TextDecoder().decode(bytes);
  },
};
