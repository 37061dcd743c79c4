import { Platform } from 'react-native';
import { geolocationModule } from '../../test/native/geolocationModule';
import { permissionsModule } from '../../test/native/permissionsModule';
import { createLocationService } from './locationService';

const TIMEOUT_MS = 10_000;
const POSITION = {
  coords: { latitude: 38.7223, longitude: -9.1393, accuracy: 12, speed: 0 },
  timestamp: Date.UTC(2026, 4, 1, 12, 30),
};
const EXPECTED_PERMISSIONS = Platform.select({
  android: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
  ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
});

const { getFix } = createLocationService();

async function grantApproximateLocation(permission) {
  return permission.endsWith('FINE_LOCATION') ? 'denied' : 'granted';
}

async function expectErrorCode(promise, code) {
  await expect(promise).rejects.toBeInstanceOf(Error);
  await expect(promise).rejects.toHaveProperty('code', code);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  permissionsModule.check.mockResolvedValue('denied');
  permissionsModule.request.mockResolvedValue('granted');
  geolocationModule.requestAuthorization.mockResolvedValue('denied');
  geolocationModule.getCurrentPosition.mockImplementation(
    (_options, onSuccess) => onSuccess(POSITION),
  );
});

afterEach(() => {
  jest.useRealTimers();
});

describe('position', () => {
  test('converts the native position to a fix', async () => {
    await expect(getFix(TIMEOUT_MS)).resolves.toEqual({
      latitude: 38.7223,
      longitude: -9.1393,
      accuracyM: 12,
      takenAt: '2026-05-01T12:30:00.000Z',
    });
  });

  test.each([
    ['disables the position cache', { maximumAge: 0 }],
    ['sets the native timeout', { timeout: TIMEOUT_MS }],
    [
      'skips the system settings dialog',
      { showLocationDialog: false, forceRequestLocation: true },
    ],
  ])('%s', async (_description, expectedOptions) => {
    await getFix(TIMEOUT_MS);

    const [options] = geolocationModule.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject(expectedOptions);
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [4, 'unavailable'],
    [5, 'unavailable'],
    [-1, 'unavailable'],
  ])('maps native error %i to "%s"', async (code, expectedCode) => {
    geolocationModule.getCurrentPosition.mockImplementation(
      (_options, _onSuccess, onError) => onError({ code, message: 'failed' }),
    );

    await expectErrorCode(getFix(TIMEOUT_MS), expectedCode);
  });

  test('rejects with "unavailable" when the native call throws', async () => {
    geolocationModule.getCurrentPosition.mockImplementation(() => {
      throw new Error('native exception');
    });

    await expectErrorCode(getFix(TIMEOUT_MS), 'unavailable');
  });
});

describe('permission', () => {
  test("requests the platform's foreground permissions", async () => {
    await getFix(TIMEOUT_MS);

    expect(permissionsModule.request.mock.calls.flat()).toEqual(
      EXPECTED_PERMISSIONS,
    );
  });

  test('accepts approximate location', async () => {
    permissionsModule.request.mockImplementation(grantApproximateLocation);

    await expect(getFix(TIMEOUT_MS)).resolves.toHaveProperty('latitude');
  });

  test('does not prompt once approximate location is granted', async () => {
    permissionsModule.check.mockImplementation(grantApproximateLocation);

    await getFix(TIMEOUT_MS);

    expect(permissionsModule.request).not.toHaveBeenCalled();
  });

  test.each(['denied', 'blocked'])(
    'rejects with "denied" for the status "%s"',
    async status => {
      permissionsModule.request.mockResolvedValue(status);

      await expectErrorCode(getFix(TIMEOUT_MS), 'denied');
      expect(geolocationModule.getCurrentPosition).not.toHaveBeenCalled();
    },
  );

  test('rejects with "unavailable" when location services are off', async () => {
    if (Platform.OS === 'ios') {
      permissionsModule.request.mockResolvedValue('blocked');
      geolocationModule.requestAuthorization.mockResolvedValue('disabled');
    } else {
      geolocationModule.getCurrentPosition.mockImplementation(
        (_options, _onSuccess, onError) => onError({ code: 2 }),
      );
    }

    await expectErrorCode(getFix(TIMEOUT_MS), 'unavailable');
  });

  test('rejects with "unavailable" when the request fails', async () => {
    permissionsModule.request.mockRejectedValue(new Error('no activity'));

    await expectErrorCode(getFix(TIMEOUT_MS), 'unavailable');
  });
});

describe('timeout', () => {
  test('rejects at timeoutMs when the native module never responds', async () => {
    geolocationModule.getCurrentPosition.mockImplementation(() => {});
    const onRejected = jest.fn();
    getFix(TIMEOUT_MS).catch(error => onRejected(error.code));

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    expect(onRejected).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith('timeout');
  });

  test('excludes the time that the permission prompt is open', async () => {
    let resolvePrompt;
    permissionsModule.request.mockReturnValue(
      new Promise(resolve => {
        resolvePrompt = resolve;
      }),
    );
    const pendingFix = getFix(TIMEOUT_MS);

    await jest.advanceTimersByTimeAsync(2 * TIMEOUT_MS);
    resolvePrompt('granted');

    await expect(pendingFix).resolves.toHaveProperty('latitude');
  });

  test('clears its timer after a fix', async () => {
    await getFix(TIMEOUT_MS);

    expect(jest.getTimerCount()).toBe(0);
  });
});
