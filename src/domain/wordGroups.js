import { MARK } from './punctuation';

const PREFERRED_WORD_COUNT = 20;
const MAX_WORD_COUNT = 40;

/**
 * Splits `words` into the rows of a virtualized list: at each line break and,
 * within a long paragraph, after a clause where possible.
 */
export function groupWords(text, words) {
  const groups = [];
  for (const word of words) {
    const group = groups.at(-1);
    if (group && !isGroupComplete(text, group, word)) {
      group.words.push(word);
      group.end = word.end;
    } else {
      groups.push({ ...word, words: [word] });
    }
  }
  return groups;
}

function isGroupComplete(text, { words, end }, nextWord) {
  return (
    text.slice(end, nextWord.start).includes('\n') ||
    words.length >= MAX_WORD_COUNT ||
    (words.length >= PREFERRED_WORD_COUNT && MARK.test(text[end - 1]))
  );
}
