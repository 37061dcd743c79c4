import { act, screen } from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
} from 'react-native';
import { advanceTime } from './renderApp';

const KEYBOARD_EVENT = {
  duration: 0,
  easing: 'keyboard',
  endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
};

let appStateListeners;
let backListeners;

/** Mocks `module.addEventListener` and returns the set of active listeners. */
function trackListeners(module) {
  const listeners = new Set();
  jest.spyOn(module, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

function emitKeyboardEvents(transitionName) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const phase of phases) {
    DeviceEventEmitter.emit(
      `keyboard${phase}${transitionName}`,
      KEYBOARD_EVENT,
    );
  }
}

beforeEach(() => {
  appStateListeners = trackListeners(AppState);
  backListeners = trackListeners(BackHandler);
  // Keyboard.isVisible() is module state, which outlives a test.
  emitKeyboardEvents('Hide');
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
    if (Keyboard.isVisible()) {
      emitKeyboardEvents('Hide');
    }
  });
});

/** `appState` is active, inactive or background. */
export async function changeAppState(appState) {
  act(() => appStateListeners.forEach(listener => listener(appState)));
  await advanceTime();
}

/** Android sends Back to the open modal, otherwise to the newest listener first. */
export async function pressAndroidBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible);
  act(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      [...backListeners].reverse().some(listener => listener());
    }
  });
  await advanceTime();
}

export async function showKeyboard() {
  act(() => emitKeyboardEvents('Show'));
  await advanceTime();
}

export async function hideKeyboard() {
  act(() => emitKeyboardEvents('Hide'));
  await advanceTime();
}
