import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { SPACING } from '../../theme/metrics';
import { DictationField } from './DictationField';

/** The search bar above a list. It scrolls when a speech error overflows it. */
export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <DictationField
        isSearch
        label={label}
        labelElement={null}
        placeholder={isNarrow ? t('search.placeholder') : label}
        icon={Search}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  content: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
