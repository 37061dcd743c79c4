import { screen } from '@testing-library/react-native';
import { FINAL_RESULT_TIMEOUT_MS } from '../fakes/speechService';
import { advanceTime, renderApp } from '../renderApp';
import {
  changeAppState,
  dictateText,
  getButton,
  openTab,
  pressButton,
  pressSwitch,
} from '../userActions';
import {
  emitError,
  emitFinal,
  getMessageText,
  renderDraft,
} from './composeActions';

/** Leaves the recognizer in its first restart, after the result "see you". */
async function renderRestartedDictation() {
  const services = await renderApp({ settings: { keepListening: true } });
  await dictateText(services.speech, 'see you');
  return services;
}

test('the setting restarts recognition after each final result', async () => {
  const { speech } = await renderApp();
  await openTab('Settings');
  await pressSwitch('Keep listening through pauses');
  await openTab('Compose');
  await dictateText(speech, 'see you');
  await emitFinal(speech, 'At the station');
  expect(getMessageText()).toBe('see you at the station');
  expect(speech.startedLocales).toEqual(['en-US', 'en-US', 'en-US']);
});

test.each([
  [
    'a stop with a final result',
    async speech => {
      await pressButton('Stop dictation');
      await emitFinal(speech, 'soon');
    },
  ],
  ['a stop without a final result', () => pressButton('Stop dictation')],
  ['a restart that hears nothing', speech => emitError(speech, 'no-speech')],
  ['a blank final result', speech => emitFinal(speech, '')],
  ['an error', speech => emitError(speech, 'recognition-failed')],
  [
    'a tab change',
    async () => {
      await openTab('Phrases');
      await openTab('Compose');
    },
  ],
  [
    'backgrounding',
    async () => {
      await changeAppState('background');
      await changeAppState('active');
    },
  ],
])('%s ends the dictation and keeps its text', async (_, endDictation) => {
  const { speech } = await renderRestartedDictation();
  await endDictation(speech);
  await advanceTime(FINAL_RESULT_TIMEOUT_MS);
  expect(speech.isListening).toBe(false);
  expect(speech.startedLocales).toHaveLength(2);
  expect(getButton('Start dictation')).toBeEnabled();
  expect(getMessageText()).toMatch(/^see you/);
  expect(screen.queryByText("Didn't catch that")).toBeNull();
});

test('a failed restart is reported', async () => {
  const { speech } = await renderRestartedDictation();
  await emitError(speech, 'recognition-failed');
  expect(screen.getByText('Dictation did not work')).toBeVisible();
});

test('silence before any text is reported without a restart', async () => {
  const { speech } = await renderApp({ settings: { keepListening: true } });
  await pressButton('Start dictation');
  await emitError(speech, 'no-speech');
  expect(screen.getByText("Didn't catch that")).toBeVisible();
  expect(speech.startedLocales).toHaveLength(1);
});

test('all results of one dictation are one undo step', async () => {
  const { speech } = await renderDraft('Ana,', {
    settings: { keepListening: true },
  });
  await dictateText(speech, 'see you');
  await emitFinal(speech, 'soon');
  await emitError(speech, 'no-speech');
  await pressButton('Undo');
  expect(getMessageText()).toBe('Ana,');
});
