import { useLocale } from '@react-navigation/native';
import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { DURATION_MS, RADIUS } from '../theme/metrics';

const THUMB_TRAVEL = { ltr: 20, rtl: -20 };

/** The drawing of a switch. Its larger parent is the control with the role. */
export function Toggle({ isOn }) {
  const styles = useStyles(createStyles);
  const { direction } = useLocale();
  const offset = isOn ? THUMB_TRAVEL[direction] : 0;
  const [translateX, animateTo] = useAnimatedNumber(offset, DURATION_MS.press);
  useEffect(() => animateTo(offset), [animateTo, offset]);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      width: 52,
      padding: 4,
      borderRadius: RADIUS.round,
      backgroundColor: colors.outline,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.round,
      backgroundColor: colors.onPrimary,
    },
  });
