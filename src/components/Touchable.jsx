import { useRef } from 'react';
import { Animated, Pressable } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { DURATION_MS } from '../theme/metrics';

const PRESSED_OPACITY = 0.6;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `label` is its accessible name. */
export function Touchable({
  label,
  role = 'button',
  ignoresDoubleTap = role === 'switch',
  onPress,
  style,
  ...pressableProps
}) {
  const [opacity, animateTo] = useAnimatedNumber(1, DURATION_MS.press);
  const lastPressMs = useRef(-Infinity);

  // On a switch, the second tap of a double tap would undo the first.
  function handlePress() {
    const isDoubleTap =
      Date.now() - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS;
    if (!ignoresDoubleTap || !isDoubleTap) {
      lastPressMs.current = Date.now();
      onPress();
    }
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => animateTo(PRESSED_OPACITY)}
      onPressOut={() => animateTo(1)}
      style={[style, { opacity }]}
    />
  );
}
