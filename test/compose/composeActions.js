import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, renderApp } from '../renderApp';
import {
  getMessageInput,
  pressAndroidBack,
  pressBackdrop,
  pressButton,
  pressElement,
  typeText,
} from '../userActions';

export const PERMISSION_PROMPT_APP_STATE =
  Platform.OS === 'ios' ? 'inactive' : 'background';

/** A `test.each` table of the ways to close a sheet. */
export const SHEET_DISMISSALS = [
  ['Close', () => pressButton('Close')],
  ['the backdrop', pressBackdrop],
  ['Android back', pressAndroidBack],
];

/** Launches the App on `data` with `text` typed into the draft. */
export async function renderDraft(text, data) {
  const services = await renderApp(data);
  await typeText('Message', text);
  return services;
}

/** Like `renderDraft`, with `word` selected in Fix words. */
export async function renderSelectedWord(text, word, data) {
  const services = await renderDraft(text, data);
  await pressButton('Fix words');
  await pressButton(word);
  return services;
}

/** Unlike toHaveDisplayValue, this preserves whitespace. */
export function getMessageText() {
  return getMessageInput().props.value;
}

export function queryEnabledSendButtons() {
  return screen.queryAllByRole('button', { name: /^Send/, disabled: false });
}

/** The layer that covers the disabled send buttons is hidden from role queries. */
export function pressBlockedSendRow() {
  return pressElement(
    screen.getByTestId('blocked-send-row', { includeHiddenElements: true }),
  );
}

export function selectRange(start, end = start) {
  fireEvent(getMessageInput(), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

export async function emitPartial(speech, text) {
  act(() => speech.emitPartial(text));
  await advanceTime();
}

export async function emitFinal(speech, text) {
  act(() => speech.emitFinal(text));
  await advanceTime();
}

export async function emitError(speech, code) {
  act(() => speech.emitError(code));
  await advanceTime();
}
