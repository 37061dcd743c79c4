import { reduceDraft } from '../src/domain/draft/draftReducer';
import { INITIAL_DRAFT } from '../src/domain/draft/draftState';

export const UNDO = { type: 'undoRequested' };
export const START_LISTENING = { type: 'listeningStarted' };
export const END_LISTENING = { type: 'listeningEnded' };
export const ATTACH_LOCATION = {
  type: 'locationToggled',
  attachLocation: true,
};
export const REQUEST_SEND = { type: 'sendRequested', ending: 'none' };

export function reduceActions(draft, ...actions) {
  return actions.reduce(reduceDraft, draft);
}

/** Returns the draft after loading `text` and dispatching `actions`. */
export function createDraft(text, ...actions) {
  return reduceActions(
    INITIAL_DRAFT,
    { type: 'textReplaced', text },
    ...actions,
  );
}

export function createTypingAction(text, timestampMs = 0) {
  return { type: 'textTyped', text, timestampMs };
}

export function createTranscriptAction(transcript) {
  return { type: 'transcriptReceived', transcript, locale: 'en-US', rules: [] };
}
