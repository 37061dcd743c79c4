import { SCHEMA_VERSION } from './storedFormat';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * Serializes all storage operations, so that a read-modify-write sees every
 * earlier write. No operation runs until the schema version is verified.
 */
export function createStorageQueue({ storage, onFirstLaunch }) {
  let isOpen = false;
  let queue = Promise.resolve();

  async function openStorage() {
    const storedVersion = await storage.getItem(SCHEMA_VERSION_KEY);
    if (Number(storedVersion) > SCHEMA_VERSION) {
      throw new Error(
        `schemaVersion must be at most ${SCHEMA_VERSION}, received ${storedVersion}`,
      );
    }
    if (storedVersion === null) {
      if ((await storage.getAllKeys()).length === 0) {
        await onFirstLaunch();
      }
      await storage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    }
    isOpen = true;
  }

  return {
    runExclusive(operation) {
      const result = queue.then(async () => {
        if (!isOpen) {
          await openStorage();
        }
        return operation();
      });
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}
