import { sumValues } from '../../src/simulation/numeric';
import { computeTripResult } from '../../src/simulation/tripResult';
import { computeTripAtTemperature } from '../../src/simulation/weatherEffect';
import { analyzeTrip } from '../../src/trips/tripAnalysis';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { createTestRuntime } from '../support/testRuntime';
import { saveTestTrips } from '../support/testTrips';

const WINTER = { heating: true, outsideC: -10 };

async function analyzeTestTrip(description) {
  const runtime = await createTestRuntime();
  const [trip] = await saveTestTrips(runtime, [description]);
  return {
    trip,
    ...(await analyzeTrip(
      trip,
      await runtime.loadPoints(trip.id),
      createTimeSlicer(),
    )),
  };
}

test('splits an hour at 25 m/s into its calculated parts', async () => {
  const { breakdown } = await analyzeTestTrip({
    durationS: 3600,
    settings: WINTER,
  });
  expect(breakdown).toEqual({
    dragWh: expect.closeTo(241.5 * 25),
    rollingWh: expect.closeTo(196.2 * 25),
    climbWh: 0,
    lossesWh: expect.closeTo((241.5 + 196.2) * 25 * (1 / 0.9 - 1)),
    climateWh: expect.closeTo(5000),
    electronicsWh: expect.closeTo(300),
  });
});

test('the parts of a descent sum to its negative total', async () => {
  const { trip, breakdown } = await analyzeTestTrip({
    durationS: 250,
    speedKmh: 72,
    gradePct: -6,
  });
  expect(breakdown.climbWh).toBeLessThan(trip.energyWh);
  expect(sumValues(Object.values(breakdown), Number)).toBeCloseTo(
    trip.energyWh,
  );
});

test('the profile gives speed, power and battery level along the trip', async () => {
  const { profile } = await analyzeTestTrip({ durationS: 3600 });
  expect(profile.find(sample => sample.distanceM === 45000)).toMatchObject({
    speedMs: 25,
    powerW: expect.closeTo(12458, 0),
    batteryLevelPct: expect.closeTo(100 - 6229 / 600, 1),
  });
});

test('another temperature gives the range of a trip recorded in it', async () => {
  const [mildTrip, winterTrip] = await saveTestTrips(
    await createTestRuntime(),
    [{}, { settings: WINTER }],
  );
  expect(computeTripAtTemperature(mildTrip, -10).fullRangeKm).toBeCloseTo(
    computeTripResult(winterTrip).fullRangeKm,
  );
});
