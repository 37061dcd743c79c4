import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { selectRecognitionLocale } from '../state/settingsStore';

export const StoresContext = createContext(null);

/** The stores never change, so this hook alone causes no render. */
export function useStores() {
  return useContext(StoresContext);
}

export function useDraft(selector) {
  return useStore(useStores().draftStore, selector);
}

export function useSetting(name) {
  return useStore(useStores().settingsStore, state => state.values[name]);
}

export function useRecognitionLocale() {
  return useStore(useStores().settingsStore, selectRecognitionLocale);
}

export function useKeys() {
  return useStore(useStores().keyStore, state => state.records);
}

export function useInterimText() {
  return useStore(useStores().dictationStore, state => state.interimText);
}

export function useIsMicrophoneOpen() {
  return useStore(useStores().dictationStore, state => state.ownerId !== null);
}
