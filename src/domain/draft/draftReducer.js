import * as edit from './editTransitions';
import { redoEdit, undoEdit } from './history';
import * as send from './sendTransitions';

const EDITABLE = ['idle', 'editing'];
const COMPOSING = [...EDITABLE, 'listening'];
const ALL_STATUSES = [...COMPOSING, 'filling', 'confirmingLocation', 'sending'];

/** For each action type: the statuses it is valid in, and its transition. */
const TRANSITIONS = {
  textTyped: [COMPOSING, edit.typeText],
  selectionChanged: [COMPOSING, edit.changeSelection],
  textEdited: [EDITABLE, edit.editText],
  wordDeleted: [['editing'], edit.deleteWord],
  textReplaced: [EDITABLE, edit.replaceText],
  undoRequested: [EDITABLE, undoEdit],
  redoRequested: [EDITABLE, redoEdit],
  lastMessageRestored: [['idle'], edit.restoreLastMessage],

  listeningStarted: [EDITABLE, edit.startListening],
  transcriptReceived: [['listening'], edit.receiveTranscript],
  listeningEnded: [['listening'], edit.endListening],

  keySelected: [COMPOSING, send.selectKey],
  locationToggled: [ALL_STATUSES, send.setAttachLocation],
  sendRequested: [['editing'], send.requestSend],
  placeholderValuesChanged: [['filling'], send.changePlaceholderValues],
  fillingCompleted: [['filling'], send.completeFilling],
  locationRetried: [['confirmingLocation'], send.retryLocation],
  locationResolved: [['confirmingLocation'], send.resolveLocation],
  locationDecided: [['confirmingLocation'], send.decideLocation],
  sendCancelled: [['filling', 'confirmingLocation'], send.cancelSend],
  sendFailed: [['sending'], send.failSend],
  handoffCompleted: [['sending'], send.completeHandoff],
};

/** Returns the same `draft` object when `action` is invalid in its status. */
export function reduceDraft(draft, action) {
  const [validStatuses, applyTransition] = TRANSITIONS[action.type];
  return validStatuses.includes(draft.status)
    ? applyTransition(draft, action)
    : draft;
}

export function isEditable(draft) {
  return EDITABLE.includes(draft.status);
}

export function isComposing(draft) {
  return COMPOSING.includes(draft.status);
}

export function canUndo(draft) {
  return isEditable(draft) && draft.undoStack.length > 0;
}

export function canRedo(draft) {
  return isEditable(draft) && draft.redoStack.length > 0;
}
