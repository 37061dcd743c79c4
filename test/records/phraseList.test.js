import { renderApp, restartApp } from '../renderApp';
import {
  dictateIntoField,
  getField,
  getMessageInput,
  openTab,
  pressButton,
  queryHeading,
  typeText,
} from '../userActions';
import { deleteRow, getRowNames } from './recordActions';

const SEARCH_FIELD = 'Search phrases';
const PHRASES = [
  { title: 'Order', body: 'Hi **, your parcel is ready' },
  { title: 'Café', body: 'See you at ten' },
  { body: 'Running late' },
];

async function renderPhrases(phrases = PHRASES) {
  const services = await renderApp({ phrases });
  await openTab('Phrases');
  return services;
}

describe('order', () => {
  test('the most recently used phrase is first', async () => {
    await renderPhrases([
      { body: 'Never used' },
      { body: 'Used in March', lastUsedAt: '2026-03-01T00:00:00.000Z' },
      { body: 'Used in April', lastUsedAt: '2026-04-01T00:00:00.000Z' },
    ]);
    expect(getRowNames()).toEqual([
      'Used in April',
      'Used in March',
      'Never used',
    ]);
  });

  test('a loaded phrase moves to the top, also after a restart', async () => {
    const services = await renderPhrases();
    await pressButton('Running late');
    await openTab('Phrases');
    expect(getRowNames()).toEqual(['Running late', 'Order', 'Café']);

    await restartApp(services);
    await openTab('Phrases');
    expect(getRowNames()).toEqual(['Running late', 'Order', 'Café']);
  });
});

describe('loading a phrase', () => {
  test('replaces the draft until Undo', async () => {
    await renderApp({ phrases: PHRASES });
    await typeText('Message', 'half a thought');
    await openTab('Phrases');
    await pressButton(/^Order/);
    expect(getMessageInput()).toHaveDisplayValue('Hi **, your parcel is ready');
    await pressButton('Undo');
    expect(getMessageInput()).toHaveDisplayValue('half a thought');
  });

  test('does not send it', async () => {
    const { messenger } = await renderPhrases();
    await pressButton('Running late');
    expect(messenger.sentTexts).toEqual([]);
  });

  test('works when its use cannot be stored', async () => {
    const { storage } = await renderPhrases();
    storage.failsWrites = true;
    await pressButton('Running late');
    expect(getMessageInput()).toHaveDisplayValue('Running late');
  });
});

describe('search', () => {
  test.each([
    ['a title without its case and accents', 'CAFE', ['Café']],
    ['the body of a titled phrase', 'parcel', ['Order']],
    ['several phrases in list order', 'you', ['Order', 'Café']],
    ['** literally', '**', ['Order']],
  ])('matches %s', async (_, query, expectedNames) => {
    await renderPhrases();
    await typeText(SEARCH_FIELD, query);
    expect(getRowNames()).toEqual(expectedNames);
  });

  test('without a match does not claim that no phrase is saved', async () => {
    await renderPhrases();
    await typeText(SEARCH_FIELD, 'zebra');
    expect(queryHeading('Nothing found')).toBeOnTheScreen();
    expect(queryHeading('No saved phrases yet')).toBeNull();
  });

  test('Clear lists every phrase again', async () => {
    await renderPhrases();
    await typeText(SEARCH_FIELD, 'zebra');
    await pressButton('Clear');
    expect(getRowNames()).toEqual(['Order', 'Café', 'Running late']);
  });

  test('a dictated query loses the period that the recognizer adds', async () => {
    const { speech } = await renderPhrases();
    await dictateIntoField(speech, SEARCH_FIELD, 'Parcel.');
    expect(getField(SEARCH_FIELD)).toHaveDisplayValue('Parcel');
    expect(getRowNames()).toEqual(['Order']);
  });

  test('a dictated query replaces the previous one', async () => {
    const { speech } = await renderPhrases();
    await typeText(SEARCH_FIELD, 'parcel');
    await dictateIntoField(speech, SEARCH_FIELD, 'late');
    expect(getRowNames()).toEqual(['Running late']);
  });
});

test('deleting the last phrase shows the empty state', async () => {
  await renderPhrases([{ body: 'Running late' }]);
  await deleteRow('Running late');
  expect(queryHeading('No saved phrases yet')).toBeOnTheScreen();
});

test('a list of 2000 phrases renders only its first rows', async () => {
  await renderPhrases(
    Array.from({ length: 2000 }, (_, index) => ({ body: `Phrase ${index}` })),
  );
  expect(getRowNames()[0]).toBe('Phrase 0');
  expect(getRowNames().length).toBeLessThan(50);
});
