import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Returns an animated value and a function that moves it on the native driver. */
export function useAnimatedNumber(initialValue, durationMs) {
  const { isMotionReduced } = useTheme();
  const [value] = useState(() => new Animated.Value(initialValue));

  const animateTo = useCallback(
    toValue =>
      Animated.timing(value, {
        toValue,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }).start(),
    [value, durationMs, isMotionReduced],
  );

  return [value, animateTo];
}
