import Delete from 'lucide-react-native/icons/delete';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { MicrophoneButton } from '../../components/dictation/MicrophoneButton';
import { Rings } from '../../components/Rings';
import { useDraft, useStores } from '../../context/StoresContext';
import { canUndo, isEditable } from '../../domain/draft/draftReducer';
import { useVolumeLevel } from '../../hooks/useVolumeLevel';
import { SPACING, TARGET_SIZE } from '../../theme/metrics';

const CAPTION_HIT_SLOP = {
  bottom: SPACING.xxl,
  left: SPACING.md,
  right: SPACING.md,
};

/** The microphone between Undo and Delete word; one line when `isCompact`. */
export function MicrophoneRow({
  dictation,
  isCompact,
  leadingControl,
  trailingControl,
}) {
  const { t } = useTranslation();
  const { dispatch } = useStores().draftStore;
  const { isListening, toggleListening } = dictation;
  const level = useVolumeLevel(isListening);
  const hasText = useDraft(draft => draft.text !== '');
  const isDraftEditable = useDraft(isEditable);
  const isUndoEnabled = useDraft(canUndo);
  const idleHint = t(hasText ? 'compose.tapToAdd' : 'compose.tapToSpeak');

  return (
    <View>
      <View style={styles.row}>
        {isCompact && <View style={styles.slot}>{leadingControl}</View>}
        <EditButton
          label={t('compose.undo')}
          icon={Undo2}
          isCompact={isCompact}
          disabled={!isUndoEnabled}
          onPress={() => dispatch({ type: 'undoRequested' })}
        />
        <Rings
          color={isListening ? 'error' : 'primary'}
          ringWidth={isCompact ? 2 : undefined}
          level={level}
        >
          <MicrophoneButton
            isListening={isListening}
            variant="primary"
            size={isCompact ? TARGET_SIZE.control : TARGET_SIZE.mic}
            onPress={toggleListening}
          />
        </Rings>
        <EditButton
          label={t('common.deleteWord')}
          icon={Delete}
          isCompact={isCompact}
          disabled={!hasText || !isDraftEditable}
          onPress={() => dispatch({ type: 'wordDeleted' })}
        />
        {isCompact && <View style={styles.slot}>{trailingControl}</View>}
      </View>
      {!isCompact && (
        <AppText aria-hidden variant="control" style={styles.caption}>
          {isListening ? t('compose.tapToStop') : idleHint}
        </AppText>
      )}
    </View>
  );
}

function EditButton({ isCompact, ...buttonProps }) {
  if (isCompact) {
    return <IconButton {...buttonProps} variant="outlined" />;
  }
  return (
    <View style={styles.editColumn}>
      <IconButton
        {...buttonProps}
        variant="outlined"
        hitSlop={CAPTION_HIT_SLOP}
        style={styles.editButton}
      />
      <View aria-hidden style={styles.inert}>
        <AppText
          variant="control"
          color="onSurfaceVariant"
          style={styles.caption}
        >
          {buttonProps.label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slot: { width: TARGET_SIZE.minimum },
  editColumn: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingTop: 36,
  },
  editButton: { width: TARGET_SIZE.control, height: TARGET_SIZE.control },
  caption: {
    marginTop: SPACING.xs,
    textAlign: 'center',
  },
  // Taps pass through the caption to its button's hit slop.
  inert: { pointerEvents: 'none' },
});
