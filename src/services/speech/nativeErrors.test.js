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
import { RETRY_DELAY_MS } from './timeouts';

const TERMINAL_ERRORS = Platform.select({
  android: [
    [1, 'Network timeout', 'language-unavailable'],
    [2, 'Network error', 'language-unavailable'],
    [3, 'Audio recording error', 'recognition-failed'],
    [4, 'Server error', 'language-unavailable'],
    [5, 'Client side error', 'recognition-failed'],
    [6, 'No speech input', 'no-speech'],
    [7, 'No match', 'no-speech'],
    [9, 'Insufficient permissions', 'permission-denied'],
    [10, 'Too many requests', 'recognition-failed'],
    [14, 'Cannot check support', 'recognition-failed'],
    [15, 'Cannot listen to download events', 'recognition-failed'],
  ],
  ios: [
    [203, 'Retry', 'no-speech'],
    [203, 'Corrupt', 'language-unavailable'],
    [216, 'Cancelled', 'recognition-failed'],
    [301, 'Request was canceled', 'recognition-failed'],
    [1100, 'Another instance is active', 'recognition-failed'],
    [1107, 'Connection interrupted', 'recognition-failed'],
    [1110, 'No speech detected', 'no-speech'],
    [1700, 'Request is not authorized', 'permission-denied'],
  ],
});

const ERRORS_WITHOUT_NUMERIC_CODE = Platform.select({
  android: [[undefined, 'recognition-failed']],
  ios: [
    ['User denied access to speech recognition', 'permission-denied'],
    ['Speech recognition restricted on this device', 'permission-denied'],
    ['Speech recognition not yet authorized', 'permission-denied'],
    ['Speech recognition is not available now', 'language-unavailable'],
    ['Session activation failed', 'recognition-failed'],
    [undefined, 'recognition-failed'],
  ],
});

const ON_DEVICE_ERRORS = Platform.select({
  android: [
    [12, 'language-unavailable'],
    [13, 'language-unavailable'],
  ],
  ios: [
    [102, 'language-unavailable'],
    [201, 'recognition-failed'],
    [300, 'language-unavailable'],
    [1101, 'recognition-failed'],
  ],
});

const CANCELLATION_CODES = Platform.select({ android: [5], ios: [216, 301] });

test.each(TERMINAL_ERRORS)(
  '%i (%s) emits %s',
  async (nativeCode, description, expectedCode) => {
    const { events } = await startObservedService();
    emitNativeError(nativeCode, description);
    await flushPromises();
    expect(events).toEqual([['error', expectedCode]]);
    expect(voiceModule.isMicrophoneOpen).toBe(false);
  },
);

test.each(ERRORS_WITHOUT_NUMERIC_CODE)(
  'the message %p emits %s',
  async (message, expectedCode) => {
    const { events } = await startObservedService();
    emitNativeEvent('onSpeechError', { error: { message } });
    expect(events).toEqual([['error', expectedCode]]);
  },
);

test.each(CANCELLATION_CODES)('%i is ignored after stop', async nativeCode => {
  const { speech, events } = await startObservedService();
  speech.stop();
  emitNativeError(nativeCode);
  emitNativeFinal('hello');
  expect(events).toEqual([['final', 'hello']]);
});

describe.each(ON_DEVICE_ERRORS)(
  'on-device error %i',
  (nativeCode, expectedCode) => {
    test('is retried without an error event', async () => {
      const { events } = await startObservedService();
      emitNativeError(nativeCode);
      await flushPromises();
      emitNativeFinal('hello');
      expect(events).toEqual([['final', 'hello']]);
    });

    test(`emits ${expectedCode} when the retry fails too`, async () => {
      const { events } = await startObservedService();
      emitNativeError(nativeCode);
      await flushPromises();
      emitNativeError(nativeCode);
      await flushPromises();
      expect(events).toEqual([['error', expectedCode]]);
      expect(voiceModule.startSpeech).toHaveBeenCalledTimes(2);
    });

    test('does not end the retry when the first attempt repeats it', async () => {
      const { events } = await startObservedService();
      emitNativeError(nativeCode);
      emitNativeError(nativeCode);
      await flushPromises();
      expect(events).toEqual([]);
    });

    test('is not retried after a partial result', async () => {
      const { events } = await startObservedService();
      emitNativePartial('hello');
      emitNativeError(nativeCode);
      expect(events.at(-1)).toEqual(['error', expectedCode]);
    });

    test('is not retried after stop', async () => {
      const { speech, events } = await startObservedService();
      speech.stop();
      emitNativeError(nativeCode);
      expect(events).toEqual([['error', expectedCode]]);
    });

    test('is not retried when cancel follows it', async () => {
      const { speech } = await startObservedService();
      emitNativeError(nativeCode);
      speech.cancel();
      await flushPromises();
      expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
    });
  },
);

async function failAttempts(nativeCodes) {
  for (const nativeCode of nativeCodes) {
    emitNativeError(nativeCode);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  }
}

if (Platform.OS === 'android') {
  describe.each([8, 11])('transient error %i', nativeCode => {
    test('is retried without an error event', async () => {
      const { events } = await startObservedService();
      await failAttempts([nativeCode]);
      emitNativeFinal('hello');
      expect(events).toEqual([['final', 'hello']]);
    });

    test('is not retried before the delay', async () => {
      await startObservedService();
      emitNativeError(nativeCode);
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS - 1);
      expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
    });

    test('keeps the on-device preference for the retry', async () => {
      await startObservedService();
      await failAttempts([nativeCode]);
      const [, retryOptions] = voiceModule.startSpeech.mock.calls[1];
      expect(retryOptions.EXTRA_PREFER_OFFLINE).toBe(true);
    });

    test('emits recognition-failed when the retry fails too', async () => {
      const { events } = await startObservedService();
      await failAttempts([nativeCode, nativeCode]);
      expect(events).toEqual([['error', 'recognition-failed']]);
    });

    test('is retried after the network fallback', async () => {
      const { events } = await startObservedService();
      await failAttempts([13, nativeCode]);
      emitNativeFinal('hello');
      expect(events).toEqual([['final', 'hello']]);
    });

    test('delays a later network fallback', async () => {
      await startObservedService();
      await failAttempts([nativeCode]);
      emitNativeError(13);
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS - 1);
      expect(voiceModule.startSpeech).toHaveBeenCalledTimes(2);
    });

    test('ends after three starts when it alternates with error 13', async () => {
      await startObservedService();
      await failAttempts([nativeCode, 13, nativeCode, 13]);
      expect(voiceModule.startSpeech).toHaveBeenCalledTimes(3);
    });

    test('is retried again in the next recognition', async () => {
      const { speech } = await startObservedService();
      await failAttempts([nativeCode]);
      await speech.start('en-US');
      await failAttempts([nativeCode]);
      expect(voiceModule.isMicrophoneOpen).toBe(true);
    });

    test('is not retried after a partial result', async () => {
      const { events } = await startObservedService();
      emitNativePartial('hello');
      emitNativeError(nativeCode);
      expect(events.at(-1)).toEqual(['error', 'recognition-failed']);
    });

    test.each(['stop', 'cancel'])(
      'is not retried after %s during the delay',
      async methodName => {
        const { speech } = await startObservedService();
        emitNativeError(nativeCode);
        speech[methodName]();
        await jest.runAllTimersAsync();
        expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
      },
    );
  });
}
