// A Jest mock of react-native-quick-crypto, which calls native code on import.
// Like that library, and unlike node:crypto, update() accepts only a typed array
// and every result is an npm Buffer. Both accept a short authentication tag.
import nodeCrypto from 'node:crypto';
import { Buffer } from 'buffer/';

export { Buffer };

export function randomBytes(byteCount) {
  return Buffer.from(nodeCrypto.randomBytes(byteCount));
}

export function pbkdf2(
  password,
  salt,
  iterations,
  keyLength,
  digest,
  callback,
) {
  nodeCrypto.pbkdf2(
    password,
    salt,
    iterations,
    keyLength,
    digest,
    (error, key) => callback(error, key && Buffer.from(key)),
  );
}

export function createCipheriv(algorithm, key, iv) {
  return wrapCipher(nodeCrypto.createCipheriv(algorithm, key, iv));
}

export function createDecipheriv(algorithm, key, iv) {
  return wrapCipher(nodeCrypto.createDecipheriv(algorithm, key, iv));
}

function wrapCipher(cipher) {
  return {
    update(data) {
      if (!ArrayBuffer.isView(data)) {
        throw new TypeError('data must be a typed array');
      }
      return Buffer.from(cipher.update(data));
    },
    final: () => Buffer.from(cipher.final()),
    getAuthTag: () => Buffer.from(cipher.getAuthTag()),
    setAuthTag: tag => cipher.setAuthTag(tag),
  };
}
