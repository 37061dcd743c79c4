import { createFakeStorage } from '../../test/fakes/storage';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { readSettings, writeSettings } from './settingsRepository';

test('a fresh install has location off and no default ending', async () => {
  const { values } = await readSettings(createFakeStorage());
  expect(values).toMatchObject({
    locationEnabled: false,
    defaultEnding: 'none',
  });
});

test('settings are read back as written', async () => {
  const storage = createFakeStorage();
  const settings = {
    recognitionLocale: 'pt-BR',
    recentLocales: ['pt-BR', 'en-US'],
    keepListening: true,
    defaultEnding: 'ellipsis',
    locationEnabled: true,
    appearance: 'dark',
  };
  await writeSettings(storage, settings);
  expect(await readSettings(storage)).toEqual({
    values: settings,
    isCorrupt: false,
  });
});

test('a setting that is not stored takes its default', async () => {
  const storage = createFakeStorage({ settings: '{"appearance":"dark"}' });
  expect(await readSettings(storage)).toEqual({
    values: { ...DEFAULT_SETTINGS, appearance: 'dark' },
    isCorrupt: false,
  });
});

test.each([
  '{"appearance":"da',
  '{"appearance":"sepia"}',
  '{"defaultEnding":"period"}',
  '{"locationEnabled":"false"}',
  '{"keepListening":1}',
  '{"recognitionLocale":5}',
  '{"recentLocales":[null]}',
])('the stored settings %s are unreadable and kept', async json => {
  const storage = createFakeStorage({ settings: json });
  expect(await readSettings(storage)).toEqual({
    values: DEFAULT_SETTINGS,
    isCorrupt: true,
  });
  expect(storage.entries.get('settings')).toBe(json);
});

test('a failed read rejects instead of returning the defaults', async () => {
  const storage = createFakeStorage();
  storage.failsReads = true;
  await expect(readSettings(storage)).rejects.toThrow('failsReads');
});
