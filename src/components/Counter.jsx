import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function Counter({ count, limit }) {
  const isOverLimit = count > limit;
  return (
    <AppText
      variant={isOverLimit ? 'control' : 'secondary'}
      color={isOverLimit ? 'error' : 'onSurfaceVariant'}
      style={styles.counter}
    >
      {`${count} / ${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
