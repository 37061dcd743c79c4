import { createElement } from 'react';
import {
  AppRegistry,
  DeviceEventEmitter,
  Dimensions,
  I18nManager,
  Keyboard,
  View,
} from 'react-native';

function emulateLayoutDirection(interfaceLanguage) {
  const dir = interfaceLanguage === 'ar' ? 'rtl' : 'ltr';
  Object.assign(document.documentElement, { dir, lang: interfaceLanguage });
  I18nManager.isRTL = dir === 'rtl';
  AppRegistry.setWrapperComponentProvider(
    () =>
      ({ children }) =>
        createElement(View, { dir, style: { flex: 1 } }, children),
  );
}

// Chromium applies text-size-adjust only under mobile emulation.
function emulateFontScale(fontScale) {
  document.documentElement.style.textSizeAdjust = `${fontScale * 100}%`;
  const applyFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

function emulateKeyboardEvents() {
  let isKeyboardVisible = false;

  function setKeyboardVisible(isVisible) {
    isKeyboardVisible = isVisible;
    DeviceEventEmitter.emit(isVisible ? 'keyboardDidShow' : 'keyboardDidHide');
  }

  Object.assign(Keyboard, {
    isVisible: () => isKeyboardVisible,
    addListener: (eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
  });
  return { setKeyboardVisible };
}

/** Supplies the phone state that react-native-web leaves constant. */
export function emulatePhone({ interfaceLanguage, fontScale }) {
  emulateLayoutDirection(interfaceLanguage);
  emulateFontScale(fontScale);
  return emulateKeyboardEvents();
}
