import { createPattern, INVISIBLE_SET } from './characters';
import { foldText } from './textFolding';

// Not \p{M}: Indic and Thai vowel signs and kana voicing marks spell the word.
const ACCENT_SET = '\u0300-\u036f';
const HEBREW_POINT_SET = '\u0591-\u05bd\u05c1\u05c2';
const ARABIC_DIACRITIC_AND_TATWEEL_SET = '\u0640\u064b-\u065f\u0670';
const JOINER_AND_VARIATION_SET = '\u200c\u200d\ufe0e\ufe0f';
const IGNORED_CHARACTERS = createPattern(
  `[${ACCENT_SET}${HEBREW_POINT_SET}${ARABIC_DIACRITIC_AND_TATWEEL_SET}${JOINER_AND_VARIATION_SET}${INVISIBLE_SET}]`,
  'g',
);

// Letter variants that have no Unicode decomposition.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064a', // Alef maksura to yeh
};
const VARIANT_LETTERS = createPattern(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Like `foldText`, and also ignores accents and invisible characters. */
export function normalizeSearchText(text) {
  const unaccentedText = text.normalize('NFD').replace(IGNORED_CHARACTERS, '');
  return foldText(unaccentedText).replace(
    VARIANT_LETTERS,
    letter => BASE_LETTERS[letter],
  );
}

/**
 * Returns a predicate on the output of `normalizeSearchText` that holds when
 * every word of `query` occurs in it. A blank query matches everything.
 */
export function createSearchMatcher(query) {
  const queryWords = normalizeSearchText(query).split(' ');
  return normalizedText =>
    queryWords.every(word => normalizedText.includes(word));
}
