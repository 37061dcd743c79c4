import {
  createDraft,
  createTypingAction,
  reduceActions,
  REQUEST_SEND,
  UNDO,
} from '../../../test/draftFixtures';

const REDO = { type: 'redoRequested' };

function enterValues(draft, placeholderValues) {
  return reduceActions(
    draft,
    REQUEST_SEND,
    { type: 'placeholderValuesChanged', placeholderValues },
    { type: 'sendCancelled' },
  );
}

test('redo restores undone steps in order', () => {
  const draft = createDraft('one', createTypingAction('one two'), UNDO, UNDO);
  expect(reduceActions(draft, REDO).text).toBe('one');
  expect(reduceActions(draft, REDO, REDO).text).toBe('one two');
});

test('a redone step can be undone again', () => {
  expect(createDraft('one', UNDO, REDO, UNDO).text).toBe('');
});

test('an edit after undo leaves nothing to redo', () => {
  const draft = createDraft('one', UNDO, createTypingAction('two'));
  expect(reduceActions(draft, REDO)).toBe(draft);
});

test('undo keeps the placeholder values entered after the edit', () => {
  const draft = enterValues(
    createDraft('Hi **', createTypingAction('Hi **!')),
    ['Marta'],
  );
  expect(reduceActions(draft, UNDO)).toMatchObject({
    text: 'Hi **',
    placeholderValues: ['Marta'],
  });
});

test.each([
  ['Hi *, order **', ['42']],
  ['** Hi **, order **', ['', 'Marta', '42']],
  ['Hello **, order **', ['Marta', '42']],
])(
  'values stay with their placeholders after an edit to %j',
  (text, expectedValues) => {
    const draft = enterValues(createDraft('Hi **, order **'), ['Marta', '42']);
    expect(
      reduceActions(draft, createTypingAction(text)).placeholderValues,
    ).toEqual(expectedValues);
  },
);
