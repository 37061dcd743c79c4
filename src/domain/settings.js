export const APPEARANCES = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = {
  /** null until the user chooses one; the phone's language applies then. */
  recognitionLocale: null,
  recentLocales: [],
  keepListening: false,
  defaultEnding: 'none',
  locationEnabled: false,
  appearance: 'system',
};
