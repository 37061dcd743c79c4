import { StyleSheet } from 'react-native';
import { getButton, pressButton } from '../userActions';
import { queryEnabledSendButtons, renderDraft } from './composeActions';

const BUTTON_NAMES_BY_ENDING = {
  none: 'Send',
  question: 'Send as question',
  exclaim: 'Send as exclamation',
  ellipsis: 'Send with ellipsis',
};

test.each([
  ['Send', 'see you. '],
  ['Send as question', 'see you?'],
  ['Send as exclamation', 'see you!'],
  ['Send with ellipsis', 'see you…'],
])('%s hands off "see you. " as %j', async (name, expectedText) => {
  const { messenger } = await renderDraft('see you. ');
  await pressButton(name);
  expect(messenger.sentTexts).toEqual([expectedText]);
});

test.each(Object.entries(BUTTON_NAMES_BY_ENDING))(
  'the default ending %s widens only "%s"',
  async (defaultEnding, name) => {
    await renderDraft('hello', { settings: { defaultEnding } });
    const wideButtons = queryEnabledSendButtons().filter(
      ({ props }) => StyleSheet.flatten(props.style).flex === 1,
    );
    expect(wideButtons).toHaveLength(1);
    expect(wideButtons[0]).toHaveAccessibleName(name);
  },
);

describe('with a default ending', () => {
  const settings = { defaultEnding: 'exclaim' };

  test('the wide button shows its mark', async () => {
    await renderDraft('hello', { settings });
    expect(getButton('Send as exclamation')).toHaveTextContent('Send !');
  });

  test('the four buttons keep their order', async () => {
    await renderDraft('hello', { settings });
    const buttons = queryEnabledSendButtons();
    Object.values(BUTTON_NAMES_BY_ENDING).forEach((name, index) =>
      expect(buttons[index]).toHaveAccessibleName(name),
    );
  });

  test('the plain button leaves the text unchanged', async () => {
    const { messenger } = await renderDraft('hello.', { settings });
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual(['hello.']);
  });
});
