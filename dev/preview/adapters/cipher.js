const ALGORITHM = 'AES-GCM';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

const importedKeys = new Map();

function importKey(key) {
  if (!importedKeys.has(key)) {
    const usages = ['encrypt', 'decrypt'];
    importedKeys.set(
      key,
      crypto.subtle.importKey('raw', Uint8Array.fromBase64(key), ALGORITHM, false, usages),
    );
  }
  return importedKeys.get(key);
}

export const cipher = {
  generateKey: async () => crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)).toBase64(),

  async encryptText(key, text) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
    const encrypted = await crypto.subtle.encrypt(
      {name: ALGORITHM, iv},
      await importKey(key),
      new TextEncoder().encode(text),
    );
    return `${iv.toBase64()}.${new Uint8Array(encrypted).toBase64()}`;
  },

  async decryptText(key, ciphertext) {
    const [iv, encrypted] = ciphertext.split('.').map(part => Uint8Array.fromBase64(part));
    const bytes = await crypto.subtle.decrypt(
      {name: ALGORITHM, iv},
      await importKey(key),
      encrypted,
    );
    return new TextDecoder().decode(bytes);
  },
};
