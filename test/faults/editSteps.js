import {
  EMPTY_CONTENT,
  appendWords,
  createWord,
  replaceContent,
} from './model';

const EDITABLE = ['idle', 'editing'];
export const COMPOSING = [...EDITABLE, 'listening'];

function typeWord(model, app, word) {
  appendWords(model, [word]);
  app.dispatch({
    type: 'textTyped',
    text: `${app.getDraft().text} ${word}`.trimStart(),
    timestampMs: Date.now(),
  });
}

export const EDIT_STEPS = {
  typeWord: {
    weight: 5,
    statuses: COMPOSING,
    run: (model, app) => typeWord(model, app, createWord(model)),
  },
  typePlaceholder: {
    statuses: COMPOSING,
    run: (model, app) => typeWord(model, app, '**'),
  },
  loadPhrase: {
    statuses: EDITABLE,
    values: ['hi ** order **', 'home safe'],
    run(model, app, text) {
      replaceContent(model, { ...EMPTY_CONTENT, words: text.split(' ') });
      app.dispatch({ type: 'textReplaced', text });
    },
  },
  tapClear: {
    statuses: ['editing'],
    run(model, app) {
      replaceContent(model, EMPTY_CONTENT);
      app.dispatch({ type: 'textReplaced', text: '' });
    },
  },
  tapDeleteWord: {
    statuses: ['editing'],
    run(model, app) {
      const { words } = model.content;
      if (words.length === 1) {
        replaceContent(model, EMPTY_CONTENT);
      } else {
        // Undoing this keeps whichever placeholder values are current then.
        model.removedContents.push({ words });
        model.content = { ...model.content, words: words.slice(0, -1) };
      }
      app.dispatch({ type: 'wordDeleted' });
    },
  },
  tapUndo: {
    weight: 3,
    statuses: EDITABLE,
    isPossible: model => model.removedContents.length > 0,
    run(model, app) {
      model.content = { ...model.content, ...model.removedContents.pop() };
      app.dispatch({ type: 'undoRequested' });
    },
  },
  tapRestore: {
    weight: 3,
    statuses: ['idle'],
    isPossible: model => model.lastMessage !== null,
    run(model, app) {
      replaceContent(model, model.lastMessage.content);
      model.keyId = model.lastMessage.keyId ?? model.keyId;
      app.dispatch({ type: 'lastMessageRestored' });
    },
  },
};
