import { screen } from '@testing-library/react-native';
import {
  emitPartial,
  getMessageText,
  renderDraft,
  SHEET_DISMISSALS,
} from '../compose/composeActions';
import {
  dictateText,
  getButton,
  pressButton,
  pressElement,
  pressTwice,
  queryButton,
  typeText,
} from '../userActions';
import {
  getPlaceholderValues,
  ORDER_TEMPLATE,
  typePlaceholderValues,
} from './sendActions';

async function renderFillIn(text = ORDER_TEMPLATE, data = {}) {
  const services = await renderDraft(text, data);
  await pressButton('Send');
  return services;
}

function getFieldMicrophone(index) {
  return screen
    .getAllByRole('button', { name: 'Start dictation' })
    .find(({ props }) =>
      props.accessibilityHint?.startsWith(`Blank ${index + 1}:`),
    );
}

test('each placeholder has a field named by its surrounding words', async () => {
  await renderFillIn();
  expect(screen.getByLabelText('Blank 1: Hi …, your order')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Blank 2: your order … is ready'),
  ).toBeOnTheScreen();
});

test('a whitespace-only value blocks Continue', async () => {
  await renderFillIn();
  await typePlaceholderValues('Ana', '  ');
  expect(getButton('Continue')).toBeDisabled();
});

test('typed values are inserted exactly and never scanned again', async () => {
  const { messenger } = await renderFillIn('[**] [**]', {
    rules: [{ spoken: 'banana', replacement: 'meeting' }],
  });
  await typePlaceholderValues(' ** $& ', 'banana.');
  await pressButton('Continue');
  expect(messenger.sentTexts).toEqual(['[ ** $& ] [banana.]']);
});

test('the ending is applied after filling', async () => {
  const { messenger } = await renderDraft('Are you **');
  await pressButton('Send as question');
  await typePlaceholderValues('home.');
  await pressButton('Continue');
  expect(messenger.sentTexts).toEqual(['Are you home?']);
});

test('a double tap on Continue hands off once', async () => {
  const { messenger } = await renderFillIn('Hi **');
  await typePlaceholderValues('Ana');
  await pressTwice(getButton('Continue'));
  expect(messenger.sentTexts).toEqual(['Hi Ana']);
});

test('the next message starts with empty values', async () => {
  await renderFillIn('Hi **');
  await typePlaceholderValues('Ana');
  await pressButton('Continue');
  await typeText('Message', 'Hi **');
  await pressButton('Send');
  expect(getPlaceholderValues()).toEqual(['']);
});

describe('dictated values', () => {
  test('lose their final period and have replacements applied', async () => {
    const { speech, messenger } = await renderFillIn(ORDER_TEMPLATE, {
      rules: [{ spoken: 'usual', replacement: '#42' }],
    });
    await dictateText(speech, 'Marta.', getFieldMicrophone(0));
    await dictateText(speech, 'Usual.', getFieldMicrophone(1));
    await pressButton('Continue');
    expect(messenger.sentTexts).toEqual(['Hi Marta, your order #42 is ready']);
  });

  test('reach only the field that started the dictation', async () => {
    const { speech } = await renderFillIn();
    await pressElement(getFieldMicrophone(0));
    await emitPartial(speech, 'Marta');
    await dictateText(speech, '42', getFieldMicrophone(1));
    expect(getPlaceholderValues()).toEqual(['Marta', '42']);
    expect(getMessageText()).toBe(ORDER_TEMPLATE);
  });

  test('block Continue while the microphone is open', async () => {
    await renderFillIn('Hi **');
    await typePlaceholderValues('Ana');
    await pressElement(getFieldMicrophone(0));
    expect(getButton('Continue')).toBeDisabled();
  });

  test('keep their interim text when the sheet closes', async () => {
    const { speech } = await renderFillIn('Hi **');
    await pressElement(getFieldMicrophone(0));
    await emitPartial(speech, 'Marta');
    await pressButton('Close');
    expect(speech.isListening).toBe(false);
    await pressButton('Send');
    expect(getPlaceholderValues()).toEqual(['Marta']);
  });
});

describe('the draft and its values are kept', () => {
  async function verifyReopenedValues(messenger, expectedValues) {
    expect(queryButton('Continue')).toBeNull();
    expect(messenger.sentTexts).toEqual([]);
    expect(getMessageText()).toBe(ORDER_TEMPLATE);
    await pressButton('Send');
    expect(getPlaceholderValues()).toEqual(expectedValues);
  }

  test.each(SHEET_DISMISSALS)(
    'when %s closes the sheet',
    async (_, closeSheet) => {
      const { messenger } = await renderFillIn();
      await typePlaceholderValues('Ana');
      await closeSheet();
      await verifyReopenedValues(messenger, ['Ana', '']);
    },
  );

  test('after a failed handoff', async () => {
    const { messenger } = await renderFillIn();
    await typePlaceholderValues('Ana', '42');
    messenger.setInstalled(false);
    await pressButton('Continue');
    messenger.setInstalled(true);
    await pressButton('Check again');
    await verifyReopenedValues(messenger, ['Ana', '42']);
    expect(getButton('Continue')).toBeEnabled();
  });

  test('when the filled text is too long', async () => {
    const { messenger } = await renderFillIn();
    const values = ['Ana', '4'.repeat(4000)];
    await typePlaceholderValues(...values);
    await pressButton('Continue');
    expect(screen.getByText(/Remove 28 characters/)).toBeVisible();
    await verifyReopenedValues(messenger, values);
  });
});

test('values do not carry over to a message typed after erasing the text', async () => {
  await renderFillIn('Hi **');
  await typePlaceholderValues('Ana');
  await pressButton('Close');
  await typeText('Message', '');
  await typeText('Message', 'Pay ** euros');
  await pressButton('Send');
  expect(getPlaceholderValues()).toEqual(['']);
});
