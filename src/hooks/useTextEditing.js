import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import {
  collapseSelection,
  getSelectionAfterTyping,
} from '../domain/selection';
import { useKeyboardHideListener } from './useKeyboardVisible';

/**
 * Tracks a controlled input's selection, so that `applyEdit(edit)` can change
 * the text at the cursor. `edit` maps `{ text, selection }` to the same.
 */
export function useTextEditing(value, onChangeText) {
  const content = useRef({ text: value, selection: null });
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  useLayoutEffect(() => {
    content.current.text = value;
  }, [value]);

  useKeyboardHideListener(
    useCallback(() => {
      content.current.selection = collapseSelection(content.current.selection);
    }, []),
  );

  const applyEdit = useCallback(
    edit => {
      const result = edit(content.current);
      content.current = { text: result.text, selection: result.selection };
      setRequestedSelection(result.selection);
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
    getSelection: () => content.current.selection,
    inputProps: {
      value,
      selection: requestedSelection,
      onSelectionChange: event => recordSelection(event.nativeEvent.selection),
      onChangeText(text) {
        recordSelection(
          getSelectionAfterTyping({ ...content.current, requestedSelection }),
        );
        onChangeText(text);
      },
    },
  };
}
