import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { createWebCryptoService } from '../../test/fakes/webCryptoService';
import { createCryptoService } from '../services/cryptoService';
import {
  decryptPayload,
  encryptMessage,
  extractPayloads,
  getEncryptedLength,
  getPlaintextCapacity,
} from './encryption';
import { MAX_DECRYPT_INPUT_LENGTH, MAX_OUTGOING_LENGTH } from './limits';

jest.mock('react-native-quick-crypto', () =>
  require('../../test/fakes/quickCrypto'),
);

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const PASSPHRASE = 'correct horse';
const PADDED_PAYLOAD =
  '0IVQa+HJX7CdeWpbolywuumV66WWf8a/wfHZm5JtkbP9X7HBP+1DE3wDhWfSklcX9A==';
const UNPADDED_PAYLOAD =
  'vnfo9HAXTVH25+hrt5soPpJiEeOKSF4hJXPVWdgXjdR1SWfgvRiJEvMAFdKwKx4V';

const nativeCrypto = createCryptoService();
const webCrypto = createWebCryptoService();
// For tests that derive hundreds of keys. The vectors cover the iteration count.
const singleIterationCrypto = {
  ...nativeCrypto,
  deriveKey: parameters =>
    nativeCrypto.deriveKey({ ...parameters, iterationCount: 1 }),
};
const deterministicCrypto = {
  ...singleIterationCrypto,
  getRandomBytes: byteCount =>
    Uint8Array.from({ length: byteCount }, (_value, index) => index),
};

const wellFormedText = fc.string({ unit: 'binary', size: 'medium' });
const textWithLoneSurrogates = fc.string({
  unit: fc.constantFrom('a', 'é', '中', '\ud83d', '\ude00'),
});

function encryptText(plaintext, crypto = singleIterationCrypto) {
  return encryptMessage({ crypto, passphrase: PASSPHRASE, plaintext });
}

function decryptInput(
  input,
  crypto = singleIterationCrypto,
  passphrase = PASSPHRASE,
) {
  return Promise.all(
    extractPayloads(input).map(payload =>
      decryptPayload({ crypto, passphrase, payload }),
    ),
  );
}

function decodeMessage(message) {
  return Buffer.from(message.slice('ENC1:'.length), 'base64');
}

function wrapText(text, columnCount, separator) {
  return text.match(new RegExp(`.{1,${columnCount}}`, 'g')).join(separator);
}

describe('vectors from an independent implementation', () => {
  test.each([
    {
      name: 'ASCII',
      input:
        'ENC1:0IVQa+HJX7CdeWpbolywuumV66WWf8a/wfHZm5JtkbP9X7HBP+1DE3wDhWfSklcX9A==',
      expected: ['hello'],
    },
    {
      name: 'several scripts',
      input:
        ' ENC1:TewOswkVcLIMM1dTmC0KfdwRu/lRh669yowUVSnrp88Gy5I5iRxfaNV4ttS330kLjCyGil4sgEbdlMIjaNKJWAZQZPJ14Zoy2F31VZ+98QTqh5SMRwxYJx4CQKU8mSMhl9EvcH5JZNHZjCVQLQ==\n',
      expected: ['olá 😀 مرحبا\nhttps://maps.google.com/?q=1.000000,2.000000'],
    },
    {
      name: 'NFD passphrase',
      passphrase: 'corac\u0327a\u0303o123',
      input:
        'ENC1:f2tGthRvWIHi4WZaEJ+Wi3bbZqg2AzClgocfmXs/9ah4x04IonJjnUbkdBKnWAPtori5',
      expected: ['segredo'],
    },
    {
      name: 'sender header and bidi marks',
      input:
        '\u200e[09/01, 10:15] Ana: \u2068ENC1:0IVQa+HJX7CdeWpbolywuumV66WWf8a/wfHZm5JtkbP9X7HBP+1DE3wDhWfSklcX9A==\u2069',
      expected: ['hello'],
    },
    {
      name: 'text after an unpadded payload',
      input:
        'ENC1:vnfo9HAXTVH25+hrt5soPpJiEeOKSF4hJXPVWdgXjdR1SWfgvRiJEvMAFdKwKx4V read this',
      expected: ['hola'],
    },
    {
      name: 'two messages',
      input:
        '[09/01, 10:15] Ana: ENC1:1xTU6u6pARjYfYaOYMdpJ2LrCkC6ngC23cj+XYE+G/EBh5Nk6RN6KVPc+4xNt1U8\n[09/01, 10:16] Ana: ENC1:u+dRUWkkpgZJEbB4QvrmI6FQbiogzE4kfRM9V8v9GmX4wmoTmVXhoS5rdhJ1lunJIBs=',
      expected: ['okay', 'second'],
    },
    {
      name: 'other key',
      input:
        'ENC1:lQKA41RSwMX5JBHJJVMdw4pxWqzrt4viAzzB+cJv/jtN7s6Egotl5x+0kCtBWMzTTg==',
      expected: [null],
    },
    {
      name: 'truncated',
      input: 'ENC1:0IVQa+HJX7CdeWpbolywu',
      expected: [null],
    },
    { name: 'prefix only', input: 'ENC1:', expected: [null] },
    { name: 'no prefix', input: 'see you at five', expected: [] },
  ])('$name', async ({ input, passphrase, expected }) => {
    expect(await decryptInput(input, nativeCrypto, passphrase)).toEqual(
      expected,
    );
  });
});

describe('encryptMessage', () => {
  test('produces the prefix and padded standard base64', async () => {
    expect(await encryptText('hello')).toMatch(/^ENC1:[A-Za-z0-9+/]{66}==$/);
  });

  test.each([
    ['salt', 0, 16],
    ['IV', 16, 28],
  ])('uses a new %s for each message', async (_name, start, end) => {
    const firstBytes = decodeMessage(await encryptText('hello'));
    const secondBytes = decodeMessage(await encryptText('hello'));

    expect(firstBytes.subarray(start, end)).not.toEqual(
      secondBytes.subarray(start, end),
    );
  });

  test.each([
    ['quick-crypto to Web Crypto', nativeCrypto, webCrypto],
    ['Web Crypto to quick-crypto', webCrypto, nativeCrypto],
  ])('interoperates from %s', async (_name, senderCrypto, recipientCrypto) => {
    const message = await encryptText('olá 😀', senderCrypto);

    expect(await decryptInput(message, recipientCrypto)).toEqual(['olá 😀']);
  });

  test('round-trips any well-formed text', async () => {
    await fc.assert(
      fc.asyncProperty(wellFormedText, async text => {
        expect(await decryptInput(await encryptText(text))).toEqual([text]);
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [[''], ['\ufeffleading BOM'], ['NFD e\u0301'], ['ENC1:']],
      },
    );
  });

  test('replaces a lone surrogate with U+FFFD', async () => {
    const message = await encryptText('a\ud83db');

    expect(await decryptInput(message)).toEqual(['a\ufffdb']);
  });
});

describe('getEncryptedLength', () => {
  test('equals the length of the encrypted message for any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(wellFormedText, textWithLoneSurrogates),
        async text => {
          expect(await encryptText(text)).toHaveLength(
            getEncryptedLength(text),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getPlaintextCapacity', () => {
  test('is 2950 bytes at the outgoing limit', () => {
    expect(getPlaintextCapacity(MAX_OUTGOING_LENGTH)).toBe(2950);
  });

  test('is zero when the overhead exceeds maxLength', () => {
    expect(getPlaintextCapacity(10)).toBe(0);
  });

  test('is the largest byte count that fits in any maxLength', () => {
    fc.assert(
      fc.property(fc.integer({ min: 65, max: 5000 }), maxLength => {
        const text = 'a'.repeat(getPlaintextCapacity(maxLength));

        expect(getEncryptedLength(text)).toBeLessThanOrEqual(maxLength);
        expect(getEncryptedLength(`${text}a`)).toBeGreaterThan(maxLength);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('extractPayloads', () => {
  describe.each([
    ['padded', PADDED_PAYLOAD],
    ['unpadded', UNPADDED_PAYLOAD],
  ])('%s payload', (_padding, payload) => {
    const message = `ENC1:${payload}`;

    test.each([
      ['bold, italic and strikethrough marks', `*_~${message}~_*`],
      ['monospace marks', '```' + message + '```'],
      ['quotation marks', `“${message}”`],
      ['a block quote', `> ${message}\n> okay`],
      ['a prefix in another letter case', `Enc1:${payload}`],
      ['a sender name that ends like the prefix', `Ferenc1: ${message}`],
      ['a line break after the prefix', `ENC1:\n${payload}`],
      ['zero-width spaces', wrapText(message, 3, '\u200b')],
      ['soft hyphens', wrapText(message, 30, '\u00ad')],
      ['a word on the next line', `${message}\nokay`],
      ['a long word on the next line', `${message}\n${'ha'.repeat(20)}`],
      ['a sender name on the next line', `${message}\nMcDonald: okay`],
      [
        'a chat export header on the next line',
        `${message}\n09/01/27, 10:16 - Ana: okay`,
      ],
    ])('ignores %s', (_name, input) => {
      expect(extractPayloads(input)).toEqual([payload]);
    });

    test('splits messages that have no separator', () => {
      expect(extractPayloads(message + message)).toEqual([payload, payload]);
    });
  });

  // These byte counts give zero, two and one padding characters.
  describe.each([199, 200, 201])(
    'hard-wrapped message of %i bytes',
    byteCount => {
      test.each([
        [20, '\n'],
        [37, '\n'],
        [64, ' '],
        [72, '\n> '],
        [76, '\r\n'],
      ])(
        'joins lines of %i columns separated by %j',
        async (columnCount, separator) => {
          const plaintext = 'a'.repeat(byteCount);
          const wrapped = wrapText(
            await encryptText(plaintext, deterministicCrypto),
            columnCount,
            separator,
          );

          expect(await decryptInput(`${wrapped}\nread this`)).toEqual([
            plaintext,
          ]);
        },
      );
    },
  );

  test('joins a short padded line to a line of valid payload length', () => {
    const input = `ENC1:\n${wrapText(PADDED_PAYLOAD, 64, '\n')}`;

    expect(extractPayloads(input)).toEqual([PADDED_PAYLOAD]);
  });

  test.each(['', 'ENC1', `ENC2:${PADDED_PAYLOAD}`, 'Ferenc1: hello'])(
    'finds no payload in %j',
    input => {
      expect(extractPayloads(input)).toEqual([]);
    },
  );

  test.each([
    ['A', 1],
    [' ', 1],
    ['AAAAAAaA\n', 1],
    ['ENC1', 1],
    ['ENC1:', 20_000],
  ])('handles %j repeated to the input limit', (filler, expectedCount) => {
    const input = 'ENC1:'.padEnd(MAX_DECRYPT_INPUT_LENGTH, filler);

    expect(extractPayloads(input)).toHaveLength(expectedCount);
  });
});

describe('decryptPayload', () => {
  test('returns null when any payload byte is changed', async () => {
    await fc.assert(
      fc.asyncProperty(
        wellFormedText,
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (text, index, delta) => {
          const bytes = decodeMessage(await encryptText(text));
          bytes[index % bytes.length] += delta;
          const input = `ENC1:${bytes.toString('base64')}`;

          expect(await decryptInput(input)).toEqual([null]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null for a payload truncated at any byte', async () => {
    const bytes = decodeMessage(await encryptText('hello'));

    for (let byteCount = 0; byteCount < bytes.length; byteCount++) {
      const input = `ENC1:${bytes.toString('base64', 0, byteCount)}`;
      expect(await decryptInput(input)).toEqual([null]);
    }
  });

  test('returns the plaintext or null for any pasted input', async () => {
    const message = await encryptText('hola', deterministicCrypto);
    const fragment = fc.oneof(
      fc.constantFrom('ENC1:', 'enc1:', '=', '\n', message),
      fc.base64String({ size: 'medium' }),
      wellFormedText,
      textWithLoneSurrogates,
    );

    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async fragments => {
        for (const result of await decryptInput(`ENC1:${fragments.join('')}`)) {
          expect(['hola', null]).toContain(result);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('does not report a key derivation failure as a wrong key', async () => {
    const error = new Error('PBKDF2 failed');
    const crypto = { ...nativeCrypto, deriveKey: () => Promise.reject(error) };

    await expect(decryptInput(`ENC1:${PADDED_PAYLOAD}`, crypto)).rejects.toBe(
      error,
    );
  });
});
