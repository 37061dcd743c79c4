import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { useKeyboardVisible } from './useKeyboardVisible';

/** The padding that clears the home bar, which an open keyboard covers. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  return isKeyboardVisible
    ? SPACING.sm
    : Math.max(insets.bottom + SPACING.xs, SPACING.lg);
}
