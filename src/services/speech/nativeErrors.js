import { Platform } from 'react-native';

// Constants of android.speech.SpeechRecognizer.
const ANDROID_ERRORS = {
  1: { code: 'language-unavailable' }, // ERROR_NETWORK_TIMEOUT
  2: { code: 'language-unavailable' }, // ERROR_NETWORK
  4: { code: 'language-unavailable' }, // ERROR_SERVER
  5: { code: 'recognition-failed', isCancellation: true }, // ERROR_CLIENT
  6: { code: 'no-speech' }, // ERROR_SPEECH_TIMEOUT
  7: { code: 'no-speech' }, // ERROR_NO_MATCH
  8: { code: 'recognition-failed', isTransient: true }, // ERROR_RECOGNIZER_BUSY
  9: { code: 'permission-denied' }, // ERROR_INSUFFICIENT_PERMISSIONS
  11: { code: 'recognition-failed', isTransient: true }, // ERROR_SERVER_DISCONNECTED
  12: { code: 'language-unavailable', isOnDeviceFailure: true }, // ERROR_LANGUAGE_NOT_SUPPORTED
  13: { code: 'language-unavailable', isOnDeviceFailure: true }, // ERROR_LANGUAGE_UNAVAILABLE
};

// NSError codes of SFSpeechRecognitionTask.
const IOS_ERRORS = {
  102: { code: 'language-unavailable', isOnDeviceFailure: true }, // Assets not installed
  201: { code: 'recognition-failed', isOnDeviceFailure: true }, // Siri and Dictation disabled
  203: { code: 'language-unavailable' }, // Recognition failure
  216: { code: 'recognition-failed', isCancellation: true }, // Task cancelled
  300: { code: 'language-unavailable', isOnDeviceFailure: true }, // Initialization failure
  301: { code: 'recognition-failed', isCancellation: true }, // Request cancelled
  1101: { code: 'recognition-failed', isOnDeviceFailure: true }, // Connection invalidated
  1110: { code: 'no-speech' }, // No speech detected
  1700: { code: 'permission-denied' }, // Request not authorized
};

/** `message` is "<code>/<description>", or a fixed string from Voice.m. */
function findIosError(message) {
  if (/^203\/.*Retry/.test(message)) {
    return { code: 'no-speech' };
  }
  if (/^\d+\//.test(message)) {
    return IOS_ERRORS[parseInt(message, 10)];
  }
  if (
    /denied access|recognition (restricted|not yet authorized)/.test(message)
  ) {
    return { code: 'permission-denied' };
  }
  if (message === 'Speech recognition is not available now') {
    return { code: 'language-unavailable' };
  }
  return undefined;
}

/**
 * Maps the `error` of an `onSpeechError` event to:
 * - `code`: the service's error code;
 * - `isCancellation`: whether `stop()` can cause the error;
 * - `isOnDeviceFailure`: whether network recognition can still succeed;
 * - `isTransient`: whether a start directly after `destroy()` can cause it.
 */
export function classifyNativeError(nativeError) {
  const knownError =
    Platform.OS === 'ios'
      ? findIosError(nativeError.message ?? '')
      : ANDROID_ERRORS[nativeError.code];
  return knownError ?? { code: 'recognition-failed' };
}
