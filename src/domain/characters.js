/**
 * Compiles a Unicode-aware regular expression at run time. Babel expands each
 * property escape in a literal into kilobytes of ranges; Hermes needs none of
 * them. Constants named `*_SET` are the contents of a character class.
 */
export function createPattern(source, flags = '') {
  return new RegExp(source, `u${flags}`);
}

export const WORD_SET = '\\p{L}\\p{N}\\p{M}';

/** Chinese and Japanese letters, including the prolonged sound marks. */
export const HAN_KANA_SET =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\u30fc\uff70';

/** Scripts that are written without spaces between words. */
export const UNSPACED_SET = `${HAN_KANA_SET}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}`;

/**
 * Bidi controls, zero-width spaces and the soft hyphen. Excludes the joiners
 * and tag characters, which belong to emoji sequences.
 */
export const INVISIBLE_SET =
  '\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff';

// The variation selector and the keycap are marks that end an emoji, not a word.
export const WORD_CHARACTER = createPattern(`(?!\ufe0f|\u20e3)[${WORD_SET}]`);
export const UNSPACED_CHARACTER = createPattern(`[${UNSPACED_SET}]`);
export const INLINE_SPACE = /[^\S\r\n]/;

/** Returns the code point that starts at `index`, or '' at the end. */
export function getCharacterAt(text, index) {
  return text.slice(index, index + (text.codePointAt(index) > 0xffff ? 2 : 1));
}

/** Returns the code point that ends at `index`, or '' at the start. */
export function getCharacterBefore(text, index) {
  const length = text.codePointAt(index - 2) > 0xffff ? 2 : 1;
  return text.substring(index - length, index);
}

/** Returns the end of the run of `pattern` characters that starts at `index`. */
export function skipForward(text, index, pattern) {
  let end = index;
  while (end < text.length && pattern.test(getCharacterAt(text, end))) {
    end += getCharacterAt(text, end).length;
  }
  return end;
}

/**
 * Returns the start of the run of `pattern` characters that ends at `index`.
 * Takes linear time, whereas `/x+$/` is quadratic.
 */
export function skipBackward(text, index, pattern) {
  let start = index;
  while (start > 0 && pattern.test(getCharacterBefore(text, start))) {
    start -= getCharacterBefore(text, start).length;
  }
  return start;
}

export function trimLeading(text, pattern) {
  return text.slice(skipForward(text, 0, pattern));
}

export function trimTrailing(text, pattern) {
  return text.slice(0, skipBackward(text, text.length, pattern));
}
