import { countExcessCharacters } from '../outgoing';
import { countPlaceholders } from '../placeholders';
import { isBlank } from '../text';
import { INITIAL_DRAFT } from './draftState';

const PENDING_LOCATION = { status: 'locating', fix: null };

/** Returns `{ code, count }` if the text cannot be sent, otherwise null. */
export function findTextError({ text, keyId }) {
  if (isBlank(text)) {
    return { code: 'empty' };
  }
  const excessCount = countExcessCharacters(text, keyId !== null);
  return excessCount > 0 ? { code: 'too-long', count: excessCount } : null;
}

function advanceAfterFilling(draft) {
  return draft.attachLocation
    ? { ...draft, status: 'confirmingLocation', location: PENDING_LOCATION }
    : { ...draft, status: 'sending' };
}

export function selectKey(draft, { keyId }) {
  return { ...draft, keyId, isKeyUnreadable: false, error: null };
}

export function setAttachLocation(draft, { attachLocation }) {
  return { ...draft, attachLocation, error: null };
}

export function requestSend(draft, { ending }) {
  if (findTextError(draft) || draft.isKeyUnreadable) {
    return draft;
  }
  const nextDraft = { ...draft, ending, error: null, undoGroup: null };
  return countPlaceholders(draft.text) > 0
    ? { ...nextDraft, status: 'filling' }
    : advanceAfterFilling(nextDraft);
}

export function changePlaceholderValues(draft, { placeholderValues }) {
  return { ...draft, placeholderValues };
}

export function completeFilling(draft, { placeholderValues }) {
  const isComplete =
    placeholderValues.length === countPlaceholders(draft.text) &&
    !placeholderValues.some(isBlank);
  return isComplete
    ? advanceAfterFilling({ ...draft, placeholderValues })
    : draft;
}

export function retryLocation(draft) {
  return draft.location.status === 'locating'
    ? draft
    : { ...draft, location: PENDING_LOCATION };
}

export function resolveLocation(draft, { status, fix = null }) {
  return { ...draft, location: { status, fix } };
}

export function decideLocation(draft) {
  return { ...draft, status: 'sending', location: null };
}

export function cancelSend(draft) {
  return { ...draft, status: 'editing', location: null };
}

export function failSend(draft, { error = null, isKeyUnreadable = false }) {
  return { ...draft, status: 'editing', error, isKeyUnreadable };
}

export function completeHandoff({ text, placeholderValues, keyId }) {
  return {
    ...INITIAL_DRAFT,
    keyId,
    lastMessage: { text, placeholderValues, keyId },
  };
}
