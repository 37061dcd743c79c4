import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { useDraft } from '../../context/StoresContext';
import { useStyles } from '../../context/ThemeContext';
import { findTextError } from '../../domain/draft/sendTransitions';
import { SPACING } from '../../theme/metrics';
import { AppliedReplacements } from './AppliedReplacements';
import { MessageActions } from './MessageActions';
import { MessageCardHeader } from './MessageCardHeader';
import { MessageInput } from './MessageInput';

// Each part selects its own slice of the draft, so that a keystroke renders
// only the input and the counter.
export function MessageCard({ isListening, hasToolbar, onFixWords }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, isListening && styles.listeningCard]}>
      <MessageCardHeader isListening={isListening} />
      <MessageInput isListening={isListening} />
      <DraftError style={styles.note} />
      <AppliedReplacements style={styles.note} />
      {hasToolbar && !isListening && <MessageActions onFixWords={onFixWords} />}
    </Card>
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
    note: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  });
