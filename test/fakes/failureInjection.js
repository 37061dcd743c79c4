/**
 * Builds an asynchronous fake whose `reads` reject while its `failsReads` is
 * set, and whose `writes` reject while its `failsWrites` is set.
 */
export function createFallibleFake({ entries, reads, writes }) {
  const fake = { entries, failsReads: false, failsWrites: false };

  function addMethods(methods, flagName) {
    for (const [methodName, method] of Object.entries(methods)) {
      fake[methodName] = async (...parameters) => {
        if (fake[flagName]) {
          throw new Error(`${methodName} rejected because ${flagName} is set`);
        }
        return method(...parameters);
      };
    }
  }

  addMethods(reads, 'failsReads');
  addMethods(writes, 'failsWrites');
  return fake;
}
