import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TouchableWithoutFeedback } from 'react-native';
import { advanceTime } from './renderApp';

export {
  changeAppState,
  hideKeyboard,
  pressAndroidBack,
  showKeyboard,
} from './systemEvents';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getMessageInput() {
  return screen.getByLabelText('Message');
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function pressSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** The backdrop of react-native-modal has no role or label to query by. */
export function pressBackdrop() {
  return pressElement(screen.UNSAFE_getByType(TouchableWithoutFeedback));
}

export function openTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return pressElement(screen.getAllByRole(role, { name }).at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function dictateText(
  speech,
  text,
  microphone = getButton('Start dictation'),
) {
  await pressElement(microphone);
  act(() => speech.emitFinal(text));
  await advanceTime();
}

/** A double tap whose taps are 150 ms apart, so the first one's write ends. */
export async function pressTwice(element) {
  fireEvent.press(element);
  await advanceTime(150);
  await pressElement(element);
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Every field's microphone has the same name; its hint is the field's label. */
export function getMicrophone(fieldLabel) {
  return screen
    .getAllByRole('button', { name: 'Start dictation' })
    .find(({ props }) => props.accessibilityHint === fieldLabel);
}

export function dictateIntoField(speech, fieldLabel, text) {
  return dictateText(speech, text, getMicrophone(fieldLabel));
}
