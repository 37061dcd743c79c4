import { act, fireEvent, screen } from '@testing-library/react-native';
import { FINAL_RESULT_TIMEOUT_MS } from '../fakes/speechService';
import { advanceTime, renderApp } from '../renderApp';
import {
  dictateText,
  getButton,
  pressButton,
  pressTwice,
  typeText,
} from '../userActions';
import {
  emitFinal,
  emitPartial,
  getMessageText,
  queryEnabledSendButtons,
  renderDraft,
  selectRange,
} from './composeActions';

const BANANA_RULE = { spoken: 'banana', replacement: 'meeting at 5' };

describe('results', () => {
  test('each interim result replaces the previous one', async () => {
    const { speech } = await renderApp();
    await pressButton('Start dictation');
    await emitPartial(speech, 'sea');
    expect(screen.getByText('sea')).toBeVisible();
    await emitPartial(speech, 'see you');
    expect(screen.getByText('see you')).toBeVisible();
    expect(screen.queryByText(/sea/)).toBeNull();
  });

  test('the final result replaces the interim text and ends listening', async () => {
    const { speech } = await renderApp();
    await pressButton('Start dictation');
    await emitPartial(speech, 'sea ewe');
    await emitFinal(speech, 'See you');
    expect(getMessageText()).toBe('See you');
    expect(getButton('Start dictation')).toBeEnabled();
    expect(speech.startedLocales).toEqual(['en-US']);
  });

  test('a second dictation is appended as a new sentence', async () => {
    const { speech } = await renderApp();
    await dictateText(speech, 'I am late.');
    await dictateText(speech, 'start without me');
    expect(getMessageText()).toBe('I am late. Start without me');
  });

  test('consecutive dictations continue at the cursor', async () => {
    const { speech } = await renderDraft('meet at nine');
    selectRange(4);
    await dictateText(speech, 'Ana');
    await dictateText(speech, 'And Rui.');
    expect(getMessageText()).toBe('meet Ana and Rui at nine');
  });

  test('a dictation replaces the selected range', async () => {
    const { speech } = await renderDraft('meet at nine today');
    selectRange(8, 12);
    await dictateText(speech, 'five');
    expect(getMessageText()).toBe('meet at five today');
  });

  test('text typed while listening is kept', async () => {
    const { speech } = await renderApp();
    await pressButton('Start dictation');
    await emitPartial(speech, 'see');
    await typeText('Message', 'Ana,');
    await emitFinal(speech, 'see you');
    expect(getMessageText()).toBe('Ana, see you');
  });

  test('a masked word is sent without opening Fill-in', async () => {
    const { speech, messenger } = await renderApp();
    await dictateText(speech, 'oh d*** it');
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual(['oh d∗∗∗ it']);
  });
});

describe('replacements', () => {
  test('only the applied rules are listed', async () => {
    const { speech } = await renderApp({
      rules: [BANANA_RULE, { spoken: 'apple', replacement: 'lunch' }],
    });
    await dictateText(speech, 'banana today');
    expect(screen.getByText(/^Replaced: banana.*meeting at 5$/)).toBeVisible();
    expect(screen.queryByText(/lunch/)).toBeNull();
  });

  test('the list disappears with the next dictation', async () => {
    const { speech } = await renderApp({ rules: [BANANA_RULE] });
    await dictateText(speech, 'banana');
    await dictateText(speech, 'today');
    expect(screen.queryByText(/^Replaced:/)).toBeNull();
  });

  test('interim text is not replaced', async () => {
    const { speech } = await renderApp({ rules: [BANANA_RULE] });
    await pressButton('Start dictation');
    await emitPartial(speech, 'banana today');
    expect(screen.getByText('banana today')).toBeVisible();
  });

  test('typed text is not replaced, even by a later dictation', async () => {
    const { speech } = await renderDraft('banana or', { rules: [BANANA_RULE] });
    await dictateText(speech, 'banana');
    expect(getMessageText()).toBe('banana or meeting at 5');
  });
});

describe('stopping', () => {
  test('waits for the final result', async () => {
    const { speech } = await renderApp();
    await pressButton('Start dictation');
    await emitPartial(speech, 'see');
    await pressButton('Stop dictation');
    await emitFinal(speech, 'see you');
    expect(getMessageText()).toBe('see you');
  });

  test('commits the interim text when no final result arrives', async () => {
    const { speech } = await renderApp({ rules: [BANANA_RULE] });
    await pressButton('Start dictation');
    await emitPartial(speech, 'banana today');
    await pressButton('Stop dictation');
    await advanceTime(FINAL_RESULT_TIMEOUT_MS);
    expect(getMessageText()).toBe('meeting at 5 today');
    expect(screen.queryByText("Didn't catch that")).toBeNull();
  });

  test('is required before sending', async () => {
    const { speech } = await renderDraft('hello');
    await pressButton('Start dictation');
    expect(queryEnabledSendButtons()).toHaveLength(0);
    await emitFinal(speech, 'there');
    expect(queryEnabledSendButtons()).toHaveLength(4);
  });
});

describe('a double tap', () => {
  test('starts the recognizer once and does not stop it', async () => {
    const { speech } = await renderApp();
    await pressTwice(getButton('Start dictation'));
    await advanceTime(FINAL_RESULT_TIMEOUT_MS);
    expect(speech.startedLocales).toHaveLength(1);
    expect(speech.isListening).toBe(true);
  });

  test('on stop does not restart when the final result arrives in between', async () => {
    const { speech } = await renderApp();
    await pressButton('Start dictation');
    fireEvent.press(getButton('Stop dictation'));
    await advanceTime(150);
    act(() => speech.emitFinal('see you'));
    await pressButton('Start dictation');
    expect(speech.isListening).toBe(false);
  });
});
