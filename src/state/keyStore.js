import { compareByCreation } from '../domain/recordOrder';
import { createRecordIdentity, createRecordStore } from './recordStore';

/** Labels are records; passphrases exist only in `secrets`, the keychain. */
export function createKeyStore({ storage, storageQueue, secrets }) {
  const store = createRecordStore({
    storage,
    storageQueue,
    recordType: 'key',
    compareRecords: compareByCreation,
  });

  /** Resolves to null if the key is deleted or its passphrase is unreadable. */
  async function readPassphrase(id) {
    return store.findRecord(id)
      ? secrets.getPassphrase(id).catch(() => null)
      : null;
  }

  return {
    ...store,
    readPassphrase,

    createKey: ({ label, passphrase }) =>
      store.runTransaction(async ({ writeRecords }) => {
        const key = { ...createRecordIdentity(), label };
        await secrets.setPassphrase(key.id, passphrase);
        try {
          await writeRecords([key]);
        } catch (error) {
          await secrets.removePassphrase(key.id);
          throw error;
        }
      }),

    /** An empty `passphrase` keeps the stored one. */
    updateKey: ({ id, label, passphrase }) =>
      store.runTransaction(async ({ writeRecords }) => {
        const key = store.findRecord(id);
        await writeRecords([{ ...key, label }]);
        if (passphrase === '') {
          return;
        }
        const oldPassphrase = await readPassphrase(id);
        try {
          await secrets.setPassphrase(id, passphrase);
        } catch (error) {
          // On iOS the keychain library deletes the old entry before it writes.
          if (oldPassphrase !== null) {
            await secrets.setPassphrase(id, oldPassphrase);
          }
          throw error;
        }
      }),

    // The label goes last, so a failure leaves a row that can be deleted again.
    deleteRecord: id =>
      store.runTransaction(async ({ removeRecord }) => {
        await secrets.removePassphrase(id);
        await removeRecord(id);
      }),
  };
}

/**
 * The iOS keychain outlives an uninstall. A failure here leaves entries that no
 * label refers to, which must not keep the app from starting.
 */
export async function removeOrphanedPassphrases(secrets) {
  try {
    const keyIds = await secrets.listKeyIds();
    await Promise.all(keyIds.map(id => secrets.removePassphrase(id)));
  } catch (error) {
    console.warn('Orphaned keychain entries were not removed.', error);
  }
}
