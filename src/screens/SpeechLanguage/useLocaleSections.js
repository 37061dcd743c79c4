import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  useRecognitionLocale,
  useSetting,
  useStores,
} from '../../context/StoresContext';
import {
  buildLocaleSections,
  searchLocaleSections,
} from '../../domain/localeSections';

/** The sections that match `query`, or null until the device has answered. */
export function useLocaleSections(query) {
  const interfaceLanguage = useTranslation().i18n.language;
  const { settingsStore } = useStores();
  const deviceLocales = useStore(settingsStore, state => state.deviceLocales);
  // Fixed on opening, so that rows do not move under the finger after a choice.
  const [recentLocales] = useState([
    useRecognitionLocale(),
    ...useSetting('recentLocales'),
  ]);

  // The user may have installed a language since launch.
  useEffect(() => {
    settingsStore.loadDeviceLocales();
  }, [settingsStore]);

  const sections = useMemo(
    () =>
      deviceLocales &&
      buildLocaleSections({ recentLocales, deviceLocales, interfaceLanguage }),
    [recentLocales, deviceLocales, interfaceLanguage],
  );
  if (sections === null) {
    return null;
  }
  const matchingSections = searchLocaleSections(sections, query);
  if (matchingSections.length > 0) {
    return matchingSections;
  }
  // Android can omit languages that it recognizes only online, such as Arabic.
  return searchLocaleSections(
    buildLocaleSections({
      recentLocales,
      deviceLocales: [],
      interfaceLanguage,
    }),
    query,
  );
}
