import { createPattern } from './characters';
import { splitGraphemes } from './graphemes';

const ELLIPSIS = '…';

// Code units segmented beyond a cut: more than the longest emoji sequence.
const GRAPHEME_MARGIN = 32;
const FLAG_LENGTH = 4;

const VISIBLE_CHARACTER = createPattern(
  '[^\\s\\p{Default_Ignorable_Code_Point}]',
);
const LETTER = createPattern('\\p{L}');
const RTL_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Whether `text` has only whitespace and invisible format characters. */
export function isBlank(text) {
  return !VISIBLE_CHARACTER.test(text);
}

/** Returns '' when `text` has no letter. */
export function findFirstLetter(text) {
  return LETTER.exec(text)?.[0] ?? '';
}

/** Returns 'ltr' or 'rtl' by the first letter, or null when there is none. */
export function getTextDirection(text) {
  const letter = findFirstLetter(text);
  if (!letter) {
    return null;
  }
  return RTL_CHARACTER.test(letter) ? 'rtl' : 'ltr';
}

function takeGraphemes(graphemes, maxLength) {
  let totalLength = 0;
  return graphemes.filter(grapheme => {
    totalLength += grapheme.length;
    return totalLength <= maxLength;
  });
}

/** Shortens `text` for display. `maxLength` includes the final '…'. */
export function truncateEnd(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const graphemes = splitGraphemes(text.slice(0, maxLength + GRAPHEME_MARGIN));
  const head = takeGraphemes(graphemes, maxLength - ELLIPSIS.length);
  return head.join('').trimEnd() + ELLIPSIS;
}

/** Shortens `text` for display. `maxLength` includes the initial '…'. */
export function truncateStart(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  // A multiple of FLAG_LENGTH keeps the pairs of a final run of flags aligned.
  const windowLength = maxLength - (maxLength % FLAG_LENGTH) + GRAPHEME_MARGIN;
  const graphemes = splitGraphemes(text.slice(-windowLength));
  const tail = takeGraphemes(graphemes.reverse(), maxLength - ELLIPSIS.length);
  return ELLIPSIS + tail.reverse().join('').trimStart();
}
