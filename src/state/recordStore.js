import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { createRecordRepository } from '../storage/recordRepository';

export function createRecordIdentity() {
  return { id: uuid.v4(), createdAt: new Date().toISOString() };
}

/**
 * The in-memory, sorted list of one record type. It changes only after the
 * corresponding write has succeeded.
 */
export function createRecordStore({
  storage,
  storageQueue,
  recordType,
  compareRecords,
}) {
  const repository = createRecordRepository(storage, recordType);
  const store = createStore(() => ({
    /** loading, ready or error. */
    status: 'loading',
    records: [],
    unreadableCount: 0,
  }));

  function getRecordsExcept(ids) {
    return store.getState().records.filter(({ id }) => !ids.includes(id));
  }

  async function writeRecords(records) {
    await repository.writeRecords(records);
    const otherRecords = getRecordsExcept(records.map(({ id }) => id));
    store.setState({
      records: [...otherRecords, ...records].sort(compareRecords),
    });
  }

  async function removeRecord(id) {
    await repository.removeRecord(id);
    store.setState({ records: getRecordsExcept([id]) });
  }

  /** Runs `operation` after all earlier ones, with access to the writes. */
  function runTransaction(operation) {
    return storageQueue.runExclusive(() =>
      operation({ writeRecords, removeRecord }),
    );
  }

  return {
    ...store,
    runTransaction,

    findRecord: id => store.getState().records.find(record => record.id === id),

    async loadRecords() {
      try {
        await storageQueue.runExclusive(async () => {
          const { records, unreadableCount } = await repository.readRecords();
          records.sort(compareRecords);
          store.setState({ status: 'ready', records, unreadableCount });
        });
      } catch {
        store.setState({ status: 'error' });
      }
    },

    deleteRecord: id => runTransaction(() => removeRecord(id)),
  };
}
