import {
  deferNativeCall,
  emitNativeError,
  emitNativeFinal,
  emitNativePartial,
  voiceModule,
} from '../../../test/native/voiceModule';
import {
  createObservedService,
  flushPromises,
  startObservedService,
} from '../../../test/native/voiceSetup';
import { START_TIMEOUT_MS } from './timeouts';

test('an unsubscribed listener receives no events', async () => {
  const { speech } = await startObservedService();
  const listener = jest.fn();
  const unsubscribe = speech.addListener('final', listener);
  unsubscribe();
  emitNativeFinal('hello');
  expect(listener).not.toHaveBeenCalled();
});

test.each(['stop', 'cancel'])('%s does nothing when idle', async methodName => {
  const { speech, events } = createObservedService();
  speech[methodName]();
  await jest.runAllTimersAsync();
  expect(events).toEqual([]);
});

describe('start', () => {
  test('resolves and emits an error when the native start fails', async () => {
    voiceModule.startSpeech.mockImplementation((locale, options, callback) =>
      callback('Not allowed to bind to service'),
    );
    const { events } = await startObservedService();
    expect(events).toEqual([['error', 'recognition-failed']]);
  });

  test('resolves and emits an error when the native start times out', async () => {
    deferNativeCall('startSpeech');
    const pendingStart = startObservedService();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    const { events } = await pendingStart;
    expect(events).toEqual([['error', 'recognition-failed']]);
    expect(voiceModule.destroySpeech).toHaveBeenCalledTimes(1);
  });

  test('emits an error when onSpeechStart never arrives', async () => {
    voiceModule.startSpeech.mockImplementation((locale, options, callback) =>
      callback(false),
    );
    const { events } = await startObservedService();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    expect(events).toEqual([['error', 'recognition-failed']]);
  });

  test('works synchronously inside a final listener', async () => {
    const { speech, events } = await startObservedService();
    speech.addListener('final', () => speech.start('en-US'));
    emitNativeFinal('first');
    await flushPromises();
    emitNativeFinal('second');
    await flushPromises();
    expect(events).toEqual([
      ['final', 'first'],
      ['final', 'second'],
    ]);
    expect(voiceModule.isMicrophoneOpen).toBe(true);
  });

  test('waits for the previous destroy', async () => {
    const { speech } = await startObservedService();
    const resumeDestroy = deferNativeCall('destroySpeech');
    speech.cancel();
    const pendingStart = speech.start('es-ES');
    await flushPromises();
    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
    resumeDestroy();
    await pendingStart;
    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(2);
  });

  test('waits for every overlapping destroy', async () => {
    const { speech, events } = await startObservedService();
    const resumeFirstDestroy = deferNativeCall('destroySpeech');
    const resumeSecondDestroy = deferNativeCall('destroySpeech');
    speech.start('en-US');
    speech.start('en-US');
    resumeFirstDestroy();
    await flushPromises();
    speech.start('en-US');
    await flushPromises();
    resumeSecondDestroy();
    await flushPromises();
    emitNativeFinal('hello');
    expect(events).toEqual([['final', 'hello']]);
  });

  test('cancels an active recognition and ignores its late events', async () => {
    const { speech, events } = await startObservedService();
    const pendingStart = speech.start('es-ES');
    emitNativeFinal('stale');
    await pendingStart;
    emitNativeFinal('hola');
    expect(events).toEqual([['final', 'hola']]);
  });

  test('works after a failed destroy', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { speech, events } = await startObservedService();
    voiceModule.destroySpeech.mockImplementationOnce(callback =>
      callback('Service not registered'),
    );
    speech.cancel();
    await speech.start('en-US');
    emitNativeFinal('hello');
    expect(events).toEqual([['final', 'hello']]);
    warnSpy.mockRestore();
  });
});

describe('cancel', () => {
  test('releases the microphone', async () => {
    const { speech } = await startObservedService();
    speech.cancel();
    expect(voiceModule.isMicrophoneOpen).toBe(false);
  });

  test('suppresses later native events and timers', async () => {
    const { speech, events } = await startObservedService();
    speech.stop();
    speech.cancel();
    emitNativePartial('hello');
    emitNativeFinal('hello');
    emitNativeError(3);
    await jest.runAllTimersAsync();
    expect(events).toEqual([]);
  });
});

describe.each([
  ['stop', [['error', 'no-speech']]],
  ['cancel', []],
])('%s while starting', (methodName, expectedEvents) => {
  test('destroys a native start in progress', async () => {
    const { speech, events } = createObservedService();
    const resumeStart = deferNativeCall('startSpeech');
    const resumeDestroy = deferNativeCall('destroySpeech');
    const pendingStart = speech.start('en-US');
    await flushPromises();
    speech[methodName]();
    resumeStart();
    resumeDestroy();
    await pendingStart;
    await jest.runAllTimersAsync();
    expect(voiceModule.isMicrophoneOpen).toBe(false);
    expect(events).toEqual(expectedEvents);
  });

  test('drops a start that waits for the previous destroy', async () => {
    const { speech, events } = await startObservedService();
    const resumeDestroy = deferNativeCall('destroySpeech');
    speech.start('en-US');
    await flushPromises();
    speech[methodName]();
    resumeDestroy();
    await jest.runAllTimersAsync();
    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
    expect(events).toEqual(expectedEvents);
  });
});
