import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme/metrics';
import { Button } from './Button';

/** A row of buttons along the bottom of a card; `actions` are Button props. */
export function CardToolbar({ actions }) {
  const styles = useStyles(createStyles);
  const { isVeryNarrow } = useBreakpoints();
  return (
    <View style={styles.toolbar}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          text={isVeryNarrow ? '' : action.label}
          iconProps={isVeryNarrow && { size: 28 }}
          variant="primaryText"
          shape="small"
          style={styles.button}
        />
      ))}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      padding: 2,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    button: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs + 2 },
  });
