import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto';

const CIPHER_ALGORITHM = 'aes-256-gcm';
const DIGEST_ALGORITHM = 'sha256';
const TAG_BYTE_COUNT = 16;

/**
 * Random bytes, PBKDF2-SHA256 and AES-256-GCM. Every binary parameter and
 * result is a Uint8Array, and a ciphertext ends with its authentication tag.
 */
export function createCryptoService() {
  return { getRandomBytes, deriveKey, encrypt, decrypt };
}

function getRandomBytes(byteCount) {
  return randomBytes(byteCount);
}

/** Uses the callback form of pbkdf2, which runs off the JavaScript thread. */
function deriveKey({ passphraseBytes, salt, iterationCount, keyByteCount }) {
  return new Promise((resolve, reject) => {
    pbkdf2(
      passphraseBytes,
      salt,
      iterationCount,
      keyByteCount,
      DIGEST_ALGORITHM,
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });
}

async function encrypt({ key, iv, plaintext }) {
  const cipher = createCipheriv(CIPHER_ALGORITHM, key, iv);
  return Buffer.concat([
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Rejects when the authentication tag does not match. */
async function decrypt({ key, iv, ciphertext }) {
  // setAuthTag accepts a tag as short as one byte, regardless of authTagLength.
  if (ciphertext.length < TAG_BYTE_COUNT) {
    throw new RangeError(
      `ciphertext has ${ciphertext.length} bytes; expected at least ${TAG_BYTE_COUNT}`,
    );
  }
  const tagOffset = ciphertext.length - TAG_BYTE_COUNT;
  const decipher = createDecipheriv(CIPHER_ALGORITHM, key, iv);
  decipher.setAuthTag(ciphertext.subarray(tagOffset));
  return Buffer.concat([
    decipher.update(ciphertext.subarray(0, tagOffset)),
    decipher.final(),
  ]);
}
