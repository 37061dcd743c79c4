import { NativeModules } from 'react-native';

// Import this file before the geolocation library, which reads the module once.
export const geolocationModule = {
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = geolocationModule;
