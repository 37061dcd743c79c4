import { Platform } from 'react-native';

import { voiceModule } from '../../../test/native/voiceModule';
import {
  createObservedService,
  flushPromises,
  permissionsModule,
  startObservedService,
} from '../../../test/native/voiceSetup';

const EXPECTED_PERMISSIONS = Platform.select({
  ios: ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION'],
  android: ['android.permission.RECORD_AUDIO'],
});

async function startWithOpenPrompt() {
  let resolveRequest;
  permissionsModule.check.mockResolvedValue('denied');
  permissionsModule.request.mockReturnValueOnce(
    new Promise(resolve => {
      resolveRequest = resolve;
    }),
  );
  const { speech, events } = createObservedService();
  const onStartResolved = jest.fn();
  speech.start('en-US').then(onStartResolved);
  await flushPromises();

  function grantPermission() {
    resolveRequest('granted');
    return flushPromises();
  }
  return { speech, events, onStartResolved, grantPermission };
}

test('does not request granted permissions', async () => {
  await startObservedService();
  expect(permissionsModule.request).not.toHaveBeenCalled();
});

test('requests missing permissions, then starts', async () => {
  permissionsModule.check.mockResolvedValue('denied');
  await startObservedService();
  expect(permissionsModule.request.mock.calls.flat()).toEqual(
    EXPECTED_PERMISSIONS,
  );
  expect(voiceModule.isMicrophoneOpen).toBe(true);
});

test.each(['denied', 'blocked'])(
  'a %s request emits permission-denied',
  async status => {
    permissionsModule.check.mockResolvedValue('denied');
    permissionsModule.request.mockResolvedValue(status);
    const { events } = await startObservedService();
    expect(events).toEqual([['error', 'permission-denied']]);
    expect(voiceModule.startSpeech).not.toHaveBeenCalled();
  },
);

test.each(EXPECTED_PERMISSIONS)(
  'a restricted %s emits permission-denied',
  async restrictedPermission => {
    permissionsModule.check.mockImplementation(async permission =>
      permission === restrictedPermission ? 'unavailable' : 'granted',
    );
    const { events } = await startObservedService();
    expect(events).toEqual([['error', 'permission-denied']]);
  },
);

test('a rejected request emits recognition-failed', async () => {
  permissionsModule.check.mockResolvedValue('denied');
  permissionsModule.request.mockRejectedValue(new Error('No activity'));
  const { events } = await startObservedService();
  expect(events).toEqual([['error', 'recognition-failed']]);
});

test('checks again after a denial', async () => {
  permissionsModule.check.mockResolvedValueOnce('blocked');
  const { speech } = await startObservedService();
  await speech.start('en-US');
  expect(voiceModule.isMicrophoneOpen).toBe(true);
});

test('start waits for the prompt without a timeout', async () => {
  const { events, onStartResolved, grantPermission } =
    await startWithOpenPrompt();
  await jest.runAllTimersAsync();
  expect(onStartResolved).not.toHaveBeenCalled();
  await grantPermission();
  expect(onStartResolved).toHaveBeenCalled();
  expect(events).toEqual([]);
});

test.each([
  ['stop', [['error', 'no-speech']]],
  ['cancel', []],
])(
  '%s during the prompt prevents the native start',
  async (methodName, expectedEvents) => {
    const { speech, events, grantPermission } = await startWithOpenPrompt();
    speech[methodName]();
    await grantPermission();
    expect(voiceModule.startSpeech).not.toHaveBeenCalled();
    expect(events).toEqual(expectedEvents);
  },
);

test('a second start shares the open prompt', async () => {
  const { speech, grantPermission } = await startWithOpenPrompt();
  speech.start('es-ES');
  await grantPermission();
  expect(permissionsModule.request.mock.calls.flat()).toEqual(
    EXPECTED_PERMISSIONS,
  );
  expect(voiceModule.startSpeech.mock.calls.map(([locale]) => locale)).toEqual([
    'es-ES',
  ]);
});
