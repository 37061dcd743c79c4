import {
  createPattern,
  INVISIBLE_SET,
  skipBackward,
  trimTrailing,
} from './characters';

export const PERIOD_SET = '.۔।。．';
export const SENTENCE_MARK_SET = `${PERIOD_SET}?!…؟॥？！`;

/** A "mark" is punctuation that ends a sentence or a clause. */
export const MARK_SET = `${SENTENCE_MARK_SET},;:،؛，、；：`;
export const OPENING_SET = '\\p{Ps}\\p{Pi}¿¡';
export const CLOSING_SET = '\\p{Pe}\\p{Pf}';

/** Brackets, quotes and invisible characters on either side of a word. */
const ENCLOSING_SET = `${OPENING_SET}${CLOSING_SET}"'${INVISIBLE_SET}`;

/** Chinese and Japanese punctuation, whose glyphs include their own spacing. */
export const FULLWIDTH_SET = '。．？！，、；：（）「」『』【】《》〈〉';

export const EMOTICON_SOURCE = '[:;]-?[()DP]';

export const MARK = createPattern(`[${MARK_SET}]`);
export const ENCLOSING_OR_SPACE = createPattern(`[${ENCLOSING_SET}\\s]`);
export const PUNCTUATION_OR_SPACE = createPattern(
  `[${MARK_SET}${ENCLOSING_SET}–—\\s]`,
);

const SENTENCE_MARK = createPattern(`[${SENTENCE_MARK_SET}]`);
const FINAL_EMOTICON = createPattern(`${EMOTICON_SOURCE}$`);
const FINAL_ABBREVIATION =
  /(?:^|[\s\d(])(?:(?:[a-z]\.){2,}|[ap]\.\sm\.|(?:mrs?|dra?|sra?|etc)\.)$/i;
const ABBREVIATION_WINDOW_LENGTH = 12;

/** Whether the final period of `text` is part of a word, as in "5 p.m.". */
export function endsWithAbbreviation(text) {
  return FINAL_ABBREVIATION.test(text.slice(-ABBREVIATION_WINDOW_LENGTH));
}

/** Whether `text` ends a sentence, ignoring final quotes, brackets and spaces. */
export function endsSentence(text) {
  const trimmedText = trimTrailing(text, ENCLOSING_OR_SPACE);
  return (
    SENTENCE_MARK.test(trimmedText.slice(-1)) &&
    !endsWithAbbreviation(trimmedText)
  );
}

/** Moves `wordEnd` past the period there if it belongs to an abbreviation. */
export function includeAbbreviationPeriod(text, wordEnd) {
  return endsWithAbbreviation(text.slice(0, wordEnd + 1))
    ? wordEnd + 1
    : wordEnd;
}

/** Splits `(today?)` into the stem `(today`, the marks `?` and the suffix `)`. */
export function splitFinalMarks(words) {
  const end = skipBackward(words, words.length, ENCLOSING_OR_SPACE);
  const stemEnd = includeAbbreviationPeriod(
    words,
    skipBackward(words, end, MARK),
  );
  if (stemEnd >= end || FINAL_EMOTICON.test(words)) {
    return { stem: words, marks: '', suffix: '' };
  }
  return {
    stem: words.slice(0, stemEnd).trimEnd(),
    marks: words.slice(stemEnd, end),
    suffix: words.slice(end),
  };
}
