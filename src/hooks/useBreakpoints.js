import { useWindowDimensions } from 'react-native';

/** Breakpoints in text-relative points: large text acts as a smaller window. */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < 350,
    isVeryNarrow: width / fontScale < 290,
    isShort: height / fontScale < 720,
    isVeryShort: height / fontScale < 500,
    isMinimumHeight: height / fontScale < 400,
  };
}
