export function createCursor(index) {
  return { start: index, end: index };
}

/**
 * Splits `text` around `selection`, which defaults to the end. Accepts the
 * reversed and out-of-range selections that a native text input can report.
 */
export function splitAtSelection(text, selection) {
  const { start, end } = selection ?? createCursor(text.length);
  return {
    before: text.substring(0, Math.min(start, end)),
    selected: text.substring(start, end),
    after: text.substring(Math.max(start, end)),
  };
}

/** The inverse of `splitAtSelection`. */
export function joinAtSelection({ before, selected, after }) {
  return {
    text: before + selected + after,
    selection: { start: before.length, end: before.length + selected.length },
  };
}

/**
 * An input reports its cursor before or after the typed text, by platform. Only
 * a cursor that it has reported can still be current; any other selection is
 * reset to the end of the text until the report arrives.
 */
export function getSelectionAfterTyping({ selection, requestedSelection }) {
  const isReportedCursor =
    !requestedSelection && selection?.start === selection?.end;
  return isReportedCursor ? selection : null;
}

/** An empty range overlaps nothing. */
export function hasOverlap(first, second) {
  return Math.max(first.start, second.start) < Math.min(first.end, second.end);
}

/** A range is invisible without the keyboard, so it must not be overwritten then. */
export function collapseSelection(selection) {
  return selection && createCursor(selection.end);
}
