import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../context/StoresContext';

/** Runs the launch work and forwards foreground changes to the stores. */
export function useAppLifecycle() {
  const stores = useStores();

  useEffect(() => {
    const { dictationStore, messengerStore, settingsStore } = stores;
    stores.loadStoredData();
    settingsStore.loadDeviceLocales();
    messengerStore.checkInstalled();

    const subscription = AppState.addEventListener('change', appState => {
      dictationStore.setAppState(appState);
      if (appState === 'active') {
        messengerStore.checkInstalled();
        stores.sendSequence.refreshFix();
      }
    });
    return () => subscription.remove();
  }, [stores]);
}
