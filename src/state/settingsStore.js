import { createStore } from 'zustand/vanilla';
import { COMMON_LOCALES, findClosestLocale } from '../domain/locales';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { readSettings, writeSettings } from '../storage/settingsRepository';

const MAX_RECENT_LOCALE_COUNT = 4;

export function selectRecognitionLocale(state) {
  return state.values.recognitionLocale ?? state.defaultLocale;
}

export function createSettingsStore({ storage, storageQueue, speech, device }) {
  const findDefaultLocale = locales =>
    findClosestLocale(device.getLanguageTags(), locales);

  const store = createStore(() => ({
    /** loading, ready, corrupt or error. Unread `values` are the defaults. */
    status: 'loading',
    values: DEFAULT_SETTINGS,
    /** The recognizer's locales: null while unknown, empty if it lists none. */
    deviceLocales: null,
    defaultLocale: findDefaultLocale(COMMON_LOCALES),
  }));

  // Reads again before writing, so that a failed load never causes the defaults
  // to overwrite stored settings.
  function updateSettings(changes) {
    return storageQueue.runExclusive(async () => {
      const { values: storedValues } = await readSettings(storage);
      const values = { ...storedValues, ...changes };
      await writeSettings(storage, values);
      store.setState({ status: 'ready', values });
    });
  }

  return {
    ...store,
    updateSettings,

    async loadSettings() {
      try {
        const { values, isCorrupt } = await storageQueue.runExclusive(() =>
          readSettings(storage),
        );
        store.setState({ status: isCorrupt ? 'corrupt' : 'ready', values });
      } catch {
        store.setState({ status: 'error' });
      }
    },

    async loadDeviceLocales() {
      const deviceLocales = await speech.getSupportedLocales().catch(() => []);
      store.setState({ deviceLocales });
      if (deviceLocales.length > 0) {
        store.setState({ defaultLocale: findDefaultLocale(deviceLocales) });
      }
    },

    chooseRecognitionLocale(locale) {
      const state = store.getState();
      const recentLocales = new Set([
        locale,
        selectRecognitionLocale(state),
        ...state.values.recentLocales,
      ]);
      return updateSettings({
        recognitionLocale: locale,
        recentLocales: [...recentLocales].slice(0, MAX_RECENT_LOCALE_COUNT),
      });
    },
  };
}
