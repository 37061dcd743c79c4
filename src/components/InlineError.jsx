import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ text, isBoxed = false, style }) {
  const styles = useStyles(createStyles);
  useAnnouncement(text);
  return (
    <View style={[styles.row, isBoxed && styles.box, style]}>
      <Icon icon={CircleAlert} color="error" size={18} />
      <AppText variant="secondary" color="error" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    box: {
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      backgroundColor: colors.errorContainer,
    },
    text: { flex: 1 },
  });
