import {
  getCorruptCopyKey,
  SETTINGS_KEY,
  TRIP_INDEX_KEY,
} from '../../src/persistence/storageKeys';
import {
  deleteTrip,
  listTripsInHistory,
  loadFinishedTrips,
  purgeDeletedTrips,
} from '../../src/store/tripThunks';
import {
  countUnreadableTrips,
  driveSeconds,
  getFinishedTrips,
  getHeldResources,
  getLaunchStatus,
  getLiveTrip,
  listTripKeys,
  NO_RESOURCES,
  recordTrip,
  rejectCalls,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  flushPromises,
  launchRuntime,
  relaunchRuntime,
} from '../support/testRuntime';

const EMPTY_STORAGE = new Map([
  [TRIP_INDEX_KEY, '{"activeId":null,"finishedIds":[],"deletedIds":[]}'],
]);

let runtime;
let dispatch;
let storage;
let trip;
let otherTrip;

beforeEach(async () => {
  runtime = await createTestRuntime();
  dispatch = runtime.store.dispatch;
  storage = runtime.services.keyValueStorage;
  otherTrip = await recordTrip(runtime, 60);
  trip = await recordTrip(runtime, 400);
});

/** Withholds the result of the next `getMany` until the returned function is called. */
function delayNextRead() {
  const { getMany } = storage;
  let finishRead;
  const delay = new Promise(resolve => {
    finishRead = resolve;
  });
  jest.spyOn(storage, 'getMany').mockImplementationOnce(async keys => {
    const textsByKey = await getMany(keys);
    await delay;
    return textsByKey;
  });
  return finishRead;
}

describe('a deleted trip', () => {
  beforeEach(async () => {
    dispatch(deleteTrip(trip.id));
    await runtime.flushWrites();
  });

  test('is purged without touching another trip', async () => {
    await dispatch(purgeDeletedTrips([trip.id]));

    expect(listTripKeys(runtime, trip.id)).toEqual([]);
    expect(getFinishedTrips(runtime)).toEqual([otherTrip]);
    expect(await runtime.loadPoints(otherTrip.id)).toHaveLength(61);
  });

  test('is not purged after Undo', async () => {
    dispatch(listTripsInHistory([trip]));
    await dispatch(purgeDeletedTrips([trip.id]));
    await runtime.flushWrites();

    const relaunched = await relaunchRuntime(runtime);
    expect(getFinishedTrips(relaunched)).toEqual([trip, otherTrip]);
    expect(await relaunched.loadPoints(trip.id)).toHaveLength(401);
  });

  test('is not purged when Undo comes while the purge lists the keys', async () => {
    const pendingPurge = dispatch(purgeDeletedTrips([trip.id]));
    dispatch(listTripsInHistory([trip]));
    await pendingPurge;

    expect(await runtime.loadPoints(trip.id)).toHaveLength(401);
  });

  test('is purged at the next launch after a kill', async () => {
    const relaunched = await relaunchRuntime(runtime);

    expect(getFinishedTrips(relaunched)).toEqual([otherTrip]);
    expect(listTripKeys(relaunched, trip.id)).toEqual([]);
  });

  test.each(['reads', 'writes'])(
    'is purged at the next launch when %s fail',
    async failure => {
      storage.failure.setValue(failure);
      await dispatch(purgeDeletedTrips([trip.id]));

      expect(listTripKeys(await relaunchRuntime(runtime), trip.id)).toEqual([]);
    },
  );

  test('does not fail a launch that cannot purge it', async () => {
    const relaunched = await relaunchRuntime(runtime, {
      configureServices: services =>
        rejectCalls(services.keyValueStorage, 'getAllKeys'),
    });

    expect(getLaunchStatus(relaunched)).toBe('ready');
    expect(getFinishedTrips(relaunched)).toEqual([otherTrip]);
  });
});

describe('Delete all data', () => {
  test('returns the store to the state of a first run', async () => {
    await runtime.deleteStoredData();

    const firstRun = await launchRuntime();
    expect(runtime.store.getState()).toEqual(firstRun.store.getState());
  });

  test('leaves only an empty trip index in storage', async () => {
    runtime.entries.set(getCorruptCopyKey(SETTINGS_KEY, 0), '"{"');

    await runtime.deleteStoredData();
    await runtime.flushWrites();

    expect(runtime.entries).toEqual(EMPTY_STORAGE);
  });

  test('ends and removes the trip in progress', async () => {
    await runtime.recorder.startRecording();
    await driveSeconds(runtime, 20);

    await runtime.deleteStoredData();
    await driveSeconds(runtime, 20);

    expect(getLiveTrip(runtime).trip).toBeNull();
    expect(getHeldResources(runtime)).toEqual(NO_RESOURCES);
    expect(runtime.entries).toEqual(EMPTY_STORAGE);
  });

  test('succeeds when the shared files cannot be removed', async () => {
    const removeSharedFiles = rejectCalls(
      runtime.services.fileSharing,
      'removeSharedFiles',
    );

    await runtime.deleteStoredData();

    expect(removeSharedFiles).toHaveBeenCalled();
    expect(getLaunchStatus(runtime)).toBe('ready');
  });

  test('is not undone by a History load that finishes after it', async () => {
    const finishRead = delayNextRead();
    const pendingLoad = dispatch(loadFinishedTrips());

    await runtime.deleteStoredData();
    finishRead();
    await pendingLoad;

    expect(getFinishedTrips(runtime)).toEqual([]);
    expect(countUnreadableTrips(runtime)).toBe(0);
  });

  test('is not undone by a purge that overlaps it', async () => {
    dispatch(deleteTrip(trip.id));
    const finishRead = delayNextRead();
    const pendingDeletion = runtime.deleteStoredData();
    await flushPromises();

    await dispatch(purgeDeletedTrips([trip.id]));
    finishRead();
    await pendingDeletion;
    await runtime.flushWrites();

    expect(runtime.entries).toEqual(EMPTY_STORAGE);
  });

  test('keeps a later trip when its writes are retried', async () => {
    storage.failure.setValue('writes');
    await runtime.deleteStoredData();
    const newTrip = await recordTrip(runtime, 30);

    storage.failure.setValue('none');
    await runtime.flushWrites();

    const relaunched = await relaunchRuntime(runtime);
    expect(getFinishedTrips(relaunched)).toEqual([newTrip]);
    expect(await relaunched.loadPoints(newTrip.id)).toHaveLength(31);
  });
});
