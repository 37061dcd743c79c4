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
import { reduceDraft } from './draftReducer';

// Each draft has undo steps and a last message, so only its status can be the
// reason that an action is rejected.
function createDraftWithHistory(text, ...actions) {
  return reduceActions(
    createDraft('sent', REQUEST_SEND, { type: 'handoffCompleted' }),
    createTypingAction('earlier'),
    { type: 'textReplaced', text },
    ...actions,
  );
}

const DRAFTS_BY_STATUS = {
  idle: createDraftWithHistory(''),
  editing: createDraftWithHistory('hello'),
  listening: createDraftWithHistory('hello', START_LISTENING),
  filling: createDraftWithHistory('Hi **', REQUEST_SEND),
  confirmingLocation: createDraftWithHistory(
    'hello',
    ATTACH_LOCATION,
    REQUEST_SEND,
    { type: 'locationResolved', status: 'timeout' },
  ),
  sending: createDraftWithHistory('hello', REQUEST_SEND),
};

const TO_EDITING = { idle: 'editing', editing: 'editing' };
const SAME_STATUS = {
  idle: 'idle',
  editing: 'editing',
  listening: 'listening',
};

/** Each action, with its next status for every status in which it is valid. */
const TRANSITIONS = [
  [createTypingAction('typed'), { ...TO_EDITING, listening: 'listening' }],
  [{ type: 'selectionChanged', selection: { start: 0, end: 0 } }, SAME_STATUS],
  [{ type: 'textEdited', text: 'edited' }, TO_EDITING],
  [{ type: 'textReplaced', text: 'phrase' }, TO_EDITING],
  [{ type: 'wordDeleted' }, { editing: 'idle' }],
  [UNDO, TO_EDITING],
  [{ type: 'lastMessageRestored' }, { idle: 'editing' }],
  [START_LISTENING, { idle: 'listening', editing: 'listening' }],
  [createTranscriptAction('there'), { listening: 'listening' }],
  [END_LISTENING, { listening: 'editing' }],
  [{ type: 'keySelected', keyId: 'key-0' }, SAME_STATUS],
  [
    { type: 'locationToggled', attachLocation: false },
    {
      ...SAME_STATUS,
      filling: 'filling',
      confirmingLocation: 'confirmingLocation',
      sending: 'sending',
    },
  ],
  [REQUEST_SEND, { editing: 'sending' }],
  [
    { type: 'placeholderValuesChanged', placeholderValues: ['A'] },
    { filling: 'filling' },
  ],
  [
    { type: 'fillingCompleted', placeholderValues: ['Ana'] },
    { filling: 'sending' },
  ],
  [{ type: 'locationRetried' }, { confirmingLocation: 'confirmingLocation' }],
  [
    { type: 'locationResolved', status: 'denied' },
    { confirmingLocation: 'confirmingLocation' },
  ],
  [{ type: 'locationDecided' }, { confirmingLocation: 'sending' }],
  [
    { type: 'sendCancelled' },
    { filling: 'editing', confirmingLocation: 'editing' },
  ],
  [{ type: 'sendFailed' }, { sending: 'editing' }],
  [{ type: 'handoffCompleted' }, { sending: 'idle' }],
];

describe.each(Object.entries(DRAFTS_BY_STATUS))('in %s', (status, draft) => {
  const cases = TRANSITIONS.map(([action, nextStatuses]) => ({
    action,
    nextStatus: nextStatuses[status],
  }));

  test.each(cases.filter(({ nextStatus }) => nextStatus))(
    '$action.type leads to $nextStatus',
    ({ action, nextStatus }) => {
      expect(reduceDraft(draft, action).status).toBe(nextStatus);
    },
  );

  test.each(cases.filter(({ nextStatus }) => !nextStatus))(
    '$action.type changes nothing',
    ({ action }) => {
      expect(reduceDraft(draft, action)).toBe(draft);
    },
  );
});
