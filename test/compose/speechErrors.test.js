import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  dictateText,
  getButton,
  pressButton,
  pressRadio,
  queryButton,
  typeText,
} from '../userActions';
import {
  emitError,
  emitPartial,
  getMessageText,
  renderDraft,
  selectRange,
} from './composeActions';

async function renderSpeechError(code) {
  const services = await renderDraft('hello');
  await pressButton('Start dictation');
  await emitError(services.speech, code);
  return services;
}

describe.each([
  ['no-speech', "Didn't catch that"],
  ['language-unavailable', /another language, or type/],
  ['permission-denied', /needs it to turn your voice into text/],
  ['recognition-failed', 'Dictation did not work'],
])('%s', (code, explanation) => {
  test('is explained and keeps the draft', async () => {
    await renderSpeechError(code);
    expect(screen.getByText(explanation)).toBeVisible();
    expect(getMessageText()).toBe('hello');
  });

  test('leaves typing and sending available', async () => {
    const { messenger } = await renderSpeechError(code);
    await typeText('Message', 'hello Ana');
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual(['hello Ana']);
  });
});

test.each(['no-speech', 'recognition-failed'])(
  '%s offers to try again',
  async code => {
    const { speech } = await renderSpeechError(code);
    await dictateText(speech, 'Ana', getButton('Try again'));
    expect(getMessageText()).toBe('hello Ana');
    expect(queryButton('Try again')).toBeNull();
  },
);

test('language-unavailable offers another language', async () => {
  const { speech } = await renderSpeechError('language-unavailable');
  await pressButton('Choose another language');
  await pressRadio(/^Deutsch/);
  await pressButton('Start dictation');
  expect(speech.startedLocales).toEqual(['en-US', 'de-DE']);
});

test('permission-denied offers the system settings', async () => {
  const { device } = await renderSpeechError('permission-denied');
  await pressButton('Open settings');
  expect(device.openSettingsCount).toBe(1);
});

test('permission-denied says that the speech service may receive audio', async () => {
  await renderSpeechError('permission-denied');
  expect(
    screen.getByText(/speech service may receive the audio/),
  ).toBeVisible();
});

test.each([
  ['Dismiss', () => pressButton('Dismiss')],
  ['typing', () => typeText('Message', 'hello Ana')],
])('%s removes the error', async (_, performAction) => {
  await renderSpeechError('no-speech');
  await performAction();
  expect(screen.queryByText("Didn't catch that")).toBeNull();
});

test('an error commits the interim text', async () => {
  const { speech } = await renderApp();
  await pressButton('Start dictation');
  await emitPartial(speech, 'see you');
  await emitError(speech, 'recognition-failed');
  expect(getMessageText()).toBe('see you');
});

test('a blank final result keeps the selected range', async () => {
  const { speech } = await renderDraft('hello');
  selectRange(0, 5);
  await dictateText(speech, ' ');
  expect(getMessageText()).toBe('hello');
  expect(screen.getByText("Didn't catch that")).toBeVisible();
});
