import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const REQUIRED_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

async function requestMissingPermissions() {
  for (const permission of REQUIRED_PERMISSIONS) {
    let status = await check(permission);
    // DENIED means that the permission is not granted and can be requested.
    if (status === RESULTS.DENIED) {
      status = await request(permission);
    }
    if (status !== RESULTS.GRANTED) {
      return false;
    }
  }
  return true;
}

/**
 * Returns a function that resolves to whether every permission is granted.
 * Concurrent calls share one request, because Android denies a second request
 * while a prompt is open.
 */
export function createPermissionRequester() {
  let pendingRequest = null;

  return function requestPermissions() {
    pendingRequest ??= requestMissingPermissions().finally(() => {
      pendingRequest = null;
    });
    return pendingRequest;
  };
}
