import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStores } from '../../context/StoresContext';
import { useDictation } from '../../hooks/useDictation';

/** Dictation into the draft. `overrides` are useDictation options. */
export function useDraftDictation(overrides) {
  const { draftStore } = useStores();
  const { dispatch } = draftStore;
  const dictation = useDictation({
    appliesReplacements: true,
    onStart: () => dispatch({ type: 'listeningStarted' }),
    onTranscript: result => dispatch({ type: 'transcriptReceived', ...result }),
    onEnd: () => dispatch({ type: 'listeningEnded' }),
    ...overrides,
  });

  // An error needs the keyboard's space, and is outdated once the text changes.
  const { errorCode, dismissError } = dictation;
  useEffect(() => {
    if (!errorCode) {
      return undefined;
    }
    Keyboard.dismiss();
    return draftStore.subscribe((draft, previousDraft) => {
      if (draft.text !== previousDraft.text) {
        dismissError();
      }
    });
  }, [draftStore, errorCode, dismissError]);

  return dictation;
}
