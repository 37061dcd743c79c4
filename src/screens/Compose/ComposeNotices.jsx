import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SpeechErrorNotice } from '../../components/dictation/SpeechErrorNotice';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/StoresContext';
import { useSendBlockers } from './useSendBlockers';

const selectStatus = state => state.status;

export function ComposeNotices({ dictation, onChooseKey }) {
  const { t } = useTranslation();
  const stores = useStores();
  const { isMessengerMissing, isKeyUnusable } = useSendBlockers();
  const hasStorageError = [
    useStore(stores.settingsStore, selectStatus),
    useStore(stores.replacementStore, selectStatus),
    useStore(stores.keyStore, selectStatus),
  ].includes('error');

  async function checkMessenger() {
    if (!(await stores.messengerStore.checkInstalled())) {
      stores.toastStore.showToast(t('messenger.stillMissing'), 'error');
    }
  }

  return (
    <>
      {dictation.errorCode && <SpeechErrorNotice dictation={dictation} />}
      {isMessengerMissing && (
        <Notice
          tone="warning"
          icon={MessageCircleWarning}
          title={t('messenger.requiredTitle')}
          body={t('messenger.requiredBody')}
          action={{
            label: t('messenger.checkAgain'),
            icon: RefreshCw,
            onPress: checkMessenger,
          }}
        />
      )}
      {isKeyUnusable && (
        <Notice
          title={t('keys.unusableTitle')}
          body={t('keys.unusableSendBody')}
          action={{
            label: t('keys.choose'),
            icon: KeyRound,
            onPress: onChooseKey,
          }}
        />
      )}
      {hasStorageError && (
        <Notice
          title={t('storage.readFailedTitle')}
          body={t('storage.readFailedBody')}
          action={{
            label: t('common.retry'),
            icon: RefreshCw,
            onPress: stores.loadStoredData,
          }}
        />
      )}
    </>
  );
}
