import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  changeAppState,
  dictateText,
  getButton,
  pressButton,
  pressElement,
  queryButton,
  typeText,
} from '../userActions';
import {
  emitError,
  emitFinal,
  emitPartial,
  getMessageText,
  renderSelectedWord,
  SHEET_DISMISSALS,
} from './composeActions';

test('"meet at nine" becomes "meet at five" in four taps', async () => {
  const { speech } = await renderApp();
  await dictateText(speech, 'meet at nine');
  await pressButton('Fix words');
  await pressButton('nine');
  await pressButton('Say it again');
  await emitFinal(speech, 'five');
  await pressButton('Close');
  expect(getMessageText()).toBe('meet at five');
  expect(getButton('Send')).toBeEnabled();
});

test('the punctuation around the selection stays', async () => {
  const { speech } = await renderSelectedWord('at (nine), ok?', '(nine),');
  await dictateText(speech, 'five.', getButton('Say it again'));
  expect(getMessageText()).toBe('at (five), ok?');
});

test('an extended selection is replaced as a whole', async () => {
  const { speech } = await renderSelectedWord('meet at nine then', 'at');
  await pressButton('Select more');
  await dictateText(speech, 'tomorrow', getButton('Say it again'));
  expect(getMessageText()).toBe('meet tomorrow then');
});

test('a second attempt replaces the words of the first', async () => {
  const { speech } = await renderSelectedWord('meet at nine then', 'nine');
  await dictateText(speech, 'fine dirty', getButton('Say it again'));
  await dictateText(speech, 'five thirty', getButton('Say it again'));
  expect(getMessageText()).toBe('meet at five thirty then');
});

test('replacements apply to the new words', async () => {
  const { speech } = await renderSelectedWord('meet at nine', 'nine', {
    rules: [{ spoken: 'five', replacement: '17:00' }],
  });
  await dictateText(speech, 'five', getButton('Say it again'));
  expect(getMessageText()).toBe('meet at 17:00');
});

test('the interim text appears while the old words stay', async () => {
  const { speech } = await renderSelectedWord('meet at nine', 'nine');
  await pressButton('Say it again');
  await emitPartial(speech, 'fine');
  expect(screen.getByText('fine')).toBeVisible();
  expect(getButton('nine')).toBeSelected();
});

test('a tap on another word while listening does not move the target', async () => {
  const { speech } = await renderSelectedWord('meet at nine', 'nine');
  await pressButton('Say it again');
  await pressButton('meet');
  await emitFinal(speech, 'five');
  expect(getMessageText()).toBe('meet at five');
});

test('Try again is not offered after Undo removed the selection', async () => {
  const { speech } = await renderApp();
  await dictateText(speech, 'meet at nine');
  // This typing burst has no net effect, so undoing it changes no text.
  await typeText('Message', 'meet at ninex');
  await typeText('Message', 'meet at nine');
  await pressButton('Fix words');
  await pressButton('nine');
  await pressButton('Say it again');
  await emitError(speech, 'no-speech');
  await pressElement(screen.getAllByRole('button', { name: 'Undo' }).at(-1));
  expect(queryButton('Try again')).not.toBeOnTheScreen();
});

describe('the old words stay', () => {
  async function renderInterimResult() {
    const services = await renderSelectedWord('meet at nine', 'nine');
    await pressButton('Say it again');
    await emitPartial(services.speech, 'fi');
    return services;
  }

  test.each([
    ['no-speech', "Didn't catch that"],
    ['recognition-failed', 'Dictation did not work'],
  ])('after %s', async (code, title) => {
    const { speech } = await renderInterimResult();
    await emitError(speech, code);
    expect(screen.getByText(title)).toBeVisible();
    expect(getMessageText()).toBe('meet at nine');
  });

  test('selected, so that Try again replaces them', async () => {
    const { speech } = await renderInterimResult();
    await emitError(speech, 'no-speech');
    await dictateText(speech, 'five', getButton('Try again'));
    expect(getMessageText()).toBe('meet at five');
  });

  test('when the app goes to the background', async () => {
    const { speech } = await renderInterimResult();
    await changeAppState('background');
    expect(speech.isListening).toBe(false);
    expect(getMessageText()).toBe('meet at nine');
  });

  test.each(SHEET_DISMISSALS)(
    'and the microphone is released when %s closes the sheet',
    async (_, closeSheet) => {
      const { speech } = await renderInterimResult();
      await closeSheet();
      expect(queryButton('Say it again')).toBeNull();
      expect(speech.isListening).toBe(false);
      expect(getMessageText()).toBe('meet at nine');
    },
  );
});

describe('with Keep listening', () => {
  const settings = { keepListening: true };

  test('later results follow the first one', async () => {
    const { speech } = await renderSelectedWord('meet at nine, ok?', 'nine,', {
      settings,
    });
    await dictateText(speech, 'five', getButton('Say it again'));
    await emitFinal(speech, 'thirty');
    expect(getMessageText()).toBe('meet at five thirty, ok?');
  });

  test('a result follows one that an empty replacement removed', async () => {
    const { speech } = await renderSelectedWord('meet at nine then', 'nine', {
      settings,
      rules: [{ spoken: 'um', replacement: '' }],
    });
    await dictateText(speech, 'um', getButton('Say it again'));
    await emitFinal(speech, 'five');
    expect(getMessageText()).toBe('meet at five then');
  });
});
