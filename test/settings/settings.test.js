import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../../src/theme/palettes';
import { WRITE_FAILURE_TEXT } from '../records/recordActions';
import { renderApp, restartApp } from '../renderApp';
import {
  getButton,
  openTab,
  pressAndroidBack,
  pressButton,
  pressRadio,
  pressSwitch,
  pressTwice,
  queryHeading,
} from '../userActions';

const LOCATION_SWITCH = /^Location sharing/;
const KEEP_LISTENING_SWITCH = /^Keep listening/;

const getSwitch = name => screen.getByRole('switch', { name });

async function renderSettings(data) {
  const services = await renderApp(data);
  await openTab('Settings');
  return services;
}

async function reopenSettings(services) {
  await restartApp(services);
  await openTab('Settings');
}

async function chooseOption(settingTitle, optionTitle) {
  await pressButton(new RegExp(`^${settingTitle}`));
  await pressRadio(optionTitle);
}

test.each([
  ['Location sharing', LOCATION_SWITCH],
  ['Keep listening', KEEP_LISTENING_SWITCH],
])('%s starts off and keeps a change after a restart', async (_, name) => {
  const services = await renderSettings();
  expect(getSwitch(name)).not.toBeChecked();
  await pressSwitch(name);
  await reopenSettings(services);
  expect(getSwitch(name)).toBeChecked();
});

test.each([
  ['Default ending', 'Ellipsis'],
  ['Appearance', 'Dark'],
])('%s keeps its choice after a restart', async (settingTitle, optionTitle) => {
  const services = await renderSettings();
  await chooseOption(settingTitle, optionTitle);
  await reopenSettings(services);
  await pressButton(`${settingTitle}, ${optionTitle}`);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    optionTitle,
  );
});

test('two settings changed in one frame are both stored', async () => {
  const services = await renderSettings();
  fireEvent.press(getSwitch(LOCATION_SWITCH));
  await pressSwitch(KEEP_LISTENING_SWITCH);
  await reopenSettings(services);
  expect(getSwitch(LOCATION_SWITCH)).toBeChecked();
  expect(getSwitch(KEEP_LISTENING_SWITCH)).toBeChecked();
});

test('a double tap on a switch acts once', async () => {
  await renderSettings({ settings: { locationEnabled: true } });
  await pressTwice(getSwitch(LOCATION_SWITCH));
  expect(getSwitch(LOCATION_SWITCH)).not.toBeChecked();
});

test('Android back closes a sheet of options without a change', async () => {
  await renderSettings();
  await pressButton('Default ending, None');
  await pressAndroidBack();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
  expect(getButton('Default ending, None')).toBeOnTheScreen();
});

describe('a failed write shows the error and keeps', () => {
  test('the state of a switch', async () => {
    const { storage } = await renderSettings();
    storage.failsWrites = true;
    await pressSwitch(LOCATION_SWITCH);
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(getSwitch(LOCATION_SWITCH)).not.toBeChecked();
  });

  test('the chosen option', async () => {
    const { storage } = await renderSettings();
    storage.failsWrites = true;
    await chooseOption('Appearance', 'Dark');
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(getButton('Appearance, Same as phone')).toBeOnTheScreen();
  });
});

test('the default ending selects the main send button', async () => {
  await renderSettings();
  await chooseOption('Default ending', 'Question mark');
  await openTab('Compose');
  expect(getButton('Send as question')).toHaveTextContent('Send ?');
  expect(getButton('Send')).not.toHaveTextContent(/Send/);
});

describe('appearance', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  test.each([
    ['Dark', 'light', 'dark', 'dark'],
    ['Light', 'dark', 'light', 'light'],
    ['Same as phone', 'dark', 'dark', 'system'],
  ])(
    '%s on a %s phone uses the %s palette',
    async (optionTitle, systemScheme, paletteName, nativeScheme) => {
      useColorScheme.mockReturnValue(systemScheme);
      const { device } = await renderSettings({
        settings: { appearance: paletteName === 'dark' ? 'light' : 'dark' },
      });
      await chooseOption('Appearance', optionTitle);
      expect(queryHeading('Settings')).toHaveStyle({
        color: PALETTES[paletteName].onSurface,
      });
      expect(device.colorScheme).toBe(nativeScheme);
    },
  );
});

test('the rows count the stored replacements and keys', async () => {
  await renderSettings({
    rules: ['a', 'b'].map(spoken => ({ spoken, replacement: '' })),
    keys: [{ label: 'K1', passphrase: 'correct horse' }],
  });
  expect(getButton('Replacements, 2 rules')).toBeOnTheScreen();
  expect(getButton('Keys, 1 key')).toBeOnTheScreen();
});

test.each([
  ['the app has no link to WhatsApp', /no link to WhatsApp or its maker/],
  ['a speech service can receive audio', /speech service.*receives the audio/],
])('About says that %s', async (_, text) => {
  await renderSettings();
  await pressButton('About and privacy');
  expect(screen.getByText(text)).toBeOnTheScreen();
});
