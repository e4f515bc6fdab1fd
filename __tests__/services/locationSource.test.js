import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { locationSource } from '../../src/services/locationSource';
import { isFixAccurate } from '../../src/simulation/fixFilter';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const ANDROID_COORDS = {
  latitude: 53.3,
  longitude: -6.2,
  speed: 14,
  altitude: 20,
  accuracy: 4,
};

function startWatch() {
  const listeners = { onFix: jest.fn(), onRefusal: jest.fn() };
  const clearWatch = locationSource.watchFixes(listeners);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return { ...listeners, clearWatch, emitPosition, emitError, options };
}

function receiveFix(coords) {
  const { emitPosition, onFix } = startWatch();
  emitPosition({ timestamp: 5000, coords: { ...ANDROID_COORDS, ...coords } });
  return onFix.mock.lastCall[0];
}

test('configures the library not to request permission itself', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });
});

test('requests a precise fix every second, moving or not', () => {
  expect(startWatch().options).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
});

test('clears the watch that it started', () => {
  Geolocation.watchPosition.mockReturnValueOnce(1000);

  startWatch().clearWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('converts a position to a fix', () => {
  expect(receiveFix({})).toEqual({
    timestampMillis: 5000,
    lat: 53.3,
    lon: -6.2,
    speedMs: 14,
    altM: 20,
    accuracyM: 4,
  });
});

test('reports a negative speed as unknown', () => {
  expect(receiveFix({ speed: -1 }).speedMs).toBeNull();
});

test('keeps a speed of 0', () => {
  expect(receiveFix({ speed: 0 }).speedMs).toBe(0);
});

test.each([
  [-1, null],
  [0, null],
  [3, 20],
])('with altitudeAccuracy %d, altM is %p', (altitudeAccuracy, expected) => {
  expect(receiveFix({ altitudeAccuracy }).altM).toBe(expected);
});

test.each([0, -1])('a fix with accuracy %d fails the fix filter', accuracy => {
  expect(isFixAccurate(receiveFix({ accuracy }))).toBe(false);
});

test.each([
  ['android', 'PERMISSION_DENIED', 1],
  ['android', 'POSITION_UNAVAILABLE', 1],
  ['android', 'TIMEOUT', 0],
  ['ios', 'PERMISSION_DENIED', 1],
  ['ios', 'POSITION_UNAVAILABLE', 0],
])('on %s, %s calls onRefusal %d time(s)', (platform, errorName, callCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { emitError, onRefusal } = startWatch();

  emitError({ ...ERROR_CODES, code: ERROR_CODES[errorName] });

  expect(onRefusal).toHaveBeenCalledTimes(callCount);
});
