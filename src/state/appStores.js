import { createStorageQueue } from '../storage/storageQueue';
import { createDictationStore } from './dictationStore';
import { createDraftStore } from './draftStore';
import { createKeyStore, removeOrphanedPassphrases } from './keyStore';
import { createMessengerStore } from './messengerStore';
import { createPhraseStore } from './phraseStore';
import { createReplacementStore } from './replacementStore';
import { createSendSequence } from './sendSequence';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

export function createAppStores(services) {
  const storageQueue = createStorageQueue({
    storage: services.storage,
    onFirstLaunch: () => removeOrphanedPassphrases(services.secrets),
  });
  const dependencies = { ...services, storageQueue };
  const stores = {
    settingsStore: createSettingsStore(dependencies),
    phraseStore: createPhraseStore(dependencies),
    replacementStore: createReplacementStore(dependencies),
    keyStore: createKeyStore(dependencies),
    draftStore: createDraftStore(),
    dictationStore: createDictationStore(services),
    messengerStore: createMessengerStore(services),
    toastStore: createToastStore(),
  };

  stores.settingsStore.subscribe(({ values }) => {
    if (!values.locationEnabled) {
      stores.draftStore.dispatch({
        type: 'locationToggled',
        attachLocation: false,
      });
    }
  });

  return {
    ...stores,
    sendSequence: createSendSequence({ ...services, ...stores }),

    /** Loads what Compose needs. Phrases load when their tab first opens. */
    loadStoredData: () =>
      Promise.all([
        stores.settingsStore.loadSettings(),
        stores.replacementStore.loadRecords(),
        stores.keyStore.loadRecords(),
      ]),
  };
}
