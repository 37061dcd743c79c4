import { useStore } from 'zustand';
import { useDraft, useKeys, useStores } from '../../context/StoresContext';

/** The conditions other than the text that keep the draft from being sent. */
export function useSendBlockers() {
  const keys = useKeys();
  return {
    isMessengerMissing: useStore(
      useStores().messengerStore,
      state => state.isMissing,
    ),
    isKeyUnusable: useDraft(
      ({ keyId, isKeyUnreadable }) =>
        isKeyUnreadable ||
        (keyId !== null && !keys.some(key => key.id === keyId)),
    ),
  };
}
