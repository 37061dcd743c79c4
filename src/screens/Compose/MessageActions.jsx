import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardToolbar } from '../../components/CardToolbar';
import { useDraft, useStores } from '../../context/StoresContext';
import { SPACING } from '../../theme/metrics';

export function MessageActions({ onFixWords }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStores().draftStore;
  const isEmpty = useDraft(draft => draft.text === '');
  const canRestore = useDraft(draft => draft.lastMessage !== null);

  if (isEmpty) {
    return (
      canRestore && (
        <Button
          label={t('compose.restore')}
          icon={History}
          variant="neutral"
          onPress={() => dispatch({ type: 'lastMessageRestored' })}
          style={styles.restoreButton}
        />
      )
    );
  }
  return (
    <CardToolbar
      actions={[
        { label: t('fixWords.title'), icon: SpellCheck, onPress: onFixWords },
        {
          label: t('common.save'),
          icon: BookmarkPlus,
          onPress: () =>
            navigation.navigate('PhraseEditor', {
              initialBody: getState().text,
            }),
        },
        {
          label: t('common.clear'),
          icon: Eraser,
          onPress: () => dispatch({ type: 'textReplaced', text: '' }),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  restoreButton: { margin: SPACING.md, marginTop: 0 },
});
