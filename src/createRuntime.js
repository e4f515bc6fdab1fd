import { createStoredDataLoader } from './persistence/storedDataLoader';
import { createTrackRepository } from './persistence/trackRepository';
import { createTripRepository } from './persistence/tripRepository';
import { createWriteQueue } from './persistence/writeQueue';
import { createTripRecorder } from './recording/tripRecorder';
import { createAppStore } from './store/createAppStore';
import { locationSwitchReported } from './store/slices/locationAccessSlice';
import {
  removeSharedFiles,
  writeFailureChanged,
} from './store/slices/storageSlice';

/**
 * Builds everything that outlives the screens and starts loading stored data.
 * Android can destroy the activity while a recording keeps JavaScript running,
 * so an entry point calls this once, outside React.
 */
export function createRuntime(services) {
  const writeQueue = createWriteQueue(services.keyValueStorage, isFailing =>
    store.dispatch(writeFailureChanged(isFailing)),
  );
  const repositories = {
    tripRepository: createTripRepository(writeQueue),
    trackRepository: createTrackRepository(writeQueue),
  };
  const store = createAppStore({ services, ...repositories });
  const recorder = createTripRecorder({
    services,
    store,
    writeQueue,
    ...repositories,
  });
  const loader = createStoredDataLoader({
    services,
    store,
    writeQueue,
    recorder,
    ...repositories,
  });

  // The user may be returning from the system settings.
  services.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      store.dispatch(locationSwitchReported({ isSwitchedOff: false }));
      recorder.verifyPermission();
    }
  });
  // The receiving app may read a shared file late, so it is kept until this launch.
  store.dispatch(removeSharedFiles());

  return {
    services,
    store,
    recorder,
    loadPoints: repositories.trackRepository.loadPoints,
    flushWrites: writeQueue.flushWrites,
    ...loader,
    initialLoad: loader.loadStoredData(),
  };
}
