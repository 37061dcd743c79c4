import { DOUBLE_TAP_INTERVAL_MS } from '../../src/domain/limits';
import { FINAL_RESULT_TIMEOUT_MS } from '../fakes/speechService';
import { appendWords, closeMicrophone, createWord } from './model';

/** False for a late result and for one that belongs to the other tab's field. */
function isDictatingDraft(model) {
  return model.microphoneStatus !== 'closed' && model.tabName === 'Compose';
}

export const DICTATION_STEPS = {
  tapMicrophone: {
    weight: 5,
    run(model, app) {
      const isDeliberate =
        Date.now() - model.lastMicrophoneTapMs >= DOUBLE_TAP_INTERVAL_MS;
      model.lastMicrophoneTapMs = Date.now();
      if (model.microphoneStatus === 'closed') {
        model.microphoneStatus = 'open';
      } else if (isDeliberate) {
        model.microphoneStatus = 'stopping';
      }
      app.dictationByTab[model.tabName].toggleListening();
    },
  },
  emitPartial: {
    weight: 4,
    run(model, app) {
      const words = [...model.interimWords, createWord(model)];
      if (isDictatingDraft(model)) {
        model.interimWords = words;
      }
      app.services.speech.emitPartial(words.join(' '));
    },
  },
  emitBlankPartial: {
    run: (model, app) => app.services.speech.emitPartial(''),
  },
  emitFinal: {
    weight: 3,
    run(model, app) {
      const word = createWord(model);
      if (isDictatingDraft(model)) {
        model.interimWords = [];
        appendWords(model, [word]);
      }
      if (!model.keepListening || model.microphoneStatus === 'stopping') {
        closeMicrophone(model);
      }
      app.services.speech.emitFinal(word);
    },
  },
  emitBlankFinal: {
    run(model, app) {
      closeMicrophone(model);
      app.services.speech.emitFinal('');
    },
  },
  emitSpeechError: {
    values: [
      'no-speech',
      'language-unavailable',
      'permission-denied',
      'recognition-failed',
    ],
    run(model, app, errorCode) {
      closeMicrophone(model);
      app.services.speech.emitError(errorCode);
    },
  },
  advanceTime: {
    weight: 4,
    values: [100, DOUBLE_TAP_INTERVAL_MS, FINAL_RESULT_TIMEOUT_MS, 10_000],
    run(model, app, durationMs) {
      if (
        model.microphoneStatus === 'stopping' &&
        durationMs >= FINAL_RESULT_TIMEOUT_MS
      ) {
        closeMicrophone(model);
      }
      jest.advanceTimersByTime(durationMs);
    },
  },
  changeAppState: {
    weight: 2,
    values: ['active', 'active', 'inactive', 'background'],
    isPossible: (model, app, appState) => appState !== model.appState,
    run(model, app, appState) {
      model.appState = appState;
      app.emitAppState(appState);
    },
  },
  openTab: {
    weight: 10,
    // Most steps need Compose, so a return is likelier than a departure.
    values: ['Phrases', ...Array(9).fill('Compose')],
    // The send overlay covers the tab bar.
    isPossible: (model, app, tabName) =>
      tabName !== model.tabName &&
      !['filling', 'confirmingLocation'].includes(app.getDraft().status),
    run(model, app, tabName) {
      closeMicrophone(model);
      model.tabName = tabName;
      app.navigation.navigate(tabName);
    },
  },
};
