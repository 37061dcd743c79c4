import { createPattern, INVISIBLE_SET, UNSPACED_SET } from './characters';
import { EXTENDER_SET, GRAPHEME_SOURCE } from './graphemes';
import {
  CLOSING_SET,
  FULLWIDTH_SET,
  MARK_SET,
  OPENING_SET,
} from './punctuation';

// A space that carries a combining mark is a visible grapheme, not a separator.
const SEPARATOR = `\\n|\\s(?![${EXTENDER_SET}])`;

const PREFIX = `(?:(?=[${OPENING_SET}${INVISIBLE_SET}])${GRAPHEME_SOURCE})*`;
const UNSPACED_WORD = `(?=[${UNSPACED_SET}])${GRAPHEME_SOURCE}`;
const SPACED_WORD = `(?:(?!${SEPARATOR}|[${UNSPACED_SET}${FULLWIDTH_SET}])${GRAPHEME_SOURCE})*`;
const SUFFIX = `(?:(?=[${MARK_SET}${CLOSING_SET}${INVISIBLE_SET}])${GRAPHEME_SOURCE})*`;

// Every part can be empty, so a match never fails and never backtracks.
const WORDS = createPattern(
  `(?!${SEPARATOR}|$)${PREFIX}(?:${UNSPACED_WORD}|${SPACED_WORD})${SUFFIX}`,
  'g',
);

/**
 * Returns the ordered ranges of the words of `text`, each with its attached
 * punctuation. In a script without spaces a word is one grapheme. Only
 * whitespace lies outside the ranges.
 */
export function findWordRanges(text) {
  return Array.from(text.matchAll(WORDS), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
