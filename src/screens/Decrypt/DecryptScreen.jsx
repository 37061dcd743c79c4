import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { PendingRecords } from '../../components/records/PendingRecords';
import { Screen } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { DecryptForm } from './DecryptForm';

export default function DecryptScreen({ navigation }) {
  const { t } = useTranslation();
  const { keyStore } = useStores();
  const { status, records: keys } = useStore(keyStore);
  const isReady = status === 'ready';

  return (
    <Screen title={t('decrypt.title')}>
      {!isReady && (
        <PendingRecords status={status} onRetry={keyStore.loadRecords} />
      )}
      {isReady && keys.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title={t('decrypt.noKeysTitle')}
          body={t('decrypt.noKeysBody')}
          action={{
            label: t('keys.add'),
            icon: Plus,
            onPress: () => navigation.navigate('KeyEditor'),
          }}
        />
      )}
      {isReady && keys.length > 0 && <DecryptForm keys={keys} />}
    </Screen>
  );
}
