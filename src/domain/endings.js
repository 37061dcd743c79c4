import {
  createPattern,
  INVISIBLE_SET,
  skipBackward,
  trimTrailing,
} from './characters';
import { FULLWIDTH_SET, SENTENCE_MARK_SET } from './punctuation';
import { getScriptMarks } from './scriptMarks';

export const ENDINGS = ['none', 'question', 'exclaim', 'ellipsis'];

const ENDING_CHARACTER = createPattern(
  `[${SENTENCE_MARK_SET}${INVISIBLE_SET}\\s]`,
);
const URL_CHARACTER = createPattern(`[^${FULLWIDTH_SET}\\s]`);
const URL_INDICATOR = /:\/\/|\bwww\.|\w\.[a-z]{2,}\//i;

function endsWithUrl(text) {
  const tokenStart = skipBackward(text, text.length, URL_CHARACTER);
  return URL_INDICATOR.test(text.slice(tokenStart));
}

/**
 * Replaces the final sentence marks of `text` with the mark for `ending`.
 * A space keeps the mark from becoming part of a final URL.
 */
export function applyEnding(text, ending) {
  if (!ENDINGS.includes(ending)) {
    throw new RangeError(
      `ending must be one of ${ENDINGS}, received ${ending}`,
    );
  }
  if (ending === 'none') {
    return text;
  }
  const body = trimTrailing(text, ENDING_CHARACTER);
  const separator = endsWithUrl(body) ? ' ' : '';
  return body + separator + getScriptMarks({ text: body })[ending];
}
