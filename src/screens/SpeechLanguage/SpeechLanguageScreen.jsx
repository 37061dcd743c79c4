import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SearchField } from '../../components/dictation/SearchField';
import { LoadingState } from '../../components/LoadingState';
import { NoSearchResult } from '../../components/NoSearchResult';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import {
  useRecognitionLocale,
  useSetting,
  useStores,
} from '../../context/StoresContext';
import {
  buildLocaleSections,
  searchLocaleSections,
} from '../../domain/localeSections';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';
import { LocaleRow } from './LocaleRow';

const getTag = option => option.tag;
const renderLocale = ({ item, index, section }) => (
  <LocaleRow
    option={item}
    isFirst={index === 0}
    isLast={index === section.data.length - 1}
  />
);

/** Returns null until the device has answered. */
function useLocaleSections() {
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

  return useMemo(
    () =>
      deviceLocales &&
      buildLocaleSections({ recentLocales, deviceLocales, interfaceLanguage }),
    [recentLocales, deviceLocales, interfaceLanguage],
  );
}

export default function SpeechLanguageScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const allSections = useLocaleSections();
  const sections = allSections && searchLocaleSections(allSections, query);

  return (
    <Screen title={t('languages.title')} hasBackButton>
      <SearchField
        label={t('languages.search')}
        value={query}
        onChangeText={setQuery}
      />
      {sections === null && <LoadingState />}
      {sections?.length === 0 && <NoSearchResult />}
      {sections?.length > 0 && (
        <SectionList
          sections={sections}
          keyExtractor={getTag}
          renderItem={renderLocale}
          renderSectionHeader={({ section }) => (
            <SectionLabel style={styles.sectionLabel}>
              {t(`languages.${section.key}`)}
            </SectionLabel>
          )}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  sectionLabel: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
