import { screen } from '@testing-library/react-native';
import { pressTwice } from '../records/recordActions';
import { renderApp } from '../renderApp';
import { getButton } from '../userActions';
import { getMessageText, renderSelectedWord } from './composeActions';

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
