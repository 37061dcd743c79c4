import { countPlaceholders } from '../domain/placeholders';
import { compareByRecentUse } from '../domain/recordOrder';
import { createRecordIdentity, createRecordStore } from './recordStore';

export function createPhraseStore({ storage, storageQueue }) {
  const store = createRecordStore({
    storage,
    storageQueue,
    recordType: 'phrase',
    compareRecords: compareByRecentUse,
  });

  return {
    ...store,

    /** Creates a phrase, or updates the one with `id`. */
    savePhrase: ({ id, title, body }) =>
      store.runTransaction(({ writeRecords }) =>
        writeRecords([
          {
            lastUsedAt: null,
            ...(store.findRecord(id) ?? createRecordIdentity()),
            title: title || null,
            body,
            placeholderCount: countPlaceholders(body),
            updatedAt: new Date().toISOString(),
          },
        ]),
      ),

    markPhraseUsed: id =>
      store.runTransaction(async ({ writeRecords }) => {
        const phrase = store.findRecord(id);
        if (phrase) {
          const lastUsedAt = new Date().toISOString();
          await writeRecords([{ ...phrase, lastUsedAt }]);
        }
      }),
  };
}
