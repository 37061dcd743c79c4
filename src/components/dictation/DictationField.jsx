import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { insertTranscript } from '../../domain/transcript';
import { clearText } from '../../domain/wordEdits';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useDictation } from '../../hooks/useDictation';
import { useTextEditing } from '../../hooks/useTextEditing';
import { SPACING } from '../../theme/metrics';
import { getMagicTapProps } from '../magicTap';
import { TextField } from '../TextField';
import { FieldActions } from './FieldActions';
import { InterimText } from './InterimText';
import { SpeechErrorNotice } from './SpeechErrorNotice';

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
  const { isVeryNarrow } = useBreakpoints();
  const { label, multiline } = fieldProps;
  const { inputProps, getSelection, applyEdit, contentBeforeDeletion } =
    useTextEditing(value, onChangeText);
  const dictation = useDictation({
    appliesReplacements,
    onTranscript: result =>
      applyEdit(content =>
        insertTranscript({
          ...(isSearch && result.isFirstResult ? clearText() : content),
          ...result,
          isSingleLine: !multiline,
          dropsFinalPeriod: !keepsFinalPeriod,
        }),
      ),
  });
  const { isListening, toggleListening } = dictation;

  const actions = (
    <FieldActions
      fieldLabel={label}
      hasText={value !== ''}
      isSearch={isSearch}
      isListening={isListening}
      editAction={editAction}
      applyEdit={applyEdit}
      contentBeforeDeletion={contentBeforeDeletion}
      toggleListening={toggleListening}
    />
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
    <View {...getMagicTapProps(toggleListening)} style={styles.container}>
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
  singleLineInterim: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  multilineInterim: { padding: SPACING.md },
});
