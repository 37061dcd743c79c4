import { MAX_DRAFT_LENGTH, MAX_PLACEHOLDER_COUNT } from '../limits';
import { countPlaceholders } from '../placeholders';
import { createCursor, getSelectionAfterTyping } from '../selection';
import { insertTranscript } from '../transcript';
import { deletePreviousWord } from '../wordEdits';
import { getEditingStatus } from './draftState';

const MAX_UNDO_STEP_COUNT = 100;
const TYPING_BURST_GAP_MS = 2000;
const MAX_BURST_DELETION_LENGTH = 10;

function findLimitError(text) {
  if (text.length > MAX_DRAFT_LENGTH) {
    return { code: 'draft-too-long', count: MAX_DRAFT_LENGTH };
  }
  if (countPlaceholders(text) > MAX_PLACEHOLDER_COUNT) {
    return { code: 'too-many-placeholders', count: MAX_PLACEHOLDER_COUNT };
  }
  return null;
}

/** Applies `changes.text` as a new undo step, or as part of the open one. */
function commitText(draft, changes, extendsUndoStep = false) {
  const error = findLimitError(changes.text);
  if (error) {
    return { ...draft, error };
  }
  const { text, selection, placeholderValues, undoStack } = draft;
  const discardsValues =
    'placeholderValues' in changes && placeholderValues.length > 0;
  const isUnchanged = changes.text === text && !discardsValues;
  return {
    ...draft,
    appliedRules: [],
    requestedSelection: changes.selection,
    ...changes,
    status:
      draft.status === 'listening'
        ? 'listening'
        : getEditingStatus(changes.text),
    // An emptied draft is a new draft.
    ...(changes.text === '' && {
      attachLocation: false,
      placeholderValues: [],
    }),
    error: null,
    undoGroup: isUnchanged ? draft.undoGroup : (changes.undoGroup ?? null),
    undoStack:
      extendsUndoStep || isUnchanged
        ? undoStack
        : [...undoStack, { text, selection, placeholderValues }].slice(
            -MAX_UNDO_STEP_COUNT,
          ),
  };
}

export function typeText(draft, { text, timestampMs }) {
  // A bulk deletion opens its own step, so that Undo restores what the same
  // burst had typed.
  const extendsBurst =
    draft.undoGroup?.source === 'typing' &&
    timestampMs - draft.undoGroup.timestampMs < TYPING_BURST_GAP_MS &&
    draft.text.length - text.length <= MAX_BURST_DELETION_LENGTH &&
    text !== '';
  return commitText(
    draft,
    {
      text,
      selection: getSelectionAfterTyping(draft),
      requestedSelection: undefined,
      undoGroup: { source: 'typing', timestampMs },
    },
    extendsBurst,
  );
}

export function changeSelection(draft, { selection }) {
  return { ...draft, selection, requestedSelection: undefined };
}

export function editText(draft, { text }) {
  return commitText(draft, { text, selection: createCursor(text.length) });
}

export function deleteWord(draft) {
  return commitText(draft, deletePreviousWord(draft));
}

export function replaceText(draft, { text, placeholderValues = [] }) {
  return commitText(draft, {
    text,
    selection: createCursor(text.length),
    placeholderValues,
  });
}

export function undoEdit(draft) {
  const step = draft.undoStack.at(-1);
  if (!step) {
    return draft;
  }
  // A restored range would be invisible without focus, and the next dictation
  // would overwrite it.
  const cursor = createCursor(
    Math.min(step.selection?.end ?? Infinity, step.text.length),
  );
  return {
    ...commitText(draft, { ...step, selection: cursor }),
    undoStack: draft.undoStack.slice(0, -1),
    undoGroup: null,
  };
}

export function restoreLastMessage(draft) {
  if (!draft.lastMessage) {
    return draft;
  }
  const keyId = draft.lastMessage.keyId ?? draft.keyId;
  return {
    ...replaceText(draft, draft.lastMessage),
    keyId,
    isKeyUnreadable: draft.isKeyUnreadable && keyId === draft.keyId,
    attachLocation: false,
  };
}

export function startListening(draft) {
  return {
    ...draft,
    status: 'listening',
    appliedRules: [],
    undoGroup: null,
    error: null,
  };
}

/** Inserts a final result at the selection, or in place of `range`. */
export function receiveTranscript(draft, { transcript, locale, rules, range }) {
  const result = insertTranscript({
    text: draft.text,
    selection: range ?? draft.selection,
    transcript,
    locale,
    rules,
  });
  return commitText(
    draft,
    {
      text: result.text,
      selection: range ? createCursor(result.text.length) : result.selection,
      appliedRules: [
        ...new Set([...draft.appliedRules, ...result.appliedRules]),
      ],
      undoGroup: { source: 'dictation' },
    },
    draft.undoGroup?.source === 'dictation',
  );
}

export function endListening(draft) {
  return { ...draft, status: getEditingStatus(draft.text), undoGroup: null };
}
