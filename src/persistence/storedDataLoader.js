import { createRegionalSettings } from '../config/defaultSettings';
import { recoverActiveTrip } from '../recording/tripRecovery';
import {
  launchStatusChanged,
  selectCorruptKey,
} from '../store/slices/storageSlice';
import { tripsCleared } from '../store/slices/tripsSlice';
import { loadFinishedTrips } from '../store/tripThunks';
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

  async function readLaunchData() {
    const defaultSettings = createRegionalSettings(services.deviceLocale);
    await loadSlices({ store, writeQueue, defaultSettings });
    const tripIndex = await tripRepository.loadIndex();
    await recorder.verifyPermission();
    if (tripIndex.activeId) {
      await recoverActiveTrip(tripIndex.activeId, dependencies);
    }
    return tripIndex;
  }

  async function launchApp(prepareStorage) {
    stopPersistence?.();
    store.dispatch(launchStatusChanged({ launchStatus: 'loading' }));
    store.dispatch(tripsCleared());
    let tripIndex;
    try {
      await prepareStorage?.();
      tripIndex = await readLaunchData();
    } catch (error) {
      store.dispatch(launchStatusChanged(describeFailure(error)));
      return;
    }
    // Persistence attaches only now: a failed read must never look like a first run.
    stopPersistence = persistSliceChanges({ store, writeQueue });
    store.dispatch(launchStatusChanged({ launchStatus: 'ready' }));
    await store.dispatch(loadFinishedTrips());
    await tripRepository.purgeTrips(tripIndex.deletedIds);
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
      await clearStorage(writeQueue);
      await services.fileSharing.removeSharedFiles();
    });
  }

  return {
    loadStoredData: () => launchApp(),
    repairStoredData,
    deleteStoredData,
  };
}
