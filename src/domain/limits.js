// Lengths are in UTF-16 code units.
export const MAX_OUTGOING_LENGTH = 4000;
export const MAX_DRAFT_LENGTH = 40_000;
export const MAX_PLACEHOLDER_COUNT = 50;
export const MAX_DECRYPT_INPUT_LENGTH = 100_000;
export const MAX_DECRYPT_MESSAGE_COUNT = 20;
export const MAX_PHRASE_TITLE_LENGTH = 100;
export const MAX_PHRASE_BODY_LENGTH = 4000;
export const MAX_SPOKEN_LENGTH = 100;
export const MAX_REPLACEMENT_LENGTH = 1000;
export const MAX_KEY_LABEL_LENGTH = 40;
export const MIN_PASSPHRASE_LENGTH = 8;

/** A second tap within this interval is treated as unintentional. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
