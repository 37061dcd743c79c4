import { splitGraphemes } from './graphemes';

function foldCharacters(text) {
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
  let previousFold = '';
  for (const grapheme of splitGraphemes(text)) {
    if (!foldCache.has(grapheme)) {
      foldCache.set(grapheme, foldCharacters(grapheme));
    }
    const fold = foldCache.get(grapheme);
    if (fold !== ' ' || previousFold !== ' ') {
      foldedText += fold;
    }
    previousFold = fold;
    sourceIndex += grapheme.length;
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
