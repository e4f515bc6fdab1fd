import { Linking } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
// Android 12+ ignores a first request for fine location without coarse location.
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

function convertToStatus(resultsByPermission) {
  if (resultsByPermission[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'granted';
  }
  const coarseResult = resultsByPermission[ACCESS_COARSE_LOCATION];
  if (coarseResult === RESULTS.GRANTED) {
    return 'approximate';
  }
  return coarseResult === RESULTS.DENIED ? 'requestable' : 'blocked';
}

export const androidLocationPermission = {
  /** Never resolves to 'blocked': Android reveals that only to a request. */
  checkStatus: async () =>
    convertToStatus(await checkMultiple(LOCATION_PERMISSIONS)),
  requestAccess: async () =>
    convertToStatus(await requestMultiple(LOCATION_PERMISSIONS)),
  openAppSettings: () => openSettings(),
  openLocationSettings: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
