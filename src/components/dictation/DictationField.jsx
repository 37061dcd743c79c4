import Delete from 'lucide-react-native/icons/delete';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { insertTranscript } from '../../domain/transcript';
import { deletePreviousWord } from '../../domain/wordEdits';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useDictation } from '../../hooks/useDictation';
import { useTextEditing } from '../../hooks/useTextEditing';
import { SPACING } from '../../theme/metrics';
import { Chip, IconButton } from '../Button';
import { TextField } from '../TextField';
import { InterimText } from './InterimText';
import { MicrophoneButton } from './MicrophoneButton';
import { SpeechErrorNotice } from './SpeechErrorNotice';

const EMPTY_CONTENT = { text: '', selection: { start: 0, end: 0 } };

/**
 * A TextField that needs no keyboard: it has a microphone and deletes by word.
 * With `isSearch`, each dictation replaces the text. `editAction` adds a chip
 * `{ label, shortText, icon, edit }`; see useTextEditing for `edit`.
 */
export function DictationField({
  value,
  onChangeText,
  appliesReplacements = false,
  isSearch = false,
  keepsFinalPeriod = false,
  editAction,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { isNarrow, isVeryNarrow } = useBreakpoints();
  const { label, multiline } = fieldProps;
  const { inputProps, getSelection, applyEdit } = useTextEditing(
    value,
    onChangeText,
  );
  const dictation = useDictation({
    appliesReplacements,
    onTranscript: result =>
      applyEdit(content =>
        insertTranscript({
          ...(isSearch ? EMPTY_CONTENT : content),
          ...result,
          isSingleLine: !keepsFinalPeriod,
        }),
      ),
  });
  const { isListening, toggleListening } = dictation;

  const actions = (
    <>
      {editAction && (
        <Chip
          label={editAction.label}
          text={isNarrow ? editAction.shortText : undefined}
          icon={editAction.icon}
          onPress={() => applyEdit(editAction.edit)}
          style={styles.editAction}
        />
      )}
      {value !== '' && !isListening && (
        <IconButton
          label={t(isSearch ? 'common.clear' : 'common.deleteWord')}
          accessibilityHint={label}
          icon={isSearch ? X : Delete}
          onPress={() =>
            applyEdit(isSearch ? () => EMPTY_CONTENT : deletePreviousWord)
          }
        />
      )}
      <MicrophoneButton
        isListening={isListening}
        accessibilityHint={label}
        onPress={toggleListening}
      />
    </>
  );
  const overlay = isListening && (
    <InterimText
      text={isSearch ? '' : value}
      selection={getSelection()}
      variant={multiline ? 'message' : 'body'}
      contentStyle={
        multiline ? styles.multilineInterim : styles.singleLineInterim
      }
    />
  );

  return (
    <View onMagicTap={toggleListening} style={styles.container}>
      <TextField
        placeholder={
          isVeryNarrow && !multiline ? undefined : t('dictation.placeholder')
        }
        {...fieldProps}
        {...inputProps}
        actions={actions}
        overlay={overlay}
      />
      {dictation.errorCode && <SpeechErrorNotice dictation={dictation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  editAction: { marginEnd: 'auto' },
  singleLineInterim: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  multilineInterim: { padding: SPACING.md },
});
