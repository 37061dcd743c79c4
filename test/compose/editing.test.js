import { advanceTime, renderApp } from '../renderApp';
import {
  dictateText,
  getButton,
  hideKeyboard,
  pressButton,
  showKeyboard,
  typeText,
} from '../userActions';
import { getMessageText, renderDraft, selectRange } from './composeActions';

test('a new draft has nothing to undo or delete', async () => {
  await renderApp();
  expect(getButton('Undo')).toBeDisabled();
  expect(getButton('Delete word')).toBeDisabled();
});

test('Delete word removes the last word', async () => {
  await renderDraft('meet at nine.');
  await pressButton('Delete word');
  expect(getMessageText()).toBe('meet at');
});

test('Delete word removes the word before the cursor', async () => {
  await renderDraft('meet Ana at nine');
  selectRange(8);
  await pressButton('Delete word');
  expect(getMessageText()).toBe('meet at nine');
});

test('Clear empties the draft without a confirmation', async () => {
  await renderDraft('meet at nine');
  await pressButton('Clear');
  expect(getMessageText()).toBe('');
});

test('Undo reverts Clear, Delete word, dictation and typing in turn', async () => {
  const { speech } = await renderDraft('meet');
  await dictateText(speech, 'at nine');
  await pressButton('Delete word');
  await pressButton('Clear');
  for (const expectedText of ['meet at', 'meet at nine', 'meet', '']) {
    await pressButton('Undo');
    expect(getMessageText()).toBe(expectedText);
  }
  expect(getButton('Undo')).toBeDisabled();
});

test('Undo reverts only the typing since the last pause', async () => {
  await renderDraft('meet');
  await advanceTime(10_000);
  await typeText('Message', 'meet a');
  await typeText('Message', 'meet at');
  await pressButton('Undo');
  expect(getMessageText()).toBe('meet');
});

test('Undo and Delete word are disabled while listening', async () => {
  await renderDraft('meet');
  await pressButton('Start dictation');
  expect(getButton('Undo')).toBeDisabled();
  expect(getButton('Delete word')).toBeDisabled();
});

test('Redo brings back a dictation that Undo removed', async () => {
  const { speech } = await renderApp();
  await dictateText(speech, 'meet at nine');
  await pressButton('Undo');
  await pressButton('Redo');
  expect(getMessageText()).toBe('meet at nine');
});

test('dictation does not overwrite a selection after the keyboard has closed', async () => {
  const { speech } = await renderDraft('meet at nine');
  await showKeyboard();
  selectRange(8, 12);
  await hideKeyboard();
  await dictateText(speech, 'sharp');
  expect(getMessageText()).toBe('meet at nine sharp');
});

test('a number said again loses the capital and period that the recognizer adds', async () => {
  const { speech } = await renderDraft('meet at nine');
  await pressButton('Fix words');
  await pressButton('nine');
  await dictateText(speech, 'Five.', getButton('Say it again'));
  expect(getMessageText()).toBe('meet at five');
});
