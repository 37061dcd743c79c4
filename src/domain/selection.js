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
