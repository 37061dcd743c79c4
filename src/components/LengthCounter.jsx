import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function LengthCounter({ length, maxLength }) {
  const isOverLimit = length > maxLength;
  return (
    <AppText
      variant={isOverLimit ? 'control' : 'secondary'}
      color={isOverLimit ? 'error' : 'onSurfaceVariant'}
      style={styles.counter}
    >
      {`${length} / ${maxLength}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
