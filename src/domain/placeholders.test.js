import fc from 'fast-check';
import {
  formatSelection,
  parseSelection,
  PROPERTY_OPTIONS,
  selectedTextArbitrary,
  textArbitrary,
} from '../../test/textFixtures';
import {
  countPlaceholders,
  fillPlaceholders,
  getPlaceholderContexts,
  insertPlaceholder,
  PLACEHOLDER,
  splitAtPlaceholders,
} from './placeholders';

const FILL_CASES = [
  [
    'Hi **, your order ** is ready',
    ['Ana', '42'],
    'Hi Ana, your order 42 is ready',
  ],
  ['Pay ** now', ['$&'], 'Pay $& now'],
  ['Card **, name **', ['**1234', 'Ana'], 'Card **1234, name Ana'],
  ['a *** b', ['X'], 'a X* b'],
  ['****', ['5*', 'hotel'], '5*hotel'],
  ['[**]', [' a '], '[ a ]'],
  ['*bold* text', [], '*bold* text'],
  ['مرحبا ** طلبك **', ['علي', '٤٢'], 'مرحبا علي طلبك ٤٢'],
];

test.each(FILL_CASES)('countPlaceholders counts %j', (text, values) => {
  expect(countPlaceholders(text)).toBe(values.length);
});

test('splitAtPlaceholders keeps empty segments', () => {
  expect(splitAtPlaceholders('** and ****')).toEqual(['', ' and ', '', '']);
});

describe('fillPlaceholders', () => {
  test.each(FILL_CASES)('fills %j with %j', (text, values, expectedText) => {
    expect(fillPlaceholders(text, values)).toBe(expectedText);
  });

  test.each([[['a']], [['a', 'b', 'c']]])(
    'rejects %j for two placeholders',
    values => {
      expect(() => fillPlaceholders('** **', values)).toThrow(
        `values.length must equal placeholderCount (2), received ${values.length}`,
      );
    },
  );

  test('preserves all literal text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const values = Array(countPlaceholders(text)).fill(PLACEHOLDER);
        expect(fillPlaceholders(text, values)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getPlaceholderContexts', () => {
  test.each([
    ['no placeholder', []],
    ['**', [{ before: '', after: '' }]],
    [
      'Hi **, your order ** is ready',
      [
        { before: 'Hi ', after: ', your order' },
        { before: 'your order ', after: ' is ready' },
      ],
    ],
    ['a b c d e ** f g h i', [{ before: 'c d e ', after: ' f g h' }]],
    ['Name:\n**\n\nThanks', [{ before: 'Name: ', after: ' Thanks' }]],
    [
      'مرحبا **، طلبك **',
      [
        { before: 'مرحبا ', after: '، طلبك' },
        { before: 'طلبك ', after: '' },
      ],
    ],
    [
      `${'你'.repeat(99)}**${'好'.repeat(99)}`,
      [{ before: `…${'你'.repeat(29)}`, after: `${'好'.repeat(29)}…` }],
    ],
  ])('describes %j', (text, expectedContexts) => {
    expect(getPlaceholderContexts(text)).toEqual(expectedContexts);
  });
});

describe('insertPlaceholder', () => {
  test.each([
    ['|', '**|'],
    ['Hi|', 'Hi **|'],
    ['Hi |, ok', 'Hi **|, ok'],
    ['order |is ready', 'order **| is ready'],
    ['Hi |Ana|!', 'Hi **|!'],
    ['(|)', '(**|)'],
    ['order #|', 'order #**|'],
    ['你好|再见', '你好**|再见'],
    ['**|', '** **|'],
    ['*|bold|*', '* **| *'],
  ])('turns %j into %j', (markedText, expectedText) => {
    expect(formatSelection(insertPlaceholder(parseSelection(markedText)))).toBe(
      expectedText,
    );
  });

  test('never touches another asterisk', () => {
    fc.assert(
      fc.property(selectedTextArbitrary, input => {
        expect(formatSelection(insertPlaceholder(input))).toMatch(
          /(?<!\*)\*\*\|(?!\*)/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
