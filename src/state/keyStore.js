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

  /**
   * Sets the keychain entry (null removes it), then runs `changeRecord`. If
   * either fails, the old entry is restored: on iOS even a failed keychain
   * write deletes it.
   */
  function changeKey(id, passphrase, changeRecord) {
    const writePassphrase = value =>
      value === null
        ? secrets.removePassphrase(id)
        : secrets.setPassphrase(id, value);

    return store.runTransaction(async writes => {
      const oldPassphrase = await readPassphrase(id);
      try {
        await writePassphrase(passphrase);
        await changeRecord(writes);
      } catch (error) {
        // An entry that is only unreadable for now must not be removed.
        if (oldPassphrase !== null || !store.findRecord(id)) {
          await writePassphrase(oldPassphrase);
        }
        throw error;
      }
    });
  }

  return {
    ...store,
    readPassphrase,

    /** Creates a key or updates `id`. An empty `passphrase` keeps the old one. */
    saveKey({ id, label, passphrase }) {
      const key = {
        ...(store.findRecord(id) ?? createRecordIdentity()),
        label,
      };
      const writeKey = ({ writeRecords }) => writeRecords([key]);
      return passphrase === ''
        ? store.runTransaction(writeKey)
        : changeKey(key.id, passphrase, writeKey);
    },

    deleteRecord: id =>
      changeKey(id, null, ({ removeRecord }) => removeRecord(id)),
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
