import { screen } from '@testing-library/react-native';
import { getMessageText, renderDraft } from '../compose/composeActions';
import {
  changeAppState,
  getButton,
  openTab,
  pressButton,
  pressSwitch,
} from '../userActions';
import {
  getPlaceholderValues,
  ORDER_TEMPLATE,
  renderLocationDraft,
  SAMPLE_MAP_LINK,
  typePlaceholderValues,
} from './sendActions';

function getLocationChip() {
  return screen.getByRole('switch', { name: 'Location' });
}

test('the chip is off at launch, and no fix is requested then', async () => {
  const { location, messenger } = await renderDraft('hello', {
    settings: { locationEnabled: true },
  });
  expect(getLocationChip()).not.toBeChecked();
  await pressButton('Send');
  expect(messenger.sentTexts).toEqual(['hello']);
  expect(location.requestCount).toBe(0);
});

test('the chip is off again after a handoff', async () => {
  await renderLocationDraft('hello');
  await pressButton('Send');
  await pressButton('Send with location');
  expect(getLocationChip()).not.toBeChecked();
});

test('a fix is first requested at send, with a timeout of 10 seconds', async () => {
  const { location } = await renderLocationDraft('hello');
  expect(location.requestCount).toBe(0);
  jest.spyOn(location, 'getFix');
  await pressButton('Send');
  expect(location.getFix).toHaveBeenCalledWith(10_000);
});

describe('turning the master toggle off', () => {
  test('prevents any request, although the chip was on', async () => {
    const { location, messenger } = await renderLocationDraft('hello');
    await openTab('Settings');
    await pressSwitch(/^Location sharing/);
    await openTab('Compose');
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual(['hello']);
    expect(location.requestCount).toBe(0);
  });

  test('and on again leaves the chip off', async () => {
    await renderLocationDraft('hello');
    await openTab('Settings');
    await pressSwitch(/^Location sharing/);
    await pressSwitch(/^Location sharing/);
    await openTab('Compose');
    expect(getLocationChip()).not.toBeChecked();
  });
});

test('Send without after a failed Send with location carries no link', async () => {
  const { messenger } = await renderLocationDraft('hello');
  await pressButton('Send');
  messenger.setInstalled(false);
  await pressButton('Send with location');
  messenger.setInstalled(true);
  await pressButton('Check again');
  await pressButton('Send');
  await pressButton('Send without');
  expect(messenger.sentTexts).toEqual(['hello']);
});

test('a cancelled fix is not reused', async () => {
  const { location } = await renderLocationDraft('hello');
  await pressButton('Send');
  await pressButton('Cancel');
  location.result = 'pending';
  await pressButton('Send');
  expect(getButton('Send with location')).toBeDisabled();
  expect(screen.queryByText(SAMPLE_MAP_LINK)).toBeNull();
});

test('cancelling the dialog keeps the placeholder values', async () => {
  await renderLocationDraft(ORDER_TEMPLATE);
  await pressButton('Send');
  await typePlaceholderValues('Ana', '42');
  await pressButton('Continue');
  await pressButton('Cancel');
  await pressButton('Send');
  expect(getPlaceholderValues()).toEqual(['Ana', '42']);
});

test('a link that exceeds the length limit blocks the handoff', async () => {
  const text = 'a'.repeat(4000 - SAMPLE_MAP_LINK.length);
  const { messenger } = await renderLocationDraft(text);
  await pressButton('Send');
  await pressButton('Send with location');
  expect(screen.getByText(/Remove 1 character\./)).toBeVisible();
  expect(messenger.sentTexts).toEqual([]);
  expect(getMessageText()).toBe(text);
});

test('an unconfirmed fix is discarded on return to the foreground', async () => {
  const { location } = await renderLocationDraft('hello');
  await pressButton('Send');
  location.result = 'pending';
  await changeAppState('background');
  await changeAppState('active');
  expect(location.requestCount).toBe(2);
  expect(getButton('Send with location')).toBeDisabled();
});
