import { createStore } from 'zustand/vanilla';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import { isBlank } from '../domain/text';

const IDLE_STATE = { ownerId: null, interimText: '' };

/**
 * Shares the one recognizer between all fields. A dictation belongs to the
 * field that started it, and only that field's callbacks are called.
 */
export function createDictationStore({ speech, device }) {
  const store = createStore(() => IDLE_STATE);
  let dictation = null;
  let lastTap = null;
  let appState = 'active';

  async function startDictation(request) {
    const startedDictation = {
      ...request,
      transcripts: [],
      isStarting: true,
      isStopping: false,
    };
    dictation = startedDictation;
    store.setState({ ownerId: request.ownerId, interimText: '' });
    device.vibrate();
    await speech.start(request.locale);
    startedDictation.isStarting = false;
    if (dictation === startedDictation && appState === 'background') {
      interruptDictation();
    }
  }

  function commitTranscript(transcript) {
    store.setState({ interimText: '' });
    if (!isBlank(transcript)) {
      dictation.transcripts.push(transcript);
      dictation.onTranscript({
        transcript,
        isFirstResult: dictation.transcripts.length === 1,
      });
    }
  }

  function endDictation(errorCode = null) {
    const { requiresFinalResult, transcripts, onEnd } = dictation;
    if (!requiresFinalResult || transcripts.length > 0) {
      commitTranscript(store.getState().interimText);
    }
    const isTrailingSilence =
      errorCode === 'no-speech' && transcripts.length > 0;
    dictation = null;
    store.setState(IDLE_STATE);
    device.vibrate();
    onEnd({ transcripts, errorCode: isTrailingSilence ? null : errorCode });
  }

  /** Releases the microphone at once. With `ownerId`, only if that field has it. */
  function interruptDictation(ownerId = dictation?.ownerId) {
    if (dictation && dictation.ownerId === ownerId) {
      speech.cancel();
      endDictation();
    }
  }

  function addSpeechListener(eventName, listener) {
    speech.addListener(eventName, payload => {
      if (!dictation) {
        return;
      }
      if (!dictation.isStopping) {
        // A tap that follows a result is deliberate, however soon it comes.
        lastTap = null;
      }
      listener(payload);
    });
  }

  addSpeechListener('partial', interimText => {
    if (!isBlank(interimText)) {
      store.setState({ interimText });
    }
  });
  addSpeechListener('error', endDictation);
  addSpeechListener('final', transcript => {
    if (isBlank(transcript)) {
      endDictation('no-speech');
      return;
    }
    commitTranscript(transcript);
    if (dictation.keepListening && !dictation.isStopping) {
      speech.start(dictation.locale);
    } else {
      endDictation();
    }
  });

  return {
    ...store,
    interruptDictation,

    /**
     * Handles a tap on a microphone button. `request` has `ownerId`, `locale`,
     * `keepListening`, `requiresFinalResult` and the callbacks `onStart` (which
     * returns false to refuse), `onTranscript` and `onEnd`.
     */
    toggleDictation(request) {
      const { ownerId } = request;
      const timestampMs = Date.now();
      if (
        lastTap?.ownerId === ownerId &&
        timestampMs - lastTap.timestampMs < DOUBLE_TAP_INTERVAL_MS
      ) {
        return;
      }
      lastTap = { ownerId, timestampMs };

      if (dictation?.ownerId !== ownerId) {
        interruptDictation();
        if (request.onStart()) {
          startDictation(request);
        }
      } else if (!dictation.isStopping) {
        dictation.isStopping = true;
        speech.stop();
      }
    },

    setAppState(nextAppState) {
      appState = nextAppState;
      // While starting, the change comes from the permission prompt.
      if (appState !== 'active' && !dictation?.isStarting) {
        interruptDictation();
      }
    },
  };
}
