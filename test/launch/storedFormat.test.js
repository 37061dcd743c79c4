import { screen } from '@testing-library/react-native';
import { HELLO_MESSAGE, decryptText } from '../decrypt/decryptActions';
import { createFakeSecretsService } from '../fakes/secretsService';
import { createFakeServices } from '../fakes/services';
import { createFakeStorage } from '../fakes/storage';
import { getRowNames, openList } from '../records/recordActions';
import { launchApp } from '../renderApp';
import {
  getButton,
  getMessageInput,
  openTab,
  pressButton,
} from '../userActions';

// Installed apps hold these strings. Never edit them to make a test pass: a new
// format needs a migration and a fixture of its own.
const VERSION_1_ENTRIES = {
  schemaVersion: '1',
  settings:
    '{"recognitionLocale":"pt-BR","recentLocales":["pt-BR","ja-JP"],"keepListening":true,"defaultEnding":"exclaim","locationEnabled":true,"appearance":"dark"}',
  'phrase:0b9f5c1e-6a43-4d0c-9a51-3f2e8d7c6b01':
    '{"lastUsedAt":"2026-03-05T08:30:00.000Z","id":"0b9f5c1e-6a43-4d0c-9a51-3f2e8d7c6b01","createdAt":"2026-03-01T10:00:00.000Z","title":"Pedido","body":"Olá **,\\no pedido \\"**\\" chegou 📦","placeholderCount":2,"updatedAt":"2026-03-02T10:00:00.000Z"}',
  'phrase:7d2a4e90-1c5b-4f68-8b37-a9e0c4d5f602':
    '{"lastUsedAt":null,"id":"7d2a4e90-1c5b-4f68-8b37-a9e0c4d5f602","createdAt":"2026-03-03T10:00:00.000Z","title":null,"body":"Running late","placeholderCount":0,"updatedAt":"2026-03-03T10:00:00.000Z"}',
  'replacement:3c8e1f72-9d04-4b5a-a6c3-5e7f0b1d2a03':
    '{"id":"3c8e1f72-9d04-4b5a-a6c3-5e7f0b1d2a03","createdAt":"2026-03-01T11:00:00.000Z","sortOrder":1,"spoken":"um","replacement":"","wholeWord":false,"enabled":false}',
  'replacement:e51b7a36-2f89-4c7d-b0e4-6d3a9c8f1e04':
    '{"id":"e51b7a36-2f89-4c7d-b0e4-6d3a9c8f1e04","createdAt":"2026-03-01T12:00:00.000Z","sortOrder":0,"spoken":"banana","replacement":"meeting at 5","wholeWord":true,"enabled":true}',
  'key:94f6d0c8-5e17-4a23-8c9b-1b4e7a2d3f05':
    '{"id":"94f6d0c8-5e17-4a23-8c9b-1b4e7a2d3f05","createdAt":"2026-03-01T13:00:00.000Z","label":"Família"}',
};
const VERSION_1_PASSPHRASES = {
  '94f6d0c8-5e17-4a23-8c9b-1b4e7a2d3f05': 'correct horse',
};

const getSwitch = name => screen.getByRole('switch', { name });

function launchVersion1() {
  return launchApp({
    ...createFakeServices(),
    storage: createFakeStorage(VERSION_1_ENTRIES),
    secrets: createFakeSecretsService(VERSION_1_PASSPHRASES),
  });
}

describe('stored format version 1', () => {
  test('opens with every phrase', async () => {
    await launchVersion1();
    await openList('Phrases');
    expect(getRowNames()).toEqual(['Pedido', 'Running late']);
    expect(screen.getByText('2 blanks')).toBeOnTheScreen();
    await pressButton(/^Pedido/);
    expect(getMessageInput().props.value).toBe(
      'Olá **,\no pedido "**" chegou 📦',
    );
  });

  test('opens with every replacement', async () => {
    await launchVersion1();
    await openList('Replacements');
    expect(getRowNames()).toEqual(['banana', 'um']);
    expect(getButton(/“banana”, meeting at 5, Whole word$/)).toBeOnTheScreen();
    expect(getButton(/“um”, \(nothing\), Also inside/)).toBeOnTheScreen();
    expect(getSwitch('Replace “banana”')).toBeChecked();
    expect(getSwitch('Replace “um”')).not.toBeChecked();
  });

  test('opens with a key that decrypts', async () => {
    await launchVersion1();
    await openTab('Decrypt');
    await decryptText(HELLO_MESSAGE);
    expect(screen.getByText('Decrypted with Família')).toBeOnTheScreen();
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test('opens with every setting', async () => {
    await launchVersion1();
    await openTab('Settings');
    expect(getSwitch(/^Keep listening/)).toBeChecked();
    expect(getSwitch(/^Location sharing/)).toBeChecked();
    expect(getButton('Default ending, Exclamation mark')).toBeOnTheScreen();
    expect(getButton('Appearance, Dark')).toBeOnTheScreen();
    await pressButton('Speech language, Português (Brazil)');
    expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(/Japanese/);
  });

  test('is not changed by opening it', async () => {
    const { storage } = await launchVersion1();
    await openList('Phrases');
    expect(Object.fromEntries(storage.entries)).toEqual(VERSION_1_ENTRIES);
  });
});
