import { RECORD_FIELDS, findInvalidFields, parseJson } from './storedFormat';

/** Stores each record of `recordType` as JSON under `<recordType>:<id>`. */
export function createRecordRepository(storage, recordType) {
  const keyPrefix = `${recordType}:`;

  return {
    /** An unreadable record is counted and left in storage. */
    async readRecords() {
      const allKeys = await storage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(keyPrefix));
      const jsonByKey = keys.length > 0 ? await storage.getMany(keys) : {};
      const records = keys.flatMap(key => {
        const record = parseJson(jsonByKey[key]);
        const isValid =
          findInvalidFields(record, RECORD_FIELDS[recordType]).length === 0 &&
          keyPrefix + record.id === key;
        return isValid ? [record] : [];
      });
      return { records, unreadableCount: keys.length - records.length };
    },

    writeRecords(records) {
      return storage.setMany(
        Object.fromEntries(
          records.map(record => [
            keyPrefix + record.id,
            JSON.stringify(record),
          ]),
        ),
      );
    },

    removeRecord(id) {
      return storage.removeItem(keyPrefix + id);
    },
  };
}
