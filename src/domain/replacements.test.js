import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import { applyReplacements } from './replacements';

function createRule(spoken, replacement, overrides) {
  return {
    spoken,
    replacement,
    wholeWord: true,
    enabled: true,
    sortOrder: 0,
    ...overrides,
  };
}

function expectReplacement(text, spoken, replacement, expectedText) {
  const rules = [createRule(spoken, replacement)];
  expect(applyReplacements(text, rules).text).toBe(expectedText);
}

test.each([
  ['Banana today', 'banana', 'meeting at 5', 'meeting at 5 today'],
  ['İzmir banana var', 'banana', 'muz', 'İzmir muz var'],
  ['İzmir güzel', 'izmir', 'X', 'X güzel'],
  ['Işık yok', 'ışık', 'X', 'X yok'],
  ['ΟΔΟΣ 5', 'οδος', 'X', 'X 5'],
  ['um cafe\u0301 bom', 'café', '☕', 'um ☕ bom'],
  ['um café bom', 'cafe\u0301', '☕', 'um ☕ bom'],
  ['회의 5'.normalize('NFD'), '회의', 'X', 'X 5'],
  ["j'arrive demain", 'j’arrive', 'je viens', 'je viens demain'],
  ['bom\u00a0dia', 'bom dia', 'bd', 'bd'],
  ['oi  bom  dia  Ana', ' bom dia ', 'bd', 'oi  bd  Ana'],
])('ignores case, normalization and typography in %j', expectReplacement);

test.each([
  ['a avó e o avô', 'avó', 'Rosa', 'a Rosa e o avô'],
  ['cafe\u0301 cafe', 'cafe', 'X', 'cafe\u0301 X'],
  ['kır kir', 'kır', 'X', 'X kir'],
])('respects accents in %j', expectReplacement);

test.each([
  ['você e vocês', 'você', 'vc', 'vc e vocês'],
  ['sal no salão', 'sal', 'açúcar', 'açúcar no salão'],
  ['نعم، غدا', 'نعم', 'أكيد', 'أكيد، غدا'],
  ['कम कमी', 'कम', 'X', 'X कमी'],
  ['明日の会議です', '会議', 'MTG', '明日のMTGです'],
  ['用app吧', 'app', '应用', '用应用吧'],
  ['ไปประชุมกัน', 'ประชุม', 'X', 'ไปXกัน'],
  ['회의 회의실', '회의', 'X', 'X 회의실'],
  ["I can't, you can", 'can', 'may', "I can't, you may"],
  ['you’re late re lunch', 're', 'about', 'you’re late about lunch'],
  ["say 'can' now", 'can', 'may', "say 'may' now"],
  ['5 or 15', '5', 'five', 'five or 15'],
  ['❤️ok👍🏽', 'ok', 'yes', '❤️yes👍🏽'],
  ['aha ha ha', 'ha ha', 'lol', 'aha lol'],
])('matches whole words in %j', expectReplacement);

test.each([
  ['the price', 'price', '$& $$', 'the $& $$'],
  ['I like C++ a lot', 'C++', 'cpp', 'I like cpp a lot'],
  ['5 p.m. or 5 pxmx', 'p.m.', 'PM', '5 PM or 5 pxmx'],
])('treats special characters literally in %j', expectReplacement);

test.each([
  ['I um think', 'um', '', 'I think'],
  ['um I think', 'um', '', 'I think'],
  ['I think um', 'um', '', 'I think'],
  ['um um I um um think', 'um', '', 'I think'],
  ['well um, yes', 'um', '', 'well, yes'],
  ['(um yes)', 'um', '', '(yes)'],
  ['one\num two', 'um', '', 'one\ntwo'],
])('an empty replacement removes one space in %j', expectReplacement);

test.each([
  ['bananas', 'banana', 'kiwi', 'kiwis'],
  ['aaaaa', 'aa', 'X', 'XXa'],
  ['cats run', 's', '', 'cat run'],
  ['a llama', 'l', '', 'a ama'],
  ['cafe\u0301', 'cafe', 'X', 'cafe\u0301'],
  ['👍🏽 👍', '👍', 'X', '👍🏽 X'],
])(
  'matches whole graphemes inside the words of %j',
  (text, spoken, replacement, expectedText) => {
    const rules = [createRule(spoken, replacement, { wholeWord: false })];
    expect(applyReplacements(text, rules).text).toBe(expectedText);
  },
);

test.each([
  [
    'skips a disabled rule',
    'banana',
    [createRule('banana', 'kiwi', { enabled: false })],
    'banana',
  ],
  ['skips a rule with blank spoken text', 'a b', [createRule(' ', 'X')], 'a b'],
  [
    'never matches the output of a rule',
    'yes or no',
    [createRule('yes', 'no'), createRule('no', 'yes', { sortOrder: 1 })],
    'no or yes',
  ],
  [
    'gives an overlap to the lower sortOrder',
    'good morning',
    [
      createRule('morning', 'AM'),
      createRule('good morning', 'GM', { sortOrder: 1 }),
    ],
    'good AM',
  ],
  [
    'orders by sortOrder, not by array index',
    'good morning',
    [
      createRule('morning', 'AM', { sortOrder: 1 }),
      createRule('good morning', 'GM'),
    ],
    'GM',
  ],
])('%s', (_, text, rules, expectedText) => {
  expect(applyReplacements(text, Object.freeze(rules)).text).toBe(expectedText);
});

test('reports each rule that matched once', () => {
  const rules = [
    createRule('a', '1'),
    createRule('b', '2'),
    createRule('c', '3'),
  ];
  expect(applyReplacements('c a c', rules).appliedRules).toEqual([
    rules[0],
    rules[2],
  ]);
});

test('preserves any text around a match', () => {
  const rules = [createRule('kiwi', 'X')];
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      expect(applyReplacements(`${before} Kiwi ${after}`, rules).text).toBe(
        `${before} X ${after}`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
