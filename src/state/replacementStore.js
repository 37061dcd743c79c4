import { compareBySortOrder, reorderRules } from '../domain/recordOrder';
import { createRecordIdentity, createRecordStore } from './recordStore';

export function createReplacementStore({ storage, storageQueue }) {
  const store = createRecordStore({
    storage,
    storageQueue,
    recordType: 'replacement',
    compareRecords: compareBySortOrder,
  });

  function createLastRule() {
    const lastSortOrder = store.getState().records.at(-1)?.sortOrder ?? -1;
    return { ...createRecordIdentity(), sortOrder: lastSortOrder + 1 };
  }

  return {
    ...store,

    /** Creates a rule, or applies `fields` to the one with `id`. */
    saveRule: ({ id, ...fields }) =>
      store.runTransaction(async ({ writeRecords }) => {
        const rule = id ? store.findRecord(id) : createLastRule();
        if (rule) {
          await writeRecords([{ ...rule, ...fields }]);
        }
      }),

    moveRule: (id, offset) =>
      store.runTransaction(async ({ writeRecords }) => {
        const rules = store.getState().records;
        const index = rules.findIndex(rule => rule.id === id);
        const changedRules = reorderRules(rules, index, offset);
        if (changedRules.length > 0) {
          await writeRecords(changedRules);
        }
      }),
  };
}
