import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SpeechErrorNotice } from '../../components/dictation/SpeechErrorNotice';
import { Notice } from '../../components/Notice';
import { StorageErrorNotice } from '../../components/StorageErrorNotice';
import { useStores } from '../../context/StoresContext';
import { useSendBlockers } from './useSendBlockers';

export function ComposeNotices({ dictation, onChooseKey }) {
  const { t } = useTranslation();
  const { messengerStore, toastStore } = useStores();
  const { isMessengerMissing, isKeyUnusable } = useSendBlockers();

  async function checkMessenger() {
    if (!(await messengerStore.checkInstalled())) {
      toastStore.showToast(t('messenger.stillMissing'), 'error');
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
      <StorageErrorNotice />
    </>
  );
}
