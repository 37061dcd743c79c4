import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme/metrics';
import { Button } from './Button';

/** A row of buttons along the bottom of a card; `actions` are Button props. */
export function CardToolbar({ actions }) {
  const styles = useStyles(createStyles);
  const { isNarrow, isVeryNarrow } = useBreakpoints();
  const isStacked = isNarrow && actions.length > 2;
  return (
    <View style={styles.toolbar}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          text={isStacked && isVeryNarrow ? '' : action.label}

          variant="primaryText"
          shape="small"
          style={[styles.button, isStacked && styles.stackedButton]}
        />
      ))}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      gap: SPACING.sm,
      padding: 2,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    button: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs + 2 },
    stackedButton: { flexDirection: 'column', gap: 0, paddingTop: SPACING.xs },
  });
