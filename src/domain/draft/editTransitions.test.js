import fc from 'fast-check';
import {
  ATTACH_LOCATION,
  createDraft,
  createTranscriptAction,
  createTypingAction,
  END_LISTENING,
  reduceActions,
  REQUEST_SEND,
  START_LISTENING,
  UNDO,
} from '../../../test/draftFixtures';
import { PROPERTY_OPTIONS, textArbitrary } from '../../../test/textFixtures';
import { canUndo, reduceDraft } from './draftReducer';
import { INITIAL_DRAFT } from './draftState';

const TYPING_PAUSE_MS = 10_000;

function createDictationActions(...transcripts) {
  return [
    START_LISTENING,
    ...transcripts.map(createTranscriptAction),
    END_LISTENING,
  ];
}

function createSelectionAction(start, end) {
  return { type: 'selectionChanged', selection: { start, end } };
}

describe('undo', () => {
  test('changes nothing without an earlier edit', () => {
    expect(reduceDraft(INITIAL_DRAFT, UNDO)).toBe(INITIAL_DRAFT);
  });

  test('reverts a burst of typing as one step', () => {
    const draft = createDraft(
      'Hi',
      createTypingAction('Hi A', 0),
      createTypingAction('Hi An', 300),
      createTypingAction('Hi Ana', 600),
      UNDO,
    );
    expect(draft.text).toBe('Hi');
  });

  test('reverts typing after a pause separately', () => {
    const draft = createDraft(
      '',
      createTypingAction('Hi', 0),
      createTypingAction('Hi A', TYPING_PAUSE_MS),
      UNDO,
    );
    expect(draft.text).toBe('Hi');
  });

  test.each([
    ['deleted', ''],
    ['typed over', 'x'],
  ])('restores a text that was %s within its typing burst', (_, nextText) => {
    const text = 'see you at the station';
    const draft = createDraft(
      '',
      createTypingAction(text, 0),
      createTypingAction(nextText, 300),
      UNDO,
    );
    expect(draft.text).toBe(text);
  });

  test('skips a dictation that recognized nothing', () => {
    expect(createDraft('Hi', ...createDictationActions(), UNDO).text).toBe('');
  });

  test('reverts 50 consecutive steps', () => {
    const deletions = Array(50).fill({ type: 'wordDeleted' });
    const text = 'word '.repeat(60);
    const draft = createDraft(text, ...deletions, ...Array(50).fill(UNDO));
    expect(draft.text).toBe(text);
  });

  test('restores the placeholder values of a cleared draft', () => {
    const draft = createDraft(
      'Hi **',
      REQUEST_SEND,
      { type: 'placeholderValuesChanged', placeholderValues: ['Ana'] },
      { type: 'sendCancelled' },
      { type: 'textReplaced', text: '' },
      UNDO,
    );
    expect(draft.placeholderValues).toEqual(['Ana']);
  });

  test('leaves no selected range for the next dictation to overwrite', () => {
    const draft = createDraft(
      'meet at nine',
      createSelectionAction(8, 12),
      { type: 'wordDeleted' },
      UNDO,
      ...createDictationActions('today'),
    );
    expect(draft.text).toBe('meet at nine today');
  });

  test('restores each exact earlier text after any sequence of edits', () => {
    const indexArbitrary = fc.nat(40);
    const stepArbitrary = fc.oneof(
      textArbitrary.map(text => [createTypingAction(text)]),
      textArbitrary.map(text => [{ type: 'textEdited', text }]),
      textArbitrary.map(text => [{ type: 'textReplaced', text }]),
      fc.constant([{ type: 'wordDeleted' }]),
      fc
        .array(textArbitrary, { maxLength: 3 })
        .map(transcripts => createDictationActions(...transcripts)),
      fc
        .tuple(indexArbitrary, indexArbitrary)
        .map(indexes => [createSelectionAction(...indexes)]),
      fc.constant([UNDO]),
    );

    fc.assert(
      fc.property(
        fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
        steps => {
          const earlierTexts = [];
          let draft = INITIAL_DRAFT;

          function verifyUndo() {
            draft = reduceDraft(draft, UNDO);
            expect(draft.text).toBe(earlierTexts.pop() ?? '');
          }

          steps.forEach((actions, index) => {
            if (actions[0] === UNDO) {
              verifyUndo();
              return;
            }
            const { text } = draft;
            const timestampMs = index * TYPING_PAUSE_MS;
            draft = reduceActions(
              draft,
              ...actions.map(action => ({ ...action, timestampMs })),
            );
            if (draft.text !== text) {
              earlierTexts.push(text);
            }
          });
          while (earlierTexts.length > 0) {
            verifyUndo();
          }
          expect(canUndo(draft)).toBe(false);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );
  });
});

describe('the draft length limit', () => {
  const longestText = 'a'.repeat(40_000);

  test('accepts 40,000 characters', () => {
    expect(createDraft(longestText).text).toHaveLength(40_000);
  });

  test.each([
    ['typing', [createTypingAction(`${longestText}a`)]],
    ['a word edit', [{ type: 'textEdited', text: `${longestText},` }]],
    ['dictation', createDictationActions('more')],
  ])('refuses %s beyond it and keeps the text', (_, actions) => {
    expect(createDraft(longestText, ...actions)).toMatchObject({
      status: 'editing',
      text: longestText,
      error: { code: 'draft-too-long' },
    });
  });

  test('is no longer reported after an accepted edit', () => {
    const draft = createDraft(
      'Hi',
      createTypingAction(`${longestText}a`),
      createTypingAction('Hi A'),
    );
    expect(draft.error).toBeNull();
  });
});

test('emptying the text starts a new draft with the location off', () => {
  const draft = createDraft('Hi', ATTACH_LOCATION, createTypingAction(''));
  expect(draft).toMatchObject({ status: 'idle', attachLocation: false });
});

test('a location attached before the first word stays attached', () => {
  const draft = createDraft(
    '',
    ATTACH_LOCATION,
    ...createDictationActions('Hi'),
  );
  expect(draft.attachLocation).toBe(true);
});
