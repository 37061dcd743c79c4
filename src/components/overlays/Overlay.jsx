import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { DURATION_MS, SPACING } from '../../theme/metrics';

/**
 * A modal that is open while it has `children`: a Sheet or a Dialog. Steps that
 * follow each other must share one Overlay, because iOS cannot present a modal
 * while another is closing. It hides while its screen is not focused, and
 * ignores the rest of a double tap after it opens or `stepName` changes.
 */
export function Overlay({ isDialog = false, stepName, onClose, children }) {
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = useIsFocused() && Boolean(children);
  const isGuarded = useDoubleTapGuard(`${isVisible} ${isDialog} ${stepName}`);
  const acceptsTaps = isVisible && !isGuarded;

  // The last content stays on screen during the closing animation.
  const lastContent = useRef({ children, isDialog });
  const content = isVisible ? { children, isDialog } : lastContent.current;
  useLayoutEffect(() => {
    lastContent.current = content;
  });

  // While an input behind the modal has focus, a ScrollView swallows the first tap.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // The library's own backdrop is an unlabelled target for screen readers.
  const backdrop = (
    <TouchableWithoutFeedback
      accessible={false}
      focusable={false}
      importantForAccessibility="no"
      onPress={() => acceptsTaps && !isDialog && onClose()}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]} />
    </TouchableWithoutFeedback>
  );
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
      customBackdrop={backdrop}
      backdropOpacity={0.6}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent

      onBackButtonPress={onClose}

      style={styles.modal}
    >
      {/* The library's avoidKeyboard has no effect on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[
          styles.container,
          acceptsTaps ? styles.interactive : styles.inert,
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
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
