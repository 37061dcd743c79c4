import { DeviceEventEmitter, Platform } from 'react-native';

/** A mock of the patched `Voice` native module. */
export const voiceModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function emitNativeEvent(eventName, body) {
  DeviceEventEmitter.emit(eventName, body);
}

/** Invokes a native callback asynchronously, as React Native does. */
function resolveCallback(callback) {
  Promise.resolve().then(() => callback(false));
}

export function resetVoiceModule() {
  Object.assign(voiceModule, {
    isMicrophoneOpen: false,
    startSpeech: jest.fn((locale, options, callback) => {
      voiceModule.isMicrophoneOpen = true;
      // iOS emits onSpeechStart before the callback, Android after it.
      if (Platform.OS === 'ios') {
        resolveCallback(() => emitNativeEvent('onSpeechStart'));
        resolveCallback(callback);
      } else {
        resolveCallback(callback);
        resolveCallback(error => emitNativeEvent('onSpeechStart', { error }));
      }
    }),
    stopSpeech: jest.fn(resolveCallback),
    destroySpeech: jest.fn(callback => {
      voiceModule.isMicrophoneOpen = false;
      resolveCallback(callback);
    }),
    getSupportedLocales: jest.fn(async () => []),
  });
}

/** Suspends the next call of `methodName`. Returns a function that resumes it. */
export function deferNativeCall(methodName) {
  const method = voiceModule[methodName];
  const implementation = method.getMockImplementation();
  let deferredArguments;
  method.mockImplementationOnce((...callArguments) => {
    deferredArguments = callArguments;
  });
  return () => implementation(...deferredArguments);
}

function emitIosHypothesis(text, isFinal) {
  emitNativeEvent('onSpeechResults', { value: [text] });
  emitNativeEvent('onSpeechPartialResults', { value: [text, 'alternative'] });
  emitNativeEvent('onSpeechRecognized', { isFinal });
}

export function emitNativePartial(text) {
  if (Platform.OS === 'ios') {
    emitIosHypothesis(text, false);
  } else {
    emitNativeEvent('onSpeechPartialResults', { value: [text] });
  }
}

export function emitNativeFinal(text) {
  if (Platform.OS === 'ios') {
    emitIosHypothesis(text, true);
    emitNativeEvent('onSpeechEnd');
  } else {
    emitNativeEvent('onSpeechEnd', { error: false });
    emitNativeEvent('onSpeechResults', {
      value: text ? [text, 'alternative'] : [],
    });
  }
}

export function emitNativeError(nativeCode, description = 'Description') {
  emitNativeEvent('onSpeechError', {
    error: {
      code: Platform.OS === 'ios' ? 'recognition_fail' : String(nativeCode),
      message: `${nativeCode}/${description}`,
    },
  });
}
