import { NativeModules, Platform } from 'react-native';

import { localizeModule } from './localizeModule';
import { resetVoiceModule, voiceModule } from './voiceModule';

/** A mock of the `RNPermissions` native module. */
export const permissionsModule = { check: jest.fn(), request: jest.fn() };

// The libraries read their native modules on import, so register those first.
NativeModules.Voice = voiceModule;
NativeModules.RNPermissions = permissionsModule;
const {
  createSpeechService,
} = require('../../src/services/speech/speechService');

let speech;

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function setPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Returns the real service and a log of its `[eventName, payload]` pairs. */
export function createObservedService() {
  const events = [];
  speech = createSpeechService();
  for (const eventName of ['partial', 'final', 'error', 'volume']) {
    speech.addListener(eventName, payload => events.push([eventName, payload]));
  }
  return { speech, events };
}

export async function startObservedService() {
  const observedService = createObservedService();
  await observedService.speech.start('en-US');
  return observedService;
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatformVersion(Platform.select({ ios: '18.0', android: 33 }));
  resetVoiceModule();
  localizeModule.getLocales.mockReturnValue([]);
  permissionsModule.check.mockReset().mockResolvedValue('granted');
  permissionsModule.request.mockReset().mockResolvedValue('granted');
});

// The library is a singleton that keeps its listeners until destroy().
afterEach(async () => {
  speech.cancel();
  await flushPromises();
});
