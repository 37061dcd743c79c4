import { useEffect } from 'react';
import { Animated } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { DURATION_MS } from '../theme/metrics';
import { useAnimatedNumber } from './useAnimatedNumber';

/** An animated value from 0 to 1 that follows the input volume. */
export function useVolumeLevel(isListening) {
  const { speech } = useServices();
  const { isMotionReduced } = useTheme();
  const [level, animateTo] = useAnimatedNumber(0, DURATION_MS.press);

  useEffect(() => {
    if (!isListening || isMotionReduced) {
      return undefined;
    }
    // One animation tracks `target` natively. An animation per event would
    // cause a React commit each time one ended.
    const target = new Animated.Value(0);
    animateTo(target);
    const removeListener = speech.addListener('volume', volume =>
      target.setValue(volume),
    );
    return () => {
      removeListener();
      animateTo(0);
    };
  }, [speech, animateTo, isListening, isMotionReduced]);

  return level;
}
