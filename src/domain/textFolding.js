import { createPattern } from './characters';
import { EXTENDER_SET, GRAPHEME_SOURCE } from './graphemes';

// Common Latin, Greek, Cyrillic, Hebrew, Arabic, Devanagari, Thai, kana, Han and
// Hangul characters. Each is one grapheme and folds to one code unit, so a run
// is folded at once.
const SIMPLE_SET =
  '!-~\u00a1-\u02ff\u0370-\u0482\u05d0-\u05ea\u0621-\u064a\u0904-\u0939\u0e01-\u0e30\u0e32\u0e40-\u0e46\u3041-\u3096\u30a1-\u30ff\u4e00-\u9fff\uac00-\ud7a3';
const SIMPLE_RUN = `(?:[${SIMPLE_SET}]| (?!\\s))+`;
const SIMPLE_TEXT = createPattern(`^${SIMPLE_RUN}$`);
const SEGMENTS = createPattern(
  `${SIMPLE_RUN}(?![${EXTENDER_SET}])|\\s+|${GRAPHEME_SOURCE}`,
  'g',
);

const NON_ASCII_OR_SPACE_RUN = /[^ -~]| {2}/;

function foldCharacters(text) {
  if (!NON_ASCII_OR_SPACE_RUN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .normalize('NFC')
    .replace(/i\u0307|ı/g, 'i')
    .replace(/ς/g, 'σ')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/\s{2,}|[^\S ]/g, ' ');
}

/**
 * Returns a comparison key that ignores case, NFC/NFD, apostrophe style and
 * the kind and amount of whitespace, and respects accents. I, İ, ı and i share
 * one key, because the lower case of I depends on the language.
 */
export function foldText(text) {
  return foldCharacters(text).trim();
}

/**
 * Folds like `foldText`, without trimming. Folding changes lengths, so
 * `sourceIndexes` maps an index in `foldedText` to its index in `text`. It has
 * no entry for an index inside a grapheme.
 */
export function foldTextWithIndexes(text) {
  const foldCache = new Map();
  const sourceIndexes = [0];
  let foldedText = '';
  let sourceIndex = 0;
  for (const segment of text.match(SEGMENTS) ?? []) {
    if (!foldCache.has(segment)) {
      foldCache.set(segment, {
        fold: foldCharacters(segment),
        isSimple: SIMPLE_TEXT.test(segment),
      });
    }
    const { fold, isSimple } = foldCache.get(segment);
    for (let offset = 1; isSimple && offset < segment.length; offset++) {
      sourceIndexes[foldedText.length + offset] = sourceIndex + offset;
    }
    foldedText += fold;
    sourceIndex += segment.length;
    sourceIndexes[foldedText.length] = sourceIndex;
  }
  return { foldedText, sourceIndexes };
}

/**
 * Whether two texts with the same folded form are different Turkish words,
 * such as "sır" and "sir". A capital I equals either letter.
 */
export function differsByDotlessI(firstText, secondText) {
  if (!firstText.includes('ı') && !secondText.includes('ı')) {
    return false;
  }
  const [firstLetters, secondLetters] = [firstText, secondText].map(
    text => text.normalize('NFC').match(/[Iİıi]/g) ?? [],
  );
  return firstLetters.some((letter, index) =>
    /ı[iİ]|[iİ]ı/.test(letter + secondLetters[index]),
  );
}
