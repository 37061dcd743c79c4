import { canPreferOnDevice } from './recognizer';
import {
  FINAL_RESULT_TIMEOUT_MS,
  NO_SPEECH_TIMEOUT_MS,
  RETRY_DELAY_MS,
  SILENCE_TIMEOUT_MS,
  START_TIMEOUT_MS,
} from './timeouts';

/**
 * The state machine of one recognition: starting, listening, stopping, ended.
 * It emits exactly one `final` or `error` event, unless it is cancelled.
 */
export function createRecognition({
  locale,
  recognizer,
  requestPermissions,
  emitEvent,
}) {
  let state = 'starting';
  let prefersOnDevice = canPreferOnDevice();
  let hadTransientError = false;
  let lastPartial = '';
  let timerId;
  let resolveEnded;
  const ended = new Promise(resolve => {
    resolveEnded = resolve;
  });

  function replaceTimer(callback, timeoutMs) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, timeoutMs);
  }

  function cancel() {
    if (state !== 'ended') {
      state = 'ended';
      clearTimeout(timerId);
      recognizer.release();
      resolveEnded();
    }
  }

  function endWithEvent(eventName, payload) {
    if (state !== 'ended') {
      // Release first, because a listener can start the next recognition.
      cancel();
      emitEvent(eventName, payload);
    }
  }

  function endWithFailure() {
    endWithEvent('error', 'recognition-failed');
  }

  function endWithNoSpeech() {
    endWithEvent('error', 'no-speech');
  }

  function endWithTranscript(transcript) {
    if (transcript) {
      endWithEvent('final', transcript);
    } else {
      endWithNoSpeech();
    }
  }

  function stop() {
    if (state === 'starting') {
      endWithNoSpeech();
    } else if (state === 'listening') {
      state = 'stopping';
      replaceTimer(endWithNoSpeech, FINAL_RESULT_TIMEOUT_MS);
      recognizer.stop().catch(endWithNoSpeech);
    }
  }

  function listenUntilTimeout(timeoutMs) {
    if (state !== 'stopping') {
      state = 'listening';
      replaceTimer(stop, timeoutMs);
    }
  }

  function handlePartial(transcript) {
    // Recognizers send empty and repeated hypotheses during silence.
    if (transcript && transcript !== lastPartial) {
      lastPartial = transcript;
      listenUntilTimeout(SILENCE_TIMEOUT_MS);
      emitEvent('partial', transcript);
    }
  }

  function handleError(error) {
    if (error.isCancellation && state === 'stopping') {
      return;
    }
    // A retry after a partial result would overwrite that result.
    const canRetry = !lastPartial && state !== 'stopping';
    if (canRetry && error.isOnDeviceFailure && prefersOnDevice) {
      prefersOnDevice = false;
      restartRecognizer();
    } else if (canRetry && error.isTransient && !hadTransientError) {
      hadTransientError = true;
      restartRecognizer();
    } else if (error.code === 'no-speech') {
      endWithTranscript(lastPartial);
    } else {
      endWithEvent('error', error.code);
    }
  }

  const handlers = {
    onStart: () => listenUntilTimeout(NO_SPEECH_TIMEOUT_MS),
    onSilence: () => listenUntilTimeout(SILENCE_TIMEOUT_MS),
    onPartial: handlePartial,
    onFinal: transcript => endWithTranscript(transcript || lastPartial),
    onError: handleError,
    onVolume: volume => emitEvent('volume', volume),
  };

  function startRecognizer() {
    state = 'starting';
    replaceTimer(endWithFailure, START_TIMEOUT_MS);
    return recognizer.start({ locale, prefersOnDevice, handlers });
  }

  function restartRecognizer() {
    state = 'starting';
    recognizer.release();
    // A second transient error is terminal, so every restart after the first
    // one gives the speech service time to disconnect.
    replaceTimer(
      () => startRecognizer().catch(endWithFailure),
      hadTransientError ? RETRY_DELAY_MS : 0,
    );
  }

  async function start() {
    try {
      const isGranted = await requestPermissions();
      if (!isGranted) {
        endWithEvent('error', 'permission-denied');
      } else if (state !== 'ended') {
        await Promise.race([startRecognizer(), ended]);
      }
    } catch {
      endWithFailure();
    }
  }

  return { start, stop, cancel };
}
