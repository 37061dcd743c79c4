import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import {
  dictateIntoField,
  getButton,
  getField,
  getMessageInput,
  getMicrophone,
  openTab,
  pressAndroidBack,
  pressButton,
  pressElement,
  queryHeading,
  typeText,
} from '../userActions';
import { getRowNames } from './recordActions';
import { suspendMethod } from '../suspendMethod';

const TITLE_FIELD = 'Title (optional)';
const DISCARD_TITLE = 'Discard your changes?';

async function renderEditor() {
  const services = await renderApp();
  await openTab('Phrases');
  await pressButton('Add phrase');
  return services;
}

function moveCursor(index) {
  fireEvent(getField('Phrase'), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}

describe('saving', () => {
  test('a new phrase survives a restart with its placeholder count', async () => {
    const services = await renderEditor();
    await typeText(TITLE_FIELD, 'Order');
    await typeText('Phrase', 'Hi **, your order ** is ready');
    await pressButton('Save');

    await restartApp(services);
    await openTab('Phrases');
    expect(screen.getByText('2 blanks')).toBeOnTheScreen();
    await pressButton(/^Order/);
    expect(getMessageInput()).toHaveDisplayValue(
      'Hi **, your order ** is ready',
    );
  });

  test('two taps in one frame save once', async () => {
    await renderEditor();
    await typeText('Phrase', 'On my way');
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    await pressElement(saveButton);
    expect(getRowNames()).toEqual(['On my way']);
  });

  test('a second tap during a slow write saves once', async () => {
    const { storage } = await renderEditor();
    await typeText('Phrase', 'On my way');
    const resumeWrite = suspendMethod(storage, 'setMany');
    await pressButton('Save');
    expect(getButton('Save')).toBeBusy();
    await pressButton('Save');
    await resumeWrite();
    expect(getRowNames()).toEqual(['On my way']);
  });

  test('Save while listening includes the words heard so far', async () => {
    const { speech } = await renderEditor();
    await pressElement(getMicrophone('Phrase'));
    act(() => speech.emitPartial('On my way'));
    await pressButton('Save');
    expect(getRowNames()).toEqual(['On my way']);
    expect(speech.isListening).toBe(false);
  });
});

describe('Save on Compose', () => {
  async function saveDraft() {
    await renderApp({ phrases: [{ body: 'Stored earlier' }] });
    await typeText('Message', 'On my way');
    await pressButton('Save');
    expect(getField('Phrase')).toHaveDisplayValue('On my way');
    await pressButton('Save');
  }

  test('adds the draft to phrases that have not loaded yet', async () => {
    await saveDraft();
    await openTab('Phrases');
    expect(getRowNames()).toEqual(['On my way', 'Stored earlier']);
  });

  test('returns to the unchanged draft', async () => {
    await saveDraft();
    expect(getMessageInput()).toHaveDisplayValue('On my way');
  });
});

describe('editing without a keyboard', () => {
  test('Insert blank adds ** at the cursor', async () => {
    await renderEditor();
    await typeText('Phrase', 'Hi , welcome');
    moveCursor(3);
    await pressButton('Insert blank **');
    expect(getField('Phrase')).toHaveDisplayValue('Hi **, welcome');
  });

  test('dictation continues after an inserted placeholder', async () => {
    const { speech } = await renderEditor();
    await dictateIntoField(speech, 'Phrase', 'Order');
    await pressButton('Insert blank **');
    await dictateIntoField(speech, 'Phrase', 'is ready.');
    expect(getField('Phrase')).toHaveDisplayValue('Order ** is ready.');
  });

  test('dictation is inserted at the cursor', async () => {
    const { speech } = await renderEditor();
    await typeText('Phrase', 'See you at ten');
    moveCursor(7);
    await dictateIntoField(speech, 'Phrase', 'tomorrow');
    expect(getField('Phrase')).toHaveDisplayValue('See you tomorrow at ten');
  });

  test('Delete word removes the last word', async () => {
    await renderEditor();
    await typeText('Phrase', 'See you soon');
    await pressButton('Delete word');
    expect(getField('Phrase')).toHaveDisplayValue('See you');
  });
});

describe('limits', () => {
  test('an empty body is not saved', async () => {
    await renderEditor();
    await pressButton('Save');
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  test.each([
    ['Use at most 4000 characters.', 'Phrase', 'a'.repeat(4001)],
    ['Use at most 50 blanks (**).', 'Phrase', 'a **'.repeat(51)],
    ['Use at most 100 characters.', TITLE_FIELD, 'a'.repeat(101)],
  ])('"%s" shows at once and blocks Save', async (message, label, text) => {
    await renderEditor();
    await typeText('Phrase', 'On my way');
    await typeText(label, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressButton('Save');
    expect(getField(label)).toHaveDisplayValue(text);
  });
});

describe.each([
  ['Back', () => pressButton('Back')],
  ['Android back', pressAndroidBack],
])('leaving with %s', (_, leaveEditor) => {
  test('asks nothing when nothing changed', async () => {
    await renderEditor();
    await leaveEditor();
    expect(queryHeading('No saved phrases yet')).toBeOnTheScreen();
  });

  test('Keep editing keeps the unsaved text', async () => {
    await renderEditor();
    await typeText('Phrase', 'On my way');
    await leaveEditor();
    await pressButton('Keep editing');
    expect(queryHeading(DISCARD_TITLE)).toBeNull();
    expect(getField('Phrase')).toHaveDisplayValue('On my way');
  });

  test('Discard leaves without saving', async () => {
    await renderEditor();
    await typeText('Phrase', 'On my way');
    await leaveEditor();
    await pressButton('Discard');
    expect(queryHeading('No saved phrases yet')).toBeOnTheScreen();
  });
});

test('Android back on the discard question keeps the text', async () => {
  await renderEditor();
  await typeText('Phrase', 'On my way');
  await pressAndroidBack();
  expect(queryHeading(DISCARD_TITLE)).toBeOnTheScreen();
  await pressAndroidBack();
  expect(queryHeading(DISCARD_TITLE)).toBeNull();
  expect(getField('Phrase')).toHaveDisplayValue('On my way');
});

test('leaving while listening asks and keeps the words heard', async () => {
  const { speech } = await renderEditor();
  await pressElement(getMicrophone('Phrase'));
  act(() => speech.emitPartial('On my way'));
  await advanceTime();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(getField('Phrase')).toHaveDisplayValue('On my way');
});
