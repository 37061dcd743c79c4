import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import { groupWords } from './wordGroups';
import { findWordRanges } from './words';

function findGroups(text) {
  return groupWords(text, findWordRanges(text));
}

function getGroupSizes(text) {
  return findGroups(text).map(({ words }) => words.length);
}

test('an empty text has no groups', () => {
  expect(findGroups('')).toEqual([]);
});

test('each line is a group', () => {
  const text = 'Hi Ana. Come soon,\n\nsee you';
  const lines = findGroups(text).map(({ start, end }) =>
    text.slice(start, end),
  );
  expect(lines).toEqual(['Hi Ana. Come soon,', 'see you']);
});

test.each([',', '.', '،', '。'])('a long paragraph is split after %s', mark => {
  const text = `${'word '.repeat(24)}word${mark} and more`;
  expect(getGroupSizes(text)).toEqual([25, 2]);
});

test('a paragraph without punctuation is split every 40 words', () => {
  expect(getGroupSizes('word '.repeat(90))).toEqual([40, 40, 10]);
});

test('the groups of any text hold every word once, in order', () => {
  fc.assert(
    fc.property(textArbitrary, fragment => {
      const text = fragment.repeat(10);
      expect(findGroups(text).flatMap(({ words }) => words)).toEqual(
        findWordRanges(text),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
