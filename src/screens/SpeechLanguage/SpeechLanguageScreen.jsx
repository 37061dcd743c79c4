import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { SearchField } from '../../components/dictation/SearchField';
import { LoadingState } from '../../components/LoadingState';
import { NoSearchResult } from '../../components/NoSearchResult';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';
import { LocaleRow } from './LocaleRow';
import { useLocaleSections } from './useLocaleSections';

const getTag = option => option.tag;
const renderLocale = ({ item, index, section }) => (
  <LocaleRow
    option={item}
    isFirst={index === 0}
    isLast={index === section.data.length - 1}
  />
);

export default function SpeechLanguageScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const sections = useLocaleSections(query);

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
