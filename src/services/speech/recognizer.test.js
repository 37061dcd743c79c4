import { Platform } from 'react-native';

import { emitNativeError, voiceModule } from '../../../test/native/voiceModule';
import {
  flushPromises,
  setPlatformVersion,
  startObservedService,
} from '../../../test/native/voiceSetup';

function getOnDevicePreferences() {
  const optionName = Platform.select({
    ios: 'prefersOnDeviceRecognition',
    android: 'EXTRA_PREFER_OFFLINE',
  });
  return voiceModule.startSpeech.mock.calls.map(
    ([, options]) => options[optionName],
  );
}

test('passes the locale and the options to the native module', async () => {
  const expectedOptions = Platform.select({
    ios: { addsPunctuation: true },
    android: {
      EXTRA_ENABLE_FORMATTING: true,
      EXTRA_MASK_OFFENSIVE_WORDS: false,
      EXTRA_PARTIAL_RESULTS: true,
      REQUEST_PERMISSIONS_AUTO: false,
    },
  });
  await startObservedService();
  expect(voiceModule.startSpeech).toHaveBeenCalledWith(
    'en-US',
    expect.objectContaining(expectedOptions),
    expect.any(Function),
  );
});

test.each(
  Platform.select({
    ios: [['15.1', true]],
    android: [
      [32, false],
      [33, true],
    ],
  }),
)(
  'on version %p the on-device preference is %p',
  async (version, expectedPreference) => {
    setPlatformVersion(version);
    await startObservedService();
    expect(getOnDevicePreferences()).toEqual([expectedPreference]);
  },
);

test('drops the on-device preference for the retry only', async () => {
  const { speech } = await startObservedService();
  emitNativeError(Platform.select({ ios: 102, android: 13 }));
  await flushPromises();
  await speech.start('en-US');
  expect(getOnDevicePreferences()).toEqual([true, false, true]);
});
