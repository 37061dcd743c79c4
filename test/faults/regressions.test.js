// The minimal sequence of each fault that randomFaults.test.js has found.
import {
  ATTACH_LOCATION,
  REQUEST_SEND,
  UNDO,
  createDraft,
} from '../draftFixtures';

const CANCEL_SEND = { type: 'sendCancelled' };

test('Undo restores the placeholder values after the same phrase is loaded again', () => {
  const draft = createDraft(
    'Hi **',
    REQUEST_SEND,
    { type: 'placeholderValuesChanged', placeholderValues: ['Marta'] },
    CANCEL_SEND,
    { type: 'textReplaced', text: 'Hi **' },
    UNDO,
  );

  expect(draft).toMatchObject({ text: 'Hi **', placeholderValues: ['Marta'] });
});

test.each([
  ['filling', 'Hi **'],
  ['confirmingLocation', 'Hi'],
])('disabling location sharing while %s detaches the location', (_, text) => {
  const draft = createDraft(
    text,
    ATTACH_LOCATION,
    REQUEST_SEND,
    { type: 'locationToggled', attachLocation: false },
    CANCEL_SEND,
  );

  expect(draft.attachLocation).toBe(false);
});
