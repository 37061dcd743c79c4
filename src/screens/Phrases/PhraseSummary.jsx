import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightedPlaceholders } from '../../components/HighlightedPlaceholders';
import { Touchable } from '../../components/Touchable';
import { UserText } from '../../components/UserText';
import { useStores } from '../../context/StoresContext';
import { splitAtPlaceholders } from '../../domain/placeholders';
import { truncateEnd } from '../../domain/text';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';
import { SPACING } from '../../theme/metrics';

const MAX_EXCERPT_LENGTH = 160;

/** A phrase's row content. A tap loads the phrase into Compose. */
export function PhraseSummary({ record: phrase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftStore, phraseStore } = useStores();
  const showWriteFailure = useWriteFailureToast();
  const excerpt = truncateEnd(phrase.body, MAX_EXCERPT_LENGTH);
  const spokenExcerpt = splitAtPlaceholders(excerpt).join(t('phrases.blank'));

  function loadPhrase() {
    Keyboard.dismiss();
    draftStore.dispatch({ type: 'textReplaced', text: phrase.body });
    navigation.navigate('Compose');
    phraseStore.markPhraseUsed(phrase.id).catch(showWriteFailure);
  }

  return (
    <Touchable
      label={phrase.title ? `${phrase.title}, ${spokenExcerpt}` : spokenExcerpt}
      onPress={loadPhrase}
      style={styles.summary}
    >
      {Boolean(phrase.title) && (
        <UserText text={phrase.title} variant="strong" numberOfLines={2} />
      )}
      <UserText text={excerpt} numberOfLines={3}>
        <HighlightedPlaceholders text={excerpt} />
      </UserText>
      {phrase.placeholderCount > 0 && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('phrases.blankCount', { count: phrase.placeholderCount })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingStart: SPACING.lg,
  },
});
