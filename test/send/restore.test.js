import { getMessageText, renderDraft } from '../compose/composeActions';
import { renderApp, restartApp } from '../renderApp';
import {
  changeAppState,
  getButton,
  pressButton,
  queryButton,
  typeText,
} from '../userActions';
import {
  getPlaceholderValues,
  ORDER_TEMPLATE,
  renderLocationDraft,
  SAMPLE_MAP_LINK,
  typePlaceholderValues,
} from './sendActions';

test('nothing can be restored before the first handoff', async () => {
  await renderApp();
  expect(queryButton('Restore last message')).toBeNull();
});

test('restoring returns the text without its ending and sends nothing', async () => {
  const { messenger } = await renderDraft('are you coming.');
  await pressButton('Send as question');
  await pressButton('Restore last message');
  expect(getMessageText()).toBe('are you coming.');
  expect(messenger.sentTexts).toHaveLength(1);
});

test('restoring returns the placeholders and their values', async () => {
  await renderDraft(ORDER_TEMPLATE);
  await pressButton('Send');
  await typePlaceholderValues('Ana', '42');
  await pressButton('Continue');
  await pressButton('Restore last message');
  expect(getMessageText()).toBe(ORDER_TEMPLATE);
  await pressButton('Send');
  expect(getPlaceholderValues()).toEqual(['Ana', '42']);
});

test('restoring leaves the location off', async () => {
  const { messenger } = await renderLocationDraft('hello');
  await pressButton('Send');
  await pressButton('Send with location');
  await pressButton('Restore last message');
  await pressButton('Send');
  expect(messenger.sentTexts).toEqual([`hello\n${SAMPLE_MAP_LINK}`, 'hello']);
});

test('restoring is not offered over a new text', async () => {
  await renderDraft('hello');
  await pressButton('Send');
  await typeText('Message', 'next');
  expect(queryButton('Restore last message')).toBeNull();
});

test('the last message survives a visit to the messenger, but not a restart', async () => {
  const services = await renderDraft('hello');
  await pressButton('Send');
  await changeAppState('background');
  await changeAppState('active');
  expect(getButton('Restore last message')).toBeEnabled();
  await restartApp(services);
  expect(queryButton('Restore last message')).toBeNull();
});
