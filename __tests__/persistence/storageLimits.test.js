import { saveDrives } from '../../dev/seed/seedHistory';
import { buildCruiseFixes } from '../support/fixBuilders';
import {
  createRecordingRuntime,
  finishTrip,
  getFinishedTrips,
  getLiveTrip,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  NOW_MILLIS,
  relaunchRuntime,
} from '../support/testRuntime';

const MAX_VALUE_BYTES = 1000 * 1000;
const HOUR_S = 60 * 60;

function listOversizedKeys({ entries }) {
  return [...entries.keys()].filter(
    key => Buffer.byteLength(entries.get(key)) > MAX_VALUE_BYTES,
  );
}

test('a 10-hour recording reloads whole with no value over 1 MB', async () => {
  const killed = await createRecordingRuntime({ durationS: 10 * HOUR_S });

  const restored = await relaunchRuntime(killed);
  const trip = await finishTrip(restored);
  const runtime = await relaunchRuntime(restored);

  expect(trip).toMatchObject({
    ...getLiveTrip(killed).totals,
    distanceM: 900000,
  });
  expect(getFinishedTrips(runtime)).toEqual([trip]);
  expect(await runtime.loadPoints(trip.id)).toHaveLength(36001);
  expect(listOversizedKeys(runtime)).toEqual([]);
});

test('5,000 trips reload whole with no value over 1 MB', async () => {
  const killed = await createTestRuntime();
  const fixes = buildCruiseFixes({ speedMs: 25, durationS: 3 });
  const trips = await saveDrives(
    killed,
    Array.from({ length: 5000 }, (_, index) => ({
      startMillis: NOW_MILLIS - (index + 1) * HOUR_S * 1000,
      fixes,
    })),
  );
  await killed.flushWrites();

  const runtime = await relaunchRuntime(killed);

  const tracks = await Promise.all(
    trips.map(({ id }) => runtime.loadPoints(id)),
  );
  expect(getFinishedTrips(runtime)).toEqual(trips);
  expect(tracks.flat()).toHaveLength(5000 * fixes.length);
  expect(listOversizedKeys(runtime)).toEqual([]);
});
