import { NativeModules } from 'react-native';

// Import this file before the clipboard library, which reads the module once.
export const clipboardModule = {
  getString: jest.fn(),
  setString: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCClipboard = clipboardModule;
