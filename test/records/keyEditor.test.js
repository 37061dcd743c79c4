import { screen } from '@testing-library/react-native';
import { getField, getMicrophone, pressButton, typeText } from '../userActions';
import {
  FAMILY_KEY,
  NEW_PASSPHRASE,
  enterNewKey,
  enterPassphrase,
  getPassphrases,
  renderKeys,
} from './keyActions';
import { getRowNames } from './recordActions';

const PASSPHRASE_FIELDS = ['Passphrase', 'Repeat passphrase'];
const MISMATCH_TEXT = 'The two passphrases are different.';
const DUPLICATE_TEXT = 'Another key has this label.';

describe('validation', () => {
  test.each([
    ['an empty label', { label: '' }, 'Please fill this in.'],
    ['a long label', { label: 'a'.repeat(41) }, 'Use at most 40 characters.'],
    ['a used label in another case', { label: 'FAMÍLIA' }, DUPLICATE_TEXT],
    ['a used label in NFD', { label: 'Fami\u0301lia' }, DUPLICATE_TEXT],
    [
      'a short passphrase',
      { passphrase: '1234567' },
      'Use at least 8 characters.',
    ],
    [
      'a passphrase with a trailing space',
      { passphrase: '12345678 ' },
      'Remove the space at the start or the end.',
    ],
    ['a different repetition', { repetition: 'battery' }, MISMATCH_TEXT],
  ])('refuses %s', async (_, fields, message) => {
    const { secrets } = await renderKeys();
    await enterNewKey(fields);
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getPassphrases(secrets)).toEqual([FAMILY_KEY.passphrase]);
  });

  test.each([
    ['Passphrase', { passphrase: 'battery stale', repetition: NEW_PASSPHRASE }],
    ['Repeat passphrase', { repetition: 'battery stale' }],
  ])('correcting "%s" clears the mismatch error', async (label, fields) => {
    await renderKeys();
    await enterNewKey(fields);
    await pressButton('Save');
    expect(screen.getByText(MISMATCH_TEXT)).toBeOnTheScreen();
    await typeText(label, NEW_PASSPHRASE);
    expect(screen.queryByText(MISMATCH_TEXT)).not.toBeOnTheScreen();
  });
});

describe('the passphrase fields', () => {
  const getMaskStates = () =>
    PASSPHRASE_FIELDS.map(label => getField(label).props.secureTextEntry);

  test('are masked except between Show and Hide', async () => {
    await renderKeys();
    await pressButton('Add key');
    expect(getMaskStates()).toEqual([true, true]);
    await pressButton('Show passphrase');
    expect(getMaskStates()).toEqual([false, false]);
    await pressButton('Hide passphrase');
    expect(getMaskStates()).toEqual([true, true]);
  });

  test('have no autocorrect, auto-capitalization or microphone', async () => {
    await renderKeys();
    await pressButton('Add key');
    for (const label of PASSPHRASE_FIELDS) {
      expect(getField(label)).toHaveProp('autoCorrect', false);
      expect(getField(label)).toHaveProp('autoCapitalize', 'none');
      expect(getMicrophone(label)).toBeUndefined();
    }
  });
});

describe('an existing key', () => {
  test('shows its passphrase in neither the list nor the editor', async () => {
    await renderKeys();
    expect(screen.queryByText(/correct horse/)).toBeNull();
    await pressButton(FAMILY_KEY.label);
    for (const label of PASSPHRASE_FIELDS) {
      expect(getField(label)).toHaveDisplayValue('');
    }
  });

  test.each([
    ['a new label', 'Home'],
    ['its own label in another case', 'FAMÍLIA'],
  ])('takes %s and keeps its passphrase', async (_, label) => {
    const { secrets } = await renderKeys();
    await pressButton(FAMILY_KEY.label);
    await typeText('Label', label);
    await pressButton('Save');
    expect(getRowNames()).toEqual([label]);
    expect(getPassphrases(secrets)).toEqual([FAMILY_KEY.passphrase]);
  });
});

describe('a passphrase change', () => {
  async function requestChange() {
    const services = await renderKeys();
    await pressButton(FAMILY_KEY.label);
    await enterPassphrase(NEW_PASSPHRASE);
    await pressButton('Save');
    return services;
  }

  test('is stored only after a warning about earlier messages', async () => {
    const { secrets } = await requestChange();
    expect(screen.getByText(/with the old passphrase/)).toBeOnTheScreen();
    expect(getPassphrases(secrets)).toEqual([FAMILY_KEY.passphrase]);
    await pressButton('Change');
    expect(getPassphrases(secrets)).toEqual([NEW_PASSPHRASE]);
  });

  test('stays in the editor when the warning is cancelled', async () => {
    const { secrets } = await requestChange();
    await pressButton('Cancel');
    expect(getField('Passphrase')).toHaveDisplayValue(NEW_PASSPHRASE);
    expect(getPassphrases(secrets)).toEqual([FAMILY_KEY.passphrase]);
  });
});
