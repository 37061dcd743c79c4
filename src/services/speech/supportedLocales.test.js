import { Platform } from 'react-native';
import { localizeModule } from '../../../test/native/localizeModule';
import { voiceModule } from '../../../test/native/voiceModule';
import {
  createObservedService,
  permissionsModule,
} from '../../../test/native/voiceSetup';
import { LOCALE_QUERY_TIMEOUT_MS } from './timeouts';

function queryLocales() {
  return createObservedService().speech.getSupportedLocales();
}

test('resolves to unique hyphenated tags in device order', async () => {
  voiceModule.getSupportedLocales.mockResolvedValue([
    'pt_BR',
    'cmn_Hans_CN',
    'pt-BR',
    '',
    'es-419',
  ]);
  expect(await queryLocales()).toEqual(['pt-BR', 'cmn-Hans-CN', 'es-419']);
});

test('adds an omitted phone language on Android only', async () => {
  localizeModule.getLocales.mockReturnValue([
    { languageTag: 'ar-EG' },
    { languageTag: 'en-EG' },
  ]);
  voiceModule.getSupportedLocales.mockResolvedValue(['en-US']);
  expect(await queryLocales()).toEqual(
    Platform.select({ android: ['en-US', 'ar-EG'], ios: ['en-US'] }),
  );
});

test('resolves to an empty list when the device reports none', async () => {
  expect(await queryLocales()).toEqual([]);
});

test('does not request permissions', async () => {
  permissionsModule.check.mockResolvedValue('denied');
  await queryLocales();
  expect(permissionsModule.request).not.toHaveBeenCalled();
});

test('rejects on a native error', async () => {
  voiceModule.getSupportedLocales.mockRejectedValue(new Error('code 14'));
  await expect(queryLocales()).rejects.toThrow('code 14');
});

test('rejects on a timeout', async () => {
  voiceModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));
  const pendingQuery = queryLocales();
  jest.advanceTimersByTime(LOCALE_QUERY_TIMEOUT_MS);
  await expect(pendingQuery).rejects.toThrow('timed out');
});
