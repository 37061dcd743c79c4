import { screen } from '@testing-library/react-native';
import { getMessageText, renderDraft } from '../compose/composeActions';
import {
  MATCHING_KEY,
  OTHER_KEY,
  pressDecrypt,
} from '../decrypt/decryptActions';
import { enterNewKey } from '../records/keyActions';
import { deleteRow, openList } from '../records/recordActions';
import { renderApp, restartApp } from '../renderApp';
import {
  getPlaceholderValues,
  SAMPLE_MAP_LINK,
  selectKey,
  sendEncrypted,
} from '../send/sendActions';
import {
  dictateText,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  typeText,
} from '../userActions';

async function createPhrase(body) {
  await openList('Phrases');
  await pressButton('Add phrase');
  await typeText('Phrase', body);
  await pressButton('Save');
}

async function createReplacement(spoken, replacement) {
  await openList('Replacements');
  await pressButton('Add replacement');
  await typeText('When you say', spoken);
  await typeText('Write this instead', replacement);
  expect(screen.getByRole('switch', { name: /^Whole word/ })).toBeChecked();
  await pressButton('Save');
}

async function createKeys(...keys) {
  await openList('Keys');
  for (const key of keys) {
    await enterNewKey(key);
    await pressButton('Save');
  }
}

async function enableLocationSharing() {
  await openTab('Settings');
  await pressSwitch(/^Location sharing/);
  await openTab('Compose');
}

async function requestSendWithLocation(text) {
  await typeText('Message', text);
  await pressSwitch('Location');
  await pressButton('Send');
}

async function sendWithKey(text, keyLabel) {
  await openTab('Compose');
  await selectKey(keyLabel);
  await typeText('Message', text);
  await sendEncrypted();
}

test('1: a fresh install shows the empty phrase list', async () => {
  await renderApp();
  await openTab('Phrases');
  expect(screen.getByText('No saved phrases yet')).toBeOnTheScreen();
  expect(getButton('Add phrase')).toBeEnabled();
});

test('2: Spanish dictation is editable in an English interface', async () => {
  const { speech } = await renderApp();
  await openTab('Settings');
  await pressButton(/^Speech language/);
  await pressRadio(/^Español.*Spain/);
  await openTab('Compose');
  await dictateText(speech, '¿Vienes mañana?');
  expect(speech.startedLocales).toEqual(['es-ES']);
  expect(getMessageText()).toBe('¿Vienes mañana?');

  await typeText('Message', '¿Vienes hoy?');
  expect(getMessageText()).toBe('¿Vienes hoy?');
  expect(getButton('Send')).toHaveTextContent('Send');
});

test('3: the question button replaces the final period', async () => {
  const { messenger } = await renderDraft('are you coming.');
  await pressButton('Send as question');
  expect(messenger.sentTexts).toEqual(['are you coming?']);
});

test('4: a replacement changes the dictated text', async () => {
  const { speech } = await renderApp();
  await createReplacement('banana', 'meeting at 5');
  await openTab('Compose');
  await dictateText(speech, 'banana today');
  expect(getMessageText()).toBe('meeting at 5 today');
});

test('5: a saved phrase goes out with its placeholders filled', async () => {
  const { messenger } = await renderApp();
  await createPhrase('Hi **, your order ** is ready');
  await pressButton(/^Hi blank/);
  await pressButton('Send');
  expect(getPlaceholderValues()).toEqual(['', '']);
  await typeText(/^Blank 1/, 'Ana');
  expect(getButton('Continue')).toBeDisabled();
  await typeText(/^Blank 2/, '42');
  await pressButton('Continue');
  expect(messenger.sentTexts).toEqual(['Hi Ana, your order 42 is ready']);
});

test('6: no location chip is shown while location sharing is off', async () => {
  await renderApp();
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: /^Location/ })).not.toBeChecked();
  await openTab('Compose');
  expect(screen.queryByRole('switch', { name: /^Location/ })).toBeNull();
});

test('7: only Send with location appends the map link', async () => {
  const { messenger } = await renderApp();
  await enableLocationSharing();
  await requestSendWithLocation('I am here');
  await pressButton('Send with location');
  await requestSendWithLocation('On my way');
  await pressButton('Send without');
  expect(messenger.sentTexts).toEqual([
    `I am here\n${SAMPLE_MAP_LINK}`,
    'On my way',
  ]);
});

test('8: a denied location permission still allows sending without', async () => {
  const { location, device, messenger } = await renderApp();
  location.result = 'denied';
  await enableLocationSharing();
  await requestSendWithLocation('I am here');
  expect(screen.getByText('Location permission is off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(device.openSettingsCount).toBe(1);
  await pressButton('Send without');
  expect(messenger.sentTexts).toEqual(['I am here']);
});

test('9: a selected key encrypts the outgoing text', async () => {
  const { messenger } = await renderApp();
  await createKeys(MATCHING_KEY);
  await sendWithKey('hello', 'K1');
  expect(messenger.sentTexts).toEqual([expect.stringMatching(/^ENC1:/)]);
  expect(messenger.sentTexts[0]).not.toContain('hello');
});

test('10: the ciphertext decrypts with its key and no other', async () => {
  const { messenger, clipboard } = await renderApp();
  await createKeys(MATCHING_KEY, OTHER_KEY);
  await sendWithKey('hello', 'K1');
  clipboard.setText(messenger.sentTexts[0]);
  await openTab('Decrypt');
  await pressButton('Paste');

  await selectKey('K1');
  await pressDecrypt();
  expect(screen.getByText('hello')).toBeOnTheScreen();

  await selectKey('K2');
  await pressDecrypt();
  expect(screen.getByText('Wrong key or damaged message')).toBeOnTheScreen();
  expect(screen.queryByText('hello')).toBeNull();
});

test('11: an uninstalled messenger is reported and the draft is kept', async () => {
  const { messenger } = await renderDraft('hello');
  messenger.setInstalled(false);
  await pressButton('Send');
  expect(screen.getByText('The messenger app is required')).toBeOnTheScreen();
  expect(getMessageText()).toBe('hello');
});

test('12: deleted records and their keychain entry are gone after a restart', async () => {
  const rowNamesByList = {
    Replacements: 'banana',
    Phrases: 'On my way',
    Keys: 'K1',
  };
  const services = await renderApp();
  await createReplacement('banana', 'meeting at 5');
  await createPhrase('On my way');
  await createKeys(MATCHING_KEY);

  await restartApp(services);
  expect(services.secrets.entries.size).toBe(1);
  for (const [listName, rowName] of Object.entries(rowNamesByList)) {
    await openList(listName);
    await deleteRow(rowName);
  }
  expect(services.secrets.entries.size).toBe(0);

  await restartApp(services);
  for (const listName of Object.keys(rowNamesByList)) {
    await openList(listName);
    expect(screen.getByText(/^No .* yet$/)).toBeOnTheScreen();
  }
});
