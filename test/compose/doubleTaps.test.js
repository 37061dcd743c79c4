import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { getButton, pressButton, pressTwice } from '../userActions';
import {
  getMessageText,
  renderDraft,
  renderSelectedWord,
} from './composeActions';

test('a double tap on Add comma adds one comma', async () => {
  await renderSelectedWord('yes see you', 'yes');
  await pressTwice(getButton('Add comma'));
  expect(getMessageText()).toBe('yes, see you');
});

test('a double tap on the location chip toggles it once', async () => {
  await renderApp({ settings: { locationEnabled: true } });
  const chip = screen.getByRole('switch', { name: 'Location' });
  await pressTwice(chip);
  expect(chip).toBeChecked();
});

/** Presses `element`, then 150 ms later the button `name` that it revealed. */
async function pressInSuccession(element, name) {
  fireEvent.press(element);
  await advanceTime(150);
  await pressButton(name);
}

test('a double tap on a language does not reach Send', async () => {
  const { messenger } = await renderDraft('hello');
  await pressButton(/^Speech language/);
  await pressInSuccession(
    screen.getByRole('radio', { name: /^Deutsch/ }),
    'Send',
  );
  expect(messenger.sentTexts).toEqual([]);
});

test('a double tap on Restore does not reach Clear', async () => {
  await renderDraft('hello');
  await pressButton('Send');
  await pressInSuccession(getButton('Restore last message'), 'Clear');
  expect(getMessageText()).toBe('hello');
});
