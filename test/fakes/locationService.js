export const SAMPLE_FIX = {
  latitude: 38.722252,
  longitude: -9.139337,
  accuracyM: 12,
};

export function createFakeLocationService() {
  const location = {
    /** fix, denied, timeout, unavailable, or pending until `pendingResolvers` run. */
    result: 'fix',
    requestCount: 0,
    pendingResolvers: [],

    async getFix() {
      const { result } = location;
      location.requestCount += 1;
      if (result === 'pending') {
        return new Promise(resolve => location.pendingResolvers.push(resolve));
      }
      if (result !== 'fix') {
        throw Object.assign(new Error(`getFix failed with code ${result}`), {
          code: result,
        });
      }
      return { ...SAMPLE_FIX, takenAt: new Date().toISOString() };
    },
  };
  return location;
}
