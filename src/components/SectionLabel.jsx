import { useLocale } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({
  color = 'onPrimaryContainer',
  style,
  children,
}) {
  // Letter spacing would break the joins of Arabic script.
  const isSpaced = useLocale().direction === 'ltr';
  return (
    <AppText
      role="heading"
      variant="label"
      color={color}
      style={[styles.label, isSpaced && styles.spaced, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
  spaced: { letterSpacing: 0.8 },
});
