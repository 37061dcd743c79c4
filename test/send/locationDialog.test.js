import { screen } from '@testing-library/react-native';
import {
  getMessageText,
  PERMISSION_PROMPT_APP_STATE,
} from '../compose/composeActions';
import { SAMPLE_FIX } from '../fakes/locationService';
import { advanceTime } from '../renderApp';
import {
  changeAppState,
  getButton,
  pressAndroidBack,
  pressButton,
  pressTwice,
  queryButton,
} from '../userActions';
import { renderLocationDraft, SAMPLE_MAP_LINK } from './sendActions';

async function renderLocationDialog(result) {
  const services = await renderLocationDraft('hello');
  services.location.result = result;
  await pressButton('Send');
  return services;
}

async function resolveFix(location, requestIndex, fix = SAMPLE_FIX) {
  location.pendingResolvers[requestIndex](fix);
  await advanceTime();
}

describe.each([
  ['pending', 'Finding your location…'],
  ['fix', 'Share your location?'],
  ['denied', 'Location permission is off'],
  ['timeout', 'Your location was not found'],
  ['unavailable', 'Location is not available'],
])('with the result %s', (result, title) => {
  test('Send without adds no link', async () => {
    const { messenger } = await renderLocationDialog(result);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await pressButton('Send without');
    expect(messenger.sentTexts).toEqual(['hello']);
  });

  test('Cancel keeps the draft', async () => {
    const { messenger } = await renderLocationDialog(result);
    await pressButton('Cancel');
    expect(screen.queryByText(title)).toBeNull();
    expect(getMessageText()).toBe('hello');
    expect(messenger.sentTexts).toEqual([]);
  });
});

test('Android back cancels and leaves the chip on', async () => {
  const { messenger } = await renderLocationDialog('fix');
  await pressAndroidBack();
  expect(queryButton('Send without')).toBeNull();
  expect(screen.getByRole('switch', { name: 'Location' })).toBeChecked();
  expect(messenger.sentTexts).toEqual([]);
});

test('a fix is shown with its coordinates, accuracy and link', async () => {
  await renderLocationDialog('fix');
  expect(screen.getByText('38.722252, -9.139337')).toBeOnTheScreen();
  expect(screen.getByText(/12 m/)).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_MAP_LINK)).toBeOnTheScreen();
});

test('Send with location is disabled until the fix arrives', async () => {
  const { location } = await renderLocationDialog('pending');
  expect(getButton('Send with location')).toBeDisabled();
  await resolveFix(location, 0);
  expect(getButton('Send with location')).toBeEnabled();
});

test.each(['timeout', 'unavailable'])(
  'Retry after %s requests a new fix',
  async result => {
    const { location, messenger } = await renderLocationDialog(result);
    expect(queryButton('Send with location')).toBeNull();
    location.result = 'fix';
    await pressButton('Retry');
    await pressButton('Send with location');
    expect(messenger.sentTexts).toEqual([`hello\n${SAMPLE_MAP_LINK}`]);
  },
);

test('a denial can be retried after a visit to the system settings', async () => {
  const { location } = await renderLocationDialog('denied');
  await pressButton('Open settings');
  await changeAppState('background');
  location.result = 'fix';
  await changeAppState('active');
  await pressButton('Retry');
  expect(getButton('Send with location')).toBeEnabled();
});

test('the permission prompt does not cancel the request', async () => {
  const { location } = await renderLocationDialog('pending');
  await changeAppState(PERMISSION_PROMPT_APP_STATE);
  await changeAppState('active');
  await resolveFix(location, 0);
  expect(getButton('Send with location')).toBeEnabled();
});

describe('a double tap', () => {
  test('on Send with location hands off once', async () => {
    const { messenger } = await renderLocationDialog('fix');
    await pressTwice(getButton('Send with location'));
    expect(messenger.sentTexts).toHaveLength(1);
  });

  test('on Retry does not confirm the fix that arrives in between', async () => {
    const { location, messenger } = await renderLocationDialog('timeout');
    location.result = 'fix';
    await pressTwice(getButton('Retry'));
    expect(getButton('Send with location')).toBeEnabled();
    expect(messenger.sentTexts).toEqual([]);
  });
});

describe('a late fix', () => {
  test.each([
    ['Cancel', []],
    ['Send without', ['hello']],
  ])('does nothing after %s', async (name, expectedTexts) => {
    const { location, messenger } = await renderLocationDialog('pending');
    await pressButton(name);
    await resolveFix(location, 0);
    expect(queryButton('Send with location')).toBeNull();
    expect(messenger.sentTexts).toEqual(expectedTexts);
  });

  test('does not answer a later request', async () => {
    const { location, messenger } = await renderLocationDialog('pending');
    await pressButton('Cancel');
    await pressButton('Send');
    await resolveFix(location, 1);
    await resolveFix(location, 0, { ...SAMPLE_FIX, latitude: 1 });
    await pressButton('Send with location');
    expect(messenger.sentTexts).toEqual([`hello\n${SAMPLE_MAP_LINK}`]);
  });
});
