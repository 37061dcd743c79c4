import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { InterimText } from '../../components/dictation/InterimText';
import { useDraft, useStores } from '../../context/StoresContext';
import { isComposing } from '../../domain/draft/draftReducer';
import { collapseSelection } from '../../domain/selection';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useKeyboardHideListener } from '../../hooks/useKeyboardVisible';
import { SPACING } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

export function MessageInput({ isListening }) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStores().draftStore;
  const text = useDraft(draft => draft.text);
  const requestedSelection = useDraft(draft => draft.requestedSelection);
  const interimSelection = useDraft(draft =>
    isListening ? draft.selection : null,
  );
  const isReadOnly = !useDraft(isComposing);
  const { isMinimumHeight } = useBreakpoints();
  const variant = isMinimumHeight ? 'body' : 'message';

  useKeyboardHideListener(
    useCallback(() => {
      const selection = collapseSelection(getState().selection);
      dispatch({ type: 'selectionChanged', selection });
    }, [dispatch, getState]),
  );

  return (
    <View style={styles.area}>
      <AppTextInput
        multiline
        variant={variant}
        aria-label={t('compose.message')}
        placeholder={t(
          isMinimumHeight ? 'dictation.placeholder' : 'compose.placeholder',
        )}
        value={text}
        selection={requestedSelection}
        readOnly={isReadOnly}
        onChangeText={typedText =>
          dispatch({
            type: 'textTyped',
            text: typedText,
            timestampMs: Date.now(),
          })
        }
        onSelectionChange={({ nativeEvent: { selection } }) =>
          dispatch({ type: 'selectionChanged', selection })
        }
        // Out of the flow, the input scrolls instead of growing with its text.
        style={[StyleSheet.absoluteFill, styles.text]}
      />
      {isListening && (
        <InterimText
          text={text}
          selection={interimSelection}
          variant={variant}
          contentStyle={styles.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 2 * TYPOGRAPHY.message.lineHeight,
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 0 },
});
