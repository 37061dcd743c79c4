import { screen } from '@testing-library/react-native';
import { renderApp, setWindowSize } from '../renderApp';
import {
  changeAppState,
  getButton,
  getMessageInput,
  hideKeyboard,
  pressButton,
  showKeyboard,
} from '../userActions';
import {
  emitError,
  emitFinal,
  getMessageText,
  pressBlockedSendRow,
  queryEnabledSendButtons,
  renderDraft,
} from './composeActions';

test('the tab bar is hidden only while the keyboard is open', async () => {
  await renderApp();
  await showKeyboard();
  expect(screen.queryByLabelText('Phrases')).toBeNull();
  await hideKeyboard();
  expect(screen.getByLabelText('Phrases')).toBeVisible();
});

test('Hide keyboard brings the tab bar back', async () => {
  await renderApp();
  await showKeyboard();
  await pressButton('Hide keyboard');
  expect(screen.getByLabelText('Phrases')).toBeVisible();
});

test('the microphone row drops its caption while the keyboard is open', async () => {
  const queryCaption = () =>
    screen.queryByText('Tap and speak', { includeHiddenElements: true });
  await renderApp();
  expect(queryCaption()).toBeOnTheScreen();
  await showKeyboard();
  expect(queryCaption()).toBeNull();
});

test.each([
  [390, 844],
  [320, 568],
])(
  'the text and the controls stay available with the keyboard open at %i×%i',
  async (width, height) => {
    setWindowSize(width, height);
    await renderDraft('hello', { settings: { locationEnabled: true } });
    await showKeyboard();
    expect(getMessageInput()).toBeVisible();
    expect(queryEnabledSendButtons()).toHaveLength(4);
    expect(screen.getByRole('switch', { name: 'Location' })).toBeEnabled();
    for (const name of [
      'Start dictation',
      'Undo',
      'Delete word',
      'Key: None',
    ]) {
      expect(getButton(name)).toBeEnabled();
    }
  },
);

test('opening the keyboard does not remount the input', async () => {
  await renderApp();
  const input = getMessageInput();
  await showKeyboard();
  expect(input).toBeOnTheScreen();
});

test('opening the keyboard does not interrupt a dictation', async () => {
  const { speech } = await renderApp();
  await pressButton('Start dictation');
  await showKeyboard();
  await emitFinal(speech, 'see you');
  expect(getMessageText()).toBe('see you');
});

test('a speech error is shown although the keyboard was open', async () => {
  const { speech } = await renderApp();
  await showKeyboard();
  await pressButton('Start dictation');
  await emitError(speech, 'no-speech');
  expect(screen.getByText("Didn't catch that")).toBeVisible();
});

test('a failed handoff is shown although the keyboard was open', async () => {
  const { messenger } = await renderDraft('hello');
  await showKeyboard();
  messenger.setInstalled(false);
  await pressButton('Send');
  expect(screen.getByText('The messenger app is required')).toBeVisible();
});

test('a tap on the blocked send row shows the messenger notice although the keyboard was open', async () => {
  const { messenger } = await renderDraft('hello');
  messenger.setInstalled(false);
  await changeAppState('active');
  await showKeyboard();
  await pressBlockedSendRow();
  expect(screen.getByText('The messenger app is required')).toBeVisible();
  expect(getButton('Check again')).toBeEnabled();
});
