import { screen } from '@testing-library/react-native';
import { enterNewKey } from '../records/keyActions';
import {
  getField,
  pressButton,
  pressElement,
  pressRadio,
  typeText,
} from '../userActions';
import {
  HELLO_MESSAGE,
  INPUT_LABEL,
  MATCHING_KEY,
  OKAY_MESSAGE,
  OTHER_KEY,
  decryptText,
  getDecryptButton,
  pressDecrypt,
  renderDecrypt,
} from './decryptActions';

const WRONG_KEY_TEXT = 'Wrong key or damaged message';

test('without keys, Add key leads to a working form', async () => {
  await renderDecrypt([]);
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
  await enterNewKey(MATCHING_KEY);
  await pressButton('Save');
  await decryptText(HELLO_MESSAGE);
  expect(screen.getByText('hello')).toBeOnTheScreen();
});

test('Decrypt is disabled while the input is empty', async () => {
  await renderDecrypt();
  expect(getDecryptButton()).toBeDisabled();
});

describe('Paste', () => {
  test('replaces the input with the clipboard text', async () => {
    const { clipboard } = await renderDecrypt();
    await typeText(INPUT_LABEL, OKAY_MESSAGE);
    clipboard.text = HELLO_MESSAGE;
    await pressButton('Paste');
    expect(getField(INPUT_LABEL)).toHaveDisplayValue(HELLO_MESSAGE);
  });

  test('accepts 100,000 characters', async () => {
    const { clipboard } = await renderDecrypt();
    clipboard.text = HELLO_MESSAGE.padStart(100_000, 'chat ');
    await pressButton('Paste');
    await pressDecrypt();
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test.each([
    ['an empty clipboard', '', 'Nothing to paste'],
    ['100,001 characters', 'a'.repeat(100_001), 'That text is too long'],
  ])('refuses %s and keeps the input', async (_, text, message) => {
    const { clipboard } = await renderDecrypt();
    await typeText(INPUT_LABEL, HELLO_MESSAGE);
    clipboard.text = text;
    await pressButton('Paste');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField(INPUT_LABEL)).toHaveDisplayValue(HELLO_MESSAGE);
  });
});

describe('results', () => {
  test('a message is found between a chat header and later text', async () => {
    await renderDecrypt();
    await decryptText(
      `\u200e[09/01, 10:15] Ana: \u2068${HELLO_MESSAGE}\u2069 read this`,
    );
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test('each of several messages has its own result, in order', async () => {
    await renderDecrypt();
    await decryptText(
      [HELLO_MESSAGE, HELLO_MESSAGE.slice(0, 30), OKAY_MESSAGE]
        .map(message => `[09/01, 10:15] Ana: ${message}`)
        .join('\n'),
    );
    const results = screen.getAllByText(/^(hello|okay|Wrong key.*)$/);
    expect(results.map(result => result.props.children)).toEqual([
      'hello',
      WRONG_KEY_TEXT,
      'okay',
    ]);
  });

  test('Copy plaintext copies its own result and says so', async () => {
    const { clipboard } = await renderDecrypt();
    await decryptText(`${HELLO_MESSAGE}\n${OKAY_MESSAGE}`);
    await pressElement(
      screen.getAllByRole('button', { name: 'Copy plaintext' })[1],
    );
    expect(clipboard.text).toBe('okay');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('20 messages are all decrypted', async () => {
    await renderDecrypt();
    await decryptText(`${HELLO_MESSAGE}\n`.repeat(20));
    expect(screen.getAllByText('hello')).toHaveLength(20);
  });
});

describe('errors', () => {
  test.each([
    ['text without the prefix', 'hello', 'This is not an encrypted message'],
    ['a changed payload', HELLO_MESSAGE.replace('WWf', 'WWg'), WRONG_KEY_TEXT],
    ['the prefix alone', 'ENC1:', WRONG_KEY_TEXT],
    ['21 messages', HELLO_MESSAGE.repeat(21), 'Too many messages'],
  ])('%s is reported and stays in the input', async (_, input, message) => {
    await renderDecrypt();
    await decryptText(input);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField(INPUT_LABEL)).toHaveDisplayValue(input);
  });

  test('a wrong key can be changed from its error', async () => {
    await renderDecrypt([OTHER_KEY, MATCHING_KEY]);
    await decryptText(HELLO_MESSAGE);
    expect(screen.getByText(WRONG_KEY_TEXT)).toBeOnTheScreen();
    await pressButton('Choose a key');
    await pressRadio(MATCHING_KEY.label);
    await pressDecrypt();
    expect(screen.getByText('hello')).toBeOnTheScreen();
    expect(screen.queryByText(WRONG_KEY_TEXT)).toBeNull();
  });

  test.each([
    ['unreadable', secrets => Object.assign(secrets, { failsReads: true })],
    ['missing', secrets => secrets.entries.clear()],
  ])('a key whose passphrase is %s is unusable', async (_, injectFailure) => {
    const { secrets } = await renderDecrypt();
    injectFailure(secrets);
    await decryptText(HELLO_MESSAGE);
    expect(screen.getByText('This key cannot be used')).toBeOnTheScreen();
    expect(screen.queryByText(WRONG_KEY_TEXT)).toBeNull();
  });

  test('a failed key derivation can be retried', async () => {
    const { crypto } = await renderDecrypt();
    jest
      .spyOn(crypto, 'deriveKey')
      .mockRejectedValueOnce(new Error('Out of memory'));
    await decryptText(HELLO_MESSAGE);
    expect(screen.getByText('Decrypting did not work')).toBeOnTheScreen();
    await pressDecrypt();
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });
});
