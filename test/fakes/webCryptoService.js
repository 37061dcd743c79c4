/**
 * The interface of src/services/cryptoService.js on the Web Crypto API, for
 * Jest and the browser preview. The encryption is real.
 */
export function createWebCryptoService() {
  const { crypto } = globalThis;

  function importKey(keyBytes, algorithm, usage) {
    return crypto.subtle.importKey('raw', keyBytes, algorithm, false, [usage]);
  }

  return {
    getRandomBytes(byteCount) {
      return crypto.getRandomValues(new Uint8Array(byteCount));
    },

    async deriveKey({ passphraseBytes, salt, iterationCount, keyByteCount }) {
      const key = await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount },
        await importKey(passphraseBytes, 'PBKDF2', 'deriveBits'),
        keyByteCount * 8,
      );
      return new Uint8Array(key);
    },

    async encrypt({ key, iv, plaintext }) {
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await importKey(key, 'AES-GCM', 'encrypt'),
        plaintext,
      );
      return new Uint8Array(ciphertext);
    },

    async decrypt({ key, iv, ciphertext }) {
      const plaintext = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv },
        await importKey(key, 'AES-GCM', 'decrypt'),
        ciphertext,
      );
      return new Uint8Array(plaintext);
    },
  };
}
