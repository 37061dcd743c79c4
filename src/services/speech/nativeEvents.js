import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';

import { classifyNativeError } from './nativeErrors';

const MIN_VOLUME = Platform.OS === 'ios' ? 0 : -2;
const MAX_VOLUME = 10;

function normalizeVolume(volume) {
  const ratio = (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
  return Math.min(1, Math.max(0, ratio));
}

function getBestHypothesis(event) {
  return event.value?.[0]?.trim() ?? '';
}

function bindAndroidResults(getHandlers) {
  Voice.onSpeechPartialResults = event =>
    getHandlers()?.onPartial(getBestHypothesis(event));
  // The final result follows onSpeechEnd.
  Voice.onSpeechEnd = () => getHandlers()?.onSilence();
  Voice.onSpeechResults = event =>
    getHandlers()?.onFinal(getBestHypothesis(event));
}

function bindIosResults(getHandlers) {
  // onSpeechResults carries every hypothesis. The onSpeechRecognized event that
  // follows it tells whether that hypothesis is final.
  let hypothesis = '';
  Voice.onSpeechResults = event => {
    hypothesis = getBestHypothesis(event);
  };
  Voice.onSpeechRecognized = ({ isFinal }) => {
    if (isFinal) {
      getHandlers()?.onFinal(hypothesis);
    } else {
      getHandlers()?.onPartial(hypothesis);
    }
    hypothesis = '';
  };
  // No result follows onSpeechEnd.
  Voice.onSpeechEnd = () => getHandlers()?.onFinal('');
}

/**
 * Translates the library's events into platform-independent handler calls.
 * Events are dropped while `getHandlers` returns null.
 */
export function bindNativeEvents(getHandlers) {
  Voice.onSpeechStart = () => getHandlers()?.onStart();
  Voice.onSpeechError = ({ error }) =>
    getHandlers()?.onError(classifyNativeError(error));
  Voice.onSpeechVolumeChanged = ({ value }) =>
    getHandlers()?.onVolume(normalizeVolume(value));

  if (Platform.OS === 'ios') {
    bindIosResults(getHandlers);
  } else {
    bindAndroidResults(getHandlers);
  }
}
