import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Counter } from '../../components/Counter';
import { SectionLabel } from '../../components/SectionLabel';
import { useDraft, useStores } from '../../context/StoresContext';
import { canRedo } from '../../domain/draft/draftReducer';
import { MAX_OUTGOING_LENGTH } from '../../domain/limits';
import { getOutgoingLength } from '../../domain/outgoing';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { SPACING } from '../../theme/metrics';
import { LevelBars } from './LevelBars';

/** After Undo, Redo replaces the label, so a mis-tap on Undo loses nothing. */
export function MessageCardHeader({ isListening }) {
  const { t } = useTranslation();
  const { dispatch } = useStores().draftStore;
  const isRedoOffered = useDraft(canRedo);
  const isKeyboardVisible = useKeyboardVisible();
  const { isMinimumHeight } = useBreakpoints();
  const hasLabel = isListening || !(isRedoOffered || isMinimumHeight);

  return (
    <View style={styles.header}>
      {hasLabel && (
        <SectionLabel
          color={isListening ? 'error' : undefined}
          style={styles.leadingItem}
        >
          {t(isListening ? 'dictation.listening' : 'compose.message')}
        </SectionLabel>
      )}
      {isRedoOffered && (
        <Button
          label={t('compose.redo')}
          text={isMinimumHeight ? '' : undefined}
          icon={Redo2}
          variant="primaryText"
          shape="small"
          onPress={() => dispatch({ type: 'redoRequested' })}
          style={[styles.button, styles.leadingItem]}
        />
      )}
      {isListening ? <LevelBars /> : <OutgoingCounter />}
      {isKeyboardVisible && (
        <IconButton
          label={t('compose.hideKeyboard')}
          icon={KeyboardOff}
          variant="primaryText"
          onPress={() => Keyboard.dismiss()}
          style={[styles.button, styles.trailingButton]}
        />
      )}
    </View>
  );
}

function OutgoingCounter() {
  const length = useDraft(draft =>
    getOutgoingLength(draft.text, draft.keyId !== null),
  );
  return <Counter count={length} limit={MAX_OUTGOING_LENGTH} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  leadingItem: { marginEnd: 'auto' },
  // Buttons extend into the padding, so that they add little height.
  button: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  trailingButton: { marginEnd: -SPACING.md },
});
