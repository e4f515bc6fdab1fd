import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  RESULTS,
} from 'react-native-permissions';

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const ACCURACY_PURPOSE_KEY = 'TripRecording';

/** Resolves to 'blocked' also when Location Services are off for every app. */
async function checkStatus() {
  const result = await check(LOCATION_WHEN_IN_USE);
  if (result !== RESULTS.GRANTED) {
    return result === RESULTS.DENIED ? 'requestable' : 'blocked';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function requestAccess() {
  if ((await checkStatus()) === 'approximate') {
    await requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY });
  } else {
    await request(LOCATION_WHEN_IN_USE);
  }
  return checkStatus();
}

export const iosLocationPermission = {
  checkStatus,
  requestAccess,
  openAppSettings: () => openSettings(),
  // iOS has no public link to the Location Services page.
  openLocationSettings: () => openSettings(),
};
