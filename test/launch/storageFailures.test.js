import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import { getRowNames, openList } from '../records/recordActions';
import { launchApp } from '../renderApp';
import {
  dictateText,
  getButton,
  getField,
  getMessageInput,
  openTab,
  pressButton,
  pressSwitch,
  queryButton,
  typeText,
} from '../userActions';

const READ_FAILURE_TITLE = 'Your saved data did not open';
const STORED_DATA = {
  phrases: [{ body: 'Running late' }],
  rules: [{ spoken: 'banana', replacement: 'meeting at 5' }],
  keys: [{ label: 'K1', passphrase: 'correct horse' }],
  settings: { defaultEnding: 'question', appearance: 'dark' },
};

function launchWithFailingReads() {
  const services = createFakeServices(STORED_DATA);
  services.storage.failsReads = true;
  return launchApp(services);
}

function launchWithNewerSchema() {
  const services = createFakeServices(STORED_DATA);
  services.storage.entries.set('schemaVersion', '2');
  return launchApp(services);
}

test.each([
  ['a failed read', launchWithFailingReads],
  ['a newer schema version', launchWithNewerSchema],
])('typing, dictating and sending work despite %s', async (_, startApp) => {
  const { speech, messenger } = await startApp();
  await typeText('Message', 'see you');
  await dictateText(speech, 'tomorrow');
  await pressButton('Send');
  expect(messenger.sentTexts).toEqual(['see you tomorrow']);
});

describe('after a failed read', () => {
  test('Retry on Compose loads the settings and replacements', async () => {
    const { storage, speech } = await launchWithFailingReads();
    expect(screen.getByText(READ_FAILURE_TITLE)).toBeOnTheScreen();
    await typeText('Message', 'today');
    storage.failsReads = false;
    await pressButton('Retry');
    await dictateText(speech, 'banana');
    expect(screen.queryByText(READ_FAILURE_TITLE)).toBeNull();
    expect(getMessageInput()).toHaveDisplayValue('today meeting at 5');
    expect(getButton('Send as question')).toHaveTextContent('Send ?');
  });

  test('a failed Retry keeps the error', async () => {
    await launchWithFailingReads();
    await pressButton('Retry');
    expect(getButton('Retry')).toBeEnabled();
  });

  test.each([
    ['Phrases', 'Running late'],
    ['Replacements', 'banana'],
    ['Keys', 'K1'],
  ])('%s offers Retry instead of an empty list', async (listName, rowName) => {
    const { storage } = await launchWithFailingReads();
    await openList(listName);
    expect(screen.getByText(READ_FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/^No .* yet$/)).toBeNull();
    storage.failsReads = false;
    await pressButton('Retry');
    expect(getRowNames()).toEqual([rowName]);
  });

  test('Decrypt offers Retry instead of Add key', async () => {
    const { storage } = await launchWithFailingReads();
    await openTab('Decrypt');
    expect(queryButton('Add key')).toBeNull();
    storage.failsReads = false;
    await pressButton('Retry');
    expect(getButton('Key: K1')).toBeOnTheScreen();
  });

  test('Settings offers Retry instead of only the defaults', async () => {
    const { storage } = await launchWithFailingReads();
    await openTab('Settings');
    expect(queryButton('Retry')).toBeOnTheScreen();
    storage.failsReads = false;
    await pressButton('Retry');
    expect(getButton('Appearance, Dark')).toBeOnTheScreen();
  });

  test('Settings does not count zero rules or keys', async () => {
    await launchWithFailingReads();
    await openTab('Settings');
    expect(screen.queryAllByText(/^0 (rules|keys)$/)).toHaveLength(0);
  });

  test('storage and the keychain are unchanged', async () => {
    const { storage, secrets } = await launchWithFailingReads();
    await openTab('Settings');
    await pressSwitch(/^Location sharing/);
    const initialServices = createFakeServices(STORED_DATA);
    expect(storage.entries).toEqual(initialServices.storage.entries);
    expect(secrets.entries).toEqual(initialServices.secrets.entries);
  });

  test('changing one setting keeps the other stored settings', async () => {
    const { storage } = await launchWithFailingReads();
    await openTab('Settings');
    storage.failsReads = false;
    await pressSwitch(/^Location sharing/);
    expect(JSON.parse(storage.entries.get('settings'))).toMatchObject({
      ...STORED_DATA.settings,
      locationEnabled: true,
    });
  });
});

describe('storage with a newer schema version', () => {
  function createInitialEntries() {
    const { entries } = createFakeServices(STORED_DATA).storage;
    return entries.set('schemaVersion', '2');
  }

  test('is not shown as empty', async () => {
    await launchWithNewerSchema();
    await openTab('Phrases');
    expect(screen.getByText(READ_FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('No saved phrases yet')).toBeNull();
  });

  test('is not changed by a setting', async () => {
    const { storage } = await launchWithNewerSchema();
    await openTab('Settings');
    await pressSwitch(/^Location sharing/);
    expect(storage.entries).toEqual(createInitialEntries());
  });

  test('is not changed by saving a phrase', async () => {
    const { storage } = await launchWithNewerSchema();
    await typeText('Message', 'On my way');
    await pressButton('Save');
    await pressButton('Save');
    expect(getField('Phrase')).toHaveDisplayValue('On my way');
    expect(storage.entries).toEqual(createInitialEntries());
  });
});
