import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import { foldText, foldTextWithIndexes } from './textFolding';

test.each([
  ['Família', 'FAMI\u0301LIA'],
  ['Ana’s', "ana's"],
  [' my\u00a0 key ', 'my key'],
  ['İş', 'iş'],
  ['IŞIK', 'ışık'],
  ['ΟΔΟΣ', 'οδοσ'],
])('foldText equates %j and %j', (firstText, secondText) => {
  expect(foldText(firstText)).toBe(foldText(secondText));
});

test.each([
  ['avó', 'avô'],
  ['my key', 'mykey'],
])('foldText distinguishes %j and %j', (firstText, secondText) => {
  expect(foldText(firstText)).not.toBe(foldText(secondText));
});

test('foldTextWithIndexes maps folded indexes to source indexes', () => {
  expect(foldTextWithIndexes('E\u0301  a')).toEqual({
    foldedText: 'é a',
    sourceIndexes: [0, 2, 4, 5],
  });
});

test('foldTextWithIndexes folds like foldText', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(foldTextWithIndexes(text).foldedText.trim()).toBe(foldText(text));
    }),
    PROPERTY_OPTIONS,
  );
});
