import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';

import { bindNativeEvents } from './nativeEvents';

const MIN_ON_DEVICE_API_LEVEL = 33;

/**
 * Android's offline preference means offline only, so it is safe only where a
 * missing language model has its own error code to retry on.
 */
export function canPreferOnDevice() {
  return Platform.OS === 'ios' || Platform.Version >= MIN_ON_DEVICE_API_LEVEL;
}

function buildStartOptions(prefersOnDevice) {
  if (Platform.OS === 'ios') {
    return {
      prefersOnDeviceRecognition: prefersOnDevice,
      addsPunctuation: true,
    };
  }
  return {
    EXTRA_PREFER_OFFLINE: prefersOnDevice,
    EXTRA_ENABLE_FORMATTING: true,
    EXTRA_MASK_OFFENSIVE_WORDS: false,
    REQUEST_PERMISSIONS_AUTO: false,
  };
}

/** Gives one request at a time access to the library's single recognizer. */
export function createRecognizer() {
  let activeRequest = null;
  let pendingDestroy = Promise.resolve();

  bindNativeEvents(() =>
    activeRequest?.isStarted ? activeRequest.handlers : null,
  );

  return {
    async start({ locale, prefersOnDevice, handlers }) {
      const request = { handlers, isStarted: false };
      activeRequest = request;
      // A destroy() that completes after start() would remove its listeners.
      await pendingDestroy;
      if (activeRequest === request) {
        request.isStarted = true;
        await Voice.start(locale, buildStartOptions(prefersOnDevice));
      }
    },

    stop() {
      return Voice.stop();
    },

    /** Native calls run in order, so this also ends a start in progress. */
    release() {
      activeRequest = null;
      const destroyed = Voice.destroy().catch(error => {
        console.warn('Voice.destroy() failed.', error);
      });
      pendingDestroy = pendingDestroy.then(() => destroyed);
    },
  };
}
