import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Centered overlay content. `children` scroll and `actions` stay visible. */
export function Dialog({ actions, children }) {
  const styles = useStyles(createStyles);
  const marginBottom = useBottomPadding();
  return (
    <View style={[styles.dialog, { marginBottom }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      width: '90%',
      maxWidth: 420,
      borderRadius: RADIUS.dialog,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    content: {
      gap: SPACING.md,
      padding: SPACING.xl,
      paddingBottom: SPACING.sm,
    },
    actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.sm },
  });
