import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import {
  changeAppState,
  dictateIntoField,
  getField,
  getMessageInput,
  getMicrophone,
  openTab,
  pressButton,
  pressElement,
  typeText,
} from '../userActions';
import { openList } from './recordActions';

const TITLE_FIELD = 'Title (optional)';
const STORED_DATA = {
  phrases: [{ body: 'Running late' }],
  rules: [{ spoken: 'banana', replacement: 'meeting at 5' }],
};

async function renderList(listName) {
  const services = await renderApp(STORED_DATA);
  await openList(listName);
  return services;
}

async function renderEditor(listName = 'Phrases') {
  const services = await renderList(listName);
  await pressButton(/^Add /);
  return services;
}

describe('the field that started a dictation', () => {
  test('is the only one that receives its result', async () => {
    const { speech } = await renderEditor();
    await dictateIntoField(speech, TITLE_FIELD, 'Order');
    const inputs = screen.getAllByDisplayValue('Order', {
      includeHiddenElements: true,
    });
    expect(inputs.map(input => input.props['aria-label'])).toEqual([
      TITLE_FIELD,
    ]);
  });

  test('is the only one that shows its error', async () => {
    const { speech } = await renderEditor();
    await pressElement(getMicrophone('Phrase'));
    act(() => speech.emitError('no-speech'));
    await advanceTime();
    expect(
      screen.getAllByText("Didn't catch that", { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  test('keeps its partial result when another field starts', async () => {
    const { speech } = await renderEditor();
    await pressElement(getMicrophone(TITLE_FIELD));
    act(() => speech.emitPartial('Order'));
    await dictateIntoField(speech, 'Phrase', 'It is ready');
    expect(getField(TITLE_FIELD)).toHaveDisplayValue('Order');
    expect(getField('Phrase')).toHaveDisplayValue('It is ready');
  });

  test('keeps its partial result when the app goes to the background', async () => {
    const { speech } = await renderEditor();
    await pressElement(getMicrophone('Phrase'));
    act(() => speech.emitPartial('It is ready'));
    await changeAppState('background');
    expect(speech.isListening).toBe(false);
    expect(getField('Phrase')).toHaveDisplayValue('It is ready');
  });

  test('passes no late result to the next tab', async () => {
    const { speech } = await renderList('Phrases');
    await pressElement(getMicrophone('Search phrases'));
    await openTab('Compose');
    expect(speech.isListening).toBe(false);
    act(() => speech.emitFinal('late'));
    await advanceTime();
    expect(getMessageInput()).toHaveDisplayValue('');
  });
});

describe('replacements', () => {
  test('apply to the dictated part of a phrase body only', async () => {
    const { speech } = await renderEditor();
    await typeText('Phrase', 'banana means');
    await dictateIntoField(speech, 'Phrase', 'banana');
    expect(getField('Phrase')).toHaveDisplayValue('banana means meeting at 5');
  });

  test.each([
    [TITLE_FIELD, 'Phrases'],
    ['When you say', 'Replacements'],
    ['Write this instead', 'Replacements'],
    ['Label', 'Keys'],
  ])('do not apply to "%s"', async (label, listName) => {
    const { speech } = await renderEditor(listName);
    await dictateIntoField(speech, label, 'banana');
    expect(getField(label)).toHaveDisplayValue('banana');
  });

  test('do not apply to a search', async () => {
    const { speech } = await renderList('Phrases');
    await dictateIntoField(speech, 'Search phrases', 'banana');
    expect(getField('Search phrases')).toHaveDisplayValue('banana');
  });
});

test.each([
  [TITLE_FIELD, 'Phrases'],
  ['When you say', 'Replacements'],
  ['Label', 'Keys'],
])('"%s" drops the period that the recognizer adds', async (label, list) => {
  const { speech } = await renderEditor(list);
  await dictateIntoField(speech, label, 'Marta.');
  expect(getField(label)).toHaveDisplayValue('Marta');
});

test('a masked word in a phrase body is no placeholder', async () => {
  const { speech } = await renderEditor();
  await dictateIntoField(speech, 'Phrase', 'oh d***');
  expect(getField('Phrase')).toHaveDisplayValue('oh d\u2217\u2217\u2217');
});

test('a dictated replacement loses the final period', async () => {
  const { speech } = await renderEditor('Replacements');
  await dictateIntoField(speech, 'Write this instead', 'see you soon.');
  expect(getField('Write this instead')).toHaveDisplayValue('see you soon');
});

test('a search keeps the words from before a pause in one dictation', async () => {
  const { speech } = await renderApp({
    ...STORED_DATA,
    settings: { keepListening: true },
  });
  await openList('Phrases');
  await dictateIntoField(speech, 'Search phrases', 'running');
  act(() => speech.emitFinal('late'));
  expect(getField('Search phrases')).toHaveDisplayValue('running late');
});

test('Undo in a field restores a run of deleted words', async () => {
  const { speech } = await renderEditor();
  await dictateIntoField(speech, TITLE_FIELD, 'order ready');
  await pressButton('Delete word');
  await pressButton('Delete word');
  expect(getField(TITLE_FIELD)).toHaveDisplayValue('');
  await pressButton('Undo');
  expect(getField(TITLE_FIELD)).toHaveDisplayValue('order ready');
});
