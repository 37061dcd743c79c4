import { ScrollView, StyleSheet } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { RingedIcon } from './Rings';

/** Fills the screen when there is nothing to list. `action` is Button props. */
export function EmptyState({ icon, color, title, body, action }) {
  const { isVeryShort, isMinimumHeight } = useBreakpoints();
  const button = action && <Button {...action} style={styles.action} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isVeryShort && <RingedIcon icon={icon} color={color} />}
      <AppText
        role="heading"
        variant="title"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      {isMinimumHeight && button}
      <AppText color="onSurfaceVariant" style={styles.text}>
        {body}
      </AppText>
      {!isMinimumHeight && button}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: SPACING.sm },
  action: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.sm },
});
