import { MAX_DRAFT_LENGTH, MAX_PLACEHOLDER_COUNT } from '../limits';
import { alignPlaceholderValues, countPlaceholders } from '../placeholders';
import { createCursor } from '../selection';
import { getEditingStatus } from './draftState';

const MAX_UNDO_STEP_COUNT = 100;

function findLimitError(text) {
  if (text.length > MAX_DRAFT_LENGTH) {
    return { code: 'draft-too-long', count: MAX_DRAFT_LENGTH };
  }
  if (countPlaceholders(text) > MAX_PLACEHOLDER_COUNT) {
    return { code: 'too-many-placeholders', count: MAX_PLACEHOLDER_COUNT };
  }
  return null;
}

function applyChanges(draft, changes) {
  const { text, selection, placeholderValues } = changes;
  return {
    ...draft,
    appliedRules: [],
    requestedSelection: selection,
    undoGroup: null,
    ...changes,
    status: draft.status === 'listening' ? 'listening' : getEditingStatus(text),
    placeholderValues:
      placeholderValues ??
      alignPlaceholderValues(draft.placeholderValues, draft.text, text),
    // An emptied draft is a new draft.
    ...(text === '' && { attachLocation: false, placeholderValues: [] }),
    error: null,
  };
}

/** A step without `placeholderValues` keeps the values entered after it. */
function createStep({ text, selection }, placeholderValues) {
  // A restored range would be invisible without focus, and the next dictation
  // would overwrite it.
  const cursorIndex = Math.min(selection?.end ?? Infinity, text.length);
  return { text, selection: createCursor(cursorIndex), placeholderValues };
}

/** Applies `changes.text` as a new undo step, or as part of the open one. */
export function commitText(draft, changes, extendsUndoStep = false) {
  const error = findLimitError(changes.text);
  if (error) {
    return { ...draft, error };
  }
  const nextDraft = applyChanges(draft, changes);
  const { placeholderValues, undoStack } = draft;
  const changesValues = placeholderValues !== nextDraft.placeholderValues;
  const discardsValues = changesValues && placeholderValues.length > 0;

  if (changes.text === draft.text && !discardsValues) {
    return { ...nextDraft, undoGroup: draft.undoGroup };
  }
  if (extendsUndoStep && !changesValues) {
    return nextDraft;
  }
  const step = createStep(draft, changesValues ? placeholderValues : undefined);
  return {
    ...nextDraft,
    undoStack: [...undoStack, step].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

function moveStep(draft, sourceStackName, targetStackName) {
  const step = draft[sourceStackName].at(-1);
  if (!step) {
    return draft;
  }
  return {
    ...applyChanges(draft, step),
    [sourceStackName]: draft[sourceStackName].slice(0, -1),
    [targetStackName]: [
      ...draft[targetStackName],
      createStep(draft, draft.placeholderValues),
    ],
  };
}

export function undoEdit(draft) {
  return moveStep(draft, 'undoStack', 'redoStack');
}

export function redoEdit(draft) {
  return moveStep(draft, 'redoStack', 'undoStack');
}
