import { createPattern, trimLeading } from './characters';
import { CLOSING_SET, MARK_SET } from './punctuation';
import { createCursor, splitAtSelection } from './selection';
import { padInsertion } from './spacing';
import { truncateEnd, truncateStart } from './text';

export const PLACEHOLDER = '**';

// Three words, and the possibly empty token that touches the placeholder.
const CONTEXT_TOKEN_COUNT = 4;
const MAX_CONTEXT_LENGTH = 30;

const CLOSING_OR_SPACE = createPattern(`[${MARK_SET}${CLOSING_SET}\\s]`);

/** Returns the literal segments: one more than there are placeholders. */
export function splitAtPlaceholders(text) {
  return text.split(PLACEHOLDER);
}

export function countPlaceholders(text) {
  return splitAtPlaceholders(text).length - 1;
}

/** Inserts `values` verbatim, in string order. Throws on a count mismatch. */
export function fillPlaceholders(text, values) {
  const segments = splitAtPlaceholders(text);
  const placeholderCount = segments.length - 1;
  if (values.length !== placeholderCount) {
    throw new RangeError(
      `values.length must equal placeholderCount (${placeholderCount}), received ${values.length}`,
    );
  }
  return segments
    .map((segment, index) => segment + (values[index] ?? ''))
    .join('');
}

function formatContextBefore(tokens) {
  const context = tokens.slice(-CONTEXT_TOKEN_COUNT).join(' ');
  return truncateStart(
    trimLeading(context, CLOSING_OR_SPACE),
    MAX_CONTEXT_LENGTH,
  );
}

function formatContextAfter(tokens) {
  const context = tokens.slice(0, CONTEXT_TOKEN_COUNT).join(' ');
  return truncateEnd(context.trimEnd(), MAX_CONTEXT_LENGTH);
}

/**
 * Returns `{ before, after }` for each placeholder: a few words on one line,
 * up to the neighboring placeholder, with the space next to the placeholder.
 */
export function getPlaceholderContexts(text) {
  const tokenLists = splitAtPlaceholders(text).map(segment =>
    segment.split(/\s+/),
  );
  return tokenLists.slice(0, -1).map((tokens, index) => ({
    before: formatContextBefore(tokens),
    after: formatContextAfter(tokenLists[index + 1]),
  }));
}

/** Replaces the selection with a placeholder and puts the cursor after it. */
export function insertPlaceholder({ text, selection }) {
  const { before, after } = padInsertion(
    splitAtSelection(text, selection),
    PLACEHOLDER,
  );
  // An adjacent asterisk would pair with one of the placeholder's.
  const head = before + (before.endsWith('*') ? ' ' : '') + PLACEHOLDER;
  const tail = (after.startsWith('*') ? ' ' : '') + after;
  return { text: head + tail, selection: createCursor(head.length) };
}

/**
 * Keeps each of `values` with its placeholder when an edit adds or removes
 * earlier ones. Returns the same array if no value moves.
 */
export function alignPlaceholderValues(values, oldText, newText) {
  if (values.length === 0) {
    return values;
  }
  const oldCount = countPlaceholders(oldText);
  const newCount = countPlaceholders(newText);
  let prefixLength = 0;
  while (
    prefixLength < oldText.length &&
    oldText[prefixLength] === newText[prefixLength]
  ) {
    prefixLength += 1;
  }
  const editIndex = countPlaceholders(oldText.slice(0, prefixLength));
  if (oldCount === newCount || editIndex >= Math.min(oldCount, newCount)) {
    return values;
  }
  return [
    ...values.slice(0, editIndex),
    ...Array(Math.max(newCount - oldCount, 0)).fill(''),
    ...values.slice(editIndex + Math.max(oldCount - newCount, 0)),
  ];
}
