import {
  getCharacterAt,
  getCharacterBefore,
  INLINE_SPACE,
  UNSPACED_CHARACTER,
  WORD_CHARACTER,
} from './characters';
import { allowsSpace } from './spacing';
import {
  differsByDotlessI,
  foldText,
  foldTextWithIndexes,
} from './textFolding';

function continuesWord(edgeCharacter, adjacentCharacter) {
  // WORD_CHARACTER takes milliseconds to compile, and most neighbors are ASCII.
  const wordPattern = adjacentCharacter < '\u0080' ? /[a-z\d]/ : WORD_CHARACTER;
  return (
    wordPattern.test(adjacentCharacter) &&
    !UNSPACED_CHARACTER.test(edgeCharacter + adjacentCharacter)
  );
}

function isWholeWord(foldedText, start, end) {
  // The character beyond an apostrophe decides: "can't" is one word.
  const outerStart = foldedText[start - 1] === "'" ? start - 1 : start;
  const outerEnd = foldedText[end] === "'" ? end + 1 : end;
  return (
    !continuesWord(
      getCharacterAt(foldedText, start),
      getCharacterBefore(foldedText, outerStart),
    ) &&
    !continuesWord(
      getCharacterBefore(foldedText, end),
      getCharacterAt(foldedText, outerEnd),
    )
  );
}

/** Returns disjoint `{ start, end, rule }` matches; an earlier rule wins. */
function findMatches(text, rules) {
  const { foldedText, sourceIndexes } = foldTextWithIndexes(text);
  const matchedFlags = new Uint8Array(text.length);
  const matches = [];
  for (const rule of rules) {
    const spoken = foldText(rule.spoken);
    let index = spoken ? foldedText.indexOf(spoken) : -1;
    while (index !== -1) {
      const start = sourceIndexes[index];
      const end = sourceIndexes[index + spoken.length];
      const splitsGrapheme = start === undefined || end === undefined;
      if (
        !splitsGrapheme &&
        !matchedFlags.subarray(start, end).includes(1) &&
        (!rule.wholeWord ||
          isWholeWord(foldedText, index, index + spoken.length)) &&
        !differsByDotlessI(text.slice(start, end), rule.spoken)
      ) {
        matchedFlags.fill(1, start, end);
        matches.push({ start, end, rule });
      }
      index = foldedText.indexOf(spoken, index + 1);
    }
  }
  return matches;
}

/** Joins the texts around a removed match, without the space it left over. */
function joinAfterRemoval(left, right) {
  if (
    INLINE_SPACE.test(left.slice(-1)) &&
    !allowsSpace(left.slice(0, -1), right)
  ) {
    return left.slice(0, -1) + right;
  }
  if (
    INLINE_SPACE.test(right.charAt(0)) &&
    !allowsSpace(left, right.slice(1))
  ) {
    return left + right.slice(1);
  }
  return left + right;
}

function replaceMatches(text, matches) {
  // The output, split at each run of empty replacements.
  const segments = [];
  let segment = '';
  let index = 0;
  for (const { start, end, rule } of matches) {
    segment += text.slice(index, start) + rule.replacement;
    index = end;
    if (rule.replacement === '' && (segment !== '' || start === 0)) {
      segments.push(segment);
      segment = '';
    }
  }
  segments.push(segment + text.slice(index));
  return segments.reduce(joinAfterRemoval);
}

/**
 * Applies the enabled `rules` in `sortOrder`. Rules match the original text
 * only, so no output is matched again. `appliedRules` has each rule that
 * matched once, in `sortOrder`.
 */
export function applyReplacements(text, rules) {
  const enabledRules = rules
    .filter(rule => rule.enabled)
    .sort((first, second) => first.sortOrder - second.sortOrder);
  const matches = findMatches(text, enabledRules);
  const appliedRules = Array.from(new Set(matches.map(match => match.rule)));
  matches.sort((first, second) => first.start - second.start);
  return { text: replaceMatches(text, matches), appliedRules };
}
