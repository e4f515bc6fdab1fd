import { createRegionalSettings } from '../config/defaultSettings';
import { recoverActiveTrip } from '../recording/tripRecovery';
import {
  launchStatusChanged,
  removeSharedFiles,
  selectCorruptKey,
} from '../store/slices/storageSlice';
import { tripsCleared } from '../store/slices/tripsSlice';
import { loadFinishedTrips, purgeDeletedTrips } from '../store/tripThunks';
import { loadSlices, persistSliceChanges } from './slicePersistence';
import { CorruptValueError, NewerSchemaError } from './storageErrors';
import { clearStorage, quarantineValue } from './storageMaintenance';

function describeFailure(error) {
  if (error instanceof CorruptValueError) {
    return { launchStatus: 'corrupt', corruptKey: error.key };
  }
  return {
    launchStatus:
      error instanceof NewerSchemaError ? 'newerSchema' : 'readFailed',
  };
}

/** Brings stored data into the store and reports the outcome as `launchStatus`. */
export function createStoredDataLoader(dependencies) {
  const { services, store, writeQueue, tripRepository, recorder } =
    dependencies;
  let stopPersistence = null;
  let isLaunching = false;

  async function readLaunchData() {
    const defaultSettings = createRegionalSettings(services.deviceLocale);
    await loadSlices({ store, writeQueue, defaultSettings });
    const { activeId } = await tripRepository.loadIndex();
    await recorder.verifyPermission();
    if (activeId) {
      await recoverActiveTrip(activeId, dependencies);
    }
  }

  /** Ignores a call during another launch, as from a button that is pressed twice. */
  async function launchApp(prepareStorage) {
    if (isLaunching) {
      return;
    }
    isLaunching = true;
    stopPersistence?.();
    store.dispatch(launchStatusChanged({ launchStatus: 'loading' }));
    store.dispatch(tripsCleared());
    try {
      await prepareStorage?.();
      await readLaunchData();
    } catch (error) {
      store.dispatch(launchStatusChanged(describeFailure(error)));
      return;
    } finally {
      isLaunching = false;
    }
    // Persistence attaches only now: a failed read must never look like a first run.
    stopPersistence = persistSliceChanges({ store, writeQueue });
    store.dispatch(launchStatusChanged({ launchStatus: 'ready' }));
    // A trip that is deleted from now on keeps its data for Undo.
    const deletedIds = tripRepository.getDeletedIds();
    await store.dispatch(loadFinishedTrips());
    await store.dispatch(purgeDeletedTrips(deletedIds));
  }

  function repairStoredData() {
    const corruptKey = selectCorruptKey(store.getState());
    return launchApp(() =>
      quarantineValue(writeQueue, corruptKey, services.clock.getNowMillis()),
    );
  }

  function deleteStoredData() {
    return launchApp(async () => {
      await recorder.discardRecording();
      await clearStorage(writeQueue, tripRepository);
      await store.dispatch(removeSharedFiles());
    });
  }

  return {
    loadStoredData: () => launchApp(),
    repairStoredData,
    deleteStoredData,
  };
}
