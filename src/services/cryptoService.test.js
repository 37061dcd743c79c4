import nodeCrypto from 'node:crypto';
import { createWebCryptoService } from '../../test/fakes/webCryptoService';
import { createCryptoService } from './cryptoService';

jest.mock('react-native-quick-crypto', () =>
  require('../../test/fakes/quickCrypto'),
);

const TAG_BYTE_COUNT = 16;
const KEY_PARAMETERS = {
  passphraseBytes: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8),
  salt: new Uint8Array(16).fill(9),
  iterationCount: 10,
  keyByteCount: 32,
};

const nativeService = createCryptoService();
const webService = createWebCryptoService();
const key = new Uint8Array(32).fill(1);
const iv = new Uint8Array(12).fill(2);
const plaintext = Uint8Array.of(10, 20, 30);

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['quick-crypto', nativeService, webService],
  ['Web Crypto', webService, nativeService],
])('%s', (_name, service, otherService) => {
  test('returns the requested number of random bytes', () => {
    const bytes = service.getRandomBytes(12);

    expect(bytes).toBeInstanceOf(Uint8Array);
    expect(bytes).toHaveLength(12);
  });

  test('returns different random bytes on each call', () => {
    expect(service.getRandomBytes(16)).not.toEqual(service.getRandomBytes(16));
  });

  test('derives the same key as the other implementation', async () => {
    const actualKey = await service.deriveKey(KEY_PARAMETERS);
    const expectedKey = await otherService.deriveKey(KEY_PARAMETERS);

    expect([...actualKey]).toEqual([...expectedKey]);
  });

  test('appends the tag to the ciphertext', async () => {
    const ciphertext = await service.encrypt({ key, iv, plaintext });

    expect(ciphertext).toHaveLength(plaintext.length + TAG_BYTE_COUNT);
  });

  test('decrypts a ciphertext from the other implementation', async () => {
    const ciphertext = await otherService.encrypt({ key, iv, plaintext });

    const decrypted = await service.decrypt({ key, iv, ciphertext });

    expect([...decrypted]).toEqual([...plaintext]);
  });

  test('rejects a wrong key', async () => {
    const ciphertext = await service.encrypt({ key, iv, plaintext });

    await expect(
      service.decrypt({ key: new Uint8Array(32), iv, ciphertext }),
    ).rejects.toThrow();
  });

  test('rejects a correct but truncated tag', async () => {
    const tag = await service.encrypt({ key, iv, plaintext: new Uint8Array() });

    await expect(
      service.decrypt({ key, iv, ciphertext: tag.subarray(0, 8) }),
    ).rejects.toThrow();
  });
});

test('deriveKey rejects with the error that pbkdf2 reports', async () => {
  const error = new Error('PBKDF2 failed');
  jest
    .spyOn(nodeCrypto, 'pbkdf2')
    .mockImplementation((...parameters) => parameters.at(-1)(error));

  await expect(nativeService.deriveKey(KEY_PARAMETERS)).rejects.toBe(error);
});
