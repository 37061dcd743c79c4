import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Animated } from 'react-native';
import App from '../../src/App';
import { createFakeServices } from '../fakes/services';
import { advanceTime } from '../renderApp';
import { pressButton } from '../userActions';

async function startProfiledDictation() {
  const services = createFakeServices();
  const onCommit = jest.fn();
  render(
    <Profiler id="App" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime();
  await pressButton('Start dictation');
  onCommit.mockClear();
  return { speech: services.speech, onCommit };
}

test('a volume event sets an animated value and commits nothing', async () => {
  const { speech, onCommit } = await startProfiledDictation();
  const setValue = jest.spyOn(Animated.Value.prototype, 'setValue');

  for (const volume of [0.2, 0.9, 0.5]) {
    act(() => speech.emitVolume(volume));
    await advanceTime();
    expect(setValue).toHaveBeenCalledWith(volume);
  }

  expect(onCommit).not.toHaveBeenCalled();
});

test('an interim result commits once', async () => {
  const { speech, onCommit } = await startProfiledDictation();

  act(() => speech.emitPartial('hello'));
  await advanceTime();

  expect(onCommit).toHaveBeenCalledTimes(1);
});
