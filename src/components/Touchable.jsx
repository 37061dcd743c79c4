import { Animated, Pressable } from 'react-native';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { DURATION_MS } from '../theme/metrics';

const PRESSED_OPACITY = 0.6;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `label` is its accessible name. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}) {
  const [opacity, animateTo] = useAnimatedNumber(1, DURATION_MS.press);
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      {...pressableProps}
      onPressIn={() => animateTo(PRESSED_OPACITY)}
      onPressOut={() => animateTo(1)}
      style={[style, { opacity }]}
    />
  );
}
