import { createCursor, getSelectionAfterTyping } from '../selection';
import { insertTranscript } from '../transcript';
import { deletePreviousWord } from '../wordEdits';
import { getEditingStatus } from './draftState';
import { commitText } from './history';

const TYPING_BURST_GAP_MS = 2000;
const MAX_BURST_DELETION_LENGTH = 10;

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
