import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../src/App';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/domain/limits';
import { createFakeServices } from './fakes/services';

export function setWindowSize(width, height) {
  const metrics = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(390, 844);
});

/** Runs the promises, animations and timers that are due within `durationMs`. */
export async function advanceTime(durationMs = DOUBLE_TAP_INTERVAL_MS) {
  // Effects start their timers only when an act scope ends.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the whole App on fakes holding `data`, and returns the fakes. */
export function renderApp(data) {
  return launchApp(createFakeServices(data));
}

/** Launches a new App on the storage and keychain of `services`. */
export function restartApp({ storage, secrets }) {
  screen.unmount();
  return launchApp({ ...createFakeServices(), storage, secrets });
}
