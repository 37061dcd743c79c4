import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../renderApp';
import {
  getField,
  pressAndroidBack,
  pressButton,
  pressElement,
  queryButton,
  queryHeading,
  typeText,
} from '../userActions';
import {
  WRITE_FAILURE_TEXT,
  chooseRowAction,
  deleteRow,
  getRowNames,
  openList,
  swipeRow,
} from './recordActions';

const NAMES = ['First', 'Second'];
const STORED_DATA = {
  phrases: NAMES.map(body => ({ body })),
  rules: NAMES.map(spoken => ({ spoken, replacement: 'text' })),
  keys: NAMES.map(label => ({ label, passphrase: 'correct horse' })),
};

async function renderList(listName) {
  const services = await renderApp(STORED_DATA);
  await openList(listName);
  return services;
}

describe.each([
  ['Phrases', 'Phrase'],
  ['Replacements', 'When you say'],
  ['Keys', 'Label'],
])('%s', (listName, nameField) => {
  test('an edit replaces the row', async () => {
    await renderList(listName);
    await chooseRowAction('Second', 'Edit');
    expect(getField(nameField)).toHaveDisplayValue('Second');
    await typeText(nameField, 'Renamed');
    await pressButton('Save');
    expect(getRowNames()).toEqual(['First', 'Renamed']);
    expect(screen.getByText(/^\w+ saved$/)).toBeOnTheScreen();
  });

  test('a failed save keeps the values for another attempt', async () => {
    const { storage } = await renderList(listName);
    await chooseRowAction('Second', 'Edit');
    await typeText(nameField, 'Renamed');
    storage.failsWrites = true;
    await pressButton('Save');
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(getField(nameField)).toHaveDisplayValue('Renamed');

    storage.failsWrites = false;
    await pressButton('Save');
    expect(getRowNames()).toEqual(['First', 'Renamed']);
  });

  test('a discarded edit changes nothing', async () => {
    await renderList(listName);
    await chooseRowAction('Second', 'Edit');
    await typeText(nameField, 'Renamed');
    await pressButton('Back');
    await pressButton('Discard');
    expect(getRowNames()).toEqual(NAMES);
  });

  test('a confirmed deletion is immediate and permanent', async () => {
    const services = await renderList(listName);
    await deleteRow('First');
    expect(getRowNames()).toEqual(['Second']);
    expect(screen.getByText(/^\w+ deleted$/)).toBeOnTheScreen();

    await restartApp(services);
    await openList(listName);
    expect(getRowNames()).toEqual(['Second']);
  });

  test('a failed deletion keeps the row and shows the error', async () => {
    const { storage } = await renderList(listName);
    storage.failsWrites = true;
    await deleteRow('First');
    expect(getRowNames()).toEqual(NAMES);
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });
});

describe('the delete confirmation', () => {
  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android back', pressAndroidBack],
  ])('%s keeps the record', async (_, cancelDialog) => {
    await renderList('Phrases');
    await chooseRowAction('First', 'Delete');
    expect(queryHeading('Delete “First”?')).toBeOnTheScreen();
    await cancelDialog();
    expect(queryHeading('Delete “First”?')).toBeNull();
    expect(getRowNames()).toEqual(NAMES);
  });

  test('is the only question when an edited record is deleted', async () => {
    await renderList('Phrases');
    await chooseRowAction('First', 'Edit');
    await typeText('Phrase', 'Renamed');
    await pressButton('Delete');
    expect(queryHeading('Delete “First”?')).toBeOnTheScreen();
    await pressElement(
      screen.getAllByRole('button', { name: 'Delete' }).at(-1),
    );
    expect(getRowNames()).toEqual(['Second']);
  });
});

describe('swipe actions', () => {
  test('are hidden before a swipe', async () => {
    await renderList('Phrases');
    expect(queryButton('Edit')).toBeNull();
    expect(queryButton('Delete')).toBeNull();
  });

  test('Edit opens the swiped record', async () => {
    await renderList('Phrases');
    await swipeRow('Second');
    await pressButton('Edit');
    expect(getField('Phrase')).toHaveDisplayValue('Second');
  });

  test('Delete asks before it deletes the swiped record', async () => {
    const { storage } = await renderList('Phrases');
    await swipeRow('Second');
    await pressButton('Delete');
    expect(queryHeading('Delete “Second”?')).toBeOnTheScreen();
    expect(storage.entries.has('phrase:phrase-1')).toBe(true);
  });
});
