import { createFakeLocationService } from './locationService';
import { createFakeMessengerLauncher } from './messengerLauncher';
import { createFakeSecretsService } from './secretsService';
import { createFakeSpeechService } from './speechService';
import { createFakeStorage } from './storage';
import { buildStoredData } from './storedData';
import { createWebCryptoService } from './webCryptoService';

function createFakeClipboardService() {
  const clipboard = {
    text: '',
    getText: async () => clipboard.text,
    setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeDeviceService(languageTags) {
  const device = {
    openSettingsCount: 0,
    vibrationCount: 0,
    colorScheme: null,
    focusedElement: null,

    getLanguageTags: () => languageTags,
    openSettings() {
      device.openSettingsCount += 1;
    },
    vibrate() {
      device.vibrationCount += 1;
    },
    setColorScheme(colorScheme) {
      device.colorScheme = colorScheme;
    },
    moveScreenReaderFocus(element) {
      device.focusedElement = element;
    },
  };
  return device;
}

/** `data` has partial `phrases`, `rules`, `keys` and `settings`; all optional. */
export function createFakeServices({ languageTags = ['en-US'], ...data } = {}) {
  const { storageEntries, passphrasesByKeyId } = buildStoredData(data);
  return {
    speech: createFakeSpeechService(),
    messenger: createFakeMessengerLauncher(),
    location: createFakeLocationService(),
    crypto: createWebCryptoService(),
    storage: createFakeStorage(storageEntries),
    secrets: createFakeSecretsService(passphrasesByKeyId),
    clipboard: createFakeClipboardService(),
    device: createFakeDeviceService(languageTags),
  };
}
