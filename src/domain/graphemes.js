import { createPattern } from './characters';

/**
 * Characters that belong to the preceding one: combining marks, skin tones,
 * joiners, Thai and Lao AM, and Hangul vowel and final jamo.
 */
export const EXTENDER_SET =
  '\\p{M}\\p{Grapheme_Extend}\\p{Emoji_Modifier}\u200d\u0e33\u0eb3\u1160-\u11ff';

const VIRAMA_SET = '\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d';
const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';
const HANGUL_SYLLABLE = '[\u1100-\u115f]+[\uac00-\ud7a3]?';
const JOINED_EMOJI = '\u200d\\p{Extended_Pictographic}';
const INDIC_CHARACTER = '[\u0904-\u0939\u0958-\u095f\u0978-\u0d7f]';
const INDIC_CONJUNCT = `[${VIRAMA_SET}]\u200d?(?![${VIRAMA_SET}])${INDIC_CHARACTER}`;

/**
 * Pattern source for one grapheme cluster. Hermes has no Intl.Segmenter, so
 * this approximates Unicode Standard Annex 29; it omits the rare Prepend class.
 */
export const GRAPHEME_SOURCE =
  `(?:\\r?\\n|(?:${FLAG}|${HANGUL_SYLLABLE}|[^])` +
  `(?:${JOINED_EMOJI}|${INDIC_CONJUNCT}|[${EXTENDER_SET}])*)`;

const GRAPHEMES = createPattern(GRAPHEME_SOURCE, 'g');

export function splitGraphemes(text) {
  return text.match(GRAPHEMES) ?? [];
}
