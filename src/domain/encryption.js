// An encrypted message is `ENC1:` + base64(salt, IV, ciphertext, tag). The
// `crypto` parameters take the interface of src/services/cryptoService.js.

// The trailing slash selects the npm package, not the Node module, in Jest too.
import { Buffer } from 'buffer/';
import { createPattern } from './characters';

const PREFIX = 'ENC1:';
const ITERATION_COUNT = 100_000;
const KEY_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const CIPHERTEXT_OFFSET = SALT_BYTE_COUNT + IV_BYTE_COUNT;
const OVERHEAD_BYTE_COUNT = CIPHERTEXT_OFFSET + TAG_BYTE_COUNT;

const INVISIBLE_CHARACTERS = createPattern(
  '\\p{Default_Ignorable_Code_Point}',
  'g',
);
// The lookahead excludes a chat header such as "Ferenc1: ".
const CASE_INSENSITIVE_PREFIX = new RegExp(`${PREFIX}(?=\\S)`, 'gi');
// Hard wrapping splits a payload with whitespace and, in a block quote, ">".
const CHUNK_SEPARATOR = /[\s>]+/;
const LEADING_CHUNKS = /^[A-Za-z0-9+/\s>]*={0,2}/;
// A mixed-case chunk up to this length may be a name such as "McDonald".
const MAX_NAME_LENGTH = 15;

/** Resolves to the outgoing message. Each call uses a new salt and IV. */
export async function encryptMessage({ crypto, passphrase, plaintext }) {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const iv = crypto.getRandomBytes(IV_BYTE_COUNT);
  const key = await deriveMessageKey({ crypto, passphrase, salt });
  const ciphertext = await crypto.encrypt({
    key,
    iv,
    plaintext: Buffer.from(plaintext, 'utf8'),
  });
  return PREFIX + Buffer.concat([salt, iv, ciphertext]).toString('base64');
}

/** Returns the length of the message that encryptMessage would produce. */
export function getEncryptedLength(plaintext) {
  const byteCount = OVERHEAD_BYTE_COUNT + Buffer.byteLength(plaintext, 'utf8');
  return PREFIX.length + getBase64Length(byteCount);
}

/** Returns how many UTF-8 bytes fit in a message of `maxLength` characters. */
export function getPlaintextCapacity(maxLength) {
  const byteCount = Math.floor((maxLength - PREFIX.length) / 4) * 3;
  return Math.max(0, byteCount - OVERHEAD_BYTE_COUNT);
}

/**
 * Returns the base64 payload after each prefix in the pasted `input`, in order.
 * A payload may be empty or truncated; decryptPayload reports that.
 */
export function extractPayloads(input) {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CASE_INSENSITIVE_PREFIX, PREFIX)
    .split(PREFIX)
    .slice(1)
    .map(readLeadingPayload);
}

/**
 * Resolves to the plaintext, or to null when `passphrase` is wrong or `payload`
 * is malformed. Rejects only when key derivation itself fails.
 */
export async function decryptPayload({ crypto, passphrase, payload }) {
  const bytes = Buffer.from(payload, 'base64');
  if (bytes.length < OVERHEAD_BYTE_COUNT) {
    return null;
  }
  const salt = bytes.subarray(0, SALT_BYTE_COUNT);
  const iv = bytes.subarray(SALT_BYTE_COUNT, CIPHERTEXT_OFFSET);
  const ciphertext = bytes.subarray(CIPHERTEXT_OFFSET);
  const key = await deriveMessageKey({ crypto, passphrase, salt });
  try {
    const plaintextBytes = await crypto.decrypt({ key, iv, ciphertext });
    return Buffer.from(plaintextBytes).toString('utf8');
  } catch {
    // A tag failure has no error code that distinguishes it from other errors.
    return null;
  }
}

function deriveMessageKey({ crypto, passphrase, salt }) {
  return crypto.deriveKey({
    // Keyboards differ in whether they emit composed or decomposed accents.
    passphraseBytes: Buffer.from(passphrase.normalize('NFC'), 'utf8'),
    salt,
    iterationCount: ITERATION_COUNT,
    keyByteCount: KEY_BYTE_COUNT,
  });
}

/**
 * Joins the lines of a hard-wrapped payload. An ambiguous chunk counts as text
 * after the payload, which is far more common than wrapping.
 */
function readLeadingPayload(text) {
  const chunks = text.match(LEADING_CHUNKS)[0].split(CHUNK_SEPARATOR);
  let payload = '';
  for (const chunk of chunks) {
    if (hasValidPayloadLength(payload) && !isLikelyBase64(chunk)) {
      break;
    }
    payload += chunk;
  }
  return payload;
}

function hasValidPayloadLength({ length }) {
  return length >= getBase64Length(OVERHEAD_BYTE_COUNT) && length % 4 === 0;
}

/** Distinguishes a wrapped line of a payload from a word that follows one. */
function isLikelyBase64(chunk) {
  const isPadded = chunk.endsWith('=') && chunk.length % 4 === 0;
  const hasInnerCapital = /[^A-Z][A-Z]/.test(chunk);
  return isPadded || (hasInnerCapital && chunk.length > MAX_NAME_LENGTH);
}

function getBase64Length(byteCount) {
  return Math.ceil(byteCount / 3) * 4;
}
