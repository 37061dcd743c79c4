import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { PALETTES } from '../theme/palettes';
import { useServices } from './ServicesContext';
import { useSetting } from './StoresContext';

const ThemeContext = createContext(null);
const styleCaches = { light: new Map(), dark: new Map() };

export function ThemeProvider({ children }) {
  const { device } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useReducedMotion();

  // The keyboard and the system bars follow the native color scheme.
  useLayoutEffect(() => {
    device.setColorScheme(appearance);
  }, [device, appearance]);

  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], isMotionReduced }),
    [scheme, isMotionReduced],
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
