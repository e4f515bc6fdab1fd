import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// The library's defaults deliver one coarse fix every 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};
// The fix filter accepts a null accuracy and drops a negative one.
const INVALID_ACCURACY_M = -1;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  locationProvider: 'android',
});

// Android omits `altitudeAccuracy`, and reports an unknown altitude or speed as 0.
function hasAltitude({ altitudeAccuracy }) {
  return altitudeAccuracy === undefined || altitudeAccuracy > 0;
}

function convertToFix({ timestamp, coords }) {
  return {
    timestampMillis: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMs: coords.speed >= 0 ? coords.speed : null,
    altM: hasAltitude(coords) ? coords.altitude : null,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : INVALID_ACCURACY_M,
  };
}

// POSITION_UNAVAILABLE means that location is off on Android, but is transient on iOS.
function isRefusal(error) {
  return (
    error.code === error.PERMISSION_DENIED ||
    (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android')
  );
}

export const locationSource = {
  /** One watch at a time: the library's watch ids collide otherwise. */
  watchFixes({ onFix, onRefusal }) {
    const watchId = Geolocation.watchPosition(
      position => onFix(convertToFix(position)),
      error => {
        if (isRefusal(error)) {
          onRefusal();
        }
      },
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
