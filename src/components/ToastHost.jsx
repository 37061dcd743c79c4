import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import { useTheme } from '../context/ThemeContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { DURATION_MS, RADIUS, SPACING, TARGET_SIZE } from '../theme/metrics';
import { TONES } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS = { success: 2000, error: 5000 };

/** Brief feedback over the header, where it covers no main action. */
export function ToastHost() {
  const { toastStore } = useStores();
  const toast = useStore(toastStore, state => state.toast);
  return toast && <Toast toast={toast} onTimeout={toastStore.hideToast} />;
}

function Toast({ toast, onTimeout }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity, animateTo] = useAnimatedNumber(0, DURATION_MS.transition);
  const { background, foreground } = TONES[toast.tone];
  useAnnouncement(toast.text);

  useEffect(() => {
    animateTo(1);
    const timer = setTimeout(onTimeout, VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, animateTo, onTimeout]);

  return (
    <Animated.View
      style={[
        styles.toast,
        {
          opacity,
          top: insets.top + SPACING.xs,
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
      ]}
    >
      <Icon
        icon={toast.tone === 'error' ? CircleAlert : CircleCheck}
        color={foreground}
      />
      <AppText variant="strong" color={foreground} style={styles.text}>
        {toast.text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.minimum + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
