import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { PALETTES } from '../theme/palettes';
import { useServices } from './ServicesContext';
import { useSetting } from './StoresContext';

// Icons grow with the text as far as the smallest button can hold them.
const MAX_ICON_SCALE = 1.3;

const ThemeContext = createContext(null);
const styleCaches = { light: new Map(), dark: new Map() };

export function ThemeProvider({ children }) {
  const { device } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useReducedMotion();
  const iconScale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    MAX_ICON_SCALE,
  );

  // The keyboard and the system bars follow the native color scheme.
  useLayoutEffect(() => {
    device.setColorScheme(appearance);
  }, [device, appearance]);

  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], iconScale, isMotionReduced }),
    [scheme, iconScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Calls `createStyles(colors)` once per palette, for all instances. */
export function useStyles(createStyles) {
  const { scheme, colors } = useTheme();
  const cache = styleCaches[scheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(colors));
  }
  return cache.get(createStyles);
}
