const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  keyboardHeight: 336,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  keyboardHeight: 253,
};
const DEFAULTS = {
  ...REGULAR_PHONE,
  colorScheme: 'light',
  interfaceLanguage: 'en',
  fontScale: 1,
};

/** The emulated phones. Select one with `test.use({ variantName })`. */
export const VARIANTS = {
  light: DEFAULTS,
  dark: { ...DEFAULTS, colorScheme: 'dark' },
  small: { ...DEFAULTS, ...SMALL_PHONE },
  'large-text': { ...DEFAULTS, fontScale: 2 },
  'small-large-text': { ...DEFAULTS, ...SMALL_PHONE, fontScale: 2 },
  arabic: { ...DEFAULTS, interfaceLanguage: 'ar' },
  'small-french': { ...DEFAULTS, ...SMALL_PHONE, interfaceLanguage: 'fr' },
};

export const THEME_VARIANT_NAMES = ['light', 'dark'];
