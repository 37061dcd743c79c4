import { NativeModules } from 'react-native';

// Import this file before react-native-localize, which reads the module once.
export const localizeModule = { getLocales: jest.fn() };
NativeModules.RNLocalize = localizeModule;
