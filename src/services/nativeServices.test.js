import { asyncStorageModule } from '../../test/native/asyncStorageModule';
import '../../test/native/clipboardModule';
import '../../test/native/geolocationModule';
import '../../test/native/keychainModule';
import '../../test/native/localizeModule';
import '../../test/native/permissionsModule';
import { createNativeServices } from './nativeServices';

jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('./speech/speechService', () => ({
  createSpeechService: () => ({ start: jest.fn() }),
}));

test.each([
  ['clipboard', 'getText'],
  ['crypto', 'encrypt'],
  ['device', 'getLanguageTags'],
  ['location', 'getFix'],
  ['messenger', 'send'],
  ['secrets', 'getPassphrase'],
  ['speech', 'start'],
  ['storage', 'getMany'],
])('provides %s.%s', (serviceName, methodName) => {
  const service = createNativeServices()[serviceName];

  expect(service[methodName]).toEqual(expect.any(Function));
});

test('stores values in the database "sayso"', async () => {
  await createNativeServices().storage.setItem('settings', '{}');

  expect(asyncStorageModule.setValues).toHaveBeenCalledWith('sayso', [
    { key: 'settings', value: '{}' },
  ]);
});
