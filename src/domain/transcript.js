import {
  createPattern,
  INLINE_SPACE,
  skipBackward,
  trimLeading,
  trimTrailing,
} from './characters';
import {
  applyMidSentenceCase,
  applySentenceStartCase,
  hasInitialCapital,
} from './letterCase';
import {
  ENCLOSING_OR_SPACE,
  endsSentence,
  endsWithAbbreviation,
  MARK,
  PERIOD_SET,
  PUNCTUATION_OR_SPACE,
} from './punctuation';
import { applyReplacements } from './replacements';
import { createCursor, splitAtSelection } from './selection';
import { padInsertion } from './spacing';
import { isBlank } from './text';

const ASTERISK_OPERATOR = '\u2217';
const FINAL_PERIOD = createPattern(`(?<!\\.)[${PERIOD_SET}]$`);
const LOWERCASE_START = createPattern('^\\p{Ll}');

/** Keeps a word that Android masked as "d***" from becoming a placeholder. */
function escapeMaskedWords(words) {
  return words.replace(/\*{2,}/g, run => ASTERISK_OPERATOR.repeat(run.length));
}

function hasWords(text) {
  return trimLeading(text, PUNCTUATION_OR_SPACE) !== '';
}

function isAtLineStart(before) {
  const index = skipBackward(before, before.length, ENCLOSING_OR_SPACE);
  return index === 0 || before.includes('\n', index);
}

function adjustCase(words, { before, selected }, locale) {
  if (endsSentence(before)) {
    return applySentenceStartCase(words, locale);
  }
  if (!isAtLineStart(before) && !words.startsWith('\n')) {
    return applyMidSentenceCase(words, locale);
  }
  return hasInitialCapital(selected)
    ? applySentenceStartCase(words, locale)
    : words;
}

/** Whether the inserted words are the end of a sentence. */
function allowsFinalPeriod({ before, selected, after }) {
  const restOfLine = after.split('\n', 1)[0].trim();
  const startsSentence = isAtLineStart(before) || endsSentence(before);
  if (!isBlank(selected)) {
    return endsSentence(selected) || (startsSentence && isBlank(restOfLine));
  }
  return (
    isBlank(restOfLine) || (startsSentence && !LOWERCASE_START.test(restOfLine))
  );
}

function dropFinalPeriod(words) {
  return endsWithAbbreviation(words) ? words : words.replace(FINAL_PERIOD, '');
}

/** Drops the final marks of `words` when `after` starts with its own mark. */
function dropConflictingMarks(words, after) {
  const nextCharacter = trimLeading(after, INLINE_SPACE).charAt(0);
  if (!MARK.test(nextCharacter) || endsWithAbbreviation(words)) {
    return words;
  }
  const body = trimTrailing(words, MARK).trimEnd();
  // A Spanish opening mark is dropped together with its closing mark.
  return body.replace(/^[¿¡](?!.*[?!])/, '');
}

/** Drops punctuation at either end of `words` that is already beside them. */
function dropRepeatedPunctuation(words, { before, after }) {
  const firstCharacter = words.charAt(0);
  const lastCharacter = words.slice(-1);
  const repeatsStart =
    PUNCTUATION_OR_SPACE.test(firstCharacter) &&
    before.endsWith(firstCharacter);
  const repeatsEnd =
    PUNCTUATION_OR_SPACE.test(lastCharacter) && after.startsWith(lastCharacter);
  return words.slice(repeatsStart ? 1 : 0, repeatsEnd ? -1 : words.length);
}

/** Fits the case and punctuation of `transcript` to the text around it. */
function adjustTranscript({
  transcript,
  context,
  locale,
  isSingleLine,
  dropsFinalPeriod,
}) {
  if (isBlank(transcript)) {
    return '';
  }
  // A line break at either end was dictated ("new line").
  const padding = isSingleLine ? /\s/ : INLINE_SPACE;
  let words = escapeMaskedWords(
    trimLeading(trimTrailing(transcript, padding), padding),
  );
  // Punctuation without words was dictated, not added by the recognizer.
  if (!hasWords(words)) {
    return words;
  }
  if (dropsFinalPeriod || !allowsFinalPeriod(context)) {
    words = dropFinalPeriod(words);
  }
  words = dropConflictingMarks(words, context.after);
  words = dropRepeatedPunctuation(words, context);
  return adjustCase(words, context, locale);
}

/** Whether rules removed every word, as in "Um." with an empty rule for "um". */
function isErasedByRules({ text, appliedRules }) {
  return (
    appliedRules.length > 0 &&
    appliedRules.every(rule => rule.replacement === '') &&
    !hasWords(text)
  );
}

/**
 * Replaces the selection with a final recognition result and puts the cursor
 * after it. When there is nothing to insert, `text` and `selection` are
 * returned unchanged. `isSingleLine` turns line breaks into spaces, and
 * `dropsFinalPeriod` drops the period that the recognizer adds.
 */
export function insertTranscript({
  text,
  selection = createCursor(text.length),
  transcript,
  locale,
  rules = [],
  isSingleLine = false,
  dropsFinalPeriod = isSingleLine,
}) {
  const context = splitAtSelection(text, selection);
  const replaced = applyReplacements(
    adjustTranscript({
      transcript,
      context,
      locale,
      isSingleLine,
      dropsFinalPeriod,
    }),
    rules,
  );
  const { appliedRules } = replaced;
  const words = isSingleLine
    ? replaced.text.replace(/\s+/g, run => (/[\r\n]/.test(run) ? ' ' : run))
    : replaced.text;
  if (words === '' || isErasedByRules(replaced)) {
    return { text, selection, appliedRules };
  }
  const { before, after } = padInsertion(context, words);
  return {
    text: before + words + after,
    selection: createCursor(before.length + words.length),
    appliedRules,
  };
}

/**
 * Returns the strings to show while an interim result streams. Concatenated,
 * they equal the text of `insertTranscript` without rules.
 */
export function previewTranscript({ text, selection, transcript, locale }) {
  const context = splitAtSelection(text, selection);
  const interim = adjustTranscript({ transcript, context, locale });
  const { before, after } = interim
    ? padInsertion(context, interim)
    : { before: context.before + context.selected, after: context.after };
  return { before, interim, after };
}
