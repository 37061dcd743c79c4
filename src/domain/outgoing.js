import { Buffer } from 'buffer/';
import { getEncryptedLength, getPlaintextCapacity } from './encryption';
import { applyEnding } from './endings';
import { MAX_OUTGOING_LENGTH } from './limits';
import { buildMapLink } from './mapLink';
import { countPlaceholders, fillPlaceholders } from './placeholders';

/** Fills the placeholders, applies the ending and appends the map link. */
export function buildPlaintext({ text, placeholderValues, ending, fix }) {
  // The draft keeps values for placeholders that were deleted since.
  const values = placeholderValues.slice(0, countPlaceholders(text));
  const message = applyEnding(fillPlaceholders(text, values), ending);
  return fix ? `${message}\n${buildMapLink(fix)}` : message;
}

export function getOutgoingLength(plaintext, isEncrypted) {
  return isEncrypted && plaintext !== ''
    ? getEncryptedLength(plaintext)
    : plaintext.length;
}

/** Returns how many trailing characters exceed MAX_OUTGOING_LENGTH. */
export function countExcessCharacters(plaintext, isEncrypted) {
  if (getOutgoingLength(plaintext, isEncrypted) <= MAX_OUTGOING_LENGTH) {
    return 0;
  }
  if (!isEncrypted) {
    return plaintext.length - MAX_OUTGOING_LENGTH;
  }
  const fittingText = Buffer.from(plaintext.slice(0, MAX_OUTGOING_LENGTH))
    .toString('utf8', 0, getPlaintextCapacity(MAX_OUTGOING_LENGTH))
    // The bytes of a character that fits only in part decode to U+FFFD.
    .replace(/\uFFFD{1,3}$/, '');
  return plaintext.length - fittingText.length;
}
