import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';

/** Stands in for the records of a store whose `status` is loading or error. */
export function PendingRecords({ store }) {
  const { t } = useTranslation();
  const { toastStore } = useStores();
  const { status } = useStore(store);

  async function retryLoad() {
    await store.loadRecords();
    if (store.getState().status === 'error') {
      toastStore.showToast(t('storage.retryFailed'), 'error');
    }
  }

  if (status === 'loading') {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      color="error"
      title={t('storage.readFailedTitle')}
      body={t('storage.readFailedBody')}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: retryLoad }}
    />
  );
}
