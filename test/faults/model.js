// What the user expects, derived from their actions and the services' events.
// Text is a list of unique words, so the model needs none of the app's text rules.

const MARK_BY_ENDING = { none: '', question: '?', exclaim: '!', ellipsis: '…' };

export const ENDINGS = Object.keys(MARK_BY_ENDING);
export const EMPTY_CONTENT = { words: [], placeholderValues: [] };
export const PASSPHRASE_BY_KEY_ID = {
  'key-0': 'correct horse',
  'key-1': 'battery staple',
};

export function createModel({ keepListening }) {
  return {
    content: EMPTY_CONTENT,
    /** The contents that Undo must restore, latest last. */
    removedContents: [],
    interimWords: [],
    createdWordCount: 0,
    keyId: null,
    /** `{ ending, requestedFix, confirmedFix }` from a send tap to its handoff. */
    send: null,
    /** `{ content, keyId }` of the last successful handoff. */
    lastMessage: null,
    tabName: 'Compose',
    appState: 'active',
    keepListening,
    /** closed, open or stopping. The real one may close earlier, never later. */
    microphoneStatus: 'closed',
    lastMicrophoneTapMs: -Infinity,
  };
}

export function createWord(model) {
  model.createdWordCount += 1;
  return `w${model.createdWordCount}`;
}

export function appendWords(model, words) {
  model.content = {
    ...model.content,
    words: [...model.content.words, ...words],
  };
  // How additions are grouped into undo steps is outside the model.
  model.removedContents = [];
}

export function replaceContent(model, content) {
  if (JSON.stringify(content) !== JSON.stringify(model.content)) {
    model.removedContents.push(model.content);
    model.content = content;
  }
}

/** However a dictation ends, its last interim result is kept. */
export function closeMicrophone(model) {
  if (model.interimWords.length > 0) {
    appendWords(model, model.interimWords);
  }
  model.interimWords = [];
  model.microphoneStatus = 'closed';
}

export function completeHandoff(model) {
  model.lastMessage = { content: model.content, keyId: model.keyId };
  model.content = EMPTY_CONTENT;
  model.removedContents = [];
}

/** Returns the words that the recipient must read, map link included. */
export function getOutgoingWords({ content, send }) {
  const values = [...content.placeholderValues];
  const words = content.words.map(word =>
    word === '**' ? values.shift() : word,
  );
  words.push(words.pop() + MARK_BY_ENDING[send.ending]);
  if (send.confirmedFix) {
    const { latitude } = send.confirmedFix;
    words.push(`https://maps.google.com/?q=${latitude}.000000,0.000000`);
  }
  return words;
}
