import { createPattern, WORD_SET } from './characters';
import { isFunctionWord } from './functionWords';
import { getLanguageCode } from './localeTag';

const DOTTED_I_LANGUAGES = ['az', 'tr'];

const INITIAL = createPattern('[\\p{L}\\p{N}]\\p{M}*');
const FIRST_TOKEN = createPattern('[\\p{L}\\p{N}]\\S*');
const FIRST_WORD = createPattern(`[${WORD_SET}]+(?:['’]|[-.&]\\p{L})?`);
const CAPITAL = createPattern('\\p{Lu}');

// Matches "iPhone", URLs and email addresses, and Georgian, which has upper
// case letters but no initial capitals.
const FIXED_CASE_TOKEN = createPattern(
  '[\\p{Lu}\\p{sc=Georgian}@]|://|\\w\\.[a-z]{2}',
);

function hasDottedI(locale) {
  return DOTTED_I_LANGUAGES.includes(getLanguageCode(locale));
}

/** Whether the first letter or digit of `text` is a capital. */
export function hasInitialCapital(text) {
  return CAPITAL.test(INITIAL.exec(text)?.[0] ?? '');
}

export function uppercaseInitial(text, locale) {
  return text.replace(INITIAL, initial =>
    initial === 'i' && hasDottedI(locale) ? 'İ' : initial.toUpperCase(),
  );
}

export function lowercaseInitial(text, locale) {
  return text.replace(INITIAL, initial =>
    initial === 'I' && hasDottedI(locale)
      ? 'ı'
      : initial.toLowerCase().replace('i\u0307', 'i'),
  );
}

/** Capitalizes the first word, unless its case is part of its spelling. */
export function applySentenceStartCase(text, locale) {
  const token = FIRST_TOKEN.exec(text)?.[0] ?? '';
  return FIXED_CASE_TOKEN.test(token) ? text : uppercaseInitial(text, locale);
}

/** Lower-cases the first word if it is a function word, so names keep their case. */
export function applyMidSentenceCase(text, locale) {
  const word = FIRST_WORD.exec(text)?.[0] ?? '';
  const isAcronym = CAPITAL.test(word.slice(1));
  return !isAcronym && isFunctionWord(word, locale)
    ? lowercaseInitial(text, locale)
    : text;
}
