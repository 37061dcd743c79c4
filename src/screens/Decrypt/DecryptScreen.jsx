import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { PendingRecords } from '../../components/records/PendingRecords';
import { UnreadableRecordsNotice } from '../../components/records/UnreadableRecordsNotice';
import { Screen } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { SPACING } from '../../theme/metrics';
import { DecryptForm } from './DecryptForm';

export default function DecryptScreen({ navigation }) {
  const { t } = useTranslation();
  const { keyStore } = useStores();
  const { status, records: keys, unreadableCount } = useStore(keyStore);
  const isReady = status === 'ready';

  return (
    <Screen title={t('decrypt.title')}>
      {!isReady && <PendingRecords store={keyStore} />}
      {keys.length === 0 && unreadableCount > 0 && (
        <View style={styles.notice}>
          <UnreadableRecordsNotice count={unreadableCount} />
        </View>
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

const styles = StyleSheet.create({
  notice: { margin: SPACING.lg, marginBottom: 0 },
});
