import fc from 'fast-check';
import {
  findGraphemeBoundaries,
  PROPERTY_OPTIONS,
  textArbitrary,
} from '../../test/textFixtures';
import { getTextDirection, isBlank, truncateEnd, truncateStart } from './text';

test.each([
  ['', true],
  [' \n\t\u00a0\u3000', true],
  ['\u200b\u200d\u200f\u061c\u2066\ufeff', true],
  [' . ', false],
  ['❤️', false],
])('isBlank(%j) is %p', (text, expectedResult) => {
  expect(isBlank(text)).toBe(expectedResult);
});

test.each([
  ['hi مرحبا', 'ltr'],
  ['你好', 'ltr'],
  ['5 👍 "مرحبا" hi', 'rtl'],
  ['שלום', 'rtl'],
  ['٤٢ ok', 'ltr'],
  ['42 **؟', null],
  ['', null],
])('getTextDirection(%j) is %p', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test.each([
  ['hello', 5, 'hello'],
  ['hello there', 7, 'hello…'],
  ['cafe\u0301 bom', 5, 'caf…'],
  ['a👨‍👩‍👧b', 8, 'a…'],
  ['🇧🇷🇵🇹🇫🇷', 7, '🇧🇷…'],
])('truncateEnd(%j, %i) is %j', (text, maxLength, expectedText) => {
  expect(truncateEnd(text, maxLength)).toBe(expectedText);
});

test.each([
  ['hello', 5, 'hello'],
  ['hello there', 7, '…there'],
  ['cafe\u0301s', 3, '…s'],
  ['a👨‍👩‍👧b', 8, '…b'],
  ['🇧🇷'.repeat(30), 7, '…🇧🇷'],
])('truncateStart(%j, %i) is %j', (text, maxLength, expectedText) => {
  expect(truncateStart(text, maxLength)).toBe(expectedText);
});

const maxLengthArbitrary = fc.integer({ min: 1, max: 20 });

test.each([truncateEnd, truncateStart])(
  '%p never exceeds maxLength',
  truncateText => {
    fc.assert(
      fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
        expect(truncateText(text, maxLength).length).toBeLessThanOrEqual(
          maxLength,
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('truncateEnd cuts at a grapheme boundary', () => {
  fc.assert(
    fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
      fc.pre(text.length > maxLength);
      expect(findGraphemeBoundaries(text)).toContain(
        truncateEnd(text, maxLength).length - 1,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('truncateStart never splits a surrogate pair', () => {
  fc.assert(
    fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) =>
      truncateStart(text, maxLength).isWellFormed(),
    ),
    PROPERTY_OPTIONS,
  );
});
