import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import { createSearchMatcher, normalizeSearchText } from './search';

function matchesQuery(query, text) {
  return createSearchMatcher(query)(normalizeSearchText(text));
}

test.each([
  ['', 'anything'],
  [' \u200f ', ''],
  ['ready ORD', 'Your order is ready'],
  ['cafe', 'Café'],
  ['CAFÉ', 'cafe\u0301'],
  ["j'arrive", 'J’arrive'],
  ['bom\u00a0dia', 'bom\ndia'],
  ['izmir isik', 'İzmir ışık'],
  ['ΟΔΟΣ', 'οδόστρωμα'],
  ['strasse soeur lodz', 'Straße sœur Łódź'],
  ['مرحبا', 'مَرْحَـــبًا'],
  ['احمد الي', 'أحمد إلى'],
  ['ab', 'a\u200eb'],
  ['회의', '회의실'.normalize('NFD')],
  ['会議', '明日の会議です'],
  ['❤️', 'ok ❤'],
  ['c++ (', 'C++ (new)'],
])('%j finds %j', (query, text) => {
  expect(matchesQuery(query, text)).toBe(true);
});

test.each([
  ['order late', 'Your order is ready'],
  ['a.c', 'abc'],
  ['कुल', 'कल'],
  ['ดี', 'ดู'],
  ['かき', 'かぎ'],
  ['하', '한'],
])('%j does not find %j', (query, text) => {
  expect(matchesQuery(query, text)).toBe(false);
});

test('any text finds its own decomposed form', () => {
  fc.assert(
    fc.property(textArbitrary, text =>
      matchesQuery(text, text.normalize('NFD')),
    ),
    PROPERTY_OPTIONS,
  );
});
