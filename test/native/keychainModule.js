import { NativeModules, Platform } from 'react-native';

// Import this file before react-native-keychain, which reads the module once.
export const keychainModule = {};
NativeModules.RNKeychainManager = keychainModule;

/** Empties the keychain and replaces every method with a new mock. */
export function resetKeychainModule() {
  const entries = new Map();

  Object.assign(keychainModule, {
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        if (Platform.OS === 'android' && (!username || !password)) {
          throw new Error('username and password must not be empty');
        }
        entries.set(service, { service, username, password });
        return { service };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
      entries.delete(service);
      return true;
    }),
    getAllGenericPasswordServices: jest.fn(async () => [...entries.keys()]),
  });
}
