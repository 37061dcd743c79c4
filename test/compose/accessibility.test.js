import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FINAL_RESULT_TIMEOUT_MS } from '../fakes/speechService';
import { advanceTime, renderApp } from '../renderApp';
import {
  dictateText,
  getMessageInput,
  pressButton,
  typeText,
} from '../userActions';
import { emitError, emitFinal, emitPartial } from './composeActions';

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

async function performMagicTap() {
  fireEvent(getMessageInput(), 'magicTap');
  await advanceTime();
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('the recognized text is announced only after the microphone closes', async () => {
  const { speech } = await renderApp({ settings: { keepListening: true } });
  await pressButton('Start dictation');
  await emitPartial(speech, 'see');
  await emitFinal(speech, 'see you');
  await pressButton('Stop dictation');
  expect(getAnnouncements()).toEqual([]);
  await emitFinal(speech, 'soon');
  expect(getAnnouncements()).toEqual(['see you soon']);
});

test('an error shown while listening is announced after the microphone closes', async () => {
  const { speech } = await renderApp();
  await pressButton('Start dictation');
  await typeText('Message', 'a'.repeat(4001));
  expect(getAnnouncements()).toEqual([]);
  await emitError(speech, 'no-speech');
  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Too long/));
});

test('the announcement includes the applied replacements', async () => {
  const { speech } = await renderApp({
    rules: [{ spoken: 'banana', replacement: 'meeting at 5' }],
  });
  await dictateText(speech, 'banana today');
  expect(getAnnouncements()).toEqual([
    'meeting at 5 today\nReplaced “banana” with “meeting at 5”.',
  ]);
});

test('the same words are announced each time they are dictated', async () => {
  const { speech } = await renderApp();
  await dictateText(speech, 'yes');
  await dictateText(speech, 'yes');
  expect(getAnnouncements()).toEqual(['yes', 'yes']);
});

test('a speech error is announced once', async () => {
  const { speech } = await renderApp();
  await pressButton('Start dictation');
  await emitError(speech, 'no-speech');
  expect(getAnnouncements()).toEqual([
    expect.stringContaining("Didn't catch that"),
  ]);
});

test('the magic tap toggles dictation', async () => {
  const { speech } = await renderApp();
  await performMagicTap();
  expect(speech.isListening).toBe(true);
  await performMagicTap();
  await advanceTime(FINAL_RESULT_TIMEOUT_MS);
  expect(speech.isListening).toBe(false);
});

test('a vibration marks the start and the end of listening, not a restart', async () => {
  const { speech, device } = await renderApp({
    settings: { keepListening: true },
  });
  await dictateText(speech, 'see you');
  expect(device.vibrationCount).toBe(1);
  await emitError(speech, 'no-speech');
  expect(device.vibrationCount).toBe(2);
});
