import { selectSelectedVehicle } from '../../src/store/slices/customVehiclesSlice';
import { selectSettings } from '../../src/store/slices/settingsSlice';
import {
  driveSeconds,
  finishTrip,
  getFinishedTrips,
  getLiveTrip,
  replayTotals,
} from '../support/runtimeDriver';
import { launchRuntime, relaunchRuntime } from '../support/testRuntime';
import {
  ACTIVE_TRIP,
  CUSTOM_VEHICLE,
  FINISHED_TRIP,
  SETTINGS,
  VALUES_BY_KEY,
} from './schemaVersion1';

describe('storage of schemaVersion 1', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchRuntime({
      entries: new Map(
        Object.entries(VALUES_BY_KEY).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    });
  });

  test('opens with every setting', () => {
    expect(selectSettings(runtime.store.getState())).toMatchObject(SETTINGS);
  });

  test('opens with its custom vehicle selected', () => {
    expect(selectSelectedVehicle(runtime.store.getState())).toMatchObject(
      CUSTOM_VEHICLE,
    );
  });

  test('opens with its finished trip in History', () => {
    expect(getFinishedTrips(runtime)).toMatchObject([FINISHED_TRIP]);
  });

  test('decodes every column of a point', async () => {
    const points = await runtime.loadPoints(FINISHED_TRIP.id);

    expect(points[1]).toMatchObject({ altM: null, accuracyM: null });
    expect(points[5]).toMatchObject({
      t: 62.5,
      lat: 48.000899,
      lon: 11,
      speedMs: 25,
      altM: 500,
      accuracyM: 4.5,
      segmentIndex: 1,
      powerW: 12458,
      cumWh: 13.8,
    });
  });

  test('replays the finished trip to its stored totals', async () => {
    expect(await replayTotals(runtime, FINISHED_TRIP)).toMatchObject({
      distanceM: 100,
      durationS: 4,
      energyWh: expect.closeTo(13.84, 2),
    });
  });

  test('restores the trip in progress from its points', () => {
    expect(getLiveTrip(runtime)).toMatchObject({
      trip: { id: ACTIVE_TRIP.id, vehicleSnapshot: CUSTOM_VEHICLE },
      pauseReason: 'restored',
      totals: { durationS: 302 },
    });
  });

  test('appends to the trip in progress without changing its points', async () => {
    const storedPoints = await runtime.loadPoints(ACTIVE_TRIP.id);

    await runtime.recorder.resumeRecording();
    await driveSeconds(runtime, 10);
    await finishTrip(runtime);

    const relaunched = await relaunchRuntime(runtime);
    const points = await relaunched.loadPoints(ACTIVE_TRIP.id);
    expect(points).toHaveLength(303 + 11);
    expect(points.slice(0, 303)).toEqual(storedPoints);
  });
});
