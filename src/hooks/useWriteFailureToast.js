import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/StoresContext';

/** Returns the rejection handler for a write that has no editor to show errors. */
export function useWriteFailureToast() {
  const { t } = useTranslation();
  const { toastStore } = useStores();
  return useCallback(
    () => toastStore.showToast(t('storage.writeFailed'), 'error'),
    [toastStore, t],
  );
}
