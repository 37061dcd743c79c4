import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../renderApp';
import {
  dictateText,
  getButton,
  getMessageInput,
  openTab,
  pressButton,
  pressSwitch,
  pressTwice,
  queryButton,
  typeText,
} from '../userActions';
import {
  WRITE_FAILURE_TEXT,
  chooseRowAction,
  deleteRow,
  getRowNames,
  openList,
  openRowMenu,
} from './recordActions';

const BANANA_RULE = { spoken: 'banana', replacement: 'meeting at 5' };
const BANANA_SWITCH = 'Replace “banana”';
const OVERLAPPING_RULES = [
  { spoken: 'new york', replacement: 'NYC' },
  { spoken: 'york street', replacement: 'York St' },
];

async function renderRules(rules) {
  const services = await renderApp({ rules });
  await openList('Replacements');
  return services;
}

async function enterRule({ spoken, replacement }) {
  await pressButton('Add replacement');
  await typeText('When you say', spoken);
  await typeText('Write this instead', replacement);
}

/** Dictates `transcript` on Compose and returns the draft's text. */
async function dictateMessage({ speech }, transcript) {
  await openTab('Compose');
  await dictateText(speech, transcript);
  return getMessageInput().props.value;
}

const getBananaSwitch = () =>
  screen.getByRole('switch', { name: BANANA_SWITCH });

describe('a new rule', () => {
  test('replaces whole words, also after a restart', async () => {
    const services = await renderRules([]);
    await enterRule({ spoken: 'cat', replacement: 'dog' });
    await pressButton('Save');
    expect(await dictateMessage(services, 'cat cats')).toBe('dog cats');

    const newServices = await restartApp(services);
    expect(await dictateMessage(newServices, 'cat cats')).toBe('dog cats');
  });

  test('replaces inside words with Whole word off', async () => {
    const services = await renderRules([]);
    await enterRule({ spoken: 'cat', replacement: 'dog' });
    await pressSwitch(/^Whole word/);
    await pressButton('Save');
    expect(await dictateMessage(services, 'cat cats')).toBe('dog dogs');
  });

  test('drops the spoken word if its replacement is empty', async () => {
    const services = await renderRules([]);
    await enterRule({ spoken: 'um', replacement: '' });
    await pressButton('Save');
    expect(await dictateMessage(services, 'see um you')).toBe('see you');
  });

  test('is added after the existing rules', async () => {
    await renderRules([{ ...BANANA_RULE, sortOrder: 7 }]);
    await enterRule({ spoken: 'apple', replacement: 'lunch' });
    await pressButton('Save');
    expect(getRowNames()).toEqual(['banana', 'apple']);
  });

  test.each([
    ['Please fill this in.', { spoken: ' ' }],
    ['Use at most 100 characters.', { spoken: 'a'.repeat(101) }],
    ['Use at most 1000 characters.', { replacement: 'a'.repeat(1001) }],
  ])('is refused with "%s"', async (message, fields) => {
    const { storage } = await renderRules([]);
    await enterRule({ ...BANANA_RULE, ...fields });
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect([...storage.entries.keys()]).toEqual(['schemaVersion']);
  });
});

test('an edited rule applies with its new replacement', async () => {
  const services = await renderRules([BANANA_RULE]);
  await pressButton(/^You say “banana”/);
  await typeText('Write this instead', 'lunch');
  await pressButton('Save');
  expect(await dictateMessage(services, 'banana today')).toBe('lunch today');
});

test('a deleted rule no longer applies', async () => {
  const services = await renderRules([BANANA_RULE]);
  await deleteRow('banana');
  expect(await dictateMessage(services, 'banana')).toBe('banana');
});

describe('the enabled switch', () => {
  test('turns a rule off, also after a restart', async () => {
    const services = await renderRules([BANANA_RULE]);
    await pressSwitch(BANANA_SWITCH);
    expect(await dictateMessage(services, 'banana')).toBe('banana');

    await restartApp(services);
    await openList('Replacements');
    expect(getBananaSwitch()).not.toBeChecked();
  });

  test('turns a rule on', async () => {
    const services = await renderRules([{ ...BANANA_RULE, enabled: false }]);
    await pressSwitch(BANANA_SWITCH);
    expect(await dictateMessage(services, 'banana')).toBe('meeting at 5');
  });

  test('acts once on a double tap', async () => {
    await renderRules([BANANA_RULE]);
    await pressTwice(getBananaSwitch());
    expect(getBananaSwitch()).not.toBeChecked();
  });

  test('keeps its state when the write fails', async () => {
    const { storage } = await renderRules([BANANA_RULE]);
    storage.failsWrites = true;
    await pressSwitch(BANANA_SWITCH);
    expect(getBananaSwitch()).toBeChecked();
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });
});

describe('rule order', () => {
  test('the first of two overlapping rules wins', async () => {
    const services = await renderApp({ rules: OVERLAPPING_RULES });
    expect(await dictateMessage(services, 'new york street')).toBe(
      'NYC street',
    );
  });

  test.each([
    ['Move up', 'york street'],
    ['Move down', 'new york'],
  ])('%s changes which overlapping rule wins', async (actionName, rowName) => {
    const services = await renderRules(OVERLAPPING_RULES);
    await chooseRowAction(rowName, actionName);
    expect(getRowNames()).toEqual(['york street', 'new york']);
    expect(await dictateMessage(services, 'new york street')).toBe(
      'new York St',
    );
  });

  test('a move survives a restart', async () => {
    const services = await renderRules([...OVERLAPPING_RULES, BANANA_RULE]);
    await chooseRowAction('banana', 'Move up');
    await restartApp(services);
    await openList('Replacements');
    expect(getRowNames()).toEqual(['new york', 'banana', 'york street']);
  });

  test.each([
    ['first', 'Move up', 'new york'],
    ['last', 'Move down', 'york street'],
  ])('the %s rule has no %s', async (_, actionName, rowName) => {
    await renderRules(OVERLAPPING_RULES);
    await openRowMenu(rowName);
    expect(getButton(/^Move /)).toBeEnabled();
    expect(queryButton(actionName)).toBeNull();
  });

  test('a failed move keeps the order and shows the error', async () => {
    const { storage } = await renderRules(OVERLAPPING_RULES);
    storage.failsWrites = true;
    await chooseRowAction('york street', 'Move up');
    expect(getRowNames()).toEqual(['new york', 'york street']);
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });
});
