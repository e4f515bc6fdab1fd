import {
  getChunkCountKey,
  getChunkKey,
  getTripKey,
} from '../../src/persistence/storageKeys';
import {
  createRecordingRuntime,
  driveSeconds,
  getLiveTrip,
} from '../support/runtimeDriver';

/** Drives for 10 s and returns the keys that were written, in order of first write. */
async function listNextWrittenKeys(runtime) {
  const setMany = jest.spyOn(runtime.services.keyValueStorage, 'setMany');
  await driveSeconds(runtime, 10);
  return [
    ...new Set(
      setMany.mock.calls.flatMap(([textsByKey]) => Object.keys(textsByKey)),
    ),
  ];
}

test('a save within a chunk writes only that chunk', async () => {
  const runtime = await createRecordingRuntime({ durationS: 400 });
  const tripId = getLiveTrip(runtime).trip.id;

  expect(await listNextWrittenKeys(runtime)).toEqual([getChunkKey(tripId, 1)]);
});

test('a save that adds a chunk then writes the chunk count and the record', async () => {
  const runtime = await createRecordingRuntime({ durationS: 295 });
  const tripId = getLiveTrip(runtime).trip.id;

  expect(await listNextWrittenKeys(runtime)).toEqual([
    getChunkKey(tripId, 0),
    getChunkKey(tripId, 1),
    getChunkCountKey(tripId),
    getTripKey(tripId),
  ]);
});
