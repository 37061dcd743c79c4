import { screen } from '@testing-library/react-native';
import {
  getMessageText,
  queryEnabledSendButtons,
  renderDraft,
} from '../compose/composeActions';
import {
  decryptText,
  MATCHING_KEY,
  OTHER_KEY,
} from '../decrypt/decryptActions';
import { deleteRow, openList } from '../records/recordActions';
import { suspendMethod } from '../suspendMethod';
import { restartApp } from '../renderApp';
import {
  getButton,
  openTab,
  pressButton,
  pressRadio,
  typeText,
} from '../userActions';
import {
  decryptMessage,
  renderLocationDraft,
  SAMPLE_MAP_LINK,
  selectKey,
  sendEncrypted,
  typePlaceholderValues,
} from './sendActions';

const keys = [MATCHING_KEY, OTHER_KEY];

async function renderEncryptedDraft(text = 'hello') {
  const services = await renderDraft(text, { keys });
  await selectKey('K1');
  return services;
}

describe('the key selector', () => {
  test('is None at each launch', async () => {
    await restartApp(await renderEncryptedDraft());
    expect(getButton('Key: None')).toBeVisible();
  });

  test('shows its key on the chip and marks the send button', async () => {
    await renderEncryptedDraft();
    expect(getButton('Key: K1')).toBeVisible();
    expect(getButton('Send').props.accessibilityHint).toMatch(/encrypted/);
  });

  test('keeps its key, so the next message is encrypted too', async () => {
    const { messenger } = await renderDraft('first', { keys });
    await selectKey('K2');
    await sendEncrypted();
    await typeText('Message', 'second');
    await sendEncrypted();
    expect(
      messenger.sentTexts.map(text => decryptMessage(text, OTHER_KEY)),
    ).toEqual(['first', 'second']);
  });
});

describe('the encrypted length', () => {
  test('is shown by the counter and allows 2950 bytes', async () => {
    const { messenger } = await renderEncryptedDraft('é'.repeat(1475));
    expect(screen.getByText('3997 / 4000')).toBeVisible();
    await sendEncrypted();
    expect(messenger.sentTexts[0]).toHaveLength(3997);
  });

  test('blocks sending above 2950 bytes', async () => {
    await renderEncryptedDraft('é'.repeat(1477));
    expect(screen.getByText(/Remove 2 characters/)).toBeVisible();
    expect(queryEnabledSendButtons()).toHaveLength(0);
  });
});

test('the send button is busy during key derivation', async () => {
  const { crypto } = await renderEncryptedDraft();
  suspendMethod(crypto, 'deriveKey');
  await pressButton('Send');
  expect(getButton('Send')).toBeBusy();
  expect(queryEnabledSendButtons()).toHaveLength(0);
});

describe('no plaintext goes out', () => {
  test.each([
    [
      'was deleted',
      async () => {
        await openList('Keys');
        await deleteRow('K1');
        await openTab('Compose');
      },
    ],
    ['cannot be read', secrets => Object.assign(secrets, { failsReads: true })],
    ['has no keychain entry', secrets => secrets.entries.clear()],
  ])('when the selected key %s', async (_, invalidateKey) => {
    const { messenger, secrets } = await renderEncryptedDraft();
    await invalidateKey(secrets);
    await pressButton('Send');
    expect(screen.getByText('This key cannot be used')).toBeVisible();
    expect(queryEnabledSendButtons()).toHaveLength(0);
    expect(messenger.sentTexts).toEqual([]);
    expect(getMessageText()).toBe('hello');
  });

  test('when encryption fails', async () => {
    const { messenger, crypto } = await renderEncryptedDraft();
    jest
      .spyOn(crypto, 'deriveKey')
      .mockRejectedValue(new Error('pbkdf2 failed'));
    await pressButton('Send');
    expect(screen.getByText(/could not be encrypted/)).toBeVisible();
    expect(getButton('Send')).toBeEnabled();
    expect(messenger.sentTexts).toEqual([]);
  });
});

test('selecting a key again ends the block of an unreadable key', async () => {
  const { messenger, secrets } = await renderEncryptedDraft();
  secrets.failsReads = true;
  await pressButton('Send');
  secrets.failsReads = false;
  await pressButton('Choose a key');
  await pressRadio('K1');
  await sendEncrypted();
  expect(decryptMessage(messenger.sentTexts[0])).toBe('hello');
});

describe('Restore last message', () => {
  test('keeps a key that was selected after an unencrypted message', async () => {
    const { messenger } = await renderDraft('hello', { keys });
    await pressButton('Send');
    await selectKey('K1');
    await pressButton('Restore last message');
    await sendEncrypted();
    expect(decryptMessage(messenger.sentTexts[1])).toBe('hello');
  });

  test('selects the key of an encrypted message again', async () => {
    await renderEncryptedDraft();
    await sendEncrypted();
    await selectKey(/^None/);
    await pressButton('Restore last message');
    expect(getButton('Key: K1')).toBeVisible();
  });
});

describe('with placeholders, an ending, a location and a key', () => {
  async function sendFullMessage() {
    const services = await renderLocationDraft('Rendezvous in **.', { keys });
    await selectKey('K1');
    await pressButton('Send as question');
    await typePlaceholderValues('Alfama');
    await pressButton('Continue');
    await sendEncrypted('Send with location');
    return services;
  }

  test('the link is inside the ciphertext', async () => {
    const { messenger } = await sendFullMessage();
    expect(decryptMessage(messenger.sentTexts[0])).toBe(
      `Rendezvous in Alfama?\n${SAMPLE_MAP_LINK}`,
    );
  });

  test('storage holds no text, passphrase or coordinates after a send and a decryption', async () => {
    const { messenger, storage } = await sendFullMessage();
    await openTab('Decrypt');
    await decryptText(messenger.sentTexts[0]);
    expect(screen.getByText(/^Rendezvous in Alfama/)).toBeVisible();

    const storedText = JSON.stringify([...storage.entries]);
    expect(storedText).toContain('K1');
    expect(storedText).not.toContain(MATCHING_KEY.passphrase);
    expect(storedText).not.toMatch(/Rendezvous|Alfama|ENC1|38\.722|9\.139/);
  });
});
