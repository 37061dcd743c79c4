import { useCallback, useMemo, useRef, useState } from 'react';
import {
  useDraft,
  useRecognitionLocale,
  useStores,
} from '../../../context/StoresContext';
import { isEditable } from '../../../domain/draft/draftReducer';
import { hasOverlap } from '../../../domain/selection';
import { insertTranscript } from '../../../domain/transcript';
import { trimPunctuation } from '../../../domain/wordEdits';
import { findWordRanges } from '../../../domain/words';
import { useDraftDictation } from '../useDraftDictation';

/** Widens `range` to the words that it overlaps; null if there are none. */
function expandToWords(range, words) {
  const overlappedWords = range
    ? words.filter(word => hasOverlap(word, range))
    : [];
  return overlappedWords.length > 0
    ? { start: overlappedWords[0].start, end: overlappedWords.at(-1).end }
    : null;
}

/** The draft's words, the selected ones among them, and the edits on those. */
export function useWordSelection() {
  const { dispatch, getState } = useStores().draftStore;
  const locale = useRecognitionLocale();
  const text = useDraft(draft => draft.text);
  const words = useMemo(() => findWordRanges(text), [text]);
  const [selectedRange, setSelectedRange] = useState(null);
  const selection = useMemo(
    () => expandToWords(selectedRange, words),
    [selectedRange, words],
  );
  const nextWord = selection && words.find(word => word.start >= selection.end);

  // With "Keep listening", each result continues where the previous one ended.
  const targetRange = useRef(null);
  const dictation = useDraftDictation({
    requiresFinalResult: true,
    onStart() {
      targetRange.current = trimPunctuation(text, selection);
      return dispatch({ type: 'listeningStarted' });
    },
    onTranscript(result) {
      const range = targetRange.current;
      targetRange.current = insertTranscript({
        ...result,
        text: getState().text,
        selection: range,
      }).selection;
      dispatch({ type: 'transcriptReceived', ...result, range });
      setSelectedRange({
        start: (selection ?? range).start,
        end: targetRange.current.end,
      });
    },
  });

  const selectWord = useCallback(
    word => {
      if (isEditable(getState())) {
        setSelectedRange(word);
      }
    },
    [getState],
  );

  function restoreStep(type) {
    dispatch({ type });
    setSelectedRange(null);
    dictation.dismissError();
  }

  return {
    text,
    words,
    selection,
    dictation,
    selectWord,
    canSelectMore: Boolean(nextWord),
    selectMore: () =>
      setSelectedRange({ start: selection.start, end: nextWord.end }),
    applyEdit(edit) {
      const result = edit({ text, selection, locale });
      dispatch({ type: 'textEdited', text: result.text });
      setSelectedRange(result.selection);
    },
    undoEdit: () => restoreStep('undoRequested'),
    redoEdit: () => restoreStep('redoRequested'),
  };
}
