import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../../components/records/RecordList';
import { Screen } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';
import { RuleSummary } from './RuleSummary';

export default function ReplacementsScreen() {
  const { t } = useTranslation();
  const { replacementStore } = useStores();
  const showWriteFailure = useWriteFailureToast();

  function getMoveActions({ id }) {
    const rules = replacementStore.getState().records;
    const index = rules.findIndex(rule => rule.id === id);
    return [
      { title: t('replacements.moveUp'), icon: ArrowUp, offset: -1 },
      { title: t('replacements.moveDown'), icon: ArrowDown, offset: 1 },
    ]
      .filter(({ offset }) => rules[index + offset])
      .map(({ offset, ...action }) => ({
        ...action,
        onPress: () =>
          replacementStore.moveRule(id, offset).catch(showWriteFailure),
      }));
  }

  return (
    <Screen title={t('replacements.title')} hasBackButton>
      <RecordList
        store={replacementStore}
        namespace="replacements"
        icon={Replace}
        editorRoute="ReplacementEditor"
        Content={RuleSummary}
        introduction={t('replacements.introduction')}
        getExtraActions={getMoveActions}
      />
    </Screen>
  );
}
