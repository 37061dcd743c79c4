// Values for the `setup` option of AppDriver.launch.

export function failStorageReads({ storage }) {
  storage.failsReads = true;
}

export function suspendStorageReads({ storage }) {
  storage.getItem = () => new Promise(() => {});
}

export function addUnreadableRecords({ storage }) {
  for (const recordType of ['phrase', 'replacement', 'key']) {
    storage.entries.set(`${recordType}:unreadable`, '{"id":');
  }
}
