import {
  INLINE_SPACE,
  skipBackward,
  skipForward,
  trimLeading,
  trimTrailing,
  UNSPACED_CHARACTER,
} from './characters';
import {
  applyMidSentenceCase,
  applySentenceStartCase,
  hasInitialCapital,
  lowercaseInitial,
  uppercaseInitial,
} from './letterCase';
import { PLACEHOLDER } from './placeholders';
import {
  ENCLOSING_OR_SPACE,
  endsSentence,
  includeAbbreviationPeriod,
  MARK,
  PUNCTUATION_OR_SPACE,
  splitFinalMarks,
} from './punctuation';
import { getScriptMarks } from './scriptMarks';
import { createCursor, joinAtSelection, splitAtSelection } from './selection';
import { allowsSpace, getSeparator } from './spacing';
import { findWordRanges } from './words';

// French sets these marks off with a space: "Tu viens ?".
const SPACED_MARKS = /^[^\S\r\n][?!;:]+(?!\S)/;

/**
 * Returns `range` without its leading and trailing punctuation, or the whole
 * range when it holds nothing else.
 */
export function trimPunctuation(text, range) {
  const words = text.slice(range.start, range.end);
  const startOffset = skipForward(words, 0, PUNCTUATION_OR_SPACE);
  const endOffset = includeAbbreviationPeriod(
    words,
    skipBackward(words, words.length, PUNCTUATION_OR_SPACE),
  );
  return startOffset < endOffset
    ? { start: range.start + startOffset, end: range.start + endOffset }
    : range;
}

export function clearText() {
  return { text: '', selection: createCursor(0) };
}

/** Removes the selection and leaves at most one space in its position. */
export function deleteWords({ text, selection }) {
  const { before, selected, after } = splitAtSelection(text, selection);
  const left = trimTrailing(before, INLINE_SPACE);
  const right = trimLeading(after, INLINE_SPACE);
  const leftSpace = before.charAt(left.length);
  const rightSpace = right === after ? '' : after[0];
  // Spaces on both sides keep one even before a mark: French "viens ?".
  const isInsideLine = /\S\S/.test(left.slice(-1) + right.charAt(0));
  const keepsSpace =
    leftSpace && rightSpace ? isInsideLine : allowsSpace(left, right);
  // A word of an unspaced script can be all that separates two spaced words.
  const newSpace = UNSPACED_CHARACTER.test(selected)
    ? getSeparator(left, right)
    : '';
  const separator = keepsSpace ? rightSpace || leftSpace || newSpace : '';
  return {
    text: left + separator + right,
    selection: createCursor(left.length),
  };
}

/**
 * Deletes a non-empty selection, otherwise the word before or around the
 * cursor, or the first word when none precedes the cursor.
 */
export function deletePreviousWord({ text, selection }) {
  const { before, selected } = splitAtSelection(text, selection);
  if (selected) {
    return deleteWords({ text, selection });
  }
  const cursorIndex = before.length;
  const ranges = findWordRanges(text);
  if (ranges.length === 0) {
    return clearText();
  }
  const { start, end } =
    ranges.filter(range => range.start < cursorIndex).pop() ?? ranges[0];
  // Line breaks after the last word are deleted with it.
  return deleteWords({
    text,
    selection: { start, end: cursorIndex === text.length ? cursorIndex : end },
  });
}

export function toggleInitialCapital({ text, selection, locale }) {
  const parts = splitAtSelection(text, selection);
  const selected = hasInitialCapital(parts.selected)
    ? lowercaseInitial(parts.selected, locale)
    : uppercaseInitial(parts.selected, locale);
  return joinAtSelection({ ...parts, selected });
}

/** Like `splitAtSelection`, with the marks after the selection included in it. */
function splitAfterMarks(text, selection) {
  const { before, selected, after } = splitAtSelection(text, selection);
  const markLength =
    SPACED_MARKS.exec(after)?.[0].length ?? skipForward(after, 0, MARK);
  return {
    before,
    selected: selected + after.slice(0, markLength),
    after: after.slice(markLength),
  };
}

function capitalizeNextWord(after, locale) {
  const startsWithPlaceholder = trimLeading(
    after,
    ENCLOSING_OR_SPACE,
  ).startsWith(PLACEHOLDER);
  return startsWithPlaceholder ? after : applySentenceStartCase(after, locale);
}

function toggleMark({ text, selection, locale }, markName) {
  const parts = splitAfterMarks(text, selection);
  const { stem, marks, suffix } = splitFinalMarks(parts.selected);
  const scriptMarks = getScriptMarks({
    text: parts.before + stem,
    word: stem,
    locale,
  });
  const mark = scriptMarks[markName];
  const isRemoval = marks === mark;
  // The period of an abbreviation also ends the sentence.
  const newMark = isRemoval || stem.endsWith(mark) ? '' : mark;

  let { after } = parts;
  if (markName === 'period' && !isRemoval) {
    after = capitalizeNextWord(after, locale);
  } else if (endsSentence(marks) && !/^\s*\n/.test(after)) {
    after = applyMidSentenceCase(after, locale);
  }
  return joinAtSelection({
    before: parts.before,
    selected: stem + newMark + suffix,
    after,
  });
}

/** Ends the selection with a comma, or removes the comma that ends it. */
export function toggleComma(edit) {
  return toggleMark(edit, 'comma');
}

/**
 * Ends the selection with a period and capitalizes the next word, or removes
 * the period that ends it.
 */
export function togglePeriod(edit) {
  return toggleMark(edit, 'period');
}

/** Starts a new line after the selection, or removes the line break there. */
export function toggleLineBreak({ text, selection }) {
  const { before, selected, after } = splitAfterMarks(text, selection);
  const rest = trimLeading(after, INLINE_SPACE);
  const nextLine = rest.trimStart();
  const hasLineBreak = nextLine !== rest;
  const separator = hasLineBreak
    ? getSeparator(before + selected, nextLine)
    : '\n';
  return joinAtSelection({ before, selected, after: separator + nextLine });
}
