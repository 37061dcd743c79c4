import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const LOCATION_PERMISSIONS = Platform.select({
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
});

const POSITION_OPTIONS = {
  // iOS withholds a fix until it meets the requested accuracy, which at a finer
  // level can take the whole timeout.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  maximumAge: 0,
  // Android: use whichever providers are enabled. The system's settings dialog
  // would stay open while the timeout runs.
  forceRequestLocation: true,
  showLocationDialog: false,
};

const ERROR_CODE_BY_NATIVE_CODE = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

class LocationError extends Error {
  constructor(code, cause) {
    super(`The location request failed with code "${code}".`, { cause });
    this.name = 'LocationError';
    this.code = code;
  }
}

export function createLocationService() {
  return { getFix };
}

/**
 * Requests permission, then waits up to `timeoutMs` for a new fix. Rejects only
 * with an Error whose `code` is 'denied', 'timeout' or 'unavailable'.
 */
async function getFix(timeoutMs) {
  try {
    if (!(await requestPermission())) {
      throw new LocationError(await getPermissionErrorCode());
    }
    const { coords, timestamp } = await getPosition(timeoutMs);
    return {
      latitude: coords.latitude,
      longitude: coords.longitude,
      accuracyM: coords.accuracy,
      takenAt: new Date(timestamp).toISOString(),
    };
  } catch (error) {
    throw toLocationError(error);
  }
}

async function requestPermission() {
  // Without the check, Android would ask a user who granted approximate
  // location to upgrade to precise location.
  return (
    isAnyGranted(await checkMultiple(LOCATION_PERMISSIONS)) ||
    isAnyGranted(await requestMultiple(LOCATION_PERMISSIONS))
  );
}

function isAnyGranted(statusByPermission) {
  return Object.values(statusByPermission).includes(RESULTS.GRANTED);
}

async function getPermissionErrorCode() {
  if (Platform.OS !== 'ios') {
    return 'denied';
  }
  // iOS also reports a blocked permission while Location Services are off.
  // The status is already determined, so this call shows no prompt.
  const status = await Geolocation.requestAuthorization('whenInUse');
  return status === 'disabled' ? 'unavailable' : 'denied';
}

function getPosition(timeoutMs) {
  let timer;
  return new Promise((resolve, reject) => {
    // Android starts its native timer only after two Play services calls that
    // have no timeout.
    timer = setTimeout(() => reject(new LocationError('timeout')), timeoutMs);
    Geolocation.getCurrentPosition(resolve, reject, {
      ...POSITION_OPTIONS,
      timeout: timeoutMs,
    });
  }).finally(() => clearTimeout(timer));
}

function toLocationError(error) {
  if (error instanceof LocationError) {
    return error;
  }
  const code = ERROR_CODE_BY_NATIVE_CODE[error.code] ?? 'unavailable';
  return new LocationError(code, error);
}
