import {
  ATTACH_LOCATION,
  createDraft,
  reduceActions,
  REQUEST_SEND,
} from '../../../test/draftFixtures';
import { SAMPLE_FIX } from '../../../test/fakes/locationService';
import { reduceDraft } from './draftReducer';
import { INITIAL_DRAFT } from './draftState';

const COMPLETE_HANDOFF = { type: 'handoffCompleted' };
const RESTORE = { type: 'lastMessageRestored' };

function createKeyAction(keyId) {
  return { type: 'keySelected', keyId };
}

test.each([
  ['only whitespace', ' \n\u00a0', null],
  ['4001 characters', 'a'.repeat(4001), null],
  ['2951 bytes with a key', 'a'.repeat(2951), 'key-0'],
  ['51 placeholders', '** '.repeat(51), null],
])('a send request for %s changes nothing', (_, text, keyId) => {
  const draft = createDraft(text, createKeyAction(keyId));
  expect(reduceDraft(draft, REQUEST_SEND)).toBe(draft);
});

test('filling precedes the location confirmation', () => {
  const draft = createDraft('Hi **', ATTACH_LOCATION, REQUEST_SEND);
  const action = { type: 'fillingCompleted', placeholderValues: ['Ana'] };
  expect(draft.status).toBe('filling');
  expect(reduceDraft(draft, action).status).toBe('confirmingLocation');
});

test.each([[['Ana']], [['Ana', '']], [['Ana', ' ']], [['Ana', '42', 'x']]])(
  'filling two placeholders with %j changes nothing',
  placeholderValues => {
    const draft = createDraft('Hi **, order **', REQUEST_SEND);
    expect(
      reduceDraft(draft, { type: 'fillingCompleted', placeholderValues }),
    ).toBe(draft);
  },
);

test('a retry while locating changes nothing', () => {
  const draft = createDraft('Hi', ATTACH_LOCATION, REQUEST_SEND);
  expect(reduceDraft(draft, { type: 'locationRetried' })).toBe(draft);
});

test.each(['sendCancelled', 'locationDecided'])('%s discards the fix', type => {
  const draft = createDraft('Hi', ATTACH_LOCATION, REQUEST_SEND, {
    type: 'locationResolved',
    status: 'confirm',
    fix: SAMPLE_FIX,
  });
  const latitude = String(SAMPLE_FIX.latitude);
  expect(JSON.stringify(draft)).toContain(latitude);
  expect(JSON.stringify(reduceDraft(draft, { type }))).not.toContain(latitude);
});

test('an unreadable key blocks send requests until a key is selected', () => {
  const draft = createDraft('Hi', createKeyAction('key-0'), REQUEST_SEND, {
    type: 'sendFailed',
    isKeyUnreadable: true,
  });
  expect(reduceDraft(draft, REQUEST_SEND)).toBe(draft);
  expect(
    reduceActions(draft, createKeyAction('key-0'), REQUEST_SEND).status,
  ).toBe('sending');
});

test('restoring changes nothing before the first handoff', () => {
  expect(reduceDraft(INITIAL_DRAFT, RESTORE)).toBe(INITIAL_DRAFT);
});

test.each([
  [null, null, null],
  [null, 'key-1', 'key-1'],
  ['key-0', null, 'key-0'],
  ['key-0', 'key-1', 'key-0'],
])(
  'restoring a message with key %s while %s is selected selects %s',
  (sentKeyId, selectedKeyId, expectedKeyId) => {
    const draft = createDraft(
      'Hi',
      createKeyAction(sentKeyId),
      REQUEST_SEND,
      COMPLETE_HANDOFF,
      createKeyAction(selectedKeyId),
      RESTORE,
    );
    expect(draft).toMatchObject({ text: 'Hi', keyId: expectedKeyId });
  },
);
