import { NativeModules } from 'react-native';

// Import this file before the storage library, which reads the module once.
export const asyncStorageModule = { setValues: jest.fn() };
NativeModules.RNAsyncStorage = asyncStorageModule;
