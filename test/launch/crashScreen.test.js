import { renderApp } from '../renderApp';
import {
  getButton,
  getMessageInput,
  openTab,
  pressButton,
  pressRadio,
  queryHeading,
  typeText,
} from '../userActions';

jest.mock('../../src/screens/Settings/AboutScreen', () => ({
  __esModule: true,
  default: function CrashingScreen() {
    throw new Error('Injected render failure');
  },
}));

// React logs every error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function triggerCrash() {
  await openTab('Settings');
  await pressButton('About and privacy');
}

test('a render error shows the crash screen', async () => {
  await renderApp();
  await triggerCrash();
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
});

test('Restart returns to a draft that can be sent', async () => {
  const { messenger } = await renderApp();
  await typeText('Message', 'half a thought');
  await triggerCrash();
  await pressButton('Restart Sayso');
  expect(getMessageInput()).toHaveDisplayValue('half a thought');
  await pressButton('Send');
  expect(messenger.sentTexts).toEqual(['half a thought']);
});

test('Restart keeps the selected key', async () => {
  await renderApp({ keys: [{ label: 'K1', passphrase: 'correct horse' }] });
  await pressButton('Key: None');
  await pressRadio('K1');
  await triggerCrash();
  await pressButton('Restart Sayso');
  expect(getButton('Key: K1')).toBeOnTheScreen();
});
