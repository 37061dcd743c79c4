import { screen } from '@testing-library/react-native';
import { suspendMethod } from '../suspendMethod';
import { renderApp } from '../renderApp';
import {
  changeAppState,
  dictateText,
  getButton,
  openTab,
  pressButton,
} from '../userActions';
import {
  emitError,
  emitFinal,
  emitPartial,
  getMessageText,
  PERMISSION_PROMPT_APP_STATE,
  renderDraft,
} from './composeActions';

describe.each([
  {
    name: 'backgrounding the app',
    leaveCompose: () => changeAppState('background'),
    returnToCompose: () => changeAppState('active'),
  },
  {
    name: 'changing the tab',
    leaveCompose: () => openTab('Phrases'),
    returnToCompose: () => openTab('Compose'),
  },
  {
    name: 'opening the language list',
    leaveCompose: () => pressButton(/^Speech language/),
    returnToCompose: () => pressButton('Back'),
  },
  {
    name: 'opening the key selector',
    leaveCompose: () => pressButton('Key: None'),
    returnToCompose: () => pressButton('Close'),
  },
])('$name', ({ leaveCompose, returnToCompose }) => {
  test('releases the microphone and commits the interim text', async () => {
    const { speech } = await renderDraft('Ana,');
    await pressButton('Start dictation');
    await emitPartial(speech, 'see you');
    await leaveCompose();
    expect(speech.isListening).toBe(false);
    await returnToCompose();
    expect(getMessageText()).toBe('Ana, see you');
    expect(getButton('Start dictation')).toBeEnabled();
  });
});

test('speech events that arrive after an interruption are ignored', async () => {
  const { speech } = await renderDraft('hello');
  await pressButton('Start dictation');
  await changeAppState('background');
  await changeAppState('active');
  await emitPartial(speech, 'stale');
  await emitFinal(speech, 'stale');
  await emitError(speech, 'recognition-failed');
  expect(getMessageText()).toBe('hello');
  expect(screen.queryByText(/stale|Dictation did not work/)).toBeNull();
});

test('a repeated final result is inserted once', async () => {
  const { speech } = await renderApp();
  await dictateText(speech, 'see you');
  await emitFinal(speech, 'see you');
  expect(getMessageText()).toBe('see you');
});

describe('the permission prompt', () => {
  test('does not cancel the dictation that opened it', async () => {
    const { speech } = await renderApp();
    const grantPermission = suspendMethod(speech, 'start');
    await pressButton('Start dictation');
    await changeAppState(PERMISSION_PROMPT_APP_STATE);
    await changeAppState('active');
    await grantPermission();
    await emitFinal(speech, 'see you');
    expect(getMessageText()).toBe('see you');
  });

  test('does not leave the microphone open in the background', async () => {
    const { speech } = await renderApp();
    const grantPermission = suspendMethod(speech, 'start');
    await pressButton('Start dictation');
    await changeAppState('background');
    await grantPermission();
    expect(speech.startedLocales).toHaveLength(1);
    expect(speech.isListening).toBe(false);
  });
});
