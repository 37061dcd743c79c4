import {
  AccessibilityInfo,
  Appearance,
  Linking,
  Platform,
  Vibration,
} from 'react-native';
import { getLocales } from 'react-native-localize';

const VIBRATION_DURATION_MS = 30;

export function createDeviceService() {
  return {
    getLanguageTags,
    moveScreenReaderFocus,
    openSettings,
    setColorScheme,
    vibrate,
  };
}

/** Returns BCP 47 tags in the user's order of preference. */
function getLanguageTags() {
  return getLocales().map(locale => locale.languageTag);
}

/** `element` is the value of a host component's ref, or null once unmounted. */
function moveScreenReaderFocus(element) {
  if (element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }
}

/** Opens this app's page in the system settings. */
function openSettings() {
  return Linking.openSettings();
}

/** `colorScheme` is 'system', 'light' or 'dark'. */
function setColorScheme(colorScheme) {
  Appearance.setColorScheme(
    colorScheme === 'system' ? 'unspecified' : colorScheme,
  );
}

function vibrate() {
  // iOS ignores the duration and always vibrates for about 400 ms.
  if (Platform.OS === 'android') {
    Vibration.vibrate(VIBRATION_DURATION_MS);
  }
}
