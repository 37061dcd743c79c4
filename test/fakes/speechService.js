export const FINAL_RESULT_TIMEOUT_MS = 1500;

const DEFAULT_LOCALES = [
  'ar-EG',
  'de-DE',
  'en-GB',
  'en-US',
  'es-ES',
  'es-MX',
  'fr-FR',
  'hi-IN',
  'ja-JP',
  'pt-BR',
  'pt-PT',
  'zh-CN',
];

/** A recognizer that hears nothing by itself: its `emit…` methods script it. */
export function createFakeSpeechService() {
  const listeners = {
    partial: new Set(),
    final: new Set(),
    error: new Set(),
    volume: new Set(),
  };
  let finalResultTimer;

  function emitEvent(eventName, payload) {
    listeners[eventName].forEach(listener => listener(payload));
  }

  function closeMicrophone() {
    clearTimeout(finalResultTimer);
    speech.isListening = false;
  }

  const speech = {
    isListening: false,
    startedLocales: [],
    supportedLocales: DEFAULT_LOCALES,

    async start(locale) {
      speech.isListening = true;
      speech.startedLocales.push(locale);
    },
    stop() {
      finalResultTimer = setTimeout(
        () => speech.emitError('no-speech'),
        FINAL_RESULT_TIMEOUT_MS,
      );
    },
    cancel: closeMicrophone,
    getSupportedLocales: async () => speech.supportedLocales,
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return () => listeners[eventName].delete(listener);
    },

    emitPartial: text => emitEvent('partial', text),
    emitVolume: volume => emitEvent('volume', volume),
    emitFinal(text) {
      closeMicrophone();
      emitEvent('final', text);
    },
    emitError(code) {
      closeMicrophone();
      emitEvent('error', code);
    },
  };
  return speech;
}
