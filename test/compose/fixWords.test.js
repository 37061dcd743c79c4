import { screen } from '@testing-library/react-native';
import { getButton, pressButton, pressElement } from '../userActions';
import {
  getMessageText,
  renderDraft,
  renderSelectedWord,
} from './composeActions';

function queryWords(options) {
  return screen.queryAllByRole('button', {
    name: /^(meet|at|nine)$/,
    ...options,
  });
}

test('the actions are disabled until a word is selected', async () => {
  await renderDraft('meet at nine');
  await pressButton('Fix words');
  for (const name of [
    'Say it again',
    'Delete',
    'Select more',
    /^Capital/,
    'Add comma',
    'Add period',
    'Add line break',
  ]) {
    expect(getButton(name)).toBeDisabled();
  }
});

test('a tap on another word moves the selection', async () => {
  await renderSelectedWord('meet at nine', 'meet');
  await pressButton('nine');
  expect(getButton('nine')).toBeSelected();
  expect(queryWords({ selected: true })).toHaveLength(1);
});

test('Select more extends the selection up to the last word', async () => {
  await renderSelectedWord('meet at nine', 'at');
  await pressButton('Select more');
  expect(getButton('meet')).not.toBeSelected();
  expect(queryWords({ selected: true })).toHaveLength(2);
  expect(getButton('Select more')).toBeDisabled();
});

test.each([
  ['Delete', 'well', 'yes well see you', 'yes see you'],
  ['Capital or small first letter', 'ana', 'call ana now', 'call Ana now'],
  ['Capital or small first letter', 'Now', 'call Ana Now', 'call Ana now'],
  ['Add comma', 'yes', 'yes see you', 'yes, see you'],
  ['Add comma', 'نعم', 'نعم شكرا', 'نعم، شكرا'],
  ['Add period', 'yes', 'yes see you', 'yes. See you'],
  ['Add line break', 'Ana,', 'Ana, see you', 'Ana,\nsee you'],
  ['Delete', '👨‍👩‍👧', 'we 👨‍👩‍👧 are here', 'we are here'],
  ['Delete', '明', '明天见', '天见'],
])('%s on %j turns %j into %j', async (action, word, text, expectedText) => {
  await renderSelectedWord(text, word);
  await pressButton(action);
  await pressButton('Close');
  expect(getMessageText()).toBe(expectedText);
});

test('Undo in the sheet reverts one fix', async () => {
  await renderSelectedWord('yes see you', 'yes');
  await pressButton('Add comma');
  await pressButton('Delete');
  await pressElement(screen.getAllByRole('button', { name: 'Undo' }).at(-1));
  await pressButton('Close');
  expect(getMessageText()).toBe('yes, see you');
});

test('deleting the only word points to Undo', async () => {
  await renderSelectedWord('yes', 'yes');
  await pressButton('Delete');
  expect(screen.getByText(/Undo brings them back/)).toBeVisible();
});

test.each([
  ['نعم شكرا', 'نعم', 'row-reverse'],
  ['yes thanks', 'yes', 'row'],
])(
  'the words of %j run in its reading direction',
  async (text, word, flexDirection) => {
    await renderSelectedWord(text, word);
    let row = getButton(word).parent;
    while (row.type !== 'View') {
      row = row.parent;
    }
    expect(row).toHaveStyle({ flexDirection });
  },
);

test('a 4000-character draft mounts only its first words', async () => {
  await renderDraft('word '.repeat(800));
  await pressButton('Fix words');
  expect(screen.getAllByText('word').length).toBeLessThanOrEqual(200);
});
