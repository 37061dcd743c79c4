import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../../domain/limits';
import { DURATION_MS, SPACING } from '../../theme/metrics';

/**
 * A modal that is open while it has `children`: a Sheet or a Dialog. Steps that
 * follow each other must share one Overlay, because iOS cannot present a modal
 * while another is closing. It hides while its screen is not focused.
 */
export function Overlay({ isDialog = false, onClose, children }) {
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = useIsFocused() && Boolean(children);
  const openedAtMs = useRef(0);

  // The last content stays on screen during the closing animation.
  const lastContent = useRef({ children, isDialog });
  const content = isVisible ? { children, isDialog } : lastContent.current;
  useLayoutEffect(() => {
    lastContent.current = content;
  });

  function handleBackdropPress() {
    const isDoubleTap =
      Date.now() - openedAtMs.current < DOUBLE_TAP_INTERVAL_MS;
    if (!isDialog && !isDoubleTap) {
      onClose();
    }
  }

  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = isMotionReduced ? 1 : DURATION_MS.transition;
  return (
    <Modal
      isVisible={isVisible}
      animationIn={content.isDialog ? 'fadeIn' : 'slideInUp'}
      animationOut={content.isDialog ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      onModalWillShow={() => {
        openedAtMs.current = Date.now();
      }}
      onBackButtonPress={onClose}
      onBackdropPress={handleBackdropPress}
      style={styles.modal}
    >
      {/* The library's avoidKeyboard has no effect on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[
          styles.container,
          isVisible ? styles.open : styles.closing,
          { paddingTop: insets.top + SPACING.sm },
        ]}
      >
        {content.children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});
