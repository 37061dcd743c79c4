import { createFallibleFake } from './failureInjection';

export function createFakeSecretsService(passphrasesByKeyId = {}) {
  const entries = new Map(Object.entries(passphrasesByKeyId));
  return createFallibleFake({
    entries,
    reads: {
      getPassphrase: keyId => entries.get(keyId) ?? null,
      listKeyIds: () => [...entries.keys()],
    },
    writes: {
      setPassphrase: (keyId, passphrase) => entries.set(keyId, passphrase),
      removePassphrase: keyId => entries.delete(keyId),
    },
  });
}
