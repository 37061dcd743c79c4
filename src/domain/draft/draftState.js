export const INITIAL_DRAFT = {
  /** idle, listening, editing, filling, confirmingLocation or sending. */
  status: 'idle',
  text: '',
  /** Where dictation is inserted; null is the end of the text. */
  selection: null,
  /** The selection that the input must adopt after an edit it did not make. */
  requestedSelection: undefined,
  /** The replacement rules that changed the latest dictation. */
  appliedRules: [],
  undoStack: [],
  redoStack: [],
  /** The open undo step: `{ source, timestampMs }`, or null. */
  undoGroup: null,
  keyId: null,
  isKeyUnreadable: false,
  attachLocation: false,
  ending: 'none',
  placeholderValues: [],
  /** `{ status, fix }` while confirmingLocation, otherwise null. */
  location: null,
  /** `{ code, count }` of the last refused input or failed send, or null. */
  error: null,
  /** `{ text, placeholderValues, keyId }` of the last handoff, or null. */
  lastMessage: null,
};

export function getEditingStatus(text) {
  return text === '' ? 'idle' : 'editing';
}
