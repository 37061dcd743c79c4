import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardToolbar } from '../../components/CardToolbar';
import { useDraft, useStores } from '../../context/StoresContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { SPACING } from '../../theme/metrics';

export function MessageActions({ onFixWords }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStores().draftStore;
  const isEmpty = useDraft(draft => draft.text === '');
  const canRestore = useDraft(draft => draft.lastMessage !== null);

  // Clear and Restore replace each other in the same position.
  const isGuarded = useDoubleTapGuard(isEmpty) && canRestore;

  const actions = [
    { label: t('fixWords.title'), icon: SpellCheck, onPress: onFixWords },
    {
      label: t('common.save'),
      icon: BookmarkPlus,
      onPress: () =>
        navigation.navigate('PhraseEditor', { initialBody: getState().text }),
    },
    {
      label: t('common.clear'),
      icon: Eraser,
      onPress: () => dispatch({ type: 'textReplaced', text: '' }),
    },
  ];
  return (
    <View collapsable={false} style={isGuarded && styles.inert}>
      {!isEmpty && <CardToolbar actions={actions} />}
      {isEmpty && canRestore && (
        <Button
          label={t('compose.restore')}
          icon={History}
          variant="neutral"
          onPress={() => dispatch({ type: 'lastMessageRestored' })}
          style={styles.restoreButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  restoreButton: { margin: SPACING.md, marginTop: 0 },
});
