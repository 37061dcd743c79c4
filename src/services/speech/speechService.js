import { createPermissionRequester } from './permissions';
import { createRecognition } from './recognition';
import { createRecognizer } from './recognizer';
import { getSupportedLocales } from './supportedLocales';

/** The phone's speech recognizer. docs/speech.md specifies the contract. */
export function createSpeechService() {
  const recognizer = createRecognizer();
  const requestPermissions = createPermissionRequester();
  const listeners = {
    partial: new Set(),
    final: new Set(),
    error: new Set(),
    volume: new Set(),
  };
  let recognition = null;

  function emitEvent(eventName, payload) {
    // Iterate over a copy, because a listener can add another listener.
    [...listeners[eventName]].forEach(listener => listener(payload));
  }

  return {
    start(locale) {
      recognition?.cancel();
      recognition = createRecognition({
        locale,
        recognizer,
        requestPermissions,
        emitEvent,
      });
      return recognition.start();
    },
    stop() {
      recognition?.stop();
    },
    cancel() {
      recognition?.cancel();
    },
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return () => {
        listeners[eventName].delete(listener);
      };
    },
    getSupportedLocales,
  };
}
