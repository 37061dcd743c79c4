import { NativeModules, Platform } from 'react-native';

// The Jest preset replaces these APIs. Run their real JavaScript instead.
jest.unmock('react-native/Libraries/Linking/Linking');
jest.unmock('react-native/Libraries/Vibration/Vibration');

export const linkingModule = {
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
  openSettings: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules[Platform.OS === 'ios' ? 'LinkingManager' : 'IntentAndroid'] =
  linkingModule;

export const appearanceModule = {
  getColorScheme: jest.fn(),
  setColorScheme: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.Appearance = appearanceModule;

export const vibrationModule = { vibrate: jest.fn() };
NativeModules.Vibration = vibrationModule;
