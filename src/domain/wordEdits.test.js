import fc from 'fast-check';
import {
  formatSelection,
  parseSelection,
  PROPERTY_OPTIONS,
  selectedTextArbitrary,
} from '../../test/textFixtures';
import {
  toggleComma,
  toggleLineBreak,
  togglePeriod,
  deletePreviousWord,
  deleteWords,
  toggleInitialCapital,
  trimPunctuation,
} from './wordEdits';

/** Each row is `[markedText, expectedMarkedText, locale]`. */
function testEdits(name, applyEdit, rows) {
  test.each(rows)(`${applyEdit.name} ${name}: %j`, (...row) => {
    const [markedText, expectedText, locale = 'en-US'] = row;
    expect(
      formatSelection(applyEdit({ ...parseSelection(markedText), locale })),
    ).toBe(expectedText);
  });
}

test.each([
  ['ok |today?|', 'ok |today|?'],
  ['|("at nine"),|', '("|at nine|"),'],
  ['|¿Qué?|', '¿|Qué|?'],
  ["|can't|", "|can't|"],
  ['|50%,|', '|50%|,'],
  ['|**,|', '|**|,'],
  ['5 |p.m.,| ok', '5 |p.m.|, ok'],
  ['|غدا؟\u200f|', '|غدا|؟\u200f'],
  ['|「は」|', '「|は|」'],
  ['|❤️!|', '|❤️|!'],
  ['a |?!|', 'a |?!|'],
])('trimPunctuation narrows %j to %j', (markedText, expectedText) => {
  const { text, selection } = parseSelection(markedText);
  expect(
    formatSelection({ text, selection: trimPunctuation(text, selection) }),
  ).toBe(expectedText);
});

testEdits('tidies the spaces', deleteWords, [
  ['a |b| c', 'a| c'],
  ['a  |b|  c', 'a| c'],
  ['|a| b', '|b'],
  ['a |b| ', 'a|'],
  ['a |b|, c', 'a|, c'],
  ['(|a| b)', '(|b)'],
  ['a |b|\nc', 'a|\nc'],
  ['a\n|b| c', 'a\n|c'],
  ['he|ll|o', 'he|o'],
  ['viens |demain|\u202f?', 'viens|\u202f?'],
  ['我|到|了', '我|了'],
  ['Tom|和|Ana', 'Tom| Ana'],
]);

testEdits('deletes one word', deletePreviousWord, [
  ['meet at nine.|', 'meet at|'],
  ['meet at nine |', 'meet at|'],
  ['meet a|t nine', 'meet| nine'],
  ['meet at |nine', 'meet| nine'],
  ['|meet at', '|at'],
  ['|  meet at', '|at'],
  ['a b\n|', 'a|'],
  ['a b\n|c', 'a|\nc'],
  ['ok 👨‍👩‍👧|', 'ok|'],
  ['我到了。|', '我到|'],
]);

testEdits('deletes the selection', deletePreviousWord, [['a |b c| d', 'a| d']]);

testEdits('empties a text without words', deletePreviousWord, [
  ['|', '|'],
  [' \n|', '|'],
]);

testEdits('changes the first letter', toggleInitialCapital, [
  ['tell |marta now|', 'tell |Marta now|'],
  ['|Hello|', '|hello|'],
  ['|¿qué?|', '|¿Qué?|'],
  ['|e\u0301cole|', '|E\u0301cole|'],
  ['|izmir|', '|İzmir|', 'tr-TR'],
  ['|İzmir|', '|izmir|'],
  ['|Işık|', '|ışık|', 'tr-TR'],
  ['|Σας|', '|σας|'],
]);

testEdits('leaves a word without case', toggleInitialCapital, [
  ['|5th|', '|5th|'],
  ['|غدا|', '|غدا|'],
  ['|👍🏽|', '|👍🏽|'],
]);

testEdits('fits the script', toggleComma, [
  ['|yes| please', '|yes,| please'],
  ['|نعم| غدا', '|نعم،| غدا'],
  ['عندي |iPhone| جديد', 'عندي |iPhone،| جديد'],
  ['你|好|我到了', '你|好，|我到了'],
  ['は|い|行きます', 'は|い、|行きます'],
  ['明|日|行く', '明|日、|行く', 'ja-JP'],
]);

testEdits('replaces or removes the final mark', toggleComma, [
  ['|yes?!| Marta', '|yes,| Marta'],
  ['|yes.| We can', '|yes,| we can'],
  ['|yes|. ok', '|yes,| ok'],
  ['|"yes."| ok', '|"yes,"| ok'],
  ['|oui|\u202f! merci', '|oui,| merci'],
  ['|yes,| please', '|yes| please'],
  ['|نعم،| غدا', '|نعم| غدا'],
]);

testEdits('keeps other punctuation', toggleComma, [
  ['5 |p.m.| ok', '5 |p.m.,| ok'],
  ['5 |p.m.,| ok', '5 |p.m.| ok'],
  ['|(yes)| ok', '|(yes),| ok'],
  ['hi |:)| ok', 'hi |:),| ok'],
]);

testEdits('capitalizes the next word', togglePeriod, [
  ['|done| see you', '|done.| See you'],
  ['|done,| see you', '|done.| See you'],
  ['|ya| ¿vienes?', '|ya.| ¿Vienes?'],
  ['|tamam| iyi', '|tamam.| İyi', 'tr-TR'],
  ['5 |p.m.| see you', '5 |p.m.| See you'],
]);

testEdits('leaves the case of a URL and of later words', togglePeriod, [
  ['|look| https://example.com', '|look.| https://example.com'],
  ['|hi| ** is ready', '|hi.| ** is ready'],
  ['|hi| 5 more', '|hi.| 5 more'],
]);

testEdits('fits the script', togglePeriod, [
  ['到|了|你呢', '到|了。|你呢'],
  ['ठीक |है|', 'ठीक |है।|', 'hi-IN'],
  ['|وصلت|', '|وصلت.|', 'ar-EG'],
  ['ٹھیک |ہے|', 'ٹھیک |ہے۔|', 'ur-PK'],
]);

testEdits('removes an existing period', togglePeriod, [
  ['|meet.| At nine', '|meet| at nine'],
  ['|tell.| Marta', '|tell| Marta'],
  ['|hi.|\nThe bus', '|hi|\nThe bus'],
]);

testEdits('starts a new line', toggleLineBreak, [
  ['|Hi,| see you', '|Hi,|\nsee you'],
  ['|Hi|', '|Hi|\n'],
  ['|oui|\u202f! merci', '|oui\u202f!|\nmerci'],
]);

testEdits('removes an existing line break', toggleLineBreak, [
  ['|Hi,|\nsee you', '|Hi,| see you'],
  ['|好|\n再见', '|好|再见'],
]);

test('deletePreviousWord changes every non-empty text', () => {
  fc.assert(
    fc.property(selectedTextArbitrary, input => {
      fc.pre(input.text !== '');
      expect(deletePreviousWord(input).text).not.toBe(input.text);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([toggleComma, togglePeriod, toggleLineBreak])(
  '%p preserves every letter, digit and symbol',
  applyEdit => {
    const extractContent = text =>
      text.replace(/[\p{P}\s]/gu, '').toUpperCase();
    fc.assert(
      fc.property(selectedTextArbitrary, input => {
        expect(extractContent(applyEdit(input).text)).toBe(
          extractContent(input.text),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);
