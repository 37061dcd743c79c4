import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/records/RecordList';
import { Screen } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';

export default function KeysScreen() {
  const { t } = useTranslation();
  const { keyStore } = useStores();
  return (
    <Screen title={t('keys.title')} hasBackButton>
      <RecordList
        store={keyStore}
        namespace="keys"
        icon={KeyRound}
        editorRoute="KeyEditor"
        Content={KeySummary}
        introduction={t('keys.introduction')}
      />
    </Screen>
  );
}

function KeySummary({ record: key, onEdit }) {
  return (
    <ListRow
      icon={KeyRound}
      title={key.label}
      onPress={onEdit}
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
