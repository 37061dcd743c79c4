import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import {
  collapseSelection,
  getSelectionAfterTyping,
} from '../domain/selection';
import { useKeyboardHideListener } from './useKeyboardVisible';

/**
 * Tracks a controlled input's selection, so that `applyEdit(edit)` can change
 * the text at the cursor. `edit` maps `{ text, selection }` to the same.
 * `contentBeforeDeletion` is what the latest run of deletions started from.
 */
export function useTextEditing(value, onChangeText) {
  const content = useRef({ text: value, selection: null });
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  const [contentBeforeDeletion, setContentBeforeDeletion] = useState(null);
  useLayoutEffect(() => {
    content.current.text = value;
  }, [value]);

  useKeyboardHideListener(
    useCallback(() => {
      content.current.selection = collapseSelection(content.current.selection);
    }, []),
  );

  const applyEdit = useCallback(
    (edit, { isDeletion = false } = {}) => {
      const previousContent = content.current;
      const result = edit(previousContent);
      setContentBeforeDeletion(savedContent =>
        isDeletion ? (savedContent ?? previousContent) : null,
      );
      content.current = { text: result.text, selection: result.selection };
      setRequestedSelection(result.selection ?? undefined);
      onChangeText(result.text);
    },
    [onChangeText],
  );

  function recordSelection(selection) {
    content.current.selection = selection;
    setRequestedSelection(undefined);
  }

  return {
    applyEdit,
    contentBeforeDeletion,
    getSelection: () => content.current.selection,
    inputProps: {
      value,
      selection: requestedSelection,
      onSelectionChange: event => recordSelection(event.nativeEvent.selection),
      onChangeText(text) {
        setContentBeforeDeletion(null);
        recordSelection(
          getSelectionAfterTyping({ ...content.current, requestedSelection }),
        );
        onChangeText(text);
      },
    },
  };
}
