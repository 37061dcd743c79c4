import fc from 'fast-check';
import {
  findGraphemeBoundaries,
  PROPERTY_OPTIONS,
  textArbitrary,
} from '../../test/textFixtures';
import { findWordRanges } from './words';

const anyTextArbitrary = fc.oneof(
  textArbitrary,
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
);

test.each([
  ['', []],
  [' \n\u00a0', []],
  ['  Coming  today?\nYes. ', ['Coming', 'today?', 'Yes.']],
  [
    '"I can\'t" (twenty-one) 5 p.m.',
    ['"I', 'can\'t"', '(twenty-one)', '5', 'p.m.'],
  ],
  ['¿Un cafe\u0301? ¡Sí!', ['¿Un', 'cafe\u0301?', '¡Sí!']],
  ['Tu viens\u202f?', ['Tu', 'viens', '?']],
  ['see https://example.com/a?b=1', ['see', 'https://example.com/a?b=1']],
  ['Hi **, ok', ['Hi', '**,', 'ok']],
  ['\u200fنَعَم، غدا؟', ['\u200fنَعَم،', 'غدا؟']],
  ['क्षमा करें।', ['क्षमा', 'करें।']],
  ['지금 가요.', ['지금', '가요.']],
  ['你好，𠮷。', ['你', '好，', '𠮷。']],
  ['「はい」OK、Tom', ['「は', 'い」', 'OK、', 'Tom']],
  ['น้ำที่', ['น้ำ', 'ที่']],
  ['👨‍👩‍👧 ok👍🏽 好🇧🇷', ['👨‍👩‍👧', 'ok👍🏽', '好', '🇧🇷']],
])('splits %j into %j', (text, expectedWords) => {
  const words = findWordRanges(text).map(({ start, end }) =>
    text.slice(start, end),
  );
  expect(words).toEqual(expectedWords);
});

test('ranges are ordered, disjoint and not empty', () => {
  fc.assert(
    fc.property(anyTextArbitrary, text => {
      findWordRanges(text).forEach(({ start, end }, index, ranges) => {
        expect(start).toBeGreaterThanOrEqual(ranges[index - 1]?.end ?? 0);
        expect(end).toBeGreaterThan(start);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('only whitespace lies outside the ranges', () => {
  fc.assert(
    fc.property(anyTextArbitrary, text => {
      const remainder = findWordRanges(text).reduceRight(
        (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
        text,
      );
      expect(remainder.trim()).toBe('');
    }),
    PROPERTY_OPTIONS,
  );
});

test('no range splits a grapheme', () => {
  fc.assert(
    fc.property(anyTextArbitrary, text => {
      const indexes = findWordRanges(text).flatMap(({ start, end }) => [
        start,
        end,
      ]);
      expect(findGraphemeBoundaries(text)).toEqual(
        expect.arrayContaining(indexes),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
