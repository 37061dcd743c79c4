import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 500 };

const TEXT_FRAGMENTS = [
  ...[' ', ' ', '  ', '\n', '\r\n', '\t', '\u00a0', '\u202f', '\u3000'],
  ...['a', 'The', "can't", 'p.m.', '42', 'café', 'e\u0301', 'İ', 'ı', 'ΟΔΟΣ'],
  ...['.', ',', '?', '!', '…', '¿', '(', ')', '"', '«', '»', '-', '*', '**'],
  ...['مَرْحَبًا', '،', '؟', 'क्षि', 'क', '्', '।', 'น้ำ', 'ที่', 'ำ'],
  ...[
    '会',
    '𠮷',
    'か\u3099',
    'ｶﾞ',
    'ー',
    '。',
    '「',
    '」',
    '한',
    '\u1112',
    '\u1161',
  ],
  ...['😀', '👍🏽', '👨‍👩‍👧', '❤️', '1️⃣', '🇧🇷', '🇵', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ...['\u0301', '\u200b', '\u200c', '\u200d', '\u200f', '\ufe0f'],
];

/** Mixed-script text with punctuation, emoji and stray combining characters. */
export const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: 25, size: 'max' })
  .map(fragments => fragments.join(''));

const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function findGraphemeBoundaries(text) {
  const starts = Array.from(segmenter.segment(text), ({ index }) => index);
  return [...starts, text.length];
}

/** `{ text, selection }` with both ends of the selection on grapheme boundaries. */
export const selectedTextArbitrary = textArbitrary.chain(text => {
  const boundary = fc.constantFrom(...findGraphemeBoundaries(text));
  return fc.tuple(boundary, boundary).map(indexes => ({
    text,
    selection: { start: Math.min(...indexes), end: Math.max(...indexes) },
  }));
});

/** Parses 'a |b| c' as a selection of "b", and 'a| b' as a cursor. */
export function parseSelection(markedText) {
  const text = markedText.replaceAll('|', '');
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text, selection: { start, end } };
}

/** The inverse of `parseSelection`. */
export function formatSelection({ text, selection: { start, end } }) {
  const selected = start === end ? '|' : `|${text.slice(start, end)}|`;
  return text.slice(0, start) + selected + text.slice(end);
}
