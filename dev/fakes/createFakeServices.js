import { createObservable } from './emitter';
import { createFakeBackgroundTimer } from './fakeBackgroundTimer';
import { createFakeClock } from './fakeClock';
import { createFakeFilePicker, createFakeFileSharing } from './fakeFiles';
import { createFakeGridIntensityProvider } from './fakeGridIntensityProvider';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { FAKE_LOCALES } from './fakeLocales';
import { createFakeLocationPermission } from './fakeLocationPermission';
import { createFakeLocationSource } from './fakeLocationSource';
import { createFakeRecordingNotification } from './fakeRecordingNotification';

function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservable(true);
  // Screens call `isForeground` while rendering, so a failure here is a render error.
  const isFailing = createObservable(false);
  isFailing.subscribe(() => setValue(getValue()));

  function isForeground() {
    if (isFailing.getValue()) {
      throw new Error('Simulated render error');
    }
    return getValue();
  }

  return { isForeground, setForeground: setValue, subscribe, isFailing };
}

function createFakeConnectivity() {
  const isConnected = createObservable(true);
  return { isConnected, isOffline: async () => !isConnected.getValue() };
}

function createFakeScreenWakeLock() {
  const { getValue, setValue } = createObservable(false);
  return { isScreenKeptAwake: getValue, setScreenKeptAwake: setValue };
}

function createFakeSystemAppearance() {
  const { getValue, setValue } = createObservable('system');
  return { getTheme: getValue, applyTheme: setValue };
}

/** The argument of `createRuntime` for the preview and the tests. */
export function createFakeServices({
  storageBackend,
  nowMillis,
  permission = 'granted',
  region = 'IE',
}) {
  const clock = createFakeClock(nowMillis);
  const appLifecycle = createFakeAppLifecycle();
  const locationSource = createFakeLocationSource(clock);

  return {
    appLifecycle,
    backgroundTimer: createFakeBackgroundTimer(clock),
    clock,
    connectivity: createFakeConnectivity(),
    deviceLocale: FAKE_LOCALES[region],
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    gridIntensityProvider: createFakeGridIntensityProvider(),
    haptics: { triggerFeedback() {} },
    keyValueStorage: createFakeKeyValueStorage(storageBackend),
    locationPermission: createFakeLocationPermission({
      initialStatus: permission,
      appLifecycle,
      locationSource,
    }),
    locationSource,
    recordingNotification: createFakeRecordingNotification(),
    screenWakeLock: createFakeScreenWakeLock(),
    systemAppearance: createFakeSystemAppearance(),
    TileMap: null,
  };
}
