import { screen } from '@testing-library/react-native';
import { dictateText, pressButton, typeText } from '../userActions';
import {
  getMessageText,
  pressBlockedSendRow,
  queryEnabledSendButtons,
  renderDraft,
} from './composeActions';

describe('an empty draft', () => {
  test.each(['', ' \n '])('%j cannot be sent and says why', async text => {
    await renderDraft(text);
    expect(queryEnabledSendButtons()).toHaveLength(0);
    await pressBlockedSendRow();
    expect(screen.getByText('Say or type a message first.')).toBeOnTheScreen();
  });
});

describe('the outgoing length', () => {
  test('is counted in UTF-16 code units', async () => {
    await renderDraft('hi 😀');
    expect(screen.getByText('5 / 4000')).toBeVisible();
  });

  test('can be exactly 4000', async () => {
    const text = 'a'.repeat(4000);
    const { messenger } = await renderDraft(text);
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual([text]);
  });

  test('above 4000 blocks sending and says how much to remove', async () => {
    await renderDraft('a'.repeat(4012));
    expect(screen.getByText(/Remove 12 characters/)).toBeVisible();
    expect(queryEnabledSendButtons()).toHaveLength(0);
    expect(getMessageText()).toHaveLength(4012);
  });

  test('stops blocking once the text is shortened', async () => {
    await renderDraft(`${'a'.repeat(4000)} more`);
    await pressButton('Delete word');
    expect(screen.queryByText(/Too long/)).toBeNull();
    expect(queryEnabledSendButtons()).toHaveLength(4);
  });

  test('includes the ending', async () => {
    const text = 'a'.repeat(4000);
    const { messenger } = await renderDraft(text);
    await pressButton('Send as question');
    expect(screen.getByText(/Remove 1 character\./)).toBeVisible();
    expect(messenger.sentTexts).toEqual([]);
    expect(getMessageText()).toBe(text);
  });
});

describe('the draft length', () => {
  test('refuses a paste beyond 40,000 and keeps the text', async () => {
    await renderDraft('hello');
    await typeText('Message', 'a'.repeat(40_001));
    expect(screen.getByText(/not added.*40,?000/)).toBeVisible();
    expect(getMessageText()).toBe('hello');
  });

  test('refuses a dictation beyond 40,000 and keeps the text', async () => {
    const { speech } = await renderDraft('word '.repeat(8000));
    await dictateText(speech, 'more');
    expect(screen.getByText(/not added.*40,?000/)).toBeVisible();
    expect(getMessageText()).toHaveLength(40_000);
  });
});

describe('the placeholder count', () => {
  const text = '** '.repeat(50);

  test('can be 50', async () => {
    await renderDraft(text);
    await pressButton('Send');
    expect(screen.getAllByLabelText(/^Blank \d+/)).toHaveLength(50);
  });

  test('is reported as soon as it exceeds 50', async () => {
    await renderDraft(text);
    await typeText('Message', `${text}**`);
    expect(screen.getByText(/up to 50/)).toBeVisible();
  });

  test('refuses the 51st placeholder and keeps the text', async () => {
    await renderDraft(text);
    await typeText('Message', `${text}**`);
    expect(getMessageText()).toBe(text);
  });
});
