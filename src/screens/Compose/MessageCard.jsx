import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Counter } from '../../components/Counter';
import { InlineError } from '../../components/InlineError';
import { SectionLabel } from '../../components/SectionLabel';
import { useDraft, useStores } from '../../context/StoresContext';
import { useStyles } from '../../context/ThemeContext';
import { canRedo } from '../../domain/draft/draftReducer';
import { findTextError } from '../../domain/draft/sendTransitions';
import { MAX_OUTGOING_LENGTH } from '../../domain/limits';
import { getOutgoingLength } from '../../domain/outgoing';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { SPACING } from '../../theme/metrics';
import { AppliedReplacements } from './AppliedReplacements';
import { LevelBars } from './LevelBars';
import { MessageActions } from './MessageActions';
import { MessageInput } from './MessageInput';

// Each part selects its own slice of the draft, so that a keystroke renders
// only the input and the counter.
export function MessageCard({ isListening, hasToolbar, onFixWords }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardVisible();
  const { isMinimumHeight } = useBreakpoints();
  return (
    <Card style={[styles.card, isListening && styles.listeningCard]}>
      <View style={styles.header}>
        {(isListening || !isMinimumHeight) && (
          <SectionLabel
            style={styles.label}
            color={isListening ? 'error' : undefined}
          >
            {t(isListening ? 'dictation.listening' : 'compose.message')}
          </SectionLabel>
        )}
        {isListening ? <LevelBars /> : <OutgoingCounter />}
        {isKeyboardVisible && (
          <IconButton
            label={t('compose.hideKeyboard')}
            icon={KeyboardOff}
            variant="primaryText"
            onPress={() => Keyboard.dismiss()}
            style={styles.keyboardButton}
          />
        )}
      </View>
      <MessageInput isListening={isListening} />
      <DraftError style={styles.note} />
      <AppliedReplacements style={styles.note} />
      <RedoChip style={styles.redoChip} />
      {hasToolbar && !isListening && <MessageActions onFixWords={onFixWords} />}
    </Card>
  );
}

function OutgoingCounter() {
  const length = useDraft(draft =>
    getOutgoingLength(draft.text, draft.keyId !== null),
  );
  return <Counter count={length} limit={MAX_OUTGOING_LENGTH} />;
}

/** Appears after Undo, so that a mis-tap on Undo loses nothing. */
function RedoChip({ style }) {
  const { t } = useTranslation();
  const { dispatch } = useStores().draftStore;
  return (
    useDraft(canRedo) && (
      <Chip
        label={t('compose.redo')}
        icon={Redo2}
        onPress={() => dispatch({ type: 'redoRequested' })}
        style={style}
      />
    )
  );
}

function DraftError({ style }) {
  const { t } = useTranslation();
  const error = useDraft(
    useShallow(draft => draft.error ?? findTextError(draft)),
  );
  if (!error || error.code === 'empty') {
    return null;
  }
  return (
    <InlineError
      isBoxed
      text={t(`draftErrors.${error.code}`, { count: error.count })}
      style={style}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    // The padding makes up the listening border's extra width, so nothing shifts.
    card: { flexGrow: 1, padding: 1 },
    listeningCard: { padding: 0, borderWidth: 2, borderColor: colors.error },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
    label: { marginEnd: 'auto' },
    keyboardButton: {
      marginTop: -SPACING.md,
      marginBottom: -SPACING.sm,
      marginEnd: -SPACING.md,
    },
    redoChip: {
      alignSelf: 'flex-start',
      marginHorizontal: SPACING.md,
      marginBottom: SPACING.md,
    },
    note: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  });
