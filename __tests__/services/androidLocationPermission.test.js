import { Linking } from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import { androidLocationPermission } from '../../src/services/androidLocationPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'requestable'],
])(
  'a check with fine %s and coarse %s is %s',
  async (fine, coarse, expected) => {
    checkMultiple.mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse });

    expect(await androidLocationPermission.checkStatus()).toBe(expected);
  },
);

test.each([
  ['granted', 'granted', 'granted'],
  ['blocked', 'granted', 'approximate'],
  ['blocked', 'blocked', 'blocked'],
])(
  'a request with fine %s and coarse %s is %s',
  async (fine, coarse, expected) => {
    requestMultiple.mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse });

    expect(await androidLocationPermission.requestAccess()).toBe(expected);
  },
);

test('requests fine and coarse location together', async () => {
  await androidLocationPermission.requestAccess();

  expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
});

test('opens the app settings', async () => {
  await androidLocationPermission.openAppSettings();

  expect(openSettings).toHaveBeenCalledWith();
});

test('opens the page with the location switch', async () => {
  await androidLocationPermission.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
