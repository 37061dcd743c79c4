import {
  keychainModule,
  resetKeychainModule,
} from '../../test/native/keychainModule';
import { createSecretsService } from './secretsService';

const secrets = createSecretsService();

beforeEach(resetKeychainModule);

test('stores one passphrase per key id', async () => {
  await secrets.setPassphrase('key-1', 'first passphrase');
  await secrets.setPassphrase('key-2', 'second passphrase');

  expect(await secrets.getPassphrase('key-1')).toBe('first passphrase');
  expect(await secrets.getPassphrase('key-2')).toBe('second passphrase');
});

test('restricts an entry to this device while it is unlocked', async () => {
  await secrets.setPassphrase('key-1', 'first passphrase');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
});

test('resolves to null for a missing entry', async () => {
  await expect(secrets.getPassphrase('key-1')).resolves.toBeNull();
});

test('lists the stored key ids', async () => {
  await secrets.setPassphrase('key-1', 'first passphrase');
  await secrets.setPassphrase('key-2', 'second passphrase');

  await expect(secrets.listKeyIds()).resolves.toEqual(['key-1', 'key-2']);
});

test('removes only the given key id', async () => {
  await secrets.setPassphrase('key-1', 'first passphrase');
  await secrets.setPassphrase('key-2', 'second passphrase');

  await secrets.removePassphrase('key-1');

  await expect(secrets.listKeyIds()).resolves.toEqual(['key-2']);
});

test.each([
  ['getPassphrase', 'getGenericPasswordForOptions', ['key-1']],
  ['setPassphrase', 'setGenericPasswordForOptions', ['key-1', 'passphrase']],
  ['removePassphrase', 'resetGenericPasswordForOptions', ['key-1']],
  ['listKeyIds', 'getAllGenericPasswordServices', []],
])('%s rejects when %s rejects', async (method, nativeMethod, args) => {
  const error = new Error('keystore failure');
  keychainModule[nativeMethod].mockRejectedValue(error);

  await expect(secrets[method](...args)).rejects.toBe(error);
});

test.each([
  ['setPassphrase', 'setGenericPasswordForOptions', ['key-1', 'passphrase']],
  ['removePassphrase', 'resetGenericPasswordForOptions', ['key-1']],
])(
  '%s rejects when %s resolves to false',
  async (method, nativeMethod, args) => {
    keychainModule[nativeMethod].mockResolvedValue(false);

    await expect(secrets[method](...args)).rejects.toThrow('keyId key-1');
  },
);
