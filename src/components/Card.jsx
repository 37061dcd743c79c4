import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { RADIUS } from '../theme/metrics';

export function Card({ style, children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]}>{children}</View>;
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.card,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  });
