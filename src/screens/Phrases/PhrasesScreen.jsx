import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SearchField } from '../../components/dictation/SearchField';
import { RecordList } from '../../components/records/RecordList';
import { Screen } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { searchPhrases } from '../../domain/phraseSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PhraseSummary } from './PhraseSummary';

// Mounting a screenful of rows takes several frames, so it waits for a pause.
const SEARCH_DELAY_MS = 200;

export default function PhrasesScreen() {
  const { t } = useTranslation();
  const { phraseStore } = useStores();
  const hasPhrases = useStore(phraseStore, state => state.records.length > 0);
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);

  useEffect(() => {
    phraseStore.loadRecords();
  }, [phraseStore]);

  return (
    <Screen title={t('phrases.title')}>
      {(hasPhrases || query !== '') && (
        <SearchField
          label={t('phrases.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <PhraseList query={debouncedQuery} />
    </Screen>
  );
}

const PhraseList = memo(function PhraseList({ query }) {
  const { phraseStore } = useStores();
  return (
    <RecordList
      store={phraseStore}
      namespace="phrases"
      icon={MessageSquareText}
      editorRoute="PhraseEditor"
      Content={PhraseSummary}
      query={query}
      searchRecords={searchPhrases}
    />
  );
});
