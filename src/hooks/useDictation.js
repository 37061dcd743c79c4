import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import { applyReplacements } from '../domain/replacements';
import { selectRecognitionLocale } from '../state/settingsStore';
import { useAnnouncement } from './useAnnouncement';

const NO_OUTCOME = { errorCode: null, announcement: '' };

function describeTranscripts(t, transcripts, rules) {
  const { text, appliedRules } = applyReplacements(
    transcripts.join(' '),
    rules,
  );
  const descriptions = appliedRules.map(({ spoken, replacement }) =>
    t('dictation.replacedAnnouncement', { spoken, replacement }),
  );
  return [text, ...descriptions].join('\n');
}

/**
 * Dictation for one field. It ends when the field unmounts or its screen blurs.
 *
 * `options.onTranscript({ transcript, isFirstResult, locale, rules })` receives
 * each final result; `rules` is empty without `options.appliesReplacements`. An
 * interruption commits the interim text unless `options.requiresFinalResult` is
 * set and none has arrived. `options.onStart` can return false to refuse;
 * `options.onEnd` follows every accepted start.
 */
export function useDictation(options) {
  const { t } = useTranslation();
  const { dictationStore, settingsStore, replacementStore } = useStores();
  const ownerId = useId();
  const isListening = useStore(
    dictationStore,
    state => state.ownerId === ownerId,
  );
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const dismissError = useCallback(() => setOutcome(NO_OUTCOME), []);
  useAnnouncement(outcome.announcement);

  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  useFocusEffect(
    useCallback(
      () => () => {
        dictationStore.interruptDictation(ownerId);
        dismissError();
      },
      [dictationStore, ownerId, dismissError],
    ),
  );

  const toggleListening = useCallback(() => {
    const { appliesReplacements, requiresFinalResult } = latestOptions.current;
    const settings = settingsStore.getState();
    const locale = selectRecognitionLocale(settings);
    const getRules = () =>
      appliesReplacements ? replacementStore.getState().records : [];

    dictationStore.toggleDictation({
      ownerId,
      locale,
      keepListening: settings.values.keepListening,
      requiresFinalResult,
      onStart() {
        setOutcome(NO_OUTCOME);
        return latestOptions.current.onStart?.() ?? true;
      },
      onTranscript(result) {
        const rules = getRules();
        latestOptions.current.onTranscript({ ...result, locale, rules });
      },
      onEnd({ transcripts, errorCode }) {
        const announcement = describeTranscripts(t, transcripts, getRules());
        setOutcome({ errorCode, announcement });
        latestOptions.current.onEnd?.();
      },
    });
  }, [dictationStore, settingsStore, replacementStore, ownerId, t]);

  return {
    isListening,
    errorCode: outcome.errorCode,
    toggleListening,
    dismissError,
  };
}
