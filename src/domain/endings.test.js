import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import { applyEnding, ENDINGS } from './endings';

function expectEnding(text, ending, expectedText) {
  expect(applyEnding(text, ending)).toBe(expectedText);
}

test.each([
  ['hi.  ', 'none', 'hi.  '],
  ['are you coming.', 'question', 'are you coming?'],
  ['wait...', 'question', 'wait?'],
  ['really?! ', 'ellipsis', 'really…'],
  ['Tu viens\u202f?', 'exclaim', 'Tu viens!'],
  ['done. . .\n\n', 'exclaim', 'done!'],
  ['Hi. Ready', 'question', 'Hi. Ready?'],
  ['¿Vienes hoy', 'question', '¿Vienes hoy?'],
  ['he said "no."', 'question', 'he said "no."?'],
  ['...', 'question', '?'],
])('replaces the final marks of %j for %s', expectEnding);

test.each([
  ['هل وصلت', 'question', 'هل وصلت؟'],
  ['كيف حالك؟\u200f', 'question', 'كيف حالك؟'],
  ['5 دقائق ok', 'question', '5 دقائق ok؟'],
  ['مرحبا\nare you here', 'question', 'مرحبا\nare you here?'],
  ['hi\nهل وصلت\n', 'question', 'hi\nهل وصلت؟'],
  ['ٹھیک ہے۔', 'exclaim', 'ٹھیک ہے!'],
  ['你来吗。', 'question', '你来吗？'],
  ['すごい？', 'exclaim', 'すごい！'],
  ['आप आ रहे हैं।', 'question', 'आप आ रहे हैं?'],
  ['오고 있어.', 'question', '오고 있어?'],
  ['มาไหม', 'question', 'มาไหม?'],
])('fits the mark to the script of %j for %s', expectEnding);

test.each([
  ['ok ❤️', 'exclaim', 'ok ❤️!'],
  ['go 🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'exclaim', 'go 🏴󠁧󠁢󠁳󠁣󠁴󠁿!'],
])('keeps the final emoji sequence of %j for %s', expectEnding);

test.each([
  [
    'see https://example.com/a?id=5',
    'ellipsis',
    'see https://example.com/a?id=5 …',
  ],
  ['www.example.com.', 'question', 'www.example.com ?'],
  ['example.com/São', 'exclaim', 'example.com/São !'],
  ['is https://example.com down', 'question', 'is https://example.com down?'],
  ['看https://example.com，好吗', 'question', '看https://example.com，好吗？'],
])('adds a space only after a final URL in %j for %s', expectEnding);

test('rejects an unknown ending', () => {
  expect(() => applyEnding('hi', 'comma')).toThrow('received comma');
});

test('is idempotent', () => {
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...ENDINGS), (text, ending) => {
      const endedText = applyEnding(text, ending);
      expect(applyEnding(endedText, ending)).toBe(endedText);
    }),
    PROPERTY_OPTIONS,
  );
});
