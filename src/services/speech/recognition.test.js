import { Platform } from 'react-native';

import {
  emitNativeError,
  emitNativeEvent,
  emitNativeFinal,
  emitNativePartial,
  voiceModule,
} from '../../../test/native/voiceModule';
import {
  flushPromises,
  startObservedService,
} from '../../../test/native/voiceSetup';
import {
  FINAL_RESULT_TIMEOUT_MS,
  NO_SPEECH_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
} from './timeouts';

const NO_MATCH_CODE = Platform.select({ ios: 1110, android: 7 });

describe('results', () => {
  test('emits each partial result, then the final result', async () => {
    const { events } = await startObservedService();
    emitNativePartial('are');
    emitNativePartial('are you');
    emitNativeFinal('Are you coming?');
    expect(events).toEqual([
      ['partial', 'are'],
      ['partial', 'are you'],
      ['final', 'Are you coming?'],
    ]);
  });

  test('releases the microphone after the final result', async () => {
    await startObservedService();
    emitNativeFinal('hello');
    expect(voiceModule.isMicrophoneOpen).toBe(false);
  });

  test('emits nothing after the terminal event', async () => {
    const { events } = await startObservedService();
    emitNativeFinal('hello');
    emitNativeFinal('duplicate');
    emitNativeError(NO_MATCH_CODE);
    emitNativeEvent('onSpeechVolumeChanged', { value: 5 });
    await jest.runAllTimersAsync();
    expect(events).toEqual([['final', 'hello']]);
  });

  test('drops blank and repeated partial results', async () => {
    const { events } = await startObservedService();
    ['', 'hello', ' hello', ' '].forEach(emitNativePartial);
    expect(events).toEqual([['partial', 'hello']]);
  });

  test('an empty final result without a partial emits no-speech', async () => {
    const { events } = await startObservedService();
    emitNativeFinal('');
    expect(events).toEqual([['error', 'no-speech']]);
  });

  test.each([
    ['an empty final result', () => emitNativeFinal('')],
    ['a no-match error', () => emitNativeError(NO_MATCH_CODE)],
  ])('%s emits the last partial as final', async (description, emitEnd) => {
    const { events } = await startObservedService();
    emitNativePartial('hello');
    emitEnd();
    expect(events.at(-1)).toEqual(['final', 'hello']);
  });

  test('a partial result does not carry over to the next recognition', async () => {
    const { speech, events } = await startObservedService();
    emitNativePartial('hello');
    await speech.start('en-US');
    emitNativeFinal('');
    expect(events.at(-1)).toEqual(['error', 'no-speech']);
  });

  test.each(
    Platform.select({
      ios: [
        [0, 0],
        [5, 0.5],
        [10, 1],
      ],
      android: [
        [-2.12, 0],
        [4, 0.5],
        [12, 1],
      ],
    }),
  )('the native volume %p becomes %p', async (value, expectedVolume) => {
    const { events } = await startObservedService();
    emitNativeEvent('onSpeechVolumeChanged', { value });
    expect(events).toEqual([['volume', expectedVolume]]);
  });
});

describe('stop', () => {
  test('waits for the final result', async () => {
    const { speech, events } = await startObservedService();
    speech.stop();
    emitNativePartial('hello');
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS - 1);
    emitNativeFinal('Hello there.');
    expect(events.at(-1)).toEqual(['final', 'Hello there.']);
  });

  test('reaches the native module once when called twice', async () => {
    const { speech } = await startObservedService();
    speech.stop();
    speech.stop();
    expect(voiceModule.stopSpeech).toHaveBeenCalledTimes(1);
  });

  test('emits no-speech on a timeout after a partial', async () => {
    const { speech, events } = await startObservedService();
    emitNativePartial('hello');
    speech.stop();
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);
    expect(events).toEqual([
      ['partial', 'hello'],
      ['error', 'no-speech'],
    ]);
  });

  test('emits no-speech on a timeout without a partial', async () => {
    const { speech, events } = await startObservedService();
    speech.stop();
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);
    expect(events).toEqual([['error', 'no-speech']]);
  });

  test('keeps its timeout after a late partial', async () => {
    const { speech } = await startObservedService();
    speech.stop();
    emitNativePartial('hello');
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);
    expect(voiceModule.isMicrophoneOpen).toBe(false);
  });

  test('keeps its timeout after a second onSpeechStart', async () => {
    const { speech } = await startObservedService();
    speech.stop();
    emitNativeEvent('onSpeechStart', { error: false });
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);
    expect(voiceModule.isMicrophoneOpen).toBe(false);
  });

  test('emits no-speech when the native stop fails', async () => {
    const { speech, events } = await startObservedService();
    voiceModule.stopSpeech.mockImplementation(callback => callback('Failed'));
    emitNativePartial('hello');
    speech.stop();
    await flushPromises();
    expect(events.at(-1)).toEqual(['error', 'no-speech']);
  });
});

describe('timers', () => {
  test('stops when no speech arrives', async () => {
    await startObservedService();
    jest.advanceTimersByTime(NO_SPEECH_TIMEOUT_MS - 1);
    expect(voiceModule.stopSpeech).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(voiceModule.stopSpeech).toHaveBeenCalled();
  });

  test('a changed partial result restarts the silence timer', async () => {
    await startObservedService();
    emitNativePartial('hello');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    emitNativePartial('hello there');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    expect(voiceModule.stopSpeech).not.toHaveBeenCalled();
  });

  test('a repeated partial result does not restart the silence timer', async () => {
    await startObservedService();
    emitNativePartial('hello');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    emitNativePartial('hello');
    jest.advanceTimersByTime(1);
    expect(voiceModule.stopSpeech).toHaveBeenCalled();
  });

  test('ends when no result follows onSpeechEnd', async () => {
    const { events } = await startObservedService();
    emitNativeEvent('onSpeechEnd');
    jest.advanceTimersByTime(
      Platform.select({
        ios: 0,
        android: SILENCE_TIMEOUT_MS + FINAL_RESULT_TIMEOUT_MS,
      }),
    );
    expect(events).toEqual([['error', 'no-speech']]);
  });
});
