import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import { deleteRow, getRowNames, openList } from '../records/recordActions';
import { launchApp } from '../renderApp';
import { getButton, openTab, pressSwitch } from '../userActions';

const TRUNCATED_JSON = '{"id":"corrupt","crea';
const UNREADABLE_TITLE = '1 saved item cannot be read';
const STORED_DATA = {
  phrases: [{ body: 'Intact' }],
  rules: [{ spoken: 'Intact', replacement: '' }],
  keys: [{ label: 'Intact', passphrase: 'correct horse' }],
};

function launchWithEntry(storageKey, json, data) {
  const services = createFakeServices(data);
  services.storage.entries.set(storageKey, json);
  return launchApp(services);
}

describe.each([
  ['phrase', 'Phrases'],
  ['replacement', 'Replacements'],
  ['key', 'Keys'],
])('a corrupt %s', (recordType, listName) => {
  const storageKey = `${recordType}:corrupt`;

  test('is skipped and reported', async () => {
    await launchWithEntry(storageKey, TRUNCATED_JSON, STORED_DATA);
    await openList(listName);
    expect(getRowNames()).toEqual(['Intact']);
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test('stays stored and reported when the last row is deleted', async () => {
    const { storage } = await launchWithEntry(
      storageKey,
      TRUNCATED_JSON,
      STORED_DATA,
    );
    await openList(listName);
    await deleteRow('Intact');
    expect(storage.entries.get(storageKey)).toBe(TRUNCATED_JSON);
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
    expect(getButton(/^Add /)).toBeEnabled();
  });
});

test('a corrupt key keeps its keychain entry', async () => {
  const { secrets } = await launchWithEntry(
    'key:key-0',
    TRUNCATED_JSON,
    STORED_DATA,
  );
  expect(secrets.entries.get('key-0')).toBe('correct horse');
});

describe('corrupt settings', () => {
  test('are reported at launch and left in storage', async () => {
    const { storage } = await launchWithEntry('settings', TRUNCATED_JSON);
    expect(screen.getByText('Your saved data did not open')).toBeOnTheScreen();
    expect(storage.entries.get('settings')).toBe(TRUNCATED_JSON);
  });

  test('do not hide the records', async () => {
    await launchWithEntry('settings', TRUNCATED_JSON, STORED_DATA);
    await openList('Replacements');
    expect(getRowNames()).toEqual(['Intact']);
  });

  test('with one invalid value lose no valid value on a change', async () => {
    const { storage } = await launchWithEntry(
      'settings',
      '{"recognitionLocale":"pt-BR","appearance":"sepia"}',
    );
    await openTab('Settings');
    await pressSwitch(/^Location sharing/);
    expect(JSON.parse(storage.entries.get('settings'))).toMatchObject({
      recognitionLocale: 'pt-BR',
      locationEnabled: true,
    });
  });
});
