import Delete from 'lucide-react-native/icons/delete';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clearText, deletePreviousWord } from '../../domain/wordEdits';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { Chip, IconButton } from '../Button';
import { MicrophoneButton } from './MicrophoneButton';

/** The buttons of a DictationField, memoized so that a keystroke skips them. */
export const FieldActions = memo(function FieldActions({
  fieldLabel,
  hasText,
  isSearch,
  isListening,
  editAction,
  applyEdit,
  contentBeforeDeletion,
  toggleListening,
}) {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  return (
    <>
      {editAction && (
        <Chip
          ignoresDoubleTap
          label={editAction.label}
          text={
            isNarrow || contentBeforeDeletion ? editAction.shortText : undefined
          }
          icon={editAction.icon}
          onPress={() => applyEdit(editAction.edit)}
          style={styles.editAction}
        />
      )}
      {contentBeforeDeletion && !isListening && (
        <IconButton
          label={t('compose.undo')}
          accessibilityHint={fieldLabel}
          icon={Undo2}
          onPress={() => applyEdit(() => contentBeforeDeletion)}
        />
      )}
      {(hasText || contentBeforeDeletion) && !isListening && (
        <IconButton
          label={t(isSearch ? 'common.clear' : 'common.deleteWord')}
          accessibilityHint={fieldLabel}
          icon={isSearch ? X : Delete}
          disabled={!hasText}
          onPress={() =>
            isSearch
              ? applyEdit(clearText)
              : applyEdit(deletePreviousWord, { isDeletion: true })
          }
        />
      )}
      <MicrophoneButton
        isListening={isListening}
        accessibilityHint={fieldLabel}
        onPress={toggleListening}
      />
    </>
  );
});

const styles = StyleSheet.create({
  editAction: { marginEnd: 'auto' },
});
