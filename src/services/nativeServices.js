import { GRID_INTENSITY_URL, MAPS_SDK_KEY } from '@env';
import { Platform } from 'react-native';
import {
  bundledGridIntensityProvider,
  createHttpGridIntensityProvider,
} from '../grid/gridIntensityProviders';
import { androidLocationPermission } from './androidLocationPermission';
import { createAndroidRecordingNotification } from './androidRecordingNotification';
import { appLifecycle } from './appLifecycle';
import { backgroundTimer } from './backgroundTimer';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { deviceLocale } from './deviceLocale';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { GoogleTileMap } from './GoogleTileMap';
import { haptics } from './haptics';
import { iosLocationPermission } from './iosLocationPermission';
import { iosRecordingNotification } from './iosRecordingNotification';
import { keyValueStorage } from './keyValueStorage';
import { locationSource } from './locationSource';
import { screenWakeLock } from './screenWakeLock';
import { systemAppearance } from './systemAppearance';

const IS_ANDROID = Platform.OS === 'android';

/** The argument of `createRuntime` on a phone. */
export const nativeServices = {
  appLifecycle,
  backgroundTimer,
  clock,
  connectivity,
  deviceLocale,
  filePicker,
  fileSharing,
  gridIntensityProvider: GRID_INTENSITY_URL
    ? createHttpGridIntensityProvider(GRID_INTENSITY_URL)
    : bundledGridIntensityProvider,
  haptics,
  keyValueStorage,
  locationPermission: IS_ANDROID
    ? androidLocationPermission
    : iosLocationPermission,
  locationSource,
  recordingNotification: IS_ANDROID
    ? createAndroidRecordingNotification()
    : iosRecordingNotification,
  screenWakeLock,
  systemAppearance,
  TileMap: MAPS_SDK_KEY ? GoogleTileMap : null,
};
