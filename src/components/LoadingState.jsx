import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

export function LoadingState({ text }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="onSurfaceVariant" style={styles.text}>
        {text ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
