import { AccessibilityInfo, Platform } from 'react-native';
import {
  appearanceModule,
  linkingModule,
  vibrationModule,
} from '../../test/native/coreModules';
import { localizeModule } from '../../test/native/localizeModule';
import { createDeviceService } from './deviceService';

const device = createDeviceService();

beforeEach(() => {
  jest.clearAllMocks();
});

test('returns language tags in order of preference', () => {
  localizeModule.getLocales.mockReturnValue([
    { languageTag: 'pt-BR', languageCode: 'pt', isRTL: false },
    { languageTag: 'ar-EG', languageCode: 'ar', isRTL: true },
  ]);

  expect(device.getLanguageTags()).toEqual(['pt-BR', 'ar-EG']);
});

test("opens the app's system settings", async () => {
  await device.openSettings();

  expect(linkingModule.openSettings).toHaveBeenCalledTimes(1);
});

test('vibrates briefly on Android only', () => {
  device.vibrate();

  expect(vibrationModule.vibrate.mock.calls).toEqual(
    Platform.select({ android: [[30]], ios: [] }),
  );
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('sets the color scheme "%s" as "%s"', (colorScheme, expected) => {
  device.setColorScheme(colorScheme);

  expect(appearanceModule.setColorScheme).toHaveBeenCalledWith(expected);
});

test('moves the screen reader focus to an element', () => {
  const element = {};

  device.moveScreenReaderFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    element,
    'focus',
  );
});

test('does not move the screen reader focus to an unmounted element', () => {
  device.moveScreenReaderFocus(null);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
