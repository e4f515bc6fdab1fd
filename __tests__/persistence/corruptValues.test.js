import referenceVehicles from '../../src/data/referenceVehicles.json';
import {
  getChunkCountKey,
  getChunkKey,
  getCorruptCopyKey,
  getTripKey,
  SETTINGS_KEY,
  TRIP_INDEX_KEY,
  VEHICLES_KEY,
} from '../../src/persistence/storageKeys';
import { selectSelectedVehicle } from '../../src/store/slices/customVehiclesSlice';
import { selectCorruptKey } from '../../src/store/slices/storageSlice';
import {
  advanceClock,
  countUnreadableTrips,
  driveSeconds,
  getFinishedTrips,
  getLaunchStatus,
  getLiveTrip,
  recordTrip,
  rejectCalls,
} from '../support/runtimeDriver';
import { TEST_CAR } from '../support/testCar';
import {
  createTestRuntime,
  flushPromises,
  relaunchRuntime,
} from '../support/testRuntime';

const MALFORMED_TEXT = '{"truncated';

// A process that was killed with two finished trips and 400 s of a third.
let killed;
let olderTrip;
let newerTrip;
let activeTripId;

beforeEach(async () => {
  killed = await createTestRuntime({ settings: { units: 'us' } });
  olderTrip = await recordTrip(killed, 30);
  newerTrip = await recordTrip(killed, 60);
  await killed.recorder.startRecording();
  await driveSeconds(killed, 400);
  await advanceClock(killed, 5);
  activeTripId = getLiveTrip(killed).trip.id;
});

async function relaunchWithCorruptKey(key, text = MALFORMED_TEXT) {
  killed.entries.set(key, text);
  const runtime = await relaunchRuntime(killed);
  await flushPromises();
  return runtime;
}

async function repairCorruptKey(key) {
  const runtime = await relaunchWithCorruptKey(key);
  await runtime.repairStoredData();
  await flushPromises();
  return runtime;
}

describe.each([SETTINGS_KEY, VEHICLES_KEY, TRIP_INDEX_KEY])(
  'the key "%s"',
  key => {
    test.each([MALFORMED_TEXT, '', 'null', '[1]', '{"schemaVersion":1}'])(
      'with the text `%s` is reported and nothing is overwritten',
      async text => {
        const runtime = await relaunchWithCorruptKey(key, text);

        expect(getLaunchStatus(runtime)).toBe('corrupt');
        expect(selectCorruptKey(runtime.store.getState())).toBe(key);
        expect(runtime.entries).toEqual(killed.entries);
      },
    );

    test('is copied once when Repair is pressed twice', async () => {
      const runtime = await relaunchWithCorruptKey(key);

      await Promise.all([
        runtime.repairStoredData(),
        runtime.repairStoredData(),
      ]);
      await flushPromises();

      const copyKey = getCorruptCopyKey(
        key,
        runtime.services.clock.getNowMillis(),
      );
      expect(
        [...runtime.entries].filter(
          ([storedKey]) => !killed.entries.has(storedKey),
        ),
      ).toEqual([[copyKey, JSON.stringify(MALFORMED_TEXT)]]);
    });

    test('stays repaired at the next launch', async () => {
      const runtime = await relaunchRuntime(await repairCorruptKey(key));

      expect(getLaunchStatus(runtime)).toBe('ready');
    });

    test('is repaired without changing the trips', async () => {
      const runtime = await repairCorruptKey(key);

      expect(getFinishedTrips(runtime)).toEqual([newerTrip, olderTrip]);
      expect(getLiveTrip(runtime).totals.durationS).toBe(400);
    });
  },
);

test('repairing the settings resets them and keeps the vehicles', async () => {
  const { store } = await repairCorruptKey(SETTINGS_KEY);

  expect(store.getState()).toMatchObject({
    settings: { units: 'metric' },
    customVehicles: [TEST_CAR],
  });
});

test('repairing the vehicles keeps the settings and selects a reference vehicle', async () => {
  const { store } = await repairCorruptKey(VEHICLES_KEY);

  expect(store.getState()).toMatchObject({
    settings: { units: 'us' },
    customVehicles: [],
  });
  expect(selectSelectedVehicle(store.getState())).toEqual(referenceVehicles[0]);
});

describe('a missing trip index', () => {
  beforeEach(() => {
    killed.entries.delete(TRIP_INDEX_KEY);
  });

  test('is rebuilt from the trip records', async () => {
    const runtime = await relaunchRuntime(killed);

    expect(getFinishedTrips(runtime)).toEqual([newerTrip, olderTrip]);
    expect(getLiveTrip(runtime).totals.durationS).toBe(400);
  });

  test('is rebuilt with the ids of corrupt records', async () => {
    const runtime = await relaunchWithCorruptKey(getTripKey(olderTrip.id));

    expect(countUnreadableTrips(runtime)).toBe(1);
  });

  test('is rebuilt without a discarded trip', async () => {
    killed.entries.set(
      getTripKey(olderTrip.id),
      JSON.stringify({ ...olderTrip, state: 'discarded' }),
    );

    const runtime = await relaunchRuntime(killed);

    expect(getFinishedTrips(runtime)).toEqual([newerTrip]);
  });

  test('is rebuilt with only the newest unfinished trip in progress', async () => {
    const pausedTrip = { ...olderTrip, state: 'paused' };
    killed.entries.set(getTripKey(pausedTrip.id), JSON.stringify(pausedTrip));

    const runtime = await relaunchRuntime(killed);

    expect(getLiveTrip(runtime).trip.id).toBe(activeTripId);
    expect(getFinishedTrips(runtime)).toEqual([newerTrip, pausedTrip]);
  });

  test('is a failed read when the keys cannot be listed', async () => {
    const runtime = await relaunchRuntime(killed, {
      configureServices: services =>
        rejectCalls(services.keyValueStorage, 'getAllKeys'),
    });

    expect(getLaunchStatus(runtime)).toBe('readFailed');
  });
});

test('a missing chunk count is not read as an empty track', async () => {
  const key = getChunkCountKey(olderTrip.id);
  killed.entries.delete(key);

  const runtime = await relaunchRuntime(killed);

  await expect(runtime.loadPoints(olderTrip.id)).rejects.toThrow(key);
});

describe('a corrupt record', () => {
  test('of a finished trip is counted, kept and hides no other', async () => {
    const key = getTripKey(olderTrip.id);

    const runtime = await relaunchWithCorruptKey(key);

    expect(getFinishedTrips(runtime)).toEqual([newerTrip]);
    expect(countUnreadableTrips(runtime)).toBe(1);
    expect(runtime.entries.get(key)).toBe(MALFORMED_TEXT);
  });

  test('of the trip in progress is counted and kept with its points', async () => {
    const key = getTripKey(activeTripId);

    const runtime = await relaunchWithCorruptKey(key);

    expect(countUnreadableTrips(runtime)).toBe(1);
    expect(runtime.entries.get(key)).toBe(MALFORMED_TEXT);
    expect(await runtime.loadPoints(activeTripId)).toHaveLength(401);
  });
});

describe.each([
  ['a malformed chunk', tripId => getChunkKey(tripId, 0), MALFORMED_TEXT],
  ['a malformed chunk count', getChunkCountKey, MALFORMED_TEXT],
  ['a chunk count of 0', getChunkCountKey, '0'],
])('%s', (_, getKey, text) => {
  test('leaves a finished trip in History without its points', async () => {
    const key = getKey(olderTrip.id);

    const runtime = await relaunchWithCorruptKey(key, text);

    expect(getFinishedTrips(runtime)).toEqual([newerTrip, olderTrip]);
    await expect(runtime.loadPoints(olderTrip.id)).rejects.toThrow(key);
  });

  test('moves the trip in progress to History with the totals of its record', async () => {
    const key = getKey(activeTripId);

    const runtime = await relaunchWithCorruptKey(key, text);

    expect(getLiveTrip(runtime).trip).toBeNull();
    const [trip] = getFinishedTrips(runtime);
    expect(trip.id).toBe(activeTripId);
    expect(trip.durationS).toBeGreaterThanOrEqual(300);
    expect(runtime.entries.get(key)).toBe(text);
  });
});
