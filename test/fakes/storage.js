import { createFallibleFake } from './failureInjection';

/** AsyncStorage in memory. Unlike the library's mock, it refuses non-strings. */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const getItem = key => entries.get(key) ?? null;

  function setItem(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(
        `value of ${key} must be a string, received ${typeof value}`,
      );
    }
    entries.set(key, value);
  }

  return createFallibleFake({
    entries,
    reads: {
      getItem,
      getMany: keys => Object.fromEntries(keys.map(key => [key, getItem(key)])),
      getAllKeys: () => [...entries.keys()],
    },
    writes: {
      setItem,
      setMany: values =>
        Object.entries(values).forEach(([key, value]) => setItem(key, value)),
      removeItem: key => entries.delete(key),
    },
  });
}
