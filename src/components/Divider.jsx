import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { SPACING } from '../theme/metrics';

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = colors =>
  StyleSheet.create({
    divider: {
      height: 1,
      marginHorizontal: SPACING.lg,
      backgroundColor: colors.border,
    },
  });
