import { useLayoutEffect, useRef } from 'react';
import { Animated } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { DURATION_MS } from '../../theme/metrics';

const SLIDE_DISTANCE = 64;

/**
 * Slides a row in from its old side when its `index` changes by one.
 * LayoutAnimation would do this, but React Native disables it on Android.
 */
export function SlidingRow({ index, style, children }) {
  const [translateY, animateTo] = useAnimatedNumber(0, DURATION_MS.transition);
  const previousIndex = useRef(index);

  useLayoutEffect(() => {
    const offset = previousIndex.current - index;
    previousIndex.current = index;
    if (Math.abs(offset) === 1) {
      translateY.setValue(offset * SLIDE_DISTANCE);
      animateTo(0);
    }
  }, [index, translateY, animateTo]);

  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
