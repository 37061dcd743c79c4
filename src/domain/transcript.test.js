import fc from 'fast-check';
import {
  formatSelection,
  parseSelection,
  PROPERTY_OPTIONS,
  selectedTextArbitrary,
  textArbitrary,
} from '../../test/textFixtures';
import { countPlaceholders } from './placeholders';
import { insertTranscript, previewTranscript } from './transcript';

function createRule(spoken, replacement) {
  return { spoken, replacement, wholeWord: true, enabled: true, sortOrder: 0 };
}

/** Each row is `[markedText, transcript, expectedMarkedText, options]`. */
function testInsertions(name, rows) {
  test.each(rows)(`${name}: %j with %j`, (...row) => {
    const [markedText, transcript, expectedText, options] = row;
    const result = insertTranscript({
      ...parseSelection(markedText),
      transcript,
      locale: 'en-US',
      ...options,
    });
    expect(formatSelection(result)).toBe(expectedText);
  });
}

describe('insertTranscript', () => {
  testInsertions('adds spaces between words only', [
    ['|', 'hello', 'hello|'],
    ['buy rice|', 'and beans', 'buy rice and beans|'],
    ['Hi, |', 'hello', 'Hi, hello|'],
    ['call| later', 'me', 'call me| later'],
    ['call |later', ' me ', 'call me| later'],
    ['وصلت|', 'أين أنت', 'وصلت أين أنت|', { locale: 'ar-EG' }],
    ['지금|', '가요', '지금 가요|', { locale: 'ko-KR' }],
    ['ok 👍🏽|', 'thanks', 'ok 👍🏽 thanks|'],
    ['soon (|)', 'maybe', 'soon (maybe|)'],
    ['say "|"', 'yes', 'say "yes|"'],
    ['say "yes"|', 'now', 'say "yes" now|'],
    ['|"yes"', 'say', 'say| "yes"'],
    ['sag „ja“|', 'bitte', 'sag „ja“ bitte|', { locale: 'de-DE' }],
    ['à l’|', 'école', 'à l’école|', { locale: 'fr-FR' }],
    ["the dogs'|", 'food', "the dogs' food|"],
    ['pay $|', '20', 'pay $20|'],
    ['hello|', ', Marta', 'hello, Marta|'],
  ]);

  testInsertions('adds no space in a script without spaces', [
    ['我到了|', '你在哪里', '我到了你在哪里|', { locale: 'zh-CN' }],
    ['好。|', 'OK', '好。OK|', { locale: 'zh-CN' }],
    ['コーヒー|', '2杯', 'コーヒー2杯|', { locale: 'ja-JP' }],
    ['ถึงแล้ว|', 'นะ', 'ถึงแล้วนะ|', { locale: 'th-TH' }],
  ]);

  testInsertions('capitalizes after a sentence end', [
    ['Done.|', 'see you', 'Done. See you|'],
    ['He said "no."|', 'why', 'He said "no." Why|'],
    ['Llegué.|', '¿vienes?', 'Llegué. ¿Vienes?|', { locale: 'es-ES' }],
    ['Tamam.|', 'iyi', 'Tamam. İyi|', { locale: 'tr-TR' }],
    ['Oui\u202f!|', 'e\u0301coute', 'Oui\u202f! E\u0301coute|'],
  ]);

  testInsertions(
    'does not capitalize a fixed spelling or after an abbreviation',
    [
      ['Done.|', 'iPhone works', 'Done. iPhone works|'],
      ['Look.|', 'example.com', 'Look. example.com|'],
      ['Done.|', '5 more', 'Done. 5 more|'],
      ['at 5 p.m.|', 'tomorrow', 'at 5 p.m. tomorrow|'],
    ],
  );

  testInsertions('lower-cases a function word mid-sentence', [
    ['We can meet|', 'After lunch', 'We can meet after lunch|'],
    ['I think|', 'It’s fine', 'I think it’s fine|'],
    [
      'chego às oito|',
      'E levo pão',
      'chego às oito e levo pão|',
      { locale: 'pt-BR' },
    ],
    ['Hola,|', '¿Qué tal?', 'Hola, ¿qué tal?|', { locale: 'es-MX' }],
    ['oui,|', "J'arrive", "oui, j'arrive|", { locale: 'fr_FR' }],
  ]);

  testInsertions('keeps the case of other words', [
    ['|', 'The bus', 'The bus|'],
    ['Hi Ana\n|', 'The bus', 'Hi Ana\nThe bus|'],
    ['Tell|', 'Marta', 'Tell Marta|'],
    ['Later|', 'I will call', 'Later I will call|'],
    ['call|', 'IT support', 'call IT support|'],
    ['buy|', 'A4 paper', 'buy A4 paper|'],
    ['at 9|', 'A.M.', 'at 9 A.M.|'],
    ['com|', "O'Brien", "com O'Brien|", { locale: 'pt-BR' }],
  ]);

  testInsertions('drops the period when the sentence continues', [
    ['meet at |nine|, ok', 'five.', 'meet at five|, ok'],
    ['call| Marta', 'aunt.', 'call aunt| Marta'],
    ['|call me', 'Please.', 'Please| call me'],
    ['我|到了', '已经。', '我已经|到了', { locale: 'zh-CN' }],
    ['मैं |आज| आऊँगा', 'कल।', 'मैं कल| आऊँगा', { locale: 'hi-IN' }],
  ]);

  testInsertions('keeps a period that ends a sentence or an abbreviation', [
    ['call|', 'me.', 'call me.|'],
    ['call|\nthanks', 'me.', 'call me.|\nthanks'],
    ['Hi.| Bye.', 'all good.', 'Hi. All good.| Bye.'],
    ['at |nine|, ok', '5 p.m.', 'at 5 p.m.|, ok'],
    ['so| yes', 'well...', 'so well...| yes'],
  ]);

  testInsertions('keeps the punctuation around a replaced selection', [
    ['meet at |nine|', 'five.', 'meet at five|'],
    ['at |nine|?', 'five?', 'at five|?'],
    ['at |nine|!', 'five?', 'at five|!'],
    ['at |nine|.', '5 p.m.', 'at 5 p.m|.'],
    ['say "|no|" now', '"yes"', 'say "yes|" now'],
    ['(|nine|)', 'five.', '(five|)'],
    ['twenty-|nine|', 'five', 'twenty-five|'],
    ['a *|big|* one', 'small', 'a *small|* one'],
    ['¿Vienes |hoy|?', '¿mañana?', '¿Vienes mañana|?', { locale: 'es-ES' }],
    ['Tu |viens|\u202f?', 'pars ?', 'Tu pars|\u202f?', { locale: 'fr-FR' }],
  ]);

  testInsertions('inserts dictated punctuation and line breaks', [
    ['yes| we can', '.', 'yes.| we can'],
    ['really|?', '!', 'really!|?'],
    ['Hi Ana|', '\nThe bus is late', 'Hi Ana\nThe bus is late|'],
    ['|', 'Hi Ana,\n', 'Hi Ana,\n|'],
  ]);

  testInsertions('keeps the capital of a replaced first word', [
    ['|Meat| at nine', 'meet', 'Meet| at nine'],
    ['|meat| at nine', 'meet', 'meet| at nine'],
    ['call |Marta|', 'mother', 'call mother|'],
  ]);

  testInsertions('escapes a masked word', [
    ['|', 'oh d*** it', 'oh d∗∗∗ it|'],
    ['|', '2 * 3', '2 * 3|'],
  ]);

  testInsertions('fits a single-line field', [
    ['|', 'Marta.', 'Marta|', { isSingleLine: true }],
    ['|', '田中。', '田中|', { isSingleLine: true }],
    ['|', '5 p.m.', '5 p.m.|', { isSingleLine: true }],
    ['|', 'Ready?', 'Ready?|', { isSingleLine: true }],
    ['|', 'one \n\ntwo.\n', 'one two|', { isSingleLine: true }],
    [
      '|',
      'home',
      'Main St Leeds|',
      { isSingleLine: true, rules: [createRule('home', 'Main St\nLeeds')] },
    ],
  ]);

  testInsertions('inserts the output of a rule verbatim', [
    [
      'Done.|',
      'banana',
      'Done. kiwi|',
      { rules: [createRule('banana', 'kiwi')] },
    ],
    [
      'banana|',
      'banana',
      'banana The end.|',
      { rules: [createRule('banana', 'The end.')] },
    ],
    ['Hi|', 'blank', 'Hi **|', { rules: [createRule('blank', '**')] }],
    ['Hi|', 'comma', 'Hi,|', { rules: [createRule('comma', ',')] }],
    ['Hi|', 'smiley', 'Hi :)|', { rules: [createRule('smiley', ':)')] }],
    ['Hi|', 'enter', 'Hi\n|', { rules: [createRule('enter', '\n')] }],
  ]);

  testInsertions('changes nothing without words', [
    ['at |nine|', '', 'at |nine|'],
    ['at |nine|', ' \n\u200f', 'at |nine|'],
    ['at |nine|', 'um', 'at |nine|', { rules: [createRule('um', '')] }],
    ['at nine|', 'Um, um.', 'at nine|', { rules: [createRule('um', '')] }],
  ]);

  test.each([
    [undefined, 'a b c'],
    [{ start: 9, end: 9 }, 'a b c'],
    [{ start: 3, end: 2 }, 'a c'],
  ])('accepts the selection %j', (selection, expectedText) => {
    expect(
      insertTranscript({ text: 'a b', selection, transcript: 'c' }).text,
    ).toBe(expectedText);
  });

  test('reports the rules that matched', () => {
    const rules = [createRule('a', '1'), createRule('b', '2')];
    expect(
      insertTranscript({ text: '', transcript: 'b', rules }).appliedRules,
    ).toEqual([rules[1]]);
  });

  test('never changes the text outside the selection', () => {
    fc.assert(
      fc.property(selectedTextArbitrary, textArbitrary, (input, transcript) => {
        const { text } = insertTranscript({
          ...input,
          transcript,
          locale: 'en-US',
        });
        expect(
          text.startsWith(input.text.slice(0, input.selection.start)),
        ).toBe(true);
        expect(text.endsWith(input.text.slice(input.selection.end))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never turns recognized text into a placeholder', () => {
    fc.assert(
      fc.property(textArbitrary, transcript => {
        expect(
          countPlaceholders(insertTranscript({ text: '', transcript }).text),
        ).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('previewTranscript', () => {
  test.each([
    ['Done.|', 'see', { before: 'Done. ', interim: 'See', after: '' }],
    ['call |later', 'Me', { before: 'call ', interim: 'me', after: ' later' }],
    [
      'at |nine|, ok',
      'five',
      { before: 'at ', interim: 'five', after: ', ok' },
    ],
    ['at |nine|, ok', ' ', { before: 'at nine', interim: '', after: ', ok' }],
  ])('splits %j around %j', (markedText, transcript, expectedPreview) => {
    expect(
      previewTranscript({
        ...parseSelection(markedText),
        transcript,
        locale: 'en-US',
      }),
    ).toEqual(expectedPreview);
  });

  test('shows the text that insertTranscript produces', () => {
    fc.assert(
      fc.property(selectedTextArbitrary, textArbitrary, (input, transcript) => {
        const options = { ...input, transcript, locale: 'en-US' };
        const { before, interim, after } = previewTranscript(options);
        expect(before + interim + after).toBe(insertTranscript(options).text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
