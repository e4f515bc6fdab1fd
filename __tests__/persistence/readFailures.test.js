import {
  getChunkCountKey,
  getChunkKey,
  getTripKey,
  SETTINGS_KEY,
  TRIP_INDEX_KEY,
  VEHICLES_KEY,
} from '../../src/persistence/storageKeys';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { selectTripsLoadStatus } from '../../src/store/slices/tripsSlice';
import { loadFinishedTrips } from '../../src/store/tripThunks';
import {
  createSavedRecording,
  getFinishedTrips,
  getLaunchStatus,
  getLiveTrip,
  recordTrip,
  rejectCalls,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  flushPromises,
  launchRuntime,
  relaunchRuntime,
} from '../support/testRuntime';

/** Relaunches with every read of `key` failing until the spy on `getMany` is restored. */
function relaunchWithFailingKey(runtime, key) {
  return relaunchRuntime(runtime, {
    configureServices({ keyValueStorage }) {
      const { getMany } = keyValueStorage;
      jest.spyOn(keyValueStorage, 'getMany').mockImplementation(async keys => {
        if (keys.includes(key)) {
          throw new Error(`Simulated read failure of key "${key}"`);
        }
        return getMany(keys);
      });
    },
  });
}

describe.each([
  ['the settings', () => SETTINGS_KEY],
  ['the vehicles', () => VEHICLES_KEY],
  ['the trip index', () => TRIP_INDEX_KEY],
  ['the record of the trip in progress', getTripKey],
  ['the chunk count of the trip in progress', getChunkCountKey],
  ['a chunk of the trip in progress', tripId => getChunkKey(tripId, 0)],
])('a failed read of %s', (_, getKey) => {
  async function failLaunch() {
    const killed = await createSavedRecording({ durationS: 100 });
    const key = getKey(getLiveTrip(killed).trip.id);
    return { killed, runtime: await relaunchWithFailingKey(killed, key) };
  }

  test('is reported and overwrites nothing', async () => {
    const { killed, runtime } = await failLaunch();

    runtime.store.dispatch(settingsChanged({ outsideC: 5 }));
    await runtime.flushWrites();

    expect(getLaunchStatus(runtime)).toBe('readFailed');
    expect(runtime.entries).toEqual(killed.entries);
  });

  test('can be retried', async () => {
    const { runtime } = await failLaunch();

    runtime.services.keyValueStorage.getMany.mockRestore();
    await runtime.loadStoredData();

    expect(getLaunchStatus(runtime)).toBe('ready');
    expect(getLiveTrip(runtime).totals.distanceM).toBe(2500);
  });
});

describe('a failed read of a finished trip', () => {
  async function failHistoryLoad() {
    const killed = await createTestRuntime();
    const trip = await recordTrip(killed, 60);
    const runtime = await relaunchWithFailingKey(killed, getTripKey(trip.id));
    return { trip, runtime };
  }

  test('fails only History', async () => {
    const { runtime } = await failHistoryLoad();

    expect(getLaunchStatus(runtime)).toBe('ready');
    expect(selectTripsLoadStatus(runtime.store.getState())).toBe('failed');
  });

  test('can be retried', async () => {
    const { trip, runtime } = await failHistoryLoad();

    runtime.services.keyValueStorage.getMany.mockRestore();
    await runtime.store.dispatch(loadFinishedTrips());

    expect(getFinishedTrips(runtime)).toEqual([trip]);
  });

  test('keeps that trip when another is recorded', async () => {
    const { trip, runtime } = await failHistoryLoad();

    const newTrip = await recordTrip(runtime, 30);

    const relaunched = await relaunchRuntime(runtime);
    expect(getFinishedTrips(relaunched)).toEqual([newTrip, trip]);
  });
});

test('a launch that finds no value writes none', async () => {
  const runtime = await launchRuntime();

  await runtime.flushWrites();

  expect(runtime.entries.size).toBe(0);
});

test('a newer schemaVersion is reported and nothing is overwritten', async () => {
  const killed = await createSavedRecording({ durationS: 100 });
  killed.entries.set(SETTINGS_KEY, '{"schemaVersion":999}');

  const runtime = await relaunchRuntime(killed);
  runtime.store.dispatch(settingsChanged({ outsideC: 5 }));
  await runtime.flushWrites();

  expect(getLaunchStatus(runtime)).toBe('newerSchema');
  expect(runtime.entries).toEqual(killed.entries);
});

test('a failure to remove the shared files does not prevent the launch', async () => {
  const runtime = await launchRuntime({
    configureServices: services =>
      rejectCalls(services.fileSharing, 'removeSharedFiles'),
  });
  await flushPromises();

  expect(runtime.services.fileSharing.removeSharedFiles).toHaveBeenCalled();
  expect(getLaunchStatus(runtime)).toBe('ready');
});
