import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  dictateText,
  getButton,
  getMessageInput,
  openTab,
  pressButton,
  typeText,
} from '../userActions';

test('1: a fresh install shows the empty phrase list', async () => {
  await renderApp();
  await openTab('Phrases');
  expect(screen.getByText('No saved phrases yet')).toBeOnTheScreen();
  expect(getButton('Add phrase')).toBeEnabled();
});

test('4: a replacement changes the dictated text', async () => {
  const { speech } = await renderApp({
    rules: [{ spoken: 'banana', replacement: 'meeting at 5' }],
  });
  await dictateText(speech, 'banana today');
  expect(getMessageInput()).toHaveDisplayValue('meeting at 5 today');
});

test('5: a saved phrase goes out with its placeholders filled', async () => {
  const { messenger } = await renderApp({
    phrases: [{ body: 'Hi **, your order ** is ready' }],
  });
  await openTab('Phrases');
  await pressButton(/^Hi blank/);
  await pressButton('Send');
  await typeText(/^Blank 1/, 'Ana');
  expect(getButton('Continue')).toBeDisabled();
  await typeText(/^Blank 2/, '42');
  await pressButton('Continue');
  expect(messenger.sentTexts).toEqual(['Hi Ana, your order 42 is ready']);
});
