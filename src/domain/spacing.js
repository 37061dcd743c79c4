import {
  createPattern,
  getCharacterAt,
  getCharacterBefore,
  INVISIBLE_SET,
  trimTrailing,
  UNSPACED_SET,
  WORD_CHARACTER,
} from './characters';
import {
  CLOSING_SET,
  EMOTICON_SOURCE,
  FULLWIDTH_SET,
  MARK_SET,
  OPENING_SET,
} from './punctuation';

// A quote opens only at the start of a word: German closes with “ and «.
const OPENING_QUOTE_OR_SIGN = `(?:^|[\\s${OPENING_SET}])[\\p{Pi}"'#@$£]`;
const FRENCH_ELISION = "(?:^|\\s)(?:[cdjlmnst]|qu)['’]";
const ATTACHES_TO_NEXT = createPattern(
  `(?:^|[\\s\\p{Ps}¿¡]|${OPENING_QUOTE_OR_SIGN}|${FRENCH_ELISION})$`,
  'i',
);
// Longer than any match of ATTACHES_TO_NEXT, so that `^` is the real start.
const SUFFIX_LENGTH = 5;

const CLOSING_QUOTE = `["'](?:$|[\\s${MARK_SET}${CLOSING_SET}])`;
const ATTACHES_TO_PREVIOUS = createPattern(
  `^(?!${EMOTICON_SOURCE})(?:$|[\\s%${MARK_SET}${CLOSING_SET}]|${CLOSING_QUOTE})`,
);

const UNSPACED_OR_FULLWIDTH = createPattern(
  `[${UNSPACED_SET}${FULLWIDTH_SET}]`,
);
const INVISIBLE_CHARACTER = createPattern(`[${INVISIBLE_SET}]`);

/**
 * Whether a space may stand between two texts: not at either end, beside
 * whitespace, after opening punctuation or before closing punctuation.
 */
export function allowsSpace(left, right) {
  return (
    !ATTACHES_TO_NEXT.test(left.slice(-SUFFIX_LENGTH)) &&
    !ATTACHES_TO_PREVIOUS.test(right)
  );
}

/** Returns ' ' if the script needs a space between two texts, otherwise ''. */
export function getSeparator(left, right) {
  const visibleLeft = trimTrailing(left, INVISIBLE_CHARACTER);
  const adjacentCharacters =
    getCharacterBefore(visibleLeft, visibleLeft.length) +
    getCharacterAt(right, 0);
  const needsSpace =
    allowsSpace(visibleLeft, right) &&
    !UNSPACED_OR_FULLWIDTH.test(adjacentCharacters);
  return needsSpace ? ' ' : '';
}

function startsWithWord(text) {
  return WORD_CHARACTER.test(getCharacterAt(text, 0));
}

function endsWithWord(text) {
  return WORD_CHARACTER.test(getCharacterBefore(text, text.length));
}

/**
 * Returns `before` and `after` with the spaces that `insertion` needs when it
 * replaces `selected`. A symbol that touched the selected word, such as the
 * hyphen in "twenty-nine", stays attached.
 */
export function padInsertion({ before, selected, after }, insertion) {
  const hasPrefix = startsWithWord(selected) && !endsWithWord(before);
  const hasSuffix = endsWithWord(selected) && !startsWithWord(after);
  return {
    before: hasPrefix ? before : before + getSeparator(before, insertion),
    after: hasSuffix ? after : getSeparator(insertion, after) + after,
  };
}
