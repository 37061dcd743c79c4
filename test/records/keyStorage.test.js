import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import { launchApp, renderApp, restartApp } from '../renderApp';
import { pressButton, queryHeading, typeText } from '../userActions';
import {
  FAMILY_KEY,
  NEW_PASSPHRASE,
  enterNewKey,
  enterPassphrase,
  getPassphrases,
  renderKeys,
} from './keyActions';
import {
  WRITE_FAILURE_TEXT,
  deleteRow,
  getRowNames,
  openList,
} from './recordActions';

function copyStoredData({ storage, secrets }) {
  return {
    storage: Object.fromEntries(storage.entries),
    secrets: Object.fromEntries(secrets.entries),
  };
}

async function changeKey({ label = FAMILY_KEY.label } = {}) {
  await pressButton(FAMILY_KEY.label);
  await typeText('Label', label);
  await enterPassphrase(NEW_PASSPHRASE);
  await pressButton('Save');
  await pressButton('Change');
}

test('a passphrase is stored in the keychain only, under the key id', async () => {
  const { storage, secrets } = await renderKeys();
  await enterNewKey({ label: 'Work' });
  await pressButton('Save');
  const [id, passphrase] = [...secrets.entries].at(-1);
  expect(passphrase).toBe(NEW_PASSPHRASE);
  expect(JSON.parse(storage.entries.get(`key:${id}`)).label).toBe('Work');
  expect([...storage.entries].join()).not.toContain(NEW_PASSPHRASE);
});

test('deleting a key removes only its keychain entry', async () => {
  const { secrets } = await renderApp({
    keys: [FAMILY_KEY, { label: 'Work', passphrase: NEW_PASSPHRASE }],
  });
  await openList('Keys');
  await deleteRow(FAMILY_KEY.label);
  expect(getPassphrases(secrets)).toEqual([NEW_PASSPHRASE]);
});

test('a key without a keychain entry accepts a passphrase again', async () => {
  const { secrets } = await renderKeys();
  secrets.entries.clear();
  await changeKey();
  expect(secrets.entries.get('key-0')).toBe(NEW_PASSPHRASE);
});

describe.each(['storage', 'secrets'])('when %s refuses writes', serviceName => {
  test.each([
    ['creating a key', () => enterNewKey().then(() => pressButton('Save'))],
    ['changing a label and passphrase', () => changeKey({ label: 'Home' })],
    ['deleting a key', () => deleteRow(FAMILY_KEY.label)],
  ])('%s shows the error and changes nothing', async (_, attemptWrite) => {
    const services = await renderKeys();
    const initialData = copyStoredData(services);
    services[serviceName].failsWrites = true;
    await attemptWrite();
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(copyStoredData(services)).toEqual(initialData);
  });
});

test('a passphrase that a failed overwrite deleted is restored', async () => {
  const { secrets } = await renderKeys();
  jest.spyOn(secrets, 'setPassphrase').mockImplementationOnce(async keyId => {
    secrets.entries.delete(keyId);
    throw new Error('SecItemAdd failed');
  });
  await changeKey();
  expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  expect(getPassphrases(secrets)).toEqual([FAMILY_KEY.passphrase]);
});

describe('the cleanup of orphaned keychain entries', () => {
  test('runs on the first launch', async () => {
    const services = createFakeServices();
    services.secrets.entries.set('uninstalled-key', 'old passphrase');
    await launchApp(services);
    expect(getPassphrases(services.secrets)).toEqual([]);
  });

  test('does not run on a later launch', async () => {
    const services = await renderApp();
    services.secrets.entries.set('unlisted-key', 'old passphrase');
    await restartApp(services);
    expect(getPassphrases(services.secrets)).toEqual(['old passphrase']);
  });

  test('keeps a key that was created during the first launch', async () => {
    const services = await renderApp();
    await openList('Keys');
    await enterNewKey({ label: 'Work' });
    await pressButton('Save');
    await restartApp(services);
    await openList('Keys');
    expect(getRowNames()).toEqual(['Work']);
    expect(getPassphrases(services.secrets)).toEqual([NEW_PASSPHRASE]);
  });

  test('does not block the first launch when it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createFakeServices();
    services.secrets.failsReads = true;
    await launchApp(services);
    await openList('Keys');
    expect(queryHeading('No keys yet')).toBeOnTheScreen();
  });
});
