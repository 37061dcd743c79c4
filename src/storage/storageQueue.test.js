import { createFakeStorage } from '../../test/fakes/storage';
import { createStorageQueue } from './storageQueue';

function createQueue(entries) {
  const storage = createFakeStorage(entries);
  const onFirstLaunch = jest.fn();
  const queue = createStorageQueue({ storage, onFirstLaunch });
  return { storage, onFirstLaunch, ...queue };
}

describe('operation order', () => {
  test('concurrent read-modify-write operations lose no update', async () => {
    const { storage, runExclusive } = createQueue({ count: '0' });
    async function incrementCount() {
      const count = Number(await storage.getItem('count')) + 1;
      await storage.setItem('count', String(count));
      return count;
    }
    const counts = await Promise.all(
      Array.from({ length: 3 }, () => runExclusive(incrementCount)),
    );
    expect(counts).toEqual([1, 2, 3]);
  });

  test('a rejected operation does not block the next one', async () => {
    const { runExclusive } = createQueue();
    const failure = runExclusive(() => Promise.reject(new Error('I/O error')));
    const success = runExclusive(() => 'result');
    await expect(failure).rejects.toThrow('I/O error');
    await expect(success).resolves.toBe('result');
  });
});

describe('schema version', () => {
  test('is stored before the first operation runs', async () => {
    const { storage, runExclusive } = createQueue();
    const version = await runExclusive(() => storage.getItem('schemaVersion'));
    expect(version).toBe('1');
  });

  test.each(['2', '10'])('%s refuses every operation', async schemaVersion => {
    const { storage, runExclusive } = createQueue({ schemaVersion });
    const operation = jest.fn();
    await expect(runExclusive(operation)).rejects.toThrow('schemaVersion');
    await expect(runExclusive(operation)).rejects.toThrow('schemaVersion');
    expect(operation).not.toHaveBeenCalled();
    expect(storage.entries.get('schemaVersion')).toBe(schemaVersion);
  });

  test('is read again after a failed read', async () => {
    const { storage, runExclusive } = createQueue({ schemaVersion: '1' });
    storage.failsReads = true;
    await expect(runExclusive(jest.fn())).rejects.toThrow('failsReads');
    storage.failsReads = false;
    await expect(runExclusive(() => 'result')).resolves.toBe('result');
  });
});

describe('onFirstLaunch', () => {
  test('runs once on empty storage', async () => {
    const { onFirstLaunch, runExclusive } = createQueue();
    await Promise.all([runExclusive(jest.fn()), runExclusive(jest.fn())]);
    expect(onFirstLaunch).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a schema version', { schemaVersion: '1' }],
    ['records without a schema version', { 'key:a': '{}' }],
  ])('does not run when storage has %s', async (_, entries) => {
    const { onFirstLaunch, runExclusive } = createQueue(entries);
    await runExclusive(jest.fn());
    expect(onFirstLaunch).not.toHaveBeenCalled();
  });

  test('does not run when storage cannot be read', async () => {
    const { storage, onFirstLaunch, runExclusive } = createQueue();
    storage.failsReads = true;
    await expect(runExclusive(jest.fn())).rejects.toThrow('failsReads');
    expect(onFirstLaunch).not.toHaveBeenCalled();
  });
});
