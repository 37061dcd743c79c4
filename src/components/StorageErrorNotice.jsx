import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import { useWriteFailureToast } from '../hooks/useWriteFailureToast';
import { Notice } from './Notice';

const selectStatus = state => state.status;

/** Reports settings, rules or keys that did not load at launch. */
export function StorageErrorNotice() {
  const { t } = useTranslation();
  const {
    settingsStore,
    replacementStore,
    keyStore,
    toastStore,
    loadStoredData,
  } = useStores();
  const showWriteFailure = useWriteFailureToast();
  const statuses = [
    useStore(settingsStore, selectStatus),
    useStore(replacementStore, selectStatus),
    useStore(keyStore, selectStatus),
  ];
  const title = t('storage.readFailedTitle');

  async function retryLoad() {
    await loadStoredData();
    const stores = [settingsStore, replacementStore, keyStore];
    if (stores.some(store => store.getState().status === 'error')) {
      toastStore.showToast(t('storage.retryFailed'), 'error');
    }
  }

  if (statuses.includes('error')) {
    return (
      <Notice
        title={title}
        body={t('storage.readFailedBody')}
        action={{
          label: t('common.retry'),
          icon: RefreshCw,
          onPress: retryLoad,
        }}
      />
    );
  }
  return (
    statuses.includes('corrupt') && (
      <Notice
        tone="warning"
        title={title}
        body={t('storage.corruptSettingsBody')}
        action={{
          label: t('storage.keepDefaults'),
          onPress: () =>
            settingsStore.updateSettings({}).catch(showWriteFailure),
        }}
      />
    )
  );
}
