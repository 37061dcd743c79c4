import { screen } from '@testing-library/react-native';
import { deleteRow, openList } from '../records/recordActions';
import { suspendMethod } from '../suspendMethod';
import {
  changeAppState,
  getButton,
  getField,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  typeText,
} from '../userActions';
import {
  HELLO_MESSAGE,
  INPUT_LABEL,
  OKAY_MESSAGE,
  decryptText,
  getDecryptButton,
  renderDecrypt,
  waitForCrypto,
} from './decryptActions';

async function reopenTab() {
  await openTab('Compose');
  await openTab('Decrypt');
}

async function chooseOtherKey() {
  await pressButton('Key: K1');
  await pressRadio('K2');
}

/** Starts to decrypt HELLO_MESSAGE and returns the function that finishes it. */
async function startSuspendedDecryption() {
  const { crypto } = await renderDecrypt();
  const resumeDecryption = suspendMethod(crypto, 'decrypt');
  const decrypt = jest.spyOn(crypto, 'decrypt');
  await typeText(INPUT_LABEL, HELLO_MESSAGE);
  await pressElement(getDecryptButton());
  await waitForCrypto(() => expect(decrypt).toHaveBeenCalled());
  return resumeDecryption;
}

test('Decrypt is busy until the result arrives', async () => {
  const resumeDecryption = await startSuspendedDecryption();
  expect(getDecryptButton()).toBeBusy();
  await resumeDecryption();
  expect(getDecryptButton()).not.toBeBusy();
  expect(screen.getByText('hello')).toBeOnTheScreen();
});

test.each([
  ['leaving the tab', reopenTab],
  ['Clear', () => pressButton('Clear')],
])('%s clears the input and the result', async (_, clearScreen) => {
  await renderDecrypt();
  await decryptText(HELLO_MESSAGE);
  await clearScreen();
  expect(getField(INPUT_LABEL)).toHaveDisplayValue('');
  expect(screen.queryByText('hello')).not.toBeOnTheScreen();
});

test.each([
  ['leaving the tab', reopenTab],
  ['a change of input', () => typeText(INPUT_LABEL, OKAY_MESSAGE)],
  ['a change of key', chooseOtherKey],
])('a result that arrives after %s is ignored', async (_, cancelRequest) => {
  const resumeDecryption = await startSuspendedDecryption();
  await cancelRequest();
  await resumeDecryption();
  expect(screen.queryByText('hello')).not.toBeOnTheScreen();
  expect(getDecryptButton()).not.toBeBusy();
});

test('clipboard text that arrives after leaving the tab is ignored', async () => {
  const { clipboard } = await renderDecrypt();
  clipboard.text = HELLO_MESSAGE;
  const resumeRead = suspendMethod(clipboard, 'getText');
  await pressButton('Paste');
  await reopenTab();
  await resumeRead();
  expect(getField(INPUT_LABEL)).toHaveDisplayValue('');
});

test('the paste permission prompt does not cancel Paste', async () => {
  const { clipboard } = await renderDecrypt();
  clipboard.text = HELLO_MESSAGE;
  const resumeRead = suspendMethod(clipboard, 'getText');
  await pressButton('Paste');
  await changeAppState('inactive');
  await changeAppState('active');
  await resumeRead();
  expect(getField(INPUT_LABEL)).toHaveDisplayValue(HELLO_MESSAGE);
});

test('a remaining key is selected when the selected one is deleted', async () => {
  await renderDecrypt();
  await chooseOtherKey();
  await openList('Keys');
  await deleteRow('K2');
  await openTab('Decrypt');
  expect(getButton('Key: K1')).toBeOnTheScreen();
});

test('the key selected for Decrypt is not selected on Compose', async () => {
  await renderDecrypt();
  await chooseOtherKey();
  await openTab('Compose');
  expect(getButton('Key: None')).toBeOnTheScreen();
});

test('decrypting writes nothing to storage or the clipboard', async () => {
  const { storage, clipboard } = await renderDecrypt();
  const initialEntries = new Map(storage.entries);
  await decryptText(HELLO_MESSAGE);
  expect(screen.getByText('hello')).toBeOnTheScreen();
  expect(storage.entries).toEqual(initialEntries);
  expect(clipboard.text).toBe('');
});

test('opening the key editor from the key sheet keeps the pasted text', async () => {
  await renderDecrypt();
  await typeText(INPUT_LABEL, HELLO_MESSAGE);
  for (const name of ['Key: K1', 'Add key', 'Back', 'Close']) {
    await pressButton(name);
  }
  expect(getField(INPUT_LABEL)).toHaveDisplayValue(HELLO_MESSAGE);
});
