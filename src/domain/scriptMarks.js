import { createPattern, HAN_KANA_SET } from './characters';
import { getLanguageCode } from './localeTag';
import { findFirstLetter } from './text';

const DEFAULT_MARKS = {
  comma: ',',
  period: '.',
  question: '?',
  exclaim: '!',
  ellipsis: '…',
};
const ARABIC_MARKS = { ...DEFAULT_MARKS, comma: '،', question: '؟' };
const URDU_MARKS = { ...ARABIC_MARKS, period: '۔' };
const DANDA_MARKS = { ...DEFAULT_MARKS, period: '।' };
const CHINESE_MARKS = {
  ...DEFAULT_MARKS,
  comma: '，',
  period: '。',
  question: '？',
  exclaim: '！',
};
const JAPANESE_MARKS = { ...CHINESE_MARKS, comma: '、' };

const ARABIC_LETTER = createPattern('\\p{sc=Arabic}');
const HAN_KANA_LETTER = createPattern(`[${HAN_KANA_SET}]`);
const KANA_LETTER = createPattern('[\\p{sc=Hiragana}\\p{sc=Katakana}]');
const DANDA_SCRIPT_LETTER = createPattern(
  '[\\p{sc=Devanagari}\\p{sc=Bengali}\\p{sc=Gurmukhi}]',
);

/**
 * Returns the marks that fit the end of `text`, by the script of the first
 * letter of its last line. `word` takes precedence if its script has marks of
 * its own. `locale` distinguishes languages that share a script.
 */
export function getScriptMarks({ text, word = '', locale }) {
  const line = text.slice(text.lastIndexOf('\n') + 1);
  const language = getLanguageCode(locale);
  for (const letter of [word, line].map(findFirstLetter)) {
    if (ARABIC_LETTER.test(letter)) {
      return language === 'ur' ? URDU_MARKS : ARABIC_MARKS;
    }
    if (HAN_KANA_LETTER.test(letter)) {
      const isJapanese = language === 'ja' || KANA_LETTER.test(line);
      return isJapanese ? JAPANESE_MARKS : CHINESE_MARKS;
    }
    if (DANDA_SCRIPT_LETTER.test(letter)) {
      return language === 'mr' ? DEFAULT_MARKS : DANDA_MARKS;
    }
  }
  return DEFAULT_MARKS;
}
